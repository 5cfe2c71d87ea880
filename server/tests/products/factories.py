from decimal import Decimal
from uuid import uuid4

from fieldtally.products.models import Product
from tests.support.database import insert_record


async def create_product(session, **overrides):
    values = {
        "name": "Bilge pump",
        "sku": uuid4().hex[:8],
        "unit_price": Decimal("100.00"),
        "currency": "USD",
    }
    return await insert_record(session, Product(**values | overrides))


def build_product_body(**overrides):
    return {"name": "Bolt", "sku": "B1", "unitPrice": "12.50", "currency": "USD"} | overrides
