from datetime import UTC, datetime

import pytest

from tests.feedback.factories import create_feedback
from tests.products.factories import create_product
from tests.support.responses import get_error, list_all_pages, list_item_values


@pytest.fixture
async def valve(session):
    return await create_product(session, name="Valve")


@pytest.fixture
async def feedback_records(session, salesperson, colleague, product, valve):
    return [
        await create_feedback(
            session, salesperson, product, created_at=datetime(2025, 3, 10, tzinfo=UTC)
        ),
        await create_feedback(
            session,
            colleague,
            valve,
            customer_name="Café Lumière",
            kind="feature_request",
            status="closed",
            description="Offer it in brass.",
            created_at=datetime(2025, 3, 12, tzinfo=UTC),
        ),
    ]


async def test_manager_pages_through_all_feedback_newest_first(manager_client, feedback_records):
    pages = await list_all_pages(manager_client, "/feedback", "customerName", limit=1)

    assert pages == [["Café Lumière"], ["Northwind"]]


async def test_salesperson_lists_only_their_own(salesperson_client, feedback_records):
    response = await salesperson_client.get("/feedback")

    assert list_item_values(response, "customerName") == ["Northwind"]


async def test_feedback_of_a_colleague_is_not_found(salesperson_client, feedback_records):
    response = await salesperson_client.get(f"/feedback/{feedback_records[1].id}")

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize(
    "params",
    [
        {"status": "closed"},
        {"kind": "feature_request"},
        {"startAt": "2025-03-11T00:00:00Z"},
        {"searchText": "cafe"},
        {"searchText": "valve"},
        {"searchText": "brass", "status": "closed"},
    ],
)
async def test_filter_selects_the_matching_feedback(manager_client, feedback_records, params):
    response = await manager_client.get("/feedback", params=params)

    assert list_item_values(response, "customerName") == ["Café Lumière"]


async def test_product_filter_selects_its_feedback(manager_client, feedback_records, valve):
    response = await manager_client.get("/feedback", params={"productId": str(valve.id)})

    assert list_item_values(response, "customerName") == ["Café Lumière"]
