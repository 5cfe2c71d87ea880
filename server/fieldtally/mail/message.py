"""Builds a MIME message from a pair of templates."""

import re
from base64 import b64encode, encodebytes
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from email.message import EmailMessage
from email.policy import SMTP
from email.utils import formataddr, make_msgid
from secrets import token_bytes

from email_validator import validate_email

from fieldtally.core.settings import Settings
from fieldtally.core.templates import render_template
from fieldtally.core.time import get_current_time

PRODUCT_NAME = "Fieldtally"
PLACEHOLDER_BYTES = 30

# 7-bit content passes through a relay that lacks 8BITMIME. Raw headers are written unchanged.
POLICY = SMTP.clone(cte_type="7bit", refold_source="none")

WHITESPACE_OR_CONTROLS = re.compile(r"[\s\x00-\x1f\x7f]+")


@dataclass(frozen=True)
class Mailbox:
    email: str
    name: str = ""


@dataclass(frozen=True)
class Attachment:
    file_name: str
    mime_type: str
    content: bytes


@dataclass(frozen=True, kw_only=True)
class Mail:
    """One message to one recipient.

    `template` is a path without its extension, such as `auth/templates/invite`; both the `.html`
    and the `.txt` file must exist. `sender_name` replaces the product's name in the From header
    and in the layout, for mail that a customer receives.
    """

    recipient: Mailbox
    subject: str
    template: str
    context: Mapping[str, object] = field(default_factory=dict)
    reply_to: Mailbox | None = None
    sender_name: str | None = None
    attachments: Sequence[Attachment] = ()


def sanitize_header(text: str) -> str:
    """Put `text` on one line, and keep "=?" from being decoded as an RFC 2047 encoded word."""
    return WHITESPACE_OR_CONTROLS.sub(" ", text).strip().replace("=?", "= ?")


def encode_address(email: str) -> str:
    """Return `email` with an internationalized domain in its ASCII form."""
    address = validate_email(email, check_deliverability=False)
    return f"{address.local_part}@{address.ascii_domain}"


def set_address_header(message: EmailMessage, name: str, mailbox: Mailbox) -> None:
    # Set raw: folding drops the quotes of a long display name, whose commas then add addresses.
    message.set_raw(
        name, formataddr((sanitize_header(mailbox.name), encode_address(mailbox.email)))
    )


def serialize_mail(settings: Settings, mail: Mail) -> bytes:
    """Return the bytes to send. They include the Message-ID, so a retry repeats it."""
    sender = Mailbox(encode_address(settings.mail_from.email), mail.sender_name or PRODUCT_NAME)

    message = EmailMessage(POLICY)
    set_address_header(message, "From", sender)
    set_address_header(message, "To", mail.recipient)
    if mail.reply_to is not None:
        set_address_header(message, "Reply-To", mail.reply_to)
    message["Subject"] = sanitize_header(mail.subject)
    message["Date"] = get_current_time()
    message.set_raw("Message-ID", make_msgid(domain=sender.email.rpartition("@")[2]))

    context = {"subject": mail.subject, "sender_name": mail.sender_name, **mail.context}
    message.set_content(render_template(f"{mail.template}.txt", context))
    message.add_alternative(render_template(f"{mail.template}.html", context), subtype="html")
    return serialize_with_attachments(message, mail.attachments)


def serialize_with_attachments(message: EmailMessage, attachments: Sequence[Attachment]) -> bytes:
    # The generator writes an attachment line by line, which takes five times as long as its
    # encoding. So each part gets a one-line placeholder, which is replaced afterwards.
    placeholders = {token_bytes(PLACEHOLDER_BYTES): attachment for attachment in attachments}
    for placeholder, attachment in placeholders.items():
        main_type, _, subtype = attachment.mime_type.partition("/")
        file_name = sanitize_header(attachment.file_name)
        message.add_attachment(placeholder, maintype=main_type, subtype=subtype, filename=file_name)
    content = message.as_bytes()
    for placeholder, attachment in placeholders.items():
        lines = encodebytes(attachment.content).splitlines()
        content = content.replace(b64encode(placeholder), b"\r\n".join(lines))
    return content
