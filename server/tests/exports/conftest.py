import csv
from io import StringIO

import pytest


@pytest.fixture
def request_export(manager_client):
    async def request_export(resource, **filters):
        return await manager_client.post(f"/{resource}/export", json={"timeZone": "UTC"} | filters)

    return request_export


@pytest.fixture
def export_file(request_export, inbox):
    """Request an export and return the attachment of its e-mail."""

    async def export_file(resource, **filters):
        (await request_export(resource, **filters)).raise_for_status()
        [attachment] = inbox.messages[-1].iter_attachments()
        return attachment

    return export_file


@pytest.fixture
def export_rows(export_file):
    """Request an export and return its records, keyed by heading."""

    async def export_rows(resource, **filters):
        content = (await export_file(resource, **filters)).get_payload(decode=True)
        return list(csv.DictReader(StringIO(content.decode("utf-8-sig"), newline="")))

    return export_rows
