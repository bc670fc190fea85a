"""Exchanges a correct code for a token, and creates the user of an invited address."""

from dataclasses import dataclass
from datetime import UTC, datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from pegboard.errors import UserDeactivatedError
from pegboard.models import Invite
from pegboard.schemas.accounts import VerifyCodeRequest, VerifyCodeResponse
from pegboard.services.auth.sign_in_codes import consume_code
from pegboard.services.auth.tokens import issue_token
from pegboard.services.context import increment_revision
from pegboard.services.members import accounts
from pegboard.services.members.invites import IS_PENDING
from pegboard.services.members.organisations import require_creation_right
from pegboard.settings import Settings


@dataclass(frozen=True)
class SignInResult:
    response: VerifyCodeResponse
    # The organisation's new revision, if this sign-in accepted an invite.
    revision: int | None


def sign_in_with_code(
    session: Session, settings: Settings, request: VerifyCodeRequest
) -> SignInResult:
    """Issue and commit a token. Only a correct code reveals anything about the address."""
    email = request.email
    consume_code(session, settings, email, request.code)

    accounts.lock_user_creation(session)
    user = accounts.find_user(session, email)
    revision = None
    if user is None:
        revision = _accept_oldest_invite(session, email)
        if revision is None:
            require_creation_right(session, settings, email)
    elif not user.active:
        raise UserDeactivatedError

    token = issue_token(session, email)
    account = accounts.find_account(session, email)
    session.commit()
    response = VerifyCodeResponse(token=token, user=account.user, organisation=account.organisation)
    return SignInResult(response, revision)


def _accept_oldest_invite(session: Session, email: str) -> int | None:
    """Create the invited user and return the organisation's revision, or None without an invite."""
    statement = select(Invite).where(Invite.email == email, IS_PENDING).order_by(Invite.created_at)
    for invite in session.scalars(statement).all():
        revision = increment_revision(session, invite.org_id)
        # An admin may have revoked the invite before the organisation was locked.
        session.refresh(invite)
        if invite.revoked_at is None:
            invite.accepted_at = datetime.now(UTC)
            accounts.create_user(session, invite.org_id, email, invite.role)
            return revision
    return None
