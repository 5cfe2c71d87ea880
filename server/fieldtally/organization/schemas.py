from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import Field

from fieldtally.core.decimals import CurrencyCode, DecimalString, TaxPercentage
from fieldtally.core.schemas import LongText, Name, Schema, Text, TimeZoneName
from fieldtally.organization.models import DEFAULT_VALIDITY_DAYS


class Organization(Schema):
    """`name` is null until a manager has set the organization up."""

    id: UUID
    name: str | None
    address: str
    tax_number: str
    logo_storage_id: UUID | None
    currency: str
    time_zone: str
    default_tax_pct: DecimalString
    default_validity_days: int
    default_terms: str


class OrganizationWrite(Schema):
    """An omitted field is left unchanged."""

    name: Name
    currency: CurrencyCode
    time_zone: TimeZoneName
    address: Annotated[Text, Field(max_length=400)] = ""
    tax_number: Annotated[Text, Field(max_length=60)] = ""
    default_tax_pct: TaxPercentage = Decimal(0)
    default_validity_days: int = Field(default=DEFAULT_VALIDITY_DAYS, ge=1, le=365)
    default_terms: LongText = ""


class Currency(Schema):
    code: str
    name: str


class TimeZone(Schema):
    name: str
    country: str | None


class RegionalOptions(Schema):
    currencies: list[Currency]
    time_zones: list[TimeZone]
