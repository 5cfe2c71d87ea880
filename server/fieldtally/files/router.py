from fastapi import APIRouter, Request, status
from fastapi.responses import FileResponse

from fieldtally.auth.dependencies import AUTHENTICATION_ERRORS, CurrentUser
from fieldtally.core.parameters import StorageId
from fieldtally.core.resources import AppSettings, DatabaseSession
from fieldtally.files import schemas, service
from fieldtally.files.responses import FILE_RESPONSES, build_file_response, build_thumbnail_response
from fieldtally.files.uploads import UPLOAD_ERRORS, UPLOAD_REQUEST_BODY, receive_upload

router = APIRouter(prefix="/files", tags=["files"], responses=AUTHENTICATION_ERRORS)


@router.post(
    "",
    status_code=status.HTTP_201_CREATED,
    responses=UPLOAD_ERRORS,
    openapi_extra={"requestBody": UPLOAD_REQUEST_BODY},
)
async def upload_file(
    request: Request, user: CurrentUser, session: DatabaseSession, settings: AppSettings
) -> schemas.StoredFile:
    """Store a file of up to 100 MB. It is deleted unless a record claims it within 7 days."""
    stored_file = await receive_upload(request, session, settings, user=user)
    return schemas.StoredFile.model_validate(stored_file)


@router.get("/{storageId}", response_class=FileResponse, responses=FILE_RESPONSES)
async def download_file(
    storage_id: StorageId, user: CurrentUser, session: DatabaseSession, settings: AppSettings
) -> FileResponse:
    stored_file = await service.get_file(session, user=user, storage_id=storage_id)
    return await build_file_response(settings, stored_file)


@router.get("/{storageId}/thumbnail", response_class=FileResponse, responses=FILE_RESPONSES)
async def download_thumbnail(
    storage_id: StorageId, user: CurrentUser, session: DatabaseSession, settings: AppSettings
) -> FileResponse:
    stored_file = await service.get_file(session, user=user, storage_id=storage_id)
    return await build_thumbnail_response(settings, stored_file)
