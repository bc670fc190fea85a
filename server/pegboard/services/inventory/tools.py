"""Adding, editing and retiring tools."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from pegboard.errors import ConflictError, ErrorCode
from pegboard.models import EventType, Tool, ToolStatus
from pegboard.models.tools import get_asset_tag_key
from pegboard.schemas.tools import (
    CreateToolRequest,
    ToolFormRequest,
    ToolNoteRequest,
    ToolSchema,
    UpdateToolRequest,
)
from pegboard.services.context import WriteContext
from pegboard.services.history.events import record_event
from pegboard.services.inventory.tool_queries import lock_tool, serialise_tool
from pegboard.services.media.photos import attach_tool_photo

# Every phone caches all of its organisation's tools.
MAX_TOOL_COUNT = 25_000

_NON_COLUMN_FIELDS = {"client_id", "move_qr_from_tool_id"}
_FIELD_LABELS = {"qr_value": "QR label", "photo_key": "photo", "default_due_days": "due period"}


def create_tool(write: WriteContext, request: CreateToolRequest) -> ToolSchema:
    require_tool_capacity(write.session, write.user.org_id, added_count=1)
    _require_free_asset_tag(write, request.asset_tag, tool_id=None)
    unlabelled_tool = _release_qr_value(write, request, tool_id=None)
    if request.photo_key:
        attach_tool_photo(write, request.photo_key)

    tool = Tool(org_id=write.user.org_id, **request.model_dump(exclude=_NON_COLUMN_FIELDS))
    write.session.add(tool)
    record_event(write, tool, EventType.TOOL_CREATED)
    if unlabelled_tool:
        _record_label_move(write, unlabelled_tool, tool)
    return serialise_tool(write, tool)


def update_tool(write: WriteContext, tool_id: UUID, request: UpdateToolRequest) -> ToolSchema:
    tool = lock_tool(write, tool_id)
    values = request.model_dump(exclude_unset=True, exclude=_NON_COLUMN_FIELDS)
    values |= {"name": request.name or tool.name, "asset_tag": request.asset_tag or tool.asset_tag}
    changes = {name: value for name, value in values.items() if value != getattr(tool, name)}
    if not changes:
        return serialise_tool(write, tool)

    _require_free_asset_tag(write, values["asset_tag"], tool_id=tool.id)
    unlabelled_tool = _release_qr_value(write, request, tool_id=tool.id)
    if changes.get("photo_key"):
        attach_tool_photo(write, changes["photo_key"])

    for name, value in changes.items():
        setattr(tool, name, value)
    record_event(write, tool, EventType.TOOL_EDITED, note=_describe_changes(changes))
    if unlabelled_tool:
        _record_label_move(write, unlabelled_tool, tool)
    return serialise_tool(write, tool)


def retire_tool(write: WriteContext, tool_id: UUID, request: ToolNoteRequest) -> ToolSchema:
    tool = lock_tool(write, tool_id)
    if tool.holder_id:
        raise ConflictError(ErrorCode.INVALID_TRANSITION, "Check this tool in before retiring it")
    if tool.status is ToolStatus.RETIRED:
        raise ConflictError(ErrorCode.INVALID_TRANSITION, "This tool is already retired")

    tool.status = ToolStatus.RETIRED
    tool.missing_since = None
    record_event(write, tool, EventType.TOOL_RETIRED, note=request.note)
    return serialise_tool(write, tool)


def require_tool_capacity(session: Session, org_id: UUID, added_count: int) -> None:
    tool_count = session.scalars(select(func.count()).where(Tool.org_id == org_id)).one()
    if tool_count + added_count > MAX_TOOL_COUNT:
        raise ConflictError(
            ErrorCode.LIMIT_EXCEEDED, f"An organisation can have at most {MAX_TOOL_COUNT:,} tools"
        )


def _require_free_asset_tag(write: WriteContext, asset_tag: str, tool_id: UUID | None) -> None:
    owner = write.session.scalar(
        select(Tool).filter_by(org_id=write.user.org_id, asset_tag_key=get_asset_tag_key(asset_tag))
    )
    if owner and owner.id != tool_id:
        raise ConflictError(
            ErrorCode.ASSET_TAG_IN_USE,
            f"Tag {owner.asset_tag} is already used by {owner.name}",
            tool_id=owner.id,
            tool_name=owner.name,
        )


def _release_qr_value(
    write: WriteContext, request: ToolFormRequest, tool_id: UUID | None
) -> Tool | None:
    """Take `request.qr_value` from any other tool that has it, and return that tool."""
    if request.qr_value is None:
        return None
    owner = write.session.scalar(
        select(Tool).filter_by(org_id=write.user.org_id, qr_value=request.qr_value)
    )
    if owner is None or owner.id == tool_id:
        return None
    if owner.id != request.move_qr_from_tool_id:
        raise ConflictError(
            ErrorCode.QR_VALUE_IN_USE,
            f"This label is already on {owner.name}",
            tool_id=owner.id,
            tool_name=owner.name,
        )
    owner.qr_value = None
    # The unique constraint must see the release before the new binding.
    write.session.flush()
    return owner


def _describe_changes(field_names: Iterable[str]) -> str:
    labels = (_FIELD_LABELS.get(name, name.replace("_", " ")) for name in field_names)
    return f"Changed: {', '.join(sorted(labels, key=str.lower))}"


def _record_label_move(write: WriteContext, source: Tool, target: Tool) -> None:
    note = f"Label moved to {target.name} ({target.asset_tag})"
    record_event(write, source, EventType.TOOL_EDITED, note=note)
