"""Runs blocking work outside gevent's event loop."""

from collections.abc import Callable
from contextvars import copy_context
from threading import Lock
from typing import TypeVar

from gevent import get_hub

from pegboard.errors import DomainError

ResultT = TypeVar("ResultT")

# One job at a time bounds a worker's memory, and ReportLab's fonts are not thread-safe.
_job_lock = Lock()


def run_cpu_job(job: Callable[[], ResultT]) -> ResultT:
    """Run a long job by `run_in_thread`, after this worker's earlier ones."""
    with _job_lock:
        return run_in_thread(job)


def run_in_thread(job: Callable[[], ResultT]) -> ResultT:
    """Run `job` on a native thread, so that the event loop goes on serving requests and sockets.

    `job` must not use the database. The caller may wait for other jobs, so it holds no transaction.
    """

    def capture_refusal() -> ResultT | DomainError:
        # gevent prints a traceback for every exception that leaves a thread.
        try:
            return job()
        except DomainError as error:
            return error

    # The context gives the job's log lines their request id.
    context = copy_context()
    outcome = get_hub().threadpool.apply(lambda: context.run(capture_refusal))
    if isinstance(outcome, DomainError):
        raise outcome
    return outcome
