"""Finds the header and the product rows in an uploaded file."""

import csv
from collections.abc import Iterator
from contextlib import suppress
from dataclasses import dataclass
from functools import cached_property
from itertools import chain, islice

from fieldtally.core.errors import FieldErrorCode
from fieldtally.products.importing import tables
from fieldtally.products.importing.headers import (
    REQUIRED_FIELDS,
    Header,
    build_header,
    infer_header,
    match_columns,
)
from fieldtally.products.importing.prices import find_group_separators
from fieldtally.products.importing.tables import InvalidPriceListError, Row

MAX_ROW_COUNT = 10_000
MAX_TITLE_ROW_COUNT = 30


@dataclass(frozen=True)
class PriceList:
    header: Header
    rows: list[Row]
    is_csv: bool

    @cached_property
    def group_separators(self) -> set[str]:
        """A workbook gives no evidence, since its numeric cells always have a decimal point."""
        prices = (self.header.get_cell(row, "unitPrice") for row in self.rows)
        return find_group_separators(prices) if self.is_csv else set()


@dataclass(frozen=True)
class HeaderCandidate:
    """A table's most complete header row. `rows` continues after it if no field is missing."""

    cells: list[str]
    columns: dict[str, list[int]]
    rows: Iterator[Row]

    @property
    def missing_fields(self) -> list[str]:
        return [field for field in REQUIRED_FIELDS if field not in self.columns]


def count_missing_fields(candidate: HeaderCandidate) -> int:
    return len(candidate.missing_fields)


def find_header_candidate(rows: Iterator[Row]) -> HeaderCandidate:
    best = HeaderCandidate([], {}, rows)
    # With the wrong delimiter, a quoted cell is a syntax error.
    with suppress(csv.Error):
        for row in islice(rows, MAX_TITLE_ROW_COUNT + 1):
            cells = row.cells[: tables.MAX_COLUMN_COUNT]
            candidate = HeaderCandidate(cells, match_columns(cells), rows)
            best = min(best, candidate, key=count_missing_fields)
            if not best.missing_fields:
                break
    return best


def read_product_rows(header: Header, rows: Iterator[Row]) -> list[Row]:
    """Skip repeated headers, and rows that have text only in columns that are not imported."""
    product_rows: list[Row] = []
    row_count = 0
    try:
        for row_count, row in enumerate(islice(rows, MAX_ROW_COUNT + 1), start=1):  # noqa: B007
            has_values = any(header.get_cell(row, field) for field in REQUIRED_FIELDS)
            if has_values and row.cells != header.cells:
                product_rows.append(row)
    except csv.Error as error:
        message = f"The CSV syntax is invalid after {row_count} product rows: {error}."
        raise InvalidPriceListError(message, {"quotes": FieldErrorCode.INVALID}) from error
    if row_count > MAX_ROW_COUNT:
        message = f"The file has more than {MAX_ROW_COUNT} rows."
        raise InvalidPriceListError(message, {"rows": FieldErrorCode.TOO_LONG})
    return product_rows


def read_headerless_csv(text: str) -> PriceList | None:
    for delimiter in tables.DELIMITERS:
        rows = tables.read_csv_rows(text, delimiter)
        with suppress(csv.Error):
            first_row = next(rows, None)
            if first_row and (header := infer_header(first_row.cells)):
                product_rows = read_product_rows(header, chain([first_row], rows))
                return PriceList(header, product_rows, is_csv=True)
    return None


def read_price_list(content: bytes) -> PriceList:
    """Read the one sheet, or the one choice of delimiter, that has a complete header."""
    is_csv = not content.startswith(tables.ZIP_SIGNATURE)
    row_sources: Iterator[Iterator[Row]]
    if is_csv:
        text = tables.decode_text(content)
        row_sources = (tables.read_csv_rows(text, delimiter) for delimiter in tables.DELIMITERS)
    else:
        row_sources = tables.read_sheets(content)

    price_lists: list[PriceList] = []
    missing_fields = list(REQUIRED_FIELDS)
    for candidate in map(find_header_candidate, row_sources):
        missing_fields = min(missing_fields, candidate.missing_fields, key=len)
        if candidate.missing_fields:
            continue
        header = build_header(candidate.cells, candidate.columns)
        if rows := read_product_rows(header, candidate.rows):
            price_lists.append(PriceList(header, rows, is_csv))
        if len(price_lists) > 1:
            message = "More than one sheet holds a price list."
            raise InvalidPriceListError(message, {"sheets": FieldErrorCode.DUPLICATE})

    has_no_titles = len(missing_fields) == len(REQUIRED_FIELDS)
    if is_csv and has_no_titles and (price_list := read_headerless_csv(text)):
        return price_list
    if missing_fields:
        raise InvalidPriceListError(
            f"No header row has a column for: {', '.join(missing_fields)}.",
            dict.fromkeys(missing_fields, FieldErrorCode.REQUIRED),
        )
    if not price_lists:
        raise InvalidPriceListError("No row follows the header.", {"rows": FieldErrorCode.REQUIRED})
    return price_lists[0]
