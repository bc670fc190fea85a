"""Compression and the headers of every response."""

from flask import Flask, Response
from flask_compress import Compress

from pegboard.web.request_ids import get_request_id

_SECURITY_HEADERS = {
    "Content-Security-Policy": "default-src 'none'; frame-ancestors 'none'",
    "Referrer-Policy": "no-referrer",
    "Strict-Transport-Security": "max-age=31536000",
    "X-Content-Type-Options": "nosniff",
}


def init_responses(app: Flask) -> None:
    app.config.update(
        COMPRESS_MIMETYPES=["application/json", "text/csv"],
        # The one algorithm that both Android and iOS accept.
        COMPRESS_ALGORITHM="gzip",
        COMPRESS_ALGORITHM_STREAMING="gzip",
        # Compressing blocks the event loop, and a body that fits one packet gains nothing.
        COMPRESS_LEVEL=1,
        COMPRESS_MIN_SIZE=1000,
        COMPRESS_EVALUATE_CONDITIONAL_REQUEST=False,
    )
    Compress(app)
    app.after_request(_add_headers)


def _add_headers(response: Response) -> Response:
    response.headers.setdefault("Cache-Control", "no-store")
    response.headers.extend({**_SECURITY_HEADERS, "X-Request-ID": get_request_id()})
    return response
