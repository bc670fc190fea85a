"""Create test data. Everything but organisations and users goes through the API."""

from io import BytesIO
from uuid import uuid4

from PIL import Image
from sqlalchemy.orm import Session

from pegboard.models import Organisation, Role, User
from pegboard.services.auth.tokens import issue_token
from tests.support.api_client import ApiClient, expect_success


def create_organisation(app, name="Northside Electric", time_zone="America/Chicago"):
    organisation = Organisation(name=name, time_zone=time_zone, revision=1)
    with _open_session(app) as session, session.begin():
        session.add(organisation)
    return organisation


def create_member(app, organisation, display_name, role=Role.EMPLOYEE, **columns):
    """Return the signed-in client of a new user."""
    email = f"{display_name.lower().replace(' ', '.')}@example.com"
    user = User(
        org_id=organisation.id, email=email, display_name=display_name, role=role, **columns
    )
    with _open_session(app) as session, session.begin():
        session.add(user)
        token = issue_token(session, email)
    return ApiClient(app, token, user)


def create_tool(admin, **fields):
    body = {"name": "Impact Drill", "asset_tag": uuid4().hex, **fields}
    return expect_success(admin.post("/tools", **body))


def create_ticket(client, tool, **fields):
    return expect_success(client.post("/tickets", tool_id=tool["id"], **build_report(**fields)))


def create_photo(client):
    return expect_success(client.upload("/media", build_jpeg()))["key"]


def create_invite(admin, email="new.hire@example.com", role="employee"):
    return expect_success(admin.post("/invites", email=email, role=role))


def build_report(**fields):
    return {"title": "Damaged cord", "description": "Bare copper", "severity": "medium", **fields}


def build_jpeg(size=(8, 8), mode="RGB", **save_options):
    return encode_image(Image.new(mode, size), **save_options)


def encode_image(image, image_format="JPEG", **save_options):
    buffer = BytesIO()
    image.save(buffer, image_format, **save_options)
    return buffer.getvalue()


def _open_session(app):
    return Session(app.extensions["engine"], expire_on_commit=False)
