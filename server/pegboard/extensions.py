"""Typed access to the resources of the current Flask application."""

from flask import Flask, current_app, g
from sqlalchemy.orm import Session

from pegboard.database import create_database_engine
from pegboard.settings import Settings


def init_resources(app: Flask, settings: Settings) -> None:
    app.extensions["settings"] = settings
    app.extensions["engine"] = create_database_engine(settings.database_url)
    app.teardown_appcontext(_close_session)


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings


def get_session() -> Session:
    """Return the application context's session; uncommitted work rolls back when it ends."""
    if "session" not in g:
        g.session = Session(current_app.extensions["engine"], expire_on_commit=False)
    session: Session = g.session
    return session


def _close_session(_error: BaseException | None) -> None:
    if "session" in g:
        g.pop("session").close()
