import asyncio
import json
from contextlib import asynccontextmanager

from websockets.asyncio.client import connect

from tests.support.waiting import TIMEOUT_SECONDS


def connect_socket(server_url):
    return connect(f"{server_url.replace('http', 'ws', 1)}/events", proxy=None)


@asynccontextmanager
async def open_authenticated_socket(server_url, access_token):
    async with connect_socket(server_url) as socket:
        await socket.send(json.dumps({"accessToken": access_token}))
        assert await receive_event(socket) == {"type": "ready"}
        yield socket


async def receive_event(socket):
    return json.loads(await asyncio.wait_for(socket.recv(), TIMEOUT_SECONDS))


async def receive_close_code(socket):
    await asyncio.wait_for(socket.wait_closed(), TIMEOUT_SECONDS)
    return socket.close_code
