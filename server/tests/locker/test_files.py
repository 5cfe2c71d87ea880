import asyncio

import pytest

from tests.files.factories import count_stored_files, create_upload, list_stored_paths
from tests.locker.factories import create_locker_file
from tests.support.responses import get_error, get_field_errors, list_all_pages, list_item_values
from tests.support.sockets import receive_event


async def list_titles(client, **params):
    return list_item_values(await client.get("/locker-files", params=params), "title")


async def test_file_is_listed_for_a_colleague(colleague_client, locker_file):
    assert (await colleague_client.get("/locker-files")).json()["items"] == [locker_file]


async def test_colleague_downloads_the_content(colleague_client, locker_file):
    assert (await colleague_client.get(f"/files/{locker_file['storageId']}")).status_code == 200


async def test_list_requires_a_token(anonymous_client):
    assert get_error(await anonymous_client.get("/locker-files")) == (401, "unauthenticated")


async def test_pages_are_newest_first(salesperson_client):
    for title in "ABC":
        await create_locker_file(salesperson_client, title=title)

    pages = await list_all_pages(salesperson_client, "/locker-files", "title", limit=2)

    assert pages == [["C", "B"], ["A"]]


@pytest.mark.parametrize("search_text", ["cafe", "PRICING", "menu pric"])
async def test_search_covers_title_and_tags(salesperson_client, search_text):
    await create_locker_file(salesperson_client, title="Café menu", tags=["pricing"])
    await create_locker_file(salesperson_client, title="Terms", tags=["legal"])

    assert await list_titles(salesperson_client, searchText=search_text) == ["Café menu"]


async def test_list_filters_by_kind(salesperson_client):
    await create_locker_file(salesperson_client, "a.pptx", title="Pitch")
    await create_locker_file(salesperson_client, "a.docx", title="Terms")

    assert await list_titles(salesperson_client, kind="presentation") == ["Pitch"]


async def test_period_includes_its_start_and_excludes_its_end(salesperson_client):
    files = [await create_locker_file(salesperson_client, title=title) for title in "ABC"]
    period = {"startAt": files[1]["createdAt"], "endAt": files[2]["createdAt"]}

    assert await list_titles(salesperson_client, **period) == ["B"]


async def test_tags_are_lowercase_without_repeats(salesperson_client):
    locker_file = await create_locker_file(salesperson_client, tags=[" Pricing", "pricing", "Q1"])

    assert locker_file["tags"] == ["pricing", "q1"]


@pytest.mark.parametrize(
    ("overrides", "expected"),
    [
        ({"title": " "}, {"title": "required"}),
        ({"tags": ["a" * 31]}, {"tags.0": "too_long"}),
        ({"tags": list("abcdefghijk")}, {"tags": "too_long"}),
    ],
)
async def test_invalid_details_are_refused(salesperson_client, overrides, expected):
    body = {"storageId": await create_upload(salesperson_client), "title": "Prices"} | overrides

    assert get_field_errors(await salesperson_client.post("/locker-files", json=body)) == expected


async def test_repeated_creation_adds_one_file(salesperson_client):
    body = {"storageId": await create_upload(salesperson_client), "title": "Prices"}

    responses = await asyncio.gather(
        *(salesperson_client.post("/locker-files", json=body) for _ in range(2))
    )

    assert responses[0].json()["id"] == responses[1].json()["id"]


async def test_upload_of_another_user_cannot_be_added(salesperson_client, manager_client):
    body = {"storageId": await create_upload(salesperson_client), "title": "Prices"}

    assert get_error(await manager_client.post("/locker-files", json=body)) == (404, "not_found")


async def test_new_file_is_announced_to_a_colleague(salesperson_client, colleague, open_socket):
    socket = await open_socket(colleague)

    locker_file = await create_locker_file(salesperson_client)

    assert await receive_event(socket) == {"type": "locker.created", "id": locker_file["id"]}


async def test_edited_tags_are_searchable(salesperson_client, locker_file):
    body = {"title": "Prices 2027", "tags": ["hotels"]}

    await salesperson_client.put(f"/locker-files/{locker_file['id']}", json=body)

    assert await list_titles(salesperson_client, searchText="hotels") == ["Prices 2027"]


async def test_colleague_cannot_edit(colleague_client, locker_file):
    response = await colleague_client.put(f"/locker-files/{locker_file['id']}", json={"title": "A"})

    assert get_error(response) == (403, "forbidden")


async def test_colleague_cannot_delete(colleague_client, locker_file):
    response = await colleague_client.delete(f"/locker-files/{locker_file['id']}")

    assert get_error(response) == (403, "forbidden")


async def test_manager_deletes_the_file_of_a_salesperson(manager_client, locker_file):
    await manager_client.delete(f"/locker-files/{locker_file['id']}")

    assert await list_titles(manager_client) == []


async def test_deletion_removes_content_and_thumbnail(salesperson_client, session, settings):
    locker_file = await create_locker_file(salesperson_client, "a.png")

    await salesperson_client.delete(f"/locker-files/{locker_file['id']}")

    assert (await count_stored_files(session), list_stored_paths(settings)) == (0, [])


async def test_deleted_file_is_not_found(salesperson_client, locker_file):
    path = f"/locker-files/{locker_file['id']}"
    await salesperson_client.delete(path)

    assert get_error(await salesperson_client.get(path)) == (404, "not_found")
