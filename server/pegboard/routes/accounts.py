from http import HTTPStatus

from flask import Blueprint

from pegboard.extensions import get_session, get_settings
from pegboard.schemas.accounts import (
    Account,
    CreateOrganisationRequest,
    OptionalAccount,
    UpdateOrganisationRequest,
    UpdateProfileRequest,
)
from pegboard.services.members import accounts, organisations
from pegboard.web.authentication import Access, get_identity
from pegboard.web.endpoint import define_endpoint
from pegboard.web.writes import execute_write

blueprint = Blueprint("accounts", __name__)


@blueprint.get("/me")
@define_endpoint(Access.SIGNED_IN, OptionalAccount)
def get_account() -> OptionalAccount:
    """Get the caller's user and organisation."""
    return accounts.find_account(get_session(), get_identity().email)


@blueprint.patch("/me")
@define_endpoint(Access.MEMBER, Account)
def update_profile(json: UpdateProfileRequest) -> str:
    """Change the caller's name or preferences."""
    return execute_write(json, lambda write: accounts.update_profile(write, json))


@blueprint.post("/orgs")
@define_endpoint(Access.SIGNED_IN, Account, HTTPStatus.CREATED)
def create_organisation(json: CreateOrganisationRequest) -> str:
    """Create an organisation with the caller as its admin. The token stays valid."""
    user = organisations.get_or_create_first_admin(
        get_session(), get_settings(), get_identity().email, json
    )
    return execute_write(json, organisations.confirm_creation, acting_user=user)


@blueprint.patch("/orgs/current")
@define_endpoint(Access.ADMIN, Account)
def update_organisation(json: UpdateOrganisationRequest) -> str:
    """Change the name or time zone of the caller's organisation."""
    return execute_write(json, lambda write: organisations.update_organisation(write, json))
