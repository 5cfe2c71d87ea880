"""The figures equal the review lists for a period in which the UTC offset changes."""

from datetime import datetime, timedelta
from decimal import Decimal

import pytest

from tests.dashboard.factories import insert_quotation
from tests.entries.factories import create_entry
from tests.feedback.factories import create_feedback
from tests.products.factories import create_product
from tests.support.responses import list_item_values

# The first and last minute of a 7-day period, and the last minute of the day of the change.
BOUNDARIES = {
    "America/New_York": (
        "2025-03-05T00:00-05:00",
        "2025-03-09T23:59-04:00",
        "2025-03-11T23:59-04:00",
    ),
    "Europe/Berlin": ("2025-10-22T00:00+02:00", "2025-10-26T23:59+01:00", "2025-10-28T23:59+01:00"),
    # Here the change skips midnight.
    "America/Santiago": (
        "2025-09-03T00:00-04:00",
        "2025-09-07T23:59-03:00",
        "2025-09-09T23:59-03:00",
    ),
}


@pytest.fixture(params=BOUNDARIES)
async def dashboard(request, get_dashboard, session, salesperson):
    """One record of each kind at each boundary, and a minute before and after it."""
    boundaries = [datetime.fromisoformat(instant) for instant in BOUNDARIES[request.param]]
    product = await create_product(session)
    for boundary in boundaries:
        for offset_minutes in (-1, 0, 1):
            instant = boundary + timedelta(minutes=offset_minutes)
            await create_entry(session, salesperson, occurred_at=instant)
            await insert_quotation(session, salesperson, sent_at=instant)
            await create_feedback(session, salesperson, product, created_at=instant)
    return await get_dashboard(request.param, boundaries[-1], period="last_7_days")


async def test_days_split_at_local_midnight(dashboard):
    assert [day["entryCount"] for day in dashboard["entries"]["days"]] == [2, 0, 0, 0, 2, 1, 2]


async def test_entry_count_equals_the_list(dashboard, manager_client):
    response = await manager_client.get("/entries", params=dashboard["period"])

    assert dashboard["entries"]["entryCount"] == len(list_item_values(response, "id")) == 7


async def test_quotation_value_equals_the_list(dashboard, manager_client):
    [member] = dashboard["quotations"][0]["members"]
    filters = dashboard["period"] | {"ownerId": member["id"], "status": "sent"}

    totals = list_item_values(await manager_client.get("/quotations", params=filters), "total")

    assert member["sentValue"] == str(sum(map(Decimal, totals))) == "700.00"


async def test_feedback_count_equals_the_list(dashboard, manager_client):
    filters = dashboard["period"] | {"status": "open"}

    response = await manager_client.get("/feedback", params=filters)

    assert dashboard["feedback"][0]["feedbackCount"] == len(list_item_values(response, "id")) == 7
