"""The API process is killed while it waits for SMTP to confirm a quotation."""

import asyncio

import httpx
import pytest

from tests.quotations.factories import (
    build_past_instant,
    create_draft,
    read_quotation,
    update_quotation,
)
from tests.support.waiting import wait_until


@pytest.fixture
async def expired_path(start_api, environment, inbox, session):
    """The quotation, once the lease of the killed process has ended."""
    client, process = await start_api(environment)
    path = await create_draft(client)
    inbox.is_unresponsive = True
    request = asyncio.create_task(client.post(f"{path}/send", json={}))
    await wait_until(lambda: inbox.messages)
    process.kill()
    with pytest.raises(httpx.TransportError):
        await request
    inbox.is_unresponsive = False
    await update_quotation(session, path, lease_expires_at=build_past_instant())
    return path


async def test_quotation_ends_as_failed(salesperson_client, expired_path):
    assert (await read_quotation(salesperson_client, expired_path))["status"] == "failed"


async def test_retry_keeps_the_number(salesperson_client, expired_path, inbox):
    response = await salesperson_client.post(f"{expired_path}/send", json={})

    interrupted_message, _retried_message = inbox.messages
    assert response.json()["number"] in interrupted_message["Subject"]
