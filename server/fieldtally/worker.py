"""The job worker: `celery --app fieldtally.worker worker --beat`.

Every job is idempotent and safe to run concurrently, so each worker may run its own beat.
"""

import asyncio
from collections.abc import Awaitable, Callable
from datetime import timedelta

from celery import Celery

from fieldtally.auth.service import delete_expired_credentials
from fieldtally.core.models import load_metadata
from fieldtally.core.resources import Resources, open_resources
from fieldtally.core.settings import Settings
from fieldtally.files.links import remove_expired_links
from fieldtally.files.service import delete_unattached_files
from fieldtally.mail.delivery import deliver_messages
from fieldtally.quotations.delivery import release_expired_leases
from fieldtally.quotations.outcomes import expire_quotations

Job = Callable[[Resources], Awaitable[None]]

JOB_INTERVALS: dict[Job, timedelta] = {
    deliver_messages: timedelta(seconds=5),
    delete_expired_credentials: timedelta(hours=1),
    delete_unattached_files: timedelta(hours=1),
    remove_expired_links: timedelta(hours=1),
    expire_quotations: timedelta(seconds=5),
    release_expired_leases: timedelta(seconds=5),
}


async def run_job(job: Job, settings: Settings) -> None:
    # Each run has its own event loop, and a connection cannot outlive its loop.
    async with open_resources(settings) as resources:
        await job(resources)


def schedule_job(celery: Celery, settings: Settings, job: Job, interval: timedelta) -> None:
    @celery.task(name=job.__name__)
    def run_task() -> None:
        asyncio.run(run_job(job, settings))

    # A run that is still queued when the next one is due is discarded.
    seconds = interval.total_seconds()
    celery.add_periodic_task(seconds, run_task.s(), name=job.__name__, expires=seconds)


def create_worker(settings: Settings) -> Celery:
    load_metadata()
    celery = Celery("fieldtally", broker=settings.redis_url)
    celery.conf.update(
        # The schedule is kept in memory, so that beat writes no state file.
        beat_scheduler="celery.beat:Scheduler",
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        # The next run replaces a lost one. With emulated acknowledgements, Kombu raises an
        # AttributeError that ends the worker if Redis goes down while runs are queued.
        broker_transport_options={"ack_emulation": False},
        task_default_queue="fieldtally",
        task_ignore_result=True,
    )
    for job, interval in JOB_INTERVALS.items():
        schedule_job(celery, settings, job, interval)
    return celery


app = create_worker(Settings())
