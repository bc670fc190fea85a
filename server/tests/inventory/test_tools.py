import pytest

from tests.support.actions import (
    get_latest_event,
    get_tool,
    list_event_types,
    offer_transfer,
    post_tool_action,
)
from tests.support.api_client import create_id, get_error
from tests.support.factories import create_photo, create_ticket, create_tool


def update_tool(admin, tool, **body):
    return admin.patch(f"/tools/{tool['id']}", **body)


def test_new_tool_is_available_with_its_fields(admin):
    fields = {
        "name": 'Drill, 1/2"',
        "asset_tag": "00120",
        "qr_value": "label-1",
        "category": "Drills",
        "location": "München",
        "manufacturer": "Makita",
        "model": "XDT13",
        "serial_number": "=1+1",
        "photo_key": create_photo(admin),
        "default_due_days": 7,
    }

    tool = create_tool(admin, **fields)

    assert tool == {**tool, **fields, "status": "available", "holder_id": None}


def test_write_returns_the_tool_as_it_is_then_listed(admin, employee, colleague, held_tool):
    response = offer_transfer(employee, held_tool, colleague)

    assert admin.list_all("/tools") == [response.json]


@pytest.mark.parametrize(
    ("existing_tag", "new_tag"),
    [
        ("D-01", "d-01"),
        ("D-01", " D-01 "),
        ("D-01", "\x1dD-01"),
        ("É-1", "é-1"),
        ("\u00c9-1", "E\u0301-1"),
    ],
)
def test_equivalent_asset_tag_is_refused(admin, existing_tag, new_tag):
    create_tool(admin, asset_tag=existing_tag)

    response = admin.post("/tools", name="Saw", asset_tag=new_tag)

    assert get_error(response) == (409, "asset_tag_in_use")


def test_leading_zeros_distinguish_asset_tags(admin):
    create_tool(admin, asset_tag="007")

    assert admin.post("/tools", name="Saw", asset_tag="7").status_code == 201


def test_tag_and_label_are_unique_only_within_an_organisation(admin, other_org_admin):
    fields = {"name": "Saw", "asset_tag": "S-01", "qr_value": "label-1"}
    create_tool(admin, **fields)

    assert other_org_admin.post("/tools", **fields).status_code == 201


def test_edit_cannot_take_another_tools_tag(admin, tool):
    response = update_tool(admin, create_tool(admin), asset_tag=tool["asset_tag"])

    assert get_error(response) == (409, "asset_tag_in_use")


def test_edit_can_change_the_case_of_the_tools_own_tag(admin, tool):
    assert update_tool(admin, tool, asset_tag="d-01").json["asset_tag"] == "d-01"


def test_edit_keeps_absent_fields(admin, tool):
    edited_tool = update_tool(admin, tool, location="Van 2").json

    assert edited_tool == {**tool, "location": "Van 2", "revision": tool["revision"] + 1}


@pytest.mark.parametrize("empty_value", [None, "", "  "])
def test_edit_clears_an_empty_field(admin, empty_value):
    tool = create_tool(admin, location="Van 2")

    assert update_tool(admin, tool, location=empty_value).json["location"] is None


def test_only_an_edit_that_changes_something_is_recorded(admin, tool):
    update_tool(admin, tool, name="Hammer Drill")
    update_tool(admin, tool, name="Hammer Drill")

    assert list_event_types(admin, tool) == ["tool_created", "tool_edited"]


def test_edit_event_names_the_changed_fields(admin, tool):
    update_tool(admin, tool, name=tool["name"], asset_tag="D-02", qr_value="new-label")

    assert get_latest_event(admin, tool)["note"] == "Changed: asset tag, QR label"


def test_qr_value_is_stored_and_matched_exactly(admin):
    create_tool(admin, qr_value="label")

    assert create_tool(admin, qr_value=" Label\n")["qr_value"] == " Label\n"


def test_binding_a_used_label_names_its_tool(admin, tool):
    owner = create_tool(admin, name="Saw", qr_value="label")

    response = update_tool(admin, tool, qr_value="label")

    assert get_error(response) == (409, "qr_value_in_use")
    assert (response.json["tool_id"], response.json["tool_name"]) == (owner["id"], "Saw")


def test_confirmed_binding_moves_the_label(admin, tool):
    owner = create_tool(admin, qr_value="label")

    update_tool(admin, tool, qr_value="label", move_qr_from_tool_id=owner["id"])

    assert get_tool(admin, tool)["qr_value"] == "label"
    assert get_tool(admin, owner)["qr_value"] is None


def test_label_move_appears_in_the_old_tools_history(admin):
    owner = create_tool(admin, qr_value="label")

    create_tool(
        admin, name="Saw", asset_tag="S-01", qr_value="label", move_qr_from_tool_id=owner["id"]
    )

    assert get_latest_event(admin, owner)["note"] == "Label moved to Saw (S-01)"


def test_confirmation_for_another_tool_does_not_move_the_label(admin, tool):
    create_tool(admin, qr_value="label")

    response = update_tool(admin, tool, qr_value="label", move_qr_from_tool_id=create_id())

    assert get_error(response) == (409, "qr_value_in_use")


@pytest.mark.usefixtures("tool")
def test_tool_count_is_limited(admin, monkeypatch):
    monkeypatch.setattr("pegboard.services.inventory.tools.MAX_TOOL_COUNT", 1)

    assert get_error(admin.post("/tools", name="Saw", asset_tag="S-01")) == (409, "limit_exceeded")


def test_unheld_tool_can_be_retired(admin, tool):
    assert post_tool_action(admin, tool, "retire").json["status"] == "retired"


def test_held_tool_cannot_be_retired(admin, held_tool):
    assert get_error(post_tool_action(admin, held_tool, "retire")) == (409, "invalid_transition")


def test_held_tool_that_needs_repair_cannot_be_retired(admin, held_tool):
    create_ticket(admin, held_tool, severity="high")

    assert get_error(post_tool_action(admin, held_tool, "retire")) == (409, "invalid_transition")


def test_tool_cannot_be_deleted(admin, tool):
    assert get_error(admin.send("DELETE", f"/tools/{tool['id']}")) == (405, "method_not_allowed")
