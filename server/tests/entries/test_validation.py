import json
from base64 import urlsafe_b64encode
from uuid import UUID

import pytest

from tests.entries.factories import build_entry_body, build_entry_path
from tests.support.responses import get_field_errors


def build_cursor(position):
    return urlsafe_b64encode(json.dumps([position, str(UUID(int=1))]).encode()).decode()


@pytest.mark.parametrize(
    ("overrides", "expected_fields"),
    [
        ({"contactName": "  "}, {"contactName": "required"}),
        ({"contactName": "x" * 121}, {"contactName": "too_long"}),
        ({"company": "x" * 121}, {"company": "too_long"}),
        ({"notes": "x" * 4001}, {"notes": "too_long"}),
        ({"notes": "a\x00b"}, {"notes": "invalid"}),
        ({"notes": "a\ud83db"}, {"notes": "invalid"}),
        ({"type": "lunch"}, {"type": "invalid"}),
        ({"occurredAt": "2025-03-10T09:00:00"}, {"occurredAt": "invalid"}),
        ({"occurredAt": "0001-01-01T00:00:00+14:00"}, {"occurredAt": "out_of_range"}),
        ({"followUpAt": "9999-12-31T23:59:59-12:00"}, {"followUpAt": "out_of_range"}),
        ({"location": {"lat": 90.1, "lng": 0}}, {"location.lat": "out_of_range"}),
        ({"location": {"lat": 0, "lng": float("nan")}}, {"location.lng": "invalid"}),
        ({"location": {"lat": 0}}, {"location.lng": "required"}),
        ({"location": "here"}, {"location": "invalid"}),
        ({"revision": 2**31}, {"revision": "out_of_range"}),
    ],
)
async def test_invalid_field_is_named(salesperson_client, overrides, expected_fields):
    response = await salesperson_client.put(
        build_entry_path(),
        content=json.dumps(build_entry_body(**overrides)),
        headers={"Content-Type": "application/json"},
    )

    assert get_field_errors(response) == expected_fields


async def test_length_counts_code_points(salesperson_client):
    body = build_entry_body(notes="😀" * 4000)

    assert (await salesperson_client.put(build_entry_path(), json=body)).status_code == 200


@pytest.mark.parametrize(
    ("name", "value", "expected_code"),
    [
        ("cursor", "not a cursor", "invalid"),
        ("cursor", "é", "invalid"),
        ("cursor", build_cursor("0001-01-01T00:00:00+14:00"), "invalid"),
        ("limit", 0, "out_of_range"),
        ("limit", 501, "out_of_range"),
        ("searchText", "a\x00", "invalid"),
        ("searchText", "x" * 201, "too_long"),
        ("ownerId", "1", "invalid"),
        ("startAt", "yesterday", "invalid"),
    ],
)
async def test_invalid_query_parameter_is_named(salesperson_client, name, value, expected_code):
    response = await salesperson_client.get("/entries", params={name: value})

    assert get_field_errors(response) == {name: expected_code}


async def test_malformed_id_is_named(salesperson_client):
    assert get_field_errors(await salesperson_client.get("/entries/1")) == {"id": "invalid"}
