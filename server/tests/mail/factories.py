from sqlalchemy import update

from fieldtally.core.time import get_current_time
from fieldtally.mail.message import Mail, Mailbox
from fieldtally.mail.models import OutboxMessage
from fieldtally.mail.outbox import enqueue_mail


def build_mail(email="nina@customer.example", name="Nina Novak", **overrides):
    values = {
        "recipient": Mailbox(email, name),
        "subject": "Your code",
        "template": "auth/templates/reset",
        "context": {"user": {"name": name}, "code": "12345678", "valid_minutes": 30},
    }
    return Mail(**values | overrides)


async def create_message(session, settings, mail=None, **options):
    message = await enqueue_mail(session, settings, mail or build_mail(), **options)
    await session.commit()
    return message


async def expire_backoffs(session):
    """Make every message that awaits an attempt due, whether it is backing off or leased."""
    await session.execute(
        update(OutboxMessage)
        .where(OutboxMessage.next_attempt_at.is_not(None))
        .values(next_attempt_at=get_current_time())
    )
    await session.commit()
