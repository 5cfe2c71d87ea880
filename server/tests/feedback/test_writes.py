from uuid import uuid4

import pytest

from tests.feedback.factories import create_feedback, submit_feedback
from tests.support.responses import get_error, get_field_errors
from tests.support.sockets import receive_event


async def test_submitted_feedback_is_open(salesperson_client, product):
    response = await submit_feedback(salesperson_client, product)

    expected = {"status": "open", "ownerName": "Sam Rivera", "productName": "Bilge pump"}
    assert response.json().items() >= expected.items()


async def test_replay_returns_the_record_unchanged(salesperson_client, product):
    feedback = (await submit_feedback(salesperson_client, product)).json()

    response = await submit_feedback(salesperson_client, product, feedback["id"], priority="high")

    assert response.json() == feedback


async def test_replay_of_a_colleagues_id_is_not_found(
    colleague_client, session, salesperson, product
):
    feedback = await create_feedback(session, salesperson, product)

    response = await submit_feedback(colleague_client, product, feedback.id)

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("kind", "praise", "invalid"),
        ("customerName", " ", "required"),
        ("productId", "00000000-0000-4000-8000-000000000000", "invalid"),
        ("priority", "urgent", "invalid"),
        ("description", " ", "required"),
        pytest.param("description", "x" * 4001, "too_long", id="description-too_long"),
    ],
)
async def test_invalid_field_is_refused(salesperson_client, product, field, value, expected_code):
    response = await submit_feedback(salesperson_client, product, **{field: value})

    assert get_field_errors(response) == {field: expected_code}


async def test_anonymous_submission_is_refused(anonymous_client, product):
    response = await submit_feedback(anonymous_client, product)

    assert get_error(response) == (401, "unauthenticated")


async def test_submission_reaches_the_socket_of_a_manager(
    salesperson_client, open_socket, manager, product
):
    socket = await open_socket(manager)

    feedback = (await submit_feedback(salesperson_client, product)).json()

    assert await receive_event(socket) == {"type": "feedback.created", "id": feedback["id"]}


async def test_manager_sets_the_status(
    manager_client, salesperson_client, session, salesperson, product
):
    feedback = await create_feedback(session, salesperson, product)

    await manager_client.patch(f"/feedback/{feedback.id}", json={"status": "in_progress"})

    response = await salesperson_client.get(f"/feedback/{feedback.id}")
    assert response.json()["status"] == "in_progress"


async def test_status_change_reaches_the_socket_of_the_owner(
    manager_client, open_socket, session, salesperson, product
):
    feedback = await create_feedback(session, salesperson, product)
    socket = await open_socket(salesperson)

    await manager_client.patch(f"/feedback/{feedback.id}", json={"status": "closed"})

    assert await receive_event(socket) == {"type": "feedback.updated", "id": str(feedback.id)}


async def test_salesperson_cannot_set_the_status(salesperson_client, session, salesperson, product):
    feedback = await create_feedback(session, salesperson, product)

    response = await salesperson_client.patch(f"/feedback/{feedback.id}", json={"status": "closed"})

    assert get_error(response) == (403, "forbidden")


async def test_status_of_unknown_feedback_is_not_found(manager_client):
    response = await manager_client.patch(f"/feedback/{uuid4()}", json={"status": "closed"})

    assert get_error(response) == (404, "not_found")
