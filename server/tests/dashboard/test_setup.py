import pytest

from tests.dashboard.factories import NOW
from tests.organization.factories import create_organization
from tests.products.factories import create_product
from tests.stakeholders.factories import create_stakeholder
from tests.users.factories import create_user


async def list_completed_steps(get_dashboard):
    return [step for step, is_done in (await get_dashboard())["setup"].items() if is_done]


async def test_new_organization_has_completed_no_step(get_dashboard):
    assert await list_completed_steps(get_dashboard) == []


@pytest.mark.parametrize(
    ("create_record", "expected_step"),
    [
        (create_organization, "hasOrganization"),
        (create_product, "hasProducts"),
        (lambda session: create_stakeholder(session, "Ines Duarte"), "hasStakeholders"),
        (create_user, "hasTeam"),
    ],
)
async def test_first_record_completes_its_step(
    get_dashboard, session, create_record, expected_step
):
    await create_record(session)

    assert await list_completed_steps(get_dashboard) == [expected_step]


async def test_deleted_product_completes_no_step(get_dashboard, session):
    await create_product(session, deleted_at=NOW)

    assert await list_completed_steps(get_dashboard) == []
