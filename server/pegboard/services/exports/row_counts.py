"""Counts an export's rows up to the XLSX limit."""

from sqlalchemy import ColumnElement, func, literal, select
from sqlalchemy.orm import Session

from pegboard.errors import BadRequestError, ErrorCode
from pegboard.models import Ticket, Tool
from pegboard.schemas.events import EventFilter, EventQuery
from pegboard.schemas.exports import ExportRowCounts
from pegboard.services.context import ActingUser
from pegboard.services.history.event_queries import build_event_conditions

# A workbook is complete before its first byte is sent, so its size bounds the client's wait.
MAX_XLSX_ROW_COUNT = 25_000


def count_export_rows(
    session: Session, acting_user: ActingUser, filters: EventFilter
) -> ExportRowCounts:
    return ExportRowCounts(
        tools=count_tools(session, acting_user),
        events=count_events(session, acting_user, filters),
        tickets=count_tickets(session, acting_user),
        max_xlsx_row_count=MAX_XLSX_ROW_COUNT,
    )


def count_tools(session: Session, acting_user: ActingUser) -> int:
    return _count_rows(session, Tool.org_id == acting_user.org_id)


def count_events(session: Session, acting_user: ActingUser, filters: EventFilter) -> int:
    query = EventQuery().model_copy(update={**dict(filters), "limit": MAX_XLSX_ROW_COUNT})
    return _count_rows(session, *build_event_conditions(session, acting_user, query))


def count_tickets(session: Session, acting_user: ActingUser) -> int:
    return _count_rows(session, Ticket.org_id == acting_user.org_id)


def require_xlsx_capacity(row_count: int) -> None:
    if row_count > MAX_XLSX_ROW_COUNT:
        raise BadRequestError(
            ErrorCode.LIMIT_EXCEEDED,
            f"An Excel export can have at most {MAX_XLSX_ROW_COUNT:,} rows. Choose CSV instead.",
        )


def _count_rows(session: Session, *conditions: ColumnElement[bool]) -> int:
    """Count no further than MAX_XLSX_ROW_COUNT + 1."""
    rows = select(literal(1)).where(*conditions).limit(MAX_XLSX_ROW_COUNT + 1)
    return session.scalars(select(func.count()).select_from(rows.subquery())).one()
