from fastapi import APIRouter

from fieldtally.auth.dependencies import AUTHENTICATION_ERRORS, CurrentManager, CurrentUser
from fieldtally.core.resources import DatabaseSession
from fieldtally.organization import regions, schemas, service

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


@router.get("/options")
async def list_regional_options(_manager: CurrentManager) -> schemas.RegionalOptions:
    """List the currencies in use today and the time zones of every country."""
    return regions.list_regional_options()
