"""Celery tasks, each of which runs in a Flask application context."""

import logging
from collections.abc import Iterable, Mapping
from typing import Any

from celery import Celery, Task, shared_task
from celery.schedules import crontab
from flask import Flask

from pegboard import smtp
from pegboard.extensions import get_session, get_settings
from pegboard.services import expiry
from pegboard.services.context import Mail
from pegboard.services.mail import digest

logger = logging.getLogger(__name__)

# Keeps sign-in codes out of the worker's log.
_MAIL_OPTIONS: dict[str, Any] = {"argsrepr": "(...)"}
_BEAT_SCHEDULE = {
    # Every time zone's offset is a multiple of 15 minutes.
    "digests": {"task": "send_digests", "schedule": crontab(minute="*/15")},
    "expiry": {"task": "delete_expired_data", "schedule": crontab(minute="*/15")},
}


def init_celery(app: Flask, config: Mapping[str, Any]) -> None:
    class FlaskTask(Task):  # type: ignore[type-arg]  # Task is generic only in its stubs.
        def __call__(self, *args: object, **kwargs: object) -> object:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, task_cls=FlaskTask)
    celery.conf.update(
        config,
        task_ignore_result=True,
        task_acks_late=True,
        beat_schedule=_BEAT_SCHEDULE,
    )
    celery.set_default()
    app.extensions["celery"] = celery


def enqueue_mails(mails: Iterable[Mail]) -> bool:
    """Hand mails to the worker. If the broker fails, log that, stop and return False."""
    try:
        for mail in mails:
            send_mail.apply_async((mail.recipient, mail.subject, mail.body), **_MAIL_OPTIONS)
    except Exception:
        logger.exception("Cannot enqueue mail")
        return False
    return True


# smtplib's errors derive from OSError. The delays double from 2 s to 10 min, about 5 h in all.
@shared_task(
    name="send_mail", autoretry_for=(OSError,), retry_backoff=2, retry_jitter=False, max_retries=40
)
def send_mail(recipient: str, subject: str, body: str) -> None:
    smtp.deliver_mail(recipient, subject, body)


@shared_task(name="send_digests")
def send_digests() -> None:
    digest.send_due_digests(get_session(), enqueue_mails)


@shared_task(name="delete_expired_data")
def delete_expired_data() -> None:
    expiry.delete_expired_data(get_session(), get_settings().media_directory)
