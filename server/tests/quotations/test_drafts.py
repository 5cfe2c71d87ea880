from datetime import UTC, datetime
from uuid import uuid4

import pytest

from tests.organization.factories import create_organization
from tests.products.factories import create_product
from tests.quotations.factories import (
    build_item,
    build_quotation_body,
    build_quotation_path,
    create_draft,
    create_failed_quotation,
    get_id,
    read_quotation,
)
from tests.support.responses import get_error
from tests.support.sockets import receive_event


async def test_put_creates_a_draft_without_a_number(salesperson_client, salesperson):
    path = build_quotation_path()
    body = build_quotation_body(items=[build_item()], revision=1)

    quotation = (await salesperson_client.put(path, json=body)).json()

    assert quotation == {
        "id": get_id(path),
        "ownerId": str(salesperson.id),
        "ownerName": "Sam Rivera",
        "revision": 1,
        "createdAt": quotation["createdAt"],
        "updatedAt": quotation["updatedAt"],
        "number": None,
        "customerName": "Harbour Foods",
        "customerEmail": "dana@harbour.example",
        "currency": "USD",
        "items": [
            {
                "productId": None,
                "description": "Bilge pump",
                "qty": "2.000",
                "unitPrice": "100.00",
                "discountPct": "10.000",
                "lineTotal": "180.00",
            }
        ],
        "taxPct": "20.000",
        "notes": "Delivery within 10 working days.",
        "validUntil": "2099-02-11",
        "status": "draft",
        "isSending": False,
        "subtotal": "180.00",
        "taxAmount": "36.00",
        "total": "216.00",
        "sentAt": None,
        "duplicatedFrom": None,
        "outcome": None,
        "history": [],
    }


@pytest.mark.parametrize(
    "overrides",
    [
        {"customerName": "", "customerEmail": ""},
        {"customerEmail": "dana@"},
        {"items": []},
        {"validUntil": None},
        {"validUntil": "2020-01-01"},
    ],
)
async def test_incomplete_draft_is_saved(salesperson_client, overrides):
    path = await create_draft(salesperson_client, **overrides)

    assert (await read_quotation(salesperson_client, path)).items() >= overrides.items()


async def test_draft_takes_the_currency_of_the_organization(salesperson_client, session):
    await create_organization(session, currency="EUR")

    path = await create_draft(salesperson_client)

    assert (await read_quotation(salesperson_client, path))["currency"] == "EUR"


async def test_put_without_a_currency_keeps_the_stored_one(salesperson_client):
    path = await create_draft(salesperson_client, currency="GBP")

    response = await salesperson_client.put(path, json=build_quotation_body(notes="Edited."))

    assert response.json()["currency"] == "GBP"


@pytest.mark.parametrize(
    "changes",
    [
        {"deleted_at": datetime(2025, 1, 1, tzinfo=UTC)},
        {"active": False},
        {"currency": "EUR"},
        {"unit_price": 250},
    ],
    ids=str,
)
async def test_queued_draft_is_saved_after_its_product_changed(
    salesperson_client, session, changes
):
    product = await create_product(session, **changes)

    path = await create_draft(salesperson_client, items=[build_item(productId=str(product.id))])

    [item] = (await read_quotation(salesperson_client, path))["items"]
    assert (item["productId"], item["unitPrice"]) == (str(product.id), "100.00")


async def test_replayed_put_returns_the_same_draft(salesperson_client):
    path, body = build_quotation_path(), build_quotation_body(revision=1)
    first = await salesperson_client.put(path, json=body)

    replay = await salesperson_client.put(path, json=body)

    assert replay.json() == first.json()


@pytest.mark.parametrize("revision", [1, 2], ids=["lower", "equal"])
async def test_other_content_needs_a_higher_revision(salesperson_client, revision):
    path = await create_draft(salesperson_client, revision=2)

    body = build_quotation_body(items=[build_item(qty="3")], revision=revision)
    response = await salesperson_client.put(path, json=body)

    assert get_error(response) == (409, "stale_revision")


async def test_edit_without_a_revision_increments_the_stored_one(salesperson_client):
    path = await create_draft(salesperson_client, revision=2)

    response = await salesperson_client.put(path, json=build_quotation_body(notes="Edited."))

    assert response.json()["revision"] == 3


async def test_delete_removes_a_draft(salesperson_client, draft_path):
    await salesperson_client.delete(draft_path)

    assert get_error(await salesperson_client.get(draft_path)) == (404, "not_found")


async def test_late_put_does_not_restore_a_deleted_draft(salesperson_client, draft_path):
    await salesperson_client.delete(draft_path)

    response = await salesperson_client.put(draft_path, json=build_quotation_body())

    assert get_error(response) == (410, "deleted")


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
async def test_sent_quotation_is_read_only(salesperson_client, sent_path, method):
    response = await salesperson_client.request(method, sent_path, json=build_quotation_body())

    assert get_error(response) == (409, "not_draft")


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
async def test_failed_quotation_is_read_only(salesperson_client, inbox, method):
    path = await create_failed_quotation(salesperson_client, inbox)

    response = await salesperson_client.request(method, path, json=build_quotation_body())

    assert get_error(response) == (409, "not_draft")


async def test_put_cannot_set_the_status_or_the_number(salesperson_client):
    path = await create_draft(salesperson_client, status="sent", number="Q-2025-0001")

    quotation = await read_quotation(salesperson_client, path)
    assert (quotation["status"], quotation["number"]) == ("draft", None)


async def test_manager_receives_an_event_for_each_change(salesperson_client, manager, open_socket):
    socket = await open_socket(manager)
    quotation_id = str(uuid4())
    path = f"/quotations/{quotation_id}"

    await salesperson_client.put(path, json=build_quotation_body())
    await salesperson_client.put(path, json=build_quotation_body(notes="Edited."))
    await salesperson_client.delete(path)

    for action in ("created", "updated", "deleted"):
        assert await receive_event(socket) == {"type": f"quote.{action}", "id": quotation_id}
