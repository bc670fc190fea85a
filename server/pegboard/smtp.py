import logging
import smtplib
import ssl

import flask_mail
from flask import Flask, current_app

from pegboard.extensions import get_settings
from pegboard.settings import Settings

logger = logging.getLogger(__name__)

_TIMEOUT_SECONDS = 15
_FIRST_PERMANENT_FAILURE_CODE = 500


class _Connection(flask_mail.Connection):
    """Adds the timeout and certificate check that Flask-Mail's own connection lacks."""

    def configure_host(self) -> smtplib.SMTP:
        settings = get_settings()
        host = smtplib.SMTP(settings.mail_server, settings.mail_port, timeout=_TIMEOUT_SECONDS)
        if settings.mail_use_tls:
            host.starttls(context=ssl.create_default_context())
        if settings.mail_username and settings.mail_password:
            host.login(settings.mail_username, settings.mail_password.get_secret_value())
        return host


def init_mail(app: Flask, settings: Settings) -> None:
    app.config.update(MAIL_DEFAULT_SENDER=settings.mail_default_sender, MAIL_SUPPRESS_SEND=False)
    flask_mail.Mail(app)


def deliver_mail(recipient: str, subject: str, body: str) -> None:
    """Send one mail. Raises OSError, except when the recipient is permanently refused."""
    # A mail client would decode `=?...?=` in a user's text as an RFC 2047 encoded word.
    plain_subject = subject.replace("=?", "= ?")
    try:
        with _Connection(current_app.extensions["mail"]) as connection:
            connection.send(flask_mail.Message(plain_subject, recipients=[recipient], body=body))
    except smtplib.SMTPRecipientsRefused as error:
        ((reply_code, _reply_text),) = error.recipients.values()
        if reply_code < _FIRST_PERMANENT_FAILURE_CODE:
            raise
        logger.warning("MAIL_SERVER refused the recipient %s with %d", recipient, reply_code)
