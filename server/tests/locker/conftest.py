import pytest

from tests.locker.factories import create_locker_file, create_share


@pytest.fixture
async def locker_file(salesperson_client):
    return await create_locker_file(salesperson_client)


@pytest.fixture
async def share(salesperson_client, locker_file):
    return await create_share(salesperson_client, locker_file)
