"""Parses a price as people write it."""

import re
from collections.abc import Iterable, Set
from decimal import Decimal
from typing import NamedTuple

from fieldtally.core.decimals import MAX_UNIT_PRICE
from fieldtally.products.importing.currencies import list_matching_currencies
from fieldtally.products.importing.schemas import RefusalReason, RefusedValueError

MAX_TEXT_LENGTH = 60

# A currency may stand on either side. `12,-` is a whole amount.
PRICE_PARTS = re.compile(r"(\D*?) ?([.,]?\d(?:[\d.,' ]*\d)?)(?:[.,]-*)? ?(\D*)")
NEGATIVE_SIGNS = re.compile(r"[-\u2212()]")
# Full-width characters, and the typographic apostrophe of Swiss amounts.
ASCII_FORMS = {code + 0xFEE0: code for code in range(0x21, 0x7F)} | {0x2019: ord("'")}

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
    number = GROUPED_NUMBER.fullmatch(digits) or PLAIN_NUMBER.fullmatch(digits)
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


def split_price(text: str) -> tuple[str, ...] | None:
    """Return the text before the number, the number, and the text after it."""
    if len(text) > MAX_TEXT_LENGTH:
        return None
    normalized_text = " ".join(text.translate(ASCII_FORMS).split())
    # The period of `Rs.50` belongs to the sign, and is no decimal separator.
    parts = PRICE_PARTS.fullmatch(re.sub(r"(?<=[^\W\d])\.(?=\d)", ". ", normalized_text))
    return parts.groups() if parts else None


def find_group_separators(texts: Iterable[str]) -> set[str]:
    """Return the separators that some price uses for thousands, and none for decimals."""
    group_separators: set[str] = set()
    decimal_separators: set[str] = set()
    for _prefix, digits, _suffix in filter(None, map(split_price, texts)):
        if AMBIGUOUS_NUMBER.fullmatch(digits):
            continue
        if number := GROUPED_NUMBER.fullmatch(digits):
            group_separators.add(number["group"])
            decimal_separators.update(set(digits) & {".", ","} - {number["group"]})
        else:
            decimal_separators.update(set(digits) & {".", ","})
    return group_separators - decimal_separators


def parse_price(text: str, group_separators: Set[str] = frozenset()) -> Price:
    """`1,200` is refused, unless `group_separators` shows that its comma marks thousands."""
    if not text:
        raise RefusedValueError(RefusalReason.MISSING_PRICE)
    parts = split_price(text)
    if parts is None:
        raise RefusedValueError(RefusalReason.INVALID_PRICE, text)
    prefix, digits, suffix = parts
    if NEGATIVE_SIGNS.search(prefix) or NEGATIVE_SIGNS.fullmatch(suffix):
        raise RefusedValueError(RefusalReason.NEGATIVE_PRICE, text)
    currency_marks = [mark for mark in (prefix.lstrip("'+"), suffix) if mark]
    if not all(map(list_matching_currencies, currency_marks)):
        raise RefusedValueError(RefusalReason.INVALID_PRICE, text)
    if AMBIGUOUS_NUMBER.fullmatch(digits) and group_separators.isdisjoint(digits):
        raise RefusedValueError(RefusalReason.AMBIGUOUS_PRICE, text)
    return Price(parse_amount(digits, text), currency_marks)
