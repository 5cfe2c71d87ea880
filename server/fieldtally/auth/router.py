from fastapi import APIRouter, status

from fieldtally.auth import schemas, service
from fieldtally.core.errors import ErrorCode, declare_errors
from fieldtally.core.resources import AppSettings, DatabaseSession
from fieldtally.mail.dependencies import DELIVER_MAIL

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post(
    "/login",
    responses=declare_errors(
        ErrorCode.INVALID_CREDENTIALS, ErrorCode.DISABLED, ErrorCode.RATE_LIMITED
    ),
)
async def sign_in(
    credentials: schemas.Credentials, session: DatabaseSession, settings: AppSettings
) -> schemas.SignInResult:
    return await service.sign_in(session, settings, credentials=credentials)


@router.post("/refresh", responses=declare_errors(ErrorCode.UNAUTHENTICATED, ErrorCode.DISABLED))
async def refresh_session(
    values: schemas.RefreshRequest, session: DatabaseSession, settings: AppSettings
) -> schemas.SignInResult:
    """Issue an access token and extend the session. The refresh token does not rotate."""
    return await service.refresh_session(session, settings, refresh_token=values.refresh_token)


@router.post("/logout", status_code=status.HTTP_204_NO_CONTENT)
async def sign_out(
    values: schemas.RefreshRequest, session: DatabaseSession, settings: AppSettings
) -> None:
    await service.sign_out(session, settings, refresh_token=values.refresh_token)


@router.post(
    "/reset",
    status_code=status.HTTP_204_NO_CONTENT,
    dependencies=[DELIVER_MAIL],
    responses=declare_errors(ErrorCode.RATE_LIMITED),
)
async def request_reset(
    values: schemas.ResetRequest, session: DatabaseSession, settings: AppSettings
) -> None:
    """E-mail a reset code. The response is the same for an unknown address."""
    await service.request_reset(session, settings, email=values.email)


@router.post(
    "/reset/confirm", responses=declare_errors(ErrorCode.INVALID_CODE, ErrorCode.RATE_LIMITED)
)
async def confirm_reset(
    values: schemas.ResetConfirmation, session: DatabaseSession, settings: AppSettings
) -> schemas.SignInResult:
    """Redeem a reset or invite code, set the password, and end every other session."""
    return await service.confirm_reset(session, settings, values=values)
