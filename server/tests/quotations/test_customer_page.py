import pytest

from fieldtally.quotations.outcomes import expire_quotations
from tests.organization.factories import create_organization
from tests.quotations.factories import (
    build_item,
    build_past_instant,
    create_sent_quotation,
    get_attached_pdf,
    get_id,
    get_link,
    list_event_types,
    read_quotation,
    update_quotation,
)
from tests.support.sockets import receive_event


async def test_page_shows_the_quotation_under_the_name_of_the_seller(
    salesperson_client, anonymous_client, session, inbox
):
    await create_organization(session)
    await create_sent_quotation(salesperson_client)

    page = (await anonymous_client.get(get_link(inbox.messages[0]))).text

    expected_parts = ["Clearwater Systems", "Harbour Foods", "Bilge pump", "10% off", "$276.00"]
    assert [part for part in expected_parts if part not in page] == []


async def test_page_keeps_the_terms_that_were_sent(
    salesperson_client, anonymous_client, session, inbox
):
    organization = await create_organization(session, default_terms="Net 30 days.")
    await create_sent_quotation(salesperson_client)
    organization.default_terms = "Payment in advance."
    await session.commit()

    response = await anonymous_client.get(get_link(inbox.messages[0]))

    assert "Net 30 days." in response.text


async def test_markup_stays_text_on_the_page(salesperson_client, anonymous_client, inbox):
    items = [build_item(description="<b>\n<b>")]
    await create_sent_quotation(salesperson_client, customerName="<b>", notes="<b>", items=items)

    page = (await anonymous_client.get(get_link(inbox.messages[0]))).text

    assert (page.count("<b>"), page.count("&lt;b&gt;")) == (0, 4)


async def test_fetch_by_a_mail_scanner_changes_nothing(
    salesperson_client, anonymous_client, sent_path, link
):
    original = await read_quotation(salesperson_client, sent_path)

    response = await anonymous_client.get(link, params={"decision": "accept", "name": "Scanner"})

    assert "Accept quotation" in response.text
    assert await read_quotation(salesperson_client, sent_path) == original


async def test_page_serves_the_pdf_that_was_sent(anonymous_client, link, inbox):
    response = await anonymous_client.get(f"{link}/pdf")

    assert response.content == get_attached_pdf(inbox.messages[0])


async def test_first_pdf_request_marks_the_quotation_opened(
    salesperson_client, anonymous_client, sent_path, link
):
    for _ in range(2):
        await anonymous_client.get(f"{link}/pdf")

    assert (await read_quotation(salesperson_client, sent_path))["outcome"] == "opened"
    assert await list_event_types(salesperson_client, sent_path) == ["sent", "opened"]


async def test_pdf_request_from_the_app_is_not_an_opening(salesperson_client, sent_path):
    await salesperson_client.get(f"{sent_path}/pdf")

    assert (await read_quotation(salesperson_client, sent_path))["outcome"] == "awaiting"


async def test_opening_keeps_a_decision(salesperson_client, anonymous_client, sent_path, link):
    await anonymous_client.post(link, data={"decision": "accept", "name": "Dana"})

    await anonymous_client.get(f"{link}/pdf")

    assert (await read_quotation(salesperson_client, sent_path))["outcome"] == "accepted"


async def test_salesperson_receives_an_event_for_an_opening(
    anonymous_client, sent_path, link, salesperson, open_socket
):
    socket = await open_socket(salesperson)

    await anonymous_client.get(f"{link}/pdf")

    assert await receive_event(socket) == {"type": "quote.updated", "id": get_id(sent_path)}


async def test_unknown_link_gets_a_page_that_says_so(anonymous_client):
    response = await anonymous_client.get("/q/0123456789abcdef")

    assert (response.status_code, "part of the address is missing" in response.text) == (404, True)


async def test_resend_to_the_same_address_keeps_both_links(
    salesperson_client, anonymous_client, sent_path, inbox
):
    await salesperson_client.post(f"{sent_path}/resend", json={})

    responses = [await anonymous_client.get(get_link(message)) for message in inbox.messages]

    assert [response.status_code for response in responses] == [200, 200]


async def test_corrected_address_closes_the_link_of_the_previous_one(
    salesperson_client, anonymous_client, sent_path, inbox
):
    body = {"customerEmail": "lee@harbour.example"}
    await salesperson_client.post(f"{sent_path}/resend", json=body)

    responses = [await anonymous_client.get(get_link(message)) for message in inbox.messages]

    assert [response.status_code for response in responses] == [404, 200]


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("GET", "/pdf"), ("POST", "")])
async def test_withdrawal_closes_the_link(
    salesperson_client, anonymous_client, sent_path, link, method, suffix
):
    await salesperson_client.post(f"{sent_path}/withdraw", json={})

    form = {"decision": "accept", "name": "Dana"}
    response = await anonymous_client.request(method, link + suffix, data=form)

    assert (response.status_code, "has been withdrawn" in response.text) == (410, True)


async def test_page_says_expired_without_the_worker(anonymous_client, sent_path, link, session):
    await update_quotation(session, sent_path, expires_at=build_past_instant())

    page = (await anonymous_client.get(link)).text

    assert ("This quotation has expired" in page, "<form" in page) == (True, False)


@pytest.mark.parametrize(
    ("instant", "outcome"),
    [("2025-01-15T23:59:59-07:00", "awaiting"), ("2025-01-16T00:00:00-07:00", "expired")],
)
async def test_quotation_expires_at_midnight_in_the_zone_of_the_organization(
    salesperson_client, session, set_clock, instant, outcome
):
    await create_organization(session, time_zone="America/Denver")
    set_clock("2025-01-10T09:00:00Z")
    path = await create_sent_quotation(salesperson_client, validUntil="2025-01-15")

    set_clock(instant)

    assert (await read_quotation(salesperson_client, path))["outcome"] == outcome


async def test_worker_adds_an_expiry_to_the_history_once(
    salesperson_client, sent_path, session, resources
):
    await update_quotation(session, sent_path, expires_at=build_past_instant())

    for _ in range(2):
        await expire_quotations(resources)

    assert await list_event_types(salesperson_client, sent_path) == ["sent", "expired"]


async def test_salesperson_receives_an_event_for_an_expiry(
    sent_path, session, resources, salesperson, open_socket
):
    await update_quotation(session, sent_path, expires_at=build_past_instant())
    socket = await open_socket(salesperson)

    await expire_quotations(resources)

    assert await receive_event(socket) == {"type": "quote.updated", "id": get_id(sent_path)}
