from datetime import datetime
from decimal import Decimal
from uuid import UUID, uuid4

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column, validates

from fieldtally.core.decimals import PRICE_COLUMN
from fieldtally.core.models import Base
from fieldtally.core.search import Searchable, create_search_index

NOT_DELETED = text("deleted_at IS NULL")


def build_sku_key(sku: str) -> str:
    """SKUs are compared without case."""
    return sku.casefold()


class Product(Searchable, Base):
    __tablename__ = "products"
    __table_args__ = (
        Index("uq_products_sku_key", "sku_key", unique=True, postgresql_where=NOT_DELETED),
        Index("ix_products_search_text_id", "search_text", "id", postgresql_where=NOT_DELETED),
        create_search_index(__tablename__),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    sku: Mapped[str]
    sku_key: Mapped[str]
    unit_price: Mapped[Decimal] = mapped_column(PRICE_COLUMN)
    currency: Mapped[str]
    active: Mapped[bool] = mapped_column(default=True)
    # The row outlives a deletion, because quotations and feedback refer to it.
    deleted_at: Mapped[datetime | None]
    # The version of the catalog in which the product last changed.
    catalog_version: Mapped[int] = mapped_column(default=1, index=True)

    @validates("sku")
    def update_sku_key(self, _field: str, sku: str) -> str:
        self.sku_key = build_sku_key(sku)
        return sku

    @property
    def is_available(self) -> bool:
        return self.active and self.deleted_at is None

    def list_search_values(self) -> list[str]:
        """The name comes first, because the catalog is sorted by `search_text`."""
        return [self.name, self.sku]
