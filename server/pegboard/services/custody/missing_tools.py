from datetime import datetime
from uuid import UUID

from pegboard.errors import ConflictError, ErrorCode
from pegboard.models import EventType, Tool, ToolStatus
from pegboard.schemas.custody import MarkFoundRequest, ReportMissingRequest
from pegboard.schemas.tools import ToolSchema
from pegboard.services.context import WriteContext
from pegboard.services.custody.loans import clear_offer, require_current_loan
from pegboard.services.history.events import (
    CUSTODY_EVENT_TYPES,
    clamp_to_custody_change,
    has_later_event,
    record_event,
)
from pegboard.services.inventory.tool_queries import lock_tool, serialise_tool
from pegboard.services.mail import notifications


def report_missing(write: WriteContext, tool_id: UUID, request: ReportMissingRequest) -> ToolSchema:
    tool = lock_tool(write, tool_id)
    if tool.status is ToolStatus.RETIRED:
        raise ConflictError(ErrorCode.TOOL_UNAVAILABLE, "This tool is retired")
    action_time = write.correct_time(request.occurred_at)
    if tool.missing_since is None and _was_seen_after(write, tool, action_time):
        raise ConflictError(ErrorCode.STALE_ACTION, "This tool has turned up since your report")
    require_current_loan(tool, request.checkout_id)
    if tool.holder_id != write.user.id and not write.user.is_admin:
        raise ConflictError(
            ErrorCode.NOT_HOLDER, "Only the holder or an administrator can report a tool missing"
        )

    mark_missing(write, tool, request.note, clamp_to_custody_change(tool, action_time))
    return serialise_tool(write, tool)


def mark_missing(write: WriteContext, tool: Tool, note: str | None, time: datetime) -> None:
    """Record a missing report. A repeated one keeps `missing_since` and sends no mail."""
    if tool.missing_since is None:
        notifications.notify_tool_missing(write, tool, note)
        tool.missing_since = time
        clear_offer(tool)
    record_event(write, tool, EventType.TOOL_MISSING, occurred_at=time, note=note)


def mark_found(write: WriteContext, tool_id: UUID, request: MarkFoundRequest) -> ToolSchema:
    """Clear the missing mark. Finding a tool that is no longer missing succeeds with no event."""
    tool = lock_tool(write, tool_id)
    if tool.missing_since is None:
        return serialise_tool(write, tool)
    action_time = write.correct_time(request.occurred_at)
    if has_later_event(write, tool, action_time, [EventType.TOOL_MISSING]):
        raise ConflictError(
            ErrorCode.STALE_ACTION, "This tool was reported missing after you found it"
        )

    found_time = max(action_time, tool.missing_since)
    tool.missing_since = None
    record_event(write, tool, EventType.TOOL_FOUND, occurred_at=found_time, note=request.note)
    notifications.notify_tool_found(write, tool, request.note)
    return serialise_tool(write, tool)


def _was_seen_after(write: WriteContext, tool: Tool, time: datetime) -> bool:
    if has_later_event(write, tool, time, [EventType.CHECK_IN], include_own=True):
        return True
    return has_later_event(write, tool, time, [*CUSTODY_EVENT_TYPES, EventType.TOOL_FOUND])
