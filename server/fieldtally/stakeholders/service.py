from typing import Literal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import raiseload, undefer

from fieldtally.core.database import acquire_lock, flush_unique
from fieldtally.core.errors import FieldErrorCode, InvalidFieldsError, NotFoundError
from fieldtally.core.pagination import Keyset, PageQuery, RecordPage, fetch_page
from fieldtally.events.service import Event, emit_event
from fieldtally.products.models import Product
from fieldtally.stakeholders.models import Stakeholder
from fieldtally.stakeholders.schemas import StakeholderWrite

BY_NAME = Keyset(Stakeholder.search_text, Stakeholder.id)
UNIQUE_FIELDS = {"uq_stakeholders_email": "email"}


async def list_stakeholders(session: AsyncSession, *, query: PageQuery) -> RecordPage[Stakeholder]:
    return await fetch_page(
        session,
        select(Stakeholder).options(
            undefer(Stakeholder.search_text), raiseload(Stakeholder.assigned_products)
        ),
        keyset=BY_NAME,
        model=Stakeholder,
        query=query,
    )


async def get_stakeholder(session: AsyncSession, *, stakeholder_id: UUID) -> Stakeholder:
    stakeholder = await session.get(Stakeholder, stakeholder_id)
    if stakeholder is None:
        raise NotFoundError("Stakeholder", stakeholder_id)
    return stakeholder


async def lock_stakeholder(session: AsyncSession, stakeholder_id: UUID) -> Stakeholder:
    await acquire_lock(session, f"stakeholders:{stakeholder_id}")
    return await get_stakeholder(session, stakeholder_id=stakeholder_id)


async def create_stakeholder(session: AsyncSession, *, values: StakeholderWrite) -> Stakeholder:
    stakeholder = Stakeholder()
    await write_values(session, stakeholder, values)
    await emit_stakeholder_event(session, stakeholder, "created")
    return stakeholder


async def update_stakeholder(
    session: AsyncSession, *, stakeholder_id: UUID, values: StakeholderWrite
) -> Stakeholder:
    stakeholder = await lock_stakeholder(session, stakeholder_id)
    await write_values(session, stakeholder, values)
    await emit_stakeholder_event(session, stakeholder, "updated")
    return stakeholder


async def delete_stakeholder(session: AsyncSession, *, stakeholder_id: UUID) -> None:
    stakeholder = await lock_stakeholder(session, stakeholder_id)
    await session.delete(stakeholder)
    await emit_stakeholder_event(session, stakeholder, "deleted")


async def write_values(
    session: AsyncSession, stakeholder: Stakeholder, values: StakeholderWrite
) -> None:
    product_ids = set(values.product_ids)
    products = list(await session.scalars(select(Product).where(Product.id.in_(product_ids))))
    if len(products) < len(product_ids):
        raise InvalidFieldsError({"productIds": FieldErrorCode.INVALID})
    stakeholder.name = values.name
    stakeholder.email = values.email
    # A client cannot name the deleted products, because responses omit them.
    deleted_products = [each for each in stakeholder.assigned_products if each.deleted_at]
    stakeholder.assigned_products = list({*products, *deleted_products})
    session.add(stakeholder)
    await flush_unique(session, UNIQUE_FIELDS)
    await session.refresh(stakeholder, ["products"])


async def emit_stakeholder_event(
    session: AsyncSession,
    stakeholder: Stakeholder,
    action: Literal["created", "updated", "deleted"],
) -> None:
    await emit_event(session, Event(type=f"stakeholder.{action}", id=stakeholder.id))
