import re
from datetime import timedelta

import pytest
from sqlalchemy import select

from fieldtally.files.models import ShareLog
from tests.feedback.factories import submit_feedback
from tests.files.factories import upload_file
from tests.support.responses import get_error, list_item_values
from tests.support.smtp import get_html, get_text


@pytest.fixture
async def storage_id(salesperson_client):
    return (await upload_file(salesperson_client, "sample.png")).json()["storageId"]


@pytest.fixture
async def feedback(salesperson_client, product, stakeholders, storage_id):
    return (await submit_feedback(salesperson_client, product, attachmentId=storage_id)).json()


def test_feedback_describes_its_attachment(feedback, storage_id):
    assert feedback["attachmentId"] == storage_id
    assert feedback["attachment"]["name"] == "sample.png"


async def test_notice_links_to_a_public_page_of_the_attachment(feedback, anonymous_client, inbox):
    [message] = inbox.list_messages("ines@product.example")
    [url] = re.findall(r"https://\S+", get_text(message))

    response = await anonymous_client.get(url)

    assert url in get_html(message)
    assert response.status_code == 200
    assert "sample.png" in response.text


async def test_link_expires_after_seven_days(feedback, session):
    share = await session.scalar(select(ShareLog))

    assert share.expires_at - share.sent_at == timedelta(days=7)


async def test_replay_does_not_attach_again(salesperson_client, product, feedback, storage_id):
    response = await submit_feedback(
        salesperson_client, product, feedback["id"], attachmentId=storage_id
    )

    assert response.json()["attachmentId"] == storage_id


async def test_manager_reads_the_attachment(manager_client, feedback, storage_id):
    response = await manager_client.get(f"/files/{storage_id}")

    assert response.headers["content-type"] == "image/png"


@pytest.mark.parametrize("suffix", ["", "/thumbnail"])
async def test_colleague_cannot_read_the_attachment(colleague_client, feedback, storage_id, suffix):
    response = await colleague_client.get(f"/files/{storage_id}{suffix}")

    assert get_error(response) == (404, "not_found")


async def test_colleague_cannot_share_the_attachment(colleague_client, feedback, storage_id):
    response = await colleague_client.post(f"/files/{storage_id}/share", json={})

    assert get_error(response) == (404, "not_found")


async def test_colleague_cannot_attach_the_upload(colleague_client, product, storage_id):
    response = await submit_feedback(colleague_client, product, attachmentId=storage_id)

    assert get_error(response) == (404, "not_found")
    assert list_item_values(await colleague_client.get("/feedback"), "id") == []


async def test_file_attaches_to_one_record(salesperson_client, product, feedback, storage_id):
    response = await submit_feedback(salesperson_client, product, attachmentId=storage_id)

    assert get_error(response) == (409, "already_attached")
