from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from fieldtally.auth.sessions import load_session_user
from fieldtally.auth.tokens import AccessClaims, decode_access_token
from fieldtally.core.errors import ApiError, ErrorCode, declare_errors
from fieldtally.core.resources import AppSettings, DatabaseSession
from fieldtally.users.models import User

# The `responses` of a router whose routes require an access token.
AUTHENTICATION_ERRORS = declare_errors(
    ErrorCode.UNAUTHENTICATED, ErrorCode.DISABLED, ErrorCode.FORBIDDEN
)

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_current_claims(credentials: BearerCredentials, settings: AppSettings) -> AccessClaims:
    if credentials is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "The Authorization header has no bearer token.")
    return decode_access_token(settings, credentials.credentials)


CurrentClaims = Annotated[AccessClaims, Depends(get_current_claims)]


async def get_current_user(claims: CurrentClaims, session: DatabaseSession) -> User:
    return await load_session_user(session, claims.auth_session_id)


CurrentUser = Annotated[User, Depends(get_current_user)]


async def get_current_manager(user: CurrentUser) -> User:
    if not user.is_manager:
        raise ApiError(ErrorCode.FORBIDDEN, "This operation requires the manager role.")
    return user


CurrentManager = Annotated[User, Depends(get_current_manager)]
