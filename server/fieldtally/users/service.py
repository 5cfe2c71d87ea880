"""The team roster."""

from uuid import UUID

from sqlalchemy import Select, exists, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import undefer

from fieldtally.auth.codes import revoke_codes
from fieldtally.auth.mails import send_invite
from fieldtally.auth.sessions import end_user_sessions
from fieldtally.core.database import acquire_lock, flush_unique
from fieldtally.core.errors import (
    ApiError,
    ErrorCode,
    FieldErrorCode,
    InvalidFieldsError,
    NotFoundError,
)
from fieldtally.core.pagination import Keyset, PageQuery, RecordPage, fetch_page
from fieldtally.core.settings import Settings
from fieldtally.events.service import emit_event, revoke_sockets
from fieldtally.users.events import build_user_event
from fieldtally.users.models import CAN_SIGN_IN, Role, User
from fieldtally.users.schemas import UserCreate, UserUpdate

BY_NAME = Keyset(User.search_text, User.id)
UNIQUE_FIELDS = {"uq_users_email": "email"}


def select_users() -> Select[User]:
    return select(User).options(undefer(User.invite_mail_status), undefer(User.search_text))


async def list_users(session: AsyncSession, *, query: PageQuery) -> RecordPage[User]:
    return await fetch_page(session, select_users(), keyset=BY_NAME, model=User, query=query)


async def get_user(session: AsyncSession, *, user_id: UUID, for_update: bool = False) -> User:
    statement = select_users().where(User.id == user_id).execution_options(populate_existing=True)
    if for_update:
        # A change of the unique address needs the full lock, and upgrading to it can deadlock.
        statement = statement.with_for_update(of=User)
    user = await session.scalar(statement)
    if user is None:
        raise NotFoundError("User", user_id)
    return user


async def create_user(
    session: AsyncSession, *, values: UserCreate, password_hash: str | None = None
) -> User:
    user = User(**values.model_dump(), password_hash=password_hash)
    session.add(user)
    await flush_unique(session, UNIQUE_FIELDS)
    await emit_event(session, build_user_event(user, "created"))
    return user


async def invite_user(
    session: AsyncSession, settings: Settings, *, manager: User, values: UserCreate
) -> User:
    user = await create_user(session, values=values)
    await send_invite(session, settings, user=user, manager=manager)
    return await get_user(session, user_id=user.id)


async def resend_invite(
    session: AsyncSession, settings: Settings, *, manager: User, user_id: UUID
) -> User:
    user = await get_user(session, user_id=user_id, for_update=True)
    if user.has_joined:
        raise ApiError(ErrorCode.ALREADY_JOINED, f"User {user_id} has already joined.")
    if not user.active:
        raise InvalidFieldsError({"active": FieldErrorCode.INVALID})
    await send_invite(session, settings, user=user, manager=manager)
    await emit_event(session, build_user_event(user))
    return await get_user(session, user_id=user_id)


async def update_user(
    session: AsyncSession, settings: Settings, *, manager: User, user_id: UUID, values: UserUpdate
) -> User:
    # Concurrent updates would each count the other's manager as still active.
    await acquire_lock(session, "team")
    user = await get_user(session, user_id=user_id, for_update=True)
    changes = {
        field: value
        for field, value in values.model_dump(exclude_unset=True).items()
        if (value is not None or field == "region") and value != getattr(user, field)
    }
    for field, value in changes.items():
        setattr(user, field, value)
    await flush_unique(session, UNIQUE_FIELDS)

    if changes.keys() & {"role", "active"}:
        await require_active_manager(session)
        await revoke_sockets(session, user.id)
    if changes.get("active"):
        # Sessions outlive a deactivation only so that their requests are answered `disabled`.
        await end_user_sessions(session, user_id=user.id)
    if changes.keys() & {"email", "active"}:
        await revoke_codes(session, user_id=user.id)
        if user.active and not user.has_joined:
            await send_invite(session, settings, user=user, manager=manager)

    await emit_event(session, build_user_event(user))
    return await get_user(session, user_id=user_id)


async def require_active_manager(session: AsyncSession) -> None:
    has_manager = exists().where(User.role == Role.MANAGER, CAN_SIGN_IN)
    if not await session.scalar(select(has_manager)):
        raise ApiError(ErrorCode.LAST_MANAGER, "At least one active manager must remain.")
