"""Decides whether a quotation may be sent or sent again, and gives it its number."""

from datetime import date, timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from fieldtally.core.errors import ApiError, ErrorCode, FieldErrorCode, InvalidFieldsError
from fieldtally.core.schemas import normalize_email
from fieldtally.core.settings import Settings
from fieldtally.core.time import get_day_start, get_local_date
from fieldtally.organization.service import get_organization
from fieldtally.quotations.delivery import deliver_quotation
from fieldtally.quotations.models import Quotation, QuotationStatus
from fieldtally.quotations.numbering import allocate_number
from fieldtally.quotations.schemas import QuotationResend, QuotationSend
from fieldtally.quotations.service import (
    lock_quotation,
    require_no_lease,
    require_not_withdrawn,
    require_sent,
)
from fieldtally.users.models import User


async def send_quotation(
    session: AsyncSession,
    settings: Settings,
    *,
    user: User,
    quotation_id: UUID,
    values: QuotationSend,
) -> Quotation:
    """Send a draft or retry a failed quotation. A sent one is returned unchanged."""
    quotation = await lock_quotation(session, user=user, quotation_id=quotation_id)
    require_not_withdrawn(quotation)
    if values.revision not in (None, quotation.revision):
        message = f"revision {values.revision} is not the stored revision {quotation.revision}."
        raise ApiError(ErrorCode.STALE_REVISION, message)
    if quotation.status is QuotationStatus.SENT:
        return quotation
    require_no_lease(quotation)

    organization = await get_organization(session)
    today = get_local_date(organization.time_zone)
    email = values.customer_email or quotation.customer_email
    quotation.customer_email, valid_until = validate_complete(quotation, email, today)
    quotation.number = quotation.number or await allocate_number(session, today.year)
    quotation.expires_at = get_day_start(valid_until + timedelta(days=1), organization.time_zone)
    quotation.terms = organization.default_terms
    quotation.stored_status = QuotationStatus.FAILED

    await deliver_quotation(session, settings, quotation, user, organization, values)
    return quotation


async def resend_quotation(
    session: AsyncSession,
    settings: Settings,
    *,
    user: User,
    quotation_id: UUID,
    values: QuotationResend,
) -> Quotation:
    """Mail the stored PDF again. A corrected address is stored only if SMTP accepts it."""
    quotation = await lock_quotation(session, user=user, quotation_id=quotation_id)
    require_no_lease(quotation)
    require_sent(quotation)
    organization = await get_organization(session)
    await deliver_quotation(session, settings, quotation, user, organization, values)
    return quotation


def validate_complete(quotation: Quotation, email: str, today: date) -> tuple[str, date]:
    """Check what a draft may lack, and return the normalized `email` and the validity date."""
    values_by_path = {
        "customerName": quotation.customer_name,
        "customerEmail": email,
        "items": quotation.items,
        "validUntil": quotation.valid_until,
    }
    fields = {path: FieldErrorCode.REQUIRED for path, value in values_by_path.items() if not value}
    try:
        email = normalize_email(email)
    except ValueError:
        fields.setdefault("customerEmail", FieldErrorCode.INVALID)
    valid_until = quotation.valid_until or today
    if valid_until < today:
        fields["validUntil"] = FieldErrorCode.OUT_OF_RANGE
    if fields:
        raise InvalidFieldsError(fields)
    return email, valid_until
