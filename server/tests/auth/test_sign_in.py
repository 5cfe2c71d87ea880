import asyncio

import pytest
from sqlalchemy import update

from fieldtally.auth.models import AttemptCounter
from fieldtally.auth.passwords import hash_password
from fieldtally.core.time import get_current_time
from tests.auth.factories import build_headers, sign_in
from tests.support.responses import get_error
from tests.users.factories import create_user

pytestmark = pytest.mark.usefixtures("salesperson")


async def fail_sign_in(client, attempt_count, email="sam@team.example"):
    return await asyncio.gather(
        *(sign_in(client, email, "incorrect") for _ in range(attempt_count))
    )


async def test_access_token_identifies_the_user(anonymous_client):
    access_token = (await sign_in(anonymous_client)).json()["accessToken"]

    response = await anonymous_client.get("/users/me", headers=build_headers(access_token))

    assert response.json()["name"] == "Sam Rivera"


async def test_address_is_trimmed_and_compared_without_case(anonymous_client, session):
    await create_user(session, email="name@company.example")

    assert (await sign_in(anonymous_client, " Name@Company.example ")).status_code == 200


@pytest.mark.parametrize("email", ["sam@team.example", "unknown@team.example"])
async def test_incorrect_credentials_are_refused(anonymous_client, email):
    response = await sign_in(anonymous_client, email, "incorrect")

    assert get_error(response) == (401, "invalid_credentials")


async def test_member_who_has_not_joined_cannot_sign_in(anonymous_client, session):
    user = await create_user(session, password_hash=None)

    assert get_error(await sign_in(anonymous_client, user.email)) == (401, "invalid_credentials")


async def test_inactive_member_is_told_that_the_account_is_disabled(anonymous_client, session):
    user = await create_user(session, active=False)

    assert get_error(await sign_in(anonymous_client, user.email)) == (403, "disabled")


async def test_disabled_state_is_hidden_without_the_password(anonymous_client, session):
    user = await create_user(session, active=False)

    response = await sign_in(anonymous_client, user.email, "incorrect")

    assert get_error(response) == (401, "invalid_credentials")


async def test_characters_past_the_bcrypt_limit_count(anonymous_client, session, settings):
    user = await create_user(session, password_hash=await hash_password(settings, "x" * 100 + "a"))

    assert (await sign_in(anonymous_client, user.email, "x" * 100 + "b")).status_code == 401


@pytest.mark.parametrize("email", ["sam@team.example", "unknown@team.example"])
async def test_concurrent_failures_are_limited_to_ten(anonymous_client, email):
    responses = await fail_sign_in(anonymous_client, 12, email)

    assert sorted(response.status_code for response in responses) == [401] * 10 + [429] * 2


async def test_limit_also_refuses_the_correct_password(anonymous_client):
    await fail_sign_in(anonymous_client, 10)

    assert get_error(await sign_in(anonymous_client)) == (429, "rate_limited")


async def test_limit_ends_with_its_window(anonymous_client, session):
    await fail_sign_in(anonymous_client, 10)
    await session.execute(update(AttemptCounter).values(expires_at=get_current_time()))
    await session.commit()

    assert (await sign_in(anonymous_client)).status_code == 200


async def test_success_resets_the_failure_count(anonymous_client):
    await fail_sign_in(anonymous_client, 9)
    await sign_in(anonymous_client)

    assert (await sign_in(anonymous_client)).status_code == 200
