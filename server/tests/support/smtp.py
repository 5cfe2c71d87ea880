import asyncio
import email
import email.policy
import re
from contextlib import asynccontextmanager

from aiosmtpd.smtp import SMTP


class Inbox:
    """An aiosmtpd handler that stores messages and simulates failures."""

    def __init__(self):
        self.reset_state()

    def reset_state(self):
        self.messages = []
        # Answers every message with a temporary failure.
        self.is_down = False
        # Stores every message and never answers.
        self.is_unresponsive = False
        # Refused permanently.
        self.refused_addresses = set()
        # Called after a message is stored and before it is confirmed.
        self.on_message = lambda: None

    def list_messages(self, recipient):
        return [message for message in self.messages if message["X-Envelope-To"] == recipient]

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        if address in self.refused_addresses:
            return "550 No such user"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        if self.is_down:
            return "451 Try again later"
        content = envelope.content.replace(b"\r\n", b"\n")
        message = email.message_from_bytes(content, policy=email.policy.default)
        message["X-Envelope-To"] = ", ".join(envelope.rcpt_tos)
        self.messages.append(message)
        self.on_message()
        if self.is_unresponsive:
            await asyncio.Event().wait()
        return "250 OK"


@asynccontextmanager
async def run_smtp_server(inbox, *, port=0, implicit_tls_context=None, **options):
    """Yield the port of an SMTP server on loopback. `options` are those of aiosmtpd."""
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(inbox, hostname="localhost", **options),
        "127.0.0.1",
        port,
        ssl=implicit_tls_context,
    )
    try:
        yield server.sockets[0].getsockname()[1]
    finally:
        server.close()


def get_text(message):
    return message.get_body("plain").get_content()


def get_html(message):
    return message.get_body("html").get_content()


def get_code(message):
    return re.search(r"\b\d{8}\b", get_text(message)).group()
