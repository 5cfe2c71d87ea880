from uuid import UUID, uuid4

from sqlalchemy import Column, ForeignKey, Table, func, select
from sqlalchemy.dialects.postgresql import JSON, aggregate_order_by
from sqlalchemy.orm import Mapped, column_property, mapped_column, relationship

from fieldtally.core.models import Base
from fieldtally.core.search import Searchable
from fieldtally.products.models import Product

stakeholder_products = Table(
    "stakeholder_products",
    Base.metadata,
    Column("stakeholder_id", ForeignKey("stakeholders.id", ondelete="CASCADE"), primary_key=True),
    Column("product_id", ForeignKey(Product.id), primary_key=True, index=True),
)

PRODUCT_REFERENCES = func.json_agg(
    aggregate_order_by(
        func.json_build_object("id", Product.id, "name", Product.name), Product.search_text
    )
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
    # The id and name of the others. As JSON, a page's products load several times faster.
    products: Mapped[list[dict[str, str]]] = column_property(
        select(func.coalesce(PRODUCT_REFERENCES, func.json_build_array(), type_=JSON))
        .join_from(stakeholder_products, Product)
        .where(stakeholder_products.c.stakeholder_id == id, Product.deleted_at.is_(None))
        .correlate_except(stakeholder_products, Product)
        .scalar_subquery()
    )

    @property
    def product_ids(self) -> list[str]:
        return [product["id"] for product in self.products]

    def list_search_values(self) -> list[str]:
        """The name comes first, because the list is sorted by `search_text`."""
        return [self.name, self.email]
