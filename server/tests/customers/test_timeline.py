import pytest

from tests.entries.factories import create_entry
from tests.feedback.factories import create_feedback
from tests.quotations.factories import create_draft
from tests.support.responses import list_item_values

each_list = pytest.mark.parametrize("path", ["/entries", "/quotations", "/feedback"])


@pytest.fixture
def create_history(session, product, create_client):
    async def create_records(owner, name):
        await create_entry(session, owner, company=name)
        await create_draft(await create_client(owner), customerName=name)
        await create_feedback(session, owner, product, customer_name=name)

    return create_records


async def list_owner_ids(client, path, customer):
    return list_item_values(await client.get(path, params={"customer": customer}), "ownerId")


@each_list
async def test_customer_is_matched_without_case_accents_or_repeated_spaces(
    create_history, salesperson, salesperson_client, path
):
    await create_history(salesperson, "Café Lumière")

    owner_ids = await list_owner_ids(salesperson_client, path, " CAFE  lumiere")

    assert owner_ids == [str(salesperson.id)]


@each_list
async def test_longer_name_is_another_customer(
    create_history, salesperson, salesperson_client, path
):
    await create_history(salesperson, "Cedar Hotels")

    assert await list_owner_ids(salesperson_client, path, "Cedar") == []


@each_list
async def test_salesperson_sees_no_record_of_a_colleague(
    create_history, colleague, salesperson_client, path
):
    await create_history(colleague, "Cedar Hotels")

    assert await list_owner_ids(salesperson_client, path, "Cedar Hotels") == []


@each_list
async def test_manager_sees_the_records_of_everyone(
    create_history, salesperson, colleague, manager_client, path
):
    await create_history(salesperson, "Cedar Hotels")
    await create_history(colleague, "Cedar Hotels")

    owner_ids = await list_owner_ids(manager_client, path, "Cedar Hotels")

    assert set(owner_ids) == {str(salesperson.id), str(colleague.id)}


async def test_contact_without_a_company_is_the_customer(session, salesperson, salesperson_client):
    await create_entry(session, salesperson, contact_name="Mei Tan", company="")
    await create_entry(session, salesperson, contact_name="Mei Tan", company="Cedar Hotels")

    response = await salesperson_client.get("/entries", params={"customer": "mei tan"})

    assert list_item_values(response, "company") == [""]
