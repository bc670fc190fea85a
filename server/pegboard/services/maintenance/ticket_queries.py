from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import func, select, tuple_
from sqlalchemy.orm import Session, aliased

from pegboard.errors import ErrorCode, ForbiddenError, NotFoundError
from pegboard.models import Ticket, TicketComment, TicketCount, TicketStatus, Tool, User
from pegboard.schemas.fields import Instant
from pegboard.schemas.tickets import TicketCounts, TicketDetail, TicketPage, TicketQuery
from pegboard.services.context import ActingUser
from pegboard.services.history.event_queries import list_ticket_events
from pegboard.services.inventory.tool_queries import get_tool_detail
from pegboard.services.paging import build_page, decode_cursor, fetch_rows

_SORT_KEY = TypeAdapter(tuple[Instant, UUID])

_reporter = aliased(User, name="reporter")
_assignee = aliased(User, name="assignee")

_SELECT_TICKETS = (
    select(
        Ticket,
        Tool.name.label("tool_name"),
        Tool.asset_tag.label("tool_asset_tag"),
        Tool.category.label("tool_category"),
        _reporter.display_name.label("reporter_name"),
        _assignee.display_name.label("assignee_name"),
    )
    .join(Tool, Tool.id == Ticket.tool_id)
    .join(_reporter, _reporter.id == Ticket.reporter_id)
    .outerjoin(_assignee, _assignee.id == Ticket.assignee_id)
)
_SELECT_COMMENTS = (
    select(TicketComment, User.display_name.label("author_name"))
    .join(User, User.id == TicketComment.author_id)
    .order_by(TicketComment.created_at)
)


def list_tickets(session: Session, acting_user: ActingUser, query: TicketQuery) -> TicketPage:
    statement = _SELECT_TICKETS.order_by(Ticket.created_at.desc(), Ticket.id.desc())
    if acting_user.is_admin:
        statement = statement.where(Ticket.org_id == acting_user.org_id)
    else:
        statement = statement.where(Ticket.reporter_id == acting_user.id)
    if query.status:
        statement = statement.where(Ticket.status == query.status)
    if query.cursor:
        sort_key = decode_cursor(query.cursor, _SORT_KEY)
        statement = statement.where(tuple_(Ticket.created_at, Ticket.id) < sort_key)

    rows = fetch_rows(session, statement.limit(query.limit + 1))
    return TicketPage(**build_page(rows, query.limit, ["created_at", "id"]))


def count_tickets(session: Session, acting_user: ActingUser) -> TicketCounts:
    statement = (
        select(TicketCount.status, func.sum(TicketCount.ticket_count))
        .where(TicketCount.org_id == acting_user.org_id)
        .group_by(TicketCount.status)
    )
    if not acting_user.is_admin:
        statement = statement.where(TicketCount.reporter_id == acting_user.id)
    counts = dict(session.execute(statement).all())
    return TicketCounts(**{status.value: counts.get(status, 0) for status in TicketStatus})


def get_readable_ticket(session: Session, acting_user: ActingUser, ticket_id: UUID) -> Ticket:
    ticket = session.get(Ticket, ticket_id)
    if ticket is None or ticket.org_id != acting_user.org_id:
        raise NotFoundError("Ticket")
    if not acting_user.can_read_ticket(ticket.reporter_id):
        raise ForbiddenError(
            ErrorCode.FORBIDDEN, "Only the reporter and administrators can open this ticket"
        )
    return ticket


def get_ticket_detail(session: Session, acting_user: ActingUser, ticket_id: UUID) -> TicketDetail:
    ticket = get_readable_ticket(session, acting_user, ticket_id)
    (row,) = fetch_rows(session, _SELECT_TICKETS.where(Ticket.id == ticket_id))
    return TicketDetail(
        **row,
        tool=get_tool_detail(session, acting_user, ticket.tool_id),
        timeline=list_ticket_events(session, ticket),
        comments=fetch_rows(session, _SELECT_COMMENTS.where(TicketComment.ticket_id == ticket_id)),
    )
