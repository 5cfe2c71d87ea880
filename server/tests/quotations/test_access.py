import pytest

from tests.quotations.factories import build_quotation_body, create_draft
from tests.support.responses import get_error, list_item_values

READS = [("GET", ""), ("GET", "/pdf"), ("POST", "/duplicate")]
WRITES = [
    ("PUT", ""),
    ("DELETE", ""),
    ("POST", "/send"),
    ("POST", "/resend"),
    ("PUT", "/outcome"),
    ("POST", "/withdraw"),
]
# Valid on every route.
BODY = build_quotation_body(outcome="accepted")


@pytest.mark.parametrize(("method", "suffix"), READS + WRITES)
async def test_route_requires_a_token(anonymous_client, draft_path, method, suffix):
    response = await anonymous_client.request(method, draft_path + suffix, json=BODY)

    assert get_error(response) == (401, "unauthenticated")


@pytest.mark.parametrize(("method", "suffix"), READS + WRITES)
async def test_quotation_of_a_colleague_is_not_found(colleague_client, draft_path, method, suffix):
    response = await colleague_client.request(method, draft_path + suffix, json=BODY)

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize(("method", "suffix"), READS)
async def test_manager_reads_any_quotation(manager_client, sent_path, method, suffix):
    response = await manager_client.request(method, sent_path + suffix, json={})

    assert response.is_success


@pytest.mark.parametrize(("method", "suffix"), WRITES)
async def test_manager_cannot_write_the_quotation_of_a_member(
    manager_client, draft_path, method, suffix
):
    response = await manager_client.request(method, draft_path + suffix, json=BODY)

    assert get_error(response) == (403, "forbidden")


async def test_salesperson_lists_only_their_own_quotations(colleague_client, draft_path):
    await create_draft(colleague_client)

    response = await colleague_client.get("/quotations")

    assert list_item_values(response, "ownerName") == ["Chloe Martin"]


async def test_manager_lists_the_quotations_of_everyone(
    manager_client, colleague_client, draft_path
):
    await create_draft(colleague_client)

    response = await manager_client.get("/quotations")

    assert list_item_values(response, "ownerName") == ["Chloe Martin", "Sam Rivera"]
