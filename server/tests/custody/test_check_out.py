import pytest

from tests.support.actions import check_out, get_latest_event, post_tool_action, update_user
from tests.support.api_client import create_id, get_error
from tests.support.clock import format_time
from tests.support.factories import create_tool


def test_check_out_starts_a_loan_named_by_its_client_id(employee, tool):
    client_id = create_id()

    loan = check_out(employee, tool, client_id=client_id).json

    assert (loan["holder_name"], loan["checkout_id"]) == ("Luis Ortega", client_id)
    assert loan["checked_out_at"] == format_time()


def test_check_out_appears_in_history(employee, tool):
    client_id = create_id()

    check_out(employee, tool, client_id=client_id, condition="issue", note="Chuck is stiff")

    event = get_latest_event(employee, tool)
    assert event == {
        **event,
        "type": "check_out",
        "client_id": client_id,
        "tool_name": "Impact Drill",
        "tool_asset_tag": "D-01",
        "user_name": "Luis Ortega",
        "holder_name": "Luis Ortega",
        "condition": "issue",
        "note": "Chuck is stiff",
        "due_at": format_time(days=2),
    }


def test_due_time_counts_whole_days_from_the_check_out(employee, tool):
    loan = check_out(employee, tool, occurred_at=format_time(hours=-3)).json

    assert loan["due_at"] == format_time(hours=45)


def test_tool_without_a_due_period_has_no_due_time(admin):
    assert check_out(admin, create_tool(admin)).json["due_at"] is None


def test_check_out_rejects_not_working(employee, tool):
    assert list(check_out(employee, tool, condition="not_working").json["fields"]) == ["condition"]


def test_second_check_out_names_the_holder(colleague, held_tool):
    error = check_out(colleague, held_tool).json

    assert error["message"] == "Already checked out by Luis Ortega"
    assert error["holder_name"] == "Luis Ortega"


def test_check_out_to_another_user_records_both_users(admin, employee, tool):
    check_out(admin, tool, holder_id=employee.id)

    (event,) = employee.list_all("/events")
    assert (event["user_name"], event["holder_name"]) == ("Maya Chen", "Luis Ortega")


def test_employee_cannot_check_out_to_another_user(employee, colleague, tool):
    assert get_error(check_out(employee, tool, holder_id=colleague.id)) == (403, "forbidden")


def test_check_out_to_a_deactivated_user_is_refused(admin, employee, tool):
    update_user(admin, employee, active=False)

    assert get_error(check_out(admin, tool, holder_id=employee.id)) == (409, "recipient_inactive")


def test_check_out_to_another_organisation_is_not_found(admin, other_org_admin, tool):
    assert check_out(admin, tool, holder_id=other_org_admin.id).status_code == 404


@pytest.mark.parametrize("due_at", [format_time(days=9), None])
def test_due_time_change_is_saved_and_recorded(admin, held_tool, due_at):
    response = post_tool_action(admin, held_tool, "due-time", due_at=due_at)

    event = get_latest_event(admin, held_tool)
    assert response.json["due_at"] == due_at
    assert (event["type"], event["due_at"]) == ("due_changed", due_at)


def test_due_time_must_follow_the_check_out(admin, held_tool):
    response = post_tool_action(admin, held_tool, "due-time", due_at=format_time(hours=-1))

    assert list(response.json["fields"]) == ["due_at"]


def test_due_time_needs_a_loan(admin, tool):
    response = post_tool_action(admin, tool, "due-time", due_at=format_time(days=1))

    assert get_error(response) == (409, "stale_action")
