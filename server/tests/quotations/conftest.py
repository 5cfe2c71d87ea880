import asyncio
from datetime import datetime

import pytest

from fieldtally.core import time
from fieldtally.quotations import delivery
from tests.quotations.factories import create_draft, create_sent_quotation, get_link
from tests.support.waiting import wait_until


@pytest.fixture
async def draft_path(salesperson_client):
    return await create_draft(salesperson_client)


@pytest.fixture
async def sent_path(salesperson_client):
    return await create_sent_quotation(salesperson_client)


@pytest.fixture
def link(sent_path, inbox):
    """The customer's page of the quotation at `sent_path`."""
    return get_link(inbox.messages[0])


@pytest.fixture
async def sending_path(salesperson_client, draft_path, inbox, monkeypatch):
    """A quotation whose message SMTP has taken and not confirmed, so its lease is held."""
    monkeypatch.setattr(delivery, "SEND_TIMEOUT_SECONDS", 60)
    inbox.is_unresponsive = True
    request = asyncio.create_task(salesperson_client.post(f"{draft_path}/send", json={}))
    await wait_until(lambda: inbox.messages)
    inbox.is_unresponsive = False
    yield draft_path
    # A cancelled request leaves its lease behind, as a killed process would.
    request.cancel()
    await asyncio.gather(request, return_exceptions=True)


@pytest.fixture
def set_clock(monkeypatch):
    """Stop the server's clock at an ISO 8601 instant, which must be in the past."""

    def set_clock(instant):
        class FixedDatetime(datetime):
            @classmethod
            def now(cls, tz):
                return datetime.fromisoformat(instant).astimezone(tz)

        monkeypatch.setattr(time, "datetime", FixedDatetime)

    return set_clock
