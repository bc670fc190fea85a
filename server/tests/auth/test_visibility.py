import pytest

from tests.support.actions import check_in, get_latest_event, list_tool_events, resolve_ticket
from tests.support.api_client import get_error
from tests.support.factories import create_invite, create_photo, create_ticket, create_tool


@pytest.fixture
def ticket(employee, tool):
    return create_ticket(employee, tool, description="Private", photo_keys=[create_photo(employee)])


@pytest.mark.usefixtures("ticket")
def test_colleague_sees_an_open_tickets_title_but_not_its_description(colleague, tool):
    response = colleague.get(f"/tools/{tool['id']}")

    assert [item["title"] for item in response.json["open_tickets"]] == ["Damaged cord"]
    assert "Private" not in response.text


def test_colleague_cannot_open_the_ticket(colleague, ticket):
    assert get_error(colleague.get(f"/tickets/{ticket['id']}")) == (403, "forbidden")


def test_colleague_cannot_comment(colleague, ticket):
    assert colleague.post(f"/tickets/{ticket['id']}/comments", body="Hi").status_code == 403


def test_ticket_events_hide_notes_and_photos_from_a_colleague(admin, colleague, tool, ticket):
    resolve_ticket(admin, ticket, resolution="Private")

    events = list_tool_events(colleague, tool)

    assert [(event["note"], event["photo_keys"]) for event in events] == [(None, [])] * 4


def test_ticket_event_hides_its_note_in_the_holders_own_history(employee, colleague, held_tool):
    create_ticket(colleague, held_tool, description="Private")

    event = employee.list_all("/events")[0]

    assert (event["type"], event["note"]) == ("ticket_opened", None)


@pytest.mark.parametrize("reader_name", ["employee", "admin"])
def test_ticket_event_is_complete_for_reporter_and_admin(request, tool, ticket, reader_name):
    event = get_latest_event(request.getfixturevalue(reader_name), tool)

    assert (event["note"], event["photo_keys"]) == ("Private", ticket["photo_keys"])


@pytest.mark.parametrize(
    ("reader_name", "expected_status"), [("employee", 200), ("admin", 200), ("colleague", 404)]
)
def test_ticket_photo_is_for_reporter_and_admins(request, ticket, reader_name, expected_status):
    response = request.getfixturevalue(reader_name).get(f"/media/{ticket['photo_keys'][0]}")

    assert response.status_code == expected_status


def test_return_photo_is_for_every_member(employee, colleague, held_tool):
    key = create_photo(employee)
    check_in(employee, held_tool, photo_keys=[key])

    assert colleague.get(f"/media/{key}").status_code == 200


def test_tool_photo_is_for_every_member(admin, employee):
    tool = create_tool(admin, photo_key=create_photo(admin))

    assert employee.get(f"/media/{tool['photo_key']}").status_code == 200


@pytest.mark.usefixtures("ticket")
@pytest.mark.parametrize("path", ["/tools", "/events", "/tickets", "/invites"])
def test_list_omits_another_organisations_records(admin, other_org_admin, path):
    create_invite(admin)

    assert other_org_admin.list_all(path) == []


@pytest.mark.usefixtures("employee")
@pytest.mark.parametrize("path", ["/users", "/colleagues"])
def test_list_omits_another_organisations_users(other_org_admin, path):
    assert [user["id"] for user in other_org_admin.list_all(path)] == [other_org_admin.id]


@pytest.mark.usefixtures("ticket")
def test_counts_omit_another_organisations_tickets(other_org_admin):
    assert other_org_admin.get("/tickets/counts").json["open"] == 0


def test_event_filters_do_not_find_another_organisations_ids(other_org_admin, employee, held_tool):
    assert other_org_admin.get("/events", tool=held_tool["id"]).status_code == 404
    assert other_org_admin.get("/events", user=employee.id).status_code == 404
