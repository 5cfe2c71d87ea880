from datetime import UTC, datetime
from decimal import Decimal
from uuid import uuid4

import pytest

from tests.organization.factories import create_organization
from tests.products.factories import create_product
from tests.quotations.factories import (
    build_item,
    build_quotation_body,
    create_draft,
    get_id,
    read_quotation,
)
from tests.support.responses import get_field_errors, list_item_values


async def request_duplicate(client, path, **body):
    return (await client.post(f"{path}/duplicate", json=body)).raise_for_status().json()


async def create_draft_with_product(client, product):
    items = [build_item(description="Free text"), build_item(productId=str(product.id))]
    return await create_draft(client, items=items)


async def test_duplicate_is_a_draft_with_the_same_items(salesperson_client, sent_path):
    original = await read_quotation(salesperson_client, sent_path)

    draft = await request_duplicate(salesperson_client, sent_path)

    assert (draft["status"], draft["number"], draft["history"]) == ("draft", None, [])
    for field in ("customerName", "customerEmail", "currency", "items", "taxPct", "notes"):
        assert draft[field] == original[field]


async def test_edited_duplicate_still_names_its_original(salesperson_client, sent_path):
    draft = await request_duplicate(salesperson_client, sent_path)

    body = build_quotation_body(notes="Edited.", revision=1)
    response = await salesperson_client.put(f"/quotations/{draft['id']}", json=body)

    assert response.json()["duplicatedFrom"] == get_id(sent_path)


async def test_duplicate_takes_and_reports_the_current_price(salesperson_client, session):
    product = await create_product(session, unit_price=Decimal("120.00"))
    path = await create_draft_with_product(salesperson_client, product)

    draft = await request_duplicate(salesperson_client, path)

    assert ([item["unitPrice"] for item in draft["items"]], draft["subtotal"]) == (
        ["100.00", "120.00"],
        "396.00",
    )
    assert draft["priceChanges"] == [
        {
            "itemIndex": 1,
            "description": "Bilge pump",
            "previousUnitPrice": "100.00",
            "unitPrice": "120.00",
        }
    ]


async def test_original_is_unchanged(salesperson_client, session):
    product = await create_product(session, unit_price=Decimal("120.00"))
    path = await create_draft_with_product(salesperson_client, product)
    original = await read_quotation(salesperson_client, path)

    await request_duplicate(salesperson_client, path)

    assert await read_quotation(salesperson_client, path) == original


async def test_unchanged_price_is_not_reported(salesperson_client, session):
    path = await create_draft_with_product(salesperson_client, await create_product(session))

    draft = await request_duplicate(salesperson_client, path)

    assert (draft["priceChanges"], draft["unavailableItemIndexes"]) == ([], [])


@pytest.mark.parametrize(
    "changes",
    [{"deleted_at": datetime(2025, 1, 1, tzinfo=UTC)}, {"active": False}, {"currency": "EUR"}],
    ids=["deleted", "inactive", "other-currency"],
)
async def test_item_of_an_unavailable_product_keeps_its_price(salesperson_client, session, changes):
    product = await create_product(session, unit_price=Decimal("120.00"), **changes)
    path = await create_draft_with_product(salesperson_client, product)

    draft = await request_duplicate(salesperson_client, path)

    assert (draft["items"][1]["unitPrice"], draft["unavailableItemIndexes"]) == ("100.00", [1])


async def test_duplicate_has_a_fresh_validity_date(
    salesperson_client, draft_path, session, set_clock
):
    await create_organization(session, time_zone="Asia/Tokyo", default_validity_days=14)
    set_clock("2025-03-09T20:00:00Z")

    draft = await request_duplicate(salesperson_client, draft_path)

    assert draft["validUntil"] == "2025-03-24"


async def test_manager_owns_the_duplicate_that_they_make(manager_client, draft_path):
    draft = await request_duplicate(manager_client, draft_path)

    assert draft["ownerName"] == "Maya Okafor"


async def test_repeat_with_the_same_id_makes_one_draft(salesperson_client, draft_path):
    draft_id = str(uuid4())

    for _ in range(2):
        await request_duplicate(salesperson_client, draft_path, id=draft_id)

    response = await salesperson_client.get("/quotations")
    assert list_item_values(response, "id") == [draft_id, get_id(draft_path)]


async def test_id_of_an_unrelated_quotation_is_refused(salesperson_client, draft_path):
    body = {"id": get_id(await create_draft(salesperson_client))}

    response = await salesperson_client.post(f"{draft_path}/duplicate", json=body)

    assert get_field_errors(response) == {"id": "duplicate"}
