"""One-time sign-in codes and the limits on them. Each public function commits."""

import hmac
import secrets
from datetime import UTC, datetime, timedelta

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from pegboard.errors import BadRequestError, ErrorCode, RateLimitedError, ServiceUnavailableError
from pegboard.models import SignInState
from pegboard.services.context import Mail, MailEnqueuer
from pegboard.settings import Settings

_CODE_LIFETIME_MINUTES = 10
CODE_LIFETIME = timedelta(minutes=_CODE_LIFETIME_MINUTES)
_MAX_UNUSED_CODES = 5
_UNUSED_CODE_WINDOW = timedelta(hours=1)
_MAX_CONSECUTIVE_FAILURES = 5
_LOCK_DURATION = timedelta(minutes=15)
# Five tries every 15 minutes alone would allow 480 guesses a day.
_MAX_FAILURES = 20
_FAILURE_WINDOW = timedelta(days=1)


def issue_code(
    session: Session, settings: Settings, email: str, enqueue_mails: MailEnqueuer
) -> None:
    """Replace the address's code. If its mail cannot be enqueued, nothing changes or counts."""
    now = datetime.now(UTC)
    state = _lock_state(session, email, now)
    recent_times = [time for time in state.unused_code_times if now - time < _UNUSED_CODE_WINDOW]
    if len(recent_times) >= _MAX_UNUSED_CODES:
        raise RateLimitedError(
            "Too many codes requested", recent_times[0] + _UNUSED_CODE_WINDOW - now
        )

    code = f"{secrets.randbelow(1_000_000):06}"
    state.code_hash = _hash_code(settings, email, code)
    state.unused_code_times = [*recent_times, now]
    if not enqueue_mails([_compose_mail(email, code)]):
        raise ServiceUnavailableError("The code could not be sent. Try again in a moment.")
    session.commit()


def consume_code(session: Session, settings: Settings, email: str, code: str) -> None:
    """Consume the address's code, or commit a failure and raise."""
    now = datetime.now(UTC)
    state = _lock_state(session, email, now)
    is_valid = (
        state.code_hash is not None
        and now - state.unused_code_times[-1] < CODE_LIFETIME
        and hmac.compare_digest(state.code_hash, _hash_code(settings, email, code))
    )
    if not is_valid:
        _count_failure(state, now)
        session.commit()
        raise BadRequestError(ErrorCode.INVALID_CODE, "That code is wrong or has expired")

    state.code_hash = None
    state.unused_code_times = state.unused_code_times[:-1]
    state.consecutive_failure_count = 0
    session.commit()


def unlock_email(session: Session, email: str) -> None:
    """Reset every limit of the address, and invalidate its code."""
    session.execute(delete(SignInState).filter_by(email=email))
    session.commit()


def delete_expired_sign_in_states(session: Session, now: datetime) -> None:
    """Delete each state that is older than the longest of its limits."""
    session.execute(delete(SignInState).where(SignInState.updated_at < now - _FAILURE_WINDOW))
    session.commit()


def _lock_state(session: Session, email: str, now: datetime) -> SignInState:
    """Take the row lock that serialises attempts, and refuse an address that is locked out."""
    state = session.scalars(
        insert(SignInState)
        .values(email=email, updated_at=now)
        .on_conflict_do_update(index_elements=[SignInState.email], set_={"updated_at": now})
        .returning(SignInState)
    ).one()
    if state.locked_until and state.locked_until > now:
        raise RateLimitedError("Too many wrong codes", state.locked_until - now)
    return state


def _count_failure(state: SignInState, now: datetime) -> None:
    recent_times = [time for time in state.failure_times if now - time < _FAILURE_WINDOW]
    state.failure_times = [*recent_times, now]
    state.consecutive_failure_count += 1
    if state.consecutive_failure_count >= _MAX_CONSECUTIVE_FAILURES:
        state.consecutive_failure_count = 0
        state.locked_until = now + _LOCK_DURATION
    if len(state.failure_times) >= _MAX_FAILURES:
        state.locked_until = max(state.failure_times[0] + _FAILURE_WINDOW, now + _LOCK_DURATION)


def _hash_code(settings: Settings, email: str, code: str) -> bytes:
    """Use a keyed hash, since a plain hash of six digits can be brute-forced."""
    key = settings.secret_key.get_secret_value().encode()
    return hmac.digest(key, f"{email} {code}".encode(), "sha256")


def _compose_mail(email: str, code: str) -> Mail:
    return Mail(
        recipient=email,
        subject=f"{code} is your Pegboard sign-in code",
        body=(
            f"Your Pegboard sign-in code is {code}.\n\n"
            f"It works once and expires in {_CODE_LIFETIME_MINUTES} minutes. "
            "If you did not ask for it, you can ignore this email."
        ),
    )
