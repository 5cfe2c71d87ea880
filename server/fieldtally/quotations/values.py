"""The values that a quotation stores as JSON and that the API returns as they are."""

from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from pydantic import ConfigDict
from sqlalchemy import Dialect, TypeDecorator
from sqlalchemy.dialects.postgresql import JSONB

from fieldtally.core.decimals import DecimalString
from fieldtally.core.schemas import Schema


class QuoteItem(Schema):
    product_id: UUID | None
    description: str
    qty: DecimalString
    unit_price: DecimalString
    discount_pct: DecimalString
    line_total: DecimalString


class QuotationEventType(StrEnum):
    SENT = "sent"
    SEND_FAILED = "send_failed"
    RESENT = "resent"
    OPENED = "opened"
    ACCEPTED = "accepted"
    DECLINED = "declined"
    REOPENED = "reopened"
    EXPIRED = "expired"
    WITHDRAWN = "withdrawn"


def require_every_field(json_schema: dict[str, Any]) -> None:
    json_schema["required"] = list(json_schema["properties"])


class QuotationEvent(Schema):
    """`recordedBy` names the member who recorded an outcome; it is null for the customer's own."""

    model_config = ConfigDict(json_schema_extra=require_every_field)

    type: QuotationEventType
    at: datetime
    recipient_email: str | None = None
    signer_name: str | None = None
    recorded_by: str | None = None
    note: str | None = None


class SchemaList(TypeDecorator[list[Schema]]):
    """A non-null JSONB column with a list of `element_type`. Assign a new list to change it."""

    impl = JSONB
    cache_ok = True

    def __init__(self, element_type: type[Schema]) -> None:
        super().__init__()
        self.element_type = element_type

    def process_bind_param(self, value: Any, dialect: Dialect) -> list[dict[str, Any]]:
        return [element.model_dump(mode="json") for element in value]

    def process_result_value(self, value: Any, dialect: Dialect) -> list[Schema]:
        return [self.element_type.model_validate(element) for element in value]
