import psycopg
from sqlalchemy import Engine, create_engine, event, make_url
from sqlalchemy.exc import DisconnectionError

# Requests beyond this many wait for a connection, and answer 503 after the timeout.
_POOL_SIZE = 5
_POOL_TIMEOUT_SECONDS = 10

_SERVER_TIMEOUTS = (
    # Shorter than the app's request timeout, so that a waiting write is told to retry.
    "-c lock_timeout=10s -c statement_timeout=30s "
    # Releases the organisation's lock if the worker that holds it hangs or loses its network.
    "-c idle_in_transaction_session_timeout=30s"
)
# Without these, a database host that disappears blocks a request for many minutes.
_NETWORK_TIMEOUTS = {
    "connect_timeout": 10,
    "keepalives_idle": 10,
    "keepalives_interval": 5,
    "tcp_user_timeout": 30_000,
}


def create_database_engine(
    database_url: str, *, has_timeouts: bool = True, is_autocommit: bool = False
) -> Engine:
    """Create an engine for a plain `postgresql://` URL, whose connections return UTC times.

    Without `has_timeouts`, statements and transactions may take any time, as migrations need.
    """
    options = f"-c timezone=UTC {_SERVER_TIMEOUTS if has_timeouts else ''}"
    engine = create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        connect_args={"options": options, **_NETWORK_TIMEOUTS},
        isolation_level="AUTOCOMMIT" if is_autocommit else "READ COMMITTED",
        pool_size=_POOL_SIZE,
        max_overflow=0,
        pool_timeout=_POOL_TIMEOUT_SECONDS,
        hide_parameters=True,
    )
    event.listen(engine, "checkout", _reject_closed_connection)
    return engine


def _reject_closed_connection(connection: psycopg.Connection, *_pool_arguments: object) -> None:
    """Make the pool replace a connection that the server has closed, as it does in a restart.

    `pool_pre_ping` would add a round trip to every request.
    """
    try:
        # The first read takes the server's termination message, and the second finds EOF.
        connection.pgconn.consume_input()
        connection.pgconn.consume_input()
    except psycopg.OperationalError as error:
        raise DisconnectionError from error
