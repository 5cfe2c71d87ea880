from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from fieldtally.core.models import Base
from fieldtally.core.time import get_current_time


class MailStatus(StrEnum):
    QUEUED = "queued"
    RETRYING = "retrying"
    DELIVERED = "delivered"
    FAILED = "failed"


class OutboxMessage(Base):
    __tablename__ = "outbox_messages"
    __table_args__ = (
        Index(None, "next_attempt_at", postgresql_where=text("next_attempt_at IS NOT NULL")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    recipient: Mapped[str]
    # The serialized MIME message. Null once the status is delivered or failed.
    content: Mapped[bytes | None]
    status: Mapped[MailStatus] = mapped_column(default=MailStatus.QUEUED)
    attempt_count: Mapped[int] = mapped_column(default=0)
    # The end of the back-off or of the current lease. Null once no attempt remains.
    next_attempt_at: Mapped[datetime | None] = mapped_column(default=get_current_time)
    expires_at: Mapped[datetime]
    # The record that caused the message, by which its feature finds the status.
    reference_id: Mapped[UUID | None] = mapped_column(index=True)
    # The event to emit whenever the status changes.
    status_event: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
