"""Runs the server for development and for the browser tests."""

import logging
import os
import signal
from argparse import ArgumentParser
from contextlib import suppress
from pathlib import Path
from tempfile import TemporaryDirectory

import psycopg
from alembic import command
from flask import Flask
from werkzeug.serving import make_server

from dev.server.app import create_dev_app
from dev.server.databases import DATABASE_URL, create_database_if_missing, create_temporary_database
from dev.server.demo.seed import seed_demo_organisation
from dev.server.mailbox import Mailbox, run_smtp_server
from pegboard.migrations import create_alembic_config, upgrade_database

SERVER_PORT = int(os.environ.get("EXPO_PUBLIC_DEV_SERVER_PORT", "8000"))
METRO_PORT = os.environ.get("RCT_METRO_PORT", "8081")
MEDIA_DIRECTORY = Path(__file__).parents[2] / "build/dev-media"

OPENING_INSTRUCTIONS = f"""
Phone:    scan Expo's QR code, or open exp://<this computer's address>:{METRO_PORT} in Expo Go
Preview:  http://localhost:{METRO_PORT}
Sign in:  the tab on the right edge of the screen has test logins
"""


def seed_empty_database(app: Flask, database_url: str, mailbox: Mailbox) -> None:
    """Add the demo company. A marker table makes the next start redo an interrupted run."""
    with psycopg.connect(database_url, autocommit=True) as connection:
        if connection.execute(
            "SELECT 1 FROM pg_tables WHERE tablename = 'unfinished_seed'"
        ).fetchone():
            command.downgrade(create_alembic_config(database_url), "base")
            upgrade_database(database_url)
        elif connection.execute("SELECT 1 FROM organisations").fetchone():
            return
        print("Creating the demo company...", flush=True)
        connection.execute("CREATE TABLE IF NOT EXISTS unfinished_seed ()")
        seed_demo_organisation(app, mailbox)
        connection.execute("DROP TABLE unfinished_seed")
    mailbox.messages.clear()


def run_server(
    database_url: str, media_directory: Path, address: tuple[str, int], *, has_demo: bool
) -> None:
    upgrade_database(database_url)
    with run_smtp_server(Mailbox()) as mailbox:
        app = create_dev_app(database_url, media_directory, mailbox)
        server = make_server(*address, app, threaded=True)
        if has_demo:
            seed_empty_database(app, database_url, mailbox)
        mailbox.is_printing = True
        print(f"The Pegboard server is listening on port {server.port}.", flush=True)
        server.serve_forever()


def main() -> None:
    parser = ArgumentParser(description=__doc__)
    parser.add_argument("--demo", action="store_true", help="seed the database if it is empty")
    parser.add_argument(
        "--temporary", action="store_true", help="use a free loopback port and a throwaway database"
    )
    arguments = parser.parse_args()
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    signal.signal(signal.SIGTERM, signal.default_int_handler)

    if arguments.temporary:
        with create_temporary_database() as url, TemporaryDirectory() as directory:
            run_server(url, Path(directory), ("127.0.0.1", 0), has_demo=arguments.demo)
    else:
        create_database_if_missing(DATABASE_URL)
        print(OPENING_INSTRUCTIONS, flush=True)
        address = ("0.0.0.0", SERVER_PORT)  # noqa: S104 - A phone connects over the LAN.
        run_server(DATABASE_URL, MEDIA_DIRECTORY, address, has_demo=arguments.demo)


with suppress(KeyboardInterrupt):
    main()
