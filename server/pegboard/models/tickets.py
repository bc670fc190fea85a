from uuid import UUID

from sqlalchemy import Index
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
from pegboard.models.enums import Severity, TicketStatus


class Ticket(Base):
    __tablename__ = "tickets"
    __table_args__ = (
        Index(None, "org_id", "created_at", "id"),
        Index(None, "org_id", "status", "created_at", "id"),
        Index(None, "reporter_id", "created_at", "id"),
        Index(None, "tool_id", "status"),
    )

    id: Mapped[PrimaryKey]
    org_id: Mapped[OrganisationId]
    tool_id: Mapped[ToolId]
    reporter_id: Mapped[UserId]
    assignee_id: Mapped[UserId | None]
    title: Mapped[str]
    description: Mapped[str]
    severity: Mapped[Severity]
    status: Mapped[TicketStatus]
    photo_keys: Mapped[list[str]] = mapped_column(server_default="{}")
    resolution: Mapped[str | None]
    client_id: Mapped[UUID]
    created_at: Mapped[InsertTime]
    updated_at: Mapped[InsertTime]


class TicketComment(Base):
    __tablename__ = "ticket_comments"

    id: Mapped[PrimaryKey]
    ticket_id: Mapped[TicketId] = mapped_column(index=True)
    author_id: Mapped[UserId]
    body: Mapped[str]
    created_at: Mapped[InsertTime]


class TicketCount(Base):
    """Maintained by a trigger on `tickets`, so that counting needs no scan of that table."""

    __tablename__ = "ticket_counts"

    org_id: Mapped[OrganisationId] = mapped_column(primary_key=True)
    reporter_id: Mapped[UserId] = mapped_column(primary_key=True)
    status: Mapped[TicketStatus] = mapped_column(primary_key=True)
    ticket_count: Mapped[int]
