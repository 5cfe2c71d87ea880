from typing import Literal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldtally.core.database import acquire_lock
from fieldtally.core.errors import ApiError, ErrorCode, NotFoundError
from fieldtally.core.pagination import Keyset, RecordPage, fetch_page
from fieldtally.core.settings import Settings
from fieldtally.events.service import Event, emit_event
from fieldtally.files.models import Visibility
from fieldtally.files.service import attach_file, delete_file
from fieldtally.locker.models import LockerFile
from fieldtally.locker.schemas import LockerFileCreate, LockerFileQuery, LockerFileUpdate
from fieldtally.locker.shares import cancel_share_mail
from fieldtally.users.models import User

NEWEST_FIRST = Keyset(LockerFile.created_at, LockerFile.id, descending=True)


async def list_locker_files(
    session: AsyncSession, *, query: LockerFileQuery
) -> RecordPage[LockerFile]:
    statement = select(LockerFile)
    if query.kind is not None:
        statement = statement.where(LockerFile.kind == query.kind)
    if query.owner_id is not None:
        statement = statement.where(LockerFile.owner_id == query.owner_id)
    if query.start_at is not None:
        statement = statement.where(LockerFile.created_at >= query.start_at)
    if query.end_at is not None:
        statement = statement.where(LockerFile.created_at < query.end_at)
    return await fetch_page(session, statement, keyset=NEWEST_FIRST, model=LockerFile, query=query)


async def get_locker_file(
    session: AsyncSession, *, file_id: UUID, for_update: bool = False
) -> LockerFile:
    lock = {"of": LockerFile} if for_update else None
    locker_file = await session.get(LockerFile, file_id, with_for_update=lock)
    if locker_file is None:
        raise NotFoundError("Locker file", file_id)
    return locker_file


async def lock_editable_file(session: AsyncSession, *, user: User, file_id: UUID) -> LockerFile:
    locker_file = await get_locker_file(session, file_id=file_id, for_update=True)
    if locker_file.owner_id != user.id and not user.is_manager:
        message = f"Only its owner or a manager may change locker file {file_id}."
        raise ApiError(ErrorCode.FORBIDDEN, message)
    return locker_file


async def create_locker_file(
    session: AsyncSession, *, user: User, values: LockerFileCreate
) -> LockerFile:
    await acquire_lock(session, f"locker_files:{values.storage_id}")
    existing_id = await session.scalar(
        select(LockerFile.id).filter_by(storage_id=values.storage_id, owner_id=user.id)
    )
    if existing_id is not None:
        return await update_locker_file(session, user=user, file_id=existing_id, values=values)

    stored_file = await attach_file(
        session, user=user, storage_id=values.storage_id, visibility=Visibility.EVERYONE
    )
    locker_file = LockerFile(
        owner_id=user.id,
        owner_name=user.name,
        stored_file=stored_file,
        kind=stored_file.kind,
        title=values.title,
        tags=values.tags,
    )
    session.add(locker_file)
    await session.flush()
    await emit_locker_event(session, locker_file, "created")
    return locker_file


async def update_locker_file(
    session: AsyncSession, *, user: User, file_id: UUID, values: LockerFileUpdate
) -> LockerFile:
    locker_file = await lock_editable_file(session, user=user, file_id=file_id)
    locker_file.title = values.title
    locker_file.tags = values.tags
    await emit_locker_event(session, locker_file, "updated")
    return locker_file


async def delete_locker_file(
    session: AsyncSession, settings: Settings, *, user: User, file_id: UUID
) -> None:
    locker_file = await lock_editable_file(session, user=user, file_id=file_id)
    await cancel_share_mail(session, storage_id=locker_file.storage_id)
    await session.delete(locker_file)
    await emit_locker_event(session, locker_file, "deleted")
    await delete_file(session, settings, locker_file.storage_id)


async def emit_locker_event(
    session: AsyncSession, locker_file: LockerFile, action: Literal["created", "updated", "deleted"]
) -> None:
    await emit_event(session, Event(type=f"locker.{action}", id=locker_file.id, is_public=True))
