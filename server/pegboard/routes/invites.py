from http import HTTPStatus
from uuid import UUID

from flask import Blueprint

from pegboard.extensions import get_session
from pegboard.schemas.base import PageQuery, WriteRequest
from pegboard.schemas.invites import (
    CreateInviteRequest,
    InviteBatchRequest,
    InviteBatchResponse,
    InvitePage,
    InviteSchema,
)
from pegboard.services.members import invites
from pegboard.web.authentication import Access, get_acting_user
from pegboard.web.endpoint import define_endpoint
from pegboard.web.writes import execute_write

blueprint = Blueprint("invites", __name__)


@blueprint.get("/invites")
@define_endpoint(Access.ADMIN, InvitePage)
def list_invites(query: PageQuery) -> InvitePage:
    """List pending invites."""
    return invites.list_invites(get_session(), get_acting_user(), query)


@blueprint.post("/invites")
@define_endpoint(Access.ADMIN, InviteSchema, HTTPStatus.CREATED)
def create_invite(json: CreateInviteRequest) -> str:
    """Invite an email address. Conflicts: already_member, already_invited."""
    return execute_write(json, lambda write: invites.create_invite(write, json))


@blueprint.post("/invites/batch")
@define_endpoint(Access.ADMIN, InviteBatchResponse)
def create_invite_batch(json: InviteBatchRequest) -> str:
    """Invite many addresses, with a result for each."""
    return execute_write(json, lambda write: invites.create_invite_batch(write, json))


@blueprint.post("/invites/<uuid:invite_id>/resend")
@define_endpoint(Access.ADMIN, InviteSchema)
def resend_invite(invite_id: UUID, json: WriteRequest) -> str:
    """Mail a pending invite again. Conflicts: invalid_transition."""
    return execute_write(json, lambda write: invites.resend_invite(write, invite_id))


@blueprint.post("/invites/<uuid:invite_id>/revoke")
@define_endpoint(Access.ADMIN, InviteSchema)
def revoke_invite(invite_id: UUID, json: WriteRequest) -> str:
    """Withdraw a pending invite. Conflicts: invalid_transition."""
    return execute_write(json, lambda write: invites.revoke_invite(write, invite_id))
