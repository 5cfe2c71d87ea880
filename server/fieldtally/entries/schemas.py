from datetime import datetime
from typing import Literal

from pydantic import Field

from fieldtally.core.pagination import Page, PageQuery
from fieldtally.core.schemas import Coordinates, Instant, LongText, Name, ShortText
from fieldtally.entries.models import EntryType
from fieldtally.sync.schemas import SyncedRecordFilters, SyncedRecordRead, SyncedRecordWrite


class Entry(SyncedRecordRead):
    type: EntryType
    contact_name: str
    company: str
    occurred_at: datetime
    notes: str
    follow_up_at: datetime | None
    follow_up_done_at: datetime | None
    location: Coordinates | None


class EntryPage(Page[Entry]):
    pass


class EntryLocation(Coordinates):
    at: Instant | None = Field(default=None, description="The time of the fix; or `occurredAt`.")


class EntryWrite(SyncedRecordWrite):
    type: EntryType
    contact_name: Name
    company: ShortText = ""
    occurred_at: Instant
    notes: LongText = ""
    follow_up_at: Instant | None = None
    follow_up_done_at: Instant | None = None
    location: EntryLocation | None = Field(
        default=None, description="Ignored if the entry already has a location."
    )


class EntryFilters(SyncedRecordFilters):
    type: EntryType | None = None
    follow_up: Literal["open"] | None = None
    follow_up_before: Instant | None = Field(
        default=None, description="Only open follow-ups that are due before this instant."
    )


class EntryQuery(EntryFilters, PageQuery):
    pass
