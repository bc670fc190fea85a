"""Clients that lend and return tools in a loop, and retry each write as the app does."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from threading import Event

import requests

from dev.server.processes import wait_until
from tests.support.actions import check_out, force_check_in
from tests.support.api_client import create_id, expect_success
from tests.support.factories import create_tool

CLIENT_COUNT = 6


class WriteLoad:
    def __init__(self, admin):
        self.admin = admin
        self.acknowledged_ids = []
        self.failure_count = 0
        self.stop_signal = Event()
        self.futures = []

    def run_client(self, tool):
        while not self.stop_signal.is_set():
            self._send_until_acknowledged(check_out, tool)
            self._send_until_acknowledged(force_check_in, tool, is_back=True)

    def wait_for_writes(self):
        """Wait until more writes are acknowledged than can be in flight now."""
        expected_count = len(self.acknowledged_ids) + 2 * CLIENT_COUNT
        wait_until(lambda: self._count_writes() >= expected_count, "acknowledged writes")

    def list_stored_ids(self):
        events = self.admin.list_all("/events", limit=200)
        return [event["client_id"] for event in events if event["type"] != "tool_created"]

    def _count_writes(self):
        for future in self.futures:
            if future.done():
                future.result()
        return len(self.acknowledged_ids)

    def _send_until_acknowledged(self, send_action, tool, **body):
        client_id = create_id()

        def try_write():
            try:
                response = send_action(self.admin, tool, client_id=client_id, **body)
            except (requests.ConnectionError, requests.exceptions.ChunkedEncodingError):
                response = None
            if response is None or response.status_code == 503:
                self.failure_count += 1
                return None
            return expect_success(response)

        wait_until(try_write, f"the write {client_id}")
        self.acknowledged_ids.append(client_id)


@contextmanager
def run_write_load(admin):
    """Keep writing during the block. Any answer but 200 or 503 fails the test."""
    load = WriteLoad(admin)
    tools = [create_tool(admin) for _ in range(CLIENT_COUNT)]
    with ThreadPoolExecutor(CLIENT_COUNT) as executor:
        load.futures = [executor.submit(load.run_client, tool) for tool in tools]
        try:
            load.wait_for_writes()
            yield load
        finally:
            load.stop_signal.set()
    for future in load.futures:
        future.result()
