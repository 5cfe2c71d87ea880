from sqlalchemy.ext.asyncio import AsyncSession

from fieldtally.core.database import acquire_lock
from fieldtally.events.service import Event, emit_event
from fieldtally.organization.models import (
    ORGANIZATION_ID,
    Organization,
    build_default_organization,
)
from fieldtally.organization.schemas import OrganizationWrite

UPDATE_EVENT = Event(type="organization.updated", id=ORGANIZATION_ID, is_public=True)


async def get_organization(session: AsyncSession) -> Organization:
    """Return the organization, or unsaved defaults until a manager has set it up."""
    return await session.get(Organization, ORGANIZATION_ID) or build_default_organization()


async def prepare_update(session: AsyncSession) -> Organization:
    """Return the locked organization, whose changes the commit saves and announces."""
    await acquire_lock(session, "organization")
    organization = await get_organization(session)
    session.add(organization)
    await emit_event(session, UPDATE_EVENT)
    return organization


async def update_organization(session: AsyncSession, *, values: OrganizationWrite) -> Organization:
    organization = await prepare_update(session)
    for field, value in values.model_dump(exclude_unset=True).items():
        setattr(organization, field, value)
    return organization
