"""The page on which a customer reads a quotation and decides, without signing in.

Mail scanners fetch every link in a message, so a GET of the page changes nothing.
"""

from base64 import b64encode
from typing import Annotated, Literal

from fastapi import APIRouter, Form, Response, status
from fastapi.responses import RedirectResponse
from pydantic import ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from fieldtally.core.resources import AppSettings, DatabaseSession
from fieldtally.core.settings import Settings
from fieldtally.files.storage import read_content
from fieldtally.mail.dependencies import DELIVER_MAIL
from fieldtally.organization.service import get_organization
from fieldtally.pages.responses import PRIVATE_HEADERS, build_page_response
from fieldtally.quotations import outcomes
from fieldtally.quotations.downloads import build_pdf_response
from fieldtally.quotations.links import PAGE_PREFIX, lock_linked_quotation
from fieldtally.quotations.models import Quotation, QuotationOutcome
from fieldtally.quotations.presentation import build_view
from fieldtally.quotations.schemas import MAX_NOTE_LENGTH, Acceptance, Decline
from fieldtally.users.models import User

router = APIRouter(prefix=PAGE_PREFIX, include_in_schema=False)

FormText = Annotated[str, Form()]


@router.get("/{token}")
async def get_quotation_page(
    token: str, session: DatabaseSession, settings: AppSettings
) -> Response:
    quotation = await lock_linked_quotation(session, token)
    if quotation is None or quotation.is_withdrawn:
        return await build_closed_page(session, quotation)
    return await build_quotation_page(session, settings, quotation, token)


@router.get("/{token}/pdf")
async def download_quotation_pdf(
    token: str, session: DatabaseSession, settings: AppSettings
) -> Response:
    quotation = await lock_linked_quotation(session, token)
    if quotation is None or quotation.is_withdrawn:
        return await build_closed_page(session, quotation)
    await outcomes.record_opening(session, quotation)
    return await build_pdf_response(session, settings, quotation)


@router.post("/{token}", dependencies=[DELIVER_MAIL])
async def submit_decision(
    token: str,
    session: DatabaseSession,
    settings: AppSettings,
    decision: Annotated[Literal["accept", "decline"], Form()],
    name: FormText = "",
    reason: FormText = "",
) -> Response:
    """Redirect to the page, which shows the outcome that stands."""
    quotation = await lock_linked_quotation(session, token)
    if quotation is None or quotation.is_withdrawn:
        return await build_closed_page(session, quotation)
    # A browser counts a line break as one character and submits it as two.
    form = {"decision": decision, "name": name, "reason": reason.replace("\r\n", "\n")}
    try:
        values = (Acceptance if decision == "accept" else Decline).model_validate(form)
    except ValidationError:
        return await build_quotation_page(session, settings, quotation, token, invalid_form=form)
    await outcomes.record_decision(session, settings, quotation, values)
    return RedirectResponse(token, status.HTTP_303_SEE_OTHER, PRIVATE_HEADERS)


async def build_quotation_page(
    session: AsyncSession,
    settings: Settings,
    quotation: Quotation,
    token: str,
    invalid_form: dict[str, str] | None = None,
) -> Response:
    organization = await get_organization(session)
    owner = await session.get_one(User, quotation.owner_id)
    await session.commit()
    view = build_view(quotation, organization, owner)
    logo_id = organization.logo_storage_id
    decisions = [event for event in quotation.history if event.type.value == quotation.outcome]
    context = {
        "brand_name": view.seller_name,
        "logo": b64encode(await read_content(settings, logo_id)).decode() if logo_id else None,
        "quotation": view,
        "contact": owner if owner.active else None,
        "token": token,
        "is_open": quotation.takes_decision,
        "outcome": quotation.outcome or QuotationOutcome.EXPIRED,
        "signer_name": decisions[-1].signer_name if decisions else None,
        "form": invalid_form or {"decision": "", "name": "", "reason": ""},
        "max_reason_length": MAX_NOTE_LENGTH,
    }
    status_code = status.HTTP_422_UNPROCESSABLE_CONTENT if invalid_form else status.HTTP_200_OK
    return build_page_response("quotations/templates/page.html", context, status_code)


async def build_closed_page(session: AsyncSession, withdrawn: Quotation | None) -> Response:
    """Build the page of a `withdrawn` quotation, or else of an unknown link."""
    owner = await session.get_one(User, withdrawn.owner_id) if withdrawn else None
    context = {
        "brand_name": (await get_organization(session)).name,
        "number": withdrawn.number if withdrawn else None,
        "contact": owner if owner and owner.active else None,
    }
    status_code = status.HTTP_410_GONE if withdrawn else status.HTTP_404_NOT_FOUND
    return build_page_response("quotations/templates/closed_page.html", context, status_code)
