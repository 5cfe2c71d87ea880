"""The TCP connections of a process to PostgreSQL are cut, and the process is not restarted."""

import asyncio
from itertools import chain

import httpx
import pytest

from fieldtally.core import resources as resources_module
from fieldtally.core.resources import open_resources
from fieldtally.mail.delivery import deliver_messages
from fieldtally.main import create_app
from tests.auth.factories import issue_access_token
from tests.entries.factories import build_entry_body, build_entry_path
from tests.mail.factories import create_message, expire_backoffs
from tests.support.responses import list_all_pages
from tests.support.servers import run_worker_process
from tests.support.sockets import open_authenticated_socket, receive_event
from tests.support.waiting import TIMEOUT_SECONDS, wait_until

CLIENT_COUNT = 10


@pytest.fixture
async def client(start_api, proxied_environment):
    client, _process = await start_api(proxied_environment)
    return client


@pytest.fixture
def proxied_settings(settings, proxied_environment):
    return settings.model_copy(update={"database_url": proxied_environment["DATABASE_URL"]})


@pytest.fixture
async def interrupted_saves(client, database_proxy):
    """Save entries concurrently through an outage, repeating each save until it succeeds.

    Returns the status of every response, and the ids of the entries.
    """
    status_codes, entry_ids = [], []
    is_restored = False

    async def save_entries():
        while not is_restored:
            path = build_entry_path()
            while True:
                response = await client.put(path, json=build_entry_body())
                status_codes.append(response.status_code)
                if response.is_success:
                    entry_ids.append(response.json()["id"])
                    break

    tasks = [asyncio.create_task(save_entries()) for _ in range(CLIENT_COUNT)]
    await wait_until(lambda: len(entry_ids) >= CLIENT_COUNT)
    database_proxy.cut_connections()
    await wait_until(lambda: database_proxy.refused_count >= CLIENT_COUNT)
    database_proxy.restore_connections()
    is_restored = True
    await asyncio.wait_for(asyncio.gather(*tasks), TIMEOUT_SECONDS)
    return status_codes, entry_ids


async def test_interrupted_requests_get_503(interrupted_saves):
    status_codes, _entry_ids = interrupted_saves

    assert set(status_codes) == {200, 503}


async def test_repeated_saves_are_stored_once(interrupted_saves, client):
    _status_codes, entry_ids = interrupted_saves

    pages = await list_all_pages(client, "/entries", "id")

    assert sorted(chain.from_iterable(pages)) == sorted(entry_ids)


async def test_live_updates_resume(interrupted_saves, client, resources, manager):
    access_token = await issue_access_token(resources, manager)

    async with open_authenticated_socket(str(client.base_url), access_token) as socket:
        entry = (await client.put(build_entry_path(), json=build_entry_body())).json()

        assert await receive_event(socket) == {"type": "entry.created", "id": entry["id"]}


async def test_silently_dropped_connection_is_replaced(
    proxied_settings, database_proxy, monkeypatch
):
    monkeypatch.setattr(resources_module, "COMMAND_TIMEOUT_SECONDS", 2)
    app = create_app(proxied_settings)

    async with (
        app.router.lifespan_context(app),
        httpx.AsyncClient(
            transport=httpx.ASGITransport(app), base_url="http://localhost"
        ) as client,
    ):
        await client.get("/health")
        database_proxy.stall_connections()
        status_codes = [(await client.get("/health")).status_code for _ in range(2)]

    assert status_codes == [503, 200]


async def test_worker_resumes_delivery(
    proxied_environment, redis_environment, database_proxy, session, settings, inbox
):
    await create_message(session, settings)
    database_proxy.cut_connections()

    async with run_worker_process(proxied_environment | redis_environment):
        await wait_until(lambda: database_proxy.refused_count)
        database_proxy.restore_connections()

        assert len(await wait_until(lambda: inbox.messages)) == 1


async def test_message_accepted_during_an_outage_is_not_repeated(
    proxied_settings, database_proxy, session, settings, resources, inbox
):
    await create_message(session, settings)
    inbox.on_message = database_proxy.cut_connections

    async with open_resources(proxied_settings) as proxied_resources:
        delivery = asyncio.create_task(deliver_messages(proxied_resources))
        await wait_until(lambda: database_proxy.refused_count or delivery.done())
        database_proxy.restore_connections()
        await asyncio.wait([delivery])
    await expire_backoffs(session)
    await deliver_messages(resources)

    assert len(inbox.messages) == 1
