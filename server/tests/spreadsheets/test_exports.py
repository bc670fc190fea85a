import pytest

from pegboard.schemas.imports import ImportField
from tests.support.actions import check_out, post_tool_action
from tests.support.api_client import get_error
from tests.support.clock import format_time
from tests.support.factories import create_ticket, create_tool
from tests.support.spreadsheets import (
    build_numbered_csv,
    import_file,
    list_tool_values,
    read_csv_records,
    read_worksheet,
)

FORMULAS = ["=1+1", "+1+1", "-1+1", "@SUM(A1)"]


@pytest.fixture
def edge_case_tools(admin):
    create_tool(admin, name='Drill, 1/2"', asset_tag="00120", location="München", qr_value="007")
    create_tool(admin, name="=1+1", asset_tag="'=2", model="a;=3", default_due_days=3)
    create_tool(admin, name="<r>电钻</r>", serial_number="_x0041_", qr_value="01\x1d21\n")
    post_tool_action(admin, create_tool(admin, category="-", manufacturer="N/A"), "retire")
    create_ticket(admin, create_tool(admin), severity="high")


@pytest.mark.usefixtures("edge_case_tools")
@pytest.mark.parametrize("export_format", ["csv", "xlsx"])
def test_import_of_an_export_gives_the_same_tools(admin, other_org_admin, export_format):
    content = admin.get("/exports/tools", format=export_format).data

    import_file(other_org_admin, content)

    assert list_tool_values(other_org_admin, *ImportField) == list_tool_values(admin, *ImportField)


@pytest.mark.parametrize("name", FORMULAS)
def test_csv_formula_is_escaped(admin, name):
    create_tool(admin, name=name)

    (record,) = read_csv_records(admin.get("/exports/tools", format="csv"))

    assert record["Name"] == f"'{name}"


def test_csv_formula_is_escaped_where_a_semicolon_locale_splits_the_cell(admin, tool):
    create_ticket(admin, tool, description="a;=1+1\n=2+2")

    (record,) = read_csv_records(admin.get("/exports/tickets", format="csv"))

    assert record["Description"] == "a;'=1+1\n'=2+2"


@pytest.mark.parametrize("name", [*FORMULAS, "{=1+1}", "https://example.com", "00120"])
def test_xlsx_text_is_stored_as_plain_text(admin, name):
    create_tool(admin, name=name)

    cell = read_worksheet(admin.get("/exports/tools", format="xlsx"))["A2"]

    assert (cell.value, cell.data_type, cell.hyperlink) == (name, "s", None)


@pytest.mark.usefixtures("held_tool")
def test_loan_is_exported_in_the_organisation_time_zone(admin):
    (record,) = read_csv_records(admin.get("/exports/tools"))

    assert (record["Status"], record["Holder"]) == ("Checked out", "Luis Ortega")
    assert record["Checked out (America/Chicago)"] == "2026-08-03 10:00:00"


@pytest.mark.usefixtures("tool")
def test_xlsx_time_is_a_date_cell(admin):
    cell = read_worksheet(admin.get("/exports/events", format="xlsx"))["A2"]

    assert cell.value.isoformat() == "2026-08-03T10:00:00"


def test_ticket_export_names_the_tool_and_reporter(admin, employee, tool):
    create_ticket(employee, tool)

    (record,) = read_csv_records(admin.get("/exports/tickets"))

    expected = {"Title": "Damaged cord", "Asset tag": "D-01", "Reported by": "Luis Ortega"}
    assert expected.items() <= record.items()


@pytest.mark.parametrize(
    ("filter_name", "expected"),
    [
        ("tool", ["Check out", "Tool created"]),
        ("user", ["Check out"]),
        ("from", ["Check out"]),
        ("to", ["Tool created", "Tool created"]),
    ],
)
def test_event_export_applies_the_filter(admin, employee, tool, clock, filter_name, expected):
    create_tool(admin)
    clock.shift(3600)
    check_out(employee, tool)
    time = format_time(hours=1)
    values = {"tool": tool["id"], "user": employee.id, "from": time, "to": time}
    query = {filter_name: values[filter_name]}

    records = read_csv_records(admin.get("/exports/events", **query))

    assert [record["Event"] for record in records] == expected
    assert admin.get("/exports/counts", **query).json["events"] == len(expected)


def test_filter_by_a_tool_of_another_organisation_is_not_found(other_org_admin, tool):
    assert get_error(other_org_admin.get("/exports/events", tool=tool["id"])) == (404, "not_found")


@pytest.mark.parametrize("resource", ["tools", "events", "tickets"])
def test_export_omits_other_organisations(admin, other_org_admin, tool, resource):
    create_ticket(admin, tool)

    assert read_csv_records(other_org_admin.get(f"/exports/{resource}")) == []


@pytest.mark.parametrize(("resource", "tag_column"), [("tools", "B"), ("events", "D")])
def test_export_has_each_row_of_every_page_once(admin, monkeypatch, resource, tag_column):
    monkeypatch.setattr("pegboard.services.exports.tables.PAGE_SIZE", 2)
    import_file(admin, build_numbered_csv(5))

    _header, *cells = read_worksheet(admin.get(f"/exports/{resource}", format="xlsx"))[tag_column]

    assert sorted((cell.value,) for cell in cells) == list_tool_values(admin, "asset_tag")


@pytest.mark.usefixtures("tool")
@pytest.mark.parametrize("resource", ["tools", "events"])
def test_paused_download_holds_no_database_connection(app, admin, resource):
    with app.test_client().get(f"/exports/{resource}", headers=admin.headers) as response:
        chunks = response.iter_encoded()
        _header, first_page = next(chunks), next(chunks)

        assert b"D-01" in first_page
        assert app.extensions["read_engine"].pool.checkedout() == 0


def test_only_csv_is_available_above_the_xlsx_limit(admin, monkeypatch):
    monkeypatch.setattr("pegboard.services.exports.row_counts.MAX_XLSX_ROW_COUNT", 2)
    import_file(admin, build_numbered_csv(3))

    assert get_error(admin.get("/exports/events", format="xlsx")) == (400, "limit_exceeded")
    assert len(read_csv_records(admin.get("/exports/events", format="csv"))) == 3


def test_counting_stops_above_the_xlsx_limit(admin, monkeypatch):
    monkeypatch.setattr("pegboard.services.exports.row_counts.MAX_XLSX_ROW_COUNT", 2)
    import_file(admin, build_numbered_csv(5))

    counts = admin.get("/exports/counts").json

    assert counts == {"tools": 3, "events": 3, "tickets": 0, "max_xlsx_row_count": 2}
