from contextlib import ExitStack

import pytest
from sqlalchemy import func, select

from tests.support.actions import check_out
from tests.support.databases import terminate_other_connections


@pytest.fixture
def exhaust_pool():
    with ExitStack() as stack:

        def take_connections(engine):
            for _ in range(engine.pool.size()):
                stack.enter_context(engine.connect())

        yield take_connections


def test_write_does_not_wait_behind_reads(app, employee, tool, exhaust_pool):
    exhaust_pool(app.extensions["read_engine"])

    assert check_out(employee, tool).status_code == 200


def test_read_does_not_wait_behind_writes(engine, employee, exhaust_pool):
    exhaust_pool(engine)

    assert employee.get("/tools").status_code == 200


@pytest.mark.parametrize("name", ["statement_timeout", "idle_in_transaction_session_timeout"])
def test_connection_has_a_30_second_timeout(engine, name):
    with engine.connect() as connection:
        assert connection.scalar(select(func.current_setting(name))) == "30s"


def test_read_succeeds_after_the_database_closed_its_idle_connections(admin, engine):
    admin.get("/me")
    terminate_other_connections(engine)

    assert admin.get("/me").status_code == 200
