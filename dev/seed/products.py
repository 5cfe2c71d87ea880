from decimal import Decimal

from fieldtally.organization.schemas import OrganizationWrite
from fieldtally.organization.service import update_organization
from fieldtally.products.models import Product
from seed.context import SeedContext

ORGANIZATION = OrganizationWrite(
    name="Clearwater Systems",
    address="240 Harbor Road\nPortland, ME 04101",
    tax_number="EIN 12-3456789",
    currency="USD",
    time_zone="America/New_York",
    default_tax_pct=Decimal(8),
    default_terms="Payment is due within 30 days of the invoice. Delivery takes 10 working days.",
)

# SKU, name and unit price.
PRODUCTS = [
    ("WS-20", "Water softener WS-20", "780.00"),
    ("WS-40", "Water softener WS-40", "1200.00"),
    ("WS-80", "Twin-tank softener WS-80", "2650.00"),
    ("RO-300", "Reverse osmosis unit RO-300", "1890.00"),
    ("RO-900", "Reverse osmosis unit RO-900", "4350.00"),
    ("UV-12", "UV steriliser UV-12", "465.00"),
    ("BP-200", "Booster pump BP-200", "315.00"),
    ("DP-05", "Dosing pump DP-05", "248.50"),
    ("CD-10", "Countertop water dispenser", "540.00"),
    ("CD-30", "Sparkling water dispenser", "1475.00"),
    ("BF-01", "Bottle filling station", "1320.00"),
    ("FC-05", "Sediment cartridge, 5 micron", "12.90"),
    ("FC-CB", "Carbon block cartridge", "24.50"),
    ("FC-ES", "Espresso machine filter", "89.00"),
    ("MB-300", "Replacement membrane", "172.00"),
    ("SL-25", "Softener salt, 25 kg", "14.75"),
    ("TK-200", "Storage tank, 200 litres", "395.00"),
    ("SV-INST", "Installation", "350.00"),
    ("SV-YEAR", "Annual service", "600.00"),
    ("SV-TEST", "Water quality test", "95.00"),
]
DISCONTINUED_PRODUCTS = [("WS-10", "Water softener WS-10", "590.00")]


async def seed_organization(context: SeedContext) -> None:
    await update_organization(context.session, values=ORGANIZATION)


async def seed_products(context: SeedContext) -> None:
    context.session.add_all(
        Product(
            sku=sku,
            name=name,
            unit_price=Decimal(unit_price),
            currency=ORGANIZATION.currency,
            active=is_active,
        )
        for rows, is_active in [(PRODUCTS, True), (DISCONTINUED_PRODUCTS, False)]
        for sku, name, unit_price in rows
    )
