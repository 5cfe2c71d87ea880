"""Sign-in, sign-out and password changes."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldtally.auth import codes, rate_limits, sessions, tokens
from fieldtally.auth.mails import send_reset_code
from fieldtally.auth.models import AttemptCounter, AuthSession, OneTimeCode
from fieldtally.auth.passwords import hash_password, verify_password
from fieldtally.auth.schemas import Credentials, PasswordChange, ResetConfirmation, SignInResult
from fieldtally.core.errors import ApiError, ErrorCode, FieldErrorCode, InvalidFieldsError
from fieldtally.core.resources import Resources
from fieldtally.core.settings import Settings
from fieldtally.core.time import get_current_time
from fieldtally.events.service import emit_event
from fieldtally.users import schemas as user_schemas
from fieldtally.users.events import build_user_event
from fieldtally.users.models import User


async def sign_in(
    session: AsyncSession, settings: Settings, *, credentials: Credentials
) -> SignInResult:
    user = await authenticate_user(session, settings, credentials.email, credentials.password)
    if user is None:
        raise ApiError(ErrorCode.INVALID_CREDENTIALS, "email or password is incorrect.")
    sessions.require_active(user)
    return build_result(settings, user, await sessions.start_session(session, user_id=user.id))


async def refresh_session(
    session: AsyncSession, settings: Settings, *, refresh_token: str
) -> SignInResult:
    auth_session_id = tokens.decode_refresh_token(settings, refresh_token)
    user = await sessions.load_session_user(session, auth_session_id)
    return build_result(settings, user, await sessions.extend_session(session, auth_session_id))


async def sign_out(session: AsyncSession, settings: Settings, *, refresh_token: str) -> None:
    try:
        auth_session_id = tokens.decode_refresh_token(settings, refresh_token)
    except ApiError:
        # An invalid token has no session, which is the state that the caller asks for.
        return
    await sessions.end_sessions(session, AuthSession.id == auth_session_id)


async def request_reset(session: AsyncSession, settings: Settings, *, email: str) -> None:
    await rate_limits.count_attempt(session, rate_limits.RESET_REQUEST_LIMIT, email)
    user = await lock_user(session, email)
    if user is not None and user.active:
        await send_reset_code(session, settings, user=user)


async def confirm_reset(
    session: AsyncSession, settings: Settings, *, values: ResetConfirmation
) -> SignInResult:
    await rate_limits.count_attempt(session, rate_limits.CODE_LIMIT, values.email)
    password_hash = await hash_password(settings, values.password)

    user = await lock_user(session, values.email)
    if user is None or not await codes.is_code_valid(
        session, settings, user_id=user.id, code=values.code
    ):
        raise ApiError(ErrorCode.INVALID_CODE, "code is incorrect or has expired.")

    await replace_password(session, user, password_hash)
    await rate_limits.clear_attempts(session, rate_limits.CODE_LIMIT, user.email)
    await rate_limits.clear_attempts(session, rate_limits.PASSWORD_LIMIT, user.email)
    await emit_event(session, build_user_event(user))
    return build_result(settings, user, await sessions.start_session(session, user_id=user.id))


async def change_password(
    session: AsyncSession,
    settings: Settings,
    *,
    user: User,
    auth_session_id: UUID,
    values: PasswordChange,
) -> None:
    await session.commit()  # Releases the connection for the duration of the hash.
    password_hash = await hash_password(settings, values.new_password)
    if await authenticate_user(session, settings, user.email, values.current_password) is None:
        raise InvalidFieldsError({"currentPassword": FieldErrorCode.INCORRECT})
    await replace_password(session, user, password_hash, kept_session_id=auth_session_id)


async def delete_expired_credentials(resources: Resources) -> None:
    async with resources.session_factory.begin() as session:
        for model in (AuthSession, OneTimeCode, AttemptCounter):
            await session.execute(delete(model).where(model.expires_at <= get_current_time()))


async def lock_user(session: AsyncSession, email: str) -> User | None:
    """Load the user and lock the row, which serializes changes to their credentials."""
    return await session.scalar(
        select(User)
        .where(User.email == email)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )


async def authenticate_user(
    session: AsyncSession, settings: Settings, email: str, password: str
) -> User | None:
    """Return the locked user if `password` is theirs. No connection is held while hashing."""
    password_hash = await session.scalar(select(User.password_hash).where(User.email == email))
    await rate_limits.count_attempt(session, rate_limits.PASSWORD_LIMIT, email)
    if not await verify_password(settings, password, password_hash):
        return None

    user = await lock_user(session, email)
    if user is None or user.password_hash != password_hash:
        return None
    await rate_limits.clear_attempts(session, rate_limits.PASSWORD_LIMIT, email)
    return user


async def replace_password(
    session: AsyncSession, user: User, password_hash: str, kept_session_id: UUID | None = None
) -> None:
    user.password_hash = password_hash
    await codes.revoke_codes(session, user_id=user.id)
    await sessions.end_user_sessions(session, user_id=user.id, except_id=kept_session_id)


def build_result(settings: Settings, user: User, auth_session: AuthSession) -> SignInResult:
    return SignInResult(
        access_token=tokens.create_access_token(settings, auth_session),
        refresh_token=tokens.create_refresh_token(settings, auth_session),
        user=user_schemas.User.model_validate(user),
    )
