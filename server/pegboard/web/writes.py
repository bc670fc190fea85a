"""Passes an HTTP request to `execute_idempotent_write`."""

import hashlib
from datetime import UTC, datetime, timedelta

from flask import request
from pydantic import TypeAdapter, ValidationError

from pegboard.errors import InvalidFieldsError
from pegboard.extensions import get_session
from pegboard.idempotency import Operation, WriteOrigin, execute_idempotent_write
from pegboard.schemas.base import WriteRequest
from pegboard.schemas.fields import Instant
from pegboard.services.context import ActingUser
from pegboard.web.authentication import get_acting_user, is_admin_route

_DEVICE_TIME_HEADER = "X-Device-Time"
_INSTANT_ADAPTER: TypeAdapter[datetime] = TypeAdapter(Instant)


def execute_write(
    body: WriteRequest, operation: Operation, acting_user: ActingUser | None = None
) -> str:
    """Apply `operation` once for `body.client_id`, by default as the caller, and return JSON."""
    user = acting_user or get_acting_user()
    canonical_body = body.model_dump_json(exclude_unset=True)
    canonical_request = f"{user.id} {request.method} {request.path} {canonical_body}"
    origin = WriteOrigin(
        user=user,
        requires_admin=is_admin_route(),
        client_id=body.client_id,
        request_hash=hashlib.sha256(canonical_request.encode()).digest(),
        clock_skew=_measure_clock_skew(),
    )
    return execute_idempotent_write(get_session(), origin, operation)


def _measure_clock_skew() -> timedelta:
    device_time = request.headers.get(_DEVICE_TIME_HEADER)
    if device_time is None:
        return timedelta()
    try:
        return datetime.now(UTC) - _INSTANT_ADAPTER.validate_python(device_time)
    except ValidationError as error:
        message = f"{_DEVICE_TIME_HEADER} must be an ISO 8601 time with an offset"
        raise InvalidFieldsError({_DEVICE_TIME_HEADER: message}) from error
