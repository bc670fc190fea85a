from http import HTTPStatus
from uuid import UUID

from flask import Blueprint

from pegboard.extensions import get_session
from pegboard.schemas.tools import (
    CreateToolRequest,
    ToolDetail,
    ToolNoteRequest,
    ToolPage,
    ToolQuery,
    ToolSchema,
    UpdateToolRequest,
)
from pegboard.services.inventory import tool_queries, tool_sync, tools
from pegboard.services.maintenance import repairs
from pegboard.web.authentication import Access, get_acting_user
from pegboard.web.endpoint import define_endpoint
from pegboard.web.writes import execute_write

blueprint = Blueprint("tools", __name__)


@blueprint.get("/tools")
@define_endpoint(Access.MEMBER, ToolPage)
def list_tools(query: ToolQuery) -> str:
    """List tools in the order of their last change."""
    return tool_sync.build_page_json(get_session(), get_acting_user(), query)


@blueprint.get("/tools/<uuid:tool_id>")
@define_endpoint(Access.MEMBER, ToolDetail)
def get_tool(tool_id: UUID) -> ToolDetail:
    """Get a tool with its open tickets."""
    return tool_queries.get_tool_detail(get_session(), get_acting_user(), tool_id)


@blueprint.post("/tools")
@define_endpoint(Access.ADMIN, ToolSchema, HTTPStatus.CREATED)
def create_tool(json: CreateToolRequest) -> str:
    """Add a tool. Conflicts: asset_tag_in_use, qr_value_in_use, limit_exceeded."""
    return execute_write(json, lambda write: tools.create_tool(write, json))


@blueprint.patch("/tools/<uuid:tool_id>")
@define_endpoint(Access.ADMIN, ToolSchema)
def update_tool(tool_id: UUID, json: UpdateToolRequest) -> str:
    """Edit a tool or bind its label. Conflicts: asset_tag_in_use, qr_value_in_use."""
    return execute_write(json, lambda write: tools.update_tool(write, tool_id, json))


@blueprint.post("/tools/<uuid:tool_id>/retire")
@define_endpoint(Access.ADMIN, ToolSchema)
def retire_tool(tool_id: UUID, json: ToolNoteRequest) -> str:
    """Permanently retire a tool that nobody holds. Conflicts: invalid_transition."""
    return execute_write(json, lambda write: tools.retire_tool(write, tool_id, json))


@blueprint.post("/tools/<uuid:tool_id>/confirm-good")
@define_endpoint(Access.ADMIN, ToolSchema)
def confirm_tool_good(tool_id: UUID, json: ToolNoteRequest) -> str:
    """Return a tool with no open ticket to service. Conflicts: invalid_transition."""
    return execute_write(json, lambda write: repairs.confirm_tool_good(write, tool_id, json))
