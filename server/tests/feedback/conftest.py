import pytest

from tests.products.factories import create_product
from tests.stakeholders.factories import create_stakeholder


@pytest.fixture
async def product(session):
    return await create_product(session, name="Bilge pump")


@pytest.fixture
async def stakeholders(session, product):
    return [
        await create_stakeholder(session, "Ines Duarte", product),
        await create_stakeholder(session, "Omar Haddad", product),
    ]
