from datetime import date, datetime, timedelta

import pytest

from fieldtally.dashboard.periods import PeriodName, resolve_periods
from fieldtally.feedback.models import FeedbackStatus
from tests.dashboard.factories import NOW
from tests.entries.factories import create_entry
from tests.feedback.factories import create_feedback
from tests.products.factories import create_product


@pytest.mark.parametrize(
    ("name", "today", "expected_period", "expected_previous_period"),
    [
        ("last_7_days", "2025-03-10", "2025-03-04/2025-03-10", "2025-02-25/2025-03-03"),
        ("last_30_days", "2025-03-10", "2025-02-09/2025-03-10", "2025-01-10/2025-02-08"),
        ("last_90_days", "2025-03-10", "2024-12-11/2025-03-10", "2024-09-12/2024-12-10"),
        ("this_month", "2025-03-10", "2025-03-01/2025-03-10", "2025-02-01/2025-02-10"),
        ("this_month", "2025-03-31", "2025-03-01/2025-03-31", "2025-02-01/2025-02-28"),
        ("last_month", "2025-01-01", "2024-12-01/2024-12-31", "2024-11-01/2024-11-30"),
    ],
)
def test_period_name_resolves_to_days(name, today, expected_period, expected_previous_period):
    periods = resolve_periods(PeriodName(name), date.fromisoformat(today), "UTC")

    assert [f"{period.first_day}/{period.last_day}" for period in periods] == [
        expected_period,
        expected_previous_period,
    ]


async def test_default_period_is_30_days_with_the_empty_ones(get_dashboard, session, salesperson):
    await create_entry(session, salesperson, occurred_at=NOW - timedelta(days=1))

    days = (await get_dashboard())["entries"]["days"]

    assert [day["entryCount"] for day in days] == [0] * 28 + [1, 0]


async def test_entry_at_2330_is_plotted_on_its_local_day(get_dashboard, session, salesperson):
    occurred_at = datetime.fromisoformat("2025-03-05T23:30:00-07:00")
    await create_entry(session, salesperson, occurred_at=occurred_at)

    days = (await get_dashboard())["entries"]["days"]

    assert [day["day"] for day in days if day["entryCount"]] == ["2025-03-05"]


async def test_previous_period_is_counted_separately(get_dashboard, session, salesperson):
    for age_days in (6, 7, 13, 14):
        await create_entry(session, salesperson, occurred_at=NOW - timedelta(days=age_days))

    entries = (await get_dashboard(period="last_7_days"))["entries"]

    assert (entries["entryCount"], entries["previousEntryCount"]) == (1, 2)


async def test_feedback_of_the_period_is_counted_for_every_status(
    get_dashboard, session, salesperson
):
    product = await create_product(session)
    for status, age_days in (("open", 0), ("open", 29), ("open", 30), ("closed", 1)):
        created_at = NOW - timedelta(days=age_days)
        await create_feedback(
            session, salesperson, product, status=FeedbackStatus(status), created_at=created_at
        )

    assert (await get_dashboard())["feedback"] == [
        {"status": "open", "feedbackCount": 2},
        {"status": "in_progress", "feedbackCount": 0},
        {"status": "closed", "feedbackCount": 1},
    ]
