"""An id for each request, which links its response to its lines in the log."""

import logging
import secrets

from flask import g, has_request_context

_LOG_FORMAT = "[%(asctime)s] [%(request_id)s] %(levelname)s %(name)s: %(message)s"
# That of gunicorn's access log, with which these lines are interleaved.
_TIME_FORMAT = "%d/%b/%Y:%H:%M:%S %z"


def get_request_id() -> str:
    request_id: str = g.setdefault("request_id", secrets.token_hex(8))
    return request_id


def configure_logging() -> None:
    """Write warnings and errors to standard error, each with the id of its request."""
    handler = logging.StreamHandler()
    handler.addFilter(_add_request_id)
    logging.basicConfig(format=_LOG_FORMAT, datefmt=_TIME_FORMAT, handlers=[handler])


def _add_request_id(record: logging.LogRecord) -> bool:
    record.request_id = get_request_id() if has_request_context() else "-"
    return True
