from fastapi import BackgroundTasks, Depends

from fieldtally.core.resources import AppResources, DatabaseSession
from fieldtally.mail.delivery import deliver_messages
from fieldtally.mail.outbox import get_enqueued_ids


async def schedule_delivery(
    background_tasks: BackgroundTasks, session: DatabaseSession, resources: AppResources
) -> None:
    async def deliver_enqueued() -> None:
        if message_ids := get_enqueued_ids(session):
            await deliver_messages(resources, message_ids)

    background_tasks.add_task(deliver_enqueued)


# A route that enqueues mail lists this in `dependencies`. The first attempt then follows the
# response, instead of waiting for the worker.
DELIVER_MAIL = Depends(schedule_delivery)
