from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from pegboard.services.paging import encode_cursor
from tests.support.actions import check_out, offer_transfer
from tests.support.api_client import expect_success, get_error
from tests.support.factories import create_invite, create_tool


def pull_page(client, cache, cursor):
    """Merge one small page into `cache` and return the page."""
    page = expect_success(client.get("/tools", cursor=cursor, limit=3))
    cache.update({tool["id"]: tool for tool in page["items"]})
    return page


def get_cursor(client):
    return client.get("/tools").json["next_cursor"]


def test_cursor_of_an_empty_list_yields_the_first_tool(admin):
    cursor = get_cursor(admin)

    tool = create_tool(admin)

    assert admin.list_all("/tools", cursor=cursor) == [tool]


@pytest.mark.usefixtures("tool")
def test_pull_with_nothing_changed_keeps_the_cursor(admin):
    cursor = get_cursor(admin)

    page = admin.get("/tools", cursor=cursor).json

    assert (page["items"], page["next_cursor"], page["has_more"]) == ([], cursor, False)


def test_cursor_yields_only_changed_tools(admin, tool):
    create_tool(admin)
    cursor = get_cursor(admin)

    changed_tool = check_out(admin, tool).json

    assert admin.list_all("/tools", cursor=cursor) == [changed_tool]


@pytest.mark.usefixtures("held_tool")
def test_holder_rename_yields_the_held_tool(employee):
    cursor = get_cursor(employee)

    employee.patch("/me", display_name="Lou")

    assert [tool["holder_name"] for tool in employee.list_all("/tools", cursor=cursor)] == ["Lou"]


def test_recipient_rename_yields_the_offered_tool(employee, colleague, held_tool):
    offer_transfer(employee, held_tool, colleague)
    cursor = get_cursor(employee)

    colleague.patch("/me", display_name="Sammy")

    (tool,) = employee.list_all("/tools", cursor=cursor)
    assert tool["offer_recipient_name"] == "Sammy"


def test_page_revision_moves_on_a_write_that_changes_no_tool(admin):
    revision = admin.get("/tools").json["revision"]

    create_invite(admin)

    assert admin.get("/tools").json["revision"] == revision + 1


def test_cursor_from_before_a_restore_is_rejected(admin, tool):
    cursor = encode_cursor([tool["revision"] + 1, tool["id"]])

    assert get_error(admin.get("/tools", cursor=cursor)) == (400, "invalid_cursor")


def test_paging_during_concurrent_writes_misses_no_change(admin, employee):
    tools = [create_tool(admin) for _ in range(20)]
    cache, cursor = {}, None

    with ThreadPoolExecutor(max_workers=6) as executor:
        writes = [
            executor.submit(admin.patch, f"/tools/{tool['id']}", location=f"Bay {index}")
            for index, tool in enumerate(tools * 4)
        ]
        while not all(write.done() for write in writes):
            cursor = pull_page(employee, cache, cursor)["next_cursor"]
    cache.update({tool["id"]: tool for tool in employee.list_all("/tools", cursor=cursor)})

    assert {write.result().status_code for write in writes} == {200}
    assert cache == {tool["id"]: tool for tool in admin.list_all("/tools")}


@pytest.mark.parametrize("microseconds", [0, 120_000, 1])
def test_listed_tool_equals_the_response_of_its_write(admin, employee, clock, microseconds):
    clock.shift(timedelta(microseconds=microseconds))
    tool = create_tool(admin, name='Étagère 1/2" \\ "items":[] 🔧', default_due_days=2)
    check_out(employee, tool)

    offered_tool = offer_transfer(employee, tool, admin).json

    assert admin.list_all("/tools") == [offered_tool]
