"""Writes messages to the outbox, in the transaction of the change that causes them."""

import asyncio
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from fieldtally.core.settings import Settings
from fieldtally.core.time import get_current_time
from fieldtally.events.service import Event
from fieldtally.mail.message import Mail, serialize_mail
from fieldtally.mail.models import MailStatus, OutboxMessage

DEFAULT_LIFETIME = timedelta(days=7)


def get_enqueued_ids(session: AsyncSession) -> list[UUID]:
    """Return the live list of the ids of the messages enqueued through `session`."""
    message_ids: list[UUID] = session.info.setdefault("outbox_message_ids", [])
    return message_ids


async def enqueue_mail(
    session: AsyncSession,
    settings: Settings,
    mail: Mail,
    *,
    reference_id: UUID | None = None,
    status_event: Event | None = None,
    lifetime: timedelta = DEFAULT_LIFETIME,
) -> OutboxMessage:
    """Store `mail` for delivery. It fails if SMTP has not accepted it within `lifetime`."""
    message = OutboxMessage(
        id=uuid4(),
        recipient=mail.recipient.email,
        content=await asyncio.to_thread(serialize_mail, settings, mail),
        expires_at=get_current_time() + lifetime,
        reference_id=reference_id,
        status_event=status_event.model_dump(mode="json") if status_event else None,
    )
    session.add(message)
    await session.flush()
    get_enqueued_ids(session).append(message.id)
    return message


async def cancel_messages(session: AsyncSession, *reference_ids: UUID) -> None:
    """Fail the undelivered messages that were enqueued with one of `reference_ids`."""
    await session.execute(
        update(OutboxMessage)
        .where(
            OutboxMessage.reference_id.in_(reference_ids),
            OutboxMessage.next_attempt_at.is_not(None),
        )
        .values(status=MailStatus.FAILED, content=None, next_attempt_at=None)
    )
