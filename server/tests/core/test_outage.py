from urllib.parse import urlsplit

import pytest

from tests.entries.factories import build_entry_body, build_entry_path
from tests.support.database import execute_admin_statement
from tests.support.responses import get_error
from tests.support.sockets import receive_close_code, receive_event
from tests.support.waiting import wait_until


@pytest.fixture
async def set_database_available(app, settings, session):
    name = urlsplit(settings.database_url).path.lstrip("/")

    async def set_database_available(is_available):
        await execute_admin_statement(f"ALTER DATABASE {name} ALLOW_CONNECTIONS {is_available}")
        if not is_available:
            await execute_admin_statement(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1", name
            )
            await wait_until(lambda: not app.state.event_hub.listening.is_set())

    yield set_database_available
    await set_database_available(True)
    await session.bind.dispose()
    await wait_until(app.state.event_hub.listening.is_set)


async def test_requests_are_unavailable_during_an_outage(
    salesperson_client, set_database_available
):
    await set_database_available(False)

    # The first request finds its pooled connection closed, and the second cannot connect.
    errors = [get_error(await salesperson_client.get("/entries")) for _ in range(2)]

    assert errors == [(503, "unavailable")] * 2


async def test_outage_asks_sockets_to_reconnect(open_socket, manager, set_database_available):
    socket = await open_socket(manager)

    await set_database_available(False)

    assert await receive_close_code(socket) == 1013


async def test_writes_and_events_resume_after_an_outage(
    salesperson_client, open_socket, manager, set_database_available
):
    await set_database_available(False)
    await salesperson_client.get("/health")
    await set_database_available(True)
    socket = await open_socket(manager)

    await salesperson_client.put(build_entry_path(), json=build_entry_body())

    assert (await receive_event(socket))["type"] == "entry.created"
