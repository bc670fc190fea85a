from datetime import UTC, datetime, timedelta

START_TIME = datetime(2026, 8, 3, 15, tzinfo=UTC)


def format_time(**offset):
    """Return the `clock` fixture's start time plus `timedelta(**offset)`, as the API writes it."""
    return (START_TIME + timedelta(**offset)).strftime("%Y-%m-%dT%H:%M:%SZ")
