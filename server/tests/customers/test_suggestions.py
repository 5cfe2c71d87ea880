from datetime import UTC, datetime

import pytest

from fieldtally.customers import service
from tests.entries.factories import build_entry_body, create_entry
from tests.feedback.factories import create_feedback
from tests.quotations.factories import create_draft
from tests.support.responses import get_error, list_item_values

EARLIER = datetime(2024, 1, 1, tzinfo=UTC)


async def list_suggestions(client, search_text, field="company", **params):
    response = await client.get("/customers", params={"searchText": search_text, **params})
    return list_item_values(response, field)


async def test_suggestions_need_a_session(anonymous_client):
    assert get_error(await anonymous_client.get("/customers")) == (401, "unauthenticated")


async def test_suggestion_has_the_names_the_email_and_the_date(
    session, salesperson, salesperson_client
):
    await create_entry(session, salesperson, contact_name="Mei Tan", company="Cedar Hotels")
    await create_draft(
        salesperson_client, customerName="CEDAR HOTELS", customerEmail="mei@cedar.example"
    )

    response = await salesperson_client.get("/customers", params={"searchText": "mei"})

    assert response.json()["items"] == [
        {
            "company": "Cedar Hotels",
            "contactName": "Mei Tan",
            "email": "mei@cedar.example",
            "lastActivityAt": "2025-03-10T09:00:00Z",
        }
    ]


async def test_every_kind_of_record_is_a_source_newest_first(
    session, salesperson, salesperson_client, product
):
    await create_entry(session, salesperson, company="Cedar Hotels")
    await create_draft(salesperson_client, customerName="Cedar Health")
    await create_feedback(session, salesperson, product, customer_name="Cedar Mills")

    companies = await list_suggestions(salesperson_client, "ced")

    assert companies == ["Cedar Mills", "Cedar Health", "Cedar Hotels"]


async def test_spellings_of_a_customer_give_one_suggestion_with_the_newest(
    session, salesperson, salesperson_client
):
    await create_entry(session, salesperson, company="CAFE  LUMIERE", occurred_at=EARLIER)
    await create_entry(session, salesperson, company="Café Lumière", contact_name="Luc")

    assert await list_suggestions(salesperson_client, "cafe") == ["Café Lumière"]


async def test_contact_kind_lists_each_contact_of_a_customer_once(
    session, salesperson, salesperson_client
):
    await create_entry(session, salesperson, contact_name="Ana", occurred_at=EARLIER)
    await create_entry(session, salesperson, contact_name="TOM", occurred_at=EARLIER)
    await create_entry(session, salesperson, contact_name="Tom")

    names = await list_suggestions(salesperson_client, "north", "contactName", kind="contact")

    assert names == ["Tom", "Ana"]


@pytest.mark.parametrize(
    ("company", "search_text", "is_match"),
    [
        ("Łąka Marine", "MAR laka", True),
        ("Łąka Marine", "l", True),
        ("Łąka Marine", "arine", False),
        ("Łąka Marine", "laka foods", False),
        ("北京水务", "北京", True),
        ("Вода Плюс", "плю", True),
        ("O'Neil & Sons", "o'n &", True),
        ("A\\B Tools", "a\\", True),
        ("AB1 Tools", "A_1", False),
        ("AB1 Tools", "a':* | 'b", False),
    ],
)
async def test_every_word_must_start_a_word_of_the_name(
    session, salesperson, salesperson_client, company, search_text, is_match
):
    await create_entry(session, salesperson, company=company)

    assert await list_suggestions(salesperson_client, search_text) == [company] * is_match


async def test_draft_without_a_customer_is_not_suggested(salesperson_client):
    await create_draft(salesperson_client, customerName="")

    assert await list_suggestions(salesperson_client, "") == []


async def test_half_typed_email_is_skipped(salesperson_client):
    await create_draft(salesperson_client, customerEmail="old@harbour.example")
    await create_draft(salesperson_client, customerEmail="new@harbour.example")
    await create_draft(salesperson_client, customerEmail="dana@harb")

    assert await list_suggestions(salesperson_client, "harb", "email") == ["new@harbour.example"]


async def test_customer_older_than_the_window_is_found(
    session, salesperson, salesperson_client, monkeypatch
):
    monkeypatch.setattr(service, "WINDOW_ROW_COUNT", 1)
    await create_entry(session, salesperson, company="Cedar Hotels", occurred_at=EARLIER)
    await create_entry(session, salesperson, company="Northwind")

    assert await list_suggestions(salesperson_client, "cedar") == ["Cedar Hotels"]


async def test_limit_keeps_the_newest(session, salesperson, salesperson_client):
    await create_entry(session, salesperson, company="Cedar Health", occurred_at=EARLIER)
    await create_entry(session, salesperson, company="Cedar Hotels")

    assert await list_suggestions(salesperson_client, "cedar", limit=1) == ["Cedar Hotels"]


async def test_corrected_name_replaces_its_misspelling(session, salesperson, salesperson_client):
    entry = await create_entry(session, salesperson, company="Cedra Hotels")

    await salesperson_client.put(
        f"/entries/{entry.id}", json=build_entry_body(company="Cedar Hotels")
    )

    assert await list_suggestions(salesperson_client, "cedra") == []


async def test_name_that_normalization_expands_is_stored_and_found(
    session, salesperson, salesperson_client
):
    company = "\ufdfa" * 120
    await create_entry(session, salesperson, company=company, contact_name="\u0301")

    assert await list_suggestions(salesperson_client, company) == [company]


async def test_salesperson_gets_no_customer_of_a_colleague(
    session, colleague, colleague_client, salesperson_client, product
):
    await create_entry(session, colleague, company="Cedar Hotels")
    await create_draft(colleague_client, customerName="Cedar Health")
    await create_feedback(session, colleague, product, customer_name="Cedar Mills")

    assert await list_suggestions(salesperson_client, "cedar") == []


async def test_salesperson_gets_no_email_from_a_quotation_of_a_colleague(
    session, salesperson, salesperson_client, colleague_client
):
    await create_entry(session, salesperson, company="Cedar Hotels")
    await create_draft(colleague_client, customerName="Cedar Hotels")

    assert await list_suggestions(salesperson_client, "cedar", "email") == [None]


async def test_manager_gets_the_customers_of_everyone(session, salesperson, manager_client):
    await create_entry(session, salesperson, company="Cedar Hotels")

    assert await list_suggestions(manager_client, "cedar") == ["Cedar Hotels"]


async def test_short_word_also_narrows_the_search_of_a_manager(
    session, salesperson, manager_client
):
    await create_entry(session, salesperson, company="Cedar Hotels")
    await create_entry(session, salesperson, company="Cedar Mills")

    assert await list_suggestions(manager_client, "cedar h") == ["Cedar Hotels"]
