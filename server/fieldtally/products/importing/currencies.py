"""Recognizes currency codes and signs."""

import unicodedata

from fieldtally.core.decimals import list_currency_codes
from fieldtally.products.importing.schemas import RefusalReason, RefusedValueError

# Keys are case-folded and have no trailing period.
CURRENCIES_BY_SIGN = {
    "$": {"USD", "CAD", "AUD", "NZD", "SGD", "HKD", "MXN", "ARS", "CLP", "COP", "TWD"},
    "us$": {"USD"},
    "c$": {"CAD"},
    "ca$": {"CAD"},
    "a$": {"AUD"},
    "au$": {"AUD"},
    "nz$": {"NZD"},
    "s$": {"SGD"},
    "hk$": {"HKD"},
    "r$": {"BRL"},
    "€": {"EUR"},
    "euro": {"EUR"},
    "£": {"GBP"},
    "¥": {"JPY", "CNY"},
    "₹": {"INR"},
    "rs": {"INR", "PKR", "LKR", "NPR"},
    "kr": {"SEK", "NOK", "DKK", "ISK"},
    "fr": {"CHF"},
    "zł": {"PLN"},
    "kč": {"CZK"},
    "₺": {"TRY"},
    "₴": {"UAH"},
    "₽": {"RUB"},
    "₩": {"KRW"},
    "₪": {"ILS"},
    "₦": {"NGN"},
    "₱": {"PHP"},
    "฿": {"THB"},
    "r": {"ZAR"},
}


def list_matching_currencies(mark: str) -> set[str]:
    """Return the currencies that the code or sign `mark` can mean; none for other text."""
    key = unicodedata.normalize("NFKC", mark).casefold().removesuffix(".")
    if key.upper() in list_currency_codes():
        return {key.upper()}
    return CURRENCIES_BY_SIGN.get(key, set())


def resolve_currency(marks: list[str], default_currency: str) -> str:
    """Return the currency that all `marks` agree on, which is `default_currency` if it can be."""
    if not marks:
        return default_currency
    for mark in marks:
        if not list_matching_currencies(mark):
            raise RefusedValueError(RefusalReason.INVALID_CURRENCY, mark)
    candidates = set.intersection(*map(list_matching_currencies, marks))
    if not candidates:
        raise RefusedValueError(RefusalReason.CONFLICTING_CURRENCY, ", ".join(marks))
    if default_currency in candidates:
        return default_currency
    if len(candidates) > 1:
        raise RefusedValueError(RefusalReason.AMBIGUOUS_CURRENCY, marks[0])
    return candidates.pop()
