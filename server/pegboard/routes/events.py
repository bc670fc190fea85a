from uuid import UUID

from flask import Blueprint

from pegboard.extensions import get_session
from pegboard.schemas.base import PageQuery
from pegboard.schemas.events import EventPage, EventQuery
from pegboard.services.history import event_queries
from pegboard.web.authentication import Access, get_acting_user
from pegboard.web.endpoint import define_endpoint

blueprint = Blueprint("events", __name__)


@blueprint.get("/events")
@define_endpoint(Access.MEMBER, EventPage)
def list_events(query: EventQuery) -> EventPage:
    """List the organisation's history. An employee gets only their own."""
    return event_queries.list_events(get_session(), get_acting_user(), query)


@blueprint.get("/tools/<uuid:tool_id>/events")
@define_endpoint(Access.MEMBER, EventPage)
def list_tool_events(tool_id: UUID, query: PageQuery) -> EventPage:
    """List a tool's history."""
    return event_queries.list_tool_events(get_session(), get_acting_user(), tool_id, query)
