import asyncio
from datetime import UTC, datetime, timedelta

import pytest

from fieldtally.quotations.models import Quotation
from fieldtally.quotations.outcomes import expire_quotations
from fieldtally.sync.service import lock_record
from fieldtally.users.models import Role
from tests.quotations.factories import (
    build_past_instant,
    get_id,
    get_link,
    list_event_types,
    read_quotation,
    update_quotation,
)
from tests.support.locks import wait_for_blocked_transactions
from tests.support.smtp import get_text
from tests.users.factories import create_user

ACCEPTANCE = {"decision": "accept", "name": "Dana Whitfield"}
DECLINE = {"decision": "decline", "reason": "Over budget."}


def list_notices(inbox):
    return inbox.list_messages("sam@team.example")


@pytest.mark.parametrize(
    ("form", "expected_event"),
    [
        (ACCEPTANCE, {"type": "accepted", "signerName": "Dana Whitfield"}),
        (DECLINE, {"type": "declined", "note": "Over budget."}),
        ({"decision": "decline"}, {"type": "declined", "note": None}),
    ],
)
async def test_form_records_the_decision(
    salesperson_client, anonymous_client, sent_path, link, form, expected_event
):
    await anonymous_client.post(link, data=form)

    quotation = await read_quotation(salesperson_client, sent_path)
    assert quotation["outcome"] == expected_event["type"]
    assert quotation["history"][-1].items() >= expected_event.items()


async def test_page_confirms_an_acceptance(anonymous_client, link):
    response = await anonymous_client.post(link, data=ACCEPTANCE, follow_redirects=True)

    assert "Accepted by <bdi>Dana Whitfield</bdi>" in response.text


@pytest.mark.parametrize("name", [" ", "x" * 121, "a\0b"], ids=["blank", "long", "nul"])
async def test_acceptance_needs_a_name(salesperson_client, anonymous_client, sent_path, link, name):
    response = await anonymous_client.post(link, data={"decision": "accept", "name": name})

    assert (response.status_code, "Enter your name" in response.text) == (422, True)
    assert (await read_quotation(salesperson_client, sent_path))["outcome"] == "awaiting"


async def test_reason_that_is_too_long_is_returned_in_the_form(anonymous_client, link):
    response = await anonymous_client.post(link, data={"decision": "decline", "reason": "x" * 1001})

    assert (response.status_code, "x" * 1001 in response.text) == (422, True)


async def test_salesperson_receives_a_notice_with_the_reason(anonymous_client, link, inbox):
    await anonymous_client.post(link, data=DECLINE)

    [notice] = list_notices(inbox)
    assert notice["Subject"].startswith("Harbour Foods declined quotation Q-")
    assert "Over budget." in get_text(notice)


async def test_active_managers_receive_the_notice_of_an_inactive_salesperson(
    anonymous_client, link, inbox, session, salesperson, manager, colleague
):
    await create_user(session, role=Role.MANAGER, active=False)
    salesperson.active = False
    await session.commit()

    await anonymous_client.post(link, data=ACCEPTANCE)

    assert [notice["X-Envelope-To"] for notice in inbox.messages[1:]] == ["maya@team.example"]


async def test_invited_manager_receives_no_notice_before_joining(
    anonymous_client, link, inbox, session, salesperson
):
    invitee = await create_user(session, role=Role.MANAGER, password_hash=None)
    salesperson.active = False
    await session.commit()

    await anonymous_client.post(link, data=ACCEPTANCE)

    assert inbox.list_messages(invitee.email) == []


async def test_decision_stands_while_smtp_is_down(
    salesperson_client, anonymous_client, sent_path, link, inbox
):
    inbox.is_down = True

    await anonymous_client.post(link, data=ACCEPTANCE)

    assert (await read_quotation(salesperson_client, sent_path))["outcome"] == "accepted"


async def test_acceptance_of_an_unconfirmed_message_marks_the_quotation_sent(
    salesperson_client, anonymous_client, sending_path, inbox, session
):
    await update_quotation(session, sending_path, lease_expires_at=build_past_instant())

    await anonymous_client.post(get_link(inbox.messages[0]), data=ACCEPTANCE)

    quotation = await read_quotation(salesperson_client, sending_path)
    assert (quotation["status"], quotation["outcome"]) == ("sent", "accepted")


@pytest.mark.parametrize("other_form", [ACCEPTANCE, DECLINE], ids=["accept", "decline"])
async def test_racing_decisions_leave_one_outcome_and_one_notice(
    salesperson_client, anonymous_client, sent_path, link, inbox, session, other_form
):
    await lock_record(session, Quotation, get_id(sent_path))
    requests = asyncio.gather(
        anonymous_client.post(link, data=ACCEPTANCE), anonymous_client.post(link, data=other_form)
    )
    await wait_for_blocked_transactions(session, 2)

    await session.commit()
    await requests

    outcome = (await read_quotation(salesperson_client, sent_path))["outcome"]
    assert await list_event_types(salesperson_client, sent_path) == ["sent", outcome]
    assert [outcome in notice["Subject"] for notice in list_notices(inbox)] == [True]


async def test_acceptance_that_waits_past_the_expiry_is_not_recorded(
    salesperson_client, anonymous_client, sent_path, link, inbox, session, resources
):
    await lock_record(session, Quotation, get_id(sent_path))
    request = asyncio.create_task(anonymous_client.post(link, data=ACCEPTANCE))
    await wait_for_blocked_transactions(session, 1)

    await update_quotation(session, sent_path, expires_at=build_past_instant())
    await asyncio.gather(request, expire_quotations(resources))

    assert await list_event_types(salesperson_client, sent_path) == ["sent", "expired"]
    assert list_notices(inbox) == []


async def test_expiry_does_not_overwrite_an_acceptance_that_won_the_lock(
    salesperson_client, anonymous_client, sent_path, link, inbox, session, resources, set_clock
):
    expires_at = datetime(2025, 1, 16, tzinfo=UTC)
    await update_quotation(session, sent_path, expires_at=expires_at)
    await lock_record(session, Quotation, get_id(sent_path))
    request = asyncio.create_task(anonymous_client.post(link, data=ACCEPTANCE))
    await wait_for_blocked_transactions(session, 1)
    job = asyncio.create_task(expire_quotations(resources))
    await wait_for_blocked_transactions(session, 2)

    # The job has selected the quotation as overdue, while the API's clock is a second behind.
    set_clock((expires_at - timedelta(seconds=1)).isoformat())
    await session.commit()
    await asyncio.gather(request, job)

    assert await list_event_types(salesperson_client, sent_path) == ["sent", "accepted"]
    assert len(list_notices(inbox)) == 1
