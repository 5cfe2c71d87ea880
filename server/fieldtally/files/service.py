"""The lifecycle of a file: stored, attached to one record, and deleted.

A row is committed before its content is written and deleted after its content is removed, so
the worker finds through the table whatever a crash leaves in the storage directory.
"""

import asyncio
import os
import re
import unicodedata
from datetime import timedelta
from pathlib import PureWindowsPath
from typing import BinaryIO
from uuid import UUID

from sqlalchemy import and_, delete, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from fieldtally.core.errors import ApiError, ErrorCode, NotFoundError
from fieldtally.core.resources import Resources
from fieldtally.core.settings import Settings
from fieldtally.core.time import get_current_time
from fieldtally.files.formats import detect_format
from fieldtally.files.models import StoredFile, Visibility
from fieldtally.files.storage import remove_content, write_content
from fieldtally.users.models import User

MAX_FILE_BYTES = 100 * 1024 * 1024
MAX_STEM_LENGTH = 200
UNATTACHED_LIFETIME = timedelta(days=7)

# Control characters, and the bidirectional overrides that can disguise an extension.
UNSAFE_CHARACTERS = re.compile("[\x00-\x1f\x7f\u202a-\u202e\u2066-\u2069]")


def normalize_file_name(name: str) -> str:
    """Drop any directory from `name`, and bound its length."""
    path = PureWindowsPath(UNSAFE_CHARACTERS.sub("", unicodedata.normalize("NFC", name)).strip())
    return path.stem[:MAX_STEM_LENGTH] + path.suffix


def measure_content(source: BinaryIO, max_bytes: int = MAX_FILE_BYTES) -> int:
    size_bytes = source.seek(0, os.SEEK_END)
    if size_bytes == 0:
        raise ApiError(ErrorCode.EMPTY_FILE, "The file is empty.")
    if size_bytes > max_bytes:
        message = f"The file has {size_bytes} bytes; the limit is {max_bytes}."
        raise ApiError(ErrorCode.PAYLOAD_TOO_LARGE, message)
    return size_bytes


async def inspect_file(*, uploader: User, name: str, source: BinaryIO) -> StoredFile:
    """Validate `source` and return its unsaved record."""
    name = normalize_file_name(name)
    size_bytes = measure_content(source)
    file_format = await asyncio.to_thread(detect_format, name, source)
    return StoredFile(
        uploader_id=uploader.id,
        name=name,
        mime_type=file_format.mime_type,
        kind=file_format.kind,
        size_bytes=size_bytes,
    )


async def store_file(
    session: AsyncSession, settings: Settings, *, uploader: User, name: str, source: BinaryIO
) -> StoredFile:
    """Validate `source` and store it as an unattached file. Commits `session`."""
    stored_file = await inspect_file(uploader=uploader, name=name, source=source)
    session.add(stored_file)
    await session.commit()
    try:
        await write_content(settings, stored_file.id, source)
    except ApiError:
        await remove_content(settings, stored_file.id)
        await session.delete(stored_file)
        await session.commit()
        raise
    return stored_file


def is_visible(stored_file: StoredFile, user: User) -> bool:
    is_uploader = stored_file.uploader_id == user.id
    return {
        Visibility.UPLOADER: is_uploader,
        Visibility.OWNER_AND_MANAGERS: is_uploader or user.is_manager,
        Visibility.EVERYONE: True,
        Visibility.NOBODY: False,
    }[stored_file.visibility]


async def get_file(session: AsyncSession, *, user: User, storage_id: UUID) -> StoredFile:
    stored_file = await session.get(StoredFile, storage_id)
    if stored_file is None or not is_visible(stored_file, user):
        raise NotFoundError("File", storage_id)
    return stored_file


async def attach_file(
    session: AsyncSession, *, user: User, storage_id: UUID, visibility: Visibility
) -> StoredFile:
    """Claim an upload of `user` for one record, whose `visibility` it then has."""
    stored_file = await session.scalar(
        select(StoredFile)
        .where(StoredFile.id == storage_id, StoredFile.uploader_id == user.id)
        .with_for_update()
        .execution_options(populate_existing=True)
    )
    if stored_file is None or stored_file.visibility is Visibility.NOBODY:
        raise NotFoundError("File", storage_id)
    if stored_file.visibility is not Visibility.UPLOADER:
        raise ApiError(ErrorCode.ALREADY_ATTACHED, f"File {storage_id} is already attached.")
    stored_file.visibility = visibility
    return stored_file


async def delete_file(session: AsyncSession, settings: Settings, storage_id: UUID) -> None:
    """Commit `session` and remove the file. If storage is unavailable, the worker finishes."""
    is_target = StoredFile.id == storage_id
    await session.execute(update(StoredFile).where(is_target).values(visibility=Visibility.NOBODY))
    await session.commit()
    if await remove_content(settings, storage_id):
        await session.execute(delete(StoredFile).where(is_target))
        await session.commit()


async def delete_unattached_files(resources: Resources) -> None:
    """Delete uploads that no record claimed in time, and finish interrupted deletions."""
    is_abandoned = and_(
        StoredFile.visibility == Visibility.UPLOADER,
        StoredFile.created_at < get_current_time() - UNATTACHED_LIFETIME,
    )
    async with resources.session_factory() as session:
        # The update waits for a concurrent `attach_file` and then skips its row.
        storage_ids = await session.scalars(
            update(StoredFile)
            .where(or_(is_abandoned, StoredFile.visibility == Visibility.NOBODY))
            .values(visibility=Visibility.NOBODY)
            .returning(StoredFile.id)
        )
        for storage_id in storage_ids.all():
            await delete_file(session, resources.settings, storage_id)
