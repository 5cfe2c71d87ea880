"""Receives a multipart upload. The body is spooled to an anonymous temporary file."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import Request
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.datastructures import FormData, UploadFile
from starlette.requests import ClientDisconnect

from fieldtally.core.body_limit import set_body_limit
from fieldtally.core.errors import ErrorCode, FieldErrorCode, InvalidFieldsError, declare_errors
from fieldtally.core.settings import Settings
from fieldtally.files.models import StoredFile
from fieldtally.files.service import MAX_FILE_BYTES, measure_content, store_file
from fieldtally.files.storage import convert_storage_errors
from fieldtally.files.thumbnails import create_thumbnail
from fieldtally.users.models import User

MULTIPART_OVERHEAD_BYTES = 16 * 1024
MAX_FIELD_COUNT = 5

# The `responses` of a route that stores an upload.
UPLOAD_ERRORS = declare_errors(
    ErrorCode.EMPTY_FILE,
    ErrorCode.UNSUPPORTED_FILE_TYPE,
    ErrorCode.UNAVAILABLE,
    ErrorCode.STORAGE_UNAVAILABLE,
)

# The route reads its own body, so FastAPI cannot derive this from a parameter.
UPLOAD_REQUEST_BODY = {
    "required": True,
    "content": {
        "multipart/form-data": {
            "schema": {
                "type": "object",
                "required": ["file"],
                "properties": {"file": {"type": "string", "format": "binary"}},
            }
        }
    },
}


async def read_form(request: Request, max_bytes: int) -> FormData:
    # Any other form encoding would be parsed in memory, so it keeps the default limit.
    if request.headers.get("content-type", "").startswith("multipart/form-data"):
        set_body_limit(request, max_bytes + MULTIPART_OVERHEAD_BYTES)
    try:
        with convert_storage_errors():
            return await request.form(max_files=1, max_fields=MAX_FIELD_COUNT)
    except ClientDisconnect as error:
        raise InvalidFieldsError({"file": FieldErrorCode.INVALID}) from error


@asynccontextmanager
async def open_upload(
    request: Request, session: AsyncSession, *, max_bytes: int
) -> AsyncIterator[UploadFile]:
    """Yield the field `file`. Commits `session`, so that the transfer holds no connection."""
    await session.commit()
    form = await read_form(request, max_bytes)
    try:
        upload = form.get("file")
        if not isinstance(upload, UploadFile):
            raise InvalidFieldsError({"file": FieldErrorCode.REQUIRED})
        measure_content(upload.file, max_bytes)
        await upload.seek(0)
        yield upload
    finally:
        await form.close()


async def receive_upload(
    request: Request, session: AsyncSession, settings: Settings, *, user: User
) -> StoredFile:
    async with open_upload(request, session, max_bytes=MAX_FILE_BYTES) as upload:
        stored_file = await store_file(
            session, settings, uploader=user, name=upload.filename or "", source=upload.file
        )
    stored_file.has_thumbnail = await create_thumbnail(settings, stored_file)
    return stored_file
