"""Ending a loan: a return with photos, a forced check-in, or a write-off."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from pegboard.errors import ConflictError, ErrorCode, InvalidFieldsError
from pegboard.models import Condition, Event, EventType, Tool
from pegboard.schemas.custody import CheckInRequest
from pegboard.schemas.tools import ToolNoteRequest, ToolSchema
from pegboard.services.context import WriteContext
from pegboard.services.custody.loans import end_loan, require_current_loan
from pegboard.services.custody.missing_tools import mark_missing
from pegboard.services.history.events import clamp_to_custody_change, record_event
from pegboard.services.inventory.tool_queries import get_display_name, lock_tool, serialise_tool
from pegboard.services.inventory.tools import retire_tool
from pegboard.services.maintenance.tickets import open_ticket
from pegboard.services.media.photos import attach_return_photos


def check_in_tool(write: WriteContext, tool_id: UUID, request: CheckInRequest) -> ToolSchema:
    tool = lock_tool(write, tool_id)
    if request.force:
        write.user.require_admin()
    _validate_evidence(request)
    if tool.holder_id is None or (tool.holder_id != write.user.id and not request.force):
        raise ConflictError(ErrorCode.NOT_HOLDER, _describe_custody(write, tool))
    require_current_loan(tool, request.checkout_id)

    end_time = clamp_to_custody_change(tool, write.correct_time(request.occurred_at))
    if request.photo_keys:
        _check_in_with_photos(write, tool, request, end_time)
    else:
        force_check_in(write, tool, request.note, end_time, is_back=request.is_back)
    if request.ticket:
        open_ticket(write, tool, request.ticket, end_time, request.condition)
    return serialise_tool(write, tool)


def force_check_in(
    write: WriteContext, tool: Tool, note: str | None, end_time: datetime, *, is_back: bool
) -> None:
    """End a loan without a photo. No condition is recorded, since nobody inspected the tool."""
    holder_id = tool.holder_id
    end_loan(tool, end_time)
    if is_back:
        tool.missing_since = None
    record_event(
        write,
        tool,
        EventType.CHECK_IN,
        occurred_at=end_time,
        holder_id=holder_id,
        forced=True,
        note=note,
    )
    if not is_back and tool.missing_since is None:
        mark_missing(write, tool, None, end_time)


def write_off_tool(write: WriteContext, tool_id: UUID, request: ToolNoteRequest) -> ToolSchema:
    tool = lock_tool(write, tool_id)
    if tool.missing_since is None:
        raise ConflictError(ErrorCode.INVALID_TRANSITION, "Only a missing tool can be written off")
    if tool.holder_id:
        force_check_in(write, tool, request.note, write.now, is_back=False)
    return retire_tool(write, tool_id, request)


def _validate_evidence(request: CheckInRequest) -> None:
    if request.force and not request.photo_keys:
        if request.note is None:
            raise InvalidFieldsError({"note": "Add a return photo or a note"})
    elif not request.photo_keys:
        raise InvalidFieldsError({"photo_keys": "Add a return photo"})
    elif request.condition is None:
        raise InvalidFieldsError({"condition": "Choose the tool's condition"})

    if request.condition in {Condition.ISSUE, Condition.NOT_WORKING} and request.ticket is None:
        raise InvalidFieldsError({"ticket": "Describe the problem"})


def _check_in_with_photos(
    write: WriteContext, tool: Tool, request: CheckInRequest, end_time: datetime
) -> None:
    attach_return_photos(write, request.photo_keys)
    holder_id = tool.holder_id
    end_loan(tool, end_time)
    tool.last_condition = request.condition
    tool.missing_since = None
    record_event(
        write,
        tool,
        EventType.CHECK_IN,
        occurred_at=end_time,
        holder_id=holder_id,
        forced=request.force,
        condition=request.condition,
        note=request.note,
        photo_keys=request.photo_keys,
    )


def _describe_custody(write: WriteContext, tool: Tool) -> str:
    if tool.holder_id:
        return f"This tool is checked out to {get_display_name(write, tool.holder_id)}"
    last_check_in_user_id = write.session.scalar(
        select(Event.user_id)
        .where(Event.tool_id == tool.id, Event.type == EventType.CHECK_IN)
        .order_by(Event.occurred_at.desc(), Event.sequence.desc())
        .limit(1)
    )
    if last_check_in_user_id:
        return f"Already checked in by {get_display_name(write, last_check_in_user_id)}"
    return "This tool is not checked out"
