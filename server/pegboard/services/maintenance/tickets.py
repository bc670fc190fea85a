from datetime import datetime
from uuid import UUID

from pegboard.errors import ConflictError, ErrorCode, InvalidFieldsError
from pegboard.models import (
    Condition,
    EventType,
    Role,
    Severity,
    Ticket,
    TicketComment,
    TicketStatus,
    Tool,
)
from pegboard.schemas.tickets import (
    CreateCommentRequest,
    CreateTicketRequest,
    ProblemReport,
    TicketCommentSchema,
    TicketDetail,
    UpdateTicketRequest,
)
from pegboard.services.context import WriteContext
from pegboard.services.history.events import record_event
from pegboard.services.inventory.tool_queries import list_open_tickets, lock_tool
from pegboard.services.mail import notifications
from pegboard.services.maintenance.repairs import mark_needs_repair, record_good_condition
from pegboard.services.maintenance.ticket_queries import get_readable_ticket, get_ticket_detail
from pegboard.services.media.photos import attach_photos
from pegboard.services.members.user_queries import get_user

_TRANSITIONS = {
    (TicketStatus.OPEN, TicketStatus.IN_PROGRESS),
    (TicketStatus.IN_PROGRESS, TicketStatus.RESOLVED),
    (TicketStatus.RESOLVED, TicketStatus.CLOSED),
    (TicketStatus.RESOLVED, TicketStatus.OPEN),
}


def create_ticket(write: WriteContext, request: CreateTicketRequest) -> TicketDetail:
    tool = lock_tool(write, request.tool_id)
    ticket = open_ticket(write, tool, request, write.correct_time(request.occurred_at))
    return get_ticket_detail(write.session, write.user, ticket.id)


def open_ticket(
    write: WriteContext,
    tool: Tool,
    report: ProblemReport,
    time: datetime,
    return_condition: Condition | None = None,
) -> Ticket:
    attach_photos(write, report.photo_keys)
    ticket = Ticket(
        org_id=tool.org_id,
        tool_id=tool.id,
        reporter_id=write.user.id,
        title=report.title,
        description=report.description,
        severity=report.severity,
        status=TicketStatus.OPEN,
        photo_keys=report.photo_keys,
        client_id=write.client_id,
        created_at=time,
        updated_at=write.now,
    )
    write.session.add(ticket)
    write.session.flush()

    if ticket.severity is Severity.HIGH or return_condition is Condition.NOT_WORKING:
        notifications.notify_needs_repair(write, tool, ticket)
        mark_needs_repair(tool)
    record_event(
        write,
        tool,
        EventType.TICKET_OPENED,
        occurred_at=time,
        note=ticket.description or None,
        photo_keys=ticket.photo_keys,
        ticket_id=ticket.id,
        ticket_status=ticket.status,
    )
    return ticket


def update_ticket(
    write: WriteContext, ticket_id: UUID, request: UpdateTicketRequest
) -> TicketDetail:
    ticket = get_readable_ticket(write.session, write.user, ticket_id)
    tool = lock_tool(write, ticket.tool_id)
    if "assignee_id" in request.model_fields_set:
        _assign_ticket(write, ticket, request.assignee_id)
    if "resolution" in request.model_fields_set:
        ticket.resolution = request.resolution
    ticket.updated_at = write.now
    if request.status:
        _move_ticket(write, tool, ticket, request.status)
    if request.confirm_good and not list_open_tickets(write.session, tool.id):
        record_good_condition(write, tool, ticket_id=ticket.id)
    return get_ticket_detail(write.session, write.user, ticket.id)


def create_comment(
    write: WriteContext, ticket_id: UUID, request: CreateCommentRequest
) -> TicketCommentSchema:
    ticket = get_readable_ticket(write.session, write.user, ticket_id)
    ticket.updated_at = write.now
    comment = TicketComment(
        ticket_id=ticket.id, author_id=write.user.id, body=request.body, created_at=write.now
    )
    write.session.add(comment)
    write.session.flush()
    notifications.notify_comment(write, ticket, comment)
    return TicketCommentSchema(
        id=comment.id,
        ticket_id=ticket.id,
        author_id=write.user.id,
        author_name=write.user.display_name,
        body=comment.body,
        created_at=comment.created_at,
    )


def _assign_ticket(write: WriteContext, ticket: Ticket, assignee_id: UUID | None) -> None:
    if assignee_id:
        assignee = get_user(write.session, write.user, assignee_id)
        if not assignee.active or assignee.role is not Role.ADMIN:
            raise InvalidFieldsError({"assignee_id": "Choose an active administrator"})
    ticket.assignee_id = assignee_id


def _move_ticket(write: WriteContext, tool: Tool, ticket: Ticket, status: TicketStatus) -> None:
    if (ticket.status, status) not in _TRANSITIONS:
        raise ConflictError(ErrorCode.INVALID_TRANSITION, _describe_refusal(ticket.status, status))

    ticket.status = status
    if status is TicketStatus.RESOLVED:
        notifications.notify_ticket_resolved(write, tool, ticket)
    elif status is TicketStatus.OPEN:
        ticket.resolution = None
        if ticket.severity is Severity.HIGH:
            mark_needs_repair(tool)
    record_event(
        write,
        tool,
        EventType.TICKET_STATUS,
        note=ticket.resolution if status is TicketStatus.RESOLVED else None,
        ticket_id=ticket.id,
        ticket_status=status,
    )


def _describe_refusal(current_status: TicketStatus, new_status: TicketStatus) -> str:
    current_label = current_status.replace("_", " ")
    if current_status is new_status:
        return f"This ticket is already {current_label}"
    return f"A ticket that is {current_label} can't be marked {new_status.replace('_', ' ')}"
