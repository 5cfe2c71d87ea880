"""The e-mails that pass feedback on to the stakeholders of its product."""

from dataclasses import dataclass
from typing import Literal

from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import raiseload

from fieldtally.core.settings import Settings
from fieldtally.events.service import Event
from fieldtally.feedback.models import (
    Feedback,
    FeedbackKind,
    FeedbackPriority,
    select_unnotified_stakeholders,
)
from fieldtally.files.descriptions import format_expiry, format_size
from fieldtally.files.links import create_link
from fieldtally.mail.message import Mail, Mailbox
from fieldtally.mail.outbox import enqueue_mail
from fieldtally.organization.service import get_organization
from fieldtally.users.models import User

KIND_LABELS = {FeedbackKind.COMPLAINT: "Complaint", FeedbackKind.FEATURE_REQUEST: "Feature request"}


@dataclass(frozen=True)
class AttachmentLink:
    file_name: str
    size: str
    url: str
    expiry: str


def build_feedback_event(feedback: Feedback, action: Literal["created", "updated"]) -> Event:
    return Event(type=f"feedback.{action}", id=feedback.id, owner_id=feedback.owner_id)


def build_subject(feedback: Feedback) -> str:
    prefix = "[High priority] " if feedback.priority is FeedbackPriority.HIGH else ""
    kind_label = KIND_LABELS[feedback.kind]
    return f"{prefix}{kind_label} from {feedback.customer_name}: {feedback.product_name}"


async def create_attachment_link(
    session: AsyncSession, settings: Settings, *, feedback: Feedback, owner: User, time_zone: str
) -> AttachmentLink | None:
    attachment = feedback.attachment
    if attachment is None:
        return None
    share, url = await create_link(
        session, settings, stored_file=attachment, sender=owner, title=attachment.name
    )
    return AttachmentLink(
        file_name=attachment.name,
        size=format_size(attachment.size_bytes),
        url=url,
        expiry=format_expiry(share.expires_at, time_zone),
    )


async def enqueue_notices(session: AsyncSession, settings: Settings, feedback: Feedback) -> None:
    """Enqueue one notice for each stakeholder who has none. The caller locks `feedback`."""
    statement = select_unnotified_stakeholders(feedback.id, feedback.product_id)
    stakeholders = (await session.scalars(statement.options(raiseload("*")))).all()
    if not stakeholders:
        return

    owner = await session.get_one(User, feedback.owner_id)
    organization = await get_organization(session)
    context = {
        "feedback": feedback,
        "owner": owner,
        "kind_label": KIND_LABELS[feedback.kind],
        "details": [
            ("Customer", feedback.customer_name),
            ("Product", feedback.product_name),
            ("Priority", feedback.priority.capitalize()),
            ("Reported by", owner.name),
        ],
        "link": await create_attachment_link(
            session, settings, feedback=feedback, owner=owner, time_zone=organization.time_zone
        ),
    }
    for stakeholder in stakeholders:
        mail = Mail(
            recipient=Mailbox(stakeholder.email, stakeholder.name),
            reply_to=Mailbox(owner.email, owner.name),
            sender_name=organization.name,
            subject=build_subject(feedback),
            template="feedback/templates/notice",
            context=context | {"stakeholder": stakeholder},
        )
        await enqueue_mail(
            session,
            settings,
            mail,
            reference_id=feedback.id,
            status_event=build_feedback_event(feedback, "updated"),
        )
