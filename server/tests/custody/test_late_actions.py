from datetime import timedelta

import pytest

from tests.support.actions import (
    check_in,
    check_out,
    force_check_in,
    get_latest_event,
    post_tool_action,
    report_missing,
)
from tests.support.api_client import get_error
from tests.support.clock import format_time
from tests.support.factories import build_report, create_ticket


@pytest.mark.parametrize("skew_hours", [24, -24])
def test_action_time_is_corrected_for_clock_skew(employee, tool, skew_hours):
    employee.headers["X-Device-Time"] = format_time(hours=skew_hours)

    loan = check_out(employee, tool, occurred_at=format_time(hours=skew_hours - 2)).json

    assert loan["checked_out_at"] == format_time(hours=-2)


def test_slow_clock_does_not_make_a_check_out_stale(clock, employee, colleague, held_tool):
    check_in(employee, held_tool)
    clock.shift(timedelta(hours=1))
    colleague.headers["X-Device-Time"] = format_time(hours=-23)

    assert check_out(colleague, held_tool, occurred_at=format_time(hours=-23)).status_code == 200


@pytest.mark.parametrize("occurred_at", [format_time(days=1), "1970-01-01T00:05:00Z"])
def test_implausible_action_time_becomes_now(employee, tool, occurred_at):
    loan = check_out(employee, tool, occurred_at=occurred_at).json

    assert loan["checked_out_at"] == format_time()


def test_late_report_keeps_its_action_time_and_its_sync_time(employee, tool):
    (event,) = create_ticket(employee, tool, occurred_at=format_time(hours=-5))["timeline"]

    assert (event["occurred_at"], event["synced_at"]) == (format_time(hours=-5), format_time())


def test_check_in_is_never_earlier_than_its_check_out(clock, employee, held_tool):
    clock.shift(timedelta(hours=1))

    check_in(employee, held_tool, occurred_at=format_time(hours=-1))

    event = get_latest_event(employee, held_tool)
    assert (event["type"], event["occurred_at"]) == ("check_in", held_tool["checked_out_at"])


def test_check_out_before_another_users_return_is_stale(clock, employee, colleague, held_tool):
    clock.shift(timedelta(hours=2))
    check_in(employee, held_tool)

    response = check_out(colleague, held_tool, occurred_at=format_time(hours=1))

    assert get_error(response) == (409, "stale_action")


def test_check_out_before_the_users_own_return_follows_it(clock, employee, held_tool):
    clock.shift(timedelta(hours=2))
    check_in(employee, held_tool)

    loan = check_out(employee, held_tool, occurred_at=format_time(hours=1)).json

    assert loan["checked_out_at"] == format_time(hours=2)


def test_late_check_out_of_a_held_tool_names_the_holder(colleague, held_tool):
    response = check_out(colleague, held_tool, occurred_at=format_time(hours=-1))

    assert get_error(response) == (409, "already_checked_out")


def test_late_check_out_of_a_broken_tool_is_unavailable(employee, colleague, held_tool):
    check_in(employee, held_tool, condition="not_working", ticket=build_report())

    response = check_out(colleague, held_tool, occurred_at=format_time(hours=-1))

    assert get_error(response) == (409, "tool_unavailable")


def test_late_check_in_cannot_end_a_later_loan(admin, employee, held_tool):
    force_check_in(admin, held_tool, is_back=True)
    check_out(employee, held_tool)

    response = check_in(employee, held_tool, checkout_id=held_tool["checkout_id"])

    assert get_error(response) == (409, "stale_action")


def test_late_check_in_names_who_checked_the_tool_in(admin, employee, held_tool):
    force_check_in(admin, held_tool, is_back=True)

    response = check_in(employee, held_tool, checkout_id=held_tool["checkout_id"])

    assert response.json["message"] == "Already checked in by Maya Chen"


def test_late_missing_report_does_not_mark_a_returned_tool(clock, admin, employee, held_tool):
    clock.shift(timedelta(hours=2))
    check_in(employee, held_tool)

    response = report_missing(admin, held_tool, occurred_at=format_time(hours=1))

    assert get_error(response) == (409, "stale_action")


def test_missing_report_before_the_reporters_own_return_is_stale(clock, admin, held_tool):
    clock.shift(timedelta(hours=2))
    force_check_in(admin, held_tool, is_back=True)

    response = report_missing(admin, held_tool, occurred_at=format_time(hours=1))

    assert get_error(response) == (409, "stale_action")


def test_late_missing_report_is_recorded_for_a_tool_that_is_still_missing(clock, admin, held_tool):
    clock.shift(timedelta(hours=2))
    force_check_in(admin, held_tool)

    report_missing(admin, held_tool, note="Left on site", occurred_at=format_time(hours=1))

    assert get_latest_event(admin, held_tool)["note"] == "Left on site"


def test_missing_report_for_an_ended_loan_is_stale(employee, held_tool):
    check_in(employee, held_tool)
    check_out(employee, held_tool)

    response = report_missing(employee, held_tool, checkout_id=held_tool["checkout_id"])

    assert get_error(response) == (409, "stale_action")


def test_late_missing_report_does_not_mark_a_found_tool(clock, admin, employee, held_tool):
    report_missing(admin, held_tool)
    clock.shift(timedelta(hours=2))
    post_tool_action(admin, held_tool, "mark-found")

    response = report_missing(employee, held_tool, occurred_at=format_time(hours=1))

    assert get_error(response) == (409, "stale_action")


def test_late_find_does_not_clear_a_later_missing_report(employee, colleague, held_tool):
    report_missing(employee, held_tool)

    response = post_tool_action(
        colleague, held_tool, "mark-found", occurred_at=format_time(hours=-1)
    )

    assert get_error(response) == (409, "stale_action")


def test_late_check_out_clears_a_later_missing_report(admin, employee, tool):
    report_missing(admin, tool)

    loan = check_out(employee, tool, occurred_at=format_time(hours=-1)).json

    assert (loan["holder_id"], loan["missing_since"]) == (employee.id, None)
