from functools import partial
from unittest.mock import Mock

import pytest

from tests.support.actions import get_latest_event, get_tool
from tests.support.api_client import create_id, get_error
from tests.support.clock import format_time
from tests.support.factories import create_tool
from tests.support.parallel import run_in_parallel
from tests.support.spreadsheets import build_csv, import_file, list_tool_values, post_import

UNTAGGED_FILE = build_csv("Name,Model,Serial", "Hammer,,", "Hammer,,", ",DCD996,A1", "Saw,CS1,B2")


def get_counts(report):
    return report["create_count"], report["update_count"], report["skip_count"]


def test_dry_run_reports_the_outcome_and_writes_nothing(admin):
    preview = import_file(admin, UNTAGGED_FILE, dry_run=True)

    assert admin.list_all("/tools") == []
    assert preview == import_file(admin, UNTAGGED_FILE)


def test_imported_tool_has_a_creation_event(admin):
    import_file(admin, build_csv("Name", "Drill"))

    (event,) = admin.list_all("/events")
    assert (event["type"], event["user_id"]) == ("tool_created", admin.id)


@pytest.mark.usefixtures("tool")
def test_created_and_updated_tools_are_in_the_next_sync(admin):
    cursor = admin.get("/tools").json["next_cursor"]

    import_file(admin, build_csv("Name,Tag", "Driver,D-01", "Saw,S-01"), update_existing=True)

    assert {tool["name"] for tool in admin.list_all("/tools", cursor=cursor)} == {"Driver", "Saw"}


@pytest.mark.parametrize(
    ("row", "message"),
    [
        (",B,,", "No name or model"),
        ("Saw,a,,", "Tag a is also in row 2"),
        ("Saw,B,Q1,", "Barcode Q1 is also in row 2"),
        (f"{'x' * 61},B,,", f"Name “{'x' * 24}…” is longer than 60 characters"),
        ("Saw,B,,soon", "Default due days “soon” is not a whole number from 1 to 365"),
        ("Sa\0w,B,,", "Name “Sa\0w” contains a character that can't be stored"),
        ("#REF!,B,,", "Name holds the formula error #REF!"),
        ("Saw,B,4.00638E+12,", "Barcode was rounded to 4.00638E+12"),
    ],
)
def test_invalid_row_is_reported_and_the_others_are_imported(admin, row, message):
    report = import_file(admin, build_csv("Name,Tag,Barcode,Due days", "Drill,A,Q1,3 days", row))

    (error,) = report["errors"]
    assert error["row_number"] == 3
    assert error["message"].startswith(message)
    assert list_tool_values(admin, "name", "qr_value", "default_due_days") == [("Drill", "Q1", 3)]


def test_row_without_a_name_uses_the_model(admin):
    import_file(admin, build_csv("Name,Model", ",DCD996"))

    assert list_tool_values(admin, "name", "model") == [("DCD996", "DCD996")]


@pytest.mark.parametrize(
    ("status_text", "expected"),
    [
        ("Checked out", ("available", None)),
        ("Under repair", ("needs_repair", None)),
        ("OUT_OF_SERVICE", ("needs_repair", None)),
        ("Sold", ("retired", None)),
        ("Lost", ("available", format_time())),
    ],
)
def test_status_column_sets_the_state_of_a_new_tool(admin, status_text, expected):
    import_file(admin, build_csv("Name,Status", f"Drill,{status_text}"))

    assert list_tool_values(admin, "status", "missing_since") == [expected]


def test_existing_tag_is_skipped_and_reported(admin, tool):
    report = import_file(admin, build_csv("Name,Tag", "Driver,d-01"))

    assert report["skipped_rows"] == [
        {"row_number": 2, "message": "Impact Drill (D-01) already exists"}
    ]
    assert get_tool(admin, tool)["revision"] == tool["revision"]


@pytest.mark.usefixtures("tool")
def test_tag_of_another_organisation_is_free(other_org_admin):
    report = import_file(other_org_admin, build_csv("Name,Tag", "Saw,D-01"), update_existing=True)

    assert get_counts(report) == (1, 0, 0)


def test_update_leaves_the_fields_of_empty_cells_unchanged(admin):
    create_tool(admin, name="Drill", asset_tag="D-01", location="Van 2")
    content = build_csv("Tag,Name,Location,Model", "d-01,,,DCD996")

    import_file(admin, content, update_existing=True)

    assert list_tool_values(admin, "asset_tag", "name", "location", "model") == [
        ("D-01", "Drill", "Van 2", "DCD996")
    ]


def test_update_keeps_the_loan(admin, employee, held_tool):
    import_file(admin, build_csv("Tag,Location,Status", "D-01,Yard,Retired"), update_existing=True)

    event = get_latest_event(admin, held_tool)
    assert (event["type"], event["holder_id"]) == ("tool_edited", employee.id)
    assert list_tool_values(admin, "status", "holder_id") == [("checked_out", employee.id)]


def test_untagged_row_updates_its_only_match(admin):
    create_tool(admin, name="Saw", serial_number="B2")

    import_file(admin, build_csv("Name,Serial,Location", "Saw,B2,Yard"), update_existing=True)

    assert list_tool_values(admin, "location") == [("Yard",)]


def test_untagged_row_updates_none_of_several_matches(admin):
    import_file(admin, build_csv("Name", "Hammer", "Hammer"))

    report = import_file(admin, build_csv("Name,Location", "Hammer,Yard"), update_existing=True)

    assert get_counts(report) == (0, 0, 1)


def test_barcode_is_never_taken_from_another_tool(admin):
    create_tool(admin, asset_tag="D-01", qr_value="Q1")

    report = import_file(admin, build_csv("Name,Barcode", "Saw,Q1"), update_existing=True)

    assert report["errors"][0]["message"] == "Barcode Q1 is already on Impact Drill (D-01)"


@pytest.mark.parametrize("update_existing", [False, True])
def test_importing_a_file_twice_adds_nothing(admin, update_existing):
    first = import_file(admin, UNTAGGED_FILE)

    second = import_file(admin, UNTAGGED_FILE, update_existing=update_existing)

    assert (get_counts(first), get_counts(second)) == ((4, 0, 0), (0, 0, 4))


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ([], "T-0001"),
        (["00119", "00120"], "00121"),
        (["NE-99", "NE-7", "Spare"], "NE-100"),
        (["D-01\u200b"], "D-02"),
        (["D-01", "S-01"], "T-0001"),
        (["D-01", "S-01", "t-0001"], "T-0002"),
    ],
)
def test_untagged_row_gets_the_next_free_tag(admin, tags, expected):
    import_file(admin, build_csv("Name,Tag", "Level,n/a", *(f"Drill,{tag}" for tag in tags)))

    assert ("Level", expected) in list_tool_values(admin, "name", "asset_tag")


def test_tag_of_an_invalid_row_stays_free(admin):
    import_file(admin, build_csv("Name,Tag,Due days", "Drill,A1,", "Saw,A2,soon", "Level,,"))

    assert list_tool_values(admin, "asset_tag") == [("A1",), ("A3",)]


@pytest.mark.parametrize("invalid_tag", ["4.00638E+12", "A\x001"])
def test_invalid_tag_does_not_start_the_series_of_free_tags(admin, invalid_tag):
    import_file(admin, build_csv("Name,Tag", f"Drill,{invalid_tag}", "Level,"))

    assert list_tool_values(admin, "asset_tag") == [("T-0001",)]


def test_repeated_request_returns_the_first_report(admin):
    client_id = create_id()
    first = import_file(admin, UNTAGGED_FILE, client_id=client_id)

    assert import_file(admin, UNTAGGED_FILE, client_id=client_id) == first


def test_simultaneous_imports_of_one_file_add_it_once(admin):
    reports = run_in_parallel([partial(import_file, admin, UNTAGGED_FILE)] * 3)

    assert sorted(report["create_count"] for report in reports) == [0, 0, 4]


def test_failure_after_the_insert_leaves_no_tool(admin, monkeypatch):
    target = "pegboard.services.imports.tool_import.update_tools"
    monkeypatch.setattr(target, Mock(side_effect=RuntimeError))

    response = post_import(admin, UNTAGGED_FILE)

    assert (response.status_code, admin.list_all("/tools")) == (500, [])


@pytest.mark.usefixtures("tool")
@pytest.mark.parametrize("dry_run", [False, True])
def test_import_past_the_tool_limit_is_refused(admin, monkeypatch, dry_run):
    monkeypatch.setattr("pegboard.services.inventory.tools.MAX_TOOL_COUNT", 4)

    response = post_import(admin, UNTAGGED_FILE, dry_run=dry_run)

    assert get_error(response) == (409, "limit_exceeded")
    assert response.json["message"] == "An organisation can have at most 4 tools"
