"""Reading the files that people really save."""

from datetime import date
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from tests.support.api_client import get_error
from tests.support.factories import build_jpeg
from tests.support.spreadsheets import (
    build_csv,
    build_numbered_csv,
    build_workbook,
    encode_workbook,
    import_file,
    list_tool_values,
    post_import,
)

HEADER, DRILL, SAW = "Name,Tag,Location", '"Drill, 1/2""",00120,München', "Saw,00121,Van 2"
CLEAN_FILE = build_csv(HEADER, DRILL, SAW)
EXPECTED_TOOLS = [('Drill, 1/2"', "00120", "München"), ("Saw", "00121", "Van 2")]
SEMICOLON_FILE = build_csv("Name;Tag;Location", 'Drill, 1/2";00120;München', "Saw;00121;Van 2")
SHEET_ROWS = [HEADER.split(","), *EXPECTED_TOOLS]

EQUIVALENT_FILES = {
    "clean": CLEAN_FILE,
    "semicolons": SEMICOLON_FILE,
    "tabs": SEMICOLON_FILE.replace(b";", b"\t"),
    "separator line": b"sep=;\n" + SEMICOLON_FILE,
    "UTF-8 with BOM": CLEAN_FILE.decode().encode("utf-8-sig"),
    "UTF-16": CLEAN_FILE.decode().encode("utf-16"),
    "Windows-1252": CLEAN_FILE.decode().encode("cp1252"),
    "decomposed accents": CLEAN_FILE.replace("ü".encode(), "u\u0308".encode()),
    "CRLF": CLEAN_FILE.replace(b"\n", b"\r\n"),
    "CR": CLEAN_FILE.replace(b"\n", b"\r"),
    "no final line end": CLEAN_FILE.rstrip(),
    "title": build_csv("Tools", "Location:,Main yard", "", HEADER, DRILL, SAW),
    "empty rows": build_csv("", HEADER, ",,", DRILL, "  ", "---,---,---", SAW, ""),
    "upper-case headers": build_csv(HEADER.upper(), DRILL, SAW),
    "blank header": build_csv(f",{HEADER}", f"1,{DRILL}", f"2,{SAW}"),
    "repeated column": build_csv(f"{HEADER},Name", f"{DRILL},Luis", f"{SAW},Sam"),
    "repeated header row": build_csv(HEADER, DRILL, HEADER, SAW),
    "concatenated files": build_csv(HEADER, DRILL, f"\ufeff{HEADER.upper()},", SAW),
    "trailing delimiter": build_csv(HEADER, f"{DRILL},", SAW),
    "spaced trailing delimiters": build_csv("Name, Tag, Location", DRILL, "Saw, 00121, Van 2, "),
    "space before a quote": build_csv(HEADER, DRILL, 'Saw, "00121", "Van 2"'),
    "padded cells": build_csv(" Name , Tag , Location", DRILL, "Saw\xa0, 00121\u200b, Van 2 "),
    "no-break spaces": CLEAN_FILE.decode().replace(" ", "\xa0").encode(),
    "NUL padding": build_csv(HEADER, DRILL, f"{SAW}\0\0"),
    "code fence": build_csv("```csv", HEADER, DRILL, SAW, "```"),
    "text formula": build_csv(HEADER, DRILL, 'Saw,="00121",Van 2'),
    "total row": build_csv(HEADER, DRILL, SAW, "Total:,2,"),
    "workbook": encode_workbook(build_workbook(Tools=SHEET_ROWS)),
    "workbook with title": encode_workbook(build_workbook(Tools=[["Stock"], [], *SHEET_ROWS])),
    "second sheet": encode_workbook(build_workbook(Notes=[["Ask Maya"]], Tools=SHEET_ROWS)),
}


def build_archive(content):
    output = BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED, compresslevel=1) as archive:
        archive.writestr("content.xml", content)
    return output.getvalue()


@pytest.mark.parametrize("variant", EQUIVALENT_FILES)
def test_variant_gives_the_same_tools(admin, variant):
    report = import_file(admin, EQUIVALENT_FILES[variant])

    assert report["errors"] == []
    assert list_tool_values(admin, "name", "asset_tag", "location") == EXPECTED_TOOLS


@pytest.mark.parametrize(
    ("value", "number_format", "expected"),
    [
        (7, "0000", "0007"),
        (12345, "000", "12345"),
        (7, '"T-"000', "T-007"),
        (1234, r"000\-000", "001-234"),
        (1234.0, "#,##0.00", "1234"),
        (4006381333931, "0.00E+00", "4006381333931"),
        (1.1, "General", "1.1"),
        (date(2026, 3, 1), "d-mmm", "2026-03-01"),
        ("A_x000D_B", "General", "A B"),
    ],
)
def test_workbook_cell_is_read_as_text(admin, value, number_format, expected):
    workbook = build_workbook(Tools=[["Name", "Tag"], ["Drill", value]])
    workbook["Tools"]["B2"].number_format = number_format

    import_file(admin, encode_workbook(workbook))

    assert list_tool_values(admin, "asset_tag") == [(expected,)]


def test_row_numbers_match_the_spreadsheet(admin):
    content = build_csv("Tool list", "", "Name,Tag", '"Two\nlines",A', "", ",B")

    report = import_file(admin, content)

    assert (report["header_row_number"], report["errors"][0]["row_number"]) == (3, 6)


@pytest.mark.parametrize("last_cell", ["Van 2", ""])
def test_unquoted_comma_is_an_error_instead_of_shifted_values(admin, last_cell):
    report = import_file(admin, build_csv(HEADER, f"Drill, cordless,D-01,{last_cell}"))

    assert report["create_count"] == 0
    assert report["errors"][0]["message"].startswith("More cells than the header row")


def test_unclosed_quote_is_refused_with_its_row_number(admin):
    response = post_import(admin, build_csv("Name,Tag,Notes", 'Drill,D-01,"old', "Saw,S-01,"))

    assert response.json["message"].startswith("Row 2 has a quotation mark that is not closed")


@pytest.mark.parametrize(
    ("content", "message"),
    [
        pytest.param(b"", "This file is empty", id="empty"),
        pytest.param(b" \r\n,,\r\n", "This file is empty", id="blank"),
        pytest.param(build_jpeg(), "This file can't be read", id="photo"),
        pytest.param(build_archive("<a/>"), "This file can't be read", id="other archive"),
        pytest.param(EQUIVALENT_FILES["workbook"][:-99], "This file can't be read", id="truncated"),
        pytest.param(b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1", "This is an old (.xls)", id="xls"),
    ],
)
def test_unusable_file_is_refused_with_its_cause(admin, content, message):
    response = post_import(admin, content)

    assert get_error(response) == (400, "validation_failed")
    assert response.json["message"].startswith(message)


@pytest.mark.parametrize(
    ("limit", "build_content"),
    [
        ("10 MB", lambda: b"a" * (10 * 2**20 + 1)),
        ("20,000 rows", lambda: build_numbered_csv(20_001)),
        ("100 columns", lambda: b"Name," * 101),
        ("50 MB unpacked", lambda: build_archive(bytes(50 * 2**20 + 1))),
    ],
)
def test_refusal_names_the_exceeded_limit(admin, limit, build_content):
    response = post_import(admin, build_content())

    assert get_error(response) == (413, "payload_too_large")
    assert limit in response.json["message"]


def test_file_at_the_row_limit_is_accepted(admin):
    assert import_file(admin, build_numbered_csv(20_000), dry_run=True)["create_count"] == 20_000
