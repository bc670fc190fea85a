from datetime import timedelta

from sqlalchemy import select

from pegboard.models import AuthToken
from tests.support.actions import sign_in
from tests.support.api_client import ApiClient, get_error


def test_unknown_token_is_unauthenticated(app):
    assert get_error(ApiClient(app, "unknown").get("/me")) == (401, "unauthenticated")


def test_token_is_not_stored(engine, employee):
    with engine.connect() as connection:
        row = connection.execute(select(AuthToken)).one()

    assert employee.token not in str(tuple(row))


def test_logout_revokes_the_token(employee):
    assert employee.send("POST", "/auth/logout").status_code == 204
    assert employee.get("/me").status_code == 401


def test_logout_keeps_the_tokens_of_other_phones(app, anonymous, mailbox, employee):
    other_phone = ApiClient(app, sign_in(anonymous, mailbox, employee.user.email).json["token"])

    employee.post("/auth/logout")

    assert other_phone.get("/me").status_code == 200


def test_token_expires_after_ninety_unused_days(clock, employee):
    clock.shift(timedelta(days=90, seconds=1))

    assert employee.get("/me").status_code == 401


def test_use_extends_the_token(clock, employee):
    clock.shift(timedelta(days=89))
    employee.get("/me")
    clock.shift(timedelta(days=89))

    assert employee.get("/me").status_code == 200


def test_remember_cookie_is_ignored(app, employee):
    client = app.test_client()
    client.set_cookie("remember_token", "stray")

    assert client.get("/me", headers=employee.headers).status_code == 200


def test_operator_command_revokes_every_token(app, admin, employee):
    app.test_cli_runner().invoke(args=["revoke-tokens"])

    assert [admin.get("/me").status_code, employee.get("/me").status_code] == [401, 401]
