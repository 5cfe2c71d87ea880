from alembic import command
from sqlalchemy import inspect

from fieldtally.core.database import open_engine
from fieldtally.core.settings import DatabaseSettings
from tests.support.database import create_database, run_alembic


async def test_downgrade_removes_every_table():
    async with create_database() as database_url:
        await run_alembic(command.downgrade, database_url, "base")

        settings = DatabaseSettings(_env_file=None, database_url=database_url)
        async with open_engine(settings) as engine, engine.connect() as connection:
            table_names = await connection.run_sync(lambda bind: inspect(bind).get_table_names())

    assert table_names == ["alembic_version"]
