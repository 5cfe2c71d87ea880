from datetime import datetime
from enum import StrEnum

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from fieldtally.core.search import GramSearchable, create_gram_index, create_search_index
from fieldtally.customers.models import build_name_key, create_customer_indexes, create_words_column
from fieldtally.sync.models import SyncedRecord

HAS_OPEN_FOLLOW_UP = text("follow_up_at IS NOT NULL AND follow_up_done_at IS NULL")


class EntryType(StrEnum):
    MEETING = "meeting"
    CHAT = "chat"
    CALL = "call"
    OTHER = "other"


class Entry(GramSearchable, SyncedRecord):
    __tablename__ = "entries"
    __table_args__ = (
        Index(None, "occurred_at", "id", postgresql_include=["owner_id"]),
        Index(None, "owner_id", "occurred_at", "id"),
        Index(None, "type", "occurred_at", "id"),
        Index(
            "ix_entries_open_follow_ups",
            "occurred_at",
            "id",
            postgresql_where=HAS_OPEN_FOLLOW_UP,
        ),
        Index(
            "ix_entries_follow_up_deadlines",
            "owner_id",
            "follow_up_at",
            postgresql_where=HAS_OPEN_FOLLOW_UP,
        ),
        create_search_index(__tablename__, "owner_id"),
        create_gram_index(__tablename__),
        *create_customer_indexes("occurred_at"),
    )

    type: Mapped[EntryType]
    contact_name: Mapped[str]
    company: Mapped[str]
    occurred_at: Mapped[datetime]
    notes: Mapped[str]
    follow_up_at: Mapped[datetime | None]
    follow_up_done_at: Mapped[datetime | None]
    latitude: Mapped[float | None]
    longitude: Mapped[float | None]
    contact_key: Mapped[str] = mapped_column(deferred=True, deferred_raiseload=True)
    name_words: Mapped[str] = create_words_column("customer_key", "contact_key")

    @property
    def location(self) -> dict[str, float | None] | None:
        return None if self.latitude is None else {"lat": self.latitude, "lng": self.longitude}

    def set_name_keys(self) -> None:
        """Without a company, the contact is the customer."""
        self.contact_key = build_name_key(self.contact_name)
        self.customer_key = build_name_key(self.company or self.contact_name)

    def list_search_values(self) -> list[str]:
        return [self.contact_name, self.company, self.notes]
