from unittest.mock import Mock

import pytest

from tests.support.actions import check_out, sign_in, update_user
from tests.support.factories import create_invite, create_photo, create_tool


def connect_socket(app, auth):
    return app.extensions["socketio"].test_client(app, auth=auth)


@pytest.fixture
def socket(app, employee):
    return connect_socket(app, {"token": employee.token})


def test_write_is_announced_to_the_organisation(admin, socket):
    tool = create_tool(admin)

    (message,) = socket.get_received()
    assert (message["name"], message["args"]) == ("changed", [{"revision": tool["revision"]}])


def test_another_organisations_write_is_not_announced(other_org_admin, socket):
    create_tool(other_org_admin)

    assert socket.get_received() == []


def test_refused_write_is_not_announced(colleague, held_tool, socket):
    check_out(colleague, held_tool)

    assert socket.get_received() == []


def test_upload_is_not_announced(admin, socket):
    create_photo(admin)

    assert socket.get_received() == []


def test_accepted_invite_is_announced(anonymous, admin, mailbox, socket):
    invite = create_invite(admin)
    socket.get_received()

    sign_in(anonymous, mailbox, invite["email"])

    assert [message["name"] for message in socket.get_received()] == ["changed"]


@pytest.mark.parametrize(
    "auth", [None, "text", {"token": 1}, {"token": "unknown"}, {"token": "\ud800"}]
)
def test_socket_without_a_valid_token_is_refused(app, auth):
    assert not connect_socket(app, auth).is_connected()


def test_deactivated_user_cannot_connect(app, admin, employee):
    update_user(admin, employee, active=False)

    assert not connect_socket(app, {"token": employee.token}).is_connected()


def test_deactivation_closes_only_that_users_sockets(app, admin, employee, socket):
    admin_socket = connect_socket(app, {"token": admin.token})

    update_user(admin, employee, active=False)

    assert (socket.is_connected(), admin_socket.is_connected()) == (False, True)


def test_logout_closes_the_tokens_socket(employee, socket):
    employee.post("/auth/logout")

    assert not socket.is_connected()


def test_broadcast_failure_does_not_fail_a_write(app, employee, tool, monkeypatch):
    monkeypatch.setattr(app.extensions["socketio"], "emit", Mock(side_effect=ConnectionError))

    assert check_out(employee, tool).status_code == 200
