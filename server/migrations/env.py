"""Migrates DATABASE_URL, or the URL that a caller puts in `config.attributes["database_url"]`."""

from alembic import context

from pegboard.database import create_database_engine
from pegboard.models import Base
from pegboard.settings import DatabaseSettings, load_settings

database_url = context.config.attributes.get("database_url")
engine = create_database_engine(
    database_url or load_settings(DatabaseSettings).database_url, has_timeouts=False
)
with engine.connect() as connection:
    context.configure(connection, target_metadata=Base.metadata, compare_server_default=True)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
