from pydantic import Field

from fieldtally.core.schemas import Schema, TimeZoneName


class DashboardQuery(Schema):
    time_zone: TimeZoneName


class TodaySummary(Schema):
    entry_count: int
    active_member_count: int
    logging_member_count: int = Field(description="Active members who have an entry today.")


class Dashboard(Schema):
    today: TodaySummary
