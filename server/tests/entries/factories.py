from datetime import UTC, datetime
from uuid import uuid4

from fieldtally.entries.models import Entry, EntryType
from tests.support.database import insert_record


async def create_entry(session, owner, **overrides):
    values = {
        "id": uuid4(),
        "owner_id": owner.id,
        "type": EntryType.MEETING,
        "contact_name": "Priya Shah",
        "company": "Northwind",
        "occurred_at": datetime(2025, 3, 10, 9, tzinfo=UTC),
        "notes": "",
    }
    return await insert_record(session, Entry(**values | overrides))


def build_entry_body(**overrides):
    return {
        "type": "meeting",
        "contactName": "Priya Shah",
        "company": "Northwind",
        "occurredAt": "2025-03-10T09:00:00Z",
        "notes": "Asked for a demo.",
    } | overrides


def build_entry_path():
    return f"/entries/{uuid4()}"
