"""The hourly limit on `/auth` requests per IP address."""

from datetime import UTC, datetime, timedelta

from sqlalchemy import case, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from pegboard.errors import RateLimitedError
from pegboard.models import AuthRequestCount

_WINDOW = timedelta(hours=1)


def count_request(session: Session, ip_address: str, hourly_limit: int) -> None:
    """Commit one more request of `ip_address`, and refuse it if that exceeds `hourly_limit`."""
    now = datetime.now(UTC)
    is_expired = AuthRequestCount.window_ends_at <= now
    request_count, window_ends_at = session.execute(
        insert(AuthRequestCount)
        .values(ip_address=ip_address, window_ends_at=now + _WINDOW, request_count=1)
        .on_conflict_do_update(
            index_elements=[AuthRequestCount.ip_address],
            set_={
                "request_count": case((is_expired, 1), else_=AuthRequestCount.request_count + 1),
                "window_ends_at": case(
                    (is_expired, now + _WINDOW), else_=AuthRequestCount.window_ends_at
                ),
            },
        )
        .returning(AuthRequestCount.request_count, AuthRequestCount.window_ends_at)
    ).one()
    session.commit()
    if request_count > hourly_limit:
        raise RateLimitedError("Too many sign-in requests from this network", window_ends_at - now)


def delete_expired_request_counts(session: Session, now: datetime) -> None:
    session.execute(delete(AuthRequestCount).where(AuthRequestCount.window_ends_at <= now))
    session.commit()
