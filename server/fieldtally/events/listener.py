"""The one LISTEN connection of an API process."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from uuid import UUID

from fieldtally.core.database import connect_database
from fieldtally.events.hub import EventHub
from fieldtally.events.service import EVENT_CHANNEL, REVOCATION_CHANNEL, Event

logger = logging.getLogger(__name__)

HEARTBEAT_SECONDS = 10
RECONNECT_DELAY_SECONDS = 1


async def forward_notifications(hub: EventHub, database_url: str) -> None:
    """Forward notifications to `hub` until the connection is lost."""

    def handle_notification(_connection: object, _pid: int, channel: str, payload: object) -> None:
        if channel == EVENT_CHANNEL:
            hub.publish_event(Event.model_validate_json(str(payload)))
        else:
            hub.revoke_subscriptions(UUID(str(payload)))

    terminated = asyncio.Event()
    connection = await connect_database(database_url)
    try:
        connection.add_termination_listener(lambda _connection: terminated.set())
        await connection.add_listener(EVENT_CHANNEL, handle_notification)
        await connection.add_listener(REVOCATION_CHANNEL, handle_notification)
        hub.listening.set()
        while not terminated.is_set():
            # The query detects a connection that the network dropped without closing it.
            await connection.execute("SELECT 1", timeout=HEARTBEAT_SECONDS)
            with suppress(TimeoutError):
                await asyncio.wait_for(terminated.wait(), HEARTBEAT_SECONDS)
    finally:
        hub.report_outage()
        connection.terminate()


async def run_listener(hub: EventHub, database_url: str) -> None:
    while True:
        try:
            await forward_notifications(hub, database_url)
        except Exception as error:
            logger.warning("The event listener failed and will reconnect: %r", error)
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


@asynccontextmanager
async def open_event_hub(database_url: str) -> AsyncIterator[EventHub]:
    hub = EventHub()
    listener = asyncio.create_task(run_listener(hub, database_url))
    try:
        yield hub
    finally:
        listener.cancel()
        await asyncio.wait([listener])
