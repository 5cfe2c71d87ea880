from decimal import Decimal

import pytest

from tests.organization.factories import create_organization
from tests.products.factories import build_product_body, create_product
from tests.support.responses import get_error, list_item_values
from tests.support.sockets import receive_event

HEADER = "Name;SKU;Price\n"


def send_file(client, path, rows, **params):
    files = {"file": ("prices.csv", (HEADER + rows).encode())}
    return client.post(path, files=files, params=params)


async def preview_rows(client, rows):
    return (await send_file(client, "/products/import/preview", rows)).json()


async def import_rows(client, rows):
    preview = await preview_rows(client, rows)
    return await send_file(client, "/products/import", rows, digest=preview["digest"])


async def list_values(client, field, **params):
    return list_item_values(await client.get("/products", params=params), field)


async def test_decimal_comma_gives_the_same_price_in_preview_and_result(manager_client):
    preview = await preview_rows(manager_client, "Bolt;B1;12,50")
    await import_rows(manager_client, "Bolt;B1;12,50")

    assert preview["acceptedRows"][0]["values"]["unitPrice"] == "12.50"
    assert await list_values(manager_client, "unitPrice") == ["12.50"]


async def test_preview_changes_nothing(manager_client):
    await preview_rows(manager_client, "Bolt;B1;12,50")

    assert await list_values(manager_client, "name") == []


async def test_preview_names_the_action_of_each_row(manager_client, session):
    await create_product(session, name="Bolt", sku="B1", unit_price=Decimal(1))
    await create_product(session, name="Nut", sku="N1", unit_price=Decimal(2))

    preview = await preview_rows(manager_client, "Bolt;B1;5\nNut;N1;2\nWasher;W1;3")

    assert [row["action"] for row in preview["acceptedRows"]] == ["update", "unchanged", "create"]


async def test_update_keeps_what_the_file_omits(manager_client, session):
    product = await create_product(session, sku="B1", currency="EUR", active=False)

    await import_rows(manager_client, "Bolt;b1;12,50")

    response = await manager_client.get(f"/products/{product.id}")
    assert response.json() == build_product_body(id=str(product.id), currency="EUR", active=False)


async def test_new_product_takes_the_currency_of_the_organization(manager_client, session):
    await create_organization(session, currency="CAD")

    await import_rows(manager_client, "Bolt;B1;$5")

    assert await list_values(manager_client, "currency") == ["CAD"]


async def test_refused_rows_are_left_out(manager_client):
    response = await import_rows(manager_client, "Bolt;B1;5\nNut;N1;1,250")

    assert response.json() == {"createdCount": 1, "updatedCount": 0}
    assert await list_values(manager_client, "name") == ["Bolt"]


async def test_sku_of_a_deleted_product_creates_a_new_one(manager_client, session):
    product = await create_product(session, sku="B1")
    await manager_client.delete(f"/products/{product.id}")

    response = await import_rows(manager_client, "Bolt;B1;5")

    assert response.json() == {"createdCount": 1, "updatedCount": 0}


async def test_renamed_product_is_found_by_its_new_name(manager_client, session):
    await create_product(session, name="Bolt", sku="B1")

    await import_rows(manager_client, "Écrou;B1;5")

    assert await list_values(manager_client, "sku", searchText="ecrou") == ["B1"]


async def test_import_is_among_the_catalog_changes(manager_client, session):
    await create_product(session, sku="B1", catalog_version=1)

    await import_rows(manager_client, "Bolt;B1;5")

    response = await manager_client.get("/products/changes", params={"afterVersion": 1})
    assert [product["unitPrice"] for product in response.json()["products"]] == ["5.00"]


async def test_salesperson_is_told_of_an_import(manager_client, salesperson, open_socket):
    socket = await open_socket(salesperson)

    await import_rows(manager_client, "Bolt;B1;5")

    assert (await receive_event(socket))["type"] == "product.updated"


async def test_outdated_preview_applies_no_row(manager_client, session):
    rows = "Bolt;B1;5\nNut;N1;6"
    preview = await preview_rows(manager_client, rows)
    await create_product(session, name="Beam", sku="B1")

    response = await send_file(manager_client, "/products/import", rows, digest=preview["digest"])

    assert get_error(response) == (409, "stale_preview")
    assert await list_values(manager_client, "name") == ["Beam"]


async def test_file_at_the_row_limit_is_accepted(manager_client):
    rows = "".join(f"Bolt;B{index};5\n" for index in range(10_000))

    assert len((await preview_rows(manager_client, rows))["acceptedRows"]) == 10_000


async def test_file_over_the_size_limit_is_refused(manager_client):
    rows = " " * (5 * 1024 * 1024 + 1 - len(HEADER))

    response = await send_file(manager_client, "/products/import/preview", rows)

    assert get_error(response) == (413, "payload_too_large")


@pytest.mark.parametrize("path", ["/products/import/preview", "/products/import"])
async def test_salesperson_cannot_import(salesperson_client, path):
    response = await send_file(salesperson_client, path, "Bolt;B1;5", digest="0")

    assert get_error(response) == (403, "forbidden")


@pytest.mark.parametrize("path", ["/products/import/preview", "/products/import"])
async def test_importing_requires_a_token(anonymous_client, path):
    response = await send_file(anonymous_client, path, "Bolt;B1;5", digest="0")

    assert get_error(response) == (401, "unauthenticated")
