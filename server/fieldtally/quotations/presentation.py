"""A quotation as its customer reads it, shared by the PDF, the e-mail and the page."""

import re
from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from babel import Locale
from babel.dates import format_date
from babel.numbers import format_currency, format_decimal

from fieldtally.organization.models import Organization
from fieldtally.quotations.models import Quotation
from fieldtally.quotations.values import QuoteItem
from fieldtally.users.models import User

LOCALE = Locale("en")
LETTER_BEFORE_DIGIT = re.compile(r"(?<=[A-Za-z])(?=\d)")


@dataclass(frozen=True, kw_only=True)
class ItemView:
    title: str
    details: str
    quantity: str
    unit_price: str
    discount: str
    amount: str


@dataclass(frozen=True, kw_only=True)
class QuotationView:
    """Every value is formatted text, and an absent one is empty."""

    number: str
    seller_name: str
    salesperson_name: str
    salesperson_email: str
    customer_name: str
    customer_email: str
    valid_until: str
    currency: str
    items: list[ItemView]
    subtotal: str
    tax_rate: str
    tax_amount: str
    total: str
    notes: str
    terms: str


def format_amount(amount: Decimal, currency: str) -> str:
    """Show two decimals in every currency, and a space after a code: CHF 5.00."""
    text = format_currency(amount, currency, locale=LOCALE, currency_digits=False)
    return LETTER_BEFORE_DIGIT.sub("\N{NO-BREAK SPACE}", text)


def format_percentage(value: Decimal) -> str:
    return f"{format_decimal(value, locale=LOCALE)}%" if value else ""


def format_day(day: date) -> str:
    return format_date(day, "d MMMM y", LOCALE)


def build_item_view(item: QuoteItem, currency: str) -> ItemView:
    title, *detail_lines = item.description.splitlines() or [""]
    return ItemView(
        title=title,
        details="\n".join(detail_lines),
        quantity=format_decimal(item.qty, locale=LOCALE),
        unit_price=format_amount(item.unit_price, currency),
        discount=format_percentage(item.discount_pct),
        amount=format_amount(item.line_total, currency),
    )


def build_view(quotation: Quotation, organization: Organization, owner: User) -> QuotationView:
    """The salesperson is the seller until the organization has a name."""
    currency = quotation.currency
    return QuotationView(
        number=quotation.number or "",
        seller_name=organization.name or owner.name,
        salesperson_name=owner.name,
        salesperson_email=owner.email,
        customer_name=quotation.customer_name,
        customer_email=quotation.customer_email,
        valid_until=format_day(quotation.valid_until) if quotation.valid_until else "",
        currency=currency,
        items=[build_item_view(item, currency) for item in quotation.items],
        subtotal=format_amount(quotation.subtotal, currency),
        tax_rate=format_percentage(quotation.tax_pct),
        tax_amount=format_amount(quotation.tax_amount, currency),
        total=format_amount(quotation.total, currency),
        notes=quotation.notes,
        terms=quotation.terms if quotation.number else organization.default_terms,
    )
