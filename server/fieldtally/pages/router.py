from typing import Literal

from fastapi import APIRouter
from fastapi.responses import FileResponse

from fieldtally.core.models import PACKAGE_DIRECTORY

FONT_DIRECTORY = PACKAGE_DIRECTORY / "quotations" / "fonts"

router = APIRouter(include_in_schema=False)


@router.get("/fonts/Poppins-{weight}.ttf")
async def download_font(weight: Literal["Regular", "SemiBold"]) -> FileResponse:
    """Serve the pages' typeface, so that opening a private link contacts no third party."""
    return FileResponse(
        FONT_DIRECTORY / f"Poppins-{weight}.ttf",
        media_type="font/ttf",
        headers={"Cache-Control": "public, max-age=31536000, immutable"},
    )
