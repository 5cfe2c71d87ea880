import secrets
from uuid import uuid4

import pytest

from fieldtally.events.service import Event, emit_event
from tests.auth.factories import build_headers, issue_access_token
from tests.entries.factories import build_entry_body, build_entry_path
from tests.support.servers import create_http_client, run_api_process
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
        create_http_client(url, headers) as client,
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


async def test_socket_that_stops_reading_is_dropped_alone(app, open_socket, salesperson, manager):
    hub = app.state.event_hub
    stalled_socket = await open_socket(salesperson)
    reading_socket = await open_socket(manager)
    stalled_socket.transport.pause_reading()

    def list_user_ids():
        return [subscription.user_id for subscription in hub.subscriptions]

    while salesperson.id in list_user_ids():
        # Large and incompressible, to fill the TCP buffers in few iterations.
        hub.publish_event(Event(type=secrets.token_hex(4096), id=uuid4(), is_public=True))
        await receive_event(reading_socket)
    stalled_socket.transport.abort()

    assert list_user_ids() == [manager.id]
