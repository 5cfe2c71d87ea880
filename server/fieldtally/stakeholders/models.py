from uuid import UUID, uuid4

from sqlalchemy import Column, ForeignKey, Table
from sqlalchemy.orm import Mapped, mapped_column, relationship

from fieldtally.core.models import Base
from fieldtally.core.search import Searchable
from fieldtally.products.models import Product

stakeholder_products = Table(
    "stakeholder_products",
    Base.metadata,
    Column("stakeholder_id", ForeignKey("stakeholders.id", ondelete="CASCADE"), primary_key=True),
    Column("product_id", ForeignKey(Product.id), primary_key=True, index=True),
)


class Stakeholder(Searchable, Base):
    """A person without an account, who receives the feedback on their products by e-mail."""

    __tablename__ = "stakeholders"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    email: Mapped[str] = mapped_column(unique=True)
    # Includes deleted products, whose feedback can still arrive from an offline phone.
    assigned_products: Mapped[list[Product]] = relationship(
        secondary=stakeholder_products, lazy="selectin"
    )

    @property
    def products(self) -> list[Product]:
        products = (product for product in self.assigned_products if product.deleted_at is None)
        return sorted(products, key=lambda product: product.name.casefold())

    @property
    def product_ids(self) -> list[UUID]:
        return [product.id for product in self.products]

    def list_search_values(self) -> list[str]:
        """The name comes first, because the list is sorted by `search_text`."""
        return [self.name, self.email]
