"""Appending to a tool's history, and ordering late actions against it."""

from collections.abc import Collection
from datetime import datetime
from typing import TypedDict, Unpack
from uuid import UUID, uuid5

from psycopg.errors import UniqueViolation
from sqlalchemy import ColumnElement, exists, insert, select
from sqlalchemy.exc import IntegrityError

from pegboard.errors import ClientIdReusedError
from pegboard.models import Condition, Event, EventType, TicketStatus, Tool
from pegboard.services.context import WriteContext

CUSTODY_EVENT_TYPES = (EventType.CHECK_OUT, EventType.CHECK_IN, EventType.TRANSFER)

_INSERT_EVENT = insert(Event)


class EventFields(TypedDict, total=False):
    occurred_at: datetime
    holder_id: UUID | None
    previous_holder_id: UUID | None
    recipient_id: UUID | None
    forced: bool
    condition: Condition | None
    note: str | None
    photo_keys: list[str]
    due_at: datetime | None
    ticket_id: UUID | None
    ticket_status: TicketStatus


def stamp_tool(write: WriteContext, tool: Tool) -> None:
    """Mark the tool as changed, so that every phone's next pull includes it."""
    tool.revision = write.revision
    tool.updated_at = write.now


def allocate_event_client_id(write: WriteContext) -> UUID:
    """Return the write's `client_id` for its first event, and a derived one for each other."""
    index = write.event_count
    write.event_count += 1
    return uuid5(write.client_id, str(index)) if index else write.client_id


def record_event(
    write: WriteContext, tool: Tool, event_type: EventType, **fields: Unpack[EventFields]
) -> None:
    """Stamp and save the tool, then append an event; by default now, with the current holder."""
    stamp_tool(write, tool)
    write.session.flush()

    values = {
        "client_id": allocate_event_client_id(write),
        "org_id": tool.org_id,
        "tool_id": tool.id,
        "type": event_type,
        "user_id": write.user.id,
        "holder_id": tool.holder_id,
        "occurred_at": write.now,
        "synced_at": write.now,
        **fields,
    }
    try:
        write.session.connection().execute(_INSERT_EVENT, values)
    except IntegrityError as error:
        # A derived client_id has no idempotency record, so only this constraint detects its reuse.
        if isinstance(error.orig, UniqueViolation):
            raise ClientIdReusedError from error
        raise


def clamp_to_custody_change(tool: Tool, time: datetime) -> datetime:
    """Return `time`, or the time of the tool's latest custody event if that is later."""
    return max(time, tool.custody_changed_at or time)


def has_later_event(
    write: WriteContext,
    tool: Tool,
    time: datetime,
    event_types: Collection[EventType],
    *,
    include_own: bool = False,
) -> bool:
    """Tell whether one of `event_types` occurred to the tool after `time`.

    The acting user's own events are ignored by default: their queue replays in order, but
    request latency can reorder the corrected times of actions that are seconds apart.
    """
    conditions: list[ColumnElement[bool]] = [
        Event.tool_id == tool.id,
        Event.occurred_at > time,
        Event.type.in_(event_types),
    ]
    if not include_own:
        conditions.append(Event.user_id != write.user.id)
    return write.session.scalars(select(exists().where(*conditions))).one()
