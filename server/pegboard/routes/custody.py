from uuid import UUID

from flask import Blueprint

from pegboard.schemas.custody import (
    ChangeDueTimeRequest,
    CheckInRequest,
    CheckOutRequest,
    MarkFoundRequest,
    ReportMissingRequest,
)
from pegboard.schemas.tools import ToolNoteRequest, ToolSchema
from pegboard.services.custody import check_ins, check_outs, missing_tools
from pegboard.web.authentication import Access
from pegboard.web.endpoint import define_endpoint
from pegboard.web.writes import execute_write

blueprint = Blueprint("custody", __name__, url_prefix="/tools/<uuid:tool_id>")


@blueprint.post("/check-out")
@define_endpoint(Access.MEMBER, ToolSchema)
def check_out_tool(tool_id: UUID, json: CheckOutRequest) -> str:
    """Start a loan.

    Conflicts: already_checked_out, tool_unavailable, stale_action, recipient_inactive.
    """
    return execute_write(json, lambda write: check_outs.check_out_tool(write, tool_id, json))


@blueprint.post("/check-in")
@define_endpoint(Access.MEMBER, ToolSchema)
def check_in_tool(tool_id: UUID, json: CheckInRequest) -> str:
    """End a loan, with a ticket if the tool is faulty. Conflicts: not_holder, stale_action."""
    return execute_write(json, lambda write: check_ins.check_in_tool(write, tool_id, json))


@blueprint.post("/due-time")
@define_endpoint(Access.ADMIN, ToolSchema)
def change_due_time(tool_id: UUID, json: ChangeDueTimeRequest) -> str:
    """Set or clear the due time of the current loan. Conflicts: stale_action."""
    return execute_write(json, lambda write: check_outs.change_due_time(write, tool_id, json))


@blueprint.post("/report-missing")
@define_endpoint(Access.MEMBER, ToolSchema)
def report_tool_missing(tool_id: UUID, json: ReportMissingRequest) -> str:
    """Mark a tool missing, as its holder or an admin.

    Conflicts: not_holder, stale_action, tool_unavailable.
    """
    return execute_write(json, lambda write: missing_tools.report_missing(write, tool_id, json))


@blueprint.post("/mark-found")
@define_endpoint(Access.MEMBER, ToolSchema)
def mark_tool_found(tool_id: UUID, json: MarkFoundRequest) -> str:
    """Clear the missing mark, if there is one. Conflicts: stale_action."""
    return execute_write(json, lambda write: missing_tools.mark_found(write, tool_id, json))


@blueprint.post("/write-off")
@define_endpoint(Access.ADMIN, ToolSchema)
def write_off_tool(tool_id: UUID, json: ToolNoteRequest) -> str:
    """End a missing tool's loan and retire it. Conflicts: invalid_transition."""
    return execute_write(json, lambda write: check_ins.write_off_tool(write, tool_id, json))
