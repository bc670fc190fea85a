from fnmatch import fnmatchcase

from sqlalchemy import select
from sqlalchemy.orm import Session

from pegboard.errors import ConflictError, ErrorCode, InviteRequiredError
from pegboard.models import Organisation, Role
from pegboard.schemas.accounts import Account, CreateOrganisationRequest, UpdateOrganisationRequest
from pegboard.services.context import ActingUser, WriteContext
from pegboard.services.members import accounts
from pegboard.settings import Settings


def require_creation_right(session: Session, settings: Settings, email: str) -> None:
    """Allow the addresses of ORG_CREATOR_EMAILS or, without that setting, the server's first."""
    if patterns := settings.org_creator_patterns:
        is_allowed = any(fnmatchcase(email, pattern) for pattern in patterns)
    else:
        is_allowed = session.scalar(select(Organisation.id).limit(1)) is None
    if not is_allowed:
        raise InviteRequiredError


def get_or_create_first_admin(
    session: Session, settings: Settings, email: str, request: CreateOrganisationRequest
) -> ActingUser:
    """Return the address's user, first creating it and its organisation if there is none.

    The transaction stays open for the write that runs `confirm_creation`, so a repeated
    request replays like any other.
    """
    accounts.lock_user_creation(session)
    user = accounts.find_user(session, email)
    if user is None:
        require_creation_right(session, settings, email)
        organisation = Organisation(name=request.name, time_zone=request.time_zone)
        session.add(organisation)
        session.flush()
        user = accounts.create_user(
            session, organisation.id, email, Role.ADMIN, request.display_name
        )
    return ActingUser(user.id, user.org_id, user.display_name, user.role)


def confirm_creation(write: WriteContext) -> Account:
    """Return the creator's account, provided that this is the organisation's first write."""
    if write.revision > 1:
        raise ConflictError(ErrorCode.ALREADY_MEMBER, "You already belong to an organisation")
    return accounts.get_account(write)


def update_organisation(write: WriteContext, request: UpdateOrganisationRequest) -> Account:
    organisation = write.session.get_one(Organisation, write.user.org_id)
    organisation.name = request.name or organisation.name
    organisation.time_zone = request.time_zone or organisation.time_zone
    return accounts.get_account(write)
