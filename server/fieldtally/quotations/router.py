from typing import Annotated

from fastapi import APIRouter, Query, Response, status

from fieldtally.auth.dependencies import AUTHENTICATION_ERRORS, CurrentUser
from fieldtally.core.errors import ErrorCode, declare_errors
from fieldtally.core.parameters import PathId
from fieldtally.core.resources import AppSettings, DatabaseSession
from fieldtally.files.responses import FILE_RESPONSES
from fieldtally.quotations import duplication, outcomes, schemas, sending, service
from fieldtally.quotations.downloads import build_pdf_response

router = APIRouter(prefix="/quotations", tags=["quotations"], responses=AUTHENTICATION_ERRORS)

DRAFT_ERRORS = (ErrorCode.NOT_FOUND, ErrorCode.NOT_DRAFT, ErrorCode.SEND_IN_PROGRESS)
DELIVERY_ERRORS = (
    ErrorCode.NOT_FOUND,
    ErrorCode.SEND_IN_PROGRESS,
    ErrorCode.WITHDRAWN,
    ErrorCode.MAIL_FAILED,
    ErrorCode.UNAVAILABLE,
    ErrorCode.STORAGE_UNAVAILABLE,
)


@router.get("")
async def list_quotations(
    query: Annotated[schemas.QuotationQuery, Query()], user: CurrentUser, session: DatabaseSession
) -> schemas.QuotationPage:
    """List quotations, newest first. The order and the period use `sentAt`, or else `createdAt`.

    The search covers the number, the customer and the items.
    """
    page = await service.list_quotations(session, user=user, query=query)
    return schemas.QuotationPage.model_validate(page)


@router.get("/{id}", responses=declare_errors(ErrorCode.NOT_FOUND))
async def get_quotation(
    quotation_id: PathId, user: CurrentUser, session: DatabaseSession
) -> schemas.Quotation:
    quotation = await service.get_quotation(session, user=user, quotation_id=quotation_id)
    return schemas.Quotation.model_validate(quotation)


@router.put(
    "/{id}", responses=declare_errors(*DRAFT_ERRORS, ErrorCode.STALE_REVISION, ErrorCode.DELETED)
)
async def save_quotation(
    quotation_id: PathId,
    values: schemas.QuotationWrite,
    user: CurrentUser,
    session: DatabaseSession,
) -> schemas.Quotation:
    """Create or replace a draft. Idempotent; the stored `revision` cannot take other content."""
    draft = await service.save_draft(session, user=user, quotation_id=quotation_id, values=values)
    return schemas.Quotation.model_validate(draft)


@router.delete(
    "/{id}", status_code=status.HTTP_204_NO_CONTENT, responses=declare_errors(*DRAFT_ERRORS)
)
async def delete_quotation(
    quotation_id: PathId, user: CurrentUser, session: DatabaseSession
) -> None:
    """Delete a draft. Idempotent; an unknown id is also recorded as deleted."""
    await service.delete_draft(session, user=user, quotation_id=quotation_id)


@router.get("/{id}/pdf", response_class=Response, responses=FILE_RESPONSES)
async def get_quotation_pdf(
    quotation_id: PathId, user: CurrentUser, session: DatabaseSession, settings: AppSettings
) -> Response:
    """Return the PDF that was sent, or the preview of a draft."""
    quotation = await service.get_quotation(session, user=user, quotation_id=quotation_id)
    return await build_pdf_response(session, settings, quotation)


@router.post("/{id}/send", responses=declare_errors(*DELIVERY_ERRORS, ErrorCode.STALE_REVISION))
async def send_quotation(
    quotation_id: PathId,
    values: schemas.QuotationSend,
    user: CurrentUser,
    session: DatabaseSession,
    settings: AppSettings,
) -> schemas.Quotation:
    """Number and mail a draft, or retry a failed quotation. A sent one is returned unchanged."""
    quotation = await sending.send_quotation(
        session, settings, user=user, quotation_id=quotation_id, values=values
    )
    return schemas.Quotation.model_validate(quotation)


@router.post("/{id}/resend", responses=declare_errors(*DELIVERY_ERRORS, ErrorCode.NOT_SENT))
async def resend_quotation(
    quotation_id: PathId,
    values: schemas.QuotationResend,
    user: CurrentUser,
    session: DatabaseSession,
    settings: AppSettings,
) -> schemas.Quotation:
    """Mail the stored PDF again. A corrected address closes the links sent to the previous one."""
    quotation = await sending.resend_quotation(
        session, settings, user=user, quotation_id=quotation_id, values=values
    )
    return schemas.Quotation.model_validate(quotation)


@router.post(
    "/{id}/duplicate",
    status_code=status.HTTP_201_CREATED,
    responses=declare_errors(ErrorCode.NOT_FOUND, ErrorCode.DELETED),
)
async def duplicate_quotation(
    quotation_id: PathId,
    values: schemas.QuotationDuplicate,
    user: CurrentUser,
    session: DatabaseSession,
) -> schemas.DuplicatedQuotation:
    """Copy a quotation into a draft of the caller, at current prices and with a new validity."""
    draft, repricing = await duplication.duplicate_quotation(
        session, user=user, original_id=quotation_id, draft_id=values.id
    )
    return schemas.DuplicatedQuotation(
        **dict(schemas.Quotation.model_validate(draft)),
        price_changes=repricing.price_changes,
        unavailable_item_indexes=repricing.unavailable_item_indexes,
    )


@router.put(
    "/{id}/outcome",
    responses=declare_errors(ErrorCode.NOT_FOUND, ErrorCode.NOT_SENT, ErrorCode.WITHDRAWN),
)
async def record_quotation_outcome(
    quotation_id: PathId, values: schemas.OutcomeWrite, user: CurrentUser, session: DatabaseSession
) -> schemas.Quotation:
    """Record or correct the customer's decision; `awaiting` clears it. Idempotent."""
    quotation = await outcomes.record_outcome(
        session, user=user, quotation_id=quotation_id, values=values
    )
    return schemas.Quotation.model_validate(quotation)


@router.post(
    "/{id}/withdraw",
    responses=declare_errors(ErrorCode.NOT_FOUND, ErrorCode.NOT_SENT, ErrorCode.SEND_IN_PROGRESS),
)
async def withdraw_quotation(
    quotation_id: PathId,
    values: schemas.QuotationWithdrawal,
    user: CurrentUser,
    session: DatabaseSession,
) -> schemas.Quotation:
    """Withdraw a sent or failed quotation for good, which closes its links. Idempotent."""
    quotation = await outcomes.withdraw_quotation(
        session, user=user, quotation_id=quotation_id, note=values.note
    )
    return schemas.Quotation.model_validate(quotation)
