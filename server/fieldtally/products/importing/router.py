from typing import Annotated

from fastapi import APIRouter, Query, Request

from fieldtally.auth.dependencies import AUTHENTICATION_ERRORS, CurrentManager
from fieldtally.core.errors import ErrorCode, declare_errors
from fieldtally.core.resources import DatabaseSession
from fieldtally.files.uploads import UPLOAD_REQUEST_BODY, open_upload
from fieldtally.products.importing import schemas, service

router = APIRouter(prefix="/products/import", tags=["products"], responses=AUTHENTICATION_ERRORS)

FILE_ERRORS = (ErrorCode.EMPTY_FILE, ErrorCode.INVALID_PRICE_LIST, ErrorCode.VALIDATION_FAILED)


async def read_upload(request: Request, session: DatabaseSession) -> bytes:
    async with open_upload(request, session, max_bytes=service.MAX_PRICE_LIST_BYTES) as upload:
        return await upload.read()


@router.post(
    "/preview",
    responses=declare_errors(*FILE_ERRORS),
    openapi_extra={"requestBody": UPLOAD_REQUEST_BODY},
)
async def preview_import(
    request: Request, _manager: CurrentManager, session: DatabaseSession
) -> schemas.ImportPreview:
    """Read a CSV or XLSX price list of up to 5 MB and 10,000 rows, and change nothing."""
    return await service.preview_import(session, content=await read_upload(request, session))


@router.post(
    "",
    responses=declare_errors(*FILE_ERRORS, ErrorCode.STALE_PREVIEW),
    openapi_extra={"requestBody": UPLOAD_REQUEST_BODY},
)
async def apply_import(
    request: Request,
    query: Annotated[schemas.ImportQuery, Query()],
    _manager: CurrentManager,
    session: DatabaseSession,
) -> schemas.ImportResult:
    """Apply the accepted rows in one transaction, if they still match the preview's `digest`."""
    content = await read_upload(request, session)
    return await service.apply_import(session, content=content, digest=query.digest)
