import asyncio
import socket
from dataclasses import replace
from datetime import timedelta

import pytest

from fieldtally.mail import delivery
from fieldtally.mail.delivery import claim_messages, compute_backoff, deliver_messages
from fieldtally.mail.outbox import enqueue_mail
from fieldtally.mail.smtp import DeliveryError, send_mail
from tests.mail.factories import build_mail, create_message, expire_backoffs
from tests.support.waiting import wait_until


async def get_status(session, message):
    await session.refresh(message)
    return message.status


async def test_rolled_back_message_is_not_sent(session, settings, resources, inbox):
    await enqueue_mail(session, settings, build_mail())
    await session.rollback()

    await deliver_messages(resources)

    assert inbox.messages == []


async def test_delivered_content_is_erased(session, settings, resources):
    message = await create_message(session, settings)

    await deliver_messages(resources)

    assert (await get_status(session, message), message.content) == ("delivered", None)


async def test_concurrent_workers_send_each_message_once(session, settings, resources, inbox):
    recipients = [f"user{index}@customer.example" for index in range(10)]
    for recipient in recipients:
        await create_message(session, settings, build_mail(recipient))

    await asyncio.gather(deliver_messages(resources), deliver_messages(resources))

    assert sorted(message["X-Envelope-To"] for message in inbox.messages) == recipients


async def test_leased_message_is_not_claimed_again(session, settings):
    await create_message(session, settings)
    await claim_messages(session)

    assert await claim_messages(session) == []


async def test_message_is_sent_after_an_abandoned_lease(session, settings, resources, inbox):
    await create_message(session, settings)
    await claim_messages(session)
    await expire_backoffs(session)

    await deliver_messages(resources)

    assert len(inbox.messages) == 1


async def test_failed_attempt_waits_for_its_backoff(
    session, settings, resources, inbox, monkeypatch
):
    monkeypatch.setattr(delivery, "INITIAL_BACKOFF_SECONDS", 600)
    await create_message(session, settings)
    inbox.is_down = True
    await deliver_messages(resources)
    inbox.is_down = False

    await deliver_messages(resources)

    assert inbox.messages == []


def test_backoff_doubles_up_to_ten_minutes():
    seconds = [compute_backoff(count).total_seconds() for count in (1, 2, 3, 8, 1000)]

    assert seconds == [5, 10, 20, 600, 600]


async def test_unreachable_server_is_retried(session, settings, resources):
    message = await create_message(session, settings)

    with socket.socket() as unlistening_socket:
        unlistening_socket.bind(("127.0.0.1", 0))
        changes = {"smtp_port": unlistening_socket.getsockname()[1]}
        await deliver_messages(replace(resources, settings=settings.model_copy(update=changes)))

    assert await get_status(session, message) == "retrying"


async def test_refused_address_fails_and_blocks_no_other(session, settings, resources, inbox):
    inbox.refused_addresses.add("gone@customer.example")
    refused = await create_message(session, settings, build_mail("gone@customer.example"))
    accepted = await create_message(session, settings)

    await deliver_messages(resources)

    assert await get_status(session, refused) == "failed"
    assert await get_status(session, accepted) == "delivered"


async def test_expired_message_is_dropped(session, settings, resources, inbox):
    message = await create_message(session, settings, lifetime=timedelta(0))

    await deliver_messages(resources)

    assert (await get_status(session, message), inbox.messages) == ("failed", [])


async def test_retry_after_a_crash_repeats_the_message_id(session, settings, resources, inbox):
    await create_message(session, settings)
    inbox.is_unresponsive = True
    worker = asyncio.create_task(deliver_messages(resources))
    await wait_until(lambda: inbox.messages)
    worker.cancel()
    inbox.is_unresponsive = False

    await expire_backoffs(session)
    await deliver_messages(resources)

    first, second = inbox.messages
    assert first["Message-ID"] == second["Message-ID"]


async def test_direct_send_times_out_on_an_unresponsive_server(settings, inbox):
    inbox.is_unresponsive = True

    with pytest.raises(DeliveryError, match="TimeoutError"):
        await send_mail(settings, build_mail(), timeout_seconds=0.2)


async def test_starttls_is_never_downgraded(settings, inbox):
    secure_settings = settings.model_copy(update={"smtp_security": "starttls"})

    with pytest.raises(DeliveryError, match="STARTTLS"):
        await send_mail(secure_settings, build_mail(), timeout_seconds=30)
