from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index, Numeric, text
from sqlalchemy.orm import Mapped, mapped_column

from fieldtally.core.decimals import PERCENTAGE_COLUMN
from fieldtally.core.models import Base
from fieldtally.core.search import GramSearchable, create_gram_index, create_search_index
from fieldtally.core.time import get_current_time
from fieldtally.customers.models import build_name_key, create_customer_indexes
from fieldtally.files.models import StoredFile
from fieldtally.quotations.values import QuotationEvent, QuotationEventType, QuoteItem, SchemaList
from fieldtally.sync.models import SyncedRecord

AMOUNT_COLUMN = Numeric(14, 2)


class QuotationStatus(StrEnum):
    DRAFT = "draft"
    SENT = "sent"
    FAILED = "failed"


class QuotationOutcome(StrEnum):
    AWAITING = "awaiting"
    OPENED = "opened"
    ACCEPTED = "accepted"
    DECLINED = "declined"
    EXPIRED = "expired"
    WITHDRAWN = "withdrawn"


UNDECIDED_OUTCOMES = (QuotationOutcome.AWAITING, QuotationOutcome.OPENED)


class Quotation(GramSearchable, SyncedRecord):
    """Read `status` and `outcome`, which apply the current time to their `stored_` columns."""

    __tablename__ = "quotations"
    __table_args__ = (
        Index(None, "dated_at", "id"),
        Index(None, "owner_id", "dated_at", "id"),
        Index(None, "status", "dated_at", "id"),
        Index(None, "outcome", "dated_at", "id"),
        Index(None, "expires_at", postgresql_where=text("outcome IN ('awaiting', 'opened')")),
        Index(None, "lease_expires_at", postgresql_where=text("lease_expires_at IS NOT NULL")),
        create_search_index(__tablename__, "owner_id"),
        create_gram_index(__tablename__),
        *create_customer_indexes("dated_at"),
    )
    __mapper_args__ = {"eager_defaults": True}  # noqa: RUF012

    number: Mapped[str | None] = mapped_column(unique=True)
    customer_name: Mapped[str]
    # Any text in a draft, and a normalized address from the first send on.
    customer_email: Mapped[str]
    currency: Mapped[str]
    items: Mapped[list[QuoteItem]] = mapped_column(SchemaList(QuoteItem))
    tax_pct: Mapped[Decimal] = mapped_column(PERCENTAGE_COLUMN)
    subtotal: Mapped[Decimal] = mapped_column(AMOUNT_COLUMN)
    total: Mapped[Decimal] = mapped_column(AMOUNT_COLUMN)
    notes: Mapped[str]
    valid_until: Mapped[date | None]
    # Not a foreign key, because the original may be a draft that is deleted later.
    duplicated_from: Mapped[UUID | None]

    # A send stores `failed` together with its lease, which is right if the process then dies.
    stored_status: Mapped[QuotationStatus] = mapped_column("status", default=QuotationStatus.DRAFT)
    lease_expires_at: Mapped[datetime | None]
    sent_at: Mapped[datetime | None]
    # The instant by which lists sort and filter.
    dated_at: Mapped[datetime] = mapped_column(
        Computed("COALESCE(sent_at, created_at)", persisted=True)
    )

    # Fixed by the send: the PDF, the organization's terms, and the end of `valid_until`.
    pdf_storage_id: Mapped[UUID | None] = mapped_column(ForeignKey(StoredFile.id), unique=True)
    terms: Mapped[str] = mapped_column(default="")
    expires_at: Mapped[datetime | None]

    stored_outcome: Mapped[QuotationOutcome | None] = mapped_column("outcome")
    history: Mapped[list[QuotationEvent]] = mapped_column(SchemaList(QuotationEvent), default=list)

    @property
    def tax_amount(self) -> Decimal:
        return self.total - self.subtotal

    @property
    def is_sending(self) -> bool:
        return self.lease_expires_at is not None and self.lease_expires_at > get_current_time()

    @property
    def status(self) -> QuotationStatus:
        is_pending = self.is_sending and self.stored_status is QuotationStatus.FAILED
        return QuotationStatus.DRAFT if is_pending else self.stored_status

    @property
    def has_expired(self) -> bool:
        return self.expires_at is not None and self.expires_at <= get_current_time()

    @property
    def outcome(self) -> QuotationOutcome | None:
        if self.stored_outcome in UNDECIDED_OUTCOMES and self.has_expired:
            return QuotationOutcome.EXPIRED
        return self.stored_outcome

    @property
    def is_withdrawn(self) -> bool:
        return self.stored_outcome is QuotationOutcome.WITHDRAWN

    @property
    def takes_decision(self) -> bool:
        """Whether the customer may accept or decline; a failed send may have reached them too."""
        return self.stored_outcome in (None, *UNDECIDED_OUTCOMES) and not self.has_expired

    def add_event(self, event_type: QuotationEventType, **values: Any) -> None:
        """Append to `history`. `values` are fields of the event; `at` defaults to now."""
        event = QuotationEvent(type=event_type, **{"at": get_current_time(), **values})
        self.history = [*self.history, event]

    def mark_sent(self) -> None:
        """Record that the customer has the quotation. Only the first call has an effect."""
        if self.stored_status is not QuotationStatus.SENT:
            self.stored_status, self.sent_at = QuotationStatus.SENT, get_current_time()
            self.stored_outcome = self.stored_outcome or QuotationOutcome.AWAITING
            self.add_event(
                QuotationEventType.SENT, at=self.sent_at, recipient_email=self.customer_email
            )

    def set_name_keys(self) -> None:
        self.customer_key = build_name_key(self.customer_name)

    def list_search_values(self) -> list[str | None]:
        descriptions = [item.description for item in self.items]
        return [self.number, self.customer_name, self.customer_email, *descriptions]


class QuotationCounter(Base):
    __tablename__ = "quotation_counters"

    year: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    last_quote_number: Mapped[int]


class QuotationLink(Base):
    """The private link in one e-mail. It works while `recipient_email` is the customer's."""

    __tablename__ = "quotation_links"

    token_hash: Mapped[bytes] = mapped_column(primary_key=True)
    quotation_id: Mapped[UUID] = mapped_column(ForeignKey(Quotation.id), index=True)
    recipient_email: Mapped[str]
