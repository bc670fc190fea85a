"""Bearer-token authentication through Flask-Login, and the access levels of routes."""

from enum import Enum, auto

from flask import Flask, Request, g
from flask_login import LoginManager, UserMixin, current_user
from werkzeug.datastructures import ImmutableMultiDict
from werkzeug.utils import cached_property

from pegboard.errors import ErrorCode, ForbiddenError, UnauthenticatedError
from pegboard.extensions import get_engine, get_session, is_read_request
from pegboard.services.auth import tokens
from pegboard.services.auth.tokens import Identity
from pegboard.services.context import ActingUser


class Access(Enum):
    PUBLIC = auto()
    # Any valid token, including one whose email address has no organisation yet.
    SIGNED_IN = auto()
    MEMBER = auto()
    ADMIN = auto()


class _LoginUser(UserMixin):
    def __init__(self, identity: Identity) -> None:
        self.id = identity.email
        self.identity = identity


class _CookielessRequest(Request):
    """Flask-Login would prefer a stray `remember_token` cookie to the bearer token."""

    @cached_property
    def cookies(self) -> ImmutableMultiDict[str, str]:
        return ImmutableMultiDict()


def init_authentication(app: Flask) -> None:
    app.request_class = _CookielessRequest
    LoginManager(app, add_context_processor=False).request_loader(_load_user)


def authorise_request(access: Access) -> None:
    g.access = access
    if access is Access.SIGNED_IN:
        get_identity()
    elif access is Access.MEMBER:
        get_acting_user()
    elif access is Access.ADMIN:
        get_acting_user().require_admin()


def is_admin_route() -> bool:
    return g.access is Access.ADMIN


def get_identity() -> Identity:
    # Flask-Login's anonymous user has no `identity`.
    identity: Identity | None = getattr(current_user, "identity", None)
    if identity is None:
        raise UnauthenticatedError
    return identity


def get_acting_user() -> ActingUser:
    user = get_identity().user
    if user is None:
        raise ForbiddenError(ErrorCode.ORGANISATION_REQUIRED, "Create your organisation first")
    return user


def _load_user(request: Request) -> _LoginUser | None:
    authorization = request.authorization
    if authorization is None or authorization.type != "bearer" or not authorization.token:
        return None
    if is_read_request():
        # A read keeps this connection, or it would queue for the pool a second time.
        return _LoginUser(
            tokens.authenticate_token(get_session().connection(), authorization.token)
        )
    # A write releases it, since its body may be slow to arrive.
    with get_engine().connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        return _LoginUser(tokens.authenticate_token(connection, authorization.token))
