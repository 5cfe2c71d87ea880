import asyncio
from uuid import uuid4

import pytest

from fieldtally.entries.schemas import EntryWrite
from fieldtally.entries.service import save_entry
from fieldtally.users.location import record_location
from fieldtally.users.models import Role
from fieldtally.users.schemas import LocationFix
from tests.entries.factories import build_entry_body, create_entry
from tests.support.locks import wait_for_blocked_transactions
from tests.support.responses import get_error, get_field_errors, list_all_pages, list_item_values
from tests.users.factories import build_user_body, create_user


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/users"),
        ("POST", "/users"),
        ("GET", "/users/{id}"),
        ("PATCH", "/users/{id}"),
        ("POST", "/users/{id}/invite"),
    ],
)
async def test_salesperson_cannot_manage_the_team(salesperson_client, salesperson, method, path):
    response = await salesperson_client.request(
        method, path.format(id=salesperson.id), json=build_user_body()
    )

    assert get_error(response) == (403, "forbidden")


async def test_team_is_paged_by_name_without_case_or_accents(manager_client, session):
    for name in ("Zoe", "Émile", "adam", "Farah"):
        await create_user(session, name=name)

    pages = await list_all_pages(manager_client, "/users", "name", limit=2)

    assert pages == [["adam", "Émile"], ["Farah", "Maya Okafor"], ["Zoe"]]


@pytest.mark.parametrize("search_text", ["lukasz", "nowak@", "north"])
async def test_search_covers_name_address_and_region(manager_client, session, search_text):
    await create_user(session, name="Łukasz", email="nowak@team.example", region="North")

    response = await manager_client.get("/users", params={"searchText": search_text})

    assert list_item_values(response, "name") == ["Łukasz"]


async def test_unknown_member_is_not_found(manager_client):
    assert get_error(await manager_client.get(f"/users/{uuid4()}")) == (404, "not_found")


async def test_update_keeps_omitted_fields(manager_client, session):
    user = await create_user(session, region="North")

    updated = (await manager_client.patch(f"/users/{user.id}", json={"name": "Ann"})).json()

    assert (updated["name"], updated["region"]) == ("Ann", "North")


@pytest.mark.parametrize("region", [None, " "])
async def test_empty_region_clears_it(manager_client, session, region):
    user = await create_user(session, region="North")

    response = await manager_client.patch(f"/users/{user.id}", json={"region": region})

    assert response.json()["region"] is None


async def test_update_refuses_an_address_in_use(manager_client, salesperson, colleague):
    body = {"email": colleague.email}

    response = await manager_client.patch(f"/users/{salesperson.id}", json=body)

    assert get_field_errors(response) == {"email": "duplicate"}


@pytest.mark.parametrize(
    "email", ["nina", "a@b.example\nBcc: c@d.example", "é@team.example", "=?utf-8?q?a?=@b.example"]
)
async def test_unusable_address_is_refused(manager_client, email):
    response = await manager_client.post("/users", json=build_user_body(email=email))

    assert get_field_errors(response) == {"email": "invalid"}


async def test_deactivation_disables_the_next_request(
    manager_client, salesperson_client, salesperson
):
    await manager_client.patch(f"/users/{salesperson.id}", json={"active": False})

    assert get_error(await salesperson_client.get("/entries")) == (403, "disabled")


async def test_deactivation_keeps_the_entries(manager_client, salesperson, session):
    await create_entry(session, salesperson)

    await manager_client.patch(f"/users/{salesperson.id}", json={"active": False})

    assert list_item_values(await manager_client.get("/entries"), "ownerName") == ["Sam Rivera"]


async def test_reactivation_restores_no_session(manager_client, salesperson_client, salesperson):
    await manager_client.patch(f"/users/{salesperson.id}", json={"active": False})

    await manager_client.patch(f"/users/{salesperson.id}", json={"active": True})

    assert get_error(await salesperson_client.get("/entries")) == (401, "unauthenticated")


async def test_promotion_applies_to_the_next_request(
    manager_client, salesperson_client, salesperson
):
    await manager_client.patch(f"/users/{salesperson.id}", json={"role": "manager"})

    assert (await salesperson_client.get("/users")).status_code == 200


@pytest.mark.parametrize("changes", [{"active": False}, {"role": "sales"}])
async def test_last_manager_remains(manager_client, manager, changes):
    response = await manager_client.patch(f"/users/{manager.id}", json=changes)

    assert get_error(response) == (409, "last_manager")


async def test_invited_manager_does_not_replace_the_last_one(manager_client, manager, session):
    await create_user(session, role=Role.MANAGER, password_hash=None)

    response = await manager_client.patch(f"/users/{manager.id}", json={"active": False})

    assert get_error(response) == (409, "last_manager")


async def test_concurrent_demotions_leave_one_manager(create_client, session):
    managers = [await create_user(session, role=Role.MANAGER) for _ in range(4)]
    clients = {user.id: await create_client(user) for user in managers}

    responses = await asyncio.gather(
        *(
            client.patch(f"/users/{user_id}", json={"role": "sales"})
            for user_id, client in clients.items()
        )
    )

    assert sorted(response.status_code for response in responses) == [200, 200, 200, 409]


async def test_address_change_does_not_deadlock_with_a_located_entry(
    manager_client, salesperson, session
):
    path = f"/users/{salesperson.id}"
    values = EntryWrite.model_validate(build_entry_body())
    await save_entry(session, user=salesperson, entry_id=uuid4(), values=values)
    request = asyncio.create_task(manager_client.patch(path, json={"email": "sr@team.example"}))
    await wait_for_blocked_transactions(session, 1)

    fix = LocationFix(lat=51.5, lng=0, at=values.occurred_at)
    await record_location(session, user=salesperson, fix=fix)
    await session.commit()

    assert (await request).status_code == 200
