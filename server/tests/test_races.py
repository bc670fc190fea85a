from concurrent.futures import ThreadPoolExecutor
from functools import partial

import pytest
from sqlalchemy import text
from sqlalchemy.orm import Session

from pegboard.services.context import increment_revision
from tests.support.actions import (
    accept_transfer,
    check_in,
    check_out,
    get_tool,
    list_event_types,
    offer_transfer,
    update_user,
)
from tests.support.api_client import create_id
from tests.support.factories import create_member, create_photo
from tests.support.parallel import run_in_parallel


@pytest.fixture(params=["given order", "reverse order"])
def race_writes(request, engine, organisation):
    """Return a function that lets every call pass authentication before any of them writes.

    It holds the organisation's lock until all the calls wait for it, which forces the overlap.
    """

    def run_calls(*calls):
        ordered_calls = calls if request.param == "given order" else reversed(calls)
        futures = {}
        with ThreadPoolExecutor(len(calls)) as executor, Session(engine) as session:
            increment_revision(session, organisation.id)
            for call in ordered_calls:
                futures[call] = executor.submit(call)
                wait_until_blocked(engine, futures[call], len(futures))
        return [futures[call].result() for call in calls]

    return run_calls


def wait_until_blocked(engine, future, expected_count):
    count_blocked = text(
        "SELECT count(*) FROM pg_stat_activity"
        " WHERE datname = current_database() AND wait_event_type = 'Lock'"
    )
    with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        while connection.scalar(count_blocked) < expected_count:
            assert not future.done(), "The call ended without waiting for the lock"


def sort_statuses(responses):
    return sorted(response.status_code for response in responses)


def test_twenty_parallel_check_outs_have_one_winner(app, organisation, tool):
    clients = [create_member(app, organisation, f"User {index}") for index in range(20)]

    responses = run_in_parallel([partial(check_out, client, tool) for client in clients])

    holder_name = get_tool(clients[0], tool)["holder_name"]
    assert sort_statuses(responses) == [200] + [409] * 19
    assert {response.json["holder_name"] for response in responses} == {holder_name}


def test_twenty_parallel_copies_of_a_request_give_one_event(employee, tool):
    responses = run_in_parallel([partial(check_out, employee, tool, client_id=create_id())] * 20)

    assert sort_statuses(responses) == [200] * 20
    assert list_event_types(employee, tool) == ["tool_created", "check_out"]


def test_racing_creations_cannot_share_a_tag(admin, race_writes):
    responses = race_writes(
        partial(admin.post, "/tools", name="Saw", asset_tag="S-01"),
        partial(admin.post, "/tools", name="Sander", asset_tag="s-01"),
    )

    assert sort_statuses(responses) == [201, 409]


@pytest.mark.parametrize("change", [{"role": "employee"}, {"active": False}])
def test_admins_removing_each_other_leave_one_admin(admin, second_admin, race_writes, change):
    responses = race_writes(
        partial(update_user, admin, second_admin, **change),
        partial(update_user, second_admin, admin, **change),
    )

    assert sort_statuses(responses) == [200, 403]
    assert sort_statuses([admin.get("/users"), second_admin.get("/users")]) == [200, 403]


def test_deactivation_racing_a_check_out_leaves_no_inactive_holder(
    admin, employee, tool, race_writes
):
    race_writes(
        partial(update_user, admin, employee, active=False), partial(check_out, employee, tool)
    )

    is_active = admin.get(f"/users/{employee.id}").json["active"]
    assert (is_active, get_tool(admin, tool)["holder_id"]) in {(True, employee.id), (False, None)}


def test_transfer_racing_a_check_in_has_one_winner(employee, colleague, held_tool, race_writes):
    offered_tool = offer_transfer(employee, held_tool, colleague).json

    transfer_response, check_in_response = race_writes(
        partial(accept_transfer, colleague, offered_tool),
        partial(check_in, employee, held_tool, photo_keys=[create_photo(employee)]),
    )

    holder_id = get_tool(employee, held_tool)["holder_id"]
    outcome = (transfer_response.status_code, check_in_response.status_code, holder_id)
    assert outcome in {(200, 409, colleague.id), (409, 200, None)}


def test_transfer_racing_a_deactivation_leaves_an_active_holder(
    admin, employee, colleague, held_tool, race_writes
):
    offered_tool = offer_transfer(employee, held_tool, colleague).json

    race_writes(
        partial(accept_transfer, colleague, offered_tool),
        partial(update_user, admin, colleague, active=False),
    )

    tool = get_tool(admin, held_tool)
    is_active = admin.get(f"/users/{colleague.id}").json["active"]
    assert (is_active, tool["holder_id"]) in {(True, colleague.id), (False, employee.id)}
    assert tool["offer_id"] is None
