from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from fieldtally.core.models import Base
from fieldtally.users.models import User


class AuthSession(Base):
    """One sign-in. Both tokens name it, so deleting the row revokes them."""

    __tablename__ = "auth_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), index=True)
    expires_at: Mapped[datetime]


class CodePurpose(StrEnum):
    INVITE = "invite"
    RESET = "reset"


class OneTimeCode(Base):
    __tablename__ = "one_time_codes"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), index=True)
    purpose: Mapped[CodePurpose]
    digest: Mapped[str]
    expires_at: Mapped[datetime]


class AttemptCounter(Base):
    """The attempts at `action` for `email` in the window that ends at `expires_at`."""

    __tablename__ = "attempt_counters"

    action: Mapped[str] = mapped_column(primary_key=True)
    email: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
