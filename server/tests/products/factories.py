from decimal import Decimal
from io import BytesIO
from uuid import uuid4

from openpyxl import Workbook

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


def build_workbook(rows, number_formats=None):
    """Return an XLSX file. `number_formats` is keyed by cell, such as `B2`."""
    workbook = Workbook()
    for row in rows:
        workbook.active.append(row)
    for cell_name, number_format in (number_formats or {}).items():
        workbook.active[cell_name].number_format = number_format
    return save_workbook(workbook)


def save_workbook(workbook):
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()
