from datetime import timedelta
from itertools import product

import pytest

from tests.support.actions import check_in, resolve_ticket, update_ticket
from tests.support.clock import format_time
from tests.support.factories import create_photo, create_ticket, create_tool

STATUSES = ["open", "in_progress", "resolved", "closed"]
VALID_MOVES = [
    ("open", "in_progress"),
    ("in_progress", "resolved"),
    ("resolved", "closed"),
    ("resolved", "open"),
]


@pytest.fixture
def ticket(employee, tool):
    return create_ticket(employee, tool)


@pytest.mark.parametrize(("old_status", "new_status"), list(product(STATUSES, STATUSES)))
def test_status_moves_only_along_the_workflow(admin, ticket, old_status, new_status):
    for status in STATUSES[1 : STATUSES.index(old_status) + 1]:
        update_ticket(admin, ticket, status=status)

    response = update_ticket(admin, ticket, status=new_status)

    assert response.status_code == (200 if (old_status, new_status) in VALID_MOVES else 409)


def test_timeline_lists_each_move_oldest_first(admin, ticket):
    timeline = resolve_ticket(admin, ticket, resolution="New cord").json["timeline"]

    assert [(event["ticket_status"], event["note"]) for event in timeline] == [
        ("open", "Bare copper"),
        ("in_progress", None),
        ("resolved", "New cord"),
    ]


def test_timeline_of_a_faulty_return_starts_with_its_check_in(admin, employee, held_tool):
    photo_keys = [create_photo(employee)]
    report = {"title": "Loose chuck", "description": "", "severity": "low"}
    check_in(employee, held_tool, condition="issue", photo_keys=photo_keys, ticket=report)
    (ticket,) = admin.list_all("/tickets")

    timeline = admin.get(f"/tickets/{ticket['id']}").json["timeline"]

    assert [(event["type"], event["photo_keys"]) for event in timeline] == [
        ("check_in", photo_keys),
        ("ticket_opened", []),
    ]


def test_reopening_clears_the_resolution(admin, ticket):
    resolve_ticket(admin, ticket, resolution="New cord")

    assert update_ticket(admin, ticket, status="open").json["resolution"] is None


def test_list_includes_the_tool_and_users(admin, employee):
    tool = create_tool(admin, name="Grinder", asset_tag="G-04", category="Grinders")
    update_ticket(admin, create_ticket(employee, tool), assignee_id=admin.id)

    (item,) = admin.list_all("/tickets")

    assert item == {
        **item,
        "tool_name": "Grinder",
        "tool_asset_tag": "G-04",
        "tool_category": "Grinders",
        "reporter_name": "Luis Ortega",
        "assignee_name": "Maya Chen",
    }


def test_null_assignee_unassigns(admin, ticket):
    update_ticket(admin, ticket, assignee_id=admin.id)

    assert update_ticket(admin, ticket, assignee_id=None).json["assignee_id"] is None


def test_employee_cannot_be_assigned(admin, employee, ticket):
    response = update_ticket(admin, ticket, assignee_id=employee.id)

    assert list(response.json["fields"]) == ["assignee_id"]


def test_employee_lists_only_their_own_tickets(employee, colleague, tool, ticket):
    create_ticket(colleague, tool)

    assert [item["id"] for item in employee.list_all("/tickets")] == [ticket["id"]]


def test_list_filters_by_status(admin, tool, ticket):
    create_ticket(admin, tool)
    update_ticket(admin, ticket, status="in_progress")

    items = admin.list_all("/tickets", status="in_progress")

    assert [item["id"] for item in items] == [ticket["id"]]


def test_tickets_are_paged_newest_first(admin, tool):
    for hours in (-2, -1, -2, -3):
        create_ticket(admin, tool, occurred_at=format_time(hours=hours))

    times = [item["created_at"] for item in admin.list_all("/tickets", limit=1)]

    assert times == [format_time(hours=hours) for hours in (-1, -2, -2, -3)]


def test_admin_counts_follow_every_ticket(admin, colleague, tool, ticket):
    create_ticket(colleague, tool)
    create_ticket(admin, tool)
    resolve_ticket(admin, ticket)

    counts = admin.get("/tickets/counts").json

    assert counts == {"open": 2, "in_progress": 0, "resolved": 1, "closed": 0}


@pytest.mark.usefixtures("ticket")
def test_employee_counts_only_their_own_tickets(employee, colleague, tool):
    create_ticket(colleague, tool)

    assert employee.get("/tickets/counts").json["open"] == 1


def test_comments_are_listed_oldest_first(clock, admin, employee, ticket):
    admin.post(f"/tickets/{ticket['id']}/comments", body="Part ordered")
    clock.shift(timedelta(minutes=1))
    employee.post(f"/tickets/{ticket['id']}/comments", body="Thanks")

    comments = employee.get(f"/tickets/{ticket['id']}").json["comments"]

    assert [(comment["author_name"], comment["body"]) for comment in comments] == [
        ("Maya Chen", "Part ordered"),
        ("Luis Ortega", "Thanks"),
    ]
