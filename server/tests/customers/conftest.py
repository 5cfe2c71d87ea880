import pytest

from tests.products.factories import create_product


@pytest.fixture
async def product(session):
    return await create_product(session)
