from typing import Annotated

from fastapi import APIRouter, Query, status

from fieldtally.auth.dependencies import AUTHENTICATION_ERRORS, CurrentUser
from fieldtally.core.errors import ErrorCode, declare_errors
from fieldtally.core.parameters import PathId, StorageId
from fieldtally.core.resources import AppSettings, DatabaseSession
from fieldtally.locker import schemas, shares
from fieldtally.mail.dependencies import DELIVER_MAIL

router = APIRouter(tags=["shares"], responses=AUTHENTICATION_ERRORS)


@router.post(
    "/files/{storageId}/share",
    status_code=status.HTTP_201_CREATED,
    dependencies=[DELIVER_MAIL],
    responses=declare_errors(ErrorCode.NOT_FOUND),
)
async def share_file(
    storage_id: StorageId,
    values: schemas.ShareCreate,
    user: CurrentUser,
    session: DatabaseSession,
    settings: AppSettings,
) -> schemas.ShareWithUrl:
    """Create a link to a locker file that expires in 7 days, and mail it to any recipient."""
    share, url = await shares.share_file(
        session, settings, user=user, storage_id=storage_id, values=values
    )
    return schemas.ShareWithUrl(**dict(schemas.Share.model_validate(share)), url=url)


@router.get("/shares")
async def list_shares(
    query: Annotated[schemas.ShareQuery, Query()], user: CurrentUser, session: DatabaseSession
) -> schemas.SharePage:
    """List the caller's shares of one file, newest first. A manager gets everyone's."""
    page = await shares.list_shares(session, user=user, query=query)
    return schemas.SharePage.model_validate(page)


@router.get("/shares/{id}", responses=declare_errors(ErrorCode.NOT_FOUND))
async def get_share(share_id: PathId, user: CurrentUser, session: DatabaseSession) -> schemas.Share:
    share = await shares.get_share(session, user=user, share_id=share_id)
    return schemas.Share.model_validate(share)


@router.post("/shares/{id}/revoke", responses=declare_errors(ErrorCode.NOT_FOUND))
async def revoke_share(
    share_id: PathId, user: CurrentUser, session: DatabaseSession
) -> schemas.Share:
    """End the link and cancel its unsent mail, as the sender or a manager. Idempotent."""
    share = await shares.revoke_share(session, user=user, share_id=share_id)
    return schemas.Share.model_validate(share)
