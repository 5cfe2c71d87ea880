"""A CSV file that a spreadsheet application reads correctly.

PostgreSQL formats the lines, because Python takes four times as long and holds the GIL meanwhile.
"""

from collections.abc import Iterable, Mapping
from io import BytesIO
from typing import Any
from zipfile import ZIP_DEFLATED, ZipFile

from sqlalchemy import ColumnElement, SQLColumnExpression, case, func

from fieldtally.mail.message import Attachment

FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")

# Base64 adds a third, and many mail servers refuse a message of more than 10 MB.
MAX_UNCOMPRESSED_BYTES = 5 * 1024 * 1024

# The expression of each cell, by its heading. A null is an empty cell.
Columns = Mapping[str, SQLColumnExpression[Any]]


def quote_text(text: SQLColumnExpression[str]) -> ColumnElement[str]:
    """Return the cell for text that a user typed.

    The quotes keep it whole in an application that also splits at semicolons, and a leading
    apostrophe keeps a spreadsheet from evaluating it.
    """
    opening = case((func.left(text, 1).in_(FORMULA_PREFIXES), "\"'"), else_='"')
    return func.concat(opening, func.replace(text, '"', '""'), '"')


def join_cells(columns: Columns) -> ColumnElement[str]:
    """`concat_ws` would drop a null together with its separator."""
    first_cell, *cells = columns.values()
    return func.concat(first_cell, *(part for cell in cells for part in (",", cell)))


def write_csv(columns: Columns, lines: Iterable[str]) -> bytes:
    """Return UTF-8 with a byte order mark, without which Excel assumes a legacy encoding."""
    return "\r\n".join([",".join(columns), *lines, ""]).encode("utf-8-sig")


def build_attachment(file_stem: str, columns: Columns, lines: Iterable[str]) -> Attachment:
    file = Attachment(f"{file_stem}.csv", "text/csv", write_csv(columns, lines))
    if len(file.content) <= MAX_UNCOMPRESSED_BYTES:
        return file
    output = BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        archive.writestr(file.file_name, file.content)
    return Attachment(f"{file_stem}.zip", "application/zip", output.getvalue())
