"""Decides what each row of a price list does to the catalog."""

import re
from collections import Counter
from collections.abc import Mapping
from hashlib import sha256

from pydantic import TypeAdapter, ValidationError

from fieldtally.core.schemas import Name
from fieldtally.core.search import normalize_text
from fieldtally.products.importing.currencies import resolve_currency
from fieldtally.products.importing.price_lists import PriceList
from fieldtally.products.importing.prices import parse_price
from fieldtally.products.importing.schemas import (
    AcceptedRow,
    ImportAction,
    ImportedValues,
    ImportPreview,
    RefusalReason,
    RefusedRow,
    RefusedValueError,
)
from fieldtally.products.importing.tables import Row
from fieldtally.products.models import build_sku_key
from fieldtally.products.schemas import Sku

MAX_QUOTED_LENGTH = 120

NAME_ADAPTER: TypeAdapter[str] = TypeAdapter(Name)
SKU_ADAPTER: TypeAdapter[str] = TypeAdapter(Sku)

# A spreadsheet saves a long numeric SKU like this, and its last digits are then lost.
SCIENTIFIC_NOTATION = re.compile(r"\d([.,]\d+)?E\+\d+")
# How a CSV file keeps a spreadsheet from dropping leading zeros.
TEXT_FORMULA = re.compile(r'^="(.*)"$')

ACTIVE_WORDS = {"yes", "y", "true", "1", "x", "active", "ja", "wahr", "oui", "vrai", "si"}
INACTIVE_WORDS = {"no", "n", "false", "0", "inactive", "nein", "falsch", "non", "faux"}


def validate_text(
    text: str,
    adapter: TypeAdapter[str],
    missing_reason: RefusalReason,
    invalid_reason: RefusalReason,
) -> str:
    try:
        return adapter.validate_python(text)
    except ValidationError as error:
        raise RefusedValueError(invalid_reason if text else missing_reason, text) from error


def parse_active(text: str, default: bool) -> bool:
    word = normalize_text(text).removesuffix(".")
    if word and word not in ACTIVE_WORDS | INACTIVE_WORDS:
        raise RefusedValueError(RefusalReason.INVALID_ACTIVE, text)
    return word in ACTIVE_WORDS if word else default


def get_sku(price_list: PriceList, row: Row) -> str:
    return TEXT_FORMULA.sub(r"\1", price_list.header.get_cell(row, "sku"))


def parse_row(
    price_list: PriceList, row: Row, stored: ImportedValues | None, default_currency: str
) -> ImportedValues:
    """A currency or an active flag that the row omits stays as `stored` has it."""
    header = price_list.header
    if price_list.is_csv and header.has_extra_cells(row):
        raise RefusedValueError(RefusalReason.EXTRA_CELLS)
    sku = validate_text(
        get_sku(price_list, row), SKU_ADAPTER, RefusalReason.MISSING_SKU, RefusalReason.INVALID_SKU
    )
    if SCIENTIFIC_NOTATION.fullmatch(sku):
        raise RefusedValueError(RefusalReason.ROUNDED_SKU, sku)
    name = validate_text(
        header.get_cell(row, "name"),
        NAME_ADAPTER,
        RefusalReason.MISSING_NAME,
        RefusalReason.INVALID_NAME,
    )
    price = parse_price(header.get_cell(row, "unitPrice"), price_list.group_separators)
    marks = [header.get_cell(row, "currency"), *price.currency_marks, *header.currency_marks]
    return ImportedValues(
        name=name,
        sku=stored.sku if stored else sku,
        unit_price=price.amount,
        currency=resolve_currency(
            [mark for mark in marks if mark], stored.currency if stored else default_currency
        ),
        active=parse_active(header.get_cell(row, "active"), stored.active if stored else True),
    )


def build_accepted_row(
    row: Row, values: ImportedValues, stored: ImportedValues | None
) -> AcceptedRow:
    if values == stored:
        action, previous = ImportAction.UNCHANGED, None
    else:
        action, previous = (ImportAction.UPDATE if stored else ImportAction.CREATE), stored
    return AcceptedRow(row_number=row.number, action=action, values=values, previous=previous)


def build_refused_row(price_list: PriceList, row: Row, error: RefusedValueError) -> RefusedRow:
    return RefusedRow(
        row_number=row.number,
        name=price_list.header.get_cell(row, "name")[:MAX_QUOTED_LENGTH],
        sku=get_sku(price_list, row)[:MAX_QUOTED_LENGTH],
        reason=error.reason,
        value=error.value[:MAX_QUOTED_LENGTH],
    )


def compute_digest(rows: list[AcceptedRow]) -> str:
    return sha256("".join(row.model_dump_json() for row in rows).encode()).hexdigest()


def build_preview(
    price_list: PriceList, products_by_sku_key: Mapping[str, ImportedValues], default_currency: str
) -> ImportPreview:
    sku_keys = [build_sku_key(get_sku(price_list, row)) for row in price_list.rows]
    sku_key_counts = Counter(sku_keys)
    accepted_rows, refused_rows = [], []
    for row, sku_key in zip(price_list.rows, sku_keys, strict=True):
        stored = products_by_sku_key.get(sku_key)
        try:
            values = parse_row(price_list, row, stored, default_currency)
            if sku_key_counts[sku_key] > 1:
                raise RefusedValueError(RefusalReason.REPEATED_SKU, values.sku)
            accepted_rows.append(build_accepted_row(row, values, stored))
        except RefusedValueError as error:
            refused_rows.append(build_refused_row(price_list, row, error))
    return ImportPreview(
        digest=compute_digest(accepted_rows), accepted_rows=accepted_rows, refused_rows=refused_rows
    )
