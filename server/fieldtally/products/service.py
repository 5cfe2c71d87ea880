"""The product catalog. Every write takes the catalog lock and the next catalog version."""

from typing import Literal
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import undefer

from fieldtally.core.database import acquire_lock, flush_unique
from fieldtally.core.errors import NotFoundError
from fieldtally.core.pagination import Keyset, RecordPage, fetch_page
from fieldtally.core.time import get_current_time
from fieldtally.events.service import Event, emit_event
from fieldtally.products.models import Product
from fieldtally.products.schemas import CatalogChanges, ProductQuery, ProductWrite

BY_NAME = Keyset(Product.search_text, Product.id)
UNIQUE_FIELDS = {"uq_products_sku_key": "sku"}

# Plain rows load several times faster than models, which matters for a whole catalog.
PRODUCT_ROWS = select(
    Product.id, Product.name, Product.sku, Product.unit_price, Product.currency, Product.active
).where(Product.deleted_at.is_(None))


def select_products() -> Select[Product]:
    return select(Product).where(Product.deleted_at.is_(None))


async def get_catalog_version(session: AsyncSession) -> int:
    return await session.scalar(select(func.max(Product.catalog_version))) or 0


async def lock_catalog(session: AsyncSession) -> int:
    """Return the version for this transaction's writes. The lock orders versions by commit."""
    await acquire_lock(session, "catalog")
    return await get_catalog_version(session) + 1


async def emit_product_event(
    session: AsyncSession, product_id: UUID, action: Literal["created", "updated", "deleted"]
) -> None:
    await emit_event(session, Event(type=f"product.{action}", id=product_id, is_public=True))


async def list_products(session: AsyncSession, *, query: ProductQuery) -> RecordPage[Product]:
    statement = select_products().options(undefer(Product.search_text))
    if query.active is not None:
        statement = statement.where(Product.active == query.active)
    return await fetch_page(session, statement, keyset=BY_NAME, model=Product, query=query)


async def list_catalog_changes(session: AsyncSession, *, after_version: int) -> CatalogChanges:
    # Read first: a write that commits after this is repeated next time, and never skipped.
    version = await get_catalog_version(session)
    # A version from the future means that the database was restored from a backup.
    is_complete = not 0 < after_version <= version
    is_changed = Product.catalog_version > (0 if is_complete else after_version)
    products = await session.execute(PRODUCT_ROWS.where(is_changed))
    deletions = select(Product.id).where(is_changed, Product.deleted_at.is_not(None))
    return CatalogChanges(
        version=version,
        is_complete=is_complete,
        products=[row._asdict() for row in products],
        deleted_ids=[] if is_complete else list(await session.scalars(deletions)),
    )


async def get_product(session: AsyncSession, *, product_id: UUID) -> Product:
    product = await session.scalar(select_products().where(Product.id == product_id))
    if product is None:
        raise NotFoundError("Product", product_id)
    return product


async def create_product(session: AsyncSession, *, values: ProductWrite) -> Product:
    product = Product(**values.model_dump(), catalog_version=await lock_catalog(session))
    session.add(product)
    await flush_unique(session, UNIQUE_FIELDS)
    await emit_product_event(session, product.id, "created")
    return product


async def lock_product(session: AsyncSession, product_id: UUID) -> Product:
    """Return the product, marked as changed in the next catalog version."""
    catalog_version = await lock_catalog(session)
    product = await get_product(session, product_id=product_id)
    product.catalog_version = catalog_version
    return product


async def update_product(
    session: AsyncSession, *, product_id: UUID, values: ProductWrite
) -> Product:
    product = await lock_product(session, product_id)
    for field, value in values.model_dump().items():
        setattr(product, field, value)
    await flush_unique(session, UNIQUE_FIELDS)
    await emit_product_event(session, product_id, "updated")
    return product


async def delete_product(session: AsyncSession, *, product_id: UUID) -> None:
    product = await lock_product(session, product_id)
    product.deleted_at = get_current_time()
    await emit_product_event(session, product_id, "deleted")
