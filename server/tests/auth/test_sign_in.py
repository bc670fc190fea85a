from collections import Counter
from datetime import timedelta
from functools import partial
from unittest.mock import Mock

import pytest

from tests.support.actions import (
    request_code,
    sign_in,
    update_user,
)
from tests.support.api_client import ApiClient, get_error
from tests.support.parallel import run_in_parallel

EMAIL = "luis.ortega@example.com"


def verify_code(client, code):
    return client.post("/auth/verify", email=EMAIL, code=code)


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def send_wrong_codes(client, code, count):
    for _ in range(count):
        verify_code(client, get_wrong_code(code))


@pytest.fixture
def code(anonymous, mailbox, employee):
    return request_code(anonymous, mailbox, employee.user.email)


def test_mailed_code_gives_a_working_token(app, anonymous, code):
    token = verify_code(anonymous, code).json["token"]

    assert ApiClient(app, token).get("/me").json["user"]["email"] == EMAIL


def test_email_is_trimmed_and_lower_cased(anonymous, code):
    response = anonymous.post("/auth/verify", email=f" {EMAIL.upper()} ", code=code)

    assert response.json["user"]["email"] == EMAIL


def test_request_code_answers_alike_for_unknown_address(anonymous, employee):
    known = anonymous.post("/auth/request-code", email=employee.user.email)
    unknown = anonymous.post("/auth/request-code", email="stranger@example.com")

    assert (known.status_code, known.json) == (unknown.status_code, unknown.json)


@pytest.mark.usefixtures("organisation")
def test_uninvited_address_is_told_to_ask_for_an_invite(anonymous, mailbox):
    response = sign_in(anonymous, mailbox, "stranger@example.com")

    assert get_error(response) == (403, "invite_required")
    assert response.json["message"] == "Ask your administrator for an invite"


def test_deactivated_user_cannot_sign_in(anonymous, admin, employee, code):
    update_user(admin, employee, active=False)

    assert get_error(verify_code(anonymous, code)) == (403, "user_deactivated")


def test_wrong_code_does_not_reveal_deactivation(anonymous, admin, employee, code):
    update_user(admin, employee, active=False)

    assert get_error(verify_code(anonymous, get_wrong_code(code))) == (400, "invalid_code")


def test_code_works_once(anonymous, code):
    verify_code(anonymous, code)

    assert get_error(verify_code(anonymous, code)) == (400, "invalid_code")


def test_code_expires_after_ten_minutes(anonymous, clock, code):
    clock.shift(timedelta(minutes=10))

    assert get_error(verify_code(anonymous, code)) == (400, "invalid_code")


def test_new_code_replaces_the_old_one(anonymous, mailbox, monkeypatch, code):
    monkeypatch.setattr("secrets.randbelow", Mock(return_value=int(get_wrong_code(code))))
    request_code(anonymous, mailbox, EMAIL)

    assert get_error(verify_code(anonymous, code)) == (400, "invalid_code")


def test_five_wrong_codes_lock_the_address_for_fifteen_minutes(anonymous, code):
    send_wrong_codes(anonymous, code, count=5)

    response = verify_code(anonymous, code)

    assert get_error(response) == (429, "rate_limited")
    assert response.json["message"] == "Too many wrong codes. Try again in 15 minutes."
    assert response.headers["Retry-After"] == "900"


def test_lock_expires(anonymous, mailbox, clock, code):
    send_wrong_codes(anonymous, code, count=5)
    clock.shift(timedelta(minutes=15))

    assert sign_in(anonymous, mailbox, EMAIL).status_code == 200


def test_new_code_keeps_the_failure_count(anonymous, mailbox, code):
    send_wrong_codes(anonymous, code, count=4)
    new_code = request_code(anonymous, mailbox, EMAIL)
    send_wrong_codes(anonymous, new_code, count=1)

    assert verify_code(anonymous, new_code).status_code == 429


def test_twenty_failures_lock_the_address_for_the_day(anonymous, clock, code):
    for _ in range(4):
        send_wrong_codes(anonymous, code, count=5)
        clock.shift(timedelta(hours=1))

    response = verify_code(anonymous, code)

    assert response.json["message"] == "Too many wrong codes. Try again in 20 hours."


def test_only_five_of_twenty_parallel_wrong_codes_are_evaluated(anonymous, code):
    responses = run_in_parallel([partial(verify_code, anonymous, get_wrong_code(code))] * 20)

    assert Counter(response.status_code for response in responses) == {400: 5, 429: 15}


def test_sixth_unused_code_in_an_hour_is_refused(anonymous):
    responses = [anonymous.post("/auth/request-code", email=EMAIL) for _ in range(6)]

    assert [response.status_code for response in responses] == [202] * 5 + [429]


@pytest.mark.usefixtures("employee")
def test_used_codes_do_not_count_against_the_hourly_limit(anonymous, mailbox):
    assert {sign_in(anonymous, mailbox, EMAIL).status_code for _ in range(6)} == {200}


def test_ip_address_is_limited_per_hour(settings, anonymous, clock):
    settings.auth_requests_per_hour = 2
    responses = [anonymous.post("/auth/request-code", email=EMAIL) for _ in range(3)]
    clock.shift(timedelta(hours=1))
    responses.append(anonymous.post("/auth/request-code", email=EMAIL))

    assert [response.status_code for response in responses] == [202, 202, 429, 202]


def test_forwarded_header_is_ignored_without_a_trusted_proxy(settings, anonymous):
    settings.auth_requests_per_hour = 1
    anonymous.post("/auth/request-code", email=EMAIL)
    anonymous.headers["X-Forwarded-For"] = "192.0.2.7"

    assert anonymous.post("/auth/request-code", email=EMAIL).status_code == 429


def test_operator_command_lifts_the_lock(app, anonymous, mailbox, code):
    send_wrong_codes(anonymous, code, count=5)

    app.test_cli_runner().invoke(args=["unlock-email", EMAIL.upper()])

    assert sign_in(anonymous, mailbox, EMAIL).status_code == 200
