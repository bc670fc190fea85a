from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import BaseModel, Field

from pegboard.models import Severity, TicketStatus
from pegboard.schemas.base import Page, PageQuery, WriteRequest
from pegboard.schemas.events import EventSchema
from pegboard.schemas.fields import (
    EMPTY_AS_NONE,
    NO_NUL,
    SINGLE_LINE,
    Instant,
    PhotoKeys,
    limit_length,
)
from pegboard.schemas.tools import ToolDetail

TicketText = Annotated[str, limit_length(0, 1000), NO_NUL]


class TicketSchema(BaseModel):
    id: UUID
    client_id: UUID = Field(description="That of the report or check-in that opened the ticket.")
    tool_id: UUID
    tool_name: str
    tool_asset_tag: str
    tool_category: str | None
    reporter_id: UUID
    reporter_name: str
    assignee_id: UUID | None
    assignee_name: str | None
    title: str
    description: str
    severity: Severity
    status: TicketStatus
    photo_keys: list[str]
    resolution: str | None
    created_at: datetime
    updated_at: datetime


class TicketCommentSchema(BaseModel):
    id: UUID
    ticket_id: UUID
    author_id: UUID
    author_name: str
    body: str
    created_at: datetime


class TicketDetail(TicketSchema):
    tool: ToolDetail
    timeline: list[EventSchema] = Field(description="Oldest first.")
    comments: list[TicketCommentSchema] = Field(description="Oldest first.")


class TicketQuery(PageQuery):
    status: TicketStatus | None = None


class TicketPage(Page[TicketSchema]):
    """Tickets, newest first."""


class TicketCounts(BaseModel):
    open: int
    in_progress: int
    resolved: int
    closed: int


class ProblemReport(BaseModel):
    title: Annotated[str, limit_length(3, 80), SINGLE_LINE]
    description: TicketText = ""
    severity: Severity
    photo_keys: PhotoKeys = []


class CreateTicketRequest(WriteRequest, ProblemReport):
    tool_id: UUID
    occurred_at: Instant | None = None


class UpdateTicketRequest(WriteRequest):
    """An absent field is unchanged. Null clears `assignee_id` and `resolution`."""

    status: TicketStatus | None = None
    assignee_id: UUID | None = None
    resolution: Annotated[TicketText | None, EMPTY_AS_NONE] = None
    confirm_good: bool = Field(
        default=False, description="Returns the tool to service if it has no open ticket left."
    )


class CreateCommentRequest(WriteRequest):
    body: Annotated[str, limit_length(1, 1000), NO_NUL]
