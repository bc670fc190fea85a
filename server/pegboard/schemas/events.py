from datetime import datetime
from uuid import UUID

from pydantic import BaseModel, Field

from pegboard.models import Condition, EventType, Severity, TicketStatus
from pegboard.schemas.base import Page, PageQuery
from pegboard.schemas.fields import Instant


class EventSchema(BaseModel):
    """The `note` and `photo_keys` of a ticket's events are for its reporter and admins."""

    id: UUID
    client_id: UUID = Field(description="The write's `client_id`, on its first event.")
    type: EventType
    tool_id: UUID
    tool_name: str
    tool_asset_tag: str
    user_id: UUID = Field(description="Who acted.")
    user_name: str
    holder_id: UUID | None = Field(description="Who held the tool; for a check-in, until then.")
    holder_name: str | None
    previous_holder_id: UUID | None = Field(description="Set on `transfer`.")
    previous_holder_name: str | None
    recipient_id: UUID | None = Field(description="Set on an offer, its cancellation or refusal.")
    recipient_name: str | None
    forced: bool = Field(description="An admin checked the tool in for its holder.")
    condition: Condition | None
    note: str | None
    photo_keys: list[str]
    due_at: datetime | None = Field(description="Set by `check_out`, `transfer` and `due_changed`.")
    ticket_id: UUID | None
    ticket_reporter_id: UUID | None
    ticket_title: str | None
    ticket_severity: Severity | None
    ticket_status: TicketStatus | None = Field(description="The status that the ticket moved to.")
    occurred_at: datetime
    synced_at: datetime


class EventFilter(BaseModel):
    tool_id: UUID | None = Field(default=None, alias="tool")
    user_id: UUID | None = Field(
        default=None, alias="user", description="The acting user, holder or previous holder."
    )
    start_time: Instant | None = Field(default=None, alias="from", description="Inclusive.")
    end_time: Instant | None = Field(default=None, alias="to", description="Exclusive.")


class EventQuery(PageQuery, EventFilter):
    pass


class EventPage(Page[EventSchema]):
    """Events, newest first."""
