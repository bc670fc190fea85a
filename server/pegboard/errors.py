"""Refusals that reach the client as `{code, message, ...}`; the app shows `message` to users."""

import math
from datetime import timedelta
from enum import StrEnum, auto
from http import HTTPStatus


class ErrorCode(StrEnum):
    VALIDATION_FAILED = auto()
    INVALID_CODE = auto()
    INVALID_CURSOR = auto()
    PHOTO_UNAVAILABLE = auto()
    UNAUTHENTICATED = auto()
    FORBIDDEN = auto()
    INVITE_REQUIRED = auto()
    ORGANISATION_REQUIRED = auto()
    USER_DEACTIVATED = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    ALREADY_CHECKED_OUT = auto()
    ALREADY_INVITED = auto()
    ALREADY_MEMBER = auto()
    ASSET_TAG_IN_USE = auto()
    CLIENT_ID_REUSED = auto()
    INVALID_TRANSITION = auto()
    LAST_ADMIN = auto()
    LIMIT_EXCEEDED = auto()
    NOT_HOLDER = auto()
    QR_VALUE_IN_USE = auto()
    RECIPIENT_INACTIVE = auto()
    STALE_ACTION = auto()
    TOOL_UNAVAILABLE = auto()
    TOOL_UNLABELLED = auto()
    USER_HOLDS_TOOLS = auto()
    PAYLOAD_TOO_LARGE = auto()
    UNSUPPORTED_MEDIA_TYPE = auto()
    RATE_LIMITED = auto()
    INTERNAL_ERROR = auto()
    SERVICE_UNAVAILABLE = auto()


class DomainError(Exception):
    """Base of every refusal. `details` are further fields of `ErrorResponse`."""

    status: HTTPStatus

    def __init__(self, code: ErrorCode, message: str, **details: object) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.details = details


class BadRequestError(DomainError):
    status = HTTPStatus.BAD_REQUEST


class InvalidFieldsError(BadRequestError):
    """`fields` maps each field's dotted path to its message; the first is also the summary."""

    def __init__(self, fields: dict[str, str]) -> None:
        super().__init__(ErrorCode.VALIDATION_FAILED, next(iter(fields.values())), fields=fields)


class UnauthenticatedError(DomainError):
    status = HTTPStatus.UNAUTHORIZED

    def __init__(self) -> None:
        super().__init__(ErrorCode.UNAUTHENTICATED, "Sign in to continue")


class ForbiddenError(DomainError):
    status = HTTPStatus.FORBIDDEN


class AdminRequiredError(ForbiddenError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.FORBIDDEN, "Only an administrator can do this")


class InviteRequiredError(ForbiddenError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.INVITE_REQUIRED, "Ask your administrator for an invite")


class UserDeactivatedError(ForbiddenError):
    def __init__(self) -> None:
        super().__init__(
            ErrorCode.USER_DEACTIVATED, "Your account is deactivated. Ask your administrator."
        )


class NotFoundError(DomainError):
    status = HTTPStatus.NOT_FOUND

    def __init__(self, resource_name: str) -> None:
        super().__init__(ErrorCode.NOT_FOUND, f"{resource_name} not found")


class ConflictError(DomainError):
    status = HTTPStatus.CONFLICT


class ClientIdReusedError(ConflictError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.CLIENT_ID_REUSED, "This was already saved with other details")


class PayloadTooLargeError(DomainError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE

    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.PAYLOAD_TOO_LARGE, message)


class RateLimitedError(DomainError):
    status = HTTPStatus.TOO_MANY_REQUESTS

    def __init__(self, reason: str, retry_after: timedelta) -> None:
        minute_count = math.ceil(retry_after / timedelta(minutes=1))
        hour_count = math.ceil(retry_after / timedelta(hours=1))
        if hour_count > 1:
            delay = f"{hour_count} hours"
        elif minute_count > 1:
            delay = f"{minute_count} minutes"
        else:
            delay = "a minute"
        super().__init__(
            ErrorCode.RATE_LIMITED,
            f"{reason}. Try again in {delay}.",
            retry_after_seconds=math.ceil(retry_after.total_seconds()),
        )


class ServiceUnavailableError(DomainError):
    status = HTTPStatus.SERVICE_UNAVAILABLE

    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.SERVICE_UNAVAILABLE, message)
