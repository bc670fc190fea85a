import pytest
from sqlalchemy import text, update
from sqlalchemy.exc import IntegrityError

from pegboard.models import Tool

pytestmark = pytest.mark.usefixtures("held_tool")


@pytest.mark.parametrize(
    "statement", ["UPDATE events SET note = 'edited'", "DELETE FROM events", "TRUNCATE events"]
)
def test_events_are_append_only(engine, statement):
    with engine.connect() as connection, pytest.raises(IntegrityError, match="append-only"):
        connection.execute(text(statement))


@pytest.mark.parametrize(
    ("columns", "constraint_name"),
    [
        ({"status": "available"}, "status_matches_holder"),
        ({"status": "retired"}, "status_matches_holder"),
        ({"checkout_id": None}, "loan_is_complete"),
        ({"offer_id": Tool.id}, "offer_is_complete"),
    ],
)
def test_held_tool_cannot_be_made_inconsistent(engine, columns, constraint_name):
    with engine.connect() as connection, pytest.raises(IntegrityError, match=constraint_name):
        connection.execute(update(Tool).values(columns))
