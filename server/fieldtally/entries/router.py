from typing import Annotated

from fastapi import APIRouter, Query, status

from fieldtally.auth.dependencies import AUTHENTICATION_ERRORS, CurrentUser
from fieldtally.core.errors import ErrorCode, declare_errors
from fieldtally.core.parameters import PathId
from fieldtally.core.resources import DatabaseSession
from fieldtally.entries import schemas, service

router = APIRouter(prefix="/entries", tags=["entries"], responses=AUTHENTICATION_ERRORS)


@router.get("")
async def list_entries(
    query: Annotated[schemas.EntryQuery, Query()], user: CurrentUser, session: DatabaseSession
) -> schemas.EntryPage:
    """List entries by descending `occurredAt`. The search covers contact, company and notes."""
    page = await service.list_entries(session, user=user, query=query)
    return schemas.EntryPage.model_validate(page)


@router.get("/{id}", responses=declare_errors(ErrorCode.NOT_FOUND))
async def get_entry(entry_id: PathId, user: CurrentUser, session: DatabaseSession) -> schemas.Entry:
    entry = await service.get_entry(session, user=user, entry_id=entry_id)
    return schemas.Entry.model_validate(entry)


@router.put(
    "/{id}",
    responses=declare_errors(ErrorCode.NOT_FOUND, ErrorCode.STALE_REVISION, ErrorCode.DELETED),
)
async def save_entry(
    entry_id: PathId, values: schemas.EntryWrite, user: CurrentUser, session: DatabaseSession
) -> schemas.Entry:
    """Create or replace an entry. Idempotent."""
    entry = await service.save_entry(session, user=user, entry_id=entry_id, values=values)
    return schemas.Entry.model_validate(entry)


@router.delete(
    "/{id}",
    status_code=status.HTTP_204_NO_CONTENT,
    responses=declare_errors(ErrorCode.NOT_FOUND),
)
async def delete_entry(entry_id: PathId, user: CurrentUser, session: DatabaseSession) -> None:
    """Delete an entry. Idempotent; an unknown id is also recorded as deleted."""
    await service.delete_entry(session, user=user, entry_id=entry_id)
