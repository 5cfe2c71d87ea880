from datetime import datetime
from uuid import UUID

from pydantic import Field

from fieldtally.core.pagination import SearchFilter
from fieldtally.core.schemas import Instant, Name, Schema

MAX_REVISION = 2**31 - 1


class SyncedRecordRead(Schema):
    id: UUID
    owner_id: UUID
    owner_name: str
    revision: int
    created_at: datetime
    updated_at: datetime


class SyncedRecordWrite(Schema):
    revision: int | None = Field(
        default=None, ge=0, le=MAX_REVISION, description="Refused if lower than the stored one."
    )


class SyncedRecordFilters(SearchFilter):
    owner_id: UUID | None = None
    customer: Name | None = Field(
        default=None, description="The whole name of a customer, without case or accents."
    )
    start_at: Instant | None = Field(default=None, description="Inclusive.")
    end_at: Instant | None = Field(default=None, description="Exclusive.")
