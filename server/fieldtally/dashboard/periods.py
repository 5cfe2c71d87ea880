"""Reporting periods, as whole calendar days in the manager's time zone."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from enum import StrEnum

from sqlalchemy import ColumnElement, SQLColumnExpression, and_

from fieldtally.core.time import get_day_start

ONE_DAY = timedelta(days=1)


class PeriodName(StrEnum):
    LAST_7_DAYS = "last_7_days"
    LAST_30_DAYS = "last_30_days"
    LAST_90_DAYS = "last_90_days"
    THIS_MONTH = "this_month"
    LAST_MONTH = "last_month"


ROLLING_DAY_COUNTS = {
    PeriodName.LAST_7_DAYS: 7,
    PeriodName.LAST_30_DAYS: 30,
    PeriodName.LAST_90_DAYS: 90,
}


@dataclass(frozen=True)
class Period:
    """The days from `first_day` to `last_day`, both inclusive."""

    first_day: date
    last_day: date
    time_zone: str

    @property
    def start_at(self) -> datetime:
        return get_day_start(self.first_day, self.time_zone)

    @property
    def end_at(self) -> datetime:
        """Exclusive."""
        return get_day_start(self.last_day + ONE_DAY, self.time_zone)

    def build_condition(self, column: SQLColumnExpression[datetime]) -> ColumnElement[bool]:
        return and_(column >= self.start_at, column < self.end_at)

    def split_days(self) -> list["Period"]:
        day_count = (self.last_day - self.first_day).days + 1
        days = (self.first_day + index * ONE_DAY for index in range(day_count))
        return [Period(day, day, self.time_zone) for day in days]


def get_previous_month(day: date, time_zone: str) -> Period:
    last_day = day.replace(day=1) - ONE_DAY
    return Period(last_day.replace(day=1), last_day, time_zone)


def resolve_periods(name: PeriodName, today: date, time_zone: str) -> tuple[Period, Period]:
    """Return the period that `name` denotes on `today`, and the one to compare it with.

    The current month is incomplete, so it is compared with the same days of the previous month.
    """
    last_month = get_previous_month(today, time_zone)
    if name is PeriodName.LAST_MONTH:
        return last_month, get_previous_month(last_month.first_day, time_zone)
    if name is PeriodName.THIS_MONTH:
        same_day = last_month.last_day.replace(day=min(today.day, last_month.last_day.day))
        return (
            Period(today.replace(day=1), today, time_zone),
            Period(last_month.first_day, same_day, time_zone),
        )
    length = ROLLING_DAY_COUNTS[name] * ONE_DAY
    first_day = today + ONE_DAY - length
    return (
        Period(first_day, today, time_zone),
        Period(first_day - length, first_day - ONE_DAY, time_zone),
    )
