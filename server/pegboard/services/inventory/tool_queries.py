"""Loads one tool, for a read or locked for a write, and builds its response."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session, aliased

from pegboard.errors import NotFoundError
from pegboard.models import Ticket, TicketStatus, Tool, User
from pegboard.schemas.tools import OpenTicket, ToolDetail, ToolSchema
from pegboard.services.context import ActingUser, WriteContext
from pegboard.services.paging import fetch_rows

_COLUMN_NAMES = [name for name in ToolSchema.model_fields if name in Tool.__table__.columns]

_holder = aliased(User, name="holder")
_recipient = aliased(User, name="recipient")

SELECT_TOOLS = (
    select(
        *(Tool.__table__.columns[name] for name in _COLUMN_NAMES),
        _holder.display_name.label("holder_name"),
        _recipient.display_name.label("offer_recipient_name"),
    )
    .select_from(Tool)
    .outerjoin(_holder, _holder.id == Tool.holder_id)
    .outerjoin(_recipient, _recipient.id == Tool.offer_recipient_id)
)
_LOCK_TOOL = (
    select(Tool)
    .where(Tool.id == bindparam("tool_id"), Tool.org_id == bindparam("org_id"))
    .with_for_update(key_share=True)
)


def get_tool_detail(session: Session, acting_user: ActingUser, tool_id: UUID) -> ToolDetail:
    statement = SELECT_TOOLS.where(Tool.id == tool_id, Tool.org_id == acting_user.org_id)
    rows = fetch_rows(session, statement)
    if not rows:
        raise NotFoundError("Tool")
    return ToolDetail(**rows[0], open_tickets=list_open_tickets(session, tool_id))


def list_open_tickets(session: Session, tool_id: UUID) -> list[OpenTicket]:
    statement = (
        select(Ticket)
        .where(Ticket.tool_id == tool_id)
        .where(Ticket.status.in_([TicketStatus.OPEN, TicketStatus.IN_PROGRESS]))
        .order_by(Ticket.created_at.desc())
    )
    return [OpenTicket(**row) for row in fetch_rows(session, statement)]


def lock_tool(write: WriteContext, tool_id: UUID) -> Tool:
    tool = write.session.scalar(_LOCK_TOOL, {"tool_id": tool_id, "org_id": write.user.org_id})
    if tool is None:
        raise NotFoundError("Tool")
    return tool


def serialise_tool(write: WriteContext, tool: Tool) -> ToolSchema:
    """Build a write's response without selecting the tool again under the lock."""
    return ToolSchema(
        **{name: getattr(tool, name) for name in _COLUMN_NAMES},
        holder_name=get_display_name(write, tool.holder_id),
        offer_recipient_name=get_display_name(write, tool.offer_recipient_id),
    )


def get_display_name(write: WriteContext, user_id: UUID | None) -> str | None:
    if user_id is None:
        return None
    if user_id == write.user.id:
        return write.user.display_name
    return write.session.get_one(User, user_id).display_name
