from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldtally.core.time import get_local_date
from fieldtally.dashboard import schemas
from fieldtally.dashboard.entries import (
    count_overdue_follow_ups,
    list_members_without_entries,
    summarize_entries,
)
from fieldtally.dashboard.periods import Period, resolve_periods
from fieldtally.dashboard.quotations import select_sent_count, summarize_quotations
from fieldtally.entries.models import Entry
from fieldtally.feedback.models import Feedback, FeedbackStatus
from fieldtally.organization.models import Organization
from fieldtally.organization.service import get_organization
from fieldtally.products.models import Product
from fieldtally.stakeholders.models import Stakeholder
from fieldtally.users.models import CAN_SIGN_IN, User

SETUP_PROGRESS = select(
    exists().where(Organization.name.is_not(None)).label("has_organization"),
    exists().where(Product.deleted_at.is_(None)).label("has_products"),
    select(Stakeholder.id).exists().label("has_stakeholders"),
    # The first user is the manager who set the deployment up.
    select(User.id).offset(1).exists().label("has_team"),
)


async def build_dashboard(
    session: AsyncSession, *, query: schemas.DashboardQuery
) -> schemas.Dashboard:
    time_zone = query.time_zone or (await get_organization(session)).time_zone
    local_date = get_local_date(time_zone)
    today = Period(local_date, local_date, time_zone)
    period, previous_period = resolve_periods(query.period, local_date, time_zone)
    return schemas.Dashboard(
        period=schemas.DateRange.model_validate(period),
        today=await summarize_today(session, today=today),
        entries=await summarize_entries(session, period=period, previous_period=previous_period),
        quotations=await summarize_quotations(session, period=period),
        feedback=await count_feedback(session, period=period),
        overdue_follow_ups=await count_overdue_follow_ups(session, due_before=today.start_at),
        setup=schemas.SetupProgress.model_validate((await session.execute(SETUP_PROGRESS)).one()),
    )


async def summarize_today(session: AsyncSession, *, today: Period) -> schemas.TodaySummary:
    result = await session.execute(
        select(
            select(func.count()).where(today.build_condition(Entry.occurred_at)).scalar_subquery(),
            select_sent_count(today).scalar_subquery(),
            select(func.count()).where(CAN_SIGN_IN).scalar_subquery(),
        )
    )
    entry_count, quotation_count, active_member_count = result.one()
    return schemas.TodaySummary(
        entry_count=entry_count,
        quotation_count=quotation_count,
        active_member_count=active_member_count,
        members_without_entries=await list_members_without_entries(session, period=today),
    )


async def count_feedback(session: AsyncSession, *, period: Period) -> list[schemas.FeedbackCount]:
    """Return a count for every status, including those without feedback."""
    rows = await session.execute(
        select(Feedback.status, func.count())
        .where(period.build_condition(Feedback.created_at))
        .group_by(Feedback.status)
    )
    counts = dict(rows.all())
    return [
        schemas.FeedbackCount(status=status, feedback_count=counts.get(status, 0))
        for status in FeedbackStatus
    ]
