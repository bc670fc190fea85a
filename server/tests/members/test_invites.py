from datetime import timedelta

import pytest

from tests.support.actions import sign_in
from tests.support.api_client import get_error
from tests.support.factories import create_invite

EMAIL = "new.hire@example.com"


def test_invite_mail_says_who_invited_and_what_to_do(admin, mailbox):
    create_invite(admin, EMAIL)

    assert "Maya Chen invited you to Northside Electric" in mailbox.get_body(EMAIL)
    assert f"sign in with {EMAIL}" in mailbox.get_body(EMAIL)


@pytest.mark.parametrize("role", ["admin", "employee"])
def test_invited_address_joins_with_its_role(anonymous, admin, mailbox, role):
    create_invite(admin, EMAIL, role)

    account = sign_in(anonymous, mailbox, EMAIL).json

    assert (account["user"]["role"], account["organisation"]["name"]) == (
        role,
        "Northside Electric",
    )


def test_accepted_invite_is_no_longer_listed(anonymous, admin, mailbox):
    create_invite(admin, EMAIL)

    sign_in(anonymous, mailbox, EMAIL)

    assert admin.list_all("/invites") == []


def test_revoked_invite_does_not_admit(anonymous, admin, mailbox):
    admin.post(f"/invites/{create_invite(admin, EMAIL)['id']}/revoke")

    assert get_error(sign_in(anonymous, mailbox, EMAIL)) == (403, "invite_required")


def test_revoked_address_can_be_invited_again(admin):
    admin.post(f"/invites/{create_invite(admin, EMAIL)['id']}/revoke")

    assert admin.post("/invites", email=EMAIL, role="admin").status_code == 201


def test_resend_mails_the_invite_again(admin, mailbox):
    admin.post(f"/invites/{create_invite(admin, EMAIL)['id']}/resend")

    assert mailbox.recipients == [EMAIL, EMAIL]


def test_revoked_invite_cannot_be_resent(admin):
    invite = create_invite(admin)
    admin.post(f"/invites/{invite['id']}/revoke")

    assert get_error(admin.post(f"/invites/{invite['id']}/resend")) == (409, "invalid_transition")


def test_member_cannot_be_invited(admin, employee):
    response = admin.post("/invites", email=employee.user.email, role="admin")

    assert get_error(response) == (409, "already_member")


def test_invited_address_cannot_be_invited_twice(admin):
    create_invite(admin, EMAIL)

    response = admin.post("/invites", email=EMAIL.upper(), role="admin")

    assert get_error(response) == (409, "already_invited")


def test_invite_does_not_move_a_user_of_another_organisation(
    anonymous, admin, other_org_admin, mailbox
):
    create_invite(admin, other_org_admin.user.email)

    account = sign_in(anonymous, mailbox, other_org_admin.user.email).json

    assert account["organisation"]["name"] == "Lakeside Roofing"


def test_oldest_pending_invite_wins(anonymous, admin, other_org_admin, mailbox, clock):
    create_invite(other_org_admin, EMAIL)
    clock.shift(timedelta(minutes=1))
    create_invite(admin, EMAIL)

    assert sign_in(anonymous, mailbox, EMAIL).json["organisation"]["name"] == "Lakeside Roofing"


def test_batch_gives_a_result_for_each_address(admin, employee):
    emails = ["Jo Park <Jo@Example.com>", "jo@example.com", employee.user.email, "not an address"]

    response = admin.post("/invites/batch", emails=emails, role="employee")

    assert response.json["results"] == [
        {"email": "jo@example.com", "outcome": "invited"},
        {"email": "jo@example.com", "outcome": "already_invited"},
        {"email": employee.user.email, "outcome": "already_member"},
        {"email": "not an address", "outcome": "invalid_email"},
    ]


def test_batch_mails_only_new_invites(admin, employee, mailbox):
    admin.post("/invites/batch", emails=[EMAIL, EMAIL, employee.user.email], role="employee")

    assert mailbox.recipients == [EMAIL]


def test_invites_are_paged_by_address(admin):
    emails = ["c@example.com", "a@example.com", "b@example.com"]
    admin.post("/invites/batch", emails=emails, role="employee")

    assert [invite["email"] for invite in admin.list_all("/invites", limit=2)] == sorted(emails)
