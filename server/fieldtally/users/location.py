"""A member's last known location."""

from sqlalchemy import bindparam, or_, update
from sqlalchemy.ext.asyncio import AsyncSession

from fieldtally.core.time import get_current_time
from fieldtally.events.service import emit_event
from fieldtally.users.events import build_user_event
from fieldtally.users.models import User
from fieldtally.users.schemas import LocationFix

# Built once, because most saves of an entry run it.
STORE_NEWER_FIX = (
    update(User)
    .where(
        User.id == bindparam("user_id"),
        or_(User.located_at.is_(None), User.located_at < bindparam("at")),
    )
    .values(latitude=bindparam("lat"), longitude=bindparam("lng"), located_at=bindparam("at"))
    .returning(User.id)
)


async def record_location(session: AsyncSession, *, user: User, fix: LocationFix) -> None:
    """Store `fix` unless a newer one is stored. A time in the future is clamped to now."""
    values = dict(fix) | {"user_id": user.id, "at": min(fix.at, get_current_time())}
    connection = await session.connection()
    if await connection.scalar(STORE_NEWER_FIX, values) is not None:
        await emit_event(session, build_user_event(user))


async def clear_location(session: AsyncSession, *, user: User) -> None:
    """Erase the location. `located_at` advances, so that a queued older fix cannot restore it."""
    await session.execute(
        update(User)
        .where(User.id == user.id)
        .values(latitude=None, longitude=None, located_at=get_current_time())
        .execution_options(synchronize_session=False)
    )
    if user.last_location is not None:
        await emit_event(session, build_user_event(user))
