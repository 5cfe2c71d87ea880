import asyncio
import os
from contextlib import asynccontextmanager
from pathlib import Path
from urllib.parse import urlsplit
from uuid import uuid4

import asyncpg
from alembic import command
from alembic.config import Config
from sqlalchemy import MetaData

from fieldtally.core.settings import DatabaseSettings

SERVER_DIRECTORY = Path(__file__).parents[2]


def build_database_url(database_name):
    """Name `database_name` on the server of DATABASE_URL, by default the local one."""
    url = urlsplit(os.environ.get("DATABASE_URL") or "postgresql://")
    return f"postgresql://{url.netloc}/{database_name}?{url.query}".rstrip("?")


async def execute_admin_statement(statement, *arguments):
    connection = await asyncpg.connect(build_database_url("postgres"))
    try:
        await connection.execute(statement, *arguments)
    finally:
        await connection.close()


async def run_alembic(alembic_command, database_url, *arguments):
    settings = DatabaseSettings(_env_file=None, database_url=database_url)
    config = Config(SERVER_DIRECTORY / "alembic.ini", attributes={"settings": settings})
    # The migration environment starts an event loop of its own.
    await asyncio.to_thread(alembic_command, config, *arguments)


@asynccontextmanager
async def create_database():
    """Yield the URL of a migrated database with a unique name, and drop it afterwards."""
    name = f"fieldtally_test_{uuid4().hex}"
    await execute_admin_statement(f"CREATE DATABASE {name}")
    try:
        await execute_admin_statement(f"ALTER DATABASE {name} SET synchronous_commit = off")
        await run_alembic(command.upgrade, build_database_url(name), "heads")
        yield build_database_url(name)
    finally:
        await execute_admin_statement(f"DROP DATABASE {name} WITH (FORCE)")


async def list_tables(session_factory):
    """Return the tables that the migrations created, each before those that it references."""
    metadata = MetaData()
    async with session_factory() as session:
        await (await session.connection()).run_sync(metadata.reflect)
    return [table for table in reversed(metadata.sorted_tables) if table.name != "alembic_version"]


async def delete_all_rows(session_factory, tables):
    async with session_factory.begin() as session:
        for table in tables:
            await session.execute(table.delete())


async def insert_record(session, record):
    session.add(record)
    await session.commit()
    return record
