"""Streams stored content. `FileResponse` honours Range, which video players require."""

import asyncio
from pathlib import Path
from typing import Any

from fastapi.responses import FileResponse

from fieldtally.core.errors import ErrorCode, NotFoundError, declare_errors
from fieldtally.core.settings import Settings
from fieldtally.files.models import StoredFile
from fieldtally.files.storage import convert_storage_errors, get_content_path, get_thumbnail_path
from fieldtally.pages.responses import PRIVATE_HEADERS

BINARY_CONTENT = {"*/*": {"schema": {"type": "string", "format": "binary"}}}

# The `responses` of a route that returns a file.
FILE_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {"content": BINARY_CONTENT},
    206: {"content": BINARY_CONTENT, "description": "The requested range."},
    416: {"description": "The range is outside the file."},
    **declare_errors(ErrorCode.NOT_FOUND, ErrorCode.UNAVAILABLE, ErrorCode.STORAGE_UNAVAILABLE),
}


async def stream_path(
    path: Path, mime_type: str, *, name: str | None = None, is_inline: bool = False
) -> FileResponse:
    with convert_storage_errors():
        stat_result = await asyncio.to_thread(path.stat)
    return FileResponse(
        path,
        # Given as a header, because `media_type` would declare every CSV file to be UTF-8.
        headers={**PRIVATE_HEADERS, "Content-Type": mime_type},
        filename=name,
        stat_result=stat_result,
        content_disposition_type="inline" if is_inline else "attachment",
    )


async def build_file_response(
    settings: Settings, stored_file: StoredFile, *, is_inline: bool = False
) -> FileResponse:
    path = get_content_path(settings, stored_file.id)
    return await stream_path(
        path, stored_file.mime_type, name=stored_file.name, is_inline=is_inline
    )


async def build_thumbnail_response(settings: Settings, stored_file: StoredFile) -> FileResponse:
    if not stored_file.has_thumbnail:
        raise NotFoundError("Thumbnail", stored_file.id)
    return await stream_path(get_thumbnail_path(settings, stored_file.id), "image/jpeg")
