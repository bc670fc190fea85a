"""Binds random QR values to tools, and collects the labels of a PDF."""

import secrets
from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from pegboard.errors import ConflictError, ErrorCode, InvalidFieldsError, NotFoundError
from pegboard.models import Organisation, Tool
from pegboard.schemas.labels import BindLabelsRequest, BindLabelsResponse, LabelPdfRequest
from pegboard.services.context import ActingUser, WriteContext
from pegboard.services.inventory.bulk_writes import update_tools
from pegboard.services.labels.layouts import LAYOUTS
from pegboard.services.labels.pdf import Label, LabelJob
from pegboard.services.paging import fetch_rows

# Crockford's Base32, which omits the letters that are mistaken for digits.
_QR_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
# 60 random bits. With the prefix, they fit the smallest QR symbol at 25% error correction.
_QR_RANDOM_LENGTH = 12


def bind_labels(write: WriteContext, request: BindLabelsRequest) -> BindLabelsResponse:
    tools = _fetch_tools(write.session, write.user, request.tool_ids)
    bound_tools = [
        {"id": tool["id"], "holder_id": tool["holder_id"], "qr_value": _generate_qr_value()}
        for tool in tools.values()
        if tool["qr_value"] is None
    ]
    update_tools(write, bound_tools, note="Label created")
    return BindLabelsResponse(bound_count=len(bound_tools))


def prepare_job(session: Session, acting_user: ActingUser, request: LabelPdfRequest) -> LabelJob:
    layout = LAYOUTS[request.sheet]
    if request.start_index >= layout.label_count:
        message = f"start_index must be less than {layout.label_count} for sheet {request.sheet}"
        raise InvalidFieldsError({"start_index": message})

    if request.tool_ids:
        tools = _fetch_tools(session, acting_user, request.tool_ids)
        labels = [_build_tool_label(tools[tool_id]) for tool_id in request.tool_ids]
    else:
        labels = [_build_blank_label() for _ in range(request.blank_count or 0)]
    return LabelJob(
        labels=labels,
        organisation_name=session.get_one(Organisation, acting_user.org_id).name,
        layout=layout,
        start_index=request.start_index,
    )


def _generate_qr_value() -> str:
    return "PB-" + "".join(secrets.choice(_QR_ALPHABET) for _ in range(_QR_RANDOM_LENGTH))


def _fetch_tools(
    session: Session, acting_user: ActingUser, tool_ids: list[UUID]
) -> dict[UUID, dict[str, Any]]:
    statement = select(Tool.id, Tool.name, Tool.asset_tag, Tool.qr_value, Tool.holder_id).where(
        Tool.org_id == acting_user.org_id, Tool.id.in_(tool_ids)
    )
    tools = {tool["id"]: tool for tool in fetch_rows(session, statement)}
    if tools.keys() != set(tool_ids):
        raise NotFoundError("Tool")
    return tools


def _build_tool_label(tool: dict[str, Any]) -> Label:
    if tool["qr_value"] is None:
        raise ConflictError(
            ErrorCode.TOOL_UNLABELLED, f"{tool['name']} ({tool['asset_tag']}) has no QR code yet"
        )
    return Label(tool["qr_value"], tool["asset_tag"], tool["name"])


def _build_blank_label() -> Label:
    """Print the QR value where the tag would be, so that it can be typed if the code wears off."""
    qr_value = _generate_qr_value()
    return Label(qr_value, asset_tag=qr_value, name="")
