"""Queues an organisation's writes inside each worker.

This is for speed only: the organisation's row lock is what orders writes. With one write per
worker at that lock, the workers alternate, and each parses and answers requests while another
commits. A queued write also holds no database connection.
"""

from collections.abc import Iterator
from contextlib import contextmanager
from threading import Lock
from uuid import UUID

from pegboard.errors import ServiceUnavailableError

# Equal to the database's lock timeout.
_TIMEOUT_SECONDS = 10

_locks_by_org_id: dict[UUID, Lock] = {}


@contextmanager
def hold_write_lock(org_id: UUID, timeout_seconds: float = _TIMEOUT_SECONDS) -> Iterator[None]:
    lock = _locks_by_org_id.setdefault(org_id, Lock())
    if not lock.acquire(timeout=timeout_seconds):
        raise ServiceUnavailableError("The server is busy. Try again in a moment.")
    try:
        yield
    finally:
        lock.release()
