from contextlib import nullcontext

import pytest
import time_machine

from dev.server.mailbox import run_smtp_server
from pegboard.app import create_app
from pegboard.models import Role
from pegboard.settings import Settings
from tests.support.actions import check_out
from tests.support.api_client import ApiClient, expect_success
from tests.support.clock import START_TIME
from tests.support.databases import create_migrated_database, delete_all_rows
from tests.support.factories import create_member, create_organisation, create_tool
from tests.support.mailbox import Mailbox


@pytest.fixture(scope="session")
def mailbox():
    with run_smtp_server(Mailbox()) as mailbox:
        yield mailbox


@pytest.fixture(scope="session")
def shared_app(mailbox, tmp_path_factory):
    with create_migrated_database() as database_url:
        settings = Settings(
            database_url=database_url,
            redis_url="",
            secret_key="test",
            media_directory=tmp_path_factory.mktemp("media"),
            mail_server="127.0.0.1",
            mail_port=mailbox.port,
            mail_use_tls=False,
            mail_default_sender="pegboard@example.com",
            org_creator_emails="",
        )
        app = create_app(
            settings,
            celery_config={"broker_url": "memory://", "task_always_eager": True},
            socketio_options={"async_mode": "threading"},
        )
        yield app
        app.extensions["engine"].dispose()
        app.extensions["read_engine"].dispose()


@pytest.fixture
def app(shared_app, mailbox, tmp_path, monkeypatch):
    """Return the application with no data, and with settings that the test may change."""
    settings = shared_app.extensions["settings"].model_copy(update={"media_directory": tmp_path})
    monkeypatch.setitem(shared_app.extensions, "settings", settings)
    delete_all_rows(shared_app.extensions["engine"])
    mailbox.clear()
    return shared_app


@pytest.fixture
def settings(app):
    return app.extensions["settings"]


@pytest.fixture
def engine(app):
    return app.extensions["engine"]


@pytest.fixture(autouse=True)
def clock():
    """Freeze time at START_TIME; `clock.shift` and `clock.move_to` change it."""
    with time_machine.travel(START_TIME, tick=False) as traveller:
        yield traveller


@pytest.fixture(autouse=True)
def _disable_write_locks(monkeypatch):
    """Let parallel requests race in the database, as they do from separate workers."""
    monkeypatch.setattr("pegboard.idempotency.hold_write_lock", nullcontext)


@pytest.fixture
def anonymous(app):
    return ApiClient(app)


@pytest.fixture
def organisation(app):
    return create_organisation(app)


@pytest.fixture
def admin(app, organisation):
    return create_member(app, organisation, "Maya Chen", Role.ADMIN)


@pytest.fixture
def second_admin(app, organisation):
    return create_member(app, organisation, "Dana Reyes", Role.ADMIN)


@pytest.fixture
def employee(app, organisation):
    return create_member(app, organisation, "Luis Ortega")


@pytest.fixture
def colleague(app, organisation):
    return create_member(app, organisation, "Sam Okafor")


@pytest.fixture
def other_org_admin(app):
    return create_member(app, create_organisation(app, "Lakeside Roofing"), "Ana Kim", Role.ADMIN)


@pytest.fixture
def tool(admin):
    return create_tool(admin, asset_tag="D-01", default_due_days=2)


@pytest.fixture
def held_tool(employee, tool):
    """Return `tool`, checked out by `employee`."""
    return expect_success(check_out(employee, tool))
