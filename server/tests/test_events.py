from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

import pytest

from tests.support.actions import (
    accept_transfer,
    check_in,
    check_out,
    force_check_in,
    get_latest_event,
    offer_transfer,
    update_user,
)
from tests.support.api_client import expect_success, get_error
from tests.support.clock import format_time
from tests.support.factories import build_report, create_ticket, create_tool


def list_types(client, **query):
    return [event["type"] for event in client.list_all("/events", **query)]


def test_events_are_ordered_by_action_time(admin, tool):
    create_ticket(admin, tool, occurred_at=format_time(hours=-1))

    assert list_types(admin) == ["tool_created", "ticket_opened"]


def test_paging_keeps_the_order_of_simultaneous_events(admin, employee, held_tool):
    check_in(employee, held_tool, condition="issue", ticket=build_report())

    assert list_types(admin, limit=1) == ["ticket_opened", "check_in", "check_out", "tool_created"]


def test_tool_filter_omits_other_tools(admin, held_tool):
    create_tool(admin)

    assert list_types(admin, tool=held_tool["id"]) == ["check_out", "tool_created"]


@pytest.mark.parametrize("limit", [1, 2, 50])
def test_user_filter_matches_actor_holder_and_previous_holder(
    admin, employee, colleague, tool, limit
):
    check_out(admin, tool, holder_id=employee.id)
    accept_transfer(colleague, offer_transfer(employee, tool, colleague).json)
    check_in(colleague, tool)

    event_types = list_types(admin, user=employee.id, limit=limit)

    assert event_types == ["transfer", "transfer_offered", "check_out"]


def test_tool_and_user_filters_combine(admin, employee, held_tool):
    check_out(employee, create_tool(admin))
    force_check_in(admin, held_tool, is_back=True)

    assert list_types(admin, tool=held_tool["id"], user=employee.id) == ["check_in", "check_out"]


def test_employee_gets_only_their_own_events(employee, held_tool):
    assert list_types(employee) == ["check_out"]
    assert list_types(employee, tool=held_tool["id"]) == ["check_out"]


def test_employee_cannot_ask_for_a_colleagues_events(employee, colleague):
    assert get_error(employee.get("/events", user=colleague.id)) == (403, "forbidden")


@pytest.mark.parametrize("time_zone", ["America/Chicago", "Pacific/Auckland"])
def test_date_filter_covers_exactly_the_local_day(admin, tool, time_zone):
    midnight = datetime(2026, 7, 12, tzinfo=ZoneInfo(time_zone))
    next_midnight = midnight + timedelta(days=1)
    times = {
        "11 July 23:59": midnight - timedelta(minutes=1),
        "12 July 00:00": midnight,
        "12 July 23:30": midnight.replace(hour=23, minute=30),
        "13 July 00:00": next_midnight,
    }
    for title, time in times.items():
        create_ticket(admin, tool, title=title, occurred_at=time.isoformat())

    query = {"from": midnight.isoformat(), "to": next_midnight.isoformat()}
    events = admin.list_all("/events", **query)

    assert [event["ticket_title"] for event in events] == ["12 July 23:30", "12 July 00:00"]


def test_deactivated_users_name_stays_in_history(admin, employee, held_tool):
    check_in(employee, held_tool)

    expect_success(update_user(admin, employee, active=False))

    assert get_latest_event(admin, held_tool)["user_name"] == "Luis Ortega"
