"""Keyset pagination, with or without a search."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any, Generic, Self, TypeVar
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import ColumnElement, FromClause, Select, SQLColumnExpression, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from fieldtally.core.errors import FieldErrorCode, InvalidFieldsError
from fieldtally.core.schemas import Instant, RawText, Schema, SearchText
from fieldtally.core.search import Searchable, build_search_condition

SEARCH_WINDOW_ROW_COUNT = 1000
EXTENDED_WINDOW_ROW_COUNT = 15_000
MIN_DENSE_MATCH_COUNT = 3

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

    @classmethod
    def model_validate(cls, obj: Any, **options: Any) -> Self:
        """Read attributes by name only: trying each camelCase alias first doubles the time."""
        return super().model_validate(obj, by_alias=False, by_name=True, **options)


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
    is_filtered = statement.whereclause is not None
    if query.cursor:
        statement = statement.where(keyset.build_cursor_condition(query.cursor))

    # The extra row shows whether another page follows.
    row_count = query.limit + 1
    if query.search_text:
        records = await fetch_matches(
            session, statement, keyset, model, query.search_text, row_count, is_filtered=is_filtered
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
    *,
    is_filtered: bool,
) -> Sequence[ItemT]:
    """Return the first `row_count` rows of `statement` that match `search_text`.

    A plain `ORDER BY ... LIMIT` walks the whole sort index when the matches are all far from
    its start. So a bounded window is scanned first, which fills the page for a common term,
    and any other term is resolved by the search indexes before sorting.
    """
    keys = (keyset.column.label("position"), keyset.id_column)

    async def fetch_records(
        candidates: FromClause, *conditions: ColumnElement[bool]
    ) -> Sequence[ItemT]:
        position, record_id = candidates.c.position, candidates.c.id
        first_ids = (
            select(record_id)
            .where(*conditions)
            .order_by(*keyset.build_ordering(position, record_id))
            .limit(row_count)
        )
        page = keyset.apply_order(statement.where(keyset.id_column.in_(first_ids)))
        return (await session.scalars(page)).all()

    async def scan_window(window_row_count: int) -> Sequence[ItemT]:
        rows = statement.with_only_columns(*keys, model.search_text.label("text"))
        ordering = keyset.build_ordering(keyset.column, keyset.id_column)
        window = rows.order_by(*ordering).limit(window_row_count).subquery()
        return await fetch_records(window, build_search_condition(window.c.text, search_text))

    records = await scan_window(SEARCH_WINDOW_ROW_COUNT)
    # The indexes visit every match, which is slower than to read on while matches are this dense.
    # That holds only without a filter, when consecutive rows share their pages.
    if not is_filtered and MIN_DENSE_MATCH_COUNT <= len(records) < row_count:
        records = await scan_window(EXTENDED_WINDOW_ROW_COUNT)
    if len(records) == row_count:
        return records

    matches = statement.with_only_columns(*keys).where(model.build_match_condition(search_text))
    return await fetch_records(matches.cte().prefix_with("MATERIALIZED"))
