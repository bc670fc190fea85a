import pytest

from pegboard.services.paging import encode_cursor
from tests.support.actions import check_in, check_out
from tests.support.api_client import create_id, get_error
from tests.support.clock import format_time
from tests.support.factories import build_report, create_tool

LIST_PATHS = ["/tools", "/events", "/tickets", "/users", "/colleagues", "/invites"]
TOOL_ID = "7d0c1f0e-52a5-4f7b-9c59-0d6a3f1b2c3d"


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("name", " "),
        ("name", "x" * 61),
        ("name", "a\0b"),
        ("name", 7),
        ("asset_tag", "\x1d"),
        ("asset_tag", "x" * 41),
        ("qr_value", "x" * 201),
        ("qr_value", "a\0b"),
        ("location", "x" * 81),
        ("photo_key", "../secret"),
        ("default_due_days", 0),
        ("default_due_days", 10**30),
        ("default_due_days", True),
        ("client_id", "1"),
    ],
)
def test_invalid_tool_field_is_named(admin, field_name, value):
    response = admin.post("/tools", **{"name": "Saw", "asset_tag": "S-01", field_name: value})

    assert get_error(response) == (400, "validation_failed")
    assert list(response.json["fields"]) == [field_name]


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("title", "ab"),
        ("description", "a\0b"),
        ("severity", "urgent"),
        ("photo_keys", list("abcd")),
    ],
)
def test_invalid_nested_field_is_named_by_its_path(employee, held_tool, field_name, value):
    response = check_in(employee, held_tool, ticket=build_report(**{field_name: value}))

    assert list(response.json["fields"]) == [f"ticket.{field_name}"]


def test_line_break_in_a_name_becomes_a_space(admin):
    assert create_tool(admin, name="Impact\r\nDrill")["name"] == "Impact Drill"


def test_decomposed_accent_counts_as_one_character(admin):
    assert create_tool(admin, name="e\u0301" * 60)["name"] == "é" * 60


@pytest.mark.parametrize(
    "body",
    [b"", b"{", b"[]", b"null", b"\xff", b'{"name": "\\ud800"}', b"[" * 100_000],
    ids=["empty", "truncated", "array", "null", "not utf-8", "lone surrogate", "deep"],
)
def test_malformed_json_is_rejected(admin, body):
    response = admin.send("POST", "/tools", data=body, content_type="application/json")

    assert list(response.json["fields"]) == ["body"]


def test_oversized_json_is_rejected(admin):
    response = admin.post("/tools", name="x" * 2**20)

    assert (response.status_code, response.json["message"]) == (
        413,
        "A request can be at most 1 MB",
    )


def test_form_body_on_a_json_route_is_rejected(admin):
    assert admin.send("POST", "/tools", data={"name": "Saw"}).status_code == 415


def test_json_body_on_a_form_route_is_rejected(admin):
    assert get_error(admin.post("/media")) == (415, "unsupported_media_type")


@pytest.mark.parametrize("fields", [{}, {"file": "text"}])
def test_upload_without_a_file_is_rejected(admin, fields):
    form = {"client_id": create_id(), **fields}

    response = admin.send("POST", "/media", data=form, content_type="multipart/form-data")

    assert list(response.json["fields"]) == ["file"]


@pytest.mark.parametrize(
    "time",
    ["0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59-12:00", "2026-08-03T15:00:00", "soon"],
)
def test_invalid_time_is_rejected(employee, tool, time):
    assert list(check_out(employee, tool, occurred_at=time).json["fields"]) == ["occurred_at"]


def test_invalid_device_time_is_rejected(employee, tool):
    employee.headers["X-Device-Time"] = "9999-01-01T00:00:00Z"

    assert list(check_out(employee, tool).json["fields"]) == ["X-Device-Time"]


@pytest.mark.parametrize(
    "email",
    [
        "",
        "jo",
        "jo@",
        "jo\0@example.com",
        "jo@example.com\nBcc: a@example.com",
        "a@example.com, b@example.com",
    ],
)
def test_invalid_email_is_rejected(anonymous, email):
    assert list(anonymous.post("/auth/request-code", email=email).json["fields"]) == ["email"]


@pytest.mark.parametrize("path", LIST_PATHS)
@pytest.mark.parametrize(
    "cursor",
    [
        "é",
        encode_cursor([2**70, TOOL_ID]),
        encode_cursor([format_time(), 2**70]),
        encode_cursor(["\0", TOOL_ID]),
    ],
    ids=["not base64", "huge revision", "huge sequence", "nul"],
)
def test_forged_cursor_is_rejected(admin, path, cursor):
    assert get_error(admin.get(path, cursor=cursor)) == (400, "invalid_cursor")


def test_cursor_can_hold_a_64_bit_sequence(admin):
    assert admin.get("/events", cursor=encode_cursor([format_time(), 2**62])).status_code == 200


@pytest.mark.parametrize(("path", "limit"), [("/events", 0), ("/events", 201), ("/tools", 1001)])
def test_page_size_out_of_range_is_rejected(admin, path, limit):
    assert list(admin.get(path, limit=limit).json["fields"]) == ["limit"]


def test_malformed_id_is_not_found(admin):
    assert get_error(admin.get("/tools/1")) == (404, "not_found")
