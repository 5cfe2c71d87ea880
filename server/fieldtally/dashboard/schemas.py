from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from fieldtally.core.decimals import DecimalString
from fieldtally.core.schemas import ReportTimeZone, Schema
from fieldtally.dashboard.periods import PeriodName
from fieldtally.feedback.models import FeedbackStatus


class DashboardQuery(Schema):
    time_zone: ReportTimeZone = None
    period: PeriodName = PeriodName.LAST_30_DAYS


class DateRange(Schema):
    """As list filters, these select the records that the dashboard counted."""

    start_at: datetime
    end_at: datetime


class MemberReference(Schema):
    id: UUID
    name: str


class TodaySummary(Schema):
    entry_count: int
    quotation_count: int = Field(description="Sent today and not withdrawn.")
    active_member_count: int
    members_without_entries: list[MemberReference] = Field(
        description="Active members who have joined."
    )


class DailyEntryCount(Schema):
    day: date
    entry_count: int


class EntrySummary(Schema):
    days: list[DailyEntryCount]
    entry_count: int
    previous_entry_count: int


class MemberQuotations(MemberReference):
    active: bool
    sent_count: int
    sent_value: DecimalString


class QuotationSummary(Schema):
    """The quotations that were sent in one currency. Only `withdrawnCount` has withdrawn ones."""

    currency: str
    sent_count: int
    sent_value: DecimalString
    accepted_count: int
    accepted_value: DecimalString
    lost_count: int = Field(description="Declined or expired.")
    withdrawn_count: int
    members: list[MemberQuotations] = Field(description="By descending `sentValue`.")


class FeedbackCount(Schema):
    status: FeedbackStatus
    feedback_count: int


class MemberFollowUps(MemberReference):
    active: bool
    overdue_count: int


class SetupProgress(Schema):
    has_organization: bool
    has_products: bool
    has_stakeholders: bool
    has_team: bool


class Dashboard(Schema):
    period: DateRange
    today: TodaySummary
    entries: EntrySummary
    quotations: list[QuotationSummary] = Field(description="By descending `sentCount`.")
    feedback: list[FeedbackCount] = Field(description="Submitted in the period.")
    overdue_follow_ups: list[MemberFollowUps] = Field(
        description="Open and due before today, whatever the period. By descending count."
    )
    setup: SetupProgress
