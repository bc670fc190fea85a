"""Mail about tools and tickets. None goes to the acting user, or to a user who turned it off."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement, select

from pegboard.models import Role, Ticket, Tool, User
from pegboard.services.context import Mail, WriteContext

_FOOTER = "Open Pegboard for details. You can turn these emails off under More."


def notify_high_ticket(write: WriteContext, tool: Tool, ticket: Ticket) -> None:
    _notify_users(
        write,
        User.role == Role.ADMIN,
        subject=f"Needs repair: {describe_tool(tool)}",
        paragraphs=[
            f"{write.user.display_name} reported a serious problem with {describe_tool(tool)}:",
            ticket.title,
            ticket.description,
        ],
    )


def notify_tool_missing(write: WriteContext, tool: Tool, note: str | None) -> None:
    _notify_users(
        write,
        User.role == Role.ADMIN,
        subject=f"Missing: {describe_tool(tool)}",
        paragraphs=[f"{write.user.display_name} reported {describe_tool(tool)} missing.", note],
    )


def notify_ticket_resolved(write: WriteContext, tool: Tool, ticket: Ticket) -> None:
    _notify_users(
        write,
        User.id == ticket.reporter_id,
        subject=f"Resolved: {ticket.title}",
        paragraphs=[
            f"{write.user.display_name} resolved your report about {describe_tool(tool)}.",
            ticket.resolution,
        ],
    )


def describe_tool(tool: Tool) -> str:
    return f"{tool.name} ({tool.asset_tag})"


def compose_notification(recipient: str, subject: str, paragraphs: Sequence[str | None]) -> Mail:
    """Join the paragraphs that are not empty, and add how to turn such mail off."""
    return Mail(recipient, subject, "\n\n".join(filter(None, [*paragraphs, _FOOTER])))


def _notify_users(
    write: WriteContext, condition: ColumnElement[bool], subject: str, paragraphs: list[str | None]
) -> None:
    emails = write.session.scalars(
        select(User.email)
        .where(User.org_id == write.user.org_id, User.id != write.user.id, condition)
        .where(User.active, User.mail_enabled)
    )
    write.mails += [compose_notification(email, subject, paragraphs) for email in emails]
