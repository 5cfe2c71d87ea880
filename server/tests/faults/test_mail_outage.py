from sqlalchemy import select

from fieldtally.mail.models import MailStatus, OutboxMessage
from tests.mail.factories import build_mail, create_message
from tests.support.network import find_free_port
from tests.support.servers import run_worker_process
from tests.support.smtp import run_smtp_server
from tests.support.waiting import wait_until

RECIPIENTS = [f"user{index:02d}@customer.example" for index in range(30)]
REFUSED_RECIPIENT = "gone@customer.example"


async def list_statuses(resources):
    async with resources.session_factory() as session:
        return set(await session.scalars(select(OutboxMessage.status)))


async def test_two_workers_deliver_each_message_once_after_smtp_returns(
    environment, redis_environment, resources, session, settings, inbox
):
    async def has_statuses(*statuses):
        return await list_statuses(resources) == set(statuses)

    smtp_port = find_free_port()
    worker_environment = environment | redis_environment | {"SMTP_PORT": str(smtp_port)}
    inbox.refused_addresses.add(REFUSED_RECIPIENT)
    for recipient in [REFUSED_RECIPIENT, *RECIPIENTS]:
        await create_message(session, settings, build_mail(recipient))

    async with run_worker_process(worker_environment), run_worker_process(worker_environment):
        await wait_until(lambda: has_statuses(MailStatus.RETRYING))
        async with run_smtp_server(inbox, port=smtp_port):
            await wait_until(lambda: has_statuses(MailStatus.DELIVERED, MailStatus.FAILED))

    assert sorted(message["X-Envelope-To"] for message in inbox.messages) == RECIPIENTS
