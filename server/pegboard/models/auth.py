from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from pegboard.models.base import Base, InsertTime


class SignInState(Base):
    """The current sign-in code of one email address, and what counts against its limits."""

    __tablename__ = "sign_in_states"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[bytes | None]
    unused_code_times: Mapped[list[datetime]] = mapped_column(server_default="{}")
    failure_times: Mapped[list[datetime]] = mapped_column(server_default="{}")
    consecutive_failure_count: Mapped[int] = mapped_column(server_default="0")
    locked_until: Mapped[datetime | None]
    updated_at: Mapped[datetime]


class AuthRequestCount(Base):
    """Requests to `/auth` from one IP address in the current window."""

    __tablename__ = "auth_request_counts"

    ip_address: Mapped[str] = mapped_column(primary_key=True)
    window_ends_at: Mapped[datetime]
    request_count: Mapped[int]


class AuthToken(Base):
    """Proof of an email address, which has no user until it creates an organisation."""

    __tablename__ = "auth_tokens"

    token_hash: Mapped[bytes] = mapped_column(primary_key=True)
    email: Mapped[str] = mapped_column(index=True)
    last_used_at: Mapped[InsertTime]


class SocketConnection(Base):
    """An open Socket.IO connection, recorded so that any worker can close it."""

    __tablename__ = "socket_connections"

    socket_id: Mapped[str] = mapped_column(primary_key=True)
    token_hash: Mapped[bytes] = mapped_column(
        ForeignKey("auth_tokens.token_hash", ondelete="CASCADE"), index=True
    )
