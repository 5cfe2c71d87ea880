"""Notifications that PostgreSQL delivers to every API process when the transaction commits."""

from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

EVENT_CHANNEL = "fieldtally_events"
REVOCATION_CHANNEL = "fieldtally_revocations"

NOTIFY = select(func.pg_notify(bindparam("channel"), bindparam("payload")))


class Event(BaseModel, frozen=True):
    """A change to record `id`; `type` is `<resource>.<created|updated|deleted>`.

    Managers receive every event. A salesperson receives it if they are `owner_id`, or if
    `is_public` is set.
    """

    type: str
    id: UUID
    owner_id: UUID | None = None
    is_public: bool = False


async def emit_event(session: AsyncSession, event: Event) -> None:
    await session.execute(NOTIFY, {"channel": EVENT_CHANNEL, "payload": event.model_dump_json()})


async def revoke_sockets(session: AsyncSession, subject_id: UUID) -> None:
    """Close the sockets of the user or the auth session whose id is `subject_id`."""
    await session.execute(NOTIFY, {"channel": REVOCATION_CHANNEL, "payload": str(subject_id)})
