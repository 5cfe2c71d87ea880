"""Limits the size of request bodies.

Starlette's own limit answers in plain text, whereas every error here is an `ErrorBody`.
"""

from fastapi import HTTPException, Request
from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from fieldtally.core.errors import ErrorCode

DEFAULT_MAX_BODY_BYTES = 1024 * 1024
SCOPE_KEY = "fieldtally.max_body_bytes"


def set_body_limit(request: Request, max_bytes: int) -> None:
    """Replace the default limit, in a route that reads its own body and before it does."""
    request.scope[SCOPE_KEY] = max_bytes


def check_body_size(scope: Scope, byte_count: int) -> None:
    max_bytes = scope[SCOPE_KEY]
    if byte_count > max_bytes:
        # FastAPI's body parser replaces any other exception type with a 400.
        raise HTTPException(
            ErrorCode.PAYLOAD_TOO_LARGE.status_code, f"The request body exceeds {max_bytes} bytes."
        )


class BodyLimitMiddleware:
    """Checks Content-Length before the first read, and the received size after each."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        scope[SCOPE_KEY] = DEFAULT_MAX_BODY_BYTES
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            if received_bytes == 0:
                check_body_size(scope, int(Headers(scope=scope).get("content-length", 0)))
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_body_size(scope, received_bytes)
            return message

        await self.app(scope, receive_within_limit, send)
