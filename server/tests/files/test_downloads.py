from uuid import UUID

import pytest

from fieldtally.files.models import Visibility
from fieldtally.files.service import attach_file
from tests.files.factories import create_upload, list_stored_paths, read_sample
from tests.support.responses import get_error


@pytest.fixture
async def storage_id(salesperson_client):
    return await create_upload(salesperson_client, "prices.csv")


@pytest.fixture
async def attachment_id(session, salesperson, storage_id):
    await attach_file(
        session,
        user=salesperson,
        storage_id=UUID(storage_id),
        visibility=Visibility.OWNER_AND_MANAGERS,
    )
    await session.commit()
    return storage_id


async def test_download_returns_the_uploaded_bytes(salesperson_client, storage_id):
    response = await salesperson_client.get(f"/files/{storage_id}")

    assert response.content == read_sample("prices.csv")


async def test_download_declares_the_detected_type(salesperson_client, storage_id):
    headers = (await salesperson_client.get(f"/files/{storage_id}")).headers

    assert (headers["content-type"], headers["x-content-type-options"]) == ("text/csv", "nosniff")


async def test_download_keeps_a_name_outside_ascii(salesperson_client):
    storage_id = await create_upload(salesperson_client, "価格表.pdf")

    response = await salesperson_client.get(f"/files/{storage_id}")

    assert response.headers["content-disposition"] == (
        "attachment; filename*=utf-8''%E4%BE%A1%E6%A0%BC%E8%A1%A8.pdf"
    )


async def test_range_request_returns_only_those_bytes(salesperson_client, storage_id):
    response = await salesperson_client.get(f"/files/{storage_id}", headers={"Range": "bytes=0-1"})

    assert (response.status_code, response.content) == (206, b"Pr")


async def test_missing_content_is_reported_as_a_storage_failure(
    salesperson_client, storage_id, settings
):
    list_stored_paths(settings)[0].unlink()

    response = await salesperson_client.get(f"/files/{storage_id}")

    assert get_error(response) == (503, "storage_unavailable")


async def test_download_requires_a_token(anonymous_client, storage_id):
    assert get_error(await anonymous_client.get(f"/files/{storage_id}")) == (401, "unauthenticated")


async def test_unattached_file_is_hidden_even_from_a_manager(manager_client, storage_id):
    assert get_error(await manager_client.get(f"/files/{storage_id}")) == (404, "not_found")


async def test_manager_reads_an_attachment(manager_client, attachment_id):
    assert (await manager_client.get(f"/files/{attachment_id}")).status_code == 200


async def test_colleague_cannot_read_an_attachment(colleague_client, attachment_id):
    assert get_error(await colleague_client.get(f"/files/{attachment_id}")) == (404, "not_found")


async def test_attachment_cannot_be_shared(salesperson_client, attachment_id):
    response = await salesperson_client.post(f"/files/{attachment_id}/share", json={})

    assert get_error(response) == (404, "not_found")


async def test_attachment_cannot_also_be_added_to_the_locker(salesperson_client, attachment_id):
    body = {"storageId": attachment_id, "title": "Prices"}

    response = await salesperson_client.post("/locker-files", json=body)

    assert get_error(response) == (409, "already_attached")
