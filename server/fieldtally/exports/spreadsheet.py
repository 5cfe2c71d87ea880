"""Writes rows as a CSV file that a spreadsheet application reads correctly."""

import csv
from collections.abc import Callable, Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime
from io import BytesIO, StringIO
from typing import Any
from zipfile import ZIP_DEFLATED, ZipFile
from zoneinfo import ZoneInfo

from sqlalchemy import SQLColumnExpression

from fieldtally.mail.message import Attachment

FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")

# Base64 adds a third, and many mail servers refuse a message of more than 10 MB.
MAX_UNCOMPRESSED_BYTES = 5 * 1024 * 1024


@dataclass(frozen=True)
class Column:
    """`format_value` also receives nulls. Without it, a value is written as it is."""

    heading: str
    expression: SQLColumnExpression[Any]
    format_value: Callable[[Any], str] | None = None

    def format_cells(self, values: Iterable[Any]) -> Iterable[object]:
        return values if self.format_value is None else map(self.format_value, values)


def escape_formula(text: str) -> str:
    """A leading apostrophe keeps a spreadsheet from evaluating `text`."""
    return f"'{text}" if text.startswith(FORMULA_PREFIXES) else text


def create_time_formatter(time_zone: str) -> Callable[[datetime | None], str]:
    """Format as `2025-03-10 23:30`, which spreadsheets parse in every locale."""
    zone = ZoneInfo(time_zone)

    def format_time(instant: datetime | None) -> str:
        if instant is None:
            return ""
        local = instant.astimezone(zone)
        return f"{local.date().isoformat()} {local.time().isoformat('minutes')}"

    return format_time


def write_csv(columns: Sequence[Column], rows: Sequence[Sequence[Any]]) -> bytes:
    """Return UTF-8 with a byte order mark, without which Excel assumes a legacy encoding."""
    output = StringIO()
    # All text is quoted, so that an application that also splits at semicolons keeps it whole.
    writer = csv.writer(output, quoting=csv.QUOTE_NONNUMERIC)
    writer.writerow(column.heading for column in columns)
    cells_by_column = map(Column.format_cells, columns, zip(*rows, strict=True))
    writer.writerows(zip(*cells_by_column, strict=True))
    return output.getvalue().encode("utf-8-sig")


def build_attachment(
    file_stem: str, columns: Sequence[Column], rows: Sequence[Sequence[Any]]
) -> Attachment:
    file = Attachment(f"{file_stem}.csv", "text/csv", write_csv(columns, rows))
    if len(file.content) <= MAX_UNCOMPRESSED_BYTES:
        return file
    output = BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        archive.writestr(file.file_name, file.content)
    return Attachment(f"{file_stem}.zip", "application/zip", output.getvalue())
