from decimal import Decimal
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from fieldtally.core.decimals import PERCENTAGE_COLUMN
from fieldtally.core.models import Base
from fieldtally.files.models import StoredFile

# One deployment serves one organization, so the table holds at most this row.
ORGANIZATION_ID = UUID("00000000-0000-4000-8000-000000000001")
DEFAULT_VALIDITY_DAYS = 30


class Organization(Base):
    """The seller."""

    __tablename__ = "organizations"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    # Null until a manager has set the organization up.
    name: Mapped[str | None]
    address: Mapped[str]
    tax_number: Mapped[str]
    logo_storage_id: Mapped[UUID | None] = mapped_column(ForeignKey(StoredFile.id))
    currency: Mapped[str]
    time_zone: Mapped[str]
    default_tax_pct: Mapped[Decimal] = mapped_column(PERCENTAGE_COLUMN)
    default_validity_days: Mapped[int]
    default_terms: Mapped[str]


def build_default_organization() -> Organization:
    return Organization(
        id=ORGANIZATION_ID,
        name=None,
        address="",
        tax_number="",
        logo_storage_id=None,
        currency="USD",
        time_zone="UTC",
        default_tax_pct=Decimal("0.000"),
        default_validity_days=DEFAULT_VALIDITY_DAYS,
        default_terms="",
    )
