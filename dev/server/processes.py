"""Child processes that can be stopped and started again, each with a log file."""

import socket
import subprocess
import time
from collections.abc import Callable, Mapping, Sequence
from contextlib import suppress
from pathlib import Path
from typing import TypeVar

import psutil

ResultT = TypeVar("ResultT")

# Only a failing wait reaches this timeout, so it is long enough for a very busy machine.
WAIT_TIMEOUT_SECONDS = 120
_POLL_INTERVAL_SECONDS = 0.05


class ChildProcess:
    def __init__(
        self,
        command: Sequence[str],
        log_path: Path,
        environment: Mapping[str, str],
        inherited_descriptors: Sequence[int] = (),
    ) -> None:
        self._command = command
        self._log_path = log_path
        self._environment = environment
        self._inherited_descriptors = inherited_descriptors
        self._process: psutil.Popen | None = None
        self.clear_log()

    @property
    def process(self) -> psutil.Process:
        if self._process is None:
            raise RuntimeError(f"{self._log_path.stem} is not running")
        return self._process

    def start(self) -> None:
        with self._log_path.open("ab") as log_file:
            self._process = psutil.Popen(
                self._command,
                cwd=self._log_path.parent,
                env=self._environment,
                pass_fds=self._inherited_descriptors,
                stdout=log_file,
                stderr=subprocess.STDOUT,
            )

    def kill(self) -> None:
        """Kill the process and its children, if it is running."""
        if self._process is None:
            return
        # Suspended first, so that it cannot replace a child that is killed.
        self._process.suspend()
        for process in [*self._process.children(recursive=True), self._process]:
            with suppress(psutil.NoSuchProcess):
                process.kill()
        self._process.wait()
        self._process = None

    def read_log(self) -> str:
        return self._log_path.read_text(errors="replace")

    def clear_log(self) -> None:
        self._log_path.write_text("")


def wait_until(get_result: Callable[[], ResultT], description: str) -> ResultT:
    """Return the first truthy result."""
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"Waited {WAIT_TIMEOUT_SECONDS} s for {description}")
        time.sleep(_POLL_INTERVAL_SECONDS)
    return result


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port: int = listener.getsockname()[1]
    return port
