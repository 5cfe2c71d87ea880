"""Runs the thumbnail renderer in a child process.

A decoder that crashes, hangs or allocates a large frame then cannot affect the API process.
"""

import asyncio
import logging
from pathlib import Path

from fieldtally.core.processes import run_script
from fieldtally.core.settings import Settings
from fieldtally.files.models import StoredFile
from fieldtally.files.storage import get_content_path, get_thumbnail_path

logger = logging.getLogger(__name__)

RENDERER_PATH = Path(__file__).with_name("thumbnail_renderer.py")
MAX_RENDERER_COUNT = 2
# Includes the wait for a free renderer. The app abandons an upload that stalls for 30 seconds.
TIMEOUT_SECONDS = 15

renderer_semaphore = asyncio.Semaphore(MAX_RENDERER_COUNT)


def is_previewable(stored_file: StoredFile) -> bool:
    return stored_file.mime_type.startswith(("image/", "video/", "application/pdf"))


async def create_thumbnail(settings: Settings, stored_file: StoredFile) -> bool:
    """Return whether a thumbnail was written. A failure is only logged."""
    if not is_previewable(stored_file):
        return False
    try:
        async with asyncio.timeout(TIMEOUT_SECONDS), renderer_semaphore:
            await run_script(
                RENDERER_PATH,
                stored_file.mime_type,
                get_content_path(settings, stored_file.id),
                get_thumbnail_path(settings, stored_file.id),
            )
    except OSError as error:
        logger.warning("No thumbnail for storage_id=%s: %r", stored_file.id, error)
        return False
    return True
