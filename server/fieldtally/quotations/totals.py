"""The arithmetic of a quotation. The app repeats it; both test suites read one set of cases."""

from collections.abc import Sequence
from decimal import ROUND_HALF_UP, Decimal

from fieldtally.core.errors import FieldErrorCode, InvalidFieldsError
from fieldtally.quotations.models import Quotation
from fieldtally.quotations.schemas import QuoteItemWrite
from fieldtally.quotations.values import QuoteItem

CENT = Decimal("0.01")
MAX_AMOUNT = Decimal("999999999999.99")


def round_amount(amount: Decimal) -> Decimal:
    return amount.quantize(CENT, ROUND_HALF_UP)


def build_item(values: QuoteItemWrite) -> QuoteItem:
    line_total = round_amount(values.qty * values.unit_price * (1 - values.discount_pct / 100))
    return QuoteItem(**dict(values), line_total=line_total)


def set_items(quotation: Quotation, items: Sequence[QuoteItemWrite], tax_pct: Decimal) -> None:
    """Set the items, the tax and the totals, or refuse an amount above `MAX_AMOUNT`."""
    priced_items = [build_item(item) for item in items]
    subtotal = sum((item.line_total for item in priced_items), Decimal("0.00"))
    total = round_amount(subtotal * (1 + tax_pct / 100))
    if total > MAX_AMOUNT:
        paths = [
            f"items.{index}.qty"
            for index, item in enumerate(priced_items)
            if item.line_total > MAX_AMOUNT
        ]
        raise InvalidFieldsError(dict.fromkeys(paths or ["items"], FieldErrorCode.OUT_OF_RANGE))

    quotation.items, quotation.tax_pct = priced_items, tax_pct
    quotation.subtotal, quotation.total = subtotal, total
