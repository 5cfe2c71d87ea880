"""E-mails the records of a filtered list to a manager."""

import asyncio
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldtally.core.errors import ApiError, ErrorCode
from fieldtally.core.pagination import Keyset
from fieldtally.core.settings import Settings
from fieldtally.core.time import get_local_date
from fieldtally.entries import service as entry_service
from fieldtally.entries.models import Entry
from fieldtally.exports.columns import list_entry_columns, list_quotation_columns
from fieldtally.exports.mails import build_export_mail
from fieldtally.exports.schemas import EntryExport, ExportRequest
from fieldtally.exports.spreadsheet import Columns, build_attachment, join_cells
from fieldtally.mail.outbox import enqueue_mail
from fieldtally.organization.service import get_organization
from fieldtally.quotations import service as quotation_service
from fieldtally.quotations.models import Quotation
from fieldtally.users.models import User

MAX_ROW_COUNT = 10_000
# 20 MB in Base64, which is the limit of the large mail providers.
MAX_ATTACHMENT_BYTES = 14 * 1024 * 1024


@dataclass(frozen=True, kw_only=True)
class ExportSource:
    """A list's query, without its search, and the columns to write for it."""

    title: str
    model: type[Entry | Quotation]
    statement: Select[Any]
    keyset: Keyset
    columns: Columns


def build_source(manager: User, request: ExportRequest, time_zone: str) -> ExportSource:
    if isinstance(request, EntryExport):
        return ExportSource(
            title="entries",
            model=Entry,
            statement=entry_service.select_entries(manager, request),
            keyset=entry_service.NEWEST_FIRST,
            columns=list_entry_columns(time_zone),
        )
    return ExportSource(
        title="quotations",
        model=Quotation,
        statement=quotation_service.select_quotations(manager, request),
        keyset=quotation_service.NEWEST_FIRST,
        columns=list_quotation_columns(time_zone),
    )


async def fetch_lines(
    session: AsyncSession, source: ExportSource, search_text: str
) -> Sequence[str]:
    """Return the CSV line of each match in the list's order, or refuse more than `MAX_ROW_COUNT`.

    The limit applies before the sort, so the scan of an oversized set ends early.
    """
    keyset = source.keyset
    matches = (
        source.statement.with_only_columns(
            join_cells(source.columns), keyset.column, keyset.id_column
        )
        .join_from(source.model, User, User.id == source.model.owner_id)
        .where(source.model.build_match_condition(search_text))
        .limit(MAX_ROW_COUNT + 1)
        .subquery()
    )
    line, position, record_id = matches.c
    statement = select(line).order_by(*keyset.build_ordering(position, record_id))
    # Executing on the connection skips the ORM's processing of each row.
    connection = await session.connection()
    lines = (await connection.scalars(statement)).all()
    if len(lines) > MAX_ROW_COUNT:
        message = f"The filters match more than {MAX_ROW_COUNT} rows; narrow them."
        raise ApiError(ErrorCode.EXPORT_TOO_LARGE, message)
    return lines


async def export_records(
    session: AsyncSession, settings: Settings, *, manager: User, request: ExportRequest
) -> int:
    """Enqueue the e-mail and return the number of rows in its file."""
    time_zone = request.time_zone or (await get_organization(session)).time_zone
    source = build_source(manager, request, time_zone)
    lines = await fetch_lines(session, source, request.search_text)
    owner = await session.get(User, request.owner_id) if request.owner_id else None
    # Releases the connection while the file is written.
    await session.commit()

    file_stem = f"fieldtally-{source.title}-{get_local_date(time_zone)}"
    attachment = await asyncio.to_thread(build_attachment, file_stem, source.columns, lines)
    if len(attachment.content) > MAX_ATTACHMENT_BYTES:
        message = f"The zipped file exceeds {MAX_ATTACHMENT_BYTES} bytes; narrow the filters."
        raise ApiError(ErrorCode.EXPORT_TOO_LARGE, message)

    mail = build_export_mail(
        manager=manager,
        title=source.title,
        request=request,
        time_zone=time_zone,
        owner=owner,
        attachment=attachment,
        row_count=len(lines),
    )
    await enqueue_mail(session, settings, mail)
    return len(lines)
