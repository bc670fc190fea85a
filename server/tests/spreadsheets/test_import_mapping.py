import pytest

from tests.support.spreadsheets import (
    build_csv,
    build_workbook,
    encode_workbook,
    import_file,
    list_tool_values,
    post_import,
)

TWO_VANS = encode_workbook(
    build_workbook(Van1=[["Name"], ["Drill"]], Blank=[], Van2=[["Name"], ["Saw"]])
)


def get_mapping(report):
    return {field: column["header"] for column in report["columns"] for field in column["fields"]}


@pytest.mark.parametrize(
    ("header", "field"),
    [
        ("Item Name", "name"),
        ("Name (required)", "name"),
        ("asset_tag", "asset_tag"),
        ("Tool #", "asset_tag"),
        ("Bar code", "qr_value"),
        ("Catégorie", "category"),
        ("assetModel", "model"),
        ("Serial No.", "serial_number"),
        ("S/N", "serial_number"),
        ("cf:Make, type:option", "manufacturer"),
    ],
)
def test_header_suggests_its_field(admin, header, field):
    report = import_file(admin, build_csv(f'"{header}",Cost', "x,1"), dry_run=True)

    assert get_mapping(report) == {field: header}


def test_best_of_several_matching_headers_is_suggested(admin):
    content = build_csv("Description,Title,Type,Category,Model Number,Model", "a,b,c,d,e,f")

    report = import_file(admin, content, dry_run=True)

    assert get_mapping(report) == {"name": "Title", "category": "Category", "model": "Model"}


@pytest.mark.parametrize("header", ["Tool", "Item Name"])
def test_column_of_people_is_not_taken_for_tool_names(admin, header):
    import_file(admin, build_csv(f"Name,{header}", "Luis,Drill"))

    assert list_tool_values(admin, "name") == [("Drill",)]


def test_keywords_column_is_not_taken_for_asset_tags(admin):
    import_file(admin, build_csv("title,tags,location", 'Drill,"cordless, heavy",Van'))

    assert list_tool_values(admin, "name", "asset_tag") == [("Drill", "T-0001")]


def test_column_with_values_is_preferred_to_an_empty_one(admin):
    report = import_file(admin, build_csv("Name,Model,Model No", "Drill,,DCD996"), dry_run=True)

    assert get_mapping(report)["model"] == "Model No"


def test_unmapped_column_is_listed_with_sample_values(admin):
    content = build_csv("Name,,Cost", "A,,10", "B,,", "C,,30", "D,,40", "E,,50")

    report = import_file(admin, content, dry_run=True)

    (cost,) = (column for column in report["columns"] if not column["fields"])
    assert (cost["index"], cost["letter"], cost["sample_values"]) == (2, "C", ["10", "30", "40"])


def test_requested_mapping_replaces_the_suggestion(admin):
    content = build_csv("Name,Location,Kit", "Luis,Van 2,Drill")

    import_file(admin, content, column_mapping={"name": 2})

    assert list_tool_values(admin, "name", "location") == [("Drill", None)]


def test_one_column_can_be_both_tag_and_barcode(admin):
    mapping = {"name": 0, "asset_tag": 1, "qr_value": 1}

    import_file(admin, build_csv("Name,Tag", "Drill,D-01"), column_mapping=mapping)

    assert list_tool_values(admin, "asset_tag", "qr_value") == [("D-01", "D-01")]


@pytest.mark.parametrize("mapping", [{"name": 1}, {"name": -1}, {"price": 0}, ["name"]])
def test_invalid_mapping_is_refused(admin, mapping):
    response = post_import(admin, build_csv("Name", "Drill"), column_mapping=mapping)

    assert next(iter(response.json["fields"])).startswith("column_mapping")


def test_value_that_resembles_a_header_does_not_hide_the_rows_above(admin):
    content = build_csv("Værktøj,Gruppe", "Drill,Power", "Ladder,Equipment")

    report = import_file(admin, content, dry_run=True)

    assert (report["header_row_number"], report["row_count"]) == (1, 2)


def test_row_with_recurring_values_is_not_taken_for_the_header(admin):
    content = build_csv("Name,Class,Kept at", "Drill,Power,Warehouse", "Ladder,Equipment,Warehouse")

    import_file(admin, content)

    assert list_tool_values(admin, "name") == [("Drill",), ("Ladder",)]


def test_file_without_a_header_keeps_its_first_row(admin):
    import_file(admin, build_csv("Drill", "Saw"), has_header=False, column_mapping={"name": 0})

    assert list_tool_values(admin, "name") == [("Drill",), ("Saw",)]


def test_report_names_every_sheet_with_content(admin):
    report = import_file(admin, TWO_VANS, dry_run=True)

    assert (report["sheet_name"], report["sheet_names"]) == ("Van1", ["Van1", "Van2"])


def test_requested_sheet_is_imported(admin):
    import_file(admin, TWO_VANS, sheet_name="Van2")

    assert list_tool_values(admin, "name") == [("Saw",)]


def test_unknown_sheet_is_refused(admin):
    assert list(post_import(admin, TWO_VANS, sheet_name="Van3").json["fields"]) == ["sheet_name"]
