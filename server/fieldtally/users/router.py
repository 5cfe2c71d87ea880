from typing import Annotated

from fastapi import APIRouter, Query, status

from fieldtally.auth import service as auth_service
from fieldtally.auth.dependencies import (
    AUTHENTICATION_ERRORS,
    CurrentClaims,
    CurrentManager,
    CurrentUser,
)
from fieldtally.auth.schemas import PasswordChange
from fieldtally.core.errors import ErrorCode, declare_errors
from fieldtally.core.pagination import PageQuery
from fieldtally.core.parameters import PathId
from fieldtally.core.resources import AppSettings, DatabaseSession
from fieldtally.mail.dependencies import DELIVER_MAIL
from fieldtally.users import location, schemas, service

router = APIRouter(prefix="/users", tags=["users"], responses=AUTHENTICATION_ERRORS)


@router.get("/me")
async def get_own_user(user: CurrentUser) -> schemas.User:
    return schemas.User.model_validate(user)


@router.put(
    "/me/password",
    status_code=status.HTTP_204_NO_CONTENT,
    responses=declare_errors(ErrorCode.RATE_LIMITED),
)
async def change_password(
    values: PasswordChange,
    user: CurrentUser,
    claims: CurrentClaims,
    session: DatabaseSession,
    settings: AppSettings,
) -> None:
    """Change the password and end the user's other sessions."""
    await auth_service.change_password(
        session, settings, user=user, auth_session_id=claims.auth_session_id, values=values
    )


@router.put("/me/location", status_code=status.HTTP_204_NO_CONTENT)
async def record_location(
    fix: schemas.LocationFix, user: CurrentUser, session: DatabaseSession
) -> None:
    """Store the fix as `lastLocation`, unless a newer one is stored."""
    await location.record_location(session, user=user, fix=fix)


@router.delete("/me/location", status_code=status.HTTP_204_NO_CONTENT)
async def clear_location(user: CurrentUser, session: DatabaseSession) -> None:
    await location.clear_location(session, user=user)


@router.get("")
async def list_users(
    query: Annotated[PageQuery, Query()], _manager: CurrentManager, session: DatabaseSession
) -> schemas.UserPage:
    """List the team by name. The search covers name, e-mail address and region."""
    return schemas.UserPage.model_validate(await service.list_users(session, query=query))


@router.post("", status_code=status.HTTP_201_CREATED, dependencies=[DELIVER_MAIL])
async def invite_user(
    values: schemas.UserCreate,
    manager: CurrentManager,
    session: DatabaseSession,
    settings: AppSettings,
) -> schemas.User:
    """Create a member and e-mail their invite code."""
    user = await service.invite_user(session, settings, manager=manager, values=values)
    return schemas.User.model_validate(user)


@router.get("/{id}", responses=declare_errors(ErrorCode.NOT_FOUND))
async def get_user(
    user_id: PathId, _manager: CurrentManager, session: DatabaseSession
) -> schemas.User:
    return schemas.User.model_validate(await service.get_user(session, user_id=user_id))


@router.patch(
    "/{id}",
    dependencies=[DELIVER_MAIL],
    responses=declare_errors(ErrorCode.NOT_FOUND, ErrorCode.LAST_MANAGER),
)
async def update_user(
    user_id: PathId,
    values: schemas.UserUpdate,
    manager: CurrentManager,
    session: DatabaseSession,
    settings: AppSettings,
) -> schemas.User:
    """A member who has not joined gets a new invite on a new address and on reactivation."""
    user = await service.update_user(
        session, settings, manager=manager, user_id=user_id, values=values
    )
    return schemas.User.model_validate(user)


@router.post(
    "/{id}/invite",
    dependencies=[DELIVER_MAIL],
    responses=declare_errors(ErrorCode.NOT_FOUND, ErrorCode.ALREADY_JOINED),
)
async def resend_invite(
    user_id: PathId, manager: CurrentManager, session: DatabaseSession, settings: AppSettings
) -> schemas.User:
    """Replace the invite code of an active member and e-mail the new one."""
    user = await service.resend_invite(session, settings, manager=manager, user_id=user_id)
    return schemas.User.model_validate(user)
