"""Field and column types for amounts, quantities, percentages and currencies."""

from decimal import Decimal
from functools import cache
from typing import Annotated

from babel.numbers import list_currencies
from pydantic import AfterValidator, Field, WithJsonSchema
from sqlalchemy import Numeric

MAX_UNIT_PRICE = Decimal("999999999.99")
MAX_QUANTITY = Decimal("999999.999")

PRICE_COLUMN = Numeric(11, 2)
PERCENTAGE_COLUMN = Numeric(6, 3)

list_currency_codes = cache(list_currencies)


def require_scale(decimal_places: int) -> AfterValidator:
    """Give a non-negative value exactly `decimal_places`, as its column would, or refuse it."""

    def set_scale(value: Decimal) -> Decimal:
        scaled_value = value.quantize(Decimal(1).scaleb(-decimal_places))
        if scaled_value != value:
            raise ValueError(f"the value must have at most {decimal_places} decimal places")
        return scaled_value.copy_abs()

    return AfterValidator(set_scale)


def validate_currency_code(value: str) -> str:
    if value not in list_currency_codes():
        raise ValueError("the value must be an upper-case ISO 4217 currency code")
    return value


AS_STRING = WithJsonSchema({"type": "string", "format": "decimal"})

DecimalString = Annotated[Decimal, AS_STRING]
UnitPrice = Annotated[Decimal, Field(ge=0, le=MAX_UNIT_PRICE), require_scale(2), AS_STRING]
Quantity = Annotated[Decimal, Field(gt=0, le=MAX_QUANTITY), require_scale(3), AS_STRING]
DiscountPercentage = Annotated[Decimal, Field(ge=0, le=100), require_scale(3), AS_STRING]
TaxPercentage = Annotated[Decimal, Field(ge=0, le=50), require_scale(3), AS_STRING]
CurrencyCode = Annotated[str, AfterValidator(validate_currency_code)]
