"""Single-use invite and reset codes, stored as an HMAC."""

import hmac
import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldtally.auth.models import CodePurpose, OneTimeCode
from fieldtally.core.settings import Settings
from fieldtally.core.time import get_current_time
from fieldtally.mail.outbox import cancel_messages

CODE_LENGTH = 8
CODE_LIFETIMES = {CodePurpose.INVITE: timedelta(days=7), CodePurpose.RESET: timedelta(minutes=30)}


def compute_digest(settings: Settings, user_id: UUID, code: str) -> str:
    key = settings.secret_key.get_secret_value().encode()
    return hmac.digest(key, f"{user_id}:{code}".encode(), "sha256").hex()


async def issue_code(
    session: AsyncSession, settings: Settings, *, user_id: UUID, purpose: CodePurpose
) -> tuple[UUID, str]:
    """Replace the user's code for `purpose`, and return the new code's row id and digits."""
    await revoke_codes(session, user_id=user_id, purpose=purpose)
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    record = OneTimeCode(
        user_id=user_id,
        purpose=purpose,
        digest=compute_digest(settings, user_id, code),
        expires_at=get_current_time() + CODE_LIFETIMES[purpose],
    )
    session.add(record)
    await session.flush()
    return record.id, code


async def is_code_valid(
    session: AsyncSession, settings: Settings, *, user_id: UUID, code: str
) -> bool:
    has_code = exists().where(
        OneTimeCode.user_id == user_id,
        OneTimeCode.digest == compute_digest(settings, user_id, code),
        OneTimeCode.expires_at > get_current_time(),
    )
    return bool(await session.scalar(select(has_code)))


async def revoke_codes(
    session: AsyncSession, *, user_id: UUID, purpose: CodePurpose | None = None
) -> None:
    """Delete the user's codes, and cancel the undelivered messages that contain them."""
    statement = delete(OneTimeCode).where(OneTimeCode.user_id == user_id)
    if purpose is not None:
        statement = statement.where(OneTimeCode.purpose == purpose)
    if code_ids := (await session.scalars(statement.returning(OneTimeCode.id))).all():
        await cancel_messages(session, *code_ids)
