"""Fixed-window rate limits, keyed by e-mail address whether or not an account has it."""

from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import case, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from fieldtally.auth.models import AttemptCounter
from fieldtally.core.errors import ApiError, ErrorCode
from fieldtally.core.time import get_current_time


@dataclass(frozen=True)
class RateLimit:
    action: str
    max_attempts: int
    window: timedelta = timedelta(minutes=15)


PASSWORD_LIMIT = RateLimit("password", max_attempts=10)
CODE_LIMIT = RateLimit("code", max_attempts=5)
RESET_REQUEST_LIMIT = RateLimit("reset_request", max_attempts=5)


async def count_attempt(session: AsyncSession, limit: RateLimit, email: str) -> None:
    """Count an attempt and commit, so that it counts even if the request then fails."""
    now = get_current_time()
    expires_at = now + limit.window
    is_expired = AttemptCounter.expires_at <= now
    result = await session.execute(
        insert(AttemptCounter)
        .values(action=limit.action, email=email, attempt_count=1, expires_at=expires_at)
        .on_conflict_do_update(
            index_elements=[AttemptCounter.action, AttemptCounter.email],
            set_={
                "attempt_count": case((is_expired, 1), else_=AttemptCounter.attempt_count + 1),
                "expires_at": case((is_expired, expires_at), else_=AttemptCounter.expires_at),
            },
        )
        .returning(AttemptCounter.attempt_count)
    )
    await session.commit()
    if result.scalar_one() > limit.max_attempts:
        message = f"The limit of {limit.max_attempts} {limit.action} attempts was exceeded."
        raise ApiError(ErrorCode.RATE_LIMITED, message)


async def clear_attempts(session: AsyncSession, limit: RateLimit, email: str) -> None:
    await session.execute(
        delete(AttemptCounter).where(
            AttemptCounter.action == limit.action, AttemptCounter.email == email
        )
    )
