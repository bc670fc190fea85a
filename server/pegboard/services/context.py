"""The values that services take and produce: the acting user, the current write and mail."""

from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, update
from sqlalchemy.orm import Session

from pegboard.errors import AdminRequiredError
from pegboard.models import Organisation, Role

# An earlier time comes from a reset clock that was set again before the action was sent.
_EARLIEST_ACTION_TIME = datetime(2020, 1, 1, tzinfo=UTC)

_INCREMENT_REVISION = (
    update(Organisation)
    .where(Organisation.id == bindparam("org_id"))
    .values(revision=Organisation.revision + 1)
    .returning(Organisation.revision)
)


@dataclass(frozen=True)
class ActingUser:
    id: UUID
    org_id: UUID
    display_name: str
    role: Role

    @property
    def is_admin(self) -> bool:
        return self.role is Role.ADMIN

    def require_admin(self) -> None:
        if not self.is_admin:
            raise AdminRequiredError

    def can_read_ticket(self, reporter_id: UUID) -> bool:
        return self.is_admin or self.id == reporter_id


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    body: str


# Hands mails to the worker and returns whether that succeeded.
MailEnqueuer = Callable[[list[Mail]], bool]


@dataclass(kw_only=True)
class WriteContext:
    """One write, which holds its organisation's lock until it commits."""

    session: Session
    user: ActingUser
    client_id: UUID
    revision: int
    now: datetime
    clock_skew: timedelta = timedelta()
    event_count: int = 0

    # Side effects, which run only after the commit.
    mails: list[Mail] = field(default_factory=list)
    socket_ids_to_close: list[str] = field(default_factory=list)
    should_broadcast: bool = True

    def correct_time(self, device_time: datetime | None) -> datetime:
        """Convert a time on the device's clock to the server's; now, if that is implausible."""
        if device_time is None:
            return self.now
        corrected_time = device_time + self.clock_skew
        return corrected_time if _EARLIEST_ACTION_TIME <= corrected_time <= self.now else self.now


def increment_revision(session: Session, org_id: UUID) -> int:
    """Lock the organisation until the transaction ends, and return its new revision.

    A plain UPDATE, because FOR UPDATE would deadlock with foreign-key checks on this row.
    """
    return session.connection().execute(_INCREMENT_REVISION, {"org_id": org_id}).scalar_one()
