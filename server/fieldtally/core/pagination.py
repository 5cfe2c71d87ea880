"""Keyset pagination, with or without a search."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any, Generic, TypeVar
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import ColumnElement, Select, SQLColumnExpression, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from fieldtally.core.errors import FieldErrorCode, InvalidFieldsError
from fieldtally.core.schemas import Instant, RawText, Schema, SearchText
from fieldtally.core.search import Searchable, build_search_condition

SEARCH_WINDOW_ROW_COUNT = 2000

CURSOR_ADAPTERS: dict[type, TypeAdapter[Any]] = {
    datetime: TypeAdapter(tuple[Instant, UUID]),
    str: TypeAdapter(tuple[RawText, UUID]),
}

ItemT = TypeVar("ItemT")


class SearchFilter(Schema):
    search_text: SearchText = ""


class PageQuery(SearchFilter):
    cursor: str | None = Field(default=None, max_length=10_000)
    limit: int = Field(default=30, ge=1, le=500)


class Page(Schema, Generic[ItemT]):
    """Subclass it for each resource, which names the OpenAPI component."""

    items: list[ItemT]
    next_cursor: str | None


@dataclass(frozen=True)
class RecordPage(Generic[ItemT]):
    items: Sequence[ItemT]
    next_cursor: str | None


@dataclass(frozen=True)
class Keyset:
    """A total order: a non-null instant or text `column`, then `id_column`."""

    column: InstrumentedAttribute[Any]
    id_column: InstrumentedAttribute[UUID]
    descending: bool = False

    def apply_order(self, statement: Select[ItemT]) -> Select[ItemT]:
        return statement.order_by(*self.build_ordering(self.column, self.id_column))

    def build_ordering(self, *columns: SQLColumnExpression[Any]) -> list[ColumnElement[Any]]:
        return [column.desc() if self.descending else column.asc() for column in columns]

    def encode_cursor(self, record: object) -> str:
        position = (getattr(record, self.column.key), getattr(record, self.id_column.key))
        adapter = CURSOR_ADAPTERS[self.column.type.python_type]
        return urlsafe_b64encode(adapter.dump_json(position)).decode()

    def build_cursor_condition(self, cursor: str) -> ColumnElement[bool]:
        adapter = CURSOR_ADAPTERS[self.column.type.python_type]
        try:
            position: tuple[Any, UUID] = adapter.validate_json(urlsafe_b64decode(cursor))
        except ValueError as error:
            raise InvalidFieldsError({"cursor": FieldErrorCode.INVALID}) from error
        key = tuple_(self.column, self.id_column)
        return key < position if self.descending else key > position


async def fetch_page(
    session: AsyncSession,
    statement: Select[ItemT],
    *,
    keyset: Keyset,
    model: type[Searchable],
    query: PageQuery,
) -> RecordPage[ItemT]:
    """Apply the search, cursor and limit of `query` to the filtered, unordered `statement`."""
    if query.cursor:
        statement = statement.where(keyset.build_cursor_condition(query.cursor))

    # The extra row shows whether another page follows.
    row_count = query.limit + 1
    if query.search_text:
        records = await fetch_matches(
            session, statement, keyset, model, query.search_text, row_count
        )
    else:
        records = (await session.scalars(keyset.apply_order(statement).limit(row_count))).all()

    items = records[: query.limit]
    has_more = len(records) > query.limit
    return RecordPage(items, keyset.encode_cursor(items[-1]) if has_more else None)


async def fetch_matches(
    session: AsyncSession,
    statement: Select[ItemT],
    keyset: Keyset,
    model: type[Searchable],
    search_text: str,
    row_count: int,
) -> Sequence[ItemT]:
    """Return the first `row_count` rows of `statement` that match `search_text`.

    A plain `ORDER BY ... LIMIT` walks the whole sort index when the matches are all far from
    its start. So a bounded window is scanned first, which fills the page for a common term,
    and any other term is resolved by the search indexes before sorting.
    """
    keys = statement.with_only_columns(keyset.column.label("position"), keyset.id_column)

    async def fetch_records(candidates: Select[Any, UUID]) -> Sequence[ItemT]:
        position, record_id = candidates.selected_columns
        first_ids = (
            candidates.with_only_columns(record_id)
            .order_by(*keyset.build_ordering(position, record_id))
            .limit(row_count)
        )
        page = keyset.apply_order(statement.where(keyset.id_column.in_(first_ids)))
        return (await session.scalars(page)).all()

    window = (
        keys.add_columns(model.search_text.label("text"))
        .order_by(*keyset.build_ordering(keyset.column, keyset.id_column))
        .limit(SEARCH_WINDOW_ROW_COUNT)
        .subquery()
    )
    records = await fetch_records(
        select(window.c.position, window.c.id).where(
            build_search_condition(window.c.text, search_text)
        )
    )
    if len(records) == row_count:
        return records

    matches = keys.where(model.build_match_condition(search_text)).cte().prefix_with("MATERIALIZED")
    return await fetch_records(select(matches.c.position, matches.c.id))
