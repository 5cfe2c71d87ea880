from datetime import timedelta

import pytest
from sqlalchemy import select, update

from fieldtally.core.time import get_current_time
from fieldtally.files.links import remove_expired_links
from fieldtally.files.models import ShareLog, StoredFile, Visibility
from fieldtally.files.service import delete_unattached_files
from tests.files.factories import count_stored_files, create_upload, list_stored_paths
from tests.locker.factories import create_locker_file, create_share, expire_shares
from tests.support.responses import list_item_values


async def update_stored_files(session, *, age=timedelta(), **values):
    await session.execute(update(StoredFile).values(created_at=get_current_time() - age, **values))
    await session.commit()


@pytest.fixture
async def share(salesperson_client):
    locker_file = await create_locker_file(salesperson_client)
    return await create_share(salesperson_client, locker_file, message="As promised.")


async def test_upload_unattached_for_a_week_is_deleted(salesperson_client, session, resources):
    await create_upload(salesperson_client, "a.png")
    await update_stored_files(session, age=timedelta(days=7, seconds=1))

    await delete_unattached_files(resources)

    assert (await count_stored_files(session), list_stored_paths(resources.settings)) == (0, [])


async def test_more_recent_upload_is_kept(salesperson_client, session, resources):
    await create_upload(salesperson_client)
    await update_stored_files(session, age=timedelta(days=6))

    await delete_unattached_files(resources)

    assert await count_stored_files(session) == 1


async def test_attached_file_is_kept(salesperson_client, session, resources):
    await create_locker_file(salesperson_client)
    await update_stored_files(session, age=timedelta(days=365))

    await delete_unattached_files(resources)

    assert await count_stored_files(session) == 1


async def test_interrupted_deletion_is_finished(salesperson_client, session, resources):
    await create_upload(salesperson_client)
    await update_stored_files(session, visibility=Visibility.NOBODY)

    await delete_unattached_files(resources)

    assert (await count_stored_files(session), list_stored_paths(resources.settings)) == (0, [])


async def test_long_expired_link_loses_its_token_and_message(share, session, resources):
    await expire_shares(session, timedelta(days=31))

    await remove_expired_links(resources)

    result = await session.execute(select(ShareLog.token_hash, ShareLog.message))
    assert result.all() == [(None, "")]


async def test_removed_link_stays_in_the_history(share, salesperson_client, session, resources):
    await expire_shares(session, timedelta(days=31))

    await remove_expired_links(resources)

    response = await salesperson_client.get("/shares", params={"fileId": share["fileId"]})
    assert list_item_values(response, "id") == [share["id"]]


async def test_valid_link_is_not_removed(share, anonymous_client, resources):
    await remove_expired_links(resources)

    assert (await anonymous_client.get(share["url"])).status_code == 200
