from uuid import UUID

from pydantic import Field

from fieldtally.core.pagination import Page
from fieldtally.core.schemas import Email, Name, Schema

MAX_PRODUCT_COUNT = 500


class ProductReference(Schema):
    id: UUID
    name: str


class Stakeholder(Schema):
    id: UUID
    name: str
    email: str
    product_ids: list[UUID]
    products: list[ProductReference] = Field(description="By name, without deleted products.")


class StakeholderPage(Page[Stakeholder]):
    pass


class StakeholderWrite(Schema):
    name: Name
    email: Email
    product_ids: list[UUID] = Field(max_length=MAX_PRODUCT_COUNT)
