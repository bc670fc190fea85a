import json
from pathlib import Path

from alembic import command
from sqlalchemy import CheckConstraint, Enum, inspect

from pegboard.migrations import create_alembic_config
from pegboard.models import Base
from pegboard.openapi import generate_openapi_json
from tests.support.databases import create_migrated_database


def test_openapi_file_matches_the_routes():
    committed_json = (Path(__file__).parents[1] / "openapi.json").read_text()

    is_current = json.loads(committed_json) == json.loads(generate_openapi_json())

    assert is_current, "openapi.json is out of date; run `npm run generate:api`"


def test_migrations_match_the_models(settings):
    # Raises if autogenerate finds a difference.
    command.check(create_alembic_config(settings.database_url))


def test_enum_types_match_the_models(engine):
    column_types = [
        column.type for table in Base.metadata.sorted_tables for column in table.columns
    ]
    expected = {item.name: item.enums for item in column_types if isinstance(item, Enum)}

    assert {item["name"]: item["labels"] for item in inspect(engine).get_enums()} == expected


def test_check_constraints_match_the_models(engine):
    constraints = [item for table in Base.metadata.sorted_tables for item in table.constraints]
    expected = {item.name for item in constraints if isinstance(item, CheckConstraint)}

    tables = inspect(engine).get_multi_check_constraints().values()
    assert {item["name"] for table in tables for item in table} == expected


def test_migrations_can_be_reverted_and_reapplied():
    with create_migrated_database() as database_url:
        config = create_alembic_config(database_url)

        command.downgrade(config, "base")
        command.upgrade(config, "head")

        command.check(config)
