from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import BaseModel, Field

from pegboard.models import Condition, Severity, TicketStatus, ToolStatus
from pegboard.schemas.base import Page, PageQuery, WriteRequest
from pegboard.schemas.fields import (
    EMPTY_AS_NONE,
    NO_NUL,
    SINGLE_LINE,
    OptionalNote,
    PhotoKey,
    limit_length,
)

MAX_TOOL_NAME_LENGTH = 60
MAX_DUE_DAYS = 365

ToolName = Annotated[str, limit_length(1, MAX_TOOL_NAME_LENGTH), SINGLE_LINE]
AssetTag = Annotated[str, limit_length(1, 40), SINGLE_LINE]
QrValue = Annotated[Annotated[str, Field(max_length=200), NO_NUL] | None, EMPTY_AS_NONE]
ToolAttribute = Annotated[Annotated[str, limit_length(0, 80), SINGLE_LINE] | None, EMPTY_AS_NONE]
DueDays = Annotated[int, Field(ge=1, le=MAX_DUE_DAYS)]


class ToolSchema(BaseModel):
    id: UUID
    name: str
    asset_tag: str
    qr_value: str | None
    category: str | None
    location: str | None
    manufacturer: str | None
    model: str | None
    serial_number: str | None
    photo_key: str | None
    default_due_days: int | None
    status: ToolStatus
    last_condition: Condition | None
    missing_since: datetime | None
    holder_id: UUID | None
    holder_name: str | None
    checkout_id: UUID | None = Field(
        description="The `client_id` of the check-out or transfer that started the loan."
    )
    checked_out_at: datetime | None
    due_at: datetime | None
    offer_id: UUID | None
    offer_recipient_id: UUID | None
    offer_recipient_name: str | None
    revision: int = Field(description="Of two copies of a tool, the higher revision is newer.")
    updated_at: datetime


class OpenTicket(BaseModel):
    """What every member may see of an open or in-progress ticket."""

    id: UUID
    client_id: UUID
    reporter_id: UUID
    title: str
    severity: Severity
    status: TicketStatus
    created_at: datetime


class ToolDetail(ToolSchema):
    open_tickets: list[OpenTicket]


class ToolQuery(PageQuery):
    limit: Annotated[int, Field(ge=1, le=1000)] = 50


class ToolPage(Page[ToolSchema]):
    next_cursor: str = Field(description="Yields the tools that change after this page.")
    revision: int = Field(description="The organisation's revision, read before this page.")


class OptionalToolFields(BaseModel):
    qr_value: QrValue = None
    category: ToolAttribute = None
    location: ToolAttribute = None
    manufacturer: ToolAttribute = None
    model: ToolAttribute = None
    serial_number: ToolAttribute = None
    photo_key: PhotoKey | None = None
    default_due_days: DueDays | None = None


class ToolFormRequest(WriteRequest, OptionalToolFields):
    move_qr_from_tool_id: UUID | None = Field(
        default=None, description="Confirms that `qr_value` is to be taken from this tool."
    )


class CreateToolRequest(ToolFormRequest):
    name: ToolName
    asset_tag: AssetTag


class UpdateToolRequest(ToolFormRequest):
    """An absent field is unchanged. Null clears a field, except `name` and `asset_tag`."""

    name: ToolName | None = None
    asset_tag: AssetTag | None = None


class ToolNoteRequest(WriteRequest):
    note: OptionalNote = None
