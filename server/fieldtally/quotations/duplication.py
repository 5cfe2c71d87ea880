"""Copies a quotation into a new draft at the current catalog prices."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldtally.core.errors import FieldErrorCode, InvalidFieldsError
from fieldtally.core.time import get_local_date
from fieldtally.organization.service import get_organization
from fieldtally.products.models import Product
from fieldtally.quotations.models import Quotation
from fieldtally.quotations.schemas import PriceChange, QuoteItemWrite
from fieldtally.quotations.service import get_quotation, publish_change
from fieldtally.quotations.totals import set_items
from fieldtally.sync.service import prepare_put
from fieldtally.users.models import User


@dataclass(frozen=True)
class Repricing:
    items: list[QuoteItemWrite]
    price_changes: list[PriceChange]
    unavailable_item_indexes: list[int]


async def reprice_items(session: AsyncSession, quotation: Quotation) -> Repricing:
    """An item keeps its price if it is free text or its product has none in this currency."""
    product_ids = {item.product_id for item in quotation.items if item.product_id is not None}
    products = await session.scalars(select(Product).where(Product.id.in_(product_ids)))
    prices = {
        product.id: product.unit_price
        for product in products
        if product.is_available and product.currency == quotation.currency
    }

    repricing = Repricing([QuoteItemWrite.model_validate(item) for item in quotation.items], [], [])
    for index, item in enumerate(repricing.items):
        if item.product_id is None:
            continue
        price = prices.get(item.product_id)
        if price is None:
            repricing.unavailable_item_indexes.append(index)
        elif price != item.unit_price:
            change = PriceChange(
                item_index=index,
                description=item.description,
                previous_unit_price=item.unit_price,
                unit_price=price,
            )
            repricing.price_changes.append(change)
            item.unit_price = price
    return repricing


async def duplicate_quotation(
    session: AsyncSession, *, user: User, original_id: UUID, draft_id: UUID
) -> tuple[Quotation, Repricing]:
    """A repeat with the same `draft_id` returns that draft unchanged."""
    original = await get_quotation(session, user=user, quotation_id=original_id)
    repricing = await reprice_items(session, original)
    draft, is_new = await prepare_put(
        session, Quotation, user=user, record_id=draft_id, revision=None
    )
    if not is_new:
        if draft.duplicated_from != original_id:
            raise InvalidFieldsError({"id": FieldErrorCode.DUPLICATE})
        return draft, repricing

    organization = await get_organization(session)
    validity = timedelta(days=organization.default_validity_days)
    draft.valid_until = get_local_date(organization.time_zone) + validity
    draft.customer_name, draft.customer_email = original.customer_name, original.customer_email
    draft.currency, draft.notes = original.currency, original.notes
    draft.duplicated_from = original_id
    set_items(draft, repricing.items, original.tax_pct)
    session.add(draft)
    await publish_change(session, draft, "created")
    return draft, repricing
