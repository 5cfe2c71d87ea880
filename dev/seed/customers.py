"""The customers that the demo records of every feature refer to."""

from typing import NamedTuple

from fieldtally.users.models import User
from seed.context import SeedContext

CUSTOMERS_PER_MEMBER = 12
MEMBER_OFFSET = 3


class Customer(NamedTuple):
    contact_name: str
    company: str

    @property
    def email(self) -> str:
        first_name = self.contact_name.split()[0]
        return f"{first_name}@{self.company.split()[0]}.example".lower()


CUSTOMERS = [
    Customer("Dana Whitfield", "Harbour Foods"),
    Customer("Marcus Bell", "Northgate Logistics"),
    Customer("Aisha Rahman", "Cedar Health Clinics"),
    Customer("Luc Moreau", "Maison Café Lumière"),
    Customer("Fiona Grant", "Alder & Finch Hotels"),
    Customer("Victor Adeyemi", "Brightwell Schools Trust"),
    Customer("Sofia Marino", "Marino Bakeries"),
    Customer("Owen Pritchard", "Redstone Construction"),
    Customer("Mei Tanaka", "Lantern Workspaces"),
    Customer("Callum Reid", "Summit Leisure Centres"),
    Customer("Nadia Petrova", "Orchard Care Homes"),
    Customer("Henry Ashworth", "Ashworth Garden Centres"),
    Customer("Imogen Clarke", "Fernhill Dental Group"),
    Customer("Ravi Menon", "Meridian Pharmacies"),
    Customer("Bethan Hughes", "Copperfield Brewery"),
    Customer("Jonas Lindqvist", "Nordvik Furniture"),
    Customer("Carla Mendes", "Riverside Veterinary"),
    Customer("Patrick Doyle", "Kestrel Motors"),
    Customer("Yasmin Farouk", "Juniper Grocers"),
    Customer("George Tilley", "Millbrook Dairy"),
    Customer("Anna Nowak", "Beacon Print Works"),
    Customer("Ian Sutherland", "Granite Self Storage"),
    Customer("Tessa Moyo", "Willow Nurseries"),
    Customer("Felix Hartmann", "Atlas Packaging"),
    Customer("Rosa Delgado", "Saffron Kitchens"),
    Customer("Neil Chambers", "Parkway Cinemas"),
    Customer("Leah Goldberg", "Foxglove Florists"),
    Customer("Kwame Boateng", "Ironbridge Engineering"),
    Customer("Molly Fraser", "Seaview Holiday Parks"),
    Customer("Arjun Kapoor", "Crescent Wholesale"),
]


def choose_customer(context: SeedContext, member: User) -> Customer:
    """Each member keeps returning to the same customers."""
    first_index = (context.members.index(member) - 1) * MEMBER_OFFSET
    index = first_index + context.random.randrange(CUSTOMERS_PER_MEMBER)
    return CUSTOMERS[index % len(CUSTOMERS)]
