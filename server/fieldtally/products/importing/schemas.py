from enum import StrEnum

from pydantic import Field

from fieldtally.core.decimals import DecimalString
from fieldtally.core.schemas import Schema


class ImportAction(StrEnum):
    CREATE = "create"
    UPDATE = "update"
    UNCHANGED = "unchanged"


class RefusalReason(StrEnum):
    EXTRA_CELLS = "extra_cells"
    MISSING_NAME = "missing_name"
    INVALID_NAME = "invalid_name"
    MISSING_SKU = "missing_sku"
    INVALID_SKU = "invalid_sku"
    ROUNDED_SKU = "rounded_sku"
    REPEATED_SKU = "repeated_sku"
    MISSING_PRICE = "missing_price"
    INVALID_PRICE = "invalid_price"
    AMBIGUOUS_PRICE = "ambiguous_price"
    NEGATIVE_PRICE = "negative_price"
    PRICE_TOO_LARGE = "price_too_large"
    PRICE_TOO_PRECISE = "price_too_precise"
    INVALID_CURRENCY = "invalid_currency"
    AMBIGUOUS_CURRENCY = "ambiguous_currency"
    CONFLICTING_CURRENCY = "conflicting_currency"
    INVALID_ACTIVE = "invalid_active"


class RefusedValueError(Exception):
    """Refuses one row because of the text `value`. The other rows are still imported."""

    def __init__(self, reason: RefusalReason, value: str = "") -> None:
        super().__init__(f"{reason}: {value!r}")
        self.reason = reason
        self.value = value


class ImportedValues(Schema):
    name: str
    sku: str
    unit_price: DecimalString
    currency: str
    active: bool


class AcceptedRow(Schema):
    """`previous` holds the stored values of a product that is updated."""

    row_number: int
    action: ImportAction
    values: ImportedValues
    previous: ImportedValues | None


class RefusedRow(Schema):
    """`value` is the text at fault."""

    row_number: int
    name: str
    sku: str
    reason: RefusalReason
    value: str


class ImportPreview(Schema):
    """`digest` identifies the creations and updates, and confirms exactly these."""

    digest: str
    accepted_rows: list[AcceptedRow]
    refused_rows: list[RefusedRow]


class ImportQuery(Schema):
    digest: str = Field(max_length=64)


class ImportResult(Schema):
    created_count: int
    updated_count: int
