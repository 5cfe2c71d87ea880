import asyncio
from uuid import uuid4

import pytest

from fieldtally.mail.delivery import deliver_messages
from tests.feedback.factories import create_feedback, submit_feedback
from tests.mail.factories import expire_backoffs
from tests.products.factories import create_product
from tests.stakeholders.factories import create_stakeholder
from tests.support.responses import get_error
from tests.support.smtp import get_html, get_text
from tests.support.sockets import receive_event

FEEDBACK_ID = uuid4()
PATH = f"/feedback/{FEEDBACK_ID}"
STAKEHOLDER_EMAILS = ["ines@product.example", "omar@product.example"]


def list_recipients(inbox):
    return sorted(message["X-Envelope-To"] for message in inbox.messages)


async def get_counts(client):
    """Return the notified, pending and unnotified counts."""
    feedback = (await client.get(PATH)).json()
    return feedback["notifiedCount"], feedback["pendingNoticeCount"], feedback["unnotifiedCount"]


@pytest.fixture
async def feedback_during_outage(salesperson_client, product, stakeholders, inbox):
    inbox.is_down = True
    await submit_feedback(salesperson_client, product, FEEDBACK_ID)
    inbox.is_down = False


async def test_only_the_stakeholders_of_the_product_are_notified(
    salesperson_client, session, product, stakeholders, inbox
):
    await create_stakeholder(session, "Zoe Park", await create_product(session))

    await submit_feedback(salesperson_client, product, FEEDBACK_ID)

    assert list_recipients(inbox) == STAKEHOLDER_EMAILS
    assert await get_counts(salesperson_client) == (2, 0, 0)


async def test_notice_states_the_feedback(salesperson_client, product, stakeholders, inbox):
    await submit_feedback(salesperson_client, product, priority="high")

    [message] = inbox.list_messages("ines@product.example")
    assert message["Subject"] == "[High priority] Complaint from Northwind: Bilge pump"
    assert message["Reply-To"] == "Sam Rivera <sam@team.example>"
    assert "The seal leaks." in get_text(message)
    assert "The seal leaks." in get_html(message)


async def test_markup_and_line_breaks_stay_text(salesperson_client, product, stakeholders, inbox):
    await submit_feedback(
        salesperson_client, product, customerName="<b>North\nwind", description="<b>Leak</b>"
    )

    [message] = inbox.list_messages("ines@product.example")
    assert message["Subject"] == "Complaint from <b>North wind: Bilge pump"
    assert "<b>" not in get_html(message)


async def test_concurrent_replays_send_one_set_of_notices(
    salesperson_client, product, stakeholders, inbox
):
    responses = await asyncio.gather(
        *(submit_feedback(salesperson_client, product, FEEDBACK_ID) for _ in range(4))
    )

    assert [response.status_code for response in responses] == [200] * 4
    assert list_recipients(inbox) == STAKEHOLDER_EMAILS


async def test_product_without_stakeholders_notifies_nobody(salesperson_client, product):
    await submit_feedback(salesperson_client, product, FEEDBACK_ID)

    assert await get_counts(salesperson_client) == (0, 0, 0)


async def test_feedback_on_a_deleted_product_reaches_its_stakeholders(
    salesperson_client, manager_client, product, stakeholders, inbox
):
    await manager_client.delete(f"/products/{product.id}")

    await submit_feedback(salesperson_client, product)

    assert list_recipients(inbox) == STAKEHOLDER_EMAILS


async def test_edited_stakeholder_still_receives_feedback_on_a_deleted_product(
    salesperson_client, manager_client, product, stakeholders, inbox
):
    await manager_client.delete(f"/products/{product.id}")
    path = f"/stakeholders/{stakeholders[0].id}"
    await manager_client.put(path, json=(await manager_client.get(path)).json())

    await submit_feedback(salesperson_client, product)

    assert list_recipients(inbox) == STAKEHOLDER_EMAILS


async def test_notices_are_pending_during_an_outage(salesperson_client, feedback_during_outage):
    assert await get_counts(salesperson_client) == (0, 2, 0)


async def test_notices_are_delivered_after_an_outage(
    salesperson_client, feedback_during_outage, session, resources, inbox
):
    await expire_backoffs(session)

    await deliver_messages(resources)

    assert list_recipients(inbox) == STAKEHOLDER_EMAILS
    assert await get_counts(salesperson_client) == (2, 0, 0)


async def test_delivery_reaches_the_socket_of_the_owner(
    feedback_during_outage, open_socket, salesperson, session, resources
):
    socket = await open_socket(salesperson)
    await expire_backoffs(session)

    await deliver_messages(resources)

    assert await receive_event(socket) == {"type": "feedback.updated", "id": str(FEEDBACK_ID)}


async def test_refused_address_is_not_counted(salesperson_client, product, stakeholders, inbox):
    inbox.refused_addresses.add("omar@product.example")

    await submit_feedback(salesperson_client, product, FEEDBACK_ID)

    assert await get_counts(salesperson_client) == (1, 0, 1)


async def test_deleting_a_stakeholder_keeps_the_count(
    salesperson_client, manager_client, product, stakeholders
):
    await submit_feedback(salesperson_client, product, FEEDBACK_ID)

    await manager_client.delete(f"/stakeholders/{stakeholders[0].id}")

    assert await get_counts(salesperson_client) == (2, 0, 0)


async def test_notify_mails_only_the_stakeholder_added_later(
    salesperson_client, manager_client, session, product, stakeholders, inbox
):
    await submit_feedback(salesperson_client, product, FEEDBACK_ID)
    await create_stakeholder(session, "Zoe Park", product)

    await asyncio.gather(*(manager_client.post(f"{PATH}/notify") for _ in range(2)))

    assert list_recipients(inbox) == [*STAKEHOLDER_EMAILS, "zoe@product.example"]
    assert await get_counts(salesperson_client) == (3, 0, 0)


async def test_notify_repeats_a_failed_notice(
    salesperson_client, manager_client, product, stakeholders, inbox
):
    inbox.refused_addresses.add("omar@product.example")
    await submit_feedback(salesperson_client, product, FEEDBACK_ID)
    inbox.refused_addresses.clear()

    await manager_client.post(f"{PATH}/notify")

    assert list_recipients(inbox) == STAKEHOLDER_EMAILS


async def test_salesperson_cannot_notify(salesperson_client, session, salesperson, product):
    await create_feedback(session, salesperson, product, id=FEEDBACK_ID)

    response = await salesperson_client.post(f"{PATH}/notify")

    assert get_error(response) == (403, "forbidden")
