from http import HTTPStatus
from uuid import UUID

from flask import Blueprint

from pegboard.extensions import get_session
from pegboard.schemas.tickets import (
    CreateCommentRequest,
    CreateTicketRequest,
    TicketCommentSchema,
    TicketCounts,
    TicketDetail,
    TicketPage,
    TicketQuery,
    UpdateTicketRequest,
)
from pegboard.services.maintenance import ticket_queries, tickets
from pegboard.web.authentication import Access, get_acting_user
from pegboard.web.endpoint import define_endpoint
from pegboard.web.writes import execute_write

blueprint = Blueprint("tickets", __name__)


@blueprint.get("/tickets")
@define_endpoint(Access.MEMBER, TicketPage)
def list_tickets(query: TicketQuery) -> TicketPage:
    """List every ticket for an admin, and their own for an employee."""
    return ticket_queries.list_tickets(get_session(), get_acting_user(), query)


@blueprint.get("/tickets/counts")
@define_endpoint(Access.MEMBER, TicketCounts)
def count_tickets() -> TicketCounts:
    """Count by status the tickets that the caller can list."""
    return ticket_queries.count_tickets(get_session(), get_acting_user())


@blueprint.get("/tickets/<uuid:ticket_id>")
@define_endpoint(Access.MEMBER, TicketDetail)
def get_ticket(ticket_id: UUID) -> TicketDetail:
    """Get a ticket, as its reporter or an admin."""
    return ticket_queries.get_ticket_detail(get_session(), get_acting_user(), ticket_id)


@blueprint.post("/tickets")
@define_endpoint(Access.MEMBER, TicketDetail, HTTPStatus.CREATED)
def create_ticket(json: CreateTicketRequest) -> str:
    """Report a problem. High severity sets the tool to needs_repair."""
    return execute_write(json, lambda write: tickets.create_ticket(write, json))


@blueprint.patch("/tickets/<uuid:ticket_id>")
@define_endpoint(Access.ADMIN, TicketDetail)
def update_ticket(ticket_id: UUID, json: UpdateTicketRequest) -> str:
    """Move, assign or resolve a ticket. Conflicts: invalid_transition."""
    return execute_write(json, lambda write: tickets.update_ticket(write, ticket_id, json))


@blueprint.post("/tickets/<uuid:ticket_id>/comments")
@define_endpoint(Access.MEMBER, TicketCommentSchema, HTTPStatus.CREATED)
def create_comment(ticket_id: UUID, json: CreateCommentRequest) -> str:
    """Comment on a ticket, as its reporter or an admin."""
    return execute_write(json, lambda write: tickets.create_comment(write, ticket_id, json))
