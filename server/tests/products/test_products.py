import asyncio
from uuid import uuid4

import pytest

from fieldtally.products.models import Product
from tests.products.factories import build_product_body, create_product
from tests.support.responses import get_error, get_field_errors, list_all_pages, list_item_values
from tests.support.sockets import receive_event


async def test_created_product_can_be_read(manager_client, salesperson_client):
    created = await manager_client.post("/products", json=build_product_body(unitPrice=12.5))

    product_id = created.json()["id"]
    response = await salesperson_client.get(f"/products/{product_id}")

    assert response.json() == created.json() == build_product_body(id=product_id, active=True)


async def test_update_replaces_the_values(manager_client, session):
    product = await create_product(session)
    body = build_product_body(active=False)

    await manager_client.put(f"/products/{product.id}", json=body)

    response = await manager_client.get(f"/products/{product.id}")
    assert response.json() == body | {"id": str(product.id)}


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("name", " ", "required"),
        ("sku", "", "required"),
        ("sku", "x" * 65, "too_long"),
        ("unitPrice", "-0.01", "out_of_range"),
        ("unitPrice", "1000000000", "out_of_range"),
        ("unitPrice", "1e999999", "out_of_range"),
        ("unitPrice", "1.005", "invalid"),
        ("unitPrice", "NaN", "invalid"),
        ("currency", "usd", "invalid"),
        ("currency", "ABC", "invalid"),
    ],
)
async def test_invalid_value_is_refused(manager_client, field, value, expected_code):
    response = await manager_client.post("/products", json=build_product_body(**{field: value}))

    assert get_field_errors(response) == {field: expected_code}


async def test_sku_is_unique_without_case(manager_client, session):
    await create_product(session, sku="b1")

    response = await manager_client.post("/products", json=build_product_body(sku="B1"))

    assert get_field_errors(response) == {"sku": "duplicate"}


async def test_update_cannot_take_another_sku(manager_client, session):
    await create_product(session, sku="B1")
    product = await create_product(session)

    response = await manager_client.put(f"/products/{product.id}", json=build_product_body())

    assert get_field_errors(response) == {"sku": "duplicate"}


async def test_concurrent_creations_of_one_sku_leave_one_product(manager_client):
    requests = (manager_client.post("/products", json=build_product_body()) for _ in range(3))

    responses = await asyncio.gather(*requests)

    assert sorted(response.status_code for response in responses) == [201, 422, 422]


async def test_deleted_product_is_hidden(manager_client, session):
    product = await create_product(session)

    await manager_client.delete(f"/products/{product.id}")

    assert list_item_values(await manager_client.get("/products"), "id") == []
    assert get_error(await manager_client.get(f"/products/{product.id}")) == (404, "not_found")


async def test_deleted_product_keeps_its_row(manager_client, session):
    product = await create_product(session, name="Bolt")

    await manager_client.delete(f"/products/{product.id}")

    stored = await session.get(Product, product.id, populate_existing=True)
    assert (stored.name, stored.is_available) == ("Bolt", False)


async def test_deletion_frees_the_sku(manager_client, session):
    product = await create_product(session, sku="B1")
    await manager_client.delete(f"/products/{product.id}")

    response = await manager_client.post("/products", json=build_product_body(sku="B1"))

    assert response.status_code == 201


async def test_products_are_paged_by_name(salesperson_client, session):
    for name in ["washer", "Écrou", "Bolt"]:
        await create_product(session, name=name)

    pages = await list_all_pages(salesperson_client, "/products", "name", limit=2)

    assert pages == [["Bolt", "Écrou"], ["washer"]]


@pytest.mark.parametrize(
    "params", [{"searchText": "cafe"}, {"searchText": "a_1"}, {"active": True}]
)
async def test_list_is_filtered(salesperson_client, session, params):
    await create_product(session, name="Café filter", sku="A_1")
    await create_product(session, name="Bolt", sku="AB1", active=False)

    response = await salesperson_client.get("/products", params=params)

    assert list_item_values(response, "name") == ["Café filter"]


@pytest.mark.parametrize(("method", "path"), [("POST", ""), ("PUT", "/{}"), ("DELETE", "/{}")])
async def test_salesperson_cannot_write(salesperson_client, session, method, path):
    url = "/products" + path.format((await create_product(session)).id)

    response = await salesperson_client.request(method, url, json=build_product_body())

    assert get_error(response) == (403, "forbidden")


@pytest.mark.parametrize(
    "path",
    ["/products", "/products/changes", f"/products/{uuid4()}"],
    ids=["list", "changes", "record"],
)
async def test_reading_requires_a_token(anonymous_client, path):
    assert get_error(await anonymous_client.get(path)) == (401, "unauthenticated")


async def test_salesperson_is_told_of_a_new_product(manager_client, salesperson, open_socket):
    socket = await open_socket(salesperson)

    response = await manager_client.post("/products", json=build_product_body())

    assert await receive_event(socket) == {"type": "product.created", "id": response.json()["id"]}
