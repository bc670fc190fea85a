import dev.server.mailbox


class Mailbox(dev.server.mailbox.Mailbox):
    """Accepts a message only after sending all the SMTP replies in `refusals`."""

    def __init__(self, port=None):
        super().__init__(port)
        self.refusals = []

    def clear(self):
        self.messages = []
        self.refusals = []

    @property
    def recipients(self):
        return [message["To"] for message in self.messages]

    def get_body(self, recipient):
        """Return the text of the latest message to `recipient`."""
        return self.list_mails(recipient)[0].body

    def get_code(self, recipient):
        return self.list_mails(recipient)[0].code

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802 - aiosmtpd's hook name.
        if self.refusals:
            return self.refusals.pop()
        envelope.rcpt_tos.append(address)
        return "250 OK"
