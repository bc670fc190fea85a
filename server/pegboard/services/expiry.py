"""Deletes data that no request can use any more, so that deleting it races with none."""

from datetime import UTC, datetime
from pathlib import Path

from sqlalchemy.orm import Session

from pegboard.services.auth.auth_rate_limit import delete_expired_request_counts
from pegboard.services.auth.sign_in_codes import delete_expired_sign_in_states
from pegboard.services.auth.tokens import delete_expired_tokens
from pegboard.services.media.photos import delete_expired_photos


def delete_expired_data(session: Session, media_directory: Path) -> None:
    now = datetime.now(UTC)
    delete_expired_request_counts(session, now)
    delete_expired_sign_in_states(session, now)
    delete_expired_tokens(session, now)
    delete_expired_photos(session, media_directory, now)
