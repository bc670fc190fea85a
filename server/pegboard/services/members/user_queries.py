from typing import Annotated, Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, and_, func, select, tuple_
from sqlalchemy.orm import Session

from pegboard.errors import ConflictError, ErrorCode, NotFoundError
from pegboard.models import User
from pegboard.schemas.base import PageQuery
from pegboard.schemas.fields import NO_NUL
from pegboard.schemas.users import ColleaguePage, UserPage
from pegboard.services.context import ActingUser, WriteContext
from pegboard.services.paging import build_page, decode_cursor, fetch_rows

_SortName = Annotated[str, NO_NUL]
_SORT_KEY = TypeAdapter(tuple[_SortName, UUID])


def get_user(session: Session, acting_user: ActingUser, user_id: UUID) -> User:
    user = session.get(User, user_id)
    if user is None or user.org_id != acting_user.org_id:
        raise NotFoundError("User")
    return user


def require_active_recipient(write: WriteContext, user_id: UUID) -> None:
    user = get_user(write.session, write.user, user_id)
    if not user.active:
        raise ConflictError(ErrorCode.RECIPIENT_INACTIVE, f"{user.display_name} is deactivated")


def list_users(session: Session, acting_user: ActingUser, query: PageQuery) -> UserPage:
    return UserPage(**_fetch_page(session, User.org_id == acting_user.org_id, query))


def list_colleagues(session: Session, acting_user: ActingUser, query: PageQuery) -> ColleaguePage:
    condition = and_(User.org_id == acting_user.org_id, User.active)
    return ColleaguePage(**_fetch_page(session, condition, query))


def _fetch_page(
    session: Session, condition: ColumnElement[bool], query: PageQuery
) -> dict[str, Any]:
    sort_name = func.lower(User.display_name).label("sort_name")
    statement = select(User, sort_name).where(condition).order_by(sort_name, User.id)
    if query.cursor:
        sort_key = decode_cursor(query.cursor, _SORT_KEY)
        statement = statement.where(tuple_(sort_name, User.id) > sort_key)
    rows = fetch_rows(session, statement.limit(query.limit + 1))
    return build_page(rows, query.limit, ["sort_name", "id"])
