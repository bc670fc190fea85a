"""Turns every exception into an `ErrorResponse`."""

import logging
from http import HTTPStatus

import sqlalchemy.exc
from flask import Flask, Response, request
from werkzeug.exceptions import HTTPException, RequestEntityTooLarge

from pegboard.errors import DomainError, ErrorCode, PayloadTooLargeError, ServiceUnavailableError
from pegboard.schemas.errors import ErrorResponse

logger = logging.getLogger(__name__)

_CODES_BY_STATUS: dict[int | None, ErrorCode] = {
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.METHOD_NOT_ALLOWED: ErrorCode.METHOD_NOT_ALLOWED,
    HTTPStatus.UNSUPPORTED_MEDIA_TYPE: ErrorCode.UNSUPPORTED_MEDIA_TYPE,
    HTTPStatus.INTERNAL_SERVER_ERROR: ErrorCode.INTERNAL_ERROR,
}


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(DomainError, _handle_domain_error)
    app.register_error_handler(HTTPException, _handle_http_error)
    app.register_error_handler(RequestEntityTooLarge, _handle_oversized_body)
    app.register_error_handler(sqlalchemy.exc.OperationalError, _handle_database_error)
    app.register_error_handler(sqlalchemy.exc.TimeoutError, _handle_database_error)


def _handle_domain_error(error: DomainError) -> Response:
    body = ErrorResponse(code=error.code, message=error.message, **error.details)
    response = Response(body.model_dump_json(), error.status, content_type="application/json")
    if body.retry_after_seconds:
        response.headers["Retry-After"] = str(body.retry_after_seconds)
    return response


def _handle_http_error(error: HTTPException) -> Response:
    code = _CODES_BY_STATUS.get(error.code, ErrorCode.VALIDATION_FAILED)
    body = ErrorResponse(code=code, message=error.description or error.name)
    return Response(
        body.model_dump_json(), error.code, error.get_headers(), content_type="application/json"
    )


def _handle_oversized_body(_error: RequestEntityTooLarge) -> Response:
    subject = "A request" if request.is_json else "A file"
    megabytes = (request.max_content_length or 0) // 2**20
    return _handle_domain_error(PayloadTooLargeError(f"{subject} can be at most {megabytes} MB"))


def _handle_database_error(error: sqlalchemy.exc.SQLAlchemyError) -> Response:
    logger.error("The database is unavailable: %s", error)
    return _handle_domain_error(
        ServiceUnavailableError("The server is unavailable. Try again in a moment.")
    )
