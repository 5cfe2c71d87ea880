from uuid import uuid4

import httpx
import pytest

from fieldtally.events.hub import MAX_QUEUED_MESSAGES, EventHub, Subscription
from fieldtally.events.service import Event, emit_event
from tests.auth.factories import build_headers, issue_access_token
from tests.entries.factories import build_entry_body, build_entry_path
from tests.support.servers import run_api_process
from tests.support.sockets import receive_event


async def receive_types_so_far(socket, session):
    """Emit a public marker, and return the types of the events that precede it."""
    await emit_event(session, Event(type="marker.created", id=uuid4(), is_public=True))
    await session.commit()
    event_types = []
    while (event := await receive_event(socket))["type"] != "marker.created":
        event_types.append(event["type"])
    return event_types


@pytest.fixture
async def second_process_client(environment, resources, salesperson):
    headers = build_headers(await issue_access_token(resources, salesperson))
    async with (
        run_api_process(environment) as (url, _process),
        httpx.AsyncClient(base_url=url, headers=headers, trust_env=False, timeout=30) as client,
    ):
        yield client


async def test_entry_saved_in_another_process_reaches_a_manager(
    second_process_client, open_socket, manager
):
    socket = await open_socket(manager)

    entry = (await second_process_client.put(build_entry_path(), json=build_entry_body())).json()

    assert await receive_event(socket) == {"type": "entry.created", "id": entry["id"]}


async def test_entry_saved_in_another_process_reaches_no_colleague(
    second_process_client, open_socket, colleague, session
):
    socket = await open_socket(colleague)

    response = await second_process_client.put(build_entry_path(), json=build_entry_body())

    assert response.status_code == 200
    assert await receive_types_so_far(socket, session) == []


async def test_owner_receives_one_event_for_each_change(
    salesperson_client, salesperson, open_socket, session
):
    socket = await open_socket(salesperson)
    path = build_entry_path()

    for notes in ("first", "first", "second"):
        await salesperson_client.put(path, json=build_entry_body(notes=notes))
    await salesperson_client.delete(path)

    assert await receive_types_so_far(socket, session) == [
        "entry.created",
        "entry.updated",
        "entry.deleted",
    ]


async def test_rolled_back_event_is_not_sent(manager, open_socket, session):
    socket = await open_socket(manager)

    await emit_event(session, Event(type="entry.created", id=uuid4()))
    await session.rollback()

    assert await receive_types_so_far(socket, session) == []


async def test_subscriber_that_stops_reading_is_closed_alone():
    hub = EventHub()
    stalled, reading = (Subscription(user_id=uuid4(), auth_session_id=uuid4()) for _ in range(2))

    with hub.register_subscription(stalled), hub.register_subscription(reading):
        for _ in range(MAX_QUEUED_MESSAGES + 1):
            hub.publish_event(Event(type="product.updated", id=uuid4(), is_public=True))
            reading.messages.get_nowait()

    assert (stalled.close_code.result(), reading.close_code.done()) == (1013, False)
