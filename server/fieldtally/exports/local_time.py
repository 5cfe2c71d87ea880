"""Local times in SQL, by the rules of `zoneinfo`.

PostgreSQL's own zone database may be older, or lack names that phones report (Asia/Calcutta).
"""

from bisect import bisect_left
from datetime import datetime, timedelta
from functools import cache
from itertools import pairwise
from zoneinfo import ZoneInfo

from sqlalchemy import ARRAY, ColumnElement, DateTime, Interval, SQLColumnExpression, func, literal
from sqlalchemy.sql.expression import Grouping

from fieldtally.core.schemas import MAX_INSTANT, MIN_INSTANT

DAY_MINUTES = 24 * 60


@cache
def list_offset_changes(time_zone: str) -> dict[datetime, timedelta | None]:
    """Map `MIN_INSTANT`, and each later instant at which the UTC offset changes, to the offset."""
    zone = ZoneInfo(time_zone)

    def get_instant(minute: int) -> datetime:
        return MIN_INSTANT + timedelta(minutes=minute)

    def get_offset(minute: int) -> timedelta | None:
        return get_instant(minute).astimezone(zone).utcoffset()

    def find_change(minutes: range) -> int:
        offset = get_offset(minutes.start)
        return minutes.start + bisect_left(minutes, True, key=lambda m: get_offset(m) != offset)

    day_starts = range(0, (MAX_INSTANT - MIN_INSTANT).days * DAY_MINUTES + 1, DAY_MINUTES)
    offsets = {minute: get_offset(minute) for minute in day_starts}
    changes = [
        find_change(range(start, end))
        for start, end in pairwise(day_starts)
        if offsets[start] != offsets[end]
    ]
    return {get_instant(minute): get_offset(minute) for minute in [0, *changes]}


def format_local_time(
    instant: SQLColumnExpression[datetime | None], time_zone: str
) -> ColumnElement[str]:
    """Format as `2025-03-10 23:30`, which spreadsheets parse in every locale."""
    changes = list_offset_changes(time_zone)
    position = func.width_bucket(instant, literal(list(changes), ARRAY(DateTime(timezone=True))))
    offset = Grouping(literal(list(changes.values()), ARRAY(Interval)))[position]
    # The connection's time zone is UTC.
    return func.to_char(instant + offset, "YYYY-MM-DD HH24:MI")
