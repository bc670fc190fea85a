from contextlib import contextmanager

from sqlalchemy import delete, text

from dev.server.databases import create_temporary_database
from pegboard.migrations import upgrade_database
from pegboard.models import Base


@contextmanager
def create_migrated_database():
    """Yield the URL of a temporary database on the server that DATABASE_URL names."""
    with create_temporary_database() as database_url:
        upgrade_database(database_url)
        yield database_url


def delete_all_rows(engine):
    with engine.begin() as connection:
        connection.execute(text("ALTER TABLE events DISABLE TRIGGER events_append_only"))
        for table in reversed(Base.metadata.sorted_tables):
            connection.execute(delete(table))
        connection.execute(text("ALTER TABLE events ENABLE TRIGGER events_append_only"))


def terminate_other_connections(engine):
    """End every other connection to the database of `engine`, and wait for each to exit."""
    with engine.connect() as connection:
        connection.execute(
            text("""
                SELECT pg_terminate_backend(pid, timeout => 10000) FROM pg_stat_activity
                WHERE datname = current_database() AND pid <> pg_backend_pid()
                    AND backend_type = 'client backend'
            """)
        )
