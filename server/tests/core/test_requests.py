import httpx
import pytest

from fieldtally.entries import service
from tests.support.responses import get_error, get_field_errors

JSON_HEADERS = {"Content-Type": "application/json"}
MEBIBYTE = 1024 * 1024


async def test_health_needs_no_token(anonymous_client):
    assert (await anonymous_client.get("/health")).json() == {"status": "ok"}


async def test_unknown_path_has_an_error_body(anonymous_client):
    assert get_error(await anonymous_client.get("/unknown")) == (404, "not_found")


@pytest.mark.parametrize("content", [b"{", b"[]", b'"\xff"', b"[" * 100_000], ids=len)
async def test_malformed_body_is_refused(anonymous_client, content):
    response = await anonymous_client.post("/auth/login", content=content, headers=JSON_HEADERS)

    assert get_field_errors(response) == {"body": "invalid"}


async def test_declared_size_past_the_limit_is_refused(anonymous_client):
    headers = JSON_HEADERS | {"Content-Length": str(MEBIBYTE + 1)}

    response = await anonymous_client.post("/auth/login", content=b"{}", headers=headers)

    assert get_error(response) == (413, "payload_too_large")


async def test_endless_chunked_body_is_refused(anonymous_client):
    async def generate_chunks():
        while True:
            yield b" " * 65_536

    response = await anonymous_client.post(
        "/auth/login", content=generate_chunks(), headers=JSON_HEADERS
    )

    assert get_error(response) == (413, "payload_too_large")


async def test_unexpected_error_reveals_no_detail(app, salesperson_client, monkeypatch):
    async def raise_error(*arguments, **options):
        raise RuntimeError("private detail")

    monkeypatch.setattr(service, "list_entries", raise_error)
    transport = httpx.ASGITransport(app, raise_app_exceptions=False)

    async with httpx.AsyncClient(transport=transport, headers=salesperson_client.headers) as client:
        response = await client.get("http://localhost/entries")

    assert response.json() == {"code": "internal_error", "message": "An internal error occurred."}


async def test_responses_are_not_cached(salesperson_client):
    assert (await salesperson_client.get("/entries")).headers["Cache-Control"] == "no-store"
