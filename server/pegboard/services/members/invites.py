"""Invites. No result depends on another organisation, so none reveals anything about one."""

from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import and_, select
from sqlalchemy.orm import Session

from pegboard.errors import ConflictError, ErrorCode, NotFoundError
from pegboard.models import Invite, Organisation, Role, User
from pegboard.schemas.base import PageQuery
from pegboard.schemas.fields import Email, normalise_email
from pegboard.schemas.invites import (
    CreateInviteRequest,
    InviteBatchRequest,
    InviteBatchResponse,
    InviteOutcome,
    InvitePage,
    InviteResult,
    InviteSchema,
)
from pegboard.services.context import ActingUser, Mail, WriteContext
from pegboard.services.paging import build_page, decode_cursor, fetch_rows

IS_PENDING = and_(Invite.accepted_at.is_(None), Invite.revoked_at.is_(None))

_SORT_KEY = TypeAdapter(tuple[Email])
_SELECT_INVITES = select(Invite, User.display_name.label("created_by_name")).join(User)


def list_invites(session: Session, acting_user: ActingUser, query: PageQuery) -> InvitePage:
    statement = _SELECT_INVITES.where(Invite.org_id == acting_user.org_id, IS_PENDING)
    if query.cursor:
        (last_email,) = decode_cursor(query.cursor, _SORT_KEY)
        statement = statement.where(Invite.email > last_email)
    rows = fetch_rows(session, statement.order_by(Invite.email).limit(query.limit + 1))
    return InvitePage(**build_page(rows, query.limit, ["email"]))


def create_invite(write: WriteContext, request: CreateInviteRequest) -> InviteSchema:
    email = request.email
    if _is_member(write, email):
        raise ConflictError(ErrorCode.ALREADY_MEMBER, f"{email} is already in your organisation")
    if _is_invited(write, email):
        raise ConflictError(ErrorCode.ALREADY_INVITED, f"{email} is already invited")
    return _serialise_invite(write, _add_invite(write, email, request.role))


def create_invite_batch(write: WriteContext, request: InviteBatchRequest) -> InviteBatchResponse:
    return InviteBatchResponse(
        results=[_invite_address(write, text, request.role) for text in request.emails]
    )


def resend_invite(write: WriteContext, invite_id: UUID) -> InviteSchema:
    invite = _get_pending_invite(write, invite_id)
    _send_invite(write, invite)
    return _serialise_invite(write, invite)


def revoke_invite(write: WriteContext, invite_id: UUID) -> InviteSchema:
    invite = _get_pending_invite(write, invite_id)
    invite.revoked_at = write.now
    return _serialise_invite(write, invite)


def _invite_address(write: WriteContext, text: str, role: Role) -> InviteResult:
    try:
        email = normalise_email(text)
    except ValueError:
        return InviteResult(email=text, outcome=InviteOutcome.INVALID_EMAIL)
    if _is_member(write, email):
        return InviteResult(email=email, outcome=InviteOutcome.ALREADY_MEMBER)
    if _is_invited(write, email):
        return InviteResult(email=email, outcome=InviteOutcome.ALREADY_INVITED)
    _add_invite(write, email, role)
    return InviteResult(email=email, outcome=InviteOutcome.INVITED)


def _is_member(write: WriteContext, email: str) -> bool:
    statement = select(User.id).filter_by(org_id=write.user.org_id, email=email)
    return write.session.scalar(statement) is not None


def _is_invited(write: WriteContext, email: str) -> bool:
    statement = select(Invite.id).filter_by(org_id=write.user.org_id, email=email).where(IS_PENDING)
    return write.session.scalar(statement) is not None


def _add_invite(write: WriteContext, email: str, role: Role) -> Invite:
    invite = Invite(
        org_id=write.user.org_id,
        email=email,
        role=role,
        created_by=write.user.id,
        created_at=write.now,
    )
    _send_invite(write, invite)
    write.session.add(invite)
    write.session.flush()
    return invite


def _get_pending_invite(write: WriteContext, invite_id: UUID) -> Invite:
    invite = write.session.get(Invite, invite_id)
    if invite is None or invite.org_id != write.user.org_id:
        raise NotFoundError("Invite")
    if invite.accepted_at or invite.revoked_at:
        raise ConflictError(ErrorCode.INVALID_TRANSITION, "This invite is no longer pending")
    return invite


def _send_invite(write: WriteContext, invite: Invite) -> None:
    organisation = write.session.get_one(Organisation, invite.org_id)
    summary = f"{write.user.display_name} invited you to {organisation.name} on Pegboard"
    body = (
        f"{summary}, the app for checking tools out and in.\n\n"
        "To join:\n"
        f"1. Install Pegboard on your phone (ask {write.user.display_name} where to get it).\n"
        f"2. Open it and sign in with {invite.email}.\n"
        "3. Enter the six-digit code that you then get by email."
    )
    invite.sent_at = write.now
    write.mails.append(Mail(invite.email, summary, body))


def _serialise_invite(write: WriteContext, invite: Invite) -> InviteSchema:
    (row,) = fetch_rows(write.session, _SELECT_INVITES.where(Invite.id == invite.id))
    return InviteSchema(**row)
