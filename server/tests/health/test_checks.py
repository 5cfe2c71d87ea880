from dataclasses import replace

import pytest
from alembic import command

from fieldtally.core.resources import open_resources
from fieldtally.health import checks
from fieldtally.health.checks import CheckError
from tests.files.factories import list_stored_paths
from tests.locker.factories import create_locker_file
from tests.support.database import create_database, run_alembic
from tests.support.network import find_free_port
from tests.support.servers import run_to_completion, run_worker_process
from tests.support.waiting import wait_until


async def run_check_command(environment):
    """Return the exit status, and the verdict and name of each line."""
    exit_status, output = await run_to_completion(environment, "fieldtally.cli", "check")
    return exit_status, [" ".join(line.partition(":")[0].split()) for line in output.splitlines()]


def replace_redis_url(resources, redis_environment):
    changes = {"redis_url": redis_environment["REDIS_URL"]}
    return replace(resources, settings=resources.settings.model_copy(update=changes))


async def test_working_deployment_passes(environment, redis_environment, resources):
    async with run_worker_process(environment | redis_environment):
        result = await run_check_command(environment | redis_environment)

    assert result == (
        0,
        ["ok database", "ok migrations", "ok storage", "ok files", "ok smtp", "ok worker"],
    )


async def test_every_unusable_component_is_reported(environment, tmp_path):
    closed_port = find_free_port()
    changes = {
        "DATABASE_URL": f"postgresql://127.0.0.1:{closed_port}/fieldtally",
        "REDIS_URL": f"redis://127.0.0.1:{closed_port}/0",
        "SMTP_PORT": str(closed_port),
        "STORAGE_DIRECTORY": str(tmp_path / "missing"),
    }

    result = await run_check_command(environment | changes)

    names = ["database", "migrations", "storage", "files", "smtp", "worker"]
    assert result == (1, [f"FAILED {name}" for name in names])


async def test_invalid_setting_is_named(environment):
    result = await run_to_completion(environment | {"SMTP_PORT": "0"}, "fieldtally.cli", "check")

    assert result == (1, "Error: smtp_port: Input should be greater than or equal to 1")


async def test_pending_migration_fails(settings):
    async with create_database() as database_url:
        await run_alembic(command.stamp, database_url, "0001")

        outdated_settings = settings.model_copy(update={"database_url": database_url})
        async with open_resources(outdated_settings) as resources:
            with pytest.raises(CheckError, match="at revision 0001"):
                await checks.check_migrations(resources)


@pytest.mark.parametrize(
    "damage_file",
    [lambda path: path.unlink(), lambda path: path.write_bytes(b"x")],
    ids=["missing", "truncated"],
)
async def test_damaged_file_fails(manager_client, resources, settings, damage_file):
    await create_locker_file(manager_client)
    await create_locker_file(manager_client)
    damage_file(list_stored_paths(settings)[0])

    with pytest.raises(CheckError, match="1 of 2 are missing"):
        await checks.check_files(resources)


async def test_smtp_check_sends_no_message(resources, inbox):
    await checks.check_smtp(resources)

    assert inbox.messages == []


async def test_absent_worker_fails(resources, redis_environment, monkeypatch):
    monkeypatch.setattr(checks, "SCHEDULE_TIMEOUT_SECONDS", 1)

    with pytest.raises(CheckError, match="No worker answers"):
        await checks.check_worker(replace_redis_url(resources, redis_environment))


async def test_worker_without_beat_fails(environment, resources, redis_environment, monkeypatch):
    async def is_beat_reported_missing():
        with pytest.raises(CheckError) as raised:
            await checks.check_worker(replace_redis_url(resources, redis_environment))
        return "start one with --beat" in str(raised.value)

    monkeypatch.setattr(checks, "SCHEDULE_TIMEOUT_SECONDS", 1)

    async with run_worker_process(environment | redis_environment, has_beat=False):
        assert await wait_until(is_beat_reported_missing)
