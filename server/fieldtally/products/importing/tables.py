"""Reads a CSV or XLSX file as rows of text."""

import csv
import re
from collections.abc import Iterable, Iterator
from contextlib import closing
from decimal import ROUND_HALF_UP, Decimal, DecimalException
from io import BytesIO, StringIO
from itertools import islice
from typing import Any, NamedTuple
from zipfile import BadZipFile, ZipFile
from zlib import error as ZlibError  # noqa: N812

from bs4 import UnicodeDammit
from openpyxl import load_workbook

from fieldtally.core.errors import ApiError, ErrorCode, FieldErrorCode

# Tried in order, unless a byte order mark names the encoding.
ENCODINGS = ["utf-8", "windows-1252"]
DELIMITERS = ";,\t|"
ZIP_SIGNATURE = b"PK\x03\x04"

MAX_UNCOMPRESSED_BYTES = 40 * 1024 * 1024
MAX_SHEET_ROW_COUNT = 1_048_576
MAX_COLUMN_COUNT = 100

# A number format shows a currency as `[$€-407]`, as `"€"`, or as a bare sign.
FORMAT_CURRENCY = re.compile(r'\[\$([^\]-]*)[^\]]*\]|"\s*([^"\s]+)\s*"|([$€£¥₹])')
FORMAT_PADDING = re.compile(r"_.")
TWO_DECIMALS_FORMAT = re.compile(r"\.00(?![0#])")

# openpyxl has no exception of its own for a damaged part.
WORKBOOK_ERRORS = (
    BadZipFile,
    ZlibError,
    DecimalException,
    EOFError,
    LookupError,
    OSError,
    RuntimeError,
    SyntaxError,
    TypeError,
    ValueError,
)


class Row(NamedTuple):
    """`number` counts from 1, as a spreadsheet does."""

    number: int
    cells: list[str]


class InvalidPriceListError(ApiError):
    """Refuses the whole file. `fields` names a column, `file`, `quotes`, `rows` or `sheets`."""

    def __init__(self, message: str, fields: dict[str, FieldErrorCode]) -> None:
        super().__init__(ErrorCode.INVALID_PRICE_LIST, message, fields)


def build_unreadable_error() -> InvalidPriceListError:
    message = "The file is not a readable CSV or XLSX file."
    return InvalidPriceListError(message, {"file": FieldErrorCode.INVALID})


def number_rows(rows: Iterable[list[str]]) -> Iterator[Row]:
    """Skip empty rows, and collapse the whitespace of each cell."""
    for number, cells in enumerate(rows, start=1):
        if any(map(str.strip, cells)):
            yield Row(number, [" ".join(cell.split()) for cell in cells])


def read_csv_rows(text: str, delimiter: str) -> Iterator[Row]:
    """Raises `csv.Error` at a quotation mark that is out of place for `delimiter`."""
    lines = StringIO(text, newline="")
    return number_rows(csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True))


def decode_text(content: bytes) -> str:
    decoded = UnicodeDammit(content, user_encodings=ENCODINGS)
    if decoded.unicode_markup is None or decoded.contains_replacement_characters:
        raise build_unreadable_error()
    return decoded.unicode_markup


def format_number(value: float, number_format: str) -> str:
    """Keep what the format adds to the meaning: leading zeros, rounding and a currency."""
    # A spreadsheet keeps 15 significant digits; the rest is binary noise.
    number = Decimal(value if isinstance(value, int) else f"{value:.15g}")
    positive_format = FORMAT_PADDING.sub("", number_format.split(";")[0])
    if set(positive_format) == {"0"}:
        return f"{number:f}".zfill(len(positive_format))
    if "%" in positive_format:
        return f"{number * 100:f}%"
    if TWO_DECIMALS_FORMAT.search(positive_format):
        number = number.quantize(Decimal("0.01"), ROUND_HALF_UP)
    currency = "".join(map("".join, FORMAT_CURRENCY.findall(positive_format)))
    return f"{currency}{number:f}"


def format_cell(cell: Any) -> str:
    if cell.value is None or cell.data_type == "e":
        return ""
    if cell.data_type == "n":
        return format_number(cell.value, cell.number_format)
    return str(cell.value)


def read_sheet_rows(sheet: Any) -> Iterator[Row]:
    # Some programs write wrong dimensions, which would hide rows.
    sheet.reset_dimensions()
    try:
        yield from number_rows(
            [format_cell(cell) for cell in row[:MAX_COLUMN_COUNT]]
            for row in islice(sheet.iter_rows(), MAX_SHEET_ROW_COUNT)
        )
    except WORKBOOK_ERRORS as error:
        raise build_unreadable_error() from error


def read_sheets(content: bytes) -> Iterator[Iterator[Row]]:
    """Yield the rows of each visible sheet."""
    try:
        with ZipFile(BytesIO(content)) as archive:
            byte_count = sum(member.file_size for member in archive.infolist())
        if byte_count > MAX_UNCOMPRESSED_BYTES:
            message = f"The workbook expands to {byte_count} bytes, over {MAX_UNCOMPRESSED_BYTES}."
            raise ApiError(ErrorCode.PAYLOAD_TOO_LARGE, message)
        workbook = load_workbook(BytesIO(content), read_only=True, data_only=True)
    except WORKBOOK_ERRORS as error:
        raise build_unreadable_error() from error
    with closing(workbook):
        for sheet in workbook.worksheets:
            if sheet.sheet_state == "visible":
                yield read_sheet_rows(sheet)
