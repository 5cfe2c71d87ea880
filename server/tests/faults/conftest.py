"""Fixtures that run the API, workers and Redis as processes, on the database of the tests."""

import asyncio
import os
from functools import partial
from pathlib import Path
from urllib.parse import urlsplit

import pytest

from tests.auth.factories import build_headers, issue_access_token
from tests.support.network import run_tcp_proxy
from tests.support.servers import create_http_client, run_api_process

SOCKET_DIRECTORIES = ["/var/run/postgresql", "/tmp"]


def select_database_opener(url):
    """Return a function that opens a stream to the PostgreSQL server of `url`."""
    port = url.port or int(os.environ.get("PGPORT", 5432))
    host = url.hostname or os.environ.get("PGHOST")
    if host and not host.startswith("/"):
        return partial(asyncio.open_connection, host, port)
    paths = [Path(name, f".s.PGSQL.{port}") for name in ([host] if host else SOCKET_DIRECTORIES)]
    return partial(asyncio.open_unix_connection, next(filter(Path.exists, paths)))


@pytest.fixture
async def database_proxy(settings, resources):
    async with run_tcp_proxy(select_database_opener(urlsplit(settings.database_url))) as proxy:
        yield proxy


@pytest.fixture
def proxied_environment(environment, database_proxy):
    """The environment of a process that reaches PostgreSQL through `database_proxy`."""
    url = urlsplit(environment["DATABASE_URL"])
    credentials, separator, _ = url.netloc.rpartition("@")
    netloc = f"{credentials}{separator}127.0.0.1:{database_proxy.port}"
    return environment | {"DATABASE_URL": url._replace(netloc=netloc).geturl()}


@pytest.fixture
def start_api(resources, salesperson, exit_stack):
    """Start an API process, and return the salesperson's client for it and the process."""

    async def start_api(environment):
        url, process = await exit_stack.enter_async_context(run_api_process(environment))
        headers = build_headers(await issue_access_token(resources, salesperson))
        return await exit_stack.enter_async_context(create_http_client(url, headers)), process

    return start_api
