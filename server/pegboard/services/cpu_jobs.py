from collections.abc import Callable
from threading import Lock
from typing import TypeVar

from gevent import get_hub

from pegboard.errors import DomainError

ResultT = TypeVar("ResultT")

# One job at a time bounds a worker's memory, and ReportLab's fonts are not thread-safe.
_job_lock = Lock()


def run_cpu_job(job: Callable[[], ResultT]) -> ResultT:
    """Run `job` on a native thread, so that the event loop goes on serving requests and sockets.

    `job` must not use the database. The caller may wait for other jobs, so it holds no transaction.
    """

    def capture_refusal() -> ResultT | DomainError:
        # gevent prints a traceback for every exception that leaves a thread.
        try:
            return job()
        except DomainError as error:
            return error

    with _job_lock:
        outcome = get_hub().threadpool.apply(capture_refusal)
    if isinstance(outcome, DomainError):
        raise outcome
    return outcome
