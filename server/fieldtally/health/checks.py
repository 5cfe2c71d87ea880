"""The checks of a deployment. Each returns a description of what it found, or raises."""

import asyncio
import tempfile
from collections.abc import Awaitable, Callable
from pathlib import Path
from time import monotonic

from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from celery import Celery
from sqlalchemy import func, select

from fieldtally.core.resources import Resources
from fieldtally.files.models import StoredFile, Visibility
from fieldtally.files.storage import get_content_path
from fieldtally.mail.message import encode_address
from fieldtally.mail.smtp import open_smtp_client

MIGRATIONS_DIRECTORY = Path(__file__).parents[2] / "migrations"
SMTP_TIMEOUT_SECONDS = 10
# Three times the shortest interval of a job.
SCHEDULE_TIMEOUT_SECONDS = 15
WORKER_REPLY_TIMEOUT_SECONDS = 2


class CheckError(Exception):
    """The component answers, but is not usable."""


async def check_database(resources: Resources) -> str:
    async with resources.session_factory() as session:
        if await session.scalar(select(func.current_setting("transaction_read_only"))) == "on":
            raise CheckError("DATABASE_URL names a read-only database.")
        return f"PostgreSQL {await session.scalar(select(func.current_setting('server_version')))}"


async def check_migrations(resources: Resources) -> str:
    expected_revision = ScriptDirectory(MIGRATIONS_DIRECTORY).get_current_head()
    async with resources.session_factory() as session:
        revision = await (await session.connection()).run_sync(
            lambda connection: MigrationContext.configure(connection).get_current_revision()
        )
    if revision != expected_revision:
        raise CheckError(
            f"The database is at revision {revision}, expected {expected_revision}; "
            "run `alembic upgrade head`."
        )
    return f"revision {revision}"


async def check_storage(resources: Resources) -> str:
    with tempfile.TemporaryFile(dir=resources.settings.storage_directory, buffering=0) as probe:
        probe.write(b"\0")
    return f"{resources.settings.storage_directory} is writable"


async def check_files(resources: Resources) -> str:
    is_attached = StoredFile.visibility.in_([Visibility.OWNER_AND_MANAGERS, Visibility.EVERYONE])
    async with resources.session_factory() as session:
        rows = await session.execute(
            select(StoredFile.id, StoredFile.size_bytes).where(is_attached)
        )
    sizes = {get_content_path(resources.settings, row.id): row.size_bytes for row in rows}
    damaged_paths = [
        path for path, size in sizes.items() if not path.is_file() or path.stat().st_size != size
    ]
    if damaged_paths:
        raise CheckError(
            f"{len(damaged_paths)} of {len(sizes)} are missing or have the wrong size, "
            f"such as {damaged_paths[0]}."
        )
    return f"{len(sizes)} of {len(sizes)} present"


async def check_smtp(resources: Resources) -> str:
    """Connect, log in and name the sender. No message is sent."""
    settings = resources.settings
    async with open_smtp_client(settings, SMTP_TIMEOUT_SECONDS) as client:
        await client.mail(encode_address(settings.mail_from.email))
    return f"{settings.smtp_host}:{settings.smtp_port} accepts {settings.mail_from.email}"


def count_worker_tasks(celery: Celery) -> dict[str, int]:
    """Return the number of tasks that each worker has received since it started."""
    statistics = celery.control.inspect(timeout=WORKER_REPLY_TIMEOUT_SECONDS).stats() or {}
    return {name: sum(values["total"].values()) for name, values in statistics.items()}


def wait_for_scheduled_task(redis_url: str) -> str:
    deadline = monotonic() + SCHEDULE_TIMEOUT_SECONDS
    with Celery(broker=redis_url, set_as_current=False) as celery:
        initial_counts: dict[str, int] = {}
        while monotonic() < deadline:
            for name, task_count in count_worker_tasks(celery).items():
                if task_count > initial_counts.setdefault(name, task_count):
                    return f"{name} runs scheduled jobs"
    if initial_counts:
        raise CheckError("No worker received a scheduled job; start one with --beat.")
    raise CheckError("No worker answers on REDIS_URL.")


async def check_worker(resources: Resources) -> str:
    return await asyncio.to_thread(wait_for_scheduled_task, resources.settings.redis_url)


CHECKS: dict[str, Callable[[Resources], Awaitable[str]]] = {
    "database": check_database,
    "migrations": check_migrations,
    "storage": check_storage,
    "files": check_files,
    "smtp": check_smtp,
    "worker": check_worker,
}
