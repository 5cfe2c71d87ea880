"""The message to the customer, and the notice of the customer's decision."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldtally.core.settings import Settings
from fieldtally.mail.message import Attachment, Mail, Mailbox
from fieldtally.mail.outbox import enqueue_mail
from fieldtally.organization.service import get_organization
from fieldtally.quotations.models import Quotation
from fieldtally.quotations.pdf import PDF_MIME_TYPE, build_file_name
from fieldtally.quotations.presentation import QuotationView, build_view
from fieldtally.users.models import CAN_SIGN_IN, Role, User


def build_customer_mail(
    view: QuotationView, *, recipient_email: str, message: str, url: str, is_open: bool, pdf: bytes
) -> Mail:
    """`is_open` tells whether the page at `url` still takes a decision."""
    return Mail(
        recipient=Mailbox(recipient_email, view.customer_name),
        reply_to=Mailbox(view.salesperson_email, view.salesperson_name),
        sender_name=view.seller_name,
        subject=f"Quotation {view.number} from {view.seller_name}",
        template="quotations/templates/quotation",
        context={"quotation": view, "message": message, "url": url, "is_open": is_open},
        attachments=[Attachment(build_file_name(view), PDF_MIME_TYPE, pdf)],
    )


async def enqueue_decision_notices(
    session: AsyncSession, settings: Settings, quotation: Quotation
) -> None:
    """Report the last event of `quotation` to its owner or, if inactive, to the managers."""
    owner = await session.get_one(User, quotation.owner_id)
    active_managers = select(User).where(User.role == Role.MANAGER, CAN_SIGN_IN)
    recipients = [owner] if owner.active else list(await session.scalars(active_managers))
    view = build_view(quotation, await get_organization(session), owner)
    decision = quotation.history[-1]
    for recipient in recipients:
        mail = Mail(
            recipient=Mailbox(recipient.email, recipient.name),
            reply_to=Mailbox(view.customer_email, view.customer_name),
            subject=f"{view.customer_name} {decision.type} quotation {view.number}",
            template="quotations/templates/decision",
            context={"quotation": view, "decision": decision, "is_owner": owner.active},
        )
        await enqueue_mail(session, settings, mail)
