"""The PDF of a quotation as a response."""

from fastapi import Response
from sqlalchemy.ext.asyncio import AsyncSession

from fieldtally.core.settings import Settings
from fieldtally.core.time import get_local_date
from fieldtally.files.models import StoredFile
from fieldtally.files.responses import build_file_response
from fieldtally.organization.service import get_organization
from fieldtally.pages.responses import PRIVATE_HEADERS
from fieldtally.quotations.models import Quotation
from fieldtally.quotations.pdf import PDF_MIME_TYPE, build_file_name, render_pdf
from fieldtally.quotations.presentation import build_view
from fieldtally.users.models import User


async def build_pdf_response(
    session: AsyncSession, settings: Settings, quotation: Quotation
) -> Response:
    """Return the PDF that a send stored, or else render a preview."""
    if quotation.pdf_storage_id is not None:
        stored_file = await session.get_one(StoredFile, quotation.pdf_storage_id)
        return await build_file_response(settings, stored_file, is_inline=True)

    organization = await get_organization(session)
    view = build_view(quotation, organization, await session.get_one(User, quotation.owner_id))
    await session.commit()
    pdf = await render_pdf(settings, view, organization, day=get_local_date(organization.time_zone))
    disposition = f'inline; filename="{build_file_name(view)}"'
    headers = {**PRIVATE_HEADERS, "Content-Disposition": disposition}
    return Response(pdf, headers=headers, media_type=PDF_MIME_TYPE)
