"""The production application without Redis, plus the routes of the dev panel."""

from pathlib import Path

from flask import Flask, Response, jsonify, request
from flask_cors import CORS
from pydantic import SecretStr

from dev.server.demo.catalogue import PEOPLE
from dev.server.mailbox import HOST, Mailbox
from pegboard.app import create_app
from pegboard.settings import Settings

PREVIEW_ORIGIN_PATTERN = r"^http://((\w+\.)?localhost|127\.0\.0\.1)(:\d+)?$"


def create_dev_app(database_url: str, media_directory: Path, mailbox: Mailbox) -> Flask:
    settings = Settings(
        database_url=database_url,
        redis_url="",
        secret_key=SecretStr("development-only-secret-key-0123456789"),
        media_directory=media_directory,
        mail_server=HOST,
        mail_port=mailbox.port,
        mail_use_tls=False,
        mail_username=None,
        mail_default_sender="Pegboard <pegboard@localhost>",
        org_creator_emails="*",
        auth_requests_per_hour=1_000_000,
    )
    app = create_app(
        settings,
        celery_config={"task_always_eager": True, "broker_url": "memory://"},
        socketio_options={"async_mode": "threading", "cors_allowed_origins": "*"},
    )
    CORS(app, origins=PREVIEW_ORIGIN_PATTERN, max_age=3600)

    @app.get("/dev/mails")
    def list_mails() -> Response:
        return jsonify(mailbox.list_mails(request.args.get("recipient")))

    @app.get("/dev/logins")
    def list_logins() -> Response:
        return jsonify([{**vars(person), "email": person.email} for person in PEOPLE])

    return app
