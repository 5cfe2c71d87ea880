"""Creates or drops the database that DATABASE_URL names."""

import argparse
import asyncio
import os
import sys
from urllib.parse import unquote, urlsplit

import asyncpg

CONNECT_TIMEOUT_SECONDS = 5


def quote_identifier(name: str) -> str:
    return '"' + name.replace('"', '""') + '"'


def get_database_name(database_url: str) -> str:
    return unquote(urlsplit(database_url).path.removeprefix("/"))


async def execute_statement(database_url: str, statement: str) -> None:
    """Runs `statement` in the maintenance database of the same server."""
    connection = await asyncpg.connect(
        database_url, database="postgres", timeout=CONNECT_TIMEOUT_SECONDS
    )
    try:
        await connection.execute(statement)
    finally:
        await connection.close()


async def create_database(database_url: str, template_name: str) -> None:
    """Does nothing if the database exists, which needs no CREATEDB privilege."""
    try:
        connection = await asyncpg.connect(database_url, timeout=CONNECT_TIMEOUT_SECONDS)
    except asyncpg.InvalidCatalogNameError:
        name = quote_identifier(get_database_name(database_url))
        template = quote_identifier(template_name)
        await execute_statement(
            database_url, f"CREATE DATABASE {name} TEMPLATE {template} ENCODING 'UTF8'"
        )
    else:
        await connection.close()


async def drop_database(database_url: str) -> None:
    name = quote_identifier(get_database_name(database_url))
    await execute_statement(database_url, f"DROP DATABASE IF EXISTS {name} WITH (FORCE)")


def run_command() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("action", choices=["create", "drop"])
    parser.add_argument("--template", default="template0")
    arguments = parser.parse_args()
    database_url = os.environ["DATABASE_URL"]
    try:
        if arguments.action == "create":
            asyncio.run(create_database(database_url, arguments.template))
        else:
            asyncio.run(drop_database(database_url))
    except OSError:
        sys.exit("PostgreSQL is not reachable: start it, or set DATABASE_URL to a running server.")
    except (asyncpg.PostgresError, asyncpg.InterfaceError, ValueError) as error:
        sys.exit(
            f"PostgreSQL connection failed ({error}): run `createuser --createdb $USER` as the "
            "postgres user, or set DATABASE_URL to a role that may create databases."
        )


if __name__ == "__main__":
    run_command()
