"""Changes to a tool's loan and offer columns, which CHECK constraints require to move together."""

from datetime import datetime
from uuid import UUID

from pegboard.errors import ConflictError, ErrorCode
from pegboard.models import Tool, ToolStatus


def start_loan(tool: Tool, holder_id: UUID, checkout_id: UUID, start_time: datetime) -> None:
    tool.status = ToolStatus.CHECKED_OUT
    tool.holder_id = holder_id
    tool.checkout_id = checkout_id
    tool.checked_out_at = start_time
    tool.custody_changed_at = start_time
    tool.missing_since = None
    clear_offer(tool)


def end_loan(tool: Tool, end_time: datetime) -> None:
    if tool.status is ToolStatus.CHECKED_OUT:
        tool.status = ToolStatus.AVAILABLE
    tool.holder_id = None
    tool.checkout_id = None
    tool.checked_out_at = None
    tool.due_at = None
    tool.custody_changed_at = end_time
    clear_offer(tool)


def clear_offer(tool: Tool) -> None:
    tool.offer_id = None
    tool.offer_recipient_id = None


def require_current_loan(tool: Tool, checkout_id: UUID | None) -> None:
    """Refuse an action that names a loan other than the current one."""
    if checkout_id is not None and checkout_id != tool.checkout_id:
        raise ConflictError(ErrorCode.STALE_ACTION, "That check-out has already ended")
