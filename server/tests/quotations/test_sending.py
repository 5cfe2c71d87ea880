import asyncio

import pytest

from tests.organization.factories import create_organization
from tests.quotations.factories import (
    CUSTOMER_EMAIL,
    build_item,
    build_quotation_body,
    create_draft,
    create_sent_quotation,
    get_attached_pdf,
    get_id,
    get_pdf_text,
    read_quotation,
)
from tests.support.responses import get_error
from tests.support.smtp import get_html, get_text
from tests.support.sockets import receive_event


async def test_send_assigns_a_number_and_the_sent_status(salesperson_client, draft_path, set_clock):
    set_clock("2025-03-10T09:00:00Z")

    quotation = (await salesperson_client.post(f"{draft_path}/send", json={})).json()

    assert (quotation["number"], quotation["status"], quotation["sentAt"]) == (
        "Q-2025-0001",
        "sent",
        "2025-03-10T09:00:00Z",
    )


async def test_customer_receives_the_numbered_pdf(salesperson_client, sent_path, inbox):
    number = (await read_quotation(salesperson_client, sent_path))["number"]

    [message] = inbox.list_messages(CUSTOMER_EMAIL)

    assert next(message.iter_attachments()).get_filename() == f"{number}.pdf"
    assert f"Quotation {number}" in get_pdf_text(get_attached_pdf(message))


async def test_message_is_from_the_organization_and_replies_reach_the_salesperson(
    salesperson_client, session, inbox
):
    await create_organization(session)

    await create_sent_quotation(salesperson_client)

    [message] = inbox.messages
    assert message["From"] == "Clearwater Systems <no-reply@fieldtally.example>"
    assert message["Reply-To"] == "Sam Rivera <sam@team.example>"


async def test_personal_message_is_included_as_text(salesperson_client, draft_path, inbox):
    await salesperson_client.post(f"{draft_path}/send", json={"message": "As <b>agreed</b>."})

    [message] = inbox.messages
    assert "As <b>agreed</b>." in get_text(message)
    assert "As &lt;b&gt;agreed&lt;/b&gt;." in get_html(message)


async def test_line_break_in_the_customer_name_adds_no_header(salesperson_client, inbox):
    await create_sent_quotation(salesperson_client, customerName="Dana\nBcc: lee@other.example")

    [message] = inbox.messages
    assert (message["Bcc"], message["X-Envelope-To"]) == (None, CUSTOMER_EMAIL)


async def test_address_in_the_request_replaces_the_stored_one(salesperson_client, inbox):
    path = await create_draft(salesperson_client, customerEmail="")

    body = {"customerEmail": " Lee@Harbour.example "}
    response = await salesperson_client.post(f"{path}/send", json=body)

    assert response.json()["customerEmail"] == "lee@harbour.example"
    assert len(inbox.list_messages("lee@harbour.example")) == 1


async def test_pdf_has_the_quantity_of_the_last_write(salesperson_client, draft_path, inbox):
    body = build_quotation_body(items=[build_item(qty="7")], revision=2)
    await salesperson_client.put(draft_path, json=body)

    await salesperson_client.post(f"{draft_path}/send", json={"revision": 2})

    assert "Bilge pump 7 $100.00" in get_pdf_text(get_attached_pdf(inbox.messages[0]))


@pytest.mark.parametrize("revision", [1, 3], ids=["edited-elsewhere", "write-not-arrived"])
async def test_send_refuses_a_revision_that_is_not_the_stored_one(
    salesperson_client, inbox, revision
):
    path = await create_draft(salesperson_client, revision=2)

    response = await salesperson_client.post(f"{path}/send", json={"revision": revision})

    assert (get_error(response), inbox.messages) == ((409, "stale_revision"), [])


async def test_20_concurrent_sends_take_consecutive_numbers(salesperson_client, set_clock):
    paths = [await create_draft(salesperson_client) for _ in range(20)]
    set_clock("2025-03-10T09:00:00Z")

    responses = await asyncio.gather(
        *(salesperson_client.post(f"{path}/send", json={}) for path in paths)
    )

    numbers = sorted(response.json()["number"] for response in responses)
    assert numbers == [f"Q-2025-{index:04d}" for index in range(1, 21)]


async def test_two_concurrent_sends_give_one_message_and_one_number(
    salesperson_client, draft_path, inbox
):
    await asyncio.gather(
        *(salesperson_client.post(f"{draft_path}/send", json={}) for _ in range(2))
    )

    assert len(inbox.messages) == 1
    next_path = await create_sent_quotation(salesperson_client)
    assert (await read_quotation(salesperson_client, next_path))["number"].endswith("-0002")


async def test_numbers_restart_with_the_year_in_the_zone_of_the_organization(
    salesperson_client, session, set_clock
):
    await create_organization(session, time_zone="Asia/Tokyo")
    set_clock("2024-12-31T14:59:00Z")
    await create_sent_quotation(salesperson_client)
    set_clock("2024-12-31T15:00:00Z")

    path = await create_sent_quotation(salesperson_client)

    assert (await read_quotation(salesperson_client, path))["number"] == "Q-2025-0001"


async def test_sending_a_sent_quotation_mails_nothing(salesperson_client, sent_path, inbox):
    response = await salesperson_client.post(f"{sent_path}/send", json={})

    assert (response.status_code, len(inbox.messages)) == (200, 1)


async def test_manager_receives_an_event_for_a_send(
    salesperson_client, draft_path, manager, open_socket
):
    socket = await open_socket(manager)

    await salesperson_client.post(f"{draft_path}/send", json={})

    assert await receive_event(socket) == {"type": "quote.updated", "id": get_id(draft_path)}


async def test_resend_mails_the_same_pdf(salesperson_client, sent_path, inbox):
    await salesperson_client.post(f"{sent_path}/resend", json={})

    first, second = inbox.list_messages(CUSTOMER_EMAIL)
    assert get_attached_pdf(second) == get_attached_pdf(first)


async def test_resend_keeps_the_number_and_the_date_sent(salesperson_client, sent_path):
    original = await read_quotation(salesperson_client, sent_path)

    resent = (await salesperson_client.post(f"{sent_path}/resend", json={})).json()

    assert (resent["number"], resent["sentAt"]) == (original["number"], original["sentAt"])


async def test_resend_goes_to_a_corrected_address(salesperson_client, sent_path, inbox):
    body = {"customerEmail": "lee@harbour.example"}

    response = await salesperson_client.post(f"{sent_path}/resend", json=body)

    assert response.json()["customerEmail"] == "lee@harbour.example"
    assert len(inbox.list_messages("lee@harbour.example")) == 1


async def test_resend_refuses_a_draft(salesperson_client, draft_path):
    response = await salesperson_client.post(f"{draft_path}/resend", json={})

    assert get_error(response) == (409, "not_sent")
