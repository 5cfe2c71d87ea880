"""Figures on sent quotations, which count on the day they were sent."""

from collections import defaultdict
from decimal import Decimal
from typing import Any

from sqlalchemy import ColumnElement, Select, and_, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldtally.dashboard.periods import Period
from fieldtally.dashboard.schemas import MemberQuotations, QuotationSummary
from fieldtally.quotations.models import Quotation, QuotationOutcome, QuotationStatus
from fieldtally.quotations.service import build_outcome_condition, build_status_condition
from fieldtally.users.models import User

IS_COUNTED = Quotation.stored_outcome.is_distinct_from(QuotationOutcome.WITHDRAWN)


def build_sent_condition(period: Period) -> ColumnElement[bool]:
    return and_(
        build_status_condition(QuotationStatus.SENT), period.build_condition(Quotation.dated_at)
    )


def select_sent_count(period: Period) -> Select[int]:
    return select(func.count()).where(build_sent_condition(period), IS_COUNTED)


def sum_totals(condition: ColumnElement[bool]) -> ColumnElement[Decimal]:
    return func.coalesce(func.sum(Quotation.total).filter(condition), Decimal("0.00"))


def select_currency_totals(period: Period) -> Select[*tuple[Any, ...]]:
    is_accepted = build_outcome_condition(QuotationOutcome.ACCEPTED)
    is_lost = or_(
        build_outcome_condition(QuotationOutcome.DECLINED),
        build_outcome_condition(QuotationOutcome.EXPIRED),
    )
    sent_count = func.count().filter(IS_COUNTED).label("sent_count")
    return (
        select(
            Quotation.currency,
            sent_count,
            sum_totals(IS_COUNTED).label("sent_value"),
            func.count().filter(is_accepted).label("accepted_count"),
            sum_totals(is_accepted).label("accepted_value"),
            func.count().filter(is_lost).label("lost_count"),
            func.count().filter(~IS_COUNTED).label("withdrawn_count"),
        )
        .where(build_sent_condition(period))
        .group_by(Quotation.currency)
        .order_by(sent_count.desc(), Quotation.currency)
    )


async def list_members_by_currency(
    session: AsyncSession, period: Period
) -> defaultdict[str, list[MemberQuotations]]:
    totals = (
        select(
            Quotation.owner_id,
            Quotation.currency,
            func.count().label("sent_count"),
            func.sum(Quotation.total).label("sent_value"),
        )
        .where(build_sent_condition(period), IS_COUNTED)
        .group_by(Quotation.owner_id, Quotation.currency)
        .subquery()
    )
    rows = await session.execute(
        select(totals, User.name, User.active)
        .join(User, User.id == totals.c.owner_id)
        .order_by(totals.c.sent_value.desc(), User.search_text)
    )
    members = defaultdict(list)
    for user_id, currency, sent_count, sent_value, name, active in rows:
        members[currency].append(
            MemberQuotations(
                id=user_id, name=name, active=active, sent_count=sent_count, sent_value=sent_value
            )
        )
    return members


async def summarize_quotations(session: AsyncSession, *, period: Period) -> list[QuotationSummary]:
    totals = (await session.execute(select_currency_totals(period))).mappings()
    members = await list_members_by_currency(session, period)
    return [QuotationSummary(**total, members=members[total["currency"]]) for total in totals]
