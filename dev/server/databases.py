"""Creates and drops databases on the PostgreSQL server that DATABASE_URL names."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from psycopg.sql import SQL, Identifier
from sqlalchemy import make_url

DATABASE_URL = os.environ.get("DATABASE_URL") or "postgresql:///pegboard_dev"

# A cluster that was initialised in the C locale defaults to SQL_ASCII.
_CREATE_DATABASE = SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")


def connect_to_server(database_url: str) -> psycopg.Connection:
    try:
        return psycopg.connect(database_url, dbname="postgres", autocommit=True, connect_timeout=5)
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        raise SystemExit(
            f"Cannot reach PostgreSQL. Start it or set DATABASE_URL. ({reason})"
        ) from None


def create_database_if_missing(database_url: str) -> None:
    with connect_to_server(database_url) as connection:
        name = make_url(database_url).database or connection.info.user
        if not connection.execute(
            "SELECT 1 FROM pg_database WHERE datname = %s", [name]
        ).fetchone():
            connection.execute(_CREATE_DATABASE.format(Identifier(name)))


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, uniquely named database."""
    name = f"pegboard_test_{uuid4().hex}"
    temporary_url = make_url(DATABASE_URL).set(database=name).render_as_string(hide_password=False)
    create_database_if_missing(temporary_url)
    try:
        yield temporary_url
    finally:
        with connect_to_server(DATABASE_URL) as connection:
            connection.execute(SQL("DROP DATABASE {} WITH (FORCE)").format(Identifier(name)))
