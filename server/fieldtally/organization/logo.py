"""The logo is stored as a small PNG, because every quotation embeds it."""

import asyncio
from io import BytesIO
from typing import BinaryIO
from uuid import UUID

from PIL import Image, ImageOps
from sqlalchemy.ext.asyncio import AsyncSession

from fieldtally.core.errors import ApiError, ErrorCode
from fieldtally.core.settings import Settings
from fieldtally.files.models import Visibility
from fieldtally.files.service import attach_file, delete_file, store_file
from fieldtally.organization.models import Organization
from fieldtally.organization.service import prepare_update
from fieldtally.users.models import User

MAX_LOGO_BYTES = 10 * 1024 * 1024
MAX_DECODED_PIXEL_COUNT = 25_000_000
LOGO_BOUNDS = (600, 600)


def convert_logo(source: BinaryIO) -> BytesIO:
    """Return the PNG or JPEG in `source` upright, within `LOGO_BOUNDS` and without metadata."""
    try:
        with Image.open(source, formats=["PNG", "JPEG"]) as image:
            image.draft(None, LOGO_BOUNDS)
            if image.width * image.height > MAX_DECODED_PIXEL_COUNT:
                raise Image.DecompressionBombError
            logo = ImageOps.exif_transpose(image).convert("RGBA")
    except Image.DecompressionBombError as error:
        message = f"The image has more than {MAX_DECODED_PIXEL_COUNT} pixels."
        raise ApiError(ErrorCode.PAYLOAD_TOO_LARGE, message) from error
    except (OSError, SyntaxError, ValueError) as error:
        message = "The file is not a readable PNG or JPEG image."
        raise ApiError(ErrorCode.UNSUPPORTED_FILE_TYPE, message) from error
    logo.thumbnail(LOGO_BOUNDS)
    output = BytesIO()
    logo.save(output, "PNG", icc_profile=None)
    return output


async def replace_logo(
    session: AsyncSession, settings: Settings, *, storage_id: UUID | None
) -> Organization:
    organization = await prepare_update(session)
    previous_storage_id = organization.logo_storage_id
    organization.logo_storage_id = storage_id
    if previous_storage_id is not None:
        await delete_file(session, settings, previous_storage_id)
    return organization


async def upload_logo(
    session: AsyncSession, settings: Settings, *, manager: User, source: BinaryIO
) -> Organization:
    logo = await asyncio.to_thread(convert_logo, source)
    stored_file = await store_file(
        session, settings, uploader=manager, name="logo.png", source=logo
    )
    await attach_file(
        session, user=manager, storage_id=stored_file.id, visibility=Visibility.EVERYONE
    )
    return await replace_logo(session, settings, storage_id=stored_file.id)
