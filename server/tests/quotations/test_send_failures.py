import pytest
from sqlalchemy import select

from fieldtally.files import storage
from fieldtally.files.models import StoredFile
from fieldtally.mail.delivery import deliver_messages
from fieldtally.quotations import delivery
from tests.quotations.factories import (
    CUSTOMER_EMAIL,
    build_past_instant,
    build_quotation_body,
    create_failed_quotation,
    get_attached_pdf,
    get_id,
    get_pdf_text,
    list_event_types,
    read_quotation,
    update_quotation,
)
from tests.support.responses import get_error
from tests.support.sockets import receive_event


async def test_refused_message_gives_502_and_the_failed_status(
    salesperson_client, draft_path, inbox
):
    inbox.refused_addresses.add(CUSTOMER_EMAIL)

    response = await salesperson_client.post(f"{draft_path}/send", json={})

    assert get_error(response) == (502, "mail_failed")
    assert (await read_quotation(salesperson_client, draft_path))["status"] == "failed"


async def test_retry_keeps_the_quote_number(salesperson_client, inbox):
    path = await create_failed_quotation(salesperson_client, inbox)
    number = (await read_quotation(salesperson_client, path))["number"]

    quotation = (await salesperson_client.post(f"{path}/send", json={})).json()

    assert (quotation["status"], quotation["number"]) == ("sent", number)


async def test_retry_prints_a_corrected_address_in_the_pdf(salesperson_client, inbox):
    path = await create_failed_quotation(salesperson_client, inbox)

    await salesperson_client.post(f"{path}/send", json={"customerEmail": "lee@harbour.example"})

    [message] = inbox.list_messages("lee@harbour.example")
    assert "lee@harbour.example" in get_pdf_text(get_attached_pdf(message))


async def test_retry_deletes_the_pdf_of_the_failed_attempt(salesperson_client, inbox, session):
    path = await create_failed_quotation(salesperson_client, inbox)

    await salesperson_client.post(f"{path}/send", json={})

    assert len((await session.scalars(select(StoredFile))).all()) == 1


async def test_history_lists_each_attempt(salesperson_client, inbox):
    path = await create_failed_quotation(salesperson_client, inbox)

    await salesperson_client.post(f"{path}/send", json={})
    await salesperson_client.post(f"{path}/resend", json={})

    assert await list_event_types(salesperson_client, path) == ["send_failed", "sent", "resent"]


async def test_unconfirmed_message_fails_at_the_deadline_and_is_not_resent(
    salesperson_client, draft_path, inbox, resources, monkeypatch
):
    monkeypatch.setattr(delivery, "SEND_TIMEOUT_SECONDS", 0.5)
    inbox.is_unresponsive = True

    response = await salesperson_client.post(f"{draft_path}/send", json={})
    inbox.reset_state()
    await deliver_messages(resources)

    assert (get_error(response), inbox.messages) == ((502, "mail_failed"), [])
    assert (await read_quotation(salesperson_client, draft_path))["status"] == "failed"


async def test_storage_failure_fails_the_send_before_any_mail(
    salesperson_client, draft_path, inbox, monkeypatch
):
    def raise_disk_full(source, path):
        raise OSError(28, "No space left on device")

    monkeypatch.setattr(storage, "copy_to_path", raise_disk_full)

    response = await salesperson_client.post(f"{draft_path}/send", json={})

    assert (get_error(response), inbox.messages) == ((503, "storage_unavailable"), [])
    assert (await read_quotation(salesperson_client, draft_path))["status"] == "failed"


async def test_failed_resend_keeps_the_status_and_the_address(salesperson_client, sent_path, inbox):
    inbox.is_down = True

    body = {"customerEmail": "lee@harbour.example"}
    response = await salesperson_client.post(f"{sent_path}/resend", json=body)

    assert get_error(response) == (502, "mail_failed")
    quotation = await read_quotation(salesperson_client, sent_path)
    assert (quotation["status"], quotation["customerEmail"]) == ("sent", CUSTOMER_EMAIL)


@pytest.mark.parametrize(
    ("method", "suffix"), [("PUT", ""), ("DELETE", ""), ("POST", "/send"), ("POST", "/withdraw")]
)
async def test_lease_refuses_other_writes(salesperson_client, sending_path, method, suffix):
    body = build_quotation_body()

    response = await salesperson_client.request(method, sending_path + suffix, json=body)

    assert get_error(response) == (409, "send_in_progress")


async def test_leased_quotation_reads_as_a_draft_that_is_being_sent(
    salesperson_client, sending_path
):
    quotation = await read_quotation(salesperson_client, sending_path)

    assert (quotation["status"], quotation["isSending"]) == ("draft", True)


async def test_no_database_connection_is_held_during_smtp(sending_path, resources):
    assert resources.session_factory.kw["bind"].pool.checkedout() == 0


async def test_expired_lease_reads_as_failed(salesperson_client, sending_path, session):
    await update_quotation(session, sending_path, lease_expires_at=build_past_instant())

    quotation = await read_quotation(salesperson_client, sending_path)

    assert (quotation["status"], quotation["isSending"]) == ("failed", False)


async def test_retry_after_an_expired_lease_keeps_the_number(
    salesperson_client, sending_path, session
):
    await update_quotation(session, sending_path, lease_expires_at=build_past_instant())

    quotation = (await salesperson_client.post(f"{sending_path}/send", json={})).json()

    assert (quotation["status"], quotation["number"][-5:]) == ("sent", "-0001")


async def test_worker_announces_an_expired_lease(
    sending_path, session, resources, open_socket, salesperson
):
    await update_quotation(session, sending_path, lease_expires_at=build_past_instant())
    socket = await open_socket(salesperson)

    await delivery.release_expired_leases(resources)

    assert await receive_event(socket) == {"type": "quote.updated", "id": get_id(sending_path)}


async def test_worker_records_an_expired_lease_once(
    salesperson_client, sending_path, session, resources
):
    await update_quotation(session, sending_path, lease_expires_at=build_past_instant())

    await delivery.release_expired_leases(resources)
    await delivery.release_expired_leases(resources)

    assert await list_event_types(salesperson_client, sending_path) == ["send_failed"]


async def test_worker_keeps_a_current_lease(salesperson_client, sending_path, resources):
    await delivery.release_expired_leases(resources)

    assert (await read_quotation(salesperson_client, sending_path))["isSending"]
