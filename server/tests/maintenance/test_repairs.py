import pytest

from tests.support.actions import get_latest_event, post_tool_action, resolve_ticket, update_ticket
from tests.support.api_client import get_error
from tests.support.factories import create_ticket


@pytest.fixture
def high_ticket(employee, tool):
    return create_ticket(employee, tool, severity="high")


def test_high_ticket_keeps_the_loan(employee, held_tool):
    tool = create_ticket(employee, held_tool, severity="high")["tool"]

    assert tool["status"] == "needs_repair"
    assert (tool["holder_id"], tool["due_at"]) == (employee.id, held_tool["due_at"])


def test_resolving_the_last_ticket_as_good_makes_the_tool_available(admin, high_ticket):
    tool = resolve_ticket(admin, high_ticket, confirm_good=True).json["tool"]

    assert (tool["status"], tool["last_condition"]) == ("available", "good")
    assert get_latest_event(admin, tool)["type"] == "condition"


def test_repaired_tool_that_is_still_held_is_checked_out(admin, held_tool):
    ticket = create_ticket(admin, held_tool, severity="high")

    assert resolve_ticket(admin, ticket, confirm_good=True).json["tool"]["status"] == "checked_out"


def test_resolving_without_confirmation_keeps_needs_repair(admin, high_ticket):
    assert resolve_ticket(admin, high_ticket).json["tool"]["status"] == "needs_repair"


def test_ticket_in_progress_keeps_needs_repair(admin, tool, high_ticket):
    update_ticket(admin, create_ticket(admin, tool, severity="low"), status="in_progress")

    response = resolve_ticket(admin, high_ticket, confirm_good=True)

    assert response.json["tool"]["status"] == "needs_repair"


def test_resolving_as_good_leaves_a_retired_tool_retired(admin, tool, high_ticket):
    post_tool_action(admin, tool, "retire")

    assert resolve_ticket(admin, high_ticket, confirm_good=True).json["tool"]["status"] == "retired"


@pytest.mark.parametrize(
    ("severity", "expected_status"), [("high", "needs_repair"), ("medium", "available")]
)
def test_only_reopening_a_high_ticket_needs_repair(admin, tool, severity, expected_status):
    ticket = create_ticket(admin, tool, severity=severity)
    resolve_ticket(admin, ticket, confirm_good=True)

    assert update_ticket(admin, ticket, status="open").json["tool"]["status"] == expected_status


def test_confirm_good_returns_a_tool_with_no_open_ticket_to_service(admin, tool, high_ticket):
    resolve_ticket(admin, high_ticket)

    assert post_tool_action(admin, tool, "confirm-good").json["status"] == "available"


@pytest.mark.usefixtures("high_ticket")
def test_confirm_good_is_refused_while_a_ticket_is_open(admin, tool):
    assert get_error(post_tool_action(admin, tool, "confirm-good")) == (409, "invalid_transition")


def test_confirm_good_is_refused_for_a_retired_tool(admin, tool):
    post_tool_action(admin, tool, "retire")

    assert get_error(post_tool_action(admin, tool, "confirm-good")) == (409, "invalid_transition")
