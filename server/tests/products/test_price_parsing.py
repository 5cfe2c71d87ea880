from decimal import Decimal

import pytest
from babel.numbers import format_currency
from hypothesis import given, settings
from hypothesis import strategies as st

from fieldtally.products.importing.prices import parse_price
from fieldtally.products.importing.schemas import RefusedValueError


@pytest.mark.parametrize(
    ("text", "expected_amount"),
    [
        ("12,50", "12.50"),
        ("12.5", "12.50"),
        ("0", "0.00"),
        (".5", "0.50"),
        ("12,-", "12.00"),
        ("12.5000", "12.50"),
        ("1,234.50", "1234.50"),
        ("1.234,50", "1234.50"),
        ("1 234,50", "1234.50"),
        ("1 234", "1234.00"),
        ("1'234.50", "1234.50"),
        ("1,234,567", "1234567.00"),
        ("1,23,456.00", "123456.00"),
        ("$12.50", "12.50"),
        ("12,50 €", "12.50"),
        ("EUR 12,50", "12.50"),
        ("\uff11\uff12\uff0e\uff15", "12.50"),
        ("Rs.50", "50.00"),
    ],
)
def test_price_is_read(text, expected_amount):
    assert str(parse_price(text).amount) == expected_amount


@pytest.mark.parametrize(
    ("text", "expected_reason"),
    [
        ("", "missing_price"),
        ("1,234", "ambiguous_price"),
        ("€ 12.500", "ambiguous_price"),
        ("-5", "negative_price"),
        ("($5.00)", "negative_price"),
        ("5.00-", "negative_price"),
        ("0.125", "price_too_precise"),
        ("1000000000", "price_too_large"),
        ("on request", "invalid_price"),
        ("NaN", "invalid_price"),
        ("12k", "invalid_price"),
        ("10-12", "invalid_price"),
        ("12 50", "invalid_price"),
        ("1,2,3", "invalid_price"),
        ("15%", "invalid_price"),
        ("12½", "invalid_price"),
        ("12²", "invalid_price"),
    ],
)
def test_price_is_refused(text, expected_reason):
    with pytest.raises(RefusedValueError) as error:
        parse_price(text)

    assert error.value.reason == expected_reason


@settings(derandomize=True, deadline=None)
@given(
    amount=st.decimals(Decimal(0), Decimal("999999999.99"), places=2),
    locale=st.sampled_from(["en_US", "en_IN", "de_DE", "de_CH", "fr_FR", "nl_NL", "sv_SE"]),
)
def test_price_in_any_locale_reads_back(amount, locale):
    assert parse_price(format_currency(amount, "EUR", locale=locale)).amount == amount
