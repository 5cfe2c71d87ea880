from typing import Literal
from uuid import UUID

from sqlalchemy import Select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldtally.core.pagination import Keyset, RecordPage, fetch_page
from fieldtally.entries.models import Entry
from fieldtally.entries.schemas import EntryFilters, EntryQuery, EntryWrite
from fieldtally.events.service import Event, emit_event
from fieldtally.sync.service import get_visible, prepare_delete, prepare_put, select_filtered
from fieldtally.users.location import record_location
from fieldtally.users.models import User
from fieldtally.users.schemas import LocationFix

NEWEST_FIRST = Keyset(Entry.occurred_at, Entry.id, descending=True)


def select_entries(user: User, filters: EntryFilters) -> Select[Entry]:
    """Select the visible entries that pass every filter except the search."""
    statement = select_filtered(Entry, user, filters, Entry.occurred_at)
    if filters.type is not None:
        statement = statement.where(Entry.type == filters.type)
    if filters.follow_up == "open" or filters.follow_up_before is not None:
        statement = statement.where(
            Entry.follow_up_at.is_not(None), Entry.follow_up_done_at.is_(None)
        )
    if filters.follow_up_before is not None:
        statement = statement.where(Entry.follow_up_at < filters.follow_up_before)
    return statement


async def list_entries(
    session: AsyncSession, *, user: User, query: EntryQuery
) -> RecordPage[Entry]:
    return await fetch_page(
        session,
        select_entries(user, query),
        keyset=NEWEST_FIRST,
        model=Entry,
        query=query,
    )


async def get_entry(session: AsyncSession, *, user: User, entry_id: UUID) -> Entry:
    return await get_visible(session, Entry, user=user, record_id=entry_id)


async def save_entry(
    session: AsyncSession, *, user: User, entry_id: UUID, values: EntryWrite
) -> Entry:
    entry, is_new = await prepare_put(
        session, Entry, user=user, record_id=entry_id, revision=values.revision
    )
    for field, value in values.model_dump(exclude={"revision", "location"}).items():
        setattr(entry, field, value)

    fix = None
    if values.location is not None and entry.location is None:
        location = values.location
        fix = LocationFix(lat=location.lat, lng=location.lng, at=location.at or values.occurred_at)
        entry.latitude, entry.longitude = fix.lat, fix.lng

    # A replayed write changes nothing, so it leaves `updated_at` alone and emits no event.
    if is_new or session.is_modified(entry):
        session.add(entry)
        await session.flush()
        await emit_entry_event(session, entry, "created" if is_new else "updated")
    if fix is not None:
        await record_location(session, user=user, fix=fix)
    return entry


async def delete_entry(session: AsyncSession, *, user: User, entry_id: UUID) -> None:
    entry = await prepare_delete(session, Entry, user=user, record_id=entry_id)
    if entry is not None:
        await session.delete(entry)
        await emit_entry_event(session, entry, "deleted")


async def emit_entry_event(
    session: AsyncSession, entry: Entry, action: Literal["created", "updated", "deleted"]
) -> None:
    await emit_event(session, Event(type=f"entry.{action}", id=entry.id, owner_id=entry.owner_id))
