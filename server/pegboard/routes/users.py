from uuid import UUID

from flask import Blueprint

from pegboard.extensions import get_session
from pegboard.schemas.base import PageQuery
from pegboard.schemas.users import (
    CheckInAndDeactivateRequest,
    ColleaguePage,
    UpdateUserRequest,
    UserPage,
    UserSchema,
)
from pegboard.services.members import user_queries, users
from pegboard.web.authentication import Access, get_acting_user
from pegboard.web.endpoint import define_endpoint
from pegboard.web.writes import execute_write

blueprint = Blueprint("users", __name__)


@blueprint.get("/colleagues")
@define_endpoint(Access.MEMBER, ColleaguePage)
def list_colleagues(query: PageQuery) -> ColleaguePage:
    """List the names of active members."""
    return user_queries.list_colleagues(get_session(), get_acting_user(), query)


@blueprint.get("/users")
@define_endpoint(Access.ADMIN, UserPage)
def list_users(query: PageQuery) -> UserPage:
    """List users."""
    return user_queries.list_users(get_session(), get_acting_user(), query)


@blueprint.get("/users/<uuid:user_id>")
@define_endpoint(Access.ADMIN, UserSchema)
def get_user(user_id: UUID) -> UserSchema:
    """Get a user."""
    user = user_queries.get_user(get_session(), get_acting_user(), user_id)
    return UserSchema.model_validate(user, from_attributes=True)


@blueprint.patch("/users/<uuid:user_id>")
@define_endpoint(Access.ADMIN, UserSchema)
def update_user(user_id: UUID, json: UpdateUserRequest) -> str:
    """Change a user's role or active state. Conflicts: user_holds_tools, last_admin."""
    return execute_write(json, lambda write: users.update_user(write, user_id, json))


@blueprint.post("/users/<uuid:user_id>/check-in-and-deactivate")
@define_endpoint(Access.ADMIN, UserSchema)
def check_in_and_deactivate_user(user_id: UUID, json: CheckInAndDeactivateRequest) -> str:
    """Force a check-in of all of a user's tools and deactivate them. Conflicts: last_admin."""
    return execute_write(json, lambda write: users.check_in_and_deactivate(write, user_id, json))
