from datetime import datetime, time, timedelta

import time_machine

# Every scripted event of the last day happens before this hour, so none lies in the future.
LAST_DAY_END_HOUR = 10


def get_local_time(days_ago: int, time_of_day: str) -> datetime:
    day = datetime.now().astimezone() - timedelta(days=days_ago, hours=LAST_DAY_END_HOUR)
    return datetime.combine(day, time.fromisoformat(time_of_day)).astimezone()


def set_clock(days_ago: int, time_of_day: str) -> time_machine.travel:
    """Set the whole process's clock for a `with` block, so that the server dates its own rows."""
    return time_machine.travel(get_local_time(days_ago, time_of_day).timestamp())
