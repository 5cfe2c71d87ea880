import asyncio
import importlib

from tests.mail.factories import create_message


async def test_scheduled_task_delivers_the_outbox(
    environment, session, settings, inbox, monkeypatch
):
    for name, value in environment.items():
        monkeypatch.setenv(name, value)
    celery = importlib.import_module("fieldtally.worker").app
    task = celery.tasks[celery.conf.beat_schedule["deliver_messages"]["task"]]
    await create_message(session, settings)

    await asyncio.to_thread(task)

    assert len(inbox.messages) == 1
