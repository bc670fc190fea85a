from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, Identity, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from pegboard.models.base import (
    Base,
    InsertTime,
    OrganisationId,
    PrimaryKey,
    TicketId,
    ToolId,
    UserId,
)
from pegboard.models.enums import Condition, EventType, TicketStatus

_TIME_ORDER = ("occurred_at", "sequence")


class Event(Base):
    """One entry of a tool's history. A trigger rejects UPDATE, DELETE and TRUNCATE."""

    __tablename__ = "events"
    __table_args__ = (
        UniqueConstraint("client_id", "org_id"),
        Index(None, "org_id", *_TIME_ORDER),
        Index(None, "tool_id", *_TIME_ORDER),
        Index(None, "user_id", *_TIME_ORDER),
        Index(None, "holder_id", *_TIME_ORDER, postgresql_where=text("holder_id <> user_id")),
        Index(
            None,
            "previous_holder_id",
            *_TIME_ORDER,
            postgresql_where=text("previous_holder_id IS NOT NULL"),
        ),
        Index(None, "ticket_id", postgresql_where=text("ticket_id IS NOT NULL")),
    )

    id: Mapped[PrimaryKey]
    # Orders events with equal occurred_at, such as those of one write.
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    org_id: Mapped[OrganisationId]
    tool_id: Mapped[ToolId]
    type: Mapped[EventType]
    user_id: Mapped[UserId]
    holder_id: Mapped[UserId | None]
    previous_holder_id: Mapped[UserId | None]
    recipient_id: Mapped[UserId | None]
    forced: Mapped[bool] = mapped_column(server_default="false")
    condition: Mapped[Condition | None]
    note: Mapped[str | None]
    photo_keys: Mapped[list[str]] = mapped_column(server_default="{}")
    due_at: Mapped[datetime | None]
    ticket_id: Mapped[TicketId | None]
    ticket_status: Mapped[TicketStatus | None]
    client_id: Mapped[UUID]
    occurred_at: Mapped[datetime]
    synced_at: Mapped[InsertTime]
