from datetime import UTC, datetime

import pytest

from tests.quotations.factories import (
    build_item,
    build_past_instant,
    create_draft,
    create_failed_quotation,
    create_sent_quotation,
    read_quotation,
    update_quotation,
)
from tests.support.responses import list_all_pages, list_item_values


async def list_customers(client, **params):
    return list_item_values(await client.get("/quotations", params=params), "customerName")


async def test_order_uses_the_date_sent_when_there_is_one(salesperson_client):
    path = await create_draft(salesperson_client, customerName="Created first")
    await create_draft(salesperson_client, customerName="Created second")
    await create_draft(salesperson_client, customerName="Created third")

    await salesperson_client.post(f"{path}/send", json={})

    pages = await list_all_pages(salesperson_client, "/quotations", "customerName", limit=2)
    assert pages == [["Created first", "Created third"], ["Created second"]]


async def test_period_uses_the_date_sent_when_there_is_one(salesperson_client, session):
    january, february = datetime(2025, 1, 20, tzinfo=UTC), datetime(2025, 2, 3, tzinfo=UTC)
    draft_path = await create_draft(salesperson_client, customerName="Drafted in January")
    sent_path = await create_sent_quotation(salesperson_client, customerName="Sent in February")
    await update_quotation(session, draft_path, created_at=january)
    await update_quotation(session, sent_path, created_at=january, sent_at=february)

    before = await list_customers(salesperson_client, endAt="2025-02-01T00:00:00Z")
    after = await list_customers(salesperson_client, startAt="2025-02-01T00:00:00Z")

    assert (before, after) == (["Drafted in January"], ["Sent in February"])


@pytest.mark.parametrize("status", ["draft", "sent", "failed"])
async def test_status_filter_selects_that_status(salesperson_client, inbox, status):
    await create_draft(salesperson_client, customerName="draft")
    await create_sent_quotation(salesperson_client, customerName="sent")
    await create_failed_quotation(salesperson_client, inbox, customerName="failed")

    assert await list_customers(salesperson_client, status=status) == [status]


async def test_send_in_progress_is_not_listed_as_failed(salesperson_client, sending_path):
    assert await list_customers(salesperson_client, status="failed") == []


@pytest.mark.parametrize("outcome", ["awaiting", "accepted", "expired", "withdrawn"])
async def test_outcome_filter_selects_that_outcome(salesperson_client, session, outcome):
    paths = {
        name: await create_sent_quotation(salesperson_client, customerName=name)
        for name in ("awaiting", "accepted", "expired", "withdrawn")
    }
    await salesperson_client.put(f"{paths['accepted']}/outcome", json={"outcome": "accepted"})
    await salesperson_client.post(f"{paths['withdrawn']}/withdraw", json={})
    for name in ("accepted", "expired", "withdrawn"):
        await update_quotation(session, paths[name], expires_at=build_past_instant())

    assert await list_customers(salesperson_client, outcome=outcome) == [outcome]


async def test_manager_filters_by_member(manager_client, colleague_client, colleague, draft_path):
    await create_draft(colleague_client, customerName="Cedar Hotels")

    assert await list_customers(manager_client, ownerId=str(colleague.id)) == ["Cedar Hotels"]


@pytest.mark.parametrize("search_text", ["cafe", "SOFTENER", "luc@"])
async def test_search_covers_the_customer_and_the_items(
    salesperson_client, draft_path, search_text
):
    await create_draft(
        salesperson_client,
        customerName="Café Lumière",
        customerEmail="luc@lumiere.example",
        items=[build_item(description="Water softener")],
    )

    assert await list_customers(salesperson_client, searchText=search_text) == ["Café Lumière"]


async def test_search_covers_the_number(salesperson_client, sent_path):
    path = await create_sent_quotation(salesperson_client, customerName="Cedar Hotels")
    number = (await read_quotation(salesperson_client, path))["number"]

    assert await list_customers(salesperson_client, searchText=number) == ["Cedar Hotels"]
