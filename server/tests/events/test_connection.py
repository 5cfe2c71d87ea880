from datetime import timedelta

import pytest

from fieldtally.events import router
from tests.auth.factories import issue_access_token, sign_in
from tests.support.sockets import (
    connect_socket,
    open_authenticated_socket,
    receive_close_code,
    receive_event,
)
from tests.support.waiting import wait_until


async def test_ping_is_answered(open_socket, salesperson):
    socket = await open_socket(salesperson)

    await socket.send('{"type": "ping"}')

    assert await receive_event(socket) == {"type": "pong"}


@pytest.mark.parametrize("message", ['{"accessToken": "invalid"}', "{}", "not JSON", b"\x00"])
async def test_invalid_first_message_closes_the_socket(server_url, message):
    async with connect_socket(server_url) as socket:
        await socket.send(message)

        assert await receive_close_code(socket) == 4401


async def test_socket_that_never_authenticates_is_closed(server_url, monkeypatch):
    monkeypatch.setattr(router, "AUTHENTICATION_TIMEOUT_SECONDS", 0.05)

    async with connect_socket(server_url) as socket:
        assert await receive_close_code(socket) == 4401


async def test_token_expiry_closes_the_socket(server_url, resources, salesperson):
    access_token = await issue_access_token(resources, salesperson, lifetime=timedelta(seconds=1))

    async with connect_socket(server_url) as socket:
        await socket.send(f'{{"accessToken": "{access_token}"}}')

        assert await receive_close_code(socket) == 4401


@pytest.mark.parametrize("changes", [{"active": False}, {"role": "manager"}])
async def test_access_change_closes_the_socket(open_socket, salesperson, manager_client, changes):
    socket = await open_socket(salesperson)

    await manager_client.patch(f"/users/{salesperson.id}", json=changes)

    assert await receive_close_code(socket) == 4401


async def test_sign_out_closes_the_socket(server_url, anonymous_client, salesperson):
    tokens = (await sign_in(anonymous_client)).json()

    async with open_authenticated_socket(server_url, tokens["accessToken"]) as socket:
        await anonymous_client.post("/auth/logout", json={"refreshToken": tokens["refreshToken"]})

        assert await receive_close_code(socket) == 4401


async def test_disconnect_removes_the_subscription(app, open_socket, salesperson):
    socket = await open_socket(salesperson)

    await socket.close()

    assert await wait_until(lambda: not app.state.event_hub.subscriptions)


async def test_open_socket_holds_no_database_connection(open_socket, salesperson, session):
    await open_socket(salesperson)

    assert session.bind.pool.checkedout() == 0
