from datetime import date, timedelta

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldtally.core.time import get_day_start, get_local_date
from fieldtally.dashboard.schemas import Dashboard, DashboardQuery, TodaySummary
from fieldtally.entries.models import Entry
from fieldtally.users.models import User


async def build_dashboard(session: AsyncSession, *, query: DashboardQuery) -> Dashboard:
    today = get_local_date(query.time_zone)
    return Dashboard(today=await summarize_day(session, day=today, time_zone=query.time_zone))


async def summarize_day(session: AsyncSession, *, day: date, time_zone: str) -> TodaySummary:
    counts = (
        select(Entry.owner_id, func.count().label("entry_count"))
        .where(
            Entry.occurred_at >= get_day_start(day, time_zone),
            Entry.occurred_at < get_day_start(day + timedelta(days=1), time_zone),
        )
        .group_by(Entry.owner_id)
        .subquery()
    )
    result = await session.execute(
        select(
            func.coalesce(func.sum(counts.c.entry_count), 0).label("entry_count"),
            func.count().filter(User.active).label("active_member_count"),
            func.count(counts.c.owner_id).filter(User.active).label("logging_member_count"),
        ).outerjoin_from(User, counts, counts.c.owner_id == User.id)
    )
    return TodaySummary.model_validate(result.one())
