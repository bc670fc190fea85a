import pytest
import zxingcpp
from pypdfium2 import PdfDocument

from tests.support.actions import get_latest_event, get_tool
from tests.support.api_client import create_id, expect_success, get_error
from tests.support.factories import create_tool
from tests.support.spreadsheets import build_numbered_csv, import_file

PIXELS_PER_POINT = 200 / 72


def bind_labels(admin, tools):
    return admin.post("/labels/bind", tool_ids=[tool["id"] for tool in tools])


def post_labels(admin, tools=None, **body):
    tool_ids = tools and [tool["id"] for tool in tools]
    return admin.post("/labels/pdf", **{"sheet": "avery_5160", "tool_ids": tool_ids, **body})


def render_labels(admin, tools=None, **body):
    response = post_labels(admin, tools, **body)
    assert response.mimetype == "application/pdf", response.text
    return PdfDocument(response.data)


def decode_codes(page):
    """Return the top left corner of each code, in points, by its value. Renders at 200 dpi."""
    codes = zxingcpp.read_barcodes(page.render(scale=PIXELS_PER_POINT).to_pil())
    corners = {code.text: code.position.top_left for code in codes}
    return {
        value: (corner.x / PIXELS_PER_POINT, corner.y / PIXELS_PER_POINT)
        for value, corner in corners.items()
    }


def read_lines(page):
    return page.get_textpage().get_text_bounded().splitlines()


def test_bind_gives_a_value_only_to_unlabelled_tools(admin, tool):
    labelled_tool = create_tool(admin, qr_value="Q1")

    response = bind_labels(admin, [tool, tool, labelled_tool])

    assert response.json == {"bound_count": 1}
    assert get_tool(admin, tool)["qr_value"].startswith("PB-")
    assert get_tool(admin, labelled_tool)["qr_value"] == "Q1"


def test_bind_is_recorded_as_an_edit(admin, tool):
    bind_labels(admin, [tool])

    assert get_latest_event(admin, tool)["type"] == "tool_edited"
    assert get_tool(admin, tool)["revision"] > tool["revision"]


def test_bind_with_a_tool_of_another_organisation_changes_nothing(admin, other_org_admin, tool):
    response = bind_labels(admin, [tool, create_tool(other_org_admin)])

    assert get_error(response) == (404, "not_found")
    assert get_tool(admin, tool)["qr_value"] is None


@pytest.mark.parametrize(
    ("sheet", "label_count"), [("avery_5160", 30), ("avery_l7163", 14), ("roll_57x32", 1)]
)
def test_every_code_of_a_full_sheet_decodes_at_200_dpi(admin, sheet, label_count):
    import_file(admin, build_numbered_csv(label_count))
    expect_success(bind_labels(admin, admin.list_all("/tools")))
    tools = admin.list_all("/tools")

    (page,) = render_labels(admin, tools, sheet=sheet)

    assert sorted(decode_codes(page)) == sorted(tool["qr_value"] for tool in tools)


@pytest.mark.parametrize("qr_value", ["7", "Größe 电钻", "https://example.com/" + "aZ9" * 60])
def test_existing_qr_value_is_printed_exactly(admin, qr_value):
    (page,) = render_labels(admin, [create_tool(admin, qr_value=qr_value)])

    assert list(decode_codes(page)) == [qr_value]


@pytest.mark.parametrize(
    ("sheet", "start_index", "page_size", "label_corner"),
    [
        ("avery_5160", 29, (612, 792), (13.5 + 2 * 198, 36 + 9 * 72)),
        ("avery_l7163", 13, (595.3, 841.9), (13.25 + 288, 43.05 + 6 * 108)),
        ("roll_57x32", 0, (161.6, 90.7), (0, 0)),
    ],
)
def test_start_at_the_last_label_continues_on_a_new_page(
    admin, sheet, start_index, page_size, label_corner
):
    first, second = render_labels(admin, blank_count=2, sheet=sheet, start_index=start_index)

    ((left, top),) = decode_codes(first).values()
    assert first.get_size() == pytest.approx(page_size, abs=0.1)
    assert 6 < left - label_corner[0] < 20
    assert 6 < top - label_corner[1] < 20
    assert len(decode_codes(second)) == 1


@pytest.mark.parametrize(
    ("name", "expected"),
    [("Étagère Łódź Дрель", "Étagère Łódź Дрель"), ("电钻", "DianZuan"), ("Saw 🪚\t2", "Saw 2")],
)
def test_label_text_has_no_missing_glyph(admin, name, expected):
    tool = create_tool(admin, name=name, asset_tag="D-01", qr_value="Q1")

    (page,) = render_labels(admin, [tool])

    assert read_lines(page) == ["D-01", expected, "Northside Electric"]


def test_longest_text_is_shortened_to_fit_the_label(admin):
    admin.patch("/orgs/current", name="W" * 80)
    tool = create_tool(admin, name="W" * 60, asset_tag="W" * 40, qr_value="Q1")

    (page,) = render_labels(admin, [tool])

    assert [line[-1] for line in read_lines(page)] == ["…", "W", "…", "…"]
    assert max(item.get_bounds()[2] for item in page.get_objects()) < 13.5 + 189


def test_blank_label_shows_its_value(admin):
    (page,) = render_labels(admin, blank_count=1)

    assert read_lines(page) == [*decode_codes(page), "Northside Electric"]


def test_rendering_labels_writes_nothing(admin):
    revision = admin.get("/tools").json["revision"]

    render_labels(admin, blank_count=1)

    assert admin.get("/tools").json["revision"] == revision


def test_unlabelled_tool_cannot_be_printed(admin, tool):
    assert get_error(post_labels(admin, [tool])) == (409, "tool_unlabelled")


@pytest.mark.parametrize(
    "body",
    [
        {},
        {"blank_count": 1001},
        {"blank_count": 1, "start_index": 30},
        {"blank_count": 1, "tool_ids": [create_id()]},
        {"tool_ids": [create_id()] * 1001},
    ],
)
def test_invalid_label_request_is_refused(admin, body):
    assert get_error(post_labels(admin, **body)) == (400, "validation_failed")
