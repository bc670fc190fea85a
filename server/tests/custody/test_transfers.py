from datetime import timedelta

import pytest

from tests.support.actions import (
    accept_transfer,
    get_latest_event,
    get_tool,
    offer_transfer,
    post_tool_action,
    report_missing,
    update_user,
)
from tests.support.api_client import create_id, expect_success, get_error
from tests.support.clock import format_time
from tests.support.factories import create_ticket


@pytest.fixture
def offered_tool(employee, colleague, held_tool):
    return expect_success(offer_transfer(employee, held_tool, colleague))


def end_offer(client, tool, action):
    return post_tool_action(client, tool, f"transfer/{action}", offer_id=tool["offer_id"])


def test_holder_stays_responsible_during_an_offer(offered_tool):
    assert offered_tool["holder_name"] == "Luis Ortega"
    assert offered_tool["offer_recipient_name"] == "Sam Okafor"


def test_acceptance_starts_a_new_loan(colleague, offered_tool):
    client_id = create_id()

    tool = accept_transfer(colleague, offered_tool, client_id=client_id).json

    assert (tool["holder_id"], tool["checkout_id"]) == (colleague.id, client_id)
    assert tool["offer_id"] is None


def test_acceptance_carries_over_the_due_time(clock, colleague, offered_tool):
    clock.shift(timedelta(hours=5))

    assert accept_transfer(colleague, offered_tool).json["due_at"] == format_time(days=2)


def test_transfer_appears_in_both_histories(employee, colleague, offered_tool):
    accept_transfer(colleague, offered_tool, condition="issue")

    event = employee.list_all("/events")[0]
    assert colleague.list_all("/events") == [event]
    assert (event["type"], event["condition"]) == ("transfer", "issue")
    assert (event["previous_holder_name"], event["holder_name"]) == ("Luis Ortega", "Sam Okafor")


def test_cancellation_ends_the_offer(employee, offered_tool):
    tool = end_offer(employee, offered_tool, "cancel").json

    assert (tool["holder_id"], tool["offer_id"]) == (employee.id, None)
    assert get_latest_event(employee, tool)["type"] == "transfer_cancelled"


def test_declining_ends_the_offer(employee, colleague, offered_tool):
    tool = end_offer(colleague, offered_tool, "decline").json

    assert (tool["holder_id"], tool["offer_id"]) == (employee.id, None)
    assert get_latest_event(employee, tool)["type"] == "transfer_declined"


def test_only_the_holder_can_offer(admin, colleague, held_tool):
    assert get_error(offer_transfer(admin, held_tool, colleague)) == (409, "not_holder")


def test_holder_cannot_offer_to_themself(employee, held_tool):
    assert list(offer_transfer(employee, held_tool, employee).json["fields"]) == ["recipient_id"]


def test_offer_to_a_deactivated_user_is_refused(admin, employee, colleague, held_tool):
    update_user(admin, colleague, active=False)

    assert get_error(offer_transfer(employee, held_tool, colleague)) == (409, "recipient_inactive")


def test_offer_to_another_organisation_is_not_found(employee, other_org_admin, held_tool):
    assert offer_transfer(employee, held_tool, other_org_admin).status_code == 404


def test_tool_that_needs_repair_cannot_be_offered(employee, colleague, held_tool):
    create_ticket(employee, held_tool, severity="high")

    assert get_error(offer_transfer(employee, held_tool, colleague)) == (409, "tool_unavailable")


def test_missing_tool_cannot_be_offered(employee, colleague, held_tool):
    report_missing(employee, held_tool)

    assert get_error(offer_transfer(employee, held_tool, colleague)) == (409, "tool_unavailable")


def test_replaced_offer_cannot_be_accepted(admin, employee, colleague, offered_tool):
    offer_transfer(employee, offered_tool, admin)

    assert get_error(accept_transfer(colleague, offered_tool)) == (409, "stale_action")


def test_tool_cannot_be_accepted_as_not_working(colleague, offered_tool):
    assert accept_transfer(colleague, offered_tool, condition="not_working").status_code == 400


def test_deactivating_the_recipient_cancels_the_offer(admin, colleague, offered_tool):
    update_user(admin, colleague, active=False)

    assert get_tool(admin, offered_tool)["offer_id"] is None
