"""Fans notifications out to the sockets of this process, without waiting for any of them."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from enum import IntEnum
from uuid import UUID

from fieldtally.events.service import Event

MAX_QUEUED_MESSAGES = 1000


class CloseCode(IntEnum):
    NORMAL = 1000
    TRY_AGAIN_LATER = 1013
    UNAUTHENTICATED = 4401


class Subscription:
    """The outgoing queue of one socket."""

    def __init__(self, *, user_id: UUID, auth_session_id: UUID) -> None:
        self.user_id = user_id
        self.auth_session_id = auth_session_id
        self.is_manager = False
        self.messages: asyncio.Queue[str] = asyncio.Queue(MAX_QUEUED_MESSAGES)
        self.close_code: asyncio.Future[CloseCode] = asyncio.get_running_loop().create_future()

    def can_receive(self, event: Event) -> bool:
        return self.is_manager or event.is_public or event.owner_id == self.user_id

    def enqueue_message(self, message: str) -> None:
        """Queue `message`. A client that has fallen behind must reconnect and refetch."""
        if self.close_code.done():
            return
        try:
            self.messages.put_nowait(message)
        except asyncio.QueueFull:
            self.request_close(CloseCode.TRY_AGAIN_LATER)

    def request_close(self, code: CloseCode) -> None:
        if not self.close_code.done():
            self.close_code.set_result(code)


class EventHub:
    def __init__(self) -> None:
        self.subscriptions: set[Subscription] = set()
        self.listening = asyncio.Event()

    @contextmanager
    def register_subscription(self, subscription: Subscription) -> Iterator[None]:
        self.subscriptions.add(subscription)
        try:
            yield
        finally:
            self.subscriptions.remove(subscription)

    def publish_event(self, event: Event) -> None:
        message = event.model_dump_json(include={"type", "id"})
        for subscription in self.subscriptions:
            if subscription.can_receive(event):
                subscription.enqueue_message(message)

    def revoke_subscriptions(self, subject_id: UUID) -> None:
        for subscription in self.subscriptions:
            if subject_id in (subscription.user_id, subscription.auth_session_id):
                subscription.request_close(CloseCode.UNAUTHENTICATED)

    def report_outage(self) -> None:
        """Close every socket, because notifications are lost until the listener reconnects."""
        self.listening.clear()
        for subscription in self.subscriptions:
            subscription.request_close(CloseCode.TRY_AGAIN_LATER)
