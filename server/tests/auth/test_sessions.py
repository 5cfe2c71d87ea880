import asyncio
from datetime import timedelta

import pytest
from pydantic import SecretStr
from sqlalchemy import select, update

from fieldtally.auth.models import AuthSession
from fieldtally.auth.service import delete_expired_credentials
from fieldtally.auth.tokens import create_access_token
from fieldtally.core.time import get_current_time
from tests.auth.factories import build_headers, issue_access_token, sign_in
from tests.support.responses import get_error


@pytest.fixture
async def tokens(anonymous_client, salesperson):
    return (await sign_in(anonymous_client)).json()


async def refresh_tokens(client, refresh_token):
    return await client.post("/auth/refresh", json={"refreshToken": refresh_token})


async def get_own_user(client, access_token):
    return await client.get("/users/me", headers=build_headers(access_token))


async def set_remaining_lifetime(session, lifetime):
    await session.execute(update(AuthSession).values(expires_at=get_current_time() + lifetime))
    await session.commit()


async def test_request_without_a_token_is_unauthenticated(anonymous_client):
    assert get_error(await anonymous_client.get("/entries")) == (401, "unauthenticated")


async def test_expired_access_token_is_refused(anonymous_client, resources, salesperson):
    access_token = await issue_access_token(resources, salesperson, lifetime=timedelta(minutes=-1))

    assert get_error(await get_own_user(anonymous_client, access_token)) == (401, "unauthenticated")


async def test_token_signed_with_another_key_is_refused(
    anonymous_client, tokens, session, settings
):
    other_settings = settings.model_copy(update={"secret_key": SecretStr("another key")})
    access_token = create_access_token(other_settings, await session.scalar(select(AuthSession)))

    assert (await get_own_user(anonymous_client, access_token)).status_code == 401


async def test_refresh_token_is_not_an_access_token(anonymous_client, tokens):
    assert (await get_own_user(anonymous_client, tokens["refreshToken"])).status_code == 401


async def test_access_token_is_not_a_refresh_token(anonymous_client, tokens):
    assert (await refresh_tokens(anonymous_client, tokens["accessToken"])).status_code == 401


@pytest.mark.parametrize("refresh_token", ["x", "a.b.c", "é.é.é", "W10.W10.W10"])
async def test_malformed_refresh_token_is_refused(anonymous_client, refresh_token):
    response = await refresh_tokens(anonymous_client, refresh_token)

    assert get_error(response) == (401, "unauthenticated")


async def test_refresh_issues_a_valid_access_token(anonymous_client, tokens):
    result = (await refresh_tokens(anonymous_client, tokens["refreshToken"])).json()

    assert (await get_own_user(anonymous_client, result["accessToken"])).status_code == 200


async def test_refresh_can_be_repeated(anonymous_client, tokens):
    responses = await asyncio.gather(
        *(refresh_tokens(anonymous_client, tokens["refreshToken"]) for _ in range(5))
    )

    assert [response.status_code for response in responses] == [200] * 5


async def test_refresh_extends_the_session_to_thirty_days(anonymous_client, tokens, session):
    await set_remaining_lifetime(session, timedelta(days=1))

    await refresh_tokens(anonymous_client, tokens["refreshToken"])

    expires_at = await session.scalar(select(AuthSession.expires_at))
    assert round((expires_at - get_current_time()) / timedelta(days=1)) == 30


async def test_expired_session_cannot_be_refreshed(anonymous_client, tokens, session):
    await set_remaining_lifetime(session, timedelta(minutes=-1))

    response = await refresh_tokens(anonymous_client, tokens["refreshToken"])

    assert get_error(response) == (401, "unauthenticated")


async def test_refresh_by_an_inactive_member_is_disabled(anonymous_client, tokens, manager_client):
    await manager_client.patch(f"/users/{tokens['user']['id']}", json={"active": False})

    response = await refresh_tokens(anonymous_client, tokens["refreshToken"])

    assert get_error(response) == (403, "disabled")


async def test_sign_out_revokes_the_access_token(anonymous_client, tokens):
    await anonymous_client.post("/auth/logout", json={"refreshToken": tokens["refreshToken"]})

    assert (await get_own_user(anonymous_client, tokens["accessToken"])).status_code == 401


async def test_sign_out_keeps_other_sessions(anonymous_client, tokens, salesperson_client):
    await anonymous_client.post("/auth/logout", json={"refreshToken": tokens["refreshToken"]})

    assert (await salesperson_client.get("/users/me")).status_code == 200


async def test_sign_out_with_an_invalid_token_succeeds(anonymous_client):
    response = await anonymous_client.post("/auth/logout", json={"refreshToken": "invalid"})

    assert response.status_code == 204


async def test_cleanup_deletes_only_expired_sessions(tokens, session, resources, manager):
    await set_remaining_lifetime(session, timedelta(minutes=-1))
    await issue_access_token(resources, manager)

    await delete_expired_credentials(resources)

    assert (await session.scalars(select(AuthSession.user_id))).all() == [manager.id]
