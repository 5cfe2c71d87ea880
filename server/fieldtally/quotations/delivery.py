"""Mails a quotation inside the request, once, and records the result.

The first commit stores a lease, which refuses every other send, edit and deletion while the PDF
is rendered and SMTP runs without a lock or a database connection.
"""

import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime, timedelta
from io import BytesIO
from time import monotonic
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldtally.core.errors import ApiError, ErrorCode
from fieldtally.core.resources import Resources
from fieldtally.core.settings import Settings
from fieldtally.core.time import get_current_time, get_local_date
from fieldtally.files.models import Visibility
from fieldtally.files.service import attach_file, delete_file, store_file
from fieldtally.files.storage import read_content
from fieldtally.mail.smtp import DeliveryError, send_mail
from fieldtally.organization.models import Organization
from fieldtally.quotations.links import create_link
from fieldtally.quotations.mails import build_customer_mail
from fieldtally.quotations.models import Quotation, QuotationStatus
from fieldtally.quotations.pdf import build_file_name, render_pdf
from fieldtally.quotations.presentation import build_view
from fieldtally.quotations.schemas import QuotationResend
from fieldtally.quotations.service import publish_change
from fieldtally.quotations.values import QuotationEventType
from fieldtally.sync.service import lock_record
from fieldtally.users.models import User

logger = logging.getLogger(__name__)

# Below the app's request timeout of 15 seconds.
SEND_TIMEOUT_SECONDS = 10
LEASE_DURATION = timedelta(seconds=30)


async def deliver_quotation(
    session: AsyncSession,
    settings: Settings,
    quotation: Quotation,
    owner: User,
    organization: Organization,
    values: QuotationResend,
) -> None:
    """Mail the locked `quotation`: with its stored PDF if it was sent before, or a new one."""
    deadline = monotonic() + SEND_TIMEOUT_SECONDS
    email = values.customer_email or quotation.customer_email
    sent_pdf_id = quotation.pdf_storage_id if quotation.status is QuotationStatus.SENT else None
    view = build_view(quotation, organization, owner)
    url = create_link(session, settings, quotation=quotation, recipient_email=email)

    async with hold_lease(session, quotation, email):
        if sent_pdf_id is not None:
            pdf = await read_content(settings, sent_pdf_id)
        else:
            today = get_local_date(organization.time_zone)
            pdf = await render_pdf(settings, view, organization, day=today)
            await replace_pdf(session, settings, quotation, owner, build_file_name(view), pdf)
        mail = build_customer_mail(
            view,
            recipient_email=email,
            message=values.message or "",
            url=url,
            is_open=quotation.takes_decision,
            pdf=pdf,
        )
        try:
            await send_mail(settings, mail, timeout_seconds=deadline - monotonic())
        except DeliveryError as error:
            logger.warning("Quotation %s was not delivered: %s", quotation.id, error)
            message = f"SMTP did not confirm quotation {quotation.number}."
            raise ApiError(ErrorCode.MAIL_FAILED, message) from error

    quotation.customer_email = email
    if sent_pdf_id is None:
        quotation.mark_sent()
    else:
        quotation.add_event(QuotationEventType.RESENT, recipient_email=email)
    await publish_change(session, quotation)


@asynccontextmanager
async def hold_lease(
    session: AsyncSession, quotation: Quotation, recipient_email: str
) -> AsyncIterator[None]:
    """Commit a lease, and lock `quotation` again afterwards. An exception commits a failure."""
    quotation_id = quotation.id
    expires_at = quotation.lease_expires_at = get_current_time() + LEASE_DURATION
    await session.commit()
    try:
        yield
    except Exception:
        await session.rollback()
        await release_lease(session, quotation_id, expires_at)
        quotation.add_event(QuotationEventType.SEND_FAILED, recipient_email=recipient_email)
        await publish_change(session, quotation)
        await session.commit()
        raise
    await release_lease(session, quotation_id, expires_at)


async def release_lease(session: AsyncSession, quotation_id: UUID, expires_at: datetime) -> None:
    """Lock and reload the quotation. A later send's lease, which ends at another time, stays."""
    quotation = await lock_record(session, Quotation, quotation_id)
    if quotation is not None and quotation.lease_expires_at == expires_at:
        quotation.lease_expires_at = None


async def release_expired_leases(resources: Resources) -> None:
    """Record and announce the sends whose process died. Reads do not depend on this job."""
    async with resources.session_factory() as session:
        quotation_ids = await session.scalars(
            select(Quotation.id).where(Quotation.lease_expires_at <= get_current_time())
        )
        for quotation_id in quotation_ids.all():
            quotation = await lock_record(session, Quotation, quotation_id)
            if quotation and quotation.lease_expires_at and not quotation.is_sending:
                quotation.lease_expires_at = None
                # The recipient of an interrupted resend is not stored.
                if quotation.stored_status is QuotationStatus.FAILED:
                    quotation.add_event(
                        QuotationEventType.SEND_FAILED, recipient_email=quotation.customer_email
                    )
                await publish_change(session, quotation)
            await session.commit()


async def replace_pdf(
    session: AsyncSession,
    settings: Settings,
    quotation: Quotation,
    owner: User,
    name: str,
    pdf: bytes,
) -> None:
    """Store `pdf` in place of the one of a failed attempt, and commit."""
    stored_file = await store_file(
        session, settings, uploader=owner, name=name, source=BytesIO(pdf)
    )
    await attach_file(
        session, user=owner, storage_id=stored_file.id, visibility=Visibility.OWNER_AND_MANAGERS
    )
    previous_id, quotation.pdf_storage_id = quotation.pdf_storage_id, stored_file.id
    await session.commit()
    if previous_id is not None:
        await delete_file(session, settings, previous_id)
