"""A local SMTP server that keeps each mail in memory and delivers none."""

import re
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.server.processes import find_free_port

HOST = "127.0.0.1"


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    body: str
    code: str | None


class Mailbox:
    def __init__(self, port: int) -> None:
        self.port = port
        self.mails: list[Mail] = []
        self.is_printing = False

    def list_mails(self, recipient: str | None) -> list[Mail]:
        """Return the mails to `recipient`, or all of them, newest first."""
        return [mail for mail in reversed(self.mails) if recipient in {None, mail.recipient}]

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802 (aiosmtpd's hook name)
        mail = parse_mail(envelope)
        self.mails.append(mail)
        if self.is_printing:
            print(f"\nMail to {mail.recipient}: {mail.subject}\n{mail.body}", flush=True)
        return "250 OK"


def parse_mail(envelope: Envelope) -> Mail:
    message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
    text_part = message.get_body(("plain",))
    body = text_part.get_content().replace("\r\n", "\n") if text_part else ""
    code_match = re.search(r"(?<!\S)\d{6}\b", body)
    return Mail(
        envelope.rcpt_tos[0], str(message["Subject"]), body, code_match[0] if code_match else None
    )


@contextmanager
def run_mailbox(port: int | None = None) -> Iterator[Mailbox]:
    # Controller connects to its own port to test it, and so cannot be given port 0.
    mailbox = Mailbox(port or find_free_port())
    controller = Controller(mailbox, hostname=HOST, port=mailbox.port, server_hostname="localhost")
    controller.start()
    try:
        yield mailbox
    finally:
        controller.stop()
