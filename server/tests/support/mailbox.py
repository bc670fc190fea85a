import email.policy
import re
from contextlib import contextmanager
from email import message_from_bytes

from aiosmtpd.controller import Controller

from dev.server.processes import WAIT_TIMEOUT_SECONDS


class Mailbox:
    """An aiosmtpd handler that keeps each message, after using up the replies in `refusals`."""

    def __init__(self, port):
        self.port = port
        self.clear()

    def clear(self):
        self.messages = []
        self.refusals = []

    @property
    def recipients(self):
        return [message["To"] for message in self.messages]

    def get_body(self, recipient):
        """Return the text of the latest message to `recipient`."""
        messages = [message for message in self.messages if message["To"] == recipient]
        return messages[-1].get_content()

    def get_code(self, recipient):
        return re.search(r"\d{6}", self.get_body(recipient)).group()

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802 - aiosmtpd's hook name.
        if self.refusals:
            return self.refusals.pop()
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 - aiosmtpd's hook name.
        self.messages.append(message_from_bytes(envelope.content, policy=email.policy.default))
        return "250 OK"


@contextmanager
def run_smtp_server(mailbox, **options):
    controller = Controller(
        mailbox,
        hostname="127.0.0.1",
        port=mailbox.port,
        ready_timeout=WAIT_TIMEOUT_SECONDS,
        **options,
    )
    controller.start()
    try:
        yield mailbox
    finally:
        controller.stop()
