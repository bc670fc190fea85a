"""Changing a user's role and active state."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from pegboard.errors import ConflictError, ErrorCode
from pegboard.models import EventType, Role, Tool, User
from pegboard.schemas.errors import HeldTool
from pegboard.schemas.users import CheckInAndDeactivateRequest, UpdateUserRequest, UserSchema
from pegboard.services.auth import tokens
from pegboard.services.context import WriteContext
from pegboard.services.custody.check_ins import force_check_in
from pegboard.services.custody.transfers import end_offer
from pegboard.services.members.user_queries import get_user


def update_user(write: WriteContext, user_id: UUID, request: UpdateUserRequest) -> UserSchema:
    user = get_user(write.session, write.user, user_id)
    if request.role is Role.EMPLOYEE:
        _require_another_admin(write, user)
    if request.role:
        user.role = request.role

    if request.active is False and user.active:
        _deactivate_user(write, user)
    elif request.active and not user.active:
        # The tokens were kept until now so that their phones were told `user_deactivated`.
        tokens.revoke_tokens_of_email(write.session, user.email)
        user.active = True
    return UserSchema.model_validate(user, from_attributes=True)


def check_in_and_deactivate(
    write: WriteContext, user_id: UUID, request: CheckInAndDeactivateRequest
) -> UserSchema:
    user = get_user(write.session, write.user, user_id)
    returned_ids = set(request.returned_tool_ids)
    for tool in _list_held_tools(write, user):
        force_check_in(write, tool, request.note, write.now, is_back=tool.id in returned_ids)
    _deactivate_user(write, user)
    return UserSchema.model_validate(user, from_attributes=True)


def _deactivate_user(write: WriteContext, user: User) -> None:
    _require_another_admin(write, user)
    if held_tools := _list_held_tools(write, user):
        noun = "tool" if len(held_tools) == 1 else "tools"
        raise ConflictError(
            ErrorCode.USER_HOLDS_TOOLS,
            f"User holds {len(held_tools)} {noun}",
            tools=[HeldTool.model_validate(tool, from_attributes=True) for tool in held_tools],
        )

    for tool in write.session.scalars(select(Tool).filter_by(offer_recipient_id=user.id)).all():
        end_offer(write, tool, EventType.TRANSFER_CANCELLED)
    user.active = False
    write.socket_ids_to_close += tokens.list_socket_ids(write.session, user.email)


def _require_another_admin(write: WriteContext, user: User) -> None:
    other_admin_id = write.session.scalar(
        select(User.id)
        .where(User.org_id == user.org_id, User.id != user.id, User.role == Role.ADMIN, User.active)
        .limit(1)
    )
    if other_admin_id is None:
        raise ConflictError(
            ErrorCode.LAST_ADMIN, "You are the last administrator. Add another admin first."
        )


def _list_held_tools(write: WriteContext, user: User) -> Sequence[Tool]:
    statement = select(Tool).filter_by(holder_id=user.id).order_by(Tool.name, Tool.asset_tag)
    return write.session.scalars(statement).all()
