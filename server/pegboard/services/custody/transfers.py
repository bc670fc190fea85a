"""Handing a tool from its holder to a colleague: an offer that the colleague accepts."""

from uuid import UUID

from pegboard.errors import ConflictError, ErrorCode, ForbiddenError, InvalidFieldsError
from pegboard.models import EventType, Tool, ToolStatus
from pegboard.schemas.custody import AcceptTransferRequest, EndTransferRequest, OfferTransferRequest
from pegboard.schemas.tools import ToolSchema
from pegboard.services.context import WriteContext
from pegboard.services.custody.loans import clear_offer, start_loan
from pegboard.services.history.events import clamp_to_custody_change, record_event
from pegboard.services.inventory.tool_queries import lock_tool, serialise_tool
from pegboard.services.members.user_queries import require_active_recipient


def offer_transfer(write: WriteContext, tool_id: UUID, request: OfferTransferRequest) -> ToolSchema:
    tool = lock_tool(write, tool_id)
    if tool.holder_id != write.user.id:
        raise ConflictError(ErrorCode.NOT_HOLDER, "You can only hand over a tool that you hold")
    if tool.status is ToolStatus.NEEDS_REPAIR:
        raise ConflictError(
            ErrorCode.TOOL_UNAVAILABLE, "A tool that needs repair can't be handed over"
        )
    if tool.missing_since:
        raise ConflictError(ErrorCode.TOOL_UNAVAILABLE, "A missing tool can't be handed over")
    if request.recipient_id == write.user.id:
        raise InvalidFieldsError({"recipient_id": "Choose someone other than yourself"})
    require_active_recipient(write, request.recipient_id)

    tool.offer_id = write.client_id
    tool.offer_recipient_id = request.recipient_id
    record_event(write, tool, EventType.TRANSFER_OFFERED, recipient_id=request.recipient_id)
    return serialise_tool(write, tool)


def cancel_transfer(write: WriteContext, tool_id: UUID, request: EndTransferRequest) -> ToolSchema:
    tool = _lock_offered_tool(write, tool_id, request.offer_id)
    if tool.holder_id != write.user.id:
        raise ForbiddenError(ErrorCode.FORBIDDEN, "Only the holder can cancel a handover")
    end_offer(write, tool, EventType.TRANSFER_CANCELLED)
    return serialise_tool(write, tool)


def decline_transfer(write: WriteContext, tool_id: UUID, request: EndTransferRequest) -> ToolSchema:
    tool = _lock_offered_tool(write, tool_id, request.offer_id)
    _require_recipient(write, tool)
    end_offer(write, tool, EventType.TRANSFER_DECLINED)
    return serialise_tool(write, tool)


def accept_transfer(
    write: WriteContext, tool_id: UUID, request: AcceptTransferRequest
) -> ToolSchema:
    tool = _lock_offered_tool(write, tool_id, request.offer_id)
    _require_recipient(write, tool)

    previous_holder_id = tool.holder_id
    start_time = clamp_to_custody_change(tool, write.now)
    start_loan(tool, write.user.id, write.client_id, start_time)
    tool.last_condition = request.condition
    record_event(
        write,
        tool,
        EventType.TRANSFER,
        occurred_at=start_time,
        previous_holder_id=previous_holder_id,
        condition=request.condition,
        note=request.note,
        due_at=tool.due_at,
    )
    return serialise_tool(write, tool)


def end_offer(write: WriteContext, tool: Tool, event_type: EventType) -> None:
    recipient_id = tool.offer_recipient_id
    clear_offer(tool)
    record_event(write, tool, event_type, recipient_id=recipient_id)


def _lock_offered_tool(write: WriteContext, tool_id: UUID, offer_id: UUID) -> Tool:
    tool = lock_tool(write, tool_id)
    if tool.offer_id != offer_id:
        raise ConflictError(ErrorCode.STALE_ACTION, "This handover is no longer on offer")
    return tool


def _require_recipient(write: WriteContext, tool: Tool) -> None:
    if tool.offer_recipient_id != write.user.id:
        raise ForbiddenError(ErrorCode.FORBIDDEN, "This handover is for someone else")
