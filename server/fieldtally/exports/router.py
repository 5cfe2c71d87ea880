from fastapi import APIRouter

from fieldtally.auth.dependencies import AUTHENTICATION_ERRORS, CurrentManager
from fieldtally.core.errors import ErrorCode, declare_errors
from fieldtally.core.resources import AppSettings, DatabaseSession
from fieldtally.exports import schemas, service
from fieldtally.mail.dependencies import DELIVER_MAIL

router = APIRouter(
    tags=["exports"],
    dependencies=[DELIVER_MAIL],
    responses=AUTHENTICATION_ERRORS
    | declare_errors(ErrorCode.EXPORT_TOO_LARGE, ErrorCode.VALIDATION_FAILED),
)


@router.post("/entries/export")
async def export_entries(
    request: schemas.EntryExport,
    manager: CurrentManager,
    session: DatabaseSession,
    settings: AppSettings,
) -> schemas.ExportResult:
    """E-mail the caller a CSV file of the entries that the list returns for these filters."""
    row_count = await service.export_records(session, settings, manager=manager, request=request)
    return schemas.ExportResult(row_count=row_count)


@router.post("/quotations/export")
async def export_quotations(
    request: schemas.QuotationExport,
    manager: CurrentManager,
    session: DatabaseSession,
    settings: AppSettings,
) -> schemas.ExportResult:
    """E-mail the caller a CSV file of the quotations that the list returns for these filters."""
    row_count = await service.export_records(session, settings, manager=manager, request=request)
    return schemas.ExportResult(row_count=row_count)
