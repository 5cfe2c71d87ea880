from typing import Annotated
from uuid import UUID

from pydantic import Field

from fieldtally.core.decimals import CurrencyCode, DecimalString, UnitPrice
from fieldtally.core.pagination import Page, PageQuery
from fieldtally.core.schemas import Name, Schema, Text

Sku = Annotated[Text, Field(min_length=1, max_length=64)]


class Product(Schema):
    id: UUID
    name: str
    sku: str
    unit_price: DecimalString
    currency: str
    active: bool


class ProductPage(Page[Product]):
    pass


class ProductQuery(PageQuery):
    active: bool | None = None


class ProductWrite(Schema):
    name: Name
    sku: Sku
    unit_price: UnitPrice
    currency: CurrencyCode
    active: bool = True


class CatalogQuery(Schema):
    after_version: int = Field(default=0, ge=0)


class CatalogChanges(Schema):
    """What a copy of the catalog needs to reach `version`.

    With `isComplete`, `products` is the whole catalog and replaces the copy.
    """

    version: int
    is_complete: bool
    products: list[Product]
    deleted_ids: list[UUID]
