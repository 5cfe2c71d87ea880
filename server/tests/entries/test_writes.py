import asyncio
from uuid import uuid4

import pytest

from tests.entries.factories import build_entry_body, build_entry_path, create_entry
from tests.support.responses import get_error, list_item_values


async def test_put_creates_an_entry_under_the_given_id(salesperson_client, salesperson):
    entry_id = str(uuid4())
    body = build_entry_body(occurredAt="2025-03-10T11:00:00+02:00", revision=1)

    response = await salesperson_client.put(f"/entries/{entry_id}", json=body)

    entry = response.json()
    assert entry == {
        "id": entry_id,
        "ownerId": str(salesperson.id),
        "ownerName": "Sam Rivera",
        "type": "meeting",
        "contactName": "Priya Shah",
        "company": "Northwind",
        "occurredAt": "2025-03-10T09:00:00Z",
        "notes": "Asked for a demo.",
        "followUpAt": None,
        "followUpDoneAt": None,
        "location": None,
        "revision": 1,
        "createdAt": entry["createdAt"],
        "updatedAt": entry["updatedAt"],
    }


async def test_company_and_notes_may_be_omitted(salesperson_client):
    body = {"type": "call", "contactName": "Priya Shah", "occurredAt": "2025-03-10T09:00:00Z"}

    entry = (await salesperson_client.put(build_entry_path(), json=body)).json()

    assert (entry["company"], entry["notes"]) == ("", "")


async def test_put_replaces_the_fields_of_an_entry(salesperson_client):
    path = build_entry_path()
    await salesperson_client.put(path, json=build_entry_body(followUpAt="2025-04-01T09:00:00Z"))

    await salesperson_client.put(path, json=build_entry_body(notes="Signed."))

    entry = (await salesperson_client.get(path)).json()
    assert (entry["notes"], entry["followUpAt"]) == ("Signed.", None)


async def test_replayed_put_returns_the_same_entry(salesperson_client):
    path = build_entry_path()
    first = await salesperson_client.put(path, json=build_entry_body(revision=1))

    replay = await salesperson_client.put(path, json=build_entry_body(revision=1))

    assert replay.json() == first.json()


async def test_concurrent_puts_of_one_id_all_succeed(salesperson_client):
    path = build_entry_path()

    responses = await asyncio.gather(
        *(salesperson_client.put(path, json=build_entry_body()) for _ in range(8))
    )

    assert [response.status_code for response in responses] == [200] * 8


async def test_concurrent_puts_keep_the_highest_revision(salesperson_client):
    path = build_entry_path()
    bodies = [build_entry_body(revision=index, notes=f"v{index}") for index in (3, 5, 1, 4, 2)]

    await asyncio.gather(*(salesperson_client.put(path, json=body) for body in bodies))

    assert list_item_values(await salesperson_client.get("/entries"), "notes") == ["v5"]


async def test_lower_revision_is_refused(salesperson_client, salesperson, session):
    entry = await create_entry(session, salesperson, revision=2)

    response = await salesperson_client.put(
        f"/entries/{entry.id}", json=build_entry_body(revision=1)
    )

    assert get_error(response) == (409, "stale_revision")


async def test_put_without_a_revision_keeps_the_stored_one(
    salesperson_client, salesperson, session
):
    entry = await create_entry(session, salesperson, revision=2)

    response = await salesperson_client.put(f"/entries/{entry.id}", json=build_entry_body())

    assert response.json()["revision"] == 2


async def test_delete_removes_the_entry(salesperson_client, salesperson, session):
    path = f"/entries/{(await create_entry(session, salesperson)).id}"

    await salesperson_client.delete(path)

    assert get_error(await salesperson_client.get(path)) == (404, "not_found")


async def test_replayed_delete_succeeds(salesperson_client, salesperson, session):
    path = f"/entries/{(await create_entry(session, salesperson)).id}"
    await salesperson_client.delete(path)

    assert (await salesperson_client.delete(path)).status_code == 204


async def test_put_after_the_delete_is_refused(salesperson_client, salesperson, session):
    path = f"/entries/{(await create_entry(session, salesperson)).id}"
    await salesperson_client.delete(path)

    response = await salesperson_client.put(path, json=build_entry_body(revision=9))

    assert get_error(response) == (410, "deleted")


async def test_first_put_after_the_delete_is_refused(salesperson_client):
    path = build_entry_path()
    await salesperson_client.delete(path)

    response = await salesperson_client.put(path, json=build_entry_body())

    assert get_error(response) == (410, "deleted")


async def test_concurrent_put_and_delete_leave_no_entry(salesperson_client):
    for path in (build_entry_path() for _ in range(10)):
        await asyncio.gather(
            salesperson_client.put(path, json=build_entry_body()), salesperson_client.delete(path)
        )

    assert list_item_values(await salesperson_client.get("/entries"), "id") == []


async def test_delete_of_an_unknown_id_blocks_no_other_user(salesperson_client, colleague_client):
    path = build_entry_path()
    await colleague_client.delete(path)

    assert (await salesperson_client.put(path, json=build_entry_body())).status_code == 200


@pytest.mark.parametrize("method", ["GET", "PUT", "DELETE"])
async def test_entry_of_a_colleague_is_not_found(salesperson_client, colleague, session, method):
    entry = await create_entry(session, colleague)

    response = await salesperson_client.request(
        method, f"/entries/{entry.id}", json=build_entry_body()
    )

    assert get_error(response) == (404, "not_found")


async def test_manager_reads_any_entry(manager_client, salesperson, session):
    entry = await create_entry(session, salesperson)

    assert (await manager_client.get(f"/entries/{entry.id}")).json()["ownerName"] == "Sam Rivera"


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
async def test_manager_cannot_write_the_entry_of_a_member(
    manager_client, salesperson, session, method
):
    entry = await create_entry(session, salesperson)

    response = await manager_client.request(method, f"/entries/{entry.id}", json=build_entry_body())

    assert get_error(response) == (403, "forbidden")
