"""Substring search that ignores case and accents. The app normalizes text the same way."""

import re
import unicodedata
from collections.abc import Iterable
from itertools import pairwise
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Connection,
    Index,
    SmallInteger,
    SQLColumnExpression,
    and_,
    event,
    true,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, Mapper, mapped_column

COMBINING_MARKS = re.compile("[\u0300-\u036f]")
LIKE_METACHARACTERS = re.compile(r"[\\%_]")
# Whether pg_trgm indexes other letters depends on the database's locale.
ASCII_TRIGRAM = re.compile("[a-z0-9]{3}")
SPACE = ord(" ")

# Letters that have no Unicode decomposition.
LETTER_REPLACEMENTS = str.maketrans(
    {"ß": "ss", "ł": "l", "ø": "o", "đ": "d", "æ": "ae", "œ": "oe", "ı": "i", "ς": "σ"}  # noqa: RUF001
)


def normalize_text(text: str) -> str:
    unaccented = COMBINING_MARKS.sub("", unicodedata.normalize("NFKD", text))
    return unaccented.lower().translate(LETTER_REPLACEMENTS)


def build_search_text(values: Iterable[str | None]) -> str:
    return normalize_text("\n".join(value for value in values if value))


def split_search_words(search_text: str) -> list[str]:
    return list(dict.fromkeys(normalize_text(search_text).split()))


def build_search_condition(
    column: SQLColumnExpression[str], search_text: str
) -> ColumnElement[bool]:
    """Match rows whose normalized `column` contains every word of `search_text`."""
    words = split_search_words(search_text)
    escaped_words = (LIKE_METACHARACTERS.sub(r"\\\g<0>", word) for word in words)
    return and_(true(), *(column.like(f"%{word}%") for word in escaped_words))


def hash_gram(first: int, second: int) -> int:
    """Map two code points to a smallint. ASCII pairs never collide. The result is stored."""
    return (first * 131 + second) % 2**15


def build_search_grams(text: str) -> list[int]:
    """Return the hashes of each character, and each pair of characters, in the words of `text`."""
    code_points = [0, *map(ord, text.replace("\n", " "))]
    grams = {*pairwise(code_points), *((0, code_point) for code_point in set(code_points[1:]))}
    return sorted({hash_gram(*gram) for gram in grams if SPACE not in gram})


def create_gin_index(table_name: str, *column_names: str, **options: Any) -> Index:
    return Index(
        "_".join(["ix", table_name, *column_names]),
        *column_names,
        postgresql_using="gin",
        # Every search scans the pending list, so keep it short (kilobytes).
        postgresql_with={"gin_pending_list_limit": 256},
        **options,
    )


def create_search_index(table_name: str, *filter_columns: str) -> Index:
    """Return the trigram index for the `__table_args__` of a large `Searchable` table.

    A search with a condition on one of `filter_columns` visits only the matches that pass it.
    """
    operator_classes = {"search_text": "gin_trgm_ops"}
    return create_gin_index(
        table_name, *filter_columns, "search_text", postgresql_ops=operator_classes
    )


def create_gram_index(table_name: str) -> Index:
    """Return the second index for the `__table_args__` of a `GramSearchable` table."""
    return create_gin_index(table_name, "search_grams")


class Searchable:
    """A model whose `search_text` is rebuilt on every flush. Bulk statements must set it."""

    search_text: Mapped[str] = mapped_column(deferred=True, deferred_raiseload=True)

    @classmethod
    def build_match_condition(cls, search_text: str) -> ColumnElement[bool]:
        """Match `search_text` in a way that the table's search indexes can resolve."""
        return build_search_condition(cls.search_text, search_text)

    def list_search_values(self) -> Iterable[str | None]:
        raise NotImplementedError

    def set_search_columns(self) -> None:
        self.search_text = build_search_text(self.list_search_values())


class GramSearchable(Searchable):
    """For a table too large to scan for a term without a trigram, such as `xq`, `5%` or `北京`."""

    search_grams: Mapped[list[int]] = mapped_column(
        ARRAY(SmallInteger), deferred=True, deferred_raiseload=True
    )

    @classmethod
    def build_match_condition(cls, search_text: str) -> ColumnElement[bool]:
        """The hashes narrow the rows down, and the text decides."""
        condition = super().build_match_condition(search_text)
        words = " ".join(split_search_words(search_text))
        if not words or ASCII_TRIGRAM.search(words):
            return condition
        return and_(cls.search_grams.contains(build_search_grams(words)), condition)

    def set_search_columns(self) -> None:
        super().set_search_columns()
        self.search_grams = build_search_grams(self.search_text)


@event.listens_for(Searchable, "before_insert", propagate=True)
@event.listens_for(Searchable, "before_update", propagate=True)
def update_search_columns(
    mapper: Mapper[Searchable], connection: Connection, record: Searchable
) -> None:
    record.set_search_columns()
