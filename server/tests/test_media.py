from io import BytesIO
from unittest.mock import Mock

import pytest
from PIL import ExifTags, Image

from tests.support.actions import check_in, check_out
from tests.support.api_client import create_id, expect_success, get_error
from tests.support.factories import build_jpeg, create_photo, create_tool, encode_image
from tests.support.files import count_files


def upload_and_download(client, content, **query):
    key = expect_success(client.upload("/media", content))["key"]
    return client.get(f"/media/{key}", **query)


def open_image(response):
    return Image.open(BytesIO(response.data))


def build_exif(tags):
    exif = Image.Exif()
    exif.update(tags)
    return exif


def build_jpeg_header(side_length):
    """Return a small JPEG whose frame header claims a square of `side_length` pixels."""
    content = build_jpeg()
    size_offset = content.index(b"\xff\xc0") + 5
    return content[:size_offset] + side_length.to_bytes(2) * 2 + content[size_offset + 4 :]


def test_rotated_photo_ends_upright_at_1600_pixels(employee):
    image = Image.new("L", (4032, 3024))
    image.paste(255, (0, 0, 2016, 3024))
    content = encode_image(image, exif=build_exif({ExifTags.Base.Orientation: 6}))

    stored_image = open_image(upload_and_download(employee, content)).convert("L")

    assert stored_image.size == (1200, 1600)
    assert (stored_image.getpixel((600, 100)), stored_image.getpixel((600, 1500))) == (255, 0)


def test_small_photo_is_not_enlarged(employee):
    assert open_image(upload_and_download(employee, build_jpeg((640, 480)))).size == (640, 480)


def test_thumbnail_is_320_pixels(employee):
    response = upload_and_download(employee, build_jpeg((640, 480)), size="thumbnail")

    assert open_image(response).size == (320, 240)


def test_metadata_is_stripped(employee):
    exif = build_exif({ExifTags.Base.Artist: "secret"})
    content = build_jpeg(exif=exif, comment="secret", xmp=b"secret")

    assert b"secret" not in upload_and_download(employee, content).data


def test_cmyk_photo_becomes_rgb(employee):
    assert open_image(upload_and_download(employee, build_jpeg(mode="CMYK"))).mode == "RGB"


def test_photo_is_a_privately_cacheable_jpeg(employee):
    response = upload_and_download(employee, build_jpeg())

    assert response.mimetype == "image/jpeg"
    assert response.cache_control.private


@pytest.mark.parametrize(
    "content",
    [b"", b"text", encode_image(Image.new("RGB", (8, 8)), "PNG"), build_jpeg((640, 480))[:-2000]],
    ids=["empty", "text", "png", "truncated"],
)
def test_anything_but_a_complete_jpeg_is_rejected(employee, content):
    assert list(employee.upload("/media", content).json["fields"]) == ["file"]


def test_corrupt_exif_data_is_rejected(employee):
    exif = build_exif({ExifTags.Base.Orientation: 6, ExifTags.Base.XResolution: 72.0})
    # Renumbers the XResolution entry as Artist, a text tag, which then holds a fraction.
    content = build_jpeg(exif=exif).replace(b"\x01\x1a\x00\x05", b"\x01\x3b\x00\x05")

    assert get_error(employee.upload("/media", content)) == (400, "validation_failed")


@pytest.mark.parametrize("side_length", [7100, 65_000])
def test_photo_over_50_megapixels_is_rejected(employee, side_length):
    response = employee.upload("/media", build_jpeg_header(side_length))

    assert response.json["message"] == "A photo can be at most 50 megapixels"


@pytest.mark.parametrize("excess_bytes", [1, 1_000_000])
def test_file_over_10_megabytes_is_rejected(employee, excess_bytes):
    response = employee.upload("/media", bytes(10 * 2**20 + excess_bytes))

    assert (response.status_code, response.json["message"]) == (413, "A file can be at most 10 MB")


def test_replayed_upload_keeps_one_copy(settings, employee):
    client_id = create_id()

    first = employee.upload("/media", build_jpeg(), client_id=client_id)
    replay = employee.upload("/media", build_jpeg(), client_id=client_id)

    assert replay.json["key"] == first.json["key"]
    assert count_files(settings.media_directory) == 2


def test_other_file_under_the_same_client_id_is_not_kept(settings, employee):
    client_id = create_id()
    employee.upload("/media", build_jpeg((8, 8)), client_id=client_id)

    response = employee.upload("/media", build_jpeg((16, 16)), client_id=client_id)

    assert get_error(response) == (409, "client_id_reused")
    assert count_files(settings.media_directory) == 2


def test_disk_failure_answers_503_and_leaves_no_file(settings, employee, monkeypatch):
    monkeypatch.setattr("os.fsync", Mock(side_effect=[None, OSError("No space left on device")]))

    assert get_error(employee.upload("/media", build_jpeg())) == (503, "service_unavailable")
    assert count_files(settings.media_directory) == 0


def test_disk_failure_during_a_replay_keeps_the_photo(employee, monkeypatch):
    client_id = create_id()
    key = employee.upload("/media", build_jpeg(), client_id=client_id).json["key"]
    monkeypatch.setattr("os.fsync", Mock(side_effect=OSError("No space left on device")))

    employee.upload("/media", build_jpeg(), client_id=client_id)

    assert employee.get(f"/media/{key}").status_code == 200


@pytest.mark.parametrize(
    ("header", "value", "expected_status"),
    [("Range", "bytes=0-9", 206), ("If-None-Match", "*", 304), ("Range", "bytes=99999-", 416)],
)
def test_photo_download_can_be_partial_or_conditional(employee, header, value, expected_status):
    employee.headers[header] = value

    assert upload_and_download(employee, build_jpeg()).status_code == expected_status


def test_another_users_upload_cannot_be_attached(employee, colleague, held_tool):
    response = check_in(employee, held_tool, photo_keys=[create_photo(colleague)])

    assert get_error(response) == (400, "photo_unavailable")


def test_photo_serves_one_return(employee, held_tool):
    photo_keys = [create_photo(employee)]
    check_in(employee, held_tool, photo_keys=photo_keys)
    check_out(employee, held_tool)

    response = check_in(employee, held_tool, photo_keys=photo_keys)

    assert get_error(response) == (400, "photo_unavailable")


def test_edit_can_keep_another_admins_tool_photo(admin, second_admin):
    tool = create_tool(admin, photo_key=create_photo(admin))

    response = second_admin.patch(f"/tools/{tool['id']}", name="Saw", photo_key=tool["photo_key"])

    assert response.status_code == 200


@pytest.mark.parametrize(
    "key", ["0" * 32, "..", "%00" * 32, "a" * 5000], ids=["unknown", "dots", "nul", "long"]
)
def test_invalid_key_is_not_found(employee, key):
    assert get_error(employee.get(f"/media/{key}")) == (404, "not_found")
