from datetime import UTC, datetime, timedelta
from functools import partial
from unittest.mock import Mock
from zoneinfo import ZoneInfo

import pytest

from pegboard import tasks
from tests.support.actions import report_missing
from tests.support.factories import create_ticket, create_tool
from tests.support.parallel import run_in_parallel

CHICAGO = ZoneInfo("America/Chicago")
MORNING_BEFORE_DUE = datetime(2026, 8, 4, 12, tzinfo=UTC)
MORNING_AFTER_DUE = datetime(2026, 8, 6, 12, tzinfo=UTC)


def run_digest_task(clock, time):
    clock.move_to(time)
    tasks.send_digests.apply(throw=True)


@pytest.mark.usefixtures("held_tool", "colleague")
def test_overdue_tool_is_mailed_to_its_holder_and_admins(clock, admin, employee, mailbox):
    run_digest_task(clock, MORNING_AFTER_DUE)

    assert set(mailbox.recipients) == {admin.user.email, employee.user.email}
    assert "Impact Drill (D-01), due 5 Aug" in mailbox.get_body(employee.user.email)
    assert "Impact Drill (D-01), due 5 Aug, with Luis Ortega" in mailbox.get_body(admin.user.email)


@pytest.mark.usefixtures("held_tool")
def test_empty_digest_is_not_sent(clock, mailbox):
    run_digest_task(clock, MORNING_BEFORE_DUE)

    assert mailbox.messages == []


def test_admin_digest_lists_missing_tools_and_unstarted_tickets(clock, admin, tool, mailbox):
    report_missing(admin, create_tool(admin, name="Saw", asset_tag="S-01"))
    create_ticket(admin, tool)

    run_digest_task(clock, MORNING_BEFORE_DUE)

    assert mailbox.get_body(admin.user.email).splitlines()[2:7] == [
        "Missing:",
        "- Saw (S-01)",
        "",
        "Tickets not started:",
        "- Impact Drill (D-01): Damaged cord",
    ]


@pytest.mark.usefixtures("held_tool")
def test_digest_skips_a_user_who_turned_mail_off(clock, admin, employee, mailbox):
    employee.patch("/me", mail_enabled=False)

    run_digest_task(clock, MORNING_AFTER_DUE)

    assert mailbox.recipients == [admin.user.email]


@pytest.mark.usefixtures("held_tool")
@pytest.mark.parametrize(
    ("start_time", "expected_times"),
    [
        (datetime(2026, 10, 31, tzinfo=UTC), ["31 Oct 07:00", "01 Nov 07:00", "02 Nov 07:00"]),
        (datetime(2027, 3, 13, tzinfo=UTC), ["13 Mar 07:00", "14 Mar 07:00", "15 Mar 07:00"]),
    ],
)
def test_digest_is_sent_once_a_day_across_daylight_saving(
    clock, employee, mailbox, start_time, expected_times
):
    for index in range(3 * 48):
        run_digest_task(clock, start_time + index * timedelta(minutes=30))

    sent_times = [
        f"{message['Date'].datetime.astimezone(CHICAGO):%d %b %H:%M}"
        for message in mailbox.messages
        if message["To"] == employee.user.email
    ]
    assert sent_times == expected_times


@pytest.mark.usefixtures("held_tool")
def test_parallel_tasks_send_one_digest(clock, employee, mailbox):
    clock.move_to(MORNING_AFTER_DUE)

    run_in_parallel([partial(tasks.send_digests.apply, throw=True)] * 5)

    assert mailbox.recipients.count(employee.user.email) == 1


@pytest.mark.usefixtures("held_tool")
def test_digest_that_could_not_be_enqueued_is_sent_on_the_next_run(
    clock, employee, mailbox, monkeypatch
):
    with monkeypatch.context() as patch:
        patch.setattr("celery.Task.apply_async", Mock(side_effect=ConnectionError))
        run_digest_task(clock, MORNING_AFTER_DUE)

    run_digest_task(clock, MORNING_AFTER_DUE + timedelta(minutes=15))

    assert mailbox.recipients.count(employee.user.email) == 1
