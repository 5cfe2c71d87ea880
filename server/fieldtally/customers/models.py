"""Customers have no table: a customer is the set of records that share a `customer_key`."""

from sqlalchemy import Computed, Connection, Index, event
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import Mapped, MappedColumn, Mapper, mapped_column

from fieldtally.core.search import normalize_text

# Normalization can expand one character to 18, and an index entry has a maximum size.
MAX_KEY_LENGTH = 240


def build_name_key(name: str) -> str:
    """Return `name` without case, accents and repeated whitespace, as the app does."""
    return " ".join(normalize_text(name)[:MAX_KEY_LENGTH].split())


def create_words_column(*key_columns: str) -> MappedColumn[str]:
    """Return a generated column with the words of `key_columns`, for prefix matching."""
    words = " || ".join(f"string_to_array({column}, ' '::text)" for column in key_columns)
    return mapped_column(
        TSVECTOR,
        Computed(f"array_to_tsvector({words})", persisted=True),
        deferred=True,
        deferred_raiseload=True,
    )


def create_customer_indexes(time_column: str) -> tuple[Index, Index]:
    """Return the indexes of the timeline and the suggestions, for `__table_args__`."""
    return (
        Index(None, "customer_key", time_column, "id"),
        Index(
            None,
            "name_words",
            postgresql_using="gin",
            postgresql_with={"gin_pending_list_limit": 64},
        ),
    )


class HasCustomer:
    """A model whose name keys are rebuilt on every flush. Bulk statements must set them."""

    customer_key: Mapped[str] = mapped_column(deferred=True, deferred_raiseload=True)
    name_words: Mapped[str] = create_words_column("customer_key")

    def set_name_keys(self) -> None:
        raise NotImplementedError


@event.listens_for(HasCustomer, "before_insert", propagate=True)
@event.listens_for(HasCustomer, "before_update", propagate=True)
def update_name_keys(
    mapper: Mapper[HasCustomer], connection: Connection, record: HasCustomer
) -> None:
    record.set_name_keys()
