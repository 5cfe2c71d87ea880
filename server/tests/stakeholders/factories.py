from fieldtally.stakeholders.models import Stakeholder
from tests.support.database import insert_record


async def create_stakeholder(session, name, *products):
    """The address is the lowercase first name at product.example."""
    email = f"{name.split()[0].lower()}@product.example"
    stakeholder = Stakeholder(name=name, email=email, assigned_products=list(products))
    return await insert_record(session, stakeholder)


def build_stakeholder_body(**overrides):
    return {"name": "Ines Duarte", "email": "ines@product.example", "productIds": []} | overrides
