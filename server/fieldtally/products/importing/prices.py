"""Parses a price as people write it."""

import re
import unicodedata
from decimal import Decimal
from typing import NamedTuple

from fieldtally.core.decimals import MAX_UNIT_PRICE
from fieldtally.products.importing.currencies import list_matching_currencies
from fieldtally.products.importing.schemas import RefusalReason, RefusedValueError

MAX_TEXT_LENGTH = 60

# A currency may stand on either side. `12,-` is a whole amount.
PRICE_PARTS = re.compile(r"(\D*?) ?([.,]?\d(?:[\d.,' ]*\d)?)(?:[.,]-*)? ?(\D*)")
NEGATIVE_SIGNS = re.compile(r"[-\u2212()]")
APOSTROPHES = str.maketrans({"\u2019": "'"})

# Its last digits are either thousands or decimals.
AMBIGUOUS_NUMBER = re.compile(r"[1-9]\d{0,2}[.,]\d{3}")
PLAIN_NUMBER = re.compile(r"(?P<whole>\d*)(?:[.,](?P<fraction>\d+))?")
# Groups of three digits, or of two before the last as in India, with another decimal separator.
GROUPED_NUMBER = re.compile(
    r"(?P<whole>[1-9]\d{0,2}(?P<group>[.,' ])(?:(?:\d{3}(?P=group))*|(?:\d{2}(?P=group))*)\d{3})"
    r"(?:(?!(?P=group))[.,](?P<fraction>\d+))?"
)


class Price(NamedTuple):
    amount: Decimal
    # The currency codes or signs beside the number.
    currency_marks: list[str]


def parse_amount(digits: str, text: str) -> Decimal:
    """`digits` is the numeric part of the cell `text`."""
    if AMBIGUOUS_NUMBER.fullmatch(digits):
        raise RefusedValueError(RefusalReason.AMBIGUOUS_PRICE, text)
    number = PLAIN_NUMBER.fullmatch(digits) or GROUPED_NUMBER.fullmatch(digits)
    if number is None:
        raise RefusedValueError(RefusalReason.INVALID_PRICE, text)
    whole_digits = re.sub(r"\D", "", number["whole"])
    amount = Decimal(f"0{whole_digits}.{number['fraction'] or 0}")
    if amount > MAX_UNIT_PRICE:
        raise RefusedValueError(RefusalReason.PRICE_TOO_LARGE, text)
    rounded_amount = round(amount, 2)
    if rounded_amount != amount:
        raise RefusedValueError(RefusalReason.PRICE_TOO_PRECISE, text)
    return rounded_amount


def parse_price(text: str) -> Price:
    if not text:
        raise RefusedValueError(RefusalReason.MISSING_PRICE)
    normalized_text = unicodedata.normalize("NFKC", text).translate(APOSTROPHES)
    # The period of `Rs.50` belongs to the sign, and is no decimal separator.
    normalized_text = re.sub(r"(?<=[^\W\d])\.(?=\d)", ". ", normalized_text)
    parts = PRICE_PARTS.fullmatch(normalized_text) if len(text) <= MAX_TEXT_LENGTH else None
    if parts is None:
        raise RefusedValueError(RefusalReason.INVALID_PRICE, text)
    prefix, digits, suffix = parts.groups()
    if NEGATIVE_SIGNS.search(prefix) or NEGATIVE_SIGNS.fullmatch(suffix):
        raise RefusedValueError(RefusalReason.NEGATIVE_PRICE, text)
    currency_marks = [mark for mark in (prefix.lstrip("'+"), suffix) if mark]
    if not all(map(list_matching_currencies, currency_marks)):
        raise RefusedValueError(RefusalReason.INVALID_PRICE, text)
    return Price(parse_amount(digits, text), currency_marks)
