"""The signed-in user's own account."""

import re
from uuid import UUID

from sqlalchemy import func, or_, select
from sqlalchemy.orm import Session

from pegboard.models import Organisation, Role, Tool, User
from pegboard.schemas.accounts import (
    MAX_DISPLAY_NAME_LENGTH,
    Account,
    OptionalAccount,
    UpdateProfileRequest,
)
from pegboard.services.context import WriteContext
from pegboard.services.history.events import stamp_tool

_USER_CREATION_LOCK_ID = 1


def lock_user_creation(session: Session) -> None:
    """Serialise the creation of users and organisations, for which there is no row to lock."""
    session.execute(select(func.pg_advisory_xact_lock(_USER_CREATION_LOCK_ID)))


def create_user(
    session: Session, org_id: UUID, email: str, role: Role, display_name: str | None = None
) -> User:
    user = User(
        org_id=org_id,
        email=email,
        role=role,
        display_name=display_name or _suggest_display_name(email),
        needs_display_name=display_name is None,
    )
    session.add(user)
    session.flush()
    return user


def find_user(session: Session, email: str) -> User | None:
    return session.scalar(select(User).filter_by(email=email))


def find_account(session: Session, email: str) -> OptionalAccount:
    user = find_user(session, email)
    organisation = session.get_one(Organisation, user.org_id) if user else None
    return OptionalAccount.model_validate(
        {"user": user, "organisation": organisation}, from_attributes=True
    )


def get_account(write: WriteContext) -> Account:
    user = write.session.get_one(User, write.user.id)
    organisation = write.session.get_one(Organisation, user.org_id)
    return Account.model_validate(
        {"user": user, "organisation": organisation}, from_attributes=True
    )


def update_profile(write: WriteContext, request: UpdateProfileRequest) -> Account:
    user = write.session.get_one(User, write.user.id)
    if request.mail_enabled is not None:
        user.mail_enabled = request.mail_enabled
    if request.reminders_enabled is not None:
        user.reminders_enabled = request.reminders_enabled
    if request.display_name is not None:
        user.display_name = request.display_name
        user.needs_display_name = False
        shows_name = or_(Tool.holder_id == user.id, Tool.offer_recipient_id == user.id)
        for tool in write.session.scalars(select(Tool).where(shows_name)):
            stamp_tool(write, tool)
    return get_account(write)


def _suggest_display_name(email: str) -> str:
    """Turn `maya.chen+work@example.com` into `Maya Chen`."""
    local_part = email.partition("@")[0][:MAX_DISPLAY_NAME_LENGTH]
    words = re.findall(r"[a-z]+", local_part.partition("+")[0])
    return " ".join(words).title() or local_part
