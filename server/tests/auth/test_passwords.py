import asyncio

import pytest
from sqlalchemy import update

from fieldtally.auth.models import OneTimeCode
from fieldtally.core.time import get_current_time
from tests.auth.factories import sign_in
from tests.support.responses import get_error, get_field_errors
from tests.support.smtp import get_code
from tests.users.factories import PASSWORD, create_user

NEW_PASSWORD = "a long new password"


@pytest.fixture
async def code(anonymous_client, salesperson, inbox):
    await request_reset(anonymous_client, salesperson.email)
    return get_code(inbox.messages[0])


async def request_reset(client, email):
    return await client.post("/auth/reset", json={"email": email})


async def confirm_reset(client, code, email="sam@team.example", password=NEW_PASSWORD):
    body = {"email": email, "code": code, "password": password}
    return await client.post("/auth/reset/confirm", json=body)


async def change_password(client, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return await client.put("/users/me/password", json=body)


async def test_reset_code_sets_the_password(anonymous_client, code):
    await confirm_reset(anonymous_client, code)

    assert (await sign_in(anonymous_client, password=NEW_PASSWORD)).status_code == 200


async def test_reset_ends_other_sessions(anonymous_client, salesperson_client, code):
    await confirm_reset(anonymous_client, code)

    assert (await salesperson_client.get("/users/me")).status_code == 401


async def test_code_is_redeemed_once_by_concurrent_requests(anonymous_client, code):
    responses = await asyncio.gather(*(confirm_reset(anonymous_client, code) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 400, 400]


async def test_expired_code_is_refused(anonymous_client, code, session):
    await session.execute(update(OneTimeCode).values(expires_at=get_current_time()))
    await session.commit()

    assert get_error(await confirm_reset(anonymous_client, code)) == (400, "invalid_code")


@pytest.mark.parametrize("email", ["chloe@team.example", "unknown@team.example"])
async def test_code_is_refused_for_another_address(anonymous_client, code, colleague, email):
    assert get_error(await confirm_reset(anonymous_client, code, email)) == (400, "invalid_code")


async def test_five_incorrect_codes_block_the_correct_one(anonymous_client, code):
    for _ in range(5):
        await confirm_reset(anonymous_client, "incorrect")

    assert get_error(await confirm_reset(anonymous_client, code)) == (429, "rate_limited")


async def test_short_password_is_refused(anonymous_client, code):
    response = await confirm_reset(anonymous_client, code, password="x" * 9)

    assert get_field_errors(response) == {"password": "too_short"}


async def test_reset_of_an_unknown_address_succeeds_without_mail(anonymous_client, inbox):
    response = await request_reset(anonymous_client, "unknown@team.example")

    assert (response.status_code, inbox.messages) == (204, [])


async def test_inactive_member_receives_no_code(anonymous_client, inbox, session):
    user = await create_user(session, active=False)

    response = await request_reset(anonymous_client, user.email)

    assert (response.status_code, inbox.messages) == (204, [])


@pytest.mark.parametrize("email", ["sam@team.example", "unknown@team.example"])
async def test_reset_requests_are_limited_to_five(anonymous_client, salesperson, email):
    responses = [await request_reset(anonymous_client, email) for _ in range(6)]

    assert [response.status_code for response in responses] == [204] * 5 + [429]


async def test_change_sets_the_password(salesperson_client):
    await change_password(salesperson_client)

    assert (await sign_in(salesperson_client, password=NEW_PASSWORD)).status_code == 200


async def test_change_requires_the_current_password(salesperson_client):
    response = await change_password(salesperson_client, "incorrect")

    assert get_field_errors(response) == {"currentPassword": "incorrect"}


async def test_change_ends_only_the_other_sessions(salesperson_client, create_client, salesperson):
    other_client = await create_client(salesperson)

    await change_password(salesperson_client)

    assert (await salesperson_client.get("/users/me")).status_code == 200
    assert (await other_client.get("/users/me")).status_code == 401
