import os
from contextlib import contextmanager
from uuid import uuid4

from sqlalchemy import delete, make_url, text

from pegboard.database import create_database_engine
from pegboard.migrations import upgrade_database
from pegboard.models import Base


@contextmanager
def create_temporary_database():
    """Yield the URL of a new, migrated database on the server that DATABASE_URL names."""
    server_url = make_url(os.environ.get("DATABASE_URL") or "postgresql://")
    name = f"pegboard_test_{uuid4().hex}"
    _execute_on_server(server_url, f"CREATE DATABASE {name} TEMPLATE template0 ENCODING 'UTF8'")
    try:
        database_url = _render_url(server_url, name)
        upgrade_database(database_url)
        yield database_url
    finally:
        _execute_on_server(server_url, f"DROP DATABASE {name} WITH (FORCE)")


def delete_all_rows(engine):
    with engine.begin() as connection:
        connection.execute(text("ALTER TABLE events DISABLE TRIGGER events_append_only"))
        for table in reversed(Base.metadata.sorted_tables):
            connection.execute(delete(table))
        connection.execute(text("ALTER TABLE events ENABLE TRIGGER events_append_only"))


def _render_url(server_url, database_name):
    return server_url.set(database=database_name).render_as_string(hide_password=False)


def _execute_on_server(server_url, statement):
    engine = create_database_engine(_render_url(server_url, "postgres"), has_timeouts=False)
    with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        connection.execute(text(statement))
    engine.dispose()
