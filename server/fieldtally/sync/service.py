"""Access rules and write guards of every `SyncedRecord`.

The app repeats a write until it receives a response, so writes arrive twice, late, and
concurrently with the ones that followed them.
"""

from datetime import datetime
from functools import cache
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import Select, SQLColumnExpression, bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from fieldtally.core.database import acquire_lock
from fieldtally.core.errors import ApiError, ErrorCode, NotFoundError
from fieldtally.customers.models import build_name_key
from fieldtally.sync.models import SyncedRecord, Tombstone
from fieldtally.sync.schemas import SyncedRecordFilters
from fieldtally.users.models import User

RecordT = TypeVar("RecordT", bound=SyncedRecord)

# Statements that every write runs are built once.
TOMBSTONE = select(Tombstone.record_id).where(
    Tombstone.record_id == bindparam("record_id"),
    Tombstone.table_name == bindparam("table_name"),
    Tombstone.owner_id == bindparam("owner_id"),
)


@cache
def select_by_id(model: type[SyncedRecord]) -> Select[Any]:
    statement = select(model).where(model.id == bindparam("record_id"))
    return statement.execution_options(populate_existing=True)


def select_visible(model: type[RecordT], user: User) -> Select[RecordT]:
    """A manager sees every record, and a salesperson only their own."""
    statement = select(model)
    return statement if user.is_manager else statement.where(model.owner_id == user.id)


def select_filtered(
    model: type[RecordT],
    user: User,
    filters: SyncedRecordFilters,
    time_column: SQLColumnExpression[datetime | None],
) -> Select[RecordT]:
    """Select the visible records that pass the shared filters, without the search."""
    statement = select_visible(model, user)
    if filters.owner_id is not None:
        statement = statement.where(model.owner_id == filters.owner_id)
    if filters.customer is not None:
        statement = statement.where(model.customer_key == build_name_key(filters.customer))
    if filters.start_at is not None:
        statement = statement.where(time_column >= filters.start_at)
    if filters.end_at is not None:
        statement = statement.where(time_column < filters.end_at)
    return statement


async def get_visible(
    session: AsyncSession, model: type[RecordT], *, user: User, record_id: UUID
) -> RecordT:
    record = await session.scalar(select_visible(model, user).where(model.id == record_id))
    if record is None:
        raise NotFoundError(model.__name__, record_id)
    return record


async def lock_record(
    session: AsyncSession, model: type[RecordT], record_id: UUID
) -> RecordT | None:
    """Lock `record_id` until the transaction ends, and load its record whoever owns it.

    The lock is advisory, because a row lock cannot cover a record that does not exist yet.
    """
    await acquire_lock(session, f"{model.__tablename__}:{record_id}")
    record: RecordT | None = await session.scalar(select_by_id(model), {"record_id": record_id})
    return record


async def lock_owned(
    session: AsyncSession, model: type[RecordT], *, user: User, record_id: UUID
) -> RecordT | None:
    """Like `lock_record`, but refuse a record that `user` does not own."""
    record = await lock_record(session, model, record_id)
    if record is None or record.owner_id == user.id:
        return record
    if user.is_manager:
        message = f"Only its owner can change {model.__name__} {record_id}."
        raise ApiError(ErrorCode.FORBIDDEN, message)
    raise NotFoundError(model.__name__, record_id)


async def prepare_put(
    session: AsyncSession,
    model: type[RecordT],
    *,
    user: User,
    record_id: UUID,
    revision: int | None,
) -> tuple[RecordT, bool]:
    """Return the locked record with `revision` applied, and whether it is new.

    The caller sets the fields of a new record and then adds it to `session`.
    """
    record = await lock_owned(session, model, user=user, record_id=record_id)
    if record is None:
        key = {"record_id": record_id, "table_name": model.__tablename__, "owner_id": user.id}
        if await session.scalar(TOMBSTONE, key) is not None:
            raise ApiError(ErrorCode.DELETED, f"{model.__name__} {record_id} was deleted.")
        record = model(id=record_id, owner_id=user.id, owner_name=user.name, revision=revision or 0)
        return record, True

    if revision is not None:
        if revision < record.revision:
            message = f"revision {revision} is lower than the stored revision {record.revision}."
            raise ApiError(ErrorCode.STALE_REVISION, message)
        record.revision = revision
    return record, False


async def prepare_delete(
    session: AsyncSession, model: type[RecordT], *, user: User, record_id: UUID
) -> RecordT | None:
    """Write the tombstone and return the locked record, if any, for the caller to delete."""
    record = await lock_owned(session, model, user=user, record_id=record_id)
    await session.execute(
        insert(Tombstone)
        .values(record_id=record_id, table_name=model.__tablename__, owner_id=user.id)
        .on_conflict_do_nothing()
    )
    return record
