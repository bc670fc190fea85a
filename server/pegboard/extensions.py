"""Typed access to the resources of the current Flask application."""

from flask import Flask, current_app, g, has_request_context, request
from sqlalchemy import Engine
from sqlalchemy.orm import Session

from pegboard.database import create_database_engine
from pegboard.settings import Settings


def init_resources(app: Flask, settings: Settings) -> None:
    app.extensions["settings"] = settings
    app.extensions["engine"] = create_database_engine(settings.database_url)
    app.extensions["read_engine"] = create_database_engine(
        settings.database_url, is_autocommit=True
    )
    app.teardown_appcontext(_close_session)


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings


def is_read_request() -> bool:
    return has_request_context() and request.method == "GET"


def get_engine() -> Engine:
    """Give reads their own pool, so that concurrent reads cannot starve the writes.

    Its connections open no transactions, which saves two round trips a request.
    """
    engine: Engine = current_app.extensions["read_engine" if is_read_request() else "engine"]
    return engine


def get_session() -> Session:
    """Return the application context's session; uncommitted work rolls back when it ends."""
    if "session" not in g:
        g.session = Session(get_engine(), expire_on_commit=False)
    session: Session = g.session
    return session


def _close_session(_error: BaseException | None) -> None:
    if "session" in g:
        g.pop("session").close()
