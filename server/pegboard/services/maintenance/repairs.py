"""Moves of a tool into and out of `needs_repair`."""

from uuid import UUID

from pegboard.errors import ConflictError, ErrorCode
from pegboard.models import Condition, EventType, Tool, ToolStatus
from pegboard.schemas.tools import ToolNoteRequest, ToolSchema
from pegboard.services.context import WriteContext
from pegboard.services.custody.loans import clear_offer
from pegboard.services.history.events import record_event
from pegboard.services.inventory.tool_queries import list_open_tickets, lock_tool, serialise_tool


def mark_needs_repair(tool: Tool) -> None:
    """Take a tool out of service, unless it is retired. It keeps its holder and due time."""
    if tool.status is not ToolStatus.RETIRED:
        tool.status = ToolStatus.NEEDS_REPAIR
        clear_offer(tool)


def confirm_tool_good(write: WriteContext, tool_id: UUID, request: ToolNoteRequest) -> ToolSchema:
    tool = lock_tool(write, tool_id)
    if tool.status is not ToolStatus.NEEDS_REPAIR:
        raise ConflictError(ErrorCode.INVALID_TRANSITION, "This tool is not waiting for a repair")
    if list_open_tickets(write.session, tool.id):
        raise ConflictError(ErrorCode.INVALID_TRANSITION, "Resolve this tool's open tickets first")
    record_good_condition(write, tool, note=request.note)
    return serialise_tool(write, tool)


def record_good_condition(
    write: WriteContext, tool: Tool, *, note: str | None = None, ticket_id: UUID | None = None
) -> None:
    """Record an admin's confirmation of Good, which changes no status but `needs_repair`."""
    if tool.status is ToolStatus.NEEDS_REPAIR:
        tool.status = ToolStatus.CHECKED_OUT if tool.holder_id else ToolStatus.AVAILABLE
    tool.last_condition = Condition.GOOD
    record_event(
        write, tool, EventType.CONDITION, condition=Condition.GOOD, note=note, ticket_id=ticket_id
    )
