from collections.abc import Sequence
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import (
    ColumnElement,
    Label,
    SQLColumnExpression,
    and_,
    any_,
    literal,
    or_,
    select,
    tuple_,
    union_all,
)
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.orm import Session

from pegboard.errors import NotFoundError
from pegboard.models import Event, Ticket, Tool, User
from pegboard.schemas.base import PageQuery
from pegboard.schemas.events import EventPage, EventQuery, EventSchema
from pegboard.schemas.fields import Instant
from pegboard.services.context import ActingUser
from pegboard.services.members.user_queries import get_user
from pegboard.services.paging import BigInt, build_page, decode_cursor, fetch_rows

_SORT_KEY = TypeAdapter(tuple[Instant, BigInt])
_NEWEST_FIRST = (Event.occurred_at.desc(), Event.sequence.desc())


def _select_user_name(user_id: SQLColumnExpression[UUID | None], label: str) -> Label[str]:
    return select(User.display_name).where(User.id == user_id).label(label)


_SELECT_EVENTS = (
    select(
        Event,
        Tool.name.label("tool_name"),
        Tool.asset_tag.label("tool_asset_tag"),
        _select_user_name(Event.user_id, "user_name"),
        _select_user_name(Event.holder_id, "holder_name"),
        _select_user_name(Event.previous_holder_id, "previous_holder_name"),
        _select_user_name(Event.recipient_id, "recipient_name"),
        Ticket.reporter_id.label("ticket_reporter_id"),
        Ticket.title.label("ticket_title"),
        Ticket.severity.label("ticket_severity"),
    )
    .join(Tool, Tool.id == Event.tool_id)
    .outerjoin(Ticket, Ticket.id == Event.ticket_id)
)


def list_events(session: Session, acting_user: ActingUser, query: EventQuery) -> EventPage:
    conditions = build_event_conditions(session, acting_user, query)
    return _fetch_page(session, acting_user, conditions, query.limit)


def build_event_conditions(
    session: Session, acting_user: ActingUser, query: EventQuery
) -> list[ColumnElement[bool]]:
    """Match the events of `query`; for an employee, only their own.

    Events after the first `query.limit + 1` may be left out.
    """
    user_id = query.user_id
    if user_id and user_id != acting_user.id:
        get_user(session, acting_user, user_id)
        acting_user.require_admin()
    if not acting_user.is_admin:
        user_id = acting_user.id

    conditions = _build_cursor_conditions(query)
    if query.start_time:
        conditions.append(Event.occurred_at >= query.start_time)
    if query.end_time:
        conditions.append(Event.occurred_at < query.end_time)

    # Each case names one leading column, so that the planner reads that index in page order.
    if query.tool_id:
        conditions.append(_match_tool(session, acting_user, query.tool_id))
        if user_id:
            user_columns = (Event.user_id, Event.holder_id, Event.previous_holder_id)
            conditions.append(literal(user_id) == any_(array(user_columns)))
    elif user_id:
        conditions = [_match_page_of_user(user_id, conditions, query.limit)]
    else:
        conditions.append(Event.org_id == acting_user.org_id)
    return conditions


def list_tool_events(
    session: Session, acting_user: ActingUser, tool_id: UUID, query: PageQuery
) -> EventPage:
    conditions = [_match_tool(session, acting_user, tool_id), *_build_cursor_conditions(query)]
    return _fetch_page(session, acting_user, conditions, query.limit)


def list_ticket_events(session: Session, ticket: Ticket) -> list[EventSchema]:
    """List a ticket's events, oldest first, for a caller who may see the ticket.

    The ticket of a faulty return starts with that check-in, which has the same `client_id`.
    """
    is_opening_event = and_(Event.client_id == ticket.client_id, Event.org_id == ticket.org_id)
    condition = or_(Event.ticket_id == ticket.id, is_opening_event)
    statement = _SELECT_EVENTS.where(condition).order_by(Event.sequence)
    return [EventSchema(**row) for row in fetch_rows(session, statement)]


def _build_cursor_conditions(query: PageQuery) -> list[ColumnElement[bool]]:
    if not query.cursor:
        return []
    return [tuple_(Event.occurred_at, Event.sequence) < decode_cursor(query.cursor, _SORT_KEY)]


def _match_tool(session: Session, acting_user: ActingUser, tool_id: UUID) -> ColumnElement[bool]:
    if not session.scalar(select(Tool.id).filter_by(id=tool_id, org_id=acting_user.org_id)):
        raise NotFoundError("Tool")
    return Event.tool_id == tool_id


def _match_page_of_user(
    user_id: UUID, conditions: Sequence[ColumnElement[bool]], limit: int
) -> ColumnElement[bool]:
    """Read one page from each of three indexes; an OR would sort the user's whole history."""
    user_conditions = (
        Event.user_id == user_id,
        and_(Event.holder_id == user_id, Event.holder_id != Event.user_id),
        Event.previous_holder_id == user_id,
    )
    pages = (
        select(Event.id)
        .where(user_condition, *conditions)
        .order_by(*_NEWEST_FIRST)
        .limit(limit + 1)
        for user_condition in user_conditions
    )
    return Event.id.in_(union_all(*pages))


def _fetch_page(
    session: Session, acting_user: ActingUser, conditions: Sequence[ColumnElement[bool]], limit: int
) -> EventPage:
    statement = _SELECT_EVENTS.where(*conditions).order_by(*_NEWEST_FIRST).limit(limit + 1)
    rows = fetch_rows(session, statement)
    for row in rows:
        if row["ticket_id"] and not acting_user.can_read_ticket(row["ticket_reporter_id"]):
            row.update(note=None, photo_keys=[])
    return EventPage(**build_page(rows, limit, ["occurred_at", "sequence"]))
