"""What becomes of a sent quotation. Every change is made under the quotation's lock."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldtally.core.errors import ApiError, ErrorCode
from fieldtally.core.resources import Resources
from fieldtally.core.settings import Settings
from fieldtally.quotations.mails import enqueue_decision_notices
from fieldtally.quotations.models import (
    UNDECIDED_OUTCOMES,
    Quotation,
    QuotationOutcome,
    QuotationStatus,
)
from fieldtally.quotations.schemas import Acceptance, Decline, OutcomeWrite
from fieldtally.quotations.service import (
    build_overdue_condition,
    lock_quotation,
    publish_change,
    require_no_lease,
    require_sent,
)
from fieldtally.quotations.values import QuotationEventType
from fieldtally.sync.service import lock_record
from fieldtally.users.models import User

DECIDED_OUTCOMES = (QuotationOutcome.ACCEPTED, QuotationOutcome.DECLINED)


def store_expiry(quotation: Quotation) -> None:
    """Write an expiry that is due, so that it precedes whatever is added to the history next."""
    if quotation.outcome is not quotation.stored_outcome:
        quotation.stored_outcome = QuotationOutcome.EXPIRED
        quotation.add_event(QuotationEventType.EXPIRED, at=quotation.expires_at)


def has_been_opened(quotation: Quotation) -> bool:
    return any(event.type is QuotationEventType.OPENED for event in quotation.history)


async def record_opening(session: AsyncSession, quotation: Quotation) -> None:
    """Record the first request for the PDF from the customer's page."""
    if has_been_opened(quotation):
        return
    # The use of a link proves a delivery that SMTP may have left unconfirmed.
    quotation.mark_sent()
    store_expiry(quotation)
    if quotation.stored_outcome is QuotationOutcome.AWAITING:
        quotation.stored_outcome = QuotationOutcome.OPENED
    quotation.add_event(QuotationEventType.OPENED)
    await publish_change(session, quotation)


async def record_decision(
    session: AsyncSession, settings: Settings, quotation: Quotation, decision: Acceptance | Decline
) -> None:
    """Apply the customer's `decision`, unless the quotation no longer takes one."""
    if not quotation.takes_decision:
        return
    quotation.mark_sent()
    if isinstance(decision, Acceptance):
        quotation.stored_outcome = QuotationOutcome.ACCEPTED
        quotation.add_event(QuotationEventType.ACCEPTED, signer_name=decision.name)
    else:
        quotation.stored_outcome = QuotationOutcome.DECLINED
        quotation.add_event(QuotationEventType.DECLINED, note=decision.reason or None)
    await publish_change(session, quotation)
    await enqueue_decision_notices(session, settings, quotation)


async def record_outcome(
    session: AsyncSession, *, user: User, quotation_id: UUID, values: OutcomeWrite
) -> Quotation:
    """Record, correct or clear a decision. A request that changes nothing adds no event."""
    quotation = await lock_quotation(session, user=user, quotation_id=quotation_id)
    require_sent(quotation)
    outcome = QuotationOutcome(values.outcome)
    if outcome in DECIDED_OUTCOMES and outcome is not quotation.outcome:
        store_expiry(quotation)
        event_type = QuotationEventType(outcome)
    elif outcome is QuotationOutcome.AWAITING and quotation.outcome in DECIDED_OUTCOMES:
        outcome = get_undecided_outcome(quotation)
        event_type = QuotationEventType.REOPENED
    else:
        return quotation

    quotation.stored_outcome = outcome
    quotation.add_event(event_type, recorded_by=user.name, note=values.note or None)
    await publish_change(session, quotation)
    return quotation


def get_undecided_outcome(quotation: Quotation) -> QuotationOutcome:
    if quotation.has_expired:
        return QuotationOutcome.EXPIRED
    return QuotationOutcome.OPENED if has_been_opened(quotation) else QuotationOutcome.AWAITING


async def withdraw_quotation(
    session: AsyncSession, *, user: User, quotation_id: UUID, note: str | None
) -> Quotation:
    """A failed quotation can be withdrawn too, because its message may have arrived."""
    quotation = await lock_quotation(session, user=user, quotation_id=quotation_id)
    require_no_lease(quotation)
    if quotation.status is QuotationStatus.DRAFT:
        message = f"Quotation {quotation_id} is a draft; delete it instead."
        raise ApiError(ErrorCode.NOT_SENT, message)
    if not quotation.is_withdrawn:
        store_expiry(quotation)
        quotation.stored_outcome = QuotationOutcome.WITHDRAWN
        quotation.add_event(QuotationEventType.WITHDRAWN, recorded_by=user.name, note=note or None)
        await publish_change(session, quotation)
    return quotation


async def expire_quotations(resources: Resources) -> None:
    """Add due expiries to the history and announce them. Reads do not depend on this job."""
    async with resources.session_factory() as session:
        quotation_ids = await session.scalars(select(Quotation.id).where(build_overdue_condition()))
        for quotation_id in quotation_ids.all():
            quotation = await lock_record(session, Quotation, quotation_id)
            if quotation is not None and quotation.stored_outcome in UNDECIDED_OUTCOMES:
                store_expiry(quotation)
                await publish_change(session, quotation)
            await session.commit()
