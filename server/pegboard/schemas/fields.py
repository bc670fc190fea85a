"""Validated field types that several requests share."""

import unicodedata
from datetime import UTC, datetime
from typing import Annotated

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, AwareDatetime, BeforeValidator, Field, StringConstraints

MAX_PHOTO_COUNT = 3
# A phone whose clock was reset reports 1970, which clock correction can still repair.
_MIN_INSTANT = datetime(1969, 1, 1, tzinfo=UTC)
_MAX_INSTANT = datetime(2200, 1, 1, tzinfo=UTC)


def _reject_nul(text: str) -> str:
    if "\0" in text:
        raise ValueError("Text must not contain a NUL character")
    return text


def _normalise_line(value: object) -> object:
    """Compose accents and replace line breaks with spaces, before trimming and length checks."""
    if not isinstance(value, str):
        return value
    return unicodedata.normalize("NFC", " ".join(_reject_nul(value).splitlines()))


def normalise_email(text: str) -> str:
    """Return the lower-case address of `name@example.com` or `Name <name@example.com>`."""
    try:
        # test_environment skips DNS look-ups and admits the `.test` domains of staging servers.
        address = validate_email(
            text, allow_display_name=True, allow_smtputf8=False, test_environment=True
        )
    except EmailNotValidError as error:
        raise ValueError("Enter a valid email address") from error
    # Flask-Mail's own encoding would deliver mail for straße.de to strasse.de.
    return f"{address.local_part}@{address.ascii_domain}".lower()


def _convert_to_utc(instant: datetime) -> datetime:
    if not _MIN_INSTANT <= instant < _MAX_INSTANT:
        raise ValueError(f"Time must be between {_MIN_INSTANT.year} and {_MAX_INSTANT.year}")
    return instant.astimezone(UTC)


def limit_length(min_length: int, max_length: int) -> StringConstraints:
    """Trim the text, then bound its length in characters."""
    return StringConstraints(strip_whitespace=True, min_length=min_length, max_length=max_length)


NO_NUL = AfterValidator(_reject_nul)
SINGLE_LINE = BeforeValidator(_normalise_line)
EMPTY_AS_NONE = AfterValidator(lambda text: text or None)

Email = Annotated[str, limit_length(1, 254), AfterValidator(normalise_email)]
Instant = Annotated[AwareDatetime, AfterValidator(_convert_to_utc)]
Note = Annotated[str, limit_length(1, 500), NO_NUL]
OptionalNote = Annotated[Annotated[str, limit_length(0, 500), NO_NUL] | None, EMPTY_AS_NONE]
PhotoKey = Annotated[str, Field(pattern=r"^[\w.-]{1,64}$")]
PhotoKeys = Annotated[
    list[PhotoKey],
    Field(max_length=MAX_PHOTO_COUNT),
    AfterValidator(lambda keys: list(dict.fromkeys(keys))),
]
