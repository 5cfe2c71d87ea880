from decimal import Decimal

import pytest

from tests.organization.factories import create_organization
from tests.quotations.factories import (
    build_item,
    build_quotation_body,
    build_quotation_path,
    create_draft,
    read_quotation,
)
from tests.support.responses import get_field_errors


async def put_draft(client, **overrides):
    return await client.put(build_quotation_path(), json=build_quotation_body(**overrides))


@pytest.mark.parametrize(
    ("field", "value", "code"),
    [
        ("qty", "0", "out_of_range"),
        ("qty", "-1", "out_of_range"),
        ("qty", "1e30", "out_of_range"),
        ("qty", "0.0001", "invalid"),
        ("qty", "NaN", "invalid"),
        ("unitPrice", "-0.01", "out_of_range"),
        ("unitPrice", "1000000000", "out_of_range"),
        ("unitPrice", "Infinity", "invalid"),
        ("discountPct", "-1", "out_of_range"),
        ("discountPct", "100.001", "out_of_range"),
        ("description", " ", "required"),
        pytest.param("description", "x" * 2001, "too_long", id="long-description"),
        ("description", "a\0b", "invalid"),
    ],
)
async def test_bad_item_is_reported_on_its_line(salesperson_client, field, value, code):
    items = [build_item(), build_item(**{field: value})]

    response = await put_draft(salesperson_client, items=items)

    assert get_field_errors(response) == {f"items.1.{field}": code}


@pytest.mark.parametrize(
    ("field", "value", "code"),
    [
        ("taxPct", "-1", "out_of_range"),
        ("taxPct", "50.001", "out_of_range"),
        ("items", [build_item()] * 51, "too_long"),
        ("currency", "XYZ", "invalid"),
        ("validUntil", "9999-12-31", "out_of_range"),
        pytest.param("customerName", "x" * 121, "too_long", id="long-name"),
    ],
)
async def test_value_out_of_bounds_is_refused(salesperson_client, field, value, code):
    response = await put_draft(salesperson_client, **{field: value})

    assert get_field_errors(response) == {field: code}


async def test_draft_may_omit_every_field(salesperson_client):
    draft = (await salesperson_client.put(build_quotation_path(), json={})).json()

    assert (draft["customerName"], draft["items"], draft["total"]) == ("", [], "0.00")


async def test_item_may_omit_its_discount(salesperson_client):
    response = await put_draft(
        salesperson_client, items=[{"description": "Hose", "qty": 2, "unitPrice": 5}]
    )

    assert response.json()["items"][0]["discountPct"] == "0.000"


async def test_new_draft_without_a_tax_takes_the_default(salesperson_client, session):
    await create_organization(session, default_tax_pct=Decimal("19.000"))

    response = await salesperson_client.put(build_quotation_path(), json={})

    assert response.json()["taxPct"] == "19.000"


async def test_put_without_a_tax_keeps_the_stored_one(salesperson_client, draft_path):
    assert (await salesperson_client.put(draft_path, json={})).json()["taxPct"] == "20.000"


async def test_line_too_large_for_the_column_is_reported_on_that_line(salesperson_client):
    items = [build_item(), build_item(qty="999999.999", unitPrice="999999999.99")]

    response = await put_draft(salesperson_client, items=items)

    assert get_field_errors(response) == {"items.1.qty": "out_of_range"}


async def test_total_that_tax_makes_too_large_is_refused(salesperson_client):
    items = [build_item(qty="1000", unitPrice="999999999.99", discountPct="0")]

    response = await put_draft(salesperson_client, items=items, taxPct="1")

    assert get_field_errors(response) == {"items": "out_of_range"}


@pytest.mark.parametrize(
    ("field", "value", "code"),
    [
        ("customerName", "", "required"),
        ("customerEmail", "", "required"),
        ("customerEmail", "dana@", "invalid"),
        ("customerEmail", "a@one.example, b@two.example", "invalid"),
        ("items", [], "required"),
        ("validUntil", None, "required"),
        ("validUntil", "2020-01-01", "out_of_range"),
    ],
)
async def test_send_refuses_an_incomplete_draft(salesperson_client, field, value, code):
    path = await create_draft(salesperson_client, **{field: value})

    response = await salesperson_client.post(f"{path}/send", json={})

    assert get_field_errors(response) == {field: code}


async def test_refused_send_leaves_the_draft_unchanged(salesperson_client):
    path = await create_draft(salesperson_client, items=[])
    draft = await read_quotation(salesperson_client, path)

    await salesperson_client.post(f"{path}/send", json={"customerEmail": "lee@harbour.example"})

    assert await read_quotation(salesperson_client, path) == draft


async def test_quotation_is_valid_at_23_00_local_time_on_its_last_day(
    salesperson_client, session, set_clock
):
    await create_organization(session, time_zone="America/Denver")
    path = await create_draft(salesperson_client, validUntil="2025-01-15")
    set_clock("2025-01-15T23:00:00-07:00")

    quotation = (await salesperson_client.post(f"{path}/send", json={})).json()

    assert (quotation["status"], quotation["outcome"]) == ("sent", "awaiting")
