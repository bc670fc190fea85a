from unittest.mock import Mock

import pytest

from tests.support.actions import (
    check_in,
    post_tool_action,
    report_missing,
    resolve_ticket,
    update_ticket,
    update_user,
)
from tests.support.api_client import get_error
from tests.support.factories import create_invite, create_ticket, create_tool


@pytest.fixture
def failing_broker(monkeypatch):
    monkeypatch.setattr("celery.Task.apply_async", Mock(side_effect=ConnectionError))


def add_comment(client, ticket, body):
    client.post(f"/tickets/{ticket['id']}/comments", body=body)


def test_high_ticket_is_mailed_to_each_admin(admin, second_admin, employee, tool, mailbox):
    create_ticket(employee, tool, severity="high", title="Guard will not lock")

    assert set(mailbox.recipients) == {admin.user.email, second_admin.user.email}
    assert "Guard will not lock" in mailbox.get_body(admin.user.email)


def test_medium_ticket_is_not_mailed(employee, tool, mailbox):
    create_ticket(employee, tool, severity="medium")

    assert mailbox.messages == []


def test_not_working_return_is_mailed_at_any_severity(admin, employee, held_tool, mailbox):
    report = {"title": "Dead motor", "description": "", "severity": "low"}

    check_in(employee, held_tool, condition="not_working", ticket=report)

    assert mailbox.recipients == [admin.user.email]


def test_missing_tool_is_mailed_to_admins_once(admin, employee, held_tool, mailbox):
    report_missing(employee, held_tool, note="Left on Elm Street")
    report_missing(employee, held_tool)

    assert mailbox.recipients == [admin.user.email]
    assert "Left on Elm Street" in mailbox.get_body(admin.user.email)


def test_found_tool_is_mailed_to_admins_and_its_holder(
    admin, second_admin, employee, held_tool, mailbox
):
    report_missing(employee, held_tool)
    mailbox.clear()

    post_tool_action(second_admin, held_tool, "mark-found", note="Under the seat")

    assert set(mailbox.recipients) == {admin.user.email, employee.user.email}
    assert "Under the seat" in mailbox.get_body(employee.user.email)


@pytest.mark.usefixtures("second_admin")
def test_comment_is_mailed_to_the_reporter(admin, employee, tool, mailbox):
    add_comment(admin, create_ticket(employee, tool), "Was it wet?")

    assert mailbox.recipients == [employee.user.email]
    assert "Was it wet?" in mailbox.get_body(employee.user.email)


def test_comment_is_mailed_to_the_assignee_and_earlier_authors(
    admin, second_admin, employee, tool, mailbox
):
    ticket = create_ticket(employee, tool)
    update_ticket(admin, ticket, assignee_id=admin.id)
    add_comment(second_admin, ticket, "Was it wet?")
    mailbox.clear()

    add_comment(employee, ticket, "No")

    assert set(mailbox.recipients) == {admin.user.email, second_admin.user.email}


def test_comment_is_not_mailed_to_a_demoted_assignee(admin, second_admin, employee, tool, mailbox):
    ticket = create_ticket(employee, tool)
    update_ticket(admin, ticket, assignee_id=second_admin.id)
    update_user(admin, second_admin, role="employee")

    add_comment(admin, ticket, "Part ordered")

    assert mailbox.recipients == [employee.user.email]


def test_resolution_is_mailed_to_the_reporter(admin, employee, tool, mailbox):
    resolve_ticket(admin, create_ticket(employee, tool), resolution="New cord fitted")

    assert mailbox.recipients == [employee.user.email]
    assert "New cord fitted" in mailbox.get_body(employee.user.email)


def test_acting_user_gets_no_mail(admin, tool, mailbox):
    create_ticket(admin, tool, severity="high")

    assert mailbox.messages == []


def test_user_who_turned_mail_off_gets_none(admin, employee, tool, mailbox):
    admin.patch("/me", mail_enabled=False)

    create_ticket(employee, tool, severity="high")

    assert mailbox.messages == []


@pytest.mark.usefixtures("other_org_admin")
def test_deactivated_and_foreign_admins_get_no_mail(admin, second_admin, tool, mailbox):
    update_user(admin, second_admin, active=False)

    create_ticket(admin, tool, severity="high")

    assert mailbox.messages == []


@pytest.mark.parametrize(
    "name",
    [
        "Étagère à crémaillère très longue pour le dépôt numéro deux",
        "電動ドリル" * 12,
    ],
)
def test_long_non_ascii_subject_arrives_intact(admin, employee, mailbox, name):
    tool = create_tool(admin, name=name, asset_tag="D-01")

    create_ticket(employee, tool, severity="high")

    assert [message["Subject"] for message in mailbox.messages] == [f"Needs repair: {name} (D-01)"]


def test_encoded_word_in_a_subject_is_not_decoded(admin, employee, mailbox):
    tool = create_tool(admin, name="=?utf-8?q?x=0D=0ABcc:_a@example.com?=")

    create_ticket(employee, tool, severity="high")

    assert "x=0D=0ABcc" in mailbox.messages[0]["Subject"]


def test_international_domain_is_addressed_exactly(admin, mailbox):
    create_invite(admin, "jo@straße.example")

    assert mailbox.recipients == ["jo@xn--strae-oqa.example"]


def test_permanently_refused_recipient_is_not_retried(admin, mailbox):
    mailbox.refusals = ["550 No such user"]

    create_invite(admin)

    assert mailbox.messages == []


def test_mail_is_retried_after_temporary_refusals(admin, mailbox):
    mailbox.refusals = ["451 Try again later"] * 2

    invite = create_invite(admin)

    assert mailbox.recipients == [invite["email"]]


@pytest.mark.usefixtures("failing_broker")
def test_broker_failure_does_not_fail_a_write(admin):
    invite = create_invite(admin)

    assert admin.list_all("/invites") == [invite]


@pytest.mark.usefixtures("failing_broker")
def test_code_that_cannot_be_enqueued_answers_503_and_is_not_counted(anonymous):
    responses = [anonymous.post("/auth/request-code", email="jo@example.com") for _ in range(6)]

    assert {get_error(response) for response in responses} == {(503, "service_unavailable")}
