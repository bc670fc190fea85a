from unittest.mock import Mock

import pytest

from tests.support.actions import (
    check_in,
    force_check_in,
    get_latest_event,
    get_tool,
    list_event_types,
)
from tests.support.api_client import create_id, get_error
from tests.support.factories import build_report, create_photo


def test_check_in_clears_the_loan(employee, held_tool):
    tool = check_in(employee, held_tool).json

    loan_fields = ["holder_id", "holder_name", "checkout_id", "checked_out_at", "due_at"]
    assert {tool[name] for name in loan_fields} == {None}


def test_check_in_records_its_photos_in_order(employee, colleague, held_tool):
    photo_keys = [create_photo(employee) for _ in range(3)]

    check_in(employee, held_tool, photo_keys=photo_keys)

    assert get_latest_event(colleague, held_tool)["photo_keys"] == photo_keys


def test_check_in_needs_a_photo(employee, held_tool):
    response = check_in(employee, held_tool, photo_keys=[], note="No camera")

    assert response.json["fields"] == {"photo_keys": "Add a return photo"}


def test_check_in_needs_a_condition(employee, held_tool):
    assert list(check_in(employee, held_tool, condition=None).json["fields"]) == ["condition"]


@pytest.mark.parametrize("condition", ["issue", "not_working"])
def test_faulty_return_needs_a_ticket(employee, held_tool, condition):
    assert list(check_in(employee, held_tool, condition=condition).json["fields"]) == ["ticket"]


def test_faulty_return_opens_a_ticket_with_its_client_id(employee, held_tool):
    client_id = create_id()

    check_in(employee, held_tool, client_id=client_id, condition="issue", ticket=build_report())

    assert [ticket["client_id"] for ticket in employee.list_all("/tickets")] == [client_id]
    assert list_event_types(employee, held_tool)[-2:] == ["check_in", "ticket_opened"]


def test_faulty_return_can_reuse_its_photo_for_the_ticket(employee, held_tool):
    photo_keys = [create_photo(employee)]
    report = build_report(photo_keys=photo_keys)

    response = check_in(
        employee, held_tool, condition="issue", photo_keys=photo_keys, ticket=report
    )

    assert response.status_code == 200


def test_failure_between_event_and_ticket_leaves_neither(employee, held_tool, monkeypatch):
    monkeypatch.setattr(
        "pegboard.services.custody.check_ins.open_ticket", Mock(side_effect=RuntimeError)
    )

    response = check_in(employee, held_tool, condition="not_working", ticket=build_report())

    assert get_error(response) == (500, "internal_error")
    assert list_event_types(employee, held_tool) == ["tool_created", "check_out"]
    assert get_tool(employee, held_tool) == {**held_tool, "open_tickets": []}


def test_admin_needs_force_to_check_in_for_the_holder(admin, held_tool):
    assert get_error(check_in(admin, held_tool)) == (409, "not_holder")


def test_employee_cannot_force_a_check_in(employee, held_tool):
    assert get_error(force_check_in(employee, held_tool)) == (403, "forbidden")


def test_forced_check_in_needs_a_photo_or_a_note(admin, held_tool):
    assert list(force_check_in(admin, held_tool, note=" ").json["fields"]) == ["note"]


def test_forced_check_in_appears_in_the_holders_history(admin, employee, held_tool):
    force_check_in(admin, held_tool, is_back=True)

    event = employee.list_all("/events")[0]
    assert (event["type"], event["forced"], event["user_name"]) == ("check_in", True, "Maya Chen")


def test_forced_check_in_without_a_photo_records_no_condition(admin, held_tool):
    force_check_in(admin, held_tool, condition="good", is_back=True)

    assert get_latest_event(admin, held_tool)["condition"] is None


def test_forced_check_in_as_not_working_needs_repair_without_a_photo(admin, held_tool):
    response = force_check_in(
        admin, held_tool, condition="not_working", ticket=build_report(), is_back=True
    )

    assert response.json["status"] == "needs_repair"
