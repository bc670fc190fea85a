"""Reads an export's rows. Each page has its own transaction, so a slow download holds none."""

from collections.abc import Callable, Iterable, Iterator, Mapping, Sequence
from datetime import datetime
from enum import StrEnum
from functools import partial
from typing import Any, TypeVar
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.orm import Session

from pegboard.models import Condition, Organisation, Tool, User
from pegboard.schemas.base import Page, PageQuery
from pegboard.schemas.events import EventFilter, EventQuery
from pegboard.schemas.tickets import TicketQuery
from pegboard.services.context import ActingUser
from pegboard.services.exports.columns import EVENT_COLUMNS, TICKET_COLUMNS, TOOL_COLUMNS
from pegboard.services.exports.files import Cell, ExportTable
from pegboard.services.history.event_queries import list_events
from pegboard.services.maintenance.ticket_queries import list_tickets
from pegboard.services.paging import fetch_rows

QueryT = TypeVar("QueryT", bound=PageQuery)
Records = Sequence[Mapping[str, Any]]

# Small, because converting a page blocks the event loop.
PAGE_SIZE = 500


def read_tools(session: Session, acting_user: ActingUser) -> ExportTable:
    pages = _read_tool_pages(session, acting_user)
    return _build_table("Tools", TOOL_COLUMNS, pages, _get_time_zone(session, acting_user))


def read_events(session: Session, acting_user: ActingUser, filters: EventFilter) -> ExportTable:
    query = EventQuery().model_copy(update=dict(filters))
    pages = _read_list_pages(session, partial(list_events, session, acting_user), query)
    return _build_table("Activity", EVENT_COLUMNS, pages, _get_time_zone(session, acting_user))


def read_tickets(session: Session, acting_user: ActingUser) -> ExportTable:
    pages = _read_list_pages(session, partial(list_tickets, session, acting_user), TicketQuery())
    return _build_table("Tickets", TICKET_COLUMNS, pages, _get_time_zone(session, acting_user))


def _get_time_zone(session: Session, acting_user: ActingUser) -> ZoneInfo:
    return ZoneInfo(session.get_one(Organisation, acting_user.org_id).time_zone)


def _read_tool_pages(session: Session, acting_user: ActingUser) -> Iterator[Records]:
    """Page by tag; in the order of `GET /tools`, a tool that changes meanwhile would repeat."""
    statement = (
        select(Tool, User.display_name.label("holder_name"))
        .outerjoin(User, User.id == Tool.holder_id)
        .where(Tool.org_id == acting_user.org_id)
        .order_by(Tool.asset_tag_key)
        .limit(PAGE_SIZE)
    )
    last_tag_key = ""
    while True:
        with session:
            records = fetch_rows(session, statement.where(Tool.asset_tag_key > last_tag_key))
        if not records:
            return
        yield records
        last_tag_key = records[-1]["asset_tag_key"]


def _read_list_pages(
    session: Session, list_items: Callable[[QueryT], Page[Any]], query: QueryT
) -> Iterator[Records]:
    cursor, has_more = None, True
    while has_more:
        with session:
            page = list_items(query.model_copy(update={"cursor": cursor, "limit": PAGE_SIZE}))
        yield [vars(item) for item in page.items]
        cursor, has_more = page.next_cursor, page.has_more


def _build_table(
    title: str, columns: Mapping[str, str], pages: Iterable[Records], time_zone: ZoneInfo
) -> ExportTable:
    headers = [header.format(time_zone=time_zone) for header in columns.values()]
    cell_pages = (
        [[_convert_value(record[name], time_zone) for name in columns] for record in records]
        for records in pages
    )
    return ExportTable(title, headers, cell_pages)


def _convert_value(value: Cell | list[str], time_zone: ZoneInfo) -> Cell:
    match value:
        case StrEnum() if value is Condition.ISSUE:
            return "Usable with issue"
        case StrEnum():
            return value.replace("_", " ").capitalize()
        case datetime():
            return value.astimezone(time_zone).replace(tzinfo=None, microsecond=0)
        case bool():
            return "Yes" if value else None
        case list():
            return len(value)
        case _:
            return value
