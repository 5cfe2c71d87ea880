from uuid import uuid4

import pytest

from tests.products.factories import create_product
from tests.stakeholders.factories import build_stakeholder_body, create_stakeholder
from tests.support.responses import get_error, get_field_errors, list_all_pages, list_item_values
from tests.support.sockets import receive_event


async def test_created_stakeholder_lists_each_product_once_by_name(manager_client, session):
    valve = await create_product(session, name="Valve")
    pump = await create_product(session, name="pump")
    body = build_stakeholder_body(productIds=[str(valve.id), str(pump.id), str(valve.id)])

    response = await manager_client.post("/stakeholders", json=body)

    assert response.status_code == 201
    assert response.json()["productIds"] == [str(pump.id), str(valve.id)]
    assert [product["name"] for product in response.json()["products"]] == ["pump", "Valve"]


async def test_update_replaces_every_field(manager_client, session):
    stakeholder = await create_stakeholder(session, "Omar Haddad", await create_product(session))
    valve = await create_product(session, name="Valve")
    body = build_stakeholder_body(productIds=[str(valve.id)])

    await manager_client.put(f"/stakeholders/{stakeholder.id}", json=body)

    assert (await manager_client.get(f"/stakeholders/{stakeholder.id}")).json() == body | {
        "id": str(stakeholder.id),
        "products": [{"id": str(valve.id), "name": "Valve"}],
    }


async def test_deleted_stakeholder_is_not_found(manager_client, session):
    stakeholder = await create_stakeholder(session, "Omar Haddad", await create_product(session))

    await manager_client.delete(f"/stakeholders/{stakeholder.id}")

    response = await manager_client.get(f"/stakeholders/{stakeholder.id}")
    assert get_error(response) == (404, "not_found")


async def test_deleted_product_is_omitted(manager_client, session):
    product = await create_product(session)
    await create_stakeholder(session, "Omar Haddad", product)

    await manager_client.delete(f"/products/{product.id}")

    assert list_item_values(await manager_client.get("/stakeholders"), "products") == [[]]


async def test_email_is_unique_without_case(manager_client, session):
    await create_stakeholder(session, "Ines Duarte")
    body = build_stakeholder_body(email=" INES@Product.example ")

    response = await manager_client.post("/stakeholders", json=body)

    assert get_field_errors(response) == {"email": "duplicate"}


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("name", " ", "required"),
        ("email", "ines", "invalid"),
        ("productIds", ["00000000-0000-4000-8000-000000000000"], "invalid"),
    ],
)
async def test_invalid_field_is_refused(manager_client, field, value, expected_code):
    body = build_stakeholder_body(**{field: value})

    response = await manager_client.post("/stakeholders", json=body)

    assert get_field_errors(response) == {field: expected_code}


async def test_pages_are_sorted_by_name(manager_client, session):
    for name in ["Zoe Park", "ana Silva", "Omar Haddad"]:
        await create_stakeholder(session, name)

    pages = await list_all_pages(manager_client, "/stakeholders", "name", limit=2)

    assert pages == [["ana Silva", "Omar Haddad"], ["Zoe Park"]]


@pytest.mark.parametrize("search_text", ["muller", "zoe@product"])
async def test_search_covers_name_and_email(manager_client, session, search_text):
    await create_stakeholder(session, "Zoe Müller")
    await create_stakeholder(session, "Omar Haddad")

    response = await manager_client.get("/stakeholders", params={"searchText": search_text})

    assert list_item_values(response, "name") == ["Zoe Müller"]


@pytest.mark.parametrize(
    ("method", "has_id"),
    [("GET", False), ("POST", False), ("GET", True), ("PUT", True), ("DELETE", True)],
)
async def test_salesperson_is_forbidden(salesperson_client, method, has_id):
    path = f"/stakeholders/{uuid4()}" if has_id else "/stakeholders"

    response = await salesperson_client.request(method, path, json=build_stakeholder_body())

    assert get_error(response) == (403, "forbidden")


async def test_creation_reaches_the_socket_of_a_manager(manager_client, open_socket, manager):
    socket = await open_socket(manager)

    response = await manager_client.post("/stakeholders", json=build_stakeholder_body())

    expected_event = {"type": "stakeholder.created", "id": response.json()["id"]}
    assert await receive_event(socket) == expected_event
