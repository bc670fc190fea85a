from tests.support.actions import check_in, check_out, get_latest_event, get_tool
from tests.support.api_client import create_id, get_error
from tests.support.clock import format_time
from tests.support.factories import build_report, create_tool


def test_replay_returns_the_original_response_and_applies_nothing(employee, tool):
    client_id = create_id()
    first = check_out(employee, tool, client_id=client_id)
    check_in(employee, tool)

    replay = check_out(employee, tool, client_id=client_id)

    assert replay.json == first.json
    assert get_tool(employee, tool)["status"] == "available"


def test_replay_ignores_key_order_and_device_time(admin):
    client_id = create_id()
    admin.post("/tools", client_id=client_id, name="Saw", asset_tag="S-01")
    admin.headers["X-Device-Time"] = format_time(minutes=3)

    assert (
        admin.post("/tools", asset_tag="S-01", name="Saw", client_id=client_id).status_code == 201
    )


def test_replay_sends_no_second_mail(admin, mailbox):
    body = {"client_id": create_id(), "email": "jo@example.com", "role": "employee"}

    admin.post("/invites", **body)
    admin.post("/invites", **body)

    assert mailbox.recipients == ["jo@example.com"]


def test_client_id_cannot_be_reused_with_another_body(employee, held_tool):
    response = check_out(employee, held_tool, client_id=held_tool["checkout_id"], note="Changed")

    assert get_error(response) == (409, "client_id_reused")


def test_client_id_cannot_be_reused_on_another_path(admin, employee, held_tool):
    response = check_out(employee, create_tool(admin), client_id=held_tool["checkout_id"])

    assert get_error(response) == (409, "client_id_reused")


def test_client_id_cannot_be_reused_by_another_user(colleague, held_tool):
    response = check_out(colleague, held_tool, client_id=held_tool["checkout_id"])

    assert get_error(response) == (409, "client_id_reused")


def test_derived_client_id_cannot_be_reused(employee, held_tool):
    check_in(employee, held_tool, condition="issue", ticket=build_report())
    derived_id = get_latest_event(employee, held_tool)["client_id"]

    response = check_out(employee, held_tool, client_id=derived_id)

    assert get_error(response) == (409, "client_id_reused")


def test_refused_write_can_be_retried_with_its_client_id(employee, colleague, held_tool):
    client_id = create_id()
    check_out(colleague, held_tool, client_id=client_id)
    check_in(employee, held_tool)

    assert check_out(colleague, held_tool, client_id=client_id).status_code == 200
