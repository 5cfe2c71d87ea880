"""Previews and applies a price list. The server keeps nothing between the two requests."""

import asyncio
from uuid import uuid4

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from fieldtally.core.errors import ApiError, ErrorCode
from fieldtally.core.search import build_search_text
from fieldtally.organization.service import get_organization
from fieldtally.products.importing.previews import build_preview
from fieldtally.products.importing.price_lists import PriceList, read_price_list
from fieldtally.products.importing.schemas import (
    ImportAction,
    ImportedValues,
    ImportPreview,
    ImportResult,
)
from fieldtally.products.models import NOT_DELETED, Product, build_sku_key
from fieldtally.products.service import PRODUCT_ROWS, emit_product_event, lock_catalog

MAX_PRICE_LIST_BYTES = 5 * 1024 * 1024

UPDATED_COLUMNS = ["name", "unit_price", "currency", "active", "search_text", "catalog_version"]


async def compare_with_catalog(session: AsyncSession, price_list: PriceList) -> ImportPreview:
    organization = await get_organization(session)
    products_by_sku_key = {
        build_sku_key(row.sku): ImportedValues.model_validate(row._asdict())
        for row in await session.execute(PRODUCT_ROWS)
    }
    return await asyncio.to_thread(
        build_preview, price_list, products_by_sku_key, organization.currency
    )


async def preview_import(session: AsyncSession, *, content: bytes) -> ImportPreview:
    return await compare_with_catalog(session, await asyncio.to_thread(read_price_list, content))


async def upsert_products(
    session: AsyncSession, products: list[ImportedValues], catalog_version: int
) -> None:
    statement = insert(Product)
    statement = statement.on_conflict_do_update(
        index_elements=[Product.sku_key],
        index_where=NOT_DELETED,
        set_={column: statement.excluded[column] for column in UPDATED_COLUMNS},
    )
    rows = [
        {
            **product.model_dump(),
            "id": uuid4(),
            "sku_key": build_sku_key(product.sku),
            "search_text": build_search_text([product.name, product.sku]),
            "catalog_version": catalog_version,
        }
        for product in products
    ]
    product_ids = await session.scalars(statement.returning(Product.id), rows)
    # One event suffices, because a client then asks for every change.
    await emit_product_event(session, product_ids.all()[0], "updated")


async def apply_import(session: AsyncSession, *, content: bytes, digest: str) -> ImportResult:
    price_list = await asyncio.to_thread(read_price_list, content)
    catalog_version = await lock_catalog(session)
    preview = await compare_with_catalog(session, price_list)
    if preview.digest != digest:
        message = f"The file or the catalog has changed since the preview with digest={digest}."
        raise ApiError(ErrorCode.STALE_PREVIEW, message)
    rows = [row for row in preview.accepted_rows if row.action is not ImportAction.UNCHANGED]
    if rows:
        await upsert_products(session, [row.values for row in rows], catalog_version)
    created_count = sum(row.action is ImportAction.CREATE for row in rows)
    return ImportResult(created_count=created_count, updated_count=len(rows) - created_count)
