from typing import Annotated

from fastapi import APIRouter, Query, status

from fieldtally.auth.dependencies import AUTHENTICATION_ERRORS, CurrentUser
from fieldtally.core.errors import ErrorCode, declare_errors
from fieldtally.core.parameters import PathId
from fieldtally.core.resources import AppSettings, DatabaseSession
from fieldtally.locker import schemas, service

router = APIRouter(prefix="/locker-files", tags=["locker"], responses=AUTHENTICATION_ERRORS)


@router.get("")
async def list_locker_files(
    query: Annotated[schemas.LockerFileQuery, Query()], _user: CurrentUser, session: DatabaseSession
) -> schemas.LockerFilePage:
    """List everyone's files, newest first. The search covers title and tags."""
    page = await service.list_locker_files(session, query=query)
    return schemas.LockerFilePage.model_validate(page)


@router.post(
    "",
    status_code=status.HTTP_201_CREATED,
    responses=declare_errors(ErrorCode.NOT_FOUND, ErrorCode.ALREADY_ATTACHED),
)
async def create_locker_file(
    values: schemas.LockerFileCreate, user: CurrentUser, session: DatabaseSession
) -> schemas.LockerFile:
    """Add one of the caller's uploads. A repeat with the same `storageId` updates that file."""
    locker_file = await service.create_locker_file(session, user=user, values=values)
    return schemas.LockerFile.model_validate(locker_file)


@router.get("/{id}", responses=declare_errors(ErrorCode.NOT_FOUND))
async def get_locker_file(
    file_id: PathId, _user: CurrentUser, session: DatabaseSession
) -> schemas.LockerFile:
    locker_file = await service.get_locker_file(session, file_id=file_id)
    return schemas.LockerFile.model_validate(locker_file)


@router.put("/{id}", responses=declare_errors(ErrorCode.NOT_FOUND))
async def update_locker_file(
    file_id: PathId, values: schemas.LockerFileUpdate, user: CurrentUser, session: DatabaseSession
) -> schemas.LockerFile:
    """Change the title and tags, as the owner or a manager."""
    locker_file = await service.update_locker_file(
        session, user=user, file_id=file_id, values=values
    )
    return schemas.LockerFile.model_validate(locker_file)


@router.delete(
    "/{id}", status_code=status.HTTP_204_NO_CONTENT, responses=declare_errors(ErrorCode.NOT_FOUND)
)
async def delete_locker_file(
    file_id: PathId, user: CurrentUser, session: DatabaseSession, settings: AppSettings
) -> None:
    """Remove the content and end every link, as the owner or a manager."""
    await service.delete_locker_file(session, settings, user=user, file_id=file_id)
