"""Suggestions, derived from the names in the entries, quotations and feedback that a user sees."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any

from sqlalchemy import (
    Boolean,
    ColumnElement,
    Row,
    ScalarSelect,
    Select,
    SQLColumnExpression,
    cast,
    func,
    literal,
    select,
    true,
    union_all,
)
from sqlalchemy.dialects.postgresql import TSQUERY, distinct_on
from sqlalchemy.ext.asyncio import AsyncSession

from fieldtally.customers.models import build_name_key
from fieldtally.customers.schemas import SuggestionKind, SuggestionQuery
from fieldtally.entries.models import Entry
from fieldtally.feedback.models import Feedback
from fieldtally.quotations.models import Quotation
from fieldtally.sync.service import select_visible
from fieldtally.users.models import User

WINDOW_ROW_COUNT = 500
MIN_INDEXED_PREFIX_LENGTH = 3
# A draft may hold a half-typed address.
COMPLETE_EMAIL_PATTERN = r"^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$"
EMPTY_TEXT = literal("")

Names = Select[*tuple[Any, ...]]
SourceModel = type[Entry | Quotation | Feedback]


def select_names(
    model: SourceModel,
    user: User,
    company: SQLColumnExpression[str],
    activity_at: SQLColumnExpression[datetime],
    contact_name: SQLColumnExpression[str] = EMPTY_TEXT,
    contact_key: SQLColumnExpression[str] = EMPTY_TEXT,
) -> Names:
    return select_visible(model, user).with_only_columns(
        company.label("company"),
        contact_name.label("contact_name"),
        activity_at.label("last_activity_at"),
        contact_key.label("contact_key"),
        model.customer_key,
        model.name_words,
    )


def list_sources(user: User, kind: SuggestionKind) -> dict[SourceModel, Names]:
    entries = select_names(
        Entry, user, Entry.company, Entry.occurred_at, Entry.contact_name, Entry.contact_key
    )
    if kind is SuggestionKind.CONTACT:
        return {Entry: entries}
    return {
        Entry: entries,
        Quotation: select_names(Quotation, user, Quotation.customer_name, Quotation.dated_at),
        Feedback: select_names(Feedback, user, Feedback.customer_name, Feedback.created_at),
    }


def select_window(source: Names) -> Names:
    """Select the newest `WINDOW_ROW_COUNT` rows of `source`."""
    newest_first = source.order_by(source.selected_columns.last_activity_at.desc())
    return select(newest_first.limit(WINDOW_ROW_COUNT).subquery())


def build_prefix_query(words: list[str]) -> ColumnElement[str]:
    escaped_words = (word.replace("\\", "\\\\").replace("'", "''") for word in words)
    return cast(" & ".join(f"'{word}':*" for word in escaped_words), TSQUERY)


def build_prefix_condition(
    name_words: ColumnElement[str], user: User, search_text: str
) -> ColumnElement[bool]:
    """Match rows in which every word of `search_text` starts one of `name_words`.

    An index scan reads the matches of each prefix across the whole team, and the planner
    underestimates that cost. So only a manager's longer prefixes use the indexable `@@`;
    `ts_match_vq` is the same test as a plain filter.
    """
    words = build_name_key(search_text).split()
    if not words:
        return true()
    condition = func.ts_match_vq(name_words, build_prefix_query(words), type_=Boolean)
    if not user.is_manager:
        return condition
    indexed_words = [word for word in words if len(word) >= MIN_INDEXED_PREFIX_LENGTH] or words
    return condition & name_words.bool_op("@@")(build_prefix_query(indexed_words))


def select_email(user: User, customer_key: ColumnElement[str]) -> ScalarSelect[str]:
    return (
        select_visible(Quotation, user)
        .with_only_columns(Quotation.customer_email)
        .where(
            Quotation.customer_key == customer_key,
            Quotation.customer_email.regexp_match(COMPLETE_EMAIL_PATTERN),
        )
        .order_by(Quotation.dated_at.desc())
        .limit(1)
        .scalar_subquery()
    )


def select_suggestions(user: User, sources: list[Names], query: SuggestionQuery) -> Names:
    """Select the newest match in `sources` of each customer or contact, newest first."""
    names = union_all(*sources).subquery()
    keys = [names.c.customer_key]
    if query.kind is SuggestionKind.CONTACT:
        keys.append(names.c.contact_key)
    matches = (
        select(
            names.c.company, names.c.contact_name, names.c.last_activity_at, names.c.customer_key
        )
        .where(
            build_prefix_condition(names.c.name_words, user, query.search_text),
            names.c.customer_key != "",
        )
        .ext(distinct_on(*keys))
        .order_by(*keys, names.c.last_activity_at.desc())
        .subquery()
    )
    email = select_email(user, matches.c.customer_key).label("email")
    return select(matches, email).order_by(matches.c.last_activity_at.desc()).limit(query.limit)


async def list_suggestions(
    session: AsyncSession, *, user: User, query: SuggestionQuery
) -> Sequence[Row[*tuple[Any, ...]]]:
    """A bounded window fills the list for a common prefix, and all rows are searched otherwise."""
    sources = list_sources(user, query.kind)
    windows = [select_window(source) for source in sources.values()]
    rows = (await session.execute(select_suggestions(user, windows, query))).all()
    if len(rows) == query.limit or not build_name_key(query.search_text):
        return rows
    # The search text contains the names, and its index reads only a salesperson's own matches.
    candidates = [
        source if user.is_manager else source.where(model.build_match_condition(query.search_text))
        for model, source in sources.items()
    ]
    return (await session.execute(select_suggestions(user, candidates, query))).all()
