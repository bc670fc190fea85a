from http import HTTPStatus

from flask import Blueprint, request

from pegboard import sockets, tasks
from pegboard.extensions import get_session, get_settings
from pegboard.schemas.accounts import (
    RequestCodeRequest,
    RequestCodeResponse,
    VerifyCodeRequest,
    VerifyCodeResponse,
)
from pegboard.services.auth import auth_rate_limit, sign_in, sign_in_codes, tokens
from pegboard.web.authentication import Access, get_identity
from pegboard.web.endpoint import define_endpoint

blueprint = Blueprint("auth", __name__)


@blueprint.before_request
def limit_request_rate() -> None:
    if request.method == "POST":
        auth_rate_limit.count_request(
            get_session(), request.remote_addr or "", get_settings().auth_requests_per_hour
        )


@blueprint.post("/auth/request-code")
@define_endpoint(Access.PUBLIC, RequestCodeResponse, HTTPStatus.ACCEPTED)
def request_code(json: RequestCodeRequest) -> RequestCodeResponse:
    """Mail a sign-in code. The answer is the same for known and unknown addresses."""
    sign_in_codes.issue_code(get_session(), get_settings(), json.email, tasks.enqueue_mails)
    return RequestCodeResponse(expires_in_seconds=sign_in_codes.CODE_LIFETIME.seconds)


@blueprint.post("/auth/verify")
@define_endpoint(Access.PUBLIC, VerifyCodeResponse)
def verify_code(json: VerifyCodeRequest) -> VerifyCodeResponse:
    """Exchange a sign-in code for a bearer token, accepting the oldest pending invite."""
    result = sign_in.sign_in_with_code(get_session(), get_settings(), json)
    if result.response.organisation and result.revision:
        sockets.broadcast_change(result.response.organisation.id, result.revision)
    return result.response


@blueprint.post("/auth/logout")
@define_endpoint(Access.SIGNED_IN, None, HTTPStatus.NO_CONTENT)
def log_out() -> None:
    """Revoke the bearer token and close its sockets."""
    session = get_session()
    with session.begin():
        socket_ids = tokens.revoke_token(session, get_identity())
    sockets.close_sockets(socket_ids)
