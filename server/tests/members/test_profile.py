import pytest

from tests.support.actions import sign_in
from tests.support.api_client import ApiClient
from tests.support.factories import create_invite


@pytest.fixture
def new_member(app, anonymous, admin, mailbox):
    email = create_invite(admin, "jo.park+work@example.com")["email"]
    return ApiClient(app, sign_in(anonymous, mailbox, email).json["token"])


def test_new_member_is_asked_for_a_name_prefilled_from_the_email(new_member):
    user = new_member.get("/me").json["user"]

    assert (user["needs_display_name"], user["display_name"]) == (True, "Jo Park")


def test_next_sign_in_asks_again_if_no_name_was_saved(anonymous, mailbox, new_member):
    email = new_member.get("/me").json["user"]["email"]

    assert sign_in(anonymous, mailbox, email).json["user"]["needs_display_name"] is True


def test_saving_the_suggested_name_ends_the_prompt(new_member):
    response = new_member.patch("/me", display_name="Jo Park")

    assert response.json["user"]["needs_display_name"] is False


@pytest.mark.parametrize("preference", ["mail_enabled", "reminders_enabled"])
def test_turning_off_a_preference_changes_nothing_else(employee, preference):
    user = employee.get("/me").json["user"]

    employee.patch("/me", **{preference: False})

    assert employee.get("/me").json["user"] == {**user, preference: False}
