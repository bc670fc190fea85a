"""Keyset paging. A cursor is the sort key of a page's last row, as Base64-encoded JSON."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from typing import Annotated, Any, TypeVar

from pydantic import Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Executable
from sqlalchemy.orm import Session

from pegboard.errors import BadRequestError, ErrorCode

BigInt = Annotated[int, Field(ge=0, lt=2**63)]
SortKeyT = TypeVar("SortKeyT")


def encode_cursor(sort_key: Sequence[object]) -> str:
    return urlsafe_b64encode(to_json(sort_key)).decode()


def decode_cursor(cursor: str, adapter: TypeAdapter[SortKeyT]) -> SortKeyT:
    try:
        return adapter.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise BadRequestError(ErrorCode.INVALID_CURSOR, "cursor is not valid") from error


def fetch_rows(session: Session, statement: Executable) -> list[dict[str, Any]]:
    """Return plain dictionaries, which validate several times faster than ORM objects."""
    session.flush()
    result = session.connection().execute(statement)
    column_names = tuple(map(str, result.keys()))
    return [dict(zip(column_names, row, strict=True)) for row in result.all()]


def build_page(
    rows: list[dict[str, Any]], limit: int, sort_columns: Sequence[str]
) -> dict[str, Any]:
    """Return the fields of a `Page` from rows that were selected with `LIMIT limit + 1`."""
    items = rows[:limit]
    has_more = len(rows) > limit
    next_cursor = encode_cursor([items[-1][name] for name in sort_columns]) if has_more else None
    return {"items": items, "next_cursor": next_cursor, "has_more": has_more}
