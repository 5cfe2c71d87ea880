"""Reads, draft writes, and the guards that the other quotation operations share."""

from typing import Literal
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, or_
from sqlalchemy.ext.asyncio import AsyncSession

from fieldtally.core.errors import ApiError, ErrorCode, NotFoundError
from fieldtally.core.pagination import Keyset, RecordPage, fetch_page
from fieldtally.core.time import get_current_time
from fieldtally.events.service import Event, emit_event
from fieldtally.organization.service import get_organization
from fieldtally.quotations.models import (
    UNDECIDED_OUTCOMES,
    Quotation,
    QuotationOutcome,
    QuotationStatus,
)
from fieldtally.quotations.schemas import QuotationFilters, QuotationQuery, QuotationWrite
from fieldtally.quotations.totals import set_items
from fieldtally.sync.schemas import MAX_REVISION
from fieldtally.sync.service import (
    get_visible,
    lock_owned,
    prepare_delete,
    prepare_put,
    select_filtered,
)
from fieldtally.users.models import User

NEWEST_FIRST = Keyset(Quotation.dated_at, Quotation.id, descending=True)


def build_status_condition(status: QuotationStatus) -> ColumnElement[bool]:
    """A quotation whose send is in progress has not failed, although it is stored so."""
    condition = Quotation.stored_status == status
    if status is not QuotationStatus.FAILED:
        return condition
    lease_expires_at = Quotation.lease_expires_at
    return and_(condition, or_(lease_expires_at.is_(None), lease_expires_at <= get_current_time()))


def build_overdue_condition() -> ColumnElement[bool]:
    """Match the quotations that have expired but are not yet stored as expired."""
    return and_(
        Quotation.stored_outcome.in_(UNDECIDED_OUTCOMES), Quotation.expires_at <= get_current_time()
    )


def build_outcome_condition(outcome: QuotationOutcome) -> ColumnElement[bool]:
    condition = Quotation.stored_outcome == outcome
    if outcome is QuotationOutcome.EXPIRED:
        return or_(condition, build_overdue_condition())
    if outcome in UNDECIDED_OUTCOMES:
        return and_(condition, Quotation.expires_at > get_current_time())
    return condition


def select_quotations(user: User, filters: QuotationFilters) -> Select[Quotation]:
    """Select the visible quotations that pass every filter except the search."""
    statement = select_filtered(Quotation, user, filters, Quotation.dated_at)
    if filters.status is not None:
        statement = statement.where(build_status_condition(filters.status))
    if filters.outcome is not None:
        statement = statement.where(build_outcome_condition(filters.outcome))
    return statement


async def list_quotations(
    session: AsyncSession, *, user: User, query: QuotationQuery
) -> RecordPage[Quotation]:
    return await fetch_page(
        session,
        select_quotations(user, query),
        keyset=NEWEST_FIRST,
        model=Quotation,
        query=query,
    )


async def get_quotation(session: AsyncSession, *, user: User, quotation_id: UUID) -> Quotation:
    return await get_visible(session, Quotation, user=user, record_id=quotation_id)


async def save_draft(
    session: AsyncSession, *, user: User, quotation_id: UUID, values: QuotationWrite
) -> Quotation:
    """Products are not checked, because a queued write may predate a change to the catalog."""
    quotation, is_new = await prepare_put(
        session, Quotation, user=user, record_id=quotation_id, revision=values.revision
    )
    has_new_revision = is_new or session.is_modified(quotation)
    if not is_new:
        require_draft(quotation)
    elif values.currency is None or values.tax_pct is None:
        organization = await get_organization(session)
        quotation.currency, quotation.tax_pct = organization.currency, organization.default_tax_pct
    quotation.currency = values.currency or quotation.currency
    quotation.customer_name, quotation.customer_email = values.customer_name, values.customer_email
    quotation.notes, quotation.valid_until = values.notes, values.valid_until
    tax_pct = quotation.tax_pct if values.tax_pct is None else values.tax_pct
    set_items(quotation, values.items, tax_pct)

    # A revision identifies one content, so that a send can name what the user saw.
    if not has_new_revision:
        if not session.is_modified(quotation):
            return quotation
        if values.revision is not None:
            message = f"revision {values.revision} is already stored with different content."
            raise ApiError(ErrorCode.STALE_REVISION, message)
        quotation.revision = min(quotation.revision + 1, MAX_REVISION)

    session.add(quotation)
    await publish_change(session, quotation, "created" if is_new else "updated")
    return quotation


async def delete_draft(session: AsyncSession, *, user: User, quotation_id: UUID) -> None:
    quotation = await prepare_delete(session, Quotation, user=user, record_id=quotation_id)
    if quotation is not None:
        require_draft(quotation)
        await session.delete(quotation)
        await publish_change(session, quotation, "deleted")


async def lock_quotation(session: AsyncSession, *, user: User, quotation_id: UUID) -> Quotation:
    """Lock an existing quotation that `user` owns."""
    quotation = await lock_owned(session, Quotation, user=user, record_id=quotation_id)
    if quotation is None:
        raise NotFoundError(Quotation.__name__, quotation_id)
    return quotation


def require_no_lease(quotation: Quotation) -> None:
    if quotation.is_sending:
        raise ApiError(ErrorCode.SEND_IN_PROGRESS, f"Quotation {quotation.id} is being sent.")


def require_draft(quotation: Quotation) -> None:
    require_no_lease(quotation)
    if quotation.status is not QuotationStatus.DRAFT:
        message = f"Quotation {quotation.id} has status {quotation.status} and is read-only."
        raise ApiError(ErrorCode.NOT_DRAFT, message)


def require_not_withdrawn(quotation: Quotation) -> None:
    if quotation.is_withdrawn:
        raise ApiError(ErrorCode.WITHDRAWN, f"Quotation {quotation.id} was withdrawn.")


def require_sent(quotation: Quotation) -> None:
    require_not_withdrawn(quotation)
    if quotation.status is not QuotationStatus.SENT:
        message = f"Quotation {quotation.id} has status {quotation.status}; expected sent."
        raise ApiError(ErrorCode.NOT_SENT, message)


async def publish_change(
    session: AsyncSession,
    quotation: Quotation,
    action: Literal["created", "updated", "deleted"] = "updated",
) -> None:
    await session.flush()
    event = Event(type=f"quote.{action}", id=quotation.id, owner_id=quotation.owner_id)
    await emit_event(session, event)
