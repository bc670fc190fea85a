"""The pages of `GET /tools`, which every phone pulls after every change.

PostgreSQL renders each tool's JSON, several times faster than Python would.
"""

from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, DateTime, Text, bindparam, cast, func, select, tuple_
from sqlalchemy.orm import Session

from pegboard.errors import BadRequestError, ErrorCode
from pegboard.models import Organisation, Tool
from pegboard.schemas.tools import ToolPage, ToolQuery, ToolSchema
from pegboard.services.context import ActingUser
from pegboard.services.inventory.tool_queries import SELECT_TOOLS
from pegboard.services.paging import BigInt, decode_cursor, encode_cursor

_SORT_KEY = TypeAdapter(tuple[BigInt, UUID])
_FIRST_SORT_KEY = (0, UUID(int=0))


def _format_like_pydantic(column: ColumnElement[Any]) -> ColumnElement[Any]:
    if not isinstance(column.type, DateTime):
        return column
    text = func.to_char(column, 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"')
    return func.replace(text, ".000000", "").label(column.name)


_page = (
    SELECT_TOOLS.with_only_columns(*map(_format_like_pydantic, SELECT_TOOLS.selected_columns))
    .where(Tool.org_id == bindparam("org_id"))
    .where(tuple_(Tool.revision, Tool.id) > tuple_(bindparam("revision"), bindparam("tool_id")))
    .order_by(Tool.revision, Tool.id)
    .limit(bindparam("limit"))
    .subquery("page")
)
_SELECT_TOOL_JSON = select(cast(func.row_to_json(_page.table_valued()), Text)).order_by(
    _page.c.revision, _page.c.id
)
_SELECT_REVISION = select(Organisation.revision).where(Organisation.id == bindparam("org_id"))


def build_page_json(session: Session, acting_user: ActingUser, query: ToolQuery) -> str:
    """List by `(revision, id)`. Revisions commit in order, so a cursor never skips a change."""
    connection = session.connection()
    org_id = acting_user.org_id
    org_revision = connection.execute(_SELECT_REVISION, {"org_id": org_id}).scalar_one()
    revision, tool_id = decode_cursor(query.cursor, _SORT_KEY) if query.cursor else _FIRST_SORT_KEY
    if revision > org_revision:
        raise BadRequestError(ErrorCode.INVALID_CURSOR, "cursor is ahead of the server's revision")

    rows = connection.scalars(
        _SELECT_TOOL_JSON,
        {"org_id": org_id, "revision": revision, "tool_id": tool_id, "limit": query.limit + 1},
    ).all()
    items = rows[: query.limit]
    if items:
        last_tool = ToolSchema.model_validate_json(items[-1])
        revision, tool_id = last_tool.revision, last_tool.id
    empty_page = ToolPage(
        items=[],
        next_cursor=encode_cursor((revision, tool_id)),
        has_more=len(rows) > query.limit,
        revision=org_revision,
    )
    return empty_page.model_dump_json().replace('"items":[]', f'"items":[{",".join(items)}]')
