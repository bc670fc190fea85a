import gzip

import pytest

from tests.support.factories import create_photo, create_tool


@pytest.mark.parametrize("path", ["/me", "/users", "/unknown"])
def test_response_has_security_headers(employee, path):
    headers = employee.get(path).headers

    assert headers["X-Content-Type-Options"] == "nosniff"
    assert headers["Cache-Control"] == "no-store"
    assert "default-src 'none'" in headers["Content-Security-Policy"]


def test_each_request_gets_its_own_id(anonymous):
    request_ids = {anonymous.get("/health").headers["X-Request-ID"] for _ in range(2)}

    assert len(request_ids) == 2


@pytest.mark.parametrize("path", ["/tools", "/exports/tools"])
def test_text_is_compressed_on_request(admin, path):
    for _ in range(3):
        create_tool(admin)
    expected = admin.get(path).data

    admin.headers["Accept-Encoding"] = "gzip, deflate, br"

    assert gzip.decompress(admin.get(path).data) == expected


def test_photo_is_not_compressed(employee):
    key = create_photo(employee)

    employee.headers["Accept-Encoding"] = "gzip"

    assert employee.get(f"/media/{key}").content_encoding is None
