import json
from fractions import Fraction
from math import floor
from pathlib import Path

import pytest
from hypothesis import given, seed, settings
from hypothesis import strategies as st

from fieldtally.quotations.models import Quotation
from fieldtally.quotations.schemas import QuoteItemWrite
from fieldtally.quotations.totals import set_items
from tests.quotations.factories import (
    build_item,
    build_quotation_body,
    build_quotation_path,
    create_draft,
    get_pdf_text,
    read_quotation,
)

CASES = json.loads(Path(__file__).with_name("totals.json").read_text())

ITEMS = st.builds(
    QuoteItemWrite,
    description=st.just("Item"),
    qty=st.decimals("0.001", "9999.999", places=3),
    unitPrice=st.decimals("0", "999999.99", places=2),
    discountPct=st.decimals("0", "100", places=3),
)


def round_half_up(amount):
    return Fraction(floor(amount * 100 + Fraction(1, 2)), 100)


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["name"])
async def test_totals_match_the_shared_cases(salesperson_client, case):
    items = [build_item(**item) for item in case["items"]]

    path = await create_draft(salesperson_client, items=items, taxPct=case["taxPct"])

    quotation = await read_quotation(salesperson_client, path)
    assert [item["lineTotal"] for item in quotation["items"]] == case["lineTotals"]
    for field in ("subtotal", "taxAmount", "total"):
        assert quotation[field] == case[field]


@seed(1)
@settings(database=None, deadline=None)
@given(st.lists(ITEMS, max_size=50), st.decimals("0", "50", places=3))
def test_totals_equal_exact_rational_arithmetic(items, tax_pct):
    quotation = Quotation()

    set_items(quotation, items, tax_pct)

    subtotal = sum(
        round_half_up(
            Fraction(item.qty) * Fraction(item.unit_price) * (1 - Fraction(item.discount_pct) / 100)
        )
        for item in items
    )
    total = round_half_up(subtotal * (1 + Fraction(tax_pct) / 100))
    assert (Fraction(quotation.subtotal), Fraction(quotation.total)) == (subtotal, total)


async def test_pdf_adds_the_rounded_lines(salesperson_client):
    items = [build_item(qty="1.5", unitPrice="10.01", discountPct="0")] * 3
    path = await create_draft(salesperson_client, items=items, taxPct="0")

    response = await salesperson_client.get(f"{path}/pdf")

    assert "Total $45.06" in get_pdf_text(response.content)


async def test_json_numbers_are_read_as_exact_decimals(salesperson_client):
    items = [build_item(qty=0.5, unitPrice=2.01, discountPct=0)]

    path = await create_draft(salesperson_client, items=items, taxPct=0)

    assert (await read_quotation(salesperson_client, path))["total"] == "1.01"


async def test_totals_from_the_client_are_ignored(salesperson_client):
    body = build_quotation_body(items=[build_item(lineTotal="1")], subtotal="1", total="1")

    response = await salesperson_client.put(build_quotation_path(), json=body)

    assert response.json()["total"] == "216.00"
