"""Fixtures for every feature. Each pytest process has its own database, SMTP server and app."""

import shutil
from contextlib import AsyncExitStack

import httpx
import pytest

from fieldtally.core.settings import Settings
from fieldtally.main import create_app
from fieldtally.users.models import Role
from tests.auth.factories import build_headers, issue_access_token
from tests.support.database import create_database, delete_all_rows, list_tables
from tests.support.network import find_free_port
from tests.support.servers import run_redis_process, serve_app
from tests.support.smtp import Inbox, run_smtp_server
from tests.support.sockets import open_authenticated_socket
from tests.users.factories import PASSWORD_HASH_ROUNDS, create_user


@pytest.fixture(scope="session")
def shared_inbox():
    return Inbox()


@pytest.fixture(scope="session")
async def environment(shared_inbox, tmp_path_factory):
    """The environment variables of the app under test, also for a subprocess."""
    async with create_database() as database_url, run_smtp_server(shared_inbox) as smtp_port:
        yield {
            "DATABASE_URL": database_url,
            "DATABASE_POOL_SIZE": "5",
            "PASSWORD_HASH_ROUNDS": str(PASSWORD_HASH_ROUNDS),
            "SECRET_KEY": "test-only-0123456789abcdefghijklmnopqrstuvwxyz",
            "PUBLIC_URL": "https://fieldtally.example",
            "APP_INSTALL_URL": "https://fieldtally.example/install",
            "STORAGE_DIRECTORY": str(tmp_path_factory.mktemp("storage")),
            "MAIL_FROM": "no-reply@fieldtally.example",
            "SMTP_HOST": "127.0.0.1",
            "SMTP_PORT": str(smtp_port),
            "SMTP_SECURITY": "none",
        }


@pytest.fixture(scope="session")
def settings(environment):
    return Settings(_env_file=None, **{name.lower(): value for name, value in environment.items()})


@pytest.fixture(scope="session")
async def app(settings):
    app = create_app(settings)
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture(scope="session")
async def server_url(app):
    async with serve_app(app) as url:
        yield url


@pytest.fixture(scope="session")
async def tables(app):
    return await list_tables(app.state.resources.session_factory)


@pytest.fixture
async def resources(app, settings, tables, shared_inbox):
    """The app's resources, with an empty database, inbox and storage directory."""
    await delete_all_rows(app.state.resources.session_factory, tables)
    shared_inbox.reset_state()
    shutil.rmtree(settings.storage_directory)
    settings.storage_directory.mkdir()
    return app.state.resources


@pytest.fixture
def inbox(resources, shared_inbox):
    return shared_inbox


@pytest.fixture
async def redis_environment():
    """The REDIS_URL of a Redis process that only this test uses."""
    port = find_free_port()
    async with run_redis_process(port):
        yield {"REDIS_URL": f"redis://127.0.0.1:{port}/0"}


@pytest.fixture
async def session(resources):
    async with resources.session_factory() as session:
        yield session


@pytest.fixture
async def exit_stack():
    async with AsyncExitStack() as stack:
        yield stack


@pytest.fixture
def create_client(app, resources, exit_stack):
    """A request returns after its background tasks, so its mail is in `inbox` by then."""

    async def create_client(user=None):
        headers = build_headers(await issue_access_token(resources, user)) if user else None
        client = httpx.AsyncClient(
            transport=httpx.ASGITransport(app), base_url="http://localhost", headers=headers
        )
        return await exit_stack.enter_async_context(client)

    return create_client


@pytest.fixture
def open_socket(server_url, resources, exit_stack):
    async def open_socket(user):
        access_token = await issue_access_token(resources, user)
        socket = open_authenticated_socket(server_url, access_token)
        return await exit_stack.enter_async_context(socket)

    return open_socket


@pytest.fixture
async def salesperson(session):
    return await create_user(session, name="Sam Rivera", email="sam@team.example")


@pytest.fixture
async def colleague(session):
    return await create_user(session, name="Chloe Martin", email="chloe@team.example")


@pytest.fixture
async def manager(session):
    return await create_user(
        session, name="Maya Okafor", email="maya@team.example", role=Role.MANAGER
    )


@pytest.fixture
async def anonymous_client(create_client):
    return await create_client()


@pytest.fixture
async def salesperson_client(create_client, salesperson):
    return await create_client(salesperson)


@pytest.fixture
async def colleague_client(create_client, colleague):
    return await create_client(colleague)


@pytest.fixture
async def manager_client(create_client, manager):
    return await create_client(manager)
