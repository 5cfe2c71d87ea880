"""The pages behind a share link. They are for browsers, so OpenAPI omits them."""

from fastapi import APIRouter, Response, status
from sqlalchemy.ext.asyncio import AsyncSession

from fieldtally.core.resources import AppSettings, DatabaseSession
from fieldtally.files.descriptions import describe_file, format_expiry, get_type_label
from fieldtally.files.links import (
    PAGE_PREFIX,
    ClosedLink,
    ClosureReason,
    record_opening,
    resolve_link,
)
from fieldtally.files.responses import build_file_response, build_thumbnail_response
from fieldtally.files.thumbnails import is_previewable
from fieldtally.organization.service import get_organization
from fieldtally.pages.responses import build_page_response

router = APIRouter(prefix=PAGE_PREFIX, include_in_schema=False)


async def build_closed_page(session: AsyncSession, link: ClosedLink) -> Response:
    organization = await get_organization(session)
    context = {"brand_name": organization.name, "reason": link.reason, "sender": link.sender}
    is_unknown = link.reason is ClosureReason.UNKNOWN
    status_code = status.HTTP_404_NOT_FOUND if is_unknown else status.HTTP_410_GONE
    return build_page_response("files/templates/closed_link.html", context, status_code)


@router.get("/{token}")
async def show_shared_file(token: str, session: DatabaseSession) -> Response:
    """Changes nothing, because mail scanners fetch links before the recipient does."""
    link = await resolve_link(session, token)
    if isinstance(link, ClosedLink):
        return await build_closed_page(session, link)
    organization = await get_organization(session)
    context = {
        "brand_name": organization.name,
        "token": token,
        "share": link.share,
        "sender": link.sender,
        "file": link.stored_file,
        "is_previewable": is_previewable(link.stored_file),
        "type_label": get_type_label(link.stored_file),
        "description": describe_file(link.stored_file),
        "expiry": format_expiry(link.share.expires_at, organization.time_zone),
    }
    return build_page_response("files/templates/shared_file.html", context)


@router.get("/{token}/file")
async def download_shared_file(
    token: str, session: DatabaseSession, settings: AppSettings, inline: bool = False
) -> Response:
    link = await resolve_link(session, token)
    if isinstance(link, ClosedLink):
        return await build_closed_page(session, link)
    await record_opening(session, link.share)
    is_inline = inline and is_previewable(link.stored_file)
    return await build_file_response(settings, link.stored_file, is_inline=is_inline)


@router.get("/{token}/thumbnail")
async def download_shared_thumbnail(
    token: str, session: DatabaseSession, settings: AppSettings
) -> Response:
    link = await resolve_link(session, token)
    if isinstance(link, ClosedLink):
        return await build_closed_page(session, link)
    return await build_thumbnail_response(settings, link.stored_file)
