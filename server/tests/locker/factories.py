from datetime import timedelta

from sqlalchemy import update

from fieldtally.core.time import get_current_time
from fieldtally.files.models import ShareLog
from tests.files.factories import create_upload

RECIPIENT = "dana@harbour.example"


async def create_locker_file(client, name="prices.csv", **overrides):
    body = {"storageId": await create_upload(client, name), "title": "Price list"} | overrides
    response = await client.post("/locker-files", json=body)
    assert response.status_code == 201
    return response.json()


async def create_share(client, locker_file, **overrides):
    body = {"recipientEmail": RECIPIENT} | overrides
    response = await client.post(f"/files/{locker_file['storageId']}/share", json=body)
    assert response.status_code == 201
    return response.json()


async def fetch_share(client, share):
    return (await client.get(f"/shares/{share['id']}")).json()


async def expire_shares(session, elapsed=timedelta(seconds=1)):
    await session.execute(update(ShareLog).values(expires_at=get_current_time() - elapsed))
    await session.commit()
