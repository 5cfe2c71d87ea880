from fastapi import APIRouter, Request

from fieldtally.auth.dependencies import AUTHENTICATION_ERRORS, CurrentManager, CurrentUser
from fieldtally.core.resources import AppSettings, DatabaseSession
from fieldtally.files.uploads import UPLOAD_ERRORS, UPLOAD_REQUEST_BODY, open_upload
from fieldtally.organization import logo, regions, schemas, service

router = APIRouter(prefix="/organization", tags=["organization"], responses=AUTHENTICATION_ERRORS)


@router.get("")
async def get_organization(_user: CurrentUser, session: DatabaseSession) -> schemas.Organization:
    return schemas.Organization.model_validate(await service.get_organization(session))


@router.put("")
async def update_organization(
    values: schemas.OrganizationWrite, _manager: CurrentManager, session: DatabaseSession
) -> schemas.Organization:
    organization = await service.update_organization(session, values=values)
    return schemas.Organization.model_validate(organization)


@router.post(
    "/logo",
    responses=UPLOAD_ERRORS,
    openapi_extra={"requestBody": UPLOAD_REQUEST_BODY},
)
async def upload_logo(
    request: Request, manager: CurrentManager, session: DatabaseSession, settings: AppSettings
) -> schemas.Organization:
    """Replace the logo with a PNG or JPEG image of up to 10 MB."""
    async with open_upload(request, session, max_bytes=logo.MAX_LOGO_BYTES) as upload:
        organization = await logo.upload_logo(
            session, settings, manager=manager, source=upload.file
        )
    return schemas.Organization.model_validate(organization)


@router.delete("/logo")
async def delete_logo(
    _manager: CurrentManager, session: DatabaseSession, settings: AppSettings
) -> schemas.Organization:
    organization = await logo.replace_logo(session, settings, storage_id=None)
    return schemas.Organization.model_validate(organization)


@router.get("/options")
async def list_regional_options(_user: CurrentUser) -> schemas.RegionalOptions:
    """List the currencies in use today and the time zones of every country."""
    return regions.list_regional_options()
