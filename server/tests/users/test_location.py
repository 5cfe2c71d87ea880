from datetime import datetime

from fieldtally.core.time import get_current_time
from tests.entries.factories import build_entry_body, build_entry_path

MORNING_FIX = {"lat": 51.5, "lng": -0.12, "at": "2025-03-10T08:00:00Z"}
EVENING_FIX = {"lat": 48.85, "lng": 2.35, "at": "2025-03-10T18:00:00Z"}


async def get_last_location(client):
    return (await client.get("/users/me")).json()["lastLocation"]


async def save_entry(client, location, path=None):
    return await client.put(path or build_entry_path(), json=build_entry_body(location=location))


async def test_newer_fix_replaces_the_last_location(salesperson_client):
    await salesperson_client.put("/users/me/location", json=MORNING_FIX)

    await salesperson_client.put("/users/me/location", json=EVENING_FIX)

    assert await get_last_location(salesperson_client) == EVENING_FIX


async def test_future_fix_time_is_clamped(salesperson_client):
    await salesperson_client.put(
        "/users/me/location", json=MORNING_FIX | {"at": "2099-01-01T00:00:00Z"}
    )

    location = await get_last_location(salesperson_client)
    assert datetime.fromisoformat(location["at"]) <= get_current_time()


async def test_entry_updates_the_last_location(salesperson_client):
    await save_entry(salesperson_client, MORNING_FIX)

    assert await get_last_location(salesperson_client) == MORNING_FIX


async def test_late_entry_keeps_a_newer_last_location(salesperson_client):
    await salesperson_client.put("/users/me/location", json=EVENING_FIX)

    await save_entry(salesperson_client, MORNING_FIX)

    assert await get_last_location(salesperson_client) == EVENING_FIX


async def test_delete_clears_the_last_location(salesperson_client):
    await salesperson_client.put("/users/me/location", json=MORNING_FIX)

    await salesperson_client.delete("/users/me/location")

    assert await get_last_location(salesperson_client) is None


async def test_late_entry_does_not_restore_a_cleared_location(salesperson_client):
    await salesperson_client.delete("/users/me/location")

    await save_entry(salesperson_client, MORNING_FIX)

    assert await get_last_location(salesperson_client) is None


async def test_edit_keeps_the_location_of_an_entry(salesperson_client):
    path = build_entry_path()
    await save_entry(salesperson_client, MORNING_FIX, path)

    response = await save_entry(salesperson_client, EVENING_FIX, path)

    assert response.json()["location"] == {"lat": 51.5, "lng": -0.12}


async def test_later_fix_fills_the_empty_location_of_an_entry(salesperson_client):
    path = build_entry_path()
    await save_entry(salesperson_client, None, path)

    response = await save_entry(salesperson_client, {"lat": 0, "lng": 0}, path)

    assert response.json()["location"] == {"lat": 0, "lng": 0}
