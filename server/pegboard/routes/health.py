from flask import Blueprint
from sqlalchemy import select

from pegboard.extensions import get_session
from pegboard.schemas.health import Health
from pegboard.web.authentication import Access
from pegboard.web.endpoint import define_endpoint

blueprint = Blueprint("health", __name__)


@blueprint.get("/health")
@define_endpoint(Access.PUBLIC, Health)
def get_health() -> Health:
    """Answer 200 if the database is reachable, and 503 otherwise."""
    get_session().execute(select(1))
    return Health(status="ok")
