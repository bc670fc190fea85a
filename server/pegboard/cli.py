"""Operator commands: `flask --app pegboard.wsgi COMMAND`."""

import click
from flask import Blueprint

from pegboard import sockets
from pegboard.extensions import get_session
from pegboard.schemas.fields import normalise_email
from pegboard.services.auth import sign_in_codes, tokens

blueprint = Blueprint("cli", __name__, cli_group=None)


@blueprint.cli.command("unlock-email")
@click.argument("email", type=normalise_email)
def unlock_email(email: str) -> None:
    """Lift the sign-in lock of EMAIL."""
    sign_in_codes.unlock_email(get_session(), email)
    click.echo(f"{email} can request a new sign-in code.")


@blueprint.cli.command("revoke-tokens")
def revoke_tokens() -> None:
    """Sign everyone out. Phones keep their queues and resync in full."""
    session = get_session()
    with session.begin():
        socket_ids = tokens.revoke_all_tokens(session)
    sockets.close_sockets(socket_ids)
    click.echo("All tokens are revoked.")
