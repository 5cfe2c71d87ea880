from datetime import date, datetime
from decimal import Decimal
from typing import Annotated, Literal
from uuid import UUID, uuid4

from pydantic import Field

from fieldtally.core.decimals import (
    CurrencyCode,
    DecimalString,
    DiscountPercentage,
    Quantity,
    TaxPercentage,
    UnitPrice,
)
from fieldtally.core.pagination import Page, PageQuery
from fieldtally.core.schemas import (
    MAX_INSTANT,
    MIN_INSTANT,
    Email,
    LongText,
    Name,
    Schema,
    ShortText,
    Text,
)
from fieldtally.quotations.models import QuotationOutcome, QuotationStatus
from fieldtally.quotations.values import QuotationEvent, QuoteItem
from fieldtally.sync.schemas import SyncedRecordFilters, SyncedRecordRead, SyncedRecordWrite

MAX_ITEM_COUNT = 50
MAX_DESCRIPTION_LENGTH = 2000
MAX_NOTE_LENGTH = 1000

OutcomeNote = Annotated[Text, Field(max_length=MAX_NOTE_LENGTH)]
ValidityDate = Annotated[date, Field(ge=MIN_INSTANT.date(), lt=MAX_INSTANT.date())]


class Quotation(SyncedRecordRead):
    number: str | None
    customer_name: str
    customer_email: str
    currency: str
    items: list[QuoteItem]
    tax_pct: DecimalString
    notes: str
    valid_until: date | None
    status: QuotationStatus
    is_sending: bool
    subtotal: DecimalString
    tax_amount: DecimalString
    total: DecimalString
    sent_at: datetime | None
    duplicated_from: UUID | None
    outcome: QuotationOutcome | None
    history: list[QuotationEvent]


class QuotationPage(Page[Quotation]):
    pass


class PriceChange(Schema):
    item_index: int
    description: str
    previous_unit_price: DecimalString
    unit_price: DecimalString


class DuplicatedQuotation(Quotation):
    price_changes: list[PriceChange]
    unavailable_item_indexes: list[int] = Field(
        description="Items that kept their price, because their product is no longer offered."
    )


class QuoteItemWrite(Schema):
    product_id: UUID | None = None
    description: Annotated[Text, Field(min_length=1, max_length=MAX_DESCRIPTION_LENGTH)]
    qty: Quantity
    unit_price: UnitPrice
    discount_pct: DiscountPercentage = Decimal("0.000")


class QuotationWrite(SyncedRecordWrite):
    """A draft may be incomplete: the send checks the customer, the items and the validity."""

    customer_name: ShortText = ""
    customer_email: Annotated[Text, Field(max_length=254)] = ""
    currency: CurrencyCode | None = Field(
        default=None, description="By default the stored currency, or the organization's."
    )
    items: list[QuoteItemWrite] = Field(default=[], max_length=MAX_ITEM_COUNT)
    tax_pct: TaxPercentage | None = Field(
        default=None, description="By default the stored tax, or the organization's."
    )
    notes: LongText = ""
    valid_until: ValidityDate | None = None


class QuotationResend(Schema):
    customer_email: Email | None = Field(default=None, description="Replaces the stored address.")
    message: LongText | None = None


class QuotationSend(QuotationResend):
    revision: int | None = Field(default=None, description="Refused unless it is the stored one.")


class QuotationDuplicate(Schema):
    id: UUID = Field(default_factory=uuid4, description="The id of the new draft.")


class QuotationWithdrawal(Schema):
    note: OutcomeNote | None = None


class OutcomeWrite(Schema):
    outcome: Literal["accepted", "declined", "awaiting"]
    note: OutcomeNote | None = None


class Acceptance(Schema):
    """A form on the customer's page."""

    name: Name


class Decline(Schema):
    """A form on the customer's page."""

    reason: OutcomeNote


class QuotationFilters(SyncedRecordFilters):
    status: QuotationStatus | None = None
    outcome: QuotationOutcome | None = None


class QuotationQuery(QuotationFilters, PageQuery):
    pass
