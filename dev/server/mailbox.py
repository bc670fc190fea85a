"""A local SMTP server that keeps each mail in memory and delivers none."""

import re
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from email import message_from_bytes, policy
from email.message import EmailMessage
from typing import Any

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.server.processes import WAIT_TIMEOUT_SECONDS, find_free_port

HOST = "127.0.0.1"


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    body: str
    code: str | None


class Mailbox:
    def __init__(self, port: int | None = None) -> None:
        # Controller connects to its own port to test it, and so cannot be given port 0.
        self.port = port or find_free_port()
        self.messages: list[EmailMessage] = []
        self.is_printing = False

    def list_mails(self, recipient: str | None) -> list[Mail]:
        """Return the mails to `recipient`, or all of them, newest first."""
        messages = reversed(self.messages)
        return [_parse_mail(message) for message in messages if recipient in {None, message["To"]}]

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802 - aiosmtpd's hook name.
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        self.messages.append(message)
        if self.is_printing:
            mail = _parse_mail(message)
            print(f"\nMail to {mail.recipient}: {mail.subject}\n{mail.body}", flush=True)
        return "250 OK"


@contextmanager
def run_smtp_server(mailbox: Mailbox, **options: Any) -> Iterator[Mailbox]:  # noqa: ANN401 - Passed through.
    controller = Controller(
        mailbox,
        hostname=HOST,
        port=mailbox.port,
        server_hostname="localhost",
        ready_timeout=WAIT_TIMEOUT_SECONDS,
        **options,
    )
    controller.start()
    try:
        yield mailbox
    finally:
        controller.stop()


def _parse_mail(message: EmailMessage) -> Mail:
    body = message.get_content().replace("\r\n", "\n")
    code_match = re.search(r"(?<!\S)\d{6}\b", body)
    code = code_match[0] if code_match else None
    return Mail(str(message["To"]), str(message["Subject"]), body, code)
