"""Process-wide resources, and the dependencies that hand them to routes."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from fieldtally.core.database import SessionFactory, create_session_factory, open_engine
from fieldtally.core.settings import Settings

# Without it, a query on a connection that the network dropped silently holds its pool slot.
COMMAND_TIMEOUT_SECONDS = 30


@dataclass(frozen=True)
class Resources:
    """What code outside a request's transaction needs: jobs, background tasks and sockets."""

    settings: Settings
    session_factory: SessionFactory


@asynccontextmanager
async def open_resources(settings: Settings) -> AsyncIterator[Resources]:
    async with open_engine(settings, COMMAND_TIMEOUT_SECONDS) as engine:
        yield Resources(settings, create_session_factory(engine))


# Dependencies are coroutines because FastAPI runs a plain function in its thread pool.
async def get_resources(connection: HTTPConnection) -> Resources:
    resources: Resources = connection.app.state.resources
    return resources


async def get_settings(connection: HTTPConnection) -> Settings:
    return (await get_resources(connection)).settings


async def open_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    """Yield the request's session; it commits before the response is sent, or rolls back.

    An earlier `commit()` returns the connection to the pool until the next statement.
    """
    async with (await get_resources(connection)).session_factory() as session:
        yield session
        await session.commit()


AppResources = Annotated[Resources, Depends(get_resources)]
AppSettings = Annotated[Settings, Depends(get_settings)]
DatabaseSession = Annotated[AsyncSession, Depends(open_session, scope="function")]
