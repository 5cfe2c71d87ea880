"""A member's last known location."""

from sqlalchemy import or_, update
from sqlalchemy.ext.asyncio import AsyncSession

from fieldtally.core.time import get_current_time
from fieldtally.events.service import emit_event
from fieldtally.users.events import build_user_event
from fieldtally.users.models import User
from fieldtally.users.schemas import LocationFix


async def record_location(session: AsyncSession, *, user: User, fix: LocationFix) -> None:
    """Store `fix` unless a newer one is stored. A time in the future is clamped to now."""
    located_at = min(fix.at, get_current_time())
    updated_id = await session.scalar(
        update(User)
        .where(User.id == user.id, or_(User.located_at.is_(None), User.located_at < located_at))
        .values(latitude=fix.lat, longitude=fix.lng, located_at=located_at)
        .returning(User.id)
        .execution_options(synchronize_session=False)
    )
    if updated_id is not None:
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
