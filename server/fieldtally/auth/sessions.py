"""The lifecycle of an `AuthSession`."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from fieldtally.auth.models import AuthSession
from fieldtally.core.errors import ApiError, ErrorCode
from fieldtally.core.time import get_current_time
from fieldtally.events.service import revoke_sockets
from fieldtally.users.models import User

SESSION_LIFETIME = timedelta(days=30)

# Built once, because every request runs it.
SESSION_USER = (
    select(User)
    .join(AuthSession)
    .where(AuthSession.id == bindparam("auth_session_id"), AuthSession.expires_at > func.now())
)


class SessionEndedError(ApiError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.UNAUTHENTICATED, "The session has expired or was revoked.")


def require_active(user: User) -> None:
    if not user.active:
        raise ApiError(ErrorCode.DISABLED, "The account is disabled.")


async def load_session_user(session: AsyncSession, auth_session_id: UUID) -> User:
    user: User | None = await session.scalar(SESSION_USER, {"auth_session_id": auth_session_id})
    if user is None:
        raise SessionEndedError
    require_active(user)
    return user


async def start_session(session: AsyncSession, *, user_id: UUID) -> AuthSession:
    auth_session = AuthSession(user_id=user_id, expires_at=get_current_time() + SESSION_LIFETIME)
    session.add(auth_session)
    await session.flush()
    return auth_session


async def extend_session(session: AsyncSession, auth_session_id: UUID) -> AuthSession:
    auth_session = await session.scalar(
        update(AuthSession)
        .where(AuthSession.id == auth_session_id)
        .values(expires_at=get_current_time() + SESSION_LIFETIME)
        .returning(AuthSession)
    )
    if auth_session is None:
        raise SessionEndedError
    return auth_session


async def end_sessions(session: AsyncSession, *conditions: ColumnElement[bool]) -> None:
    statement = delete(AuthSession).where(*conditions).returning(AuthSession.id)
    for auth_session_id in await session.scalars(statement):
        await revoke_sockets(session, auth_session_id)


async def end_user_sessions(
    session: AsyncSession, *, user_id: UUID, except_id: UUID | None = None
) -> None:
    await end_sessions(session, AuthSession.user_id == user_id, AuthSession.id != except_id)
