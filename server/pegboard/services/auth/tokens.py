"""Bearer tokens, which are stored hashed, and the sockets opened with them."""

import hashlib
import secrets
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from sqlalchemy import ColumnElement, Connection, bindparam, delete, select, true, update
from sqlalchemy.orm import Session

from pegboard.errors import UnauthenticatedError, UserDeactivatedError
from pegboard.models import AuthToken, SocketConnection, User
from pegboard.services.context import ActingUser

_TOKEN_IDLE_LIFETIME = timedelta(days=90)
# last_used_at is written at most this often, so that most reads write nothing.
_LAST_USED_RESOLUTION = timedelta(hours=1)

_SELECT_IDENTITY = (
    select(
        AuthToken.email,
        AuthToken.last_used_at,
        User.id,
        User.org_id,
        User.display_name,
        User.role,
        User.active,
    )
    .outerjoin(User, User.email == AuthToken.email)
    .where(AuthToken.token_hash == bindparam("token_hash"))
)
_SELECT_SOCKET_IDS = select(SocketConnection.socket_id).join(AuthToken)


@dataclass(frozen=True)
class Identity:
    """The bearer of a token. `user` is None until the address creates its organisation."""

    token_hash: bytes
    email: str
    user: ActingUser | None


def issue_token(session: Session, email: str) -> str:
    token = secrets.token_urlsafe(32)
    session.add(AuthToken(token_hash=_hash_token(token), email=email))
    return token


def authenticate_token(connection: Connection, token: str) -> Identity:
    """Return the token's bearer with their current role, and extend the token's lifetime."""
    token_hash = _hash_token(token)
    now = datetime.now(UTC)
    row = connection.execute(_SELECT_IDENTITY, {"token_hash": token_hash}).one_or_none()
    if row is None or now - row.last_used_at > _TOKEN_IDLE_LIFETIME:
        raise UnauthenticatedError
    if row.active is False:
        raise UserDeactivatedError
    if now - row.last_used_at > _LAST_USED_RESOLUTION:
        connection.execute(
            update(AuthToken).filter_by(token_hash=token_hash).values(last_used_at=now)
        )

    user = ActingUser(row.id, row.org_id, row.display_name, row.role) if row.id else None
    return Identity(token_hash, row.email, user)


def revoke_token(session: Session, identity: Identity) -> Sequence[str]:
    """Delete one token, and return the ids of its sockets."""
    return _revoke_tokens(session, AuthToken.token_hash == identity.token_hash)


def revoke_tokens_of_email(session: Session, email: str) -> None:
    _revoke_tokens(session, AuthToken.email == email)


def revoke_all_tokens(session: Session) -> Sequence[str]:
    """Delete every token, and return the ids of all sockets."""
    return _revoke_tokens(session, true())


def delete_expired_tokens(session: Session, now: datetime) -> None:
    session.execute(delete(AuthToken).where(AuthToken.last_used_at < now - _TOKEN_IDLE_LIFETIME))
    session.commit()


def register_socket(session: Session, identity: Identity, socket_id: str) -> None:
    session.add(SocketConnection(socket_id=socket_id, token_hash=identity.token_hash))


def unregister_socket(session: Session, socket_id: str) -> None:
    session.execute(delete(SocketConnection).filter_by(socket_id=socket_id))


def list_socket_ids(session: Session, email: str) -> Sequence[str]:
    return session.scalars(_SELECT_SOCKET_IDS.where(AuthToken.email == email)).all()


def _revoke_tokens(session: Session, condition: ColumnElement[bool]) -> Sequence[str]:
    socket_ids = session.scalars(_SELECT_SOCKET_IDS.where(condition)).all()
    session.execute(delete(AuthToken).where(condition))
    return socket_ids


def _hash_token(token: str) -> bytes:
    return hashlib.sha256(token.encode(errors="replace")).digest()
