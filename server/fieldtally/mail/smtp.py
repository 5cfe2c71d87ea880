"""The SMTP client."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, closing

import aiosmtplib

from fieldtally.core.settings import Settings
from fieldtally.mail.message import Mail, encode_address, serialize_mail

AUTHENTICATION_REQUIRED = 530


class DeliveryError(Exception):
    """SMTP did not confirm the message. `is_permanent` means that a retry cannot succeed."""

    def __init__(self, cause: Exception) -> None:
        super().__init__(f"SMTP delivery failed: {cause!r}")
        self.is_permanent = is_permanent_refusal(cause)


def is_permanent_refusal(error: Exception) -> bool:
    """Only a 5xx reply to the recipient or the content is final; an operator can fix the rest."""
    if isinstance(error, aiosmtplib.SMTPRecipientsRefused):
        error = error.recipients[0]
    return (
        isinstance(error, aiosmtplib.SMTPRecipientRefused | aiosmtplib.SMTPDataError)
        and error.code >= 500
        and error.code != AUTHENTICATION_REQUIRED
    )


@asynccontextmanager
async def open_smtp_client(
    settings: Settings, timeout_seconds: float
) -> AsyncIterator[aiosmtplib.SMTP]:
    """Yield a client that is logged in. Any failure, in the block too, is a `DeliveryError`."""
    password = settings.smtp_password
    client = aiosmtplib.SMTP(
        hostname=settings.smtp_host,
        port=settings.smtp_port,
        username=settings.smtp_username,
        password=password.get_secret_value() if password else None,
        use_tls=settings.smtp_security == "tls",
        start_tls=settings.smtp_security == "starttls",
    )
    try:
        # Closing without QUIT: its reply could outlast the timeout or fail an accepted message.
        with closing(client):
            async with asyncio.timeout(timeout_seconds):
                await client.connect()
                yield client
    except (aiosmtplib.SMTPException, OSError) as error:
        raise DeliveryError(error) from error


async def transmit_message(
    settings: Settings, *, recipient: str, content: bytes, timeout_seconds: float
) -> None:
    """Send the serialized `content`, or raise `DeliveryError` within `timeout_seconds`."""
    sender = encode_address(settings.mail_from.email)
    async with open_smtp_client(settings, timeout_seconds) as client:
        await client.sendmail(sender, [encode_address(recipient)], content)


async def send_mail(settings: Settings, mail: Mail, *, timeout_seconds: float) -> None:
    """Send `mail` once, bypassing the outbox, or raise `DeliveryError`.

    Commit first, so that no database connection is held during SMTP.
    """
    content = await asyncio.to_thread(serialize_mail, settings, mail)
    await transmit_message(
        settings, recipient=mail.recipient.email, content=content, timeout_seconds=timeout_seconds
    )
