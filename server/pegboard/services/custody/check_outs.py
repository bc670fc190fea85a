"""Starting a loan and changing its due time."""

from datetime import datetime, timedelta
from uuid import UUID

from pegboard.errors import ConflictError, ErrorCode, InvalidFieldsError
from pegboard.models import EventType, Tool, ToolStatus
from pegboard.schemas.custody import ChangeDueTimeRequest, CheckOutRequest
from pegboard.schemas.tools import ToolSchema
from pegboard.services.context import WriteContext
from pegboard.services.custody.loans import require_current_loan, start_loan
from pegboard.services.history.events import (
    CUSTODY_EVENT_TYPES,
    clamp_to_custody_change,
    has_later_event,
    record_event,
)
from pegboard.services.inventory.tool_queries import get_display_name, lock_tool, serialise_tool
from pegboard.services.members.user_queries import require_active_recipient


def check_out_tool(write: WriteContext, tool_id: UUID, request: CheckOutRequest) -> ToolSchema:
    tool = lock_tool(write, tool_id)
    holder_id = request.holder_id or write.user.id
    if holder_id != write.user.id:
        write.user.require_admin()
        require_active_recipient(write, holder_id)

    action_time = write.correct_time(request.occurred_at)
    _require_available(write, tool)
    _require_no_later_loan(write, tool, action_time)

    start_time = clamp_to_custody_change(tool, action_time)
    start_loan(tool, holder_id, write.client_id, start_time)
    tool.last_condition = request.condition
    if tool.default_due_days:
        tool.due_at = start_time + timedelta(days=tool.default_due_days)
    record_event(
        write,
        tool,
        EventType.CHECK_OUT,
        occurred_at=start_time,
        condition=request.condition,
        note=request.note,
        due_at=tool.due_at,
    )
    return serialise_tool(write, tool)


def change_due_time(
    write: WriteContext, tool_id: UUID, request: ChangeDueTimeRequest
) -> ToolSchema:
    tool = lock_tool(write, tool_id)
    require_current_loan(tool, request.checkout_id)
    if tool.checked_out_at is None:
        raise ConflictError(ErrorCode.STALE_ACTION, "This tool is not checked out")
    if request.due_at and request.due_at <= tool.checked_out_at:
        raise InvalidFieldsError({"due_at": "Choose a time after the check-out"})

    tool.due_at = request.due_at
    record_event(write, tool, EventType.DUE_CHANGED, due_at=tool.due_at)
    return serialise_tool(write, tool)


def _require_available(write: WriteContext, tool: Tool) -> None:
    if tool.holder_id:
        name = get_display_name(write, tool.holder_id)
        raise ConflictError(
            ErrorCode.ALREADY_CHECKED_OUT, f"Already checked out by {name}", holder_name=name
        )
    if tool.status is ToolStatus.NEEDS_REPAIR:
        raise ConflictError(ErrorCode.TOOL_UNAVAILABLE, "This tool needs repair")
    if tool.status is ToolStatus.RETIRED:
        raise ConflictError(ErrorCode.TOOL_UNAVAILABLE, "This tool is retired")


def _require_no_later_loan(write: WriteContext, tool: Tool, action_time: datetime) -> None:
    is_late = action_time < clamp_to_custody_change(tool, action_time)
    if is_late and has_later_event(write, tool, action_time, CUSTODY_EVENT_TYPES):
        raise ConflictError(
            ErrorCode.STALE_ACTION, "Someone else has had this tool since you scanned it"
        )
