from datetime import timedelta

from tests.support.actions import (
    get_latest_event,
    list_event_types,
    post_tool_action,
    report_missing,
)
from tests.support.api_client import get_error
from tests.support.clock import format_time


def test_missing_report_records_reporter_holder_and_note(admin, employee, held_tool):
    report_missing(admin, held_tool, note="Not on site")

    event = get_latest_event(admin, held_tool)
    assert (event["type"], event["note"]) == ("tool_missing", "Not on site")
    assert (event["user_id"], event["holder_id"]) == (admin.id, employee.id)


def test_missing_report_needs_a_note(employee, held_tool):
    assert list(report_missing(employee, held_tool, note=" ").json["fields"]) == ["note"]


def test_second_report_keeps_the_first_time(clock, admin, employee, held_tool):
    report_missing(employee, held_tool)
    clock.shift(timedelta(hours=1))

    assert report_missing(admin, held_tool).json["missing_since"] == format_time()


def test_find_records_the_finder(employee, colleague, held_tool):
    report_missing(employee, held_tool)

    post_tool_action(colleague, held_tool, "mark-found")

    event = get_latest_event(employee, held_tool)
    assert (event["type"], event["user_name"]) == ("tool_found", "Sam Okafor")


def test_write_off_retires_the_tool(admin, held_tool):
    report_missing(admin, held_tool)

    tool = post_tool_action(admin, held_tool, "write-off", note="Stolen").json

    assert (tool["status"], tool["holder_id"], tool["missing_since"]) == ("retired", None, None)


def test_write_off_of_a_held_tool_records_a_check_in(admin, held_tool):
    report_missing(admin, held_tool)

    post_tool_action(admin, held_tool, "write-off")

    assert list_event_types(admin, held_tool)[-3:] == ["tool_missing", "check_in", "tool_retired"]


def test_write_off_of_an_unheld_tool_records_no_check_in(admin, tool):
    report_missing(admin, tool)

    post_tool_action(admin, tool, "write-off")

    assert list_event_types(admin, tool) == ["tool_created", "tool_missing", "tool_retired"]


def test_tool_that_is_not_missing_cannot_be_written_off(admin, held_tool):
    assert get_error(post_tool_action(admin, held_tool, "write-off")) == (409, "invalid_transition")
