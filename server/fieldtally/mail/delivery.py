"""Delivers outbox messages. API processes and workers may run it concurrently."""

import asyncio
import logging
from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.ext.asyncio import AsyncSession

from fieldtally.core.resources import Resources
from fieldtally.core.settings import Settings
from fieldtally.core.time import get_current_time
from fieldtally.events.service import Event, emit_event
from fieldtally.mail.models import MailStatus, OutboxMessage
from fieldtally.mail.smtp import DeliveryError, transmit_message

logger = logging.getLogger(__name__)

BATCH_SIZE = 3
SMTP_TIMEOUT_SECONDS = 60
LEASE_DURATION = timedelta(seconds=2 * SMTP_TIMEOUT_SECONDS)
INITIAL_BACKOFF_SECONDS = 5
MAX_BACKOFF_SECONDS = 600
RECORD_RETRY_DELAY_SECONDS = 1


async def deliver_messages(resources: Resources, message_ids: Sequence[UUID] | None = None) -> None:
    """Attempt every due message, or only those of `message_ids`."""
    while True:
        async with resources.session_factory.begin() as session:
            messages = await claim_messages(session, message_ids)
        # One failure must not cancel a sibling that SMTP may be accepting.
        results = await asyncio.gather(
            *(deliver_message(resources, message) for message in messages), return_exceptions=True
        )
        for result in results:
            if result is not None:
                raise result
        if len(messages) < BATCH_SIZE:
            return


async def claim_messages(
    session: AsyncSession, message_ids: Sequence[UUID] | None = None
) -> Sequence[OutboxMessage]:
    """Lease a batch of due messages. A message whose sender crashes is due when its lease ends."""
    now = get_current_time()
    due = (
        select(OutboxMessage.id)
        .where(OutboxMessage.next_attempt_at <= now)
        .order_by(OutboxMessage.next_attempt_at)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True, key_share=True)
    )
    if message_ids is not None:
        due = due.where(OutboxMessage.id.in_(message_ids))
    claimed = await session.scalars(
        update(OutboxMessage)
        .where(OutboxMessage.id == due.cte().c.id)
        .values(next_attempt_at=now + LEASE_DURATION, attempt_count=OutboxMessage.attempt_count + 1)
        .returning(OutboxMessage)
    )
    return claimed.all()


async def deliver_message(resources: Resources, message: OutboxMessage) -> None:
    status = await attempt_delivery(resources.settings, message)
    # An unrecorded delivery is repeated when its lease ends, so recording is retried until then.
    while True:
        try:
            async with resources.session_factory.begin() as session:
                await record_attempt(session, message, status)
            return
        except (OSError, SQLAlchemyError) as error:
            if message.next_attempt_at is None or message.next_attempt_at <= get_current_time():
                raise
            logger.warning("Cannot record message %s as %s: %r", message.id, status, error)
            await asyncio.sleep(RECORD_RETRY_DELAY_SECONDS)


async def attempt_delivery(settings: Settings, message: OutboxMessage) -> MailStatus:
    if message.content is None or message.expires_at <= get_current_time():
        return MailStatus.FAILED
    try:
        await transmit_message(
            settings,
            recipient=message.recipient,
            content=message.content,
            timeout_seconds=SMTP_TIMEOUT_SECONDS,
        )
    except DeliveryError as error:
        logger.warning("Message %s, attempt %d: %s", message.id, message.attempt_count, error)
        return MailStatus.FAILED if error.is_permanent else MailStatus.RETRYING
    return MailStatus.DELIVERED


def compute_backoff(attempt_count: int) -> timedelta:
    seconds = INITIAL_BACKOFF_SECONDS << (attempt_count - 1)
    return timedelta(seconds=min(seconds, MAX_BACKOFF_SECONDS))


async def record_attempt(session: AsyncSession, message: OutboxMessage, status: MailStatus) -> None:
    statement = update(OutboxMessage).where(OutboxMessage.id == message.id).values(status=status)
    if status is MailStatus.RETRYING:
        # The condition keeps a message that was cancelled during the attempt from being revived.
        statement = statement.where(OutboxMessage.next_attempt_at.is_not(None)).values(
            next_attempt_at=get_current_time() + compute_backoff(message.attempt_count)
        )
    else:
        statement = statement.values(content=None, next_attempt_at=None)
    await session.execute(statement)

    if message.status_event is not None and status is not message.status:
        await emit_event(session, Event.model_validate(message.status_event))
