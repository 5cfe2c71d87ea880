"""Signed access and refresh tokens. Each is valid only while its `AuthSession` exists."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import UUID

from jose import JWTError, jwt

from fieldtally.auth.models import AuthSession
from fieldtally.core.errors import ApiError, ErrorCode
from fieldtally.core.settings import Settings
from fieldtally.core.time import get_current_time

ALGORITHM = "HS256"
ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)


@dataclass(frozen=True)
class AccessClaims:
    user_id: UUID
    auth_session_id: UUID
    expires_at: datetime


def encode_token(settings: Settings, auth_session: AuthSession, **claims: object) -> str:
    claims |= {"sub": str(auth_session.user_id), "sid": str(auth_session.id)}
    return jwt.encode(claims, settings.secret_key.get_secret_value(), ALGORITHM)


def decode_token(settings: Settings, token: str, audience: str) -> dict[str, Any]:
    try:
        return jwt.decode(
            token, settings.secret_key.get_secret_value(), [ALGORITHM], audience=audience
        )
    except JWTError as error:
        message = f"The {audience} token is invalid or has expired."
        raise ApiError(ErrorCode.UNAUTHENTICATED, message) from error


def create_access_token(
    settings: Settings, auth_session: AuthSession, lifetime: timedelta = ACCESS_TOKEN_LIFETIME
) -> str:
    return encode_token(settings, auth_session, aud="access", exp=get_current_time() + lifetime)


def create_refresh_token(settings: Settings, auth_session: AuthSession) -> str:
    """The token never rotates, so a refresh whose response was lost can be repeated."""
    return encode_token(settings, auth_session, aud="refresh")


def decode_access_token(settings: Settings, token: str) -> AccessClaims:
    claims = decode_token(settings, token, "access")
    return AccessClaims(
        user_id=UUID(claims["sub"]),
        auth_session_id=UUID(claims["sid"]),
        expires_at=datetime.fromtimestamp(claims["exp"], UTC),
    )


def decode_refresh_token(settings: Settings, token: str) -> UUID:
    """Return the id of the token's `AuthSession`."""
    return UUID(decode_token(settings, token, "refresh")["sid"])
