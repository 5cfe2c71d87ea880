import pytest

from tests.feedback.factories import submit_feedback
from tests.mail.factories import create_message
from tests.products.factories import create_product
from tests.stakeholders.factories import create_stakeholder
from tests.support.network import find_free_port
from tests.support.servers import run_redis_process, run_worker_process
from tests.support.waiting import wait_until


@pytest.fixture
def redis_port():
    return find_free_port()


@pytest.fixture
def offline_environment(environment, redis_port):
    return environment | {"REDIS_URL": f"redis://127.0.0.1:{redis_port}/0"}


async def test_api_saves_and_mails_without_redis(start_api, offline_environment, session, inbox):
    product = await create_product(session)
    await create_stakeholder(session, "Ines Duarte", product)
    client, _process = await start_api(offline_environment)

    (await submit_feedback(client, product)).raise_for_status()

    assert await wait_until(lambda: inbox.list_messages("ines@product.example"))


async def test_worker_resumes_after_redis_restarts(
    offline_environment, redis_port, session, settings, inbox
):
    await create_message(session, settings)

    async with run_worker_process(offline_environment):
        async with run_redis_process(redis_port):
            await wait_until(lambda: inbox.messages)
        await create_message(session, settings)
        async with run_redis_process(redis_port):
            assert await wait_until(lambda: len(inbox.messages) == 2)
