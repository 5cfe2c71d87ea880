import asyncio

import pytest

from fieldtally.core.decimals import list_currency_codes
from fieldtally.core.schemas import list_time_zones
from tests.organization.factories import build_organization_body, create_organization
from tests.support.responses import get_error, get_field_errors
from tests.support.sockets import receive_event


async def test_new_organization_has_no_name(salesperson_client):
    organization = (await salesperson_client.get("/organization")).json()

    assert (organization["name"], organization["defaultValidityDays"]) == (None, 30)


async def test_salesperson_reads_the_saved_values(manager_client, salesperson_client):
    body = build_organization_body(address="1 Quay\nOslo", defaultTaxPct="7.250")

    await manager_client.put("/organization", json=body)

    assert (await salesperson_client.get("/organization")).json().items() >= body.items()


async def test_omitted_field_is_left_unchanged(manager_client, session):
    await create_organization(session, default_terms="Net 30")

    response = await manager_client.put("/organization", json=build_organization_body())

    assert response.json()["defaultTerms"] == "Net 30"


async def test_concurrent_first_saves_both_succeed(manager_client):
    requests = (
        manager_client.put("/organization", json=build_organization_body()) for _ in range(2)
    )

    assert [response.status_code for response in await asyncio.gather(*requests)] == [200, 200]


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("name", "", "required"),
        ("currency", "€", "invalid"),
        ("timeZone", "Mars/Olympus", "invalid"),
        ("defaultTaxPct", "50.001", "out_of_range"),
        ("defaultValidityDays", 0, "out_of_range"),
    ],
)
async def test_invalid_value_is_refused(manager_client, field, value, expected_code):
    body = build_organization_body(**{field: value})

    response = await manager_client.put("/organization", json=body)

    assert get_field_errors(response) == {field: expected_code}


@pytest.mark.parametrize(("method", "path"), [("PUT", ""), ("POST", "/logo"), ("DELETE", "/logo")])
async def test_salesperson_cannot_write(salesperson_client, method, path):
    body = build_organization_body()

    response = await salesperson_client.request(method, f"/organization{path}", json=body)

    assert get_error(response) == (403, "forbidden")


async def test_reading_requires_a_token(anonymous_client):
    assert get_error(await anonymous_client.get("/organization")) == (401, "unauthenticated")


async def test_salesperson_is_told_of_a_change(manager_client, salesperson, open_socket):
    socket = await open_socket(salesperson)

    await manager_client.put("/organization", json=build_organization_body())

    assert (await receive_event(socket))["type"] == "organization.updated"


async def test_options_have_readable_names(salesperson_client):
    options = (await salesperson_client.get("/organization/options")).json()

    assert {"code": "EUR", "name": "Euro"} in options["currencies"]
    assert {"name": "Asia/Kolkata", "country": "India"} in options["timeZones"]


async def test_every_option_is_a_valid_value(manager_client):
    options = (await manager_client.get("/organization/options")).json()

    assert {currency["code"] for currency in options["currencies"]} <= list_currency_codes()
    assert {time_zone["name"] for time_zone in options["timeZones"]} <= list_time_zones()
