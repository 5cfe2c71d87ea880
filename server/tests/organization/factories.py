from fieldtally.organization.models import build_default_organization
from tests.support.database import insert_record


async def create_organization(session, **overrides):
    organization = build_default_organization()
    for field, value in ({"name": "Clearwater Systems"} | overrides).items():
        setattr(organization, field, value)
    return await insert_record(session, organization)


def build_organization_body(**overrides):
    return {"name": "Clearwater Systems", "currency": "EUR", "timeZone": "Europe/Oslo"} | overrides
