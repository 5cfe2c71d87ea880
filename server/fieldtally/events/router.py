"""The `/events` WebSocket.

The client sends `{accessToken}` and receives `{"type": "ready"}`, then `{type, id}` events.
Every later client message is a heartbeat, answered with `{"type": "pong"}`.
"""

import asyncio
import logging
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from pydantic import ValidationError
from sqlalchemy.exc import SQLAlchemyError

from fieldtally.auth.schemas import Token
from fieldtally.auth.sessions import load_session_user
from fieldtally.auth.tokens import AccessClaims, decode_access_token
from fieldtally.core.errors import ApiError, ErrorCode
from fieldtally.core.resources import AppResources, Resources
from fieldtally.core.schemas import Schema
from fieldtally.core.time import get_current_time
from fieldtally.events.hub import CloseCode, EventHub, Subscription

logger = logging.getLogger(__name__)
router = APIRouter()

AUTHENTICATION_TIMEOUT_SECONDS = 5
LISTENER_TIMEOUT_SECONDS = 5
CLOSE_TIMEOUT_SECONDS = 5

READY_MESSAGE = '{"type":"ready"}'
PONG_MESSAGE = '{"type":"pong"}'


class SocketCredentials(Schema):
    access_token: Token


@router.websocket("/events")
async def stream_events(websocket: WebSocket, resources: AppResources) -> None:
    await websocket.accept()
    try:
        close_code = await serve_socket(websocket, resources, websocket.app.state.event_hub)
    except ApiError:
        close_code = CloseCode.UNAUTHENTICATED
    except (OSError, SQLAlchemyError) as error:
        logger.warning("Refused a socket because the database is unavailable: %r", error)
        close_code = CloseCode.TRY_AGAIN_LATER
    except WebSocketDisconnect:
        return

    # The client may have disconnected, or stopped reading, in the meantime.
    with suppress(WebSocketDisconnect, RuntimeError, TimeoutError):
        await asyncio.wait_for(websocket.close(close_code), CLOSE_TIMEOUT_SECONDS)


async def serve_socket(websocket: WebSocket, resources: Resources, hub: EventHub) -> CloseCode:
    claims = await receive_claims(websocket, resources)
    async with asyncio.timeout(LISTENER_TIMEOUT_SECONDS):
        await hub.listening.wait()

    # Subscribing before the session is read leaves no interval in which a revocation is missed.
    subscription = Subscription(user_id=claims.user_id, auth_session_id=claims.auth_session_id)
    with hub.register_subscription(subscription):
        async with resources.session_factory() as session:
            user = await load_session_user(session, claims.auth_session_id)
        subscription.is_manager = user.is_manager

        tasks = [
            asyncio.create_task(send_messages(websocket, subscription)),
            asyncio.create_task(answer_heartbeats(websocket, subscription)),
        ]
        try:
            seconds_to_expiry = (claims.expires_at - get_current_time()).total_seconds()
            return await asyncio.wait_for(subscription.close_code, seconds_to_expiry)
        except TimeoutError:
            return CloseCode.UNAUTHENTICATED
        finally:
            for task in tasks:
                task.cancel()
            await asyncio.gather(*tasks, return_exceptions=True)


async def receive_claims(websocket: WebSocket, resources: Resources) -> AccessClaims:
    try:
        message = await asyncio.wait_for(receive_text(websocket), AUTHENTICATION_TIMEOUT_SECONDS)
        credentials = SocketCredentials.model_validate_json(message)
    except (TimeoutError, ValidationError) as error:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "accessToken was not received.") from error
    return decode_access_token(resources.settings, credentials.access_token)


async def receive_text(websocket: WebSocket) -> str:
    """Return the text of the next frame, which is empty for a binary frame."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""


async def send_messages(websocket: WebSocket, subscription: Subscription) -> None:
    try:
        await websocket.send_text(READY_MESSAGE)
        while True:
            await websocket.send_text(await subscription.messages.get())
    finally:
        subscription.request_close(CloseCode.NORMAL)


async def answer_heartbeats(websocket: WebSocket, subscription: Subscription) -> None:
    try:
        while True:
            await receive_text(websocket)
            subscription.enqueue_message(PONG_MESSAGE)
    finally:
        subscription.request_close(CloseCode.NORMAL)
