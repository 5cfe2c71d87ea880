"""Figures on work entries. Each query reads an index only."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import ARRAY, DateTime, exists, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldtally.dashboard.periods import Period
from fieldtally.dashboard.schemas import (
    DailyEntryCount,
    EntrySummary,
    MemberFollowUps,
    MemberReference,
)
from fieldtally.entries.models import Entry
from fieldtally.users.models import CAN_SIGN_IN, User

INSTANT_ARRAY = ARRAY(DateTime(timezone=True))


async def count_entries(session: AsyncSession, periods: Sequence[Period]) -> Sequence[int]:
    """Count the entries of each of `periods`.

    One range scan for each period avoids converting every row to the time zone.
    """
    bounds = (
        func.unnest(
            literal([period.start_at for period in periods], INSTANT_ARRAY),
            literal([period.end_at for period in periods], INSTANT_ARRAY),
        )
        .table_valued("start_at", "end_at", with_ordinality="position")
        .render_derived()
    )
    entry_count = (
        select(func.count())
        .where(Entry.occurred_at >= bounds.c.start_at, Entry.occurred_at < bounds.c.end_at)
        .correlate(bounds)
        .scalar_subquery()
    )
    statement = select(entry_count).select_from(bounds).order_by(bounds.c.position)
    return (await session.scalars(statement)).all()


async def summarize_entries(
    session: AsyncSession, *, period: Period, previous_period: Period
) -> EntrySummary:
    days = period.split_days()
    previous_count, *daily_counts = await count_entries(session, [previous_period, *days])
    return EntrySummary(
        days=[
            DailyEntryCount(day=day.first_day, entry_count=entry_count)
            for day, entry_count in zip(days, daily_counts, strict=True)
        ],
        entry_count=sum(daily_counts),
        previous_entry_count=previous_count,
    )


async def list_members_without_entries(
    session: AsyncSession, *, period: Period
) -> list[MemberReference]:
    has_entry = exists().where(Entry.owner_id == User.id, period.build_condition(Entry.occurred_at))
    rows = await session.execute(
        select(User.id, User.name).where(CAN_SIGN_IN, ~has_entry).order_by(User.search_text)
    )
    return [MemberReference(id=user_id, name=name) for user_id, name in rows]


async def count_overdue_follow_ups(
    session: AsyncSession, *, due_before: datetime
) -> list[MemberFollowUps]:
    """Deactivated members are included, because their customers are still waiting."""
    counts = (
        select(Entry.owner_id, func.count().label("overdue_count"))
        .where(Entry.follow_up_at < due_before, Entry.follow_up_done_at.is_(None))
        .group_by(Entry.owner_id)
        .subquery()
    )
    rows = await session.execute(
        select(User.id, User.name, User.active, counts.c.overdue_count)
        .join(counts, counts.c.owner_id == User.id)
        .order_by(counts.c.overdue_count.desc(), User.search_text)
    )
    return [
        MemberFollowUps(id=user_id, name=name, active=active, overdue_count=overdue_count)
        for user_id, name, active, overdue_count in rows
    ]
