"""Runs migrations against DATABASE_URL."""

import asyncio

from alembic import context
from sqlalchemy import Connection

from fieldtally.core.database import open_engine
from fieldtally.core.models import load_metadata
from fieldtally.core.settings import DatabaseSettings


def run_migrations(connection: Connection) -> None:
    context.configure(connection, target_metadata=load_metadata(), compare_server_default=True)
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database(settings: DatabaseSettings) -> None:
    async with open_engine(settings) as engine, engine.connect() as connection:
        await connection.run_sync(run_migrations)


# A program that calls Alembic can pass its own settings in `Config.attributes`.
asyncio.run(migrate_database(context.config.attributes.get("settings") or DatabaseSettings()))
