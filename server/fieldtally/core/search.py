"""Substring search that ignores case and accents. The app normalizes text the same way."""

import re
import unicodedata
from collections.abc import Iterable

from sqlalchemy import ColumnElement, Connection, Index, SQLColumnExpression, and_, event, true
from sqlalchemy.orm import Mapped, Mapper, mapped_column

COMBINING_MARKS = re.compile("[\u0300-\u036f]")
LIKE_METACHARACTERS = re.compile(r"[\\%_]")

# Letters that have no Unicode decomposition.
LETTER_REPLACEMENTS = str.maketrans(
    {"ß": "ss", "ł": "l", "ø": "o", "đ": "d", "æ": "ae", "œ": "oe", "ı": "i", "ς": "σ"}  # noqa: RUF001
)


def normalize_text(text: str) -> str:
    unaccented = COMBINING_MARKS.sub("", unicodedata.normalize("NFKD", text))
    return unaccented.lower().translate(LETTER_REPLACEMENTS)


def build_search_text(values: Iterable[str | None]) -> str:
    return normalize_text("\n".join(value for value in values if value))


def build_search_condition(
    column: SQLColumnExpression[str], search_text: str
) -> ColumnElement[bool]:
    """Match rows whose normalized `column` contains every word of `search_text`."""
    words = dict.fromkeys(normalize_text(search_text).split())
    escaped_words = (LIKE_METACHARACTERS.sub(r"\\\g<0>", word) for word in words)
    return and_(true(), *(column.like(f"%{word}%") for word in escaped_words))


def create_search_index(table_name: str) -> Index:
    """Return the trigram index for the `__table_args__` of a large `Searchable` table."""
    return Index(
        f"ix_{table_name}_search_text",
        "search_text",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        # Every search scans the pending list, so keep it short (kilobytes).
        postgresql_with={"gin_pending_list_limit": 256},
    )


class Searchable:
    """A model whose `search_text` is rebuilt on every flush. Bulk statements must set it."""

    search_text: Mapped[str] = mapped_column(deferred=True, deferred_raiseload=True)

    def list_search_values(self) -> Iterable[str | None]:
        raise NotImplementedError


@event.listens_for(Searchable, "before_insert", propagate=True)
@event.listens_for(Searchable, "before_update", propagate=True)
def update_search_text(
    mapper: Mapper[Searchable], connection: Connection, record: Searchable
) -> None:
    record.search_text = build_search_text(record.list_search_values())
