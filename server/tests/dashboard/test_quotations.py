from datetime import timedelta

import pytest

from fieldtally.quotations.models import QuotationOutcome, QuotationStatus
from tests.dashboard.factories import NOW, insert_quotation, insert_unsent_quotation
from tests.users.factories import create_user


def list_values(records, *fields):
    return [tuple(record[field] for field in fields) for record in records]


async def test_members_are_ranked_by_value(get_dashboard, session, salesperson, colleague):
    for owner, total in ((salesperson, "10.10"), (salesperson, "20.20"), (colleague, "99.00")):
        await insert_quotation(session, owner, total)

    [summary] = (await get_dashboard())["quotations"]

    assert list_values(summary["members"], "name", "sentCount", "sentValue") == [
        ("Chloe Martin", 1, "99.00"),
        ("Sam Rivera", 2, "30.30"),
    ]


async def test_currencies_are_summed_separately(get_dashboard, session, salesperson):
    for currency in ("EUR", "USD", "USD"):
        await insert_quotation(session, salesperson, currency=currency)

    summaries = (await get_dashboard())["quotations"]

    assert list_values(summaries, "currency", "sentValue") == [("USD", "200.00"), ("EUR", "100.00")]


async def test_deactivated_member_is_included(get_dashboard, session):
    await insert_quotation(session, await create_user(session, name="Grace", active=False))

    [summary] = (await get_dashboard())["quotations"]

    assert list_values(summary["members"], "name", "active") == [("Grace", False)]


async def test_quotation_counts_on_the_day_it_was_sent(get_dashboard, session, salesperson):
    before_period = NOW - timedelta(days=30)
    await insert_quotation(session, salesperson, "1.00", created_at=before_period)
    await insert_quotation(session, salesperson, "2.00", sent_at=before_period)

    assert list_values((await get_dashboard())["quotations"], "sentValue") == [("1.00",)]


@pytest.mark.parametrize("status", [QuotationStatus.DRAFT, QuotationStatus.FAILED])
async def test_unsent_quotation_does_not_count(get_dashboard, session, salesperson, status):
    await insert_unsent_quotation(session, salesperson, status)

    assert (await get_dashboard())["quotations"] == []


async def test_withdrawn_quotation_is_left_out_of_the_totals(get_dashboard, session, salesperson):
    await insert_quotation(session, salesperson)
    await insert_quotation(session, salesperson, stored_outcome=QuotationOutcome.WITHDRAWN)

    [summary] = (await get_dashboard())["quotations"]

    assert summary["withdrawnCount"] == 1
    totals = list_values([summary, *summary["members"]], "sentCount", "sentValue")
    assert totals == [(1, "100.00"), (1, "100.00")]


async def test_accepted_value_sums_accepted_quotations(get_dashboard, session, salesperson):
    for outcome in ("accepted", "accepted", "declined", "opened"):
        await insert_quotation(session, salesperson, stored_outcome=QuotationOutcome(outcome))

    summaries = (await get_dashboard())["quotations"]

    assert list_values(summaries, "acceptedCount", "acceptedValue") == [(2, "200.00")]


async def test_declined_and_expired_quotations_are_lost(get_dashboard, session, salesperson):
    for outcome in ("declined", "expired", "accepted", "awaiting"):
        await insert_quotation(session, salesperson, stored_outcome=QuotationOutcome(outcome))
    # Expired, although the worker has not stored that yet.
    await insert_quotation(session, salesperson, expires_at=NOW)

    assert list_values((await get_dashboard())["quotations"], "lostCount") == [(3,)]
