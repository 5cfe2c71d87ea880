import pytest

from tests.products.factories import build_product_body, create_product


async def get_changes(client, after_version=0):
    response = await client.get("/products/changes", params={"afterVersion": after_version})
    return response.json()


def list_names(changes):
    return sorted(product["name"] for product in changes["products"])


@pytest.fixture
async def bolt(session):
    await create_product(session, name="Nut")
    return await create_product(session, name="Bolt")


@pytest.fixture
async def version(manager_client, bolt):
    return (await get_changes(manager_client))["version"]


async def test_first_request_returns_the_whole_catalog(salesperson_client, bolt):
    changes = await get_changes(salesperson_client)

    assert (changes["isComplete"], list_names(changes)) == (True, ["Bolt", "Nut"])


async def test_current_copy_receives_nothing(salesperson_client, version):
    changes = await get_changes(salesperson_client, version)

    assert changes == {"version": version, "isComplete": False, "products": [], "deletedIds": []}


async def test_update_returns_only_that_product(manager_client, bolt, version):
    await manager_client.put(f"/products/{bolt.id}", json=build_product_body(name="Long bolt"))

    changes = await get_changes(manager_client, version)

    assert (changes["version"], list_names(changes)) == (version + 1, ["Long bolt"])


async def test_deletion_returns_the_id(manager_client, bolt, version):
    await manager_client.delete(f"/products/{bolt.id}")

    changes = await get_changes(manager_client, version)

    assert (changes["products"], changes["deletedIds"]) == ([], [str(bolt.id)])


async def test_version_from_the_future_returns_the_whole_catalog(manager_client, version):
    changes = await get_changes(manager_client, version + 10**20)

    assert (changes["isComplete"], list_names(changes)) == (True, ["Bolt", "Nut"])
