import pytest

from tests.quotations.factories import (
    build_past_instant,
    create_failed_quotation,
    list_event_types,
    read_quotation,
    update_quotation,
)
from tests.support.responses import get_error, get_field_errors


async def put_outcome(client, path, outcome, **body):
    return await client.put(f"{path}/outcome", json={"outcome": outcome, **body})


async def test_recorded_outcome_names_the_member(salesperson_client, sent_path):
    response = await put_outcome(salesperson_client, sent_path, "accepted", note="By phone.")

    quotation = response.json()
    assert (quotation["status"], quotation["outcome"]) == ("sent", "accepted")
    expected_event = {"type": "accepted", "recordedBy": "Sam Rivera", "note": "By phone."}
    assert quotation["history"][-1].items() >= expected_event.items()


async def test_recorded_outcome_mails_nobody(salesperson_client, sent_path, inbox):
    await put_outcome(salesperson_client, sent_path, "accepted")

    assert len(inbox.messages) == 1


async def test_correction_keeps_the_decision_of_the_customer_in_the_history(
    salesperson_client, anonymous_client, sent_path, link
):
    await anonymous_client.post(link, data={"decision": "decline"})

    await put_outcome(salesperson_client, sent_path, "accepted")

    assert await list_event_types(salesperson_client, sent_path) == ["sent", "declined", "accepted"]


async def test_repeated_outcome_adds_no_event(salesperson_client, sent_path):
    for outcome in ("awaiting", "declined", "declined"):
        await put_outcome(salesperson_client, sent_path, outcome)

    assert await list_event_types(salesperson_client, sent_path) == ["sent", "declined"]


async def test_recorded_outcome_ends_the_choice_on_the_page(
    salesperson_client, anonymous_client, sent_path, link
):
    await put_outcome(salesperson_client, sent_path, "declined")

    await anonymous_client.post(link, data={"decision": "accept", "name": "Dana"})

    assert (await read_quotation(salesperson_client, sent_path))["outcome"] == "declined"


async def test_cleared_decision_returns_to_opened(
    salesperson_client, anonymous_client, sent_path, link
):
    await anonymous_client.get(f"{link}/pdf")
    await put_outcome(salesperson_client, sent_path, "declined")

    response = await put_outcome(salesperson_client, sent_path, "awaiting")

    assert response.json()["outcome"] == "opened"


async def test_decision_cleared_after_the_validity_date_reads_as_expired(
    salesperson_client, sent_path, session
):
    await put_outcome(salesperson_client, sent_path, "declined")
    await update_quotation(session, sent_path, expires_at=build_past_instant())

    response = await put_outcome(salesperson_client, sent_path, "awaiting")

    assert response.json()["outcome"] == "expired"


async def test_outcome_can_be_recorded_after_the_expiry(salesperson_client, sent_path, session):
    await update_quotation(session, sent_path, expires_at=build_past_instant())

    await put_outcome(salesperson_client, sent_path, "accepted")

    assert await list_event_types(salesperson_client, sent_path) == ["sent", "expired", "accepted"]


@pytest.mark.parametrize("outcome", ["opened", "expired", "withdrawn"])
async def test_only_a_decision_can_be_recorded(salesperson_client, sent_path, outcome):
    response = await put_outcome(salesperson_client, sent_path, outcome)

    assert get_field_errors(response) == {"outcome": "invalid"}


@pytest.mark.parametrize(("method", "suffix"), [("PUT", "/outcome"), ("POST", "/withdraw")])
async def test_draft_takes_no_outcome(salesperson_client, draft_path, method, suffix):
    body = {"outcome": "accepted"}

    response = await salesperson_client.request(method, draft_path + suffix, json=body)

    assert get_error(response) == (409, "not_sent")


async def test_repeated_withdrawal_adds_one_event(salesperson_client, sent_path):
    for _ in range(2):
        await salesperson_client.post(f"{sent_path}/withdraw", json={"note": "Wrong price."})

    assert await list_event_types(salesperson_client, sent_path) == ["sent", "withdrawn"]


async def test_failed_quotation_can_be_withdrawn(salesperson_client, inbox):
    path = await create_failed_quotation(salesperson_client, inbox)

    quotation = (await salesperson_client.post(f"{path}/withdraw", json={})).json()

    assert (quotation["status"], quotation["outcome"]) == ("failed", "withdrawn")


@pytest.mark.parametrize(
    ("method", "suffix"), [("PUT", "/outcome"), ("POST", "/send"), ("POST", "/resend")]
)
async def test_withdrawal_is_final(salesperson_client, sent_path, method, suffix):
    await salesperson_client.post(f"{sent_path}/withdraw", json={})

    body = {"outcome": "accepted"}
    response = await salesperson_client.request(method, sent_path + suffix, json=body)

    assert get_error(response) == (409, "withdrawn")
