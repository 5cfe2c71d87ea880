import asyncio

import pytest
from sqlalchemy import exc

from fieldtally.core import database


@pytest.fixture
def open_single_connection_engine(settings):
    return lambda: database.open_engine(settings.model_copy(update={"database_pool_size": 1}))


async def yield_to_event_loop(iteration_count):
    for _ in range(iteration_count):
        await asyncio.sleep(0)


@pytest.mark.parametrize("iteration_count", range(3))
async def test_new_client_does_not_overtake_a_waiting_one(
    open_single_connection_engine, iteration_count
):
    client_names = []

    async def use_connection(engine, name):
        async with engine.connect():
            client_names.append(name)

    async with open_single_connection_engine() as engine, asyncio.TaskGroup() as tasks:
        connection = await engine.connect()
        tasks.create_task(use_connection(engine, "waiting"))
        await yield_to_event_loop(10)
        tasks.create_task(use_connection(engine, "new"))
        await yield_to_event_loop(iteration_count)
        await connection.close()

    assert client_names == ["waiting", "new"]


async def test_every_waiting_client_times_out(open_single_connection_engine, monkeypatch):
    monkeypatch.setattr(database, "POOL_TIMEOUT_SECONDS", 0.01)

    async with open_single_connection_engine() as engine, engine.connect():
        checkouts = (engine.connect().start() for _ in range(3))
        errors = await asyncio.gather(*checkouts, return_exceptions=True)

    assert [type(error) for error in errors] == [exc.TimeoutError] * 3
