"""The content of files in `STORAGE_DIRECTORY`. Paths are built from generated ids only."""

import asyncio
import logging
import os
import shutil
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import BinaryIO
from uuid import UUID

from fieldtally.core.errors import ApiError, ErrorCode
from fieldtally.core.settings import Settings

logger = logging.getLogger(__name__)


def get_content_path(settings: Settings, storage_id: UUID) -> Path:
    # 256 subdirectories keep each directory small.
    return settings.storage_directory / storage_id.hex[:2] / storage_id.hex


def get_thumbnail_path(settings: Settings, storage_id: UUID) -> Path:
    return get_content_path(settings, storage_id).with_suffix(".thumbnail")


@contextmanager
def convert_storage_errors() -> Iterator[None]:
    try:
        yield
    except OSError as error:
        logger.error("File storage failed: %s", error)
        message = f"File storage is unavailable: {error.strerror}."
        raise ApiError(ErrorCode.STORAGE_UNAVAILABLE, message) from error


def copy_to_path(source: BinaryIO, path: Path) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    source.seek(0)
    with path.open("xb") as destination:
        shutil.copyfileobj(source, destination)
        destination.flush()
        os.fsync(destination.fileno())


async def write_content(settings: Settings, storage_id: UUID, source: BinaryIO) -> None:
    with convert_storage_errors():
        await asyncio.to_thread(copy_to_path, source, get_content_path(settings, storage_id))


async def read_content(settings: Settings, storage_id: UUID) -> bytes:
    with convert_storage_errors():
        return await asyncio.to_thread(get_content_path(settings, storage_id).read_bytes)


async def remove_content(settings: Settings, storage_id: UUID) -> bool:
    """Remove the content and the thumbnail, and return whether neither remains."""
    for path in (get_content_path(settings, storage_id), get_thumbnail_path(settings, storage_id)):
        try:
            await asyncio.to_thread(path.unlink)
        except (FileNotFoundError, NotADirectoryError):
            continue
        except OSError as error:
            logger.error("Cannot remove storage_id=%s: %s", storage_id, error)
            return False
    return True
