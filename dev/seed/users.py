import json
from datetime import timedelta
from pathlib import Path

from fieldtally.auth.passwords import hash_password
from fieldtally.users.models import Role, User
from seed.context import SeedContext

LOGINS = json.loads(Path(__file__).with_name("logins.json").read_text())

# Name, role, region, last location, and its age in minutes.
MEMBERS = [
    ("Maya Chen", Role.MANAGER, "Head office", (43.6591, -70.2568), 25),
    ("Sam Rivera", Role.SALES, "Boston", (42.3601, -71.0589), 8),
    ("Priya Nair", Role.SALES, "Connecticut", (41.7658, -72.6734), 14),
    ("Tom Okafor", Role.SALES, "Vermont", (44.4759, -73.2121), 41),
    ("Elena Kowalska", Role.SALES, "Hudson Valley", (42.6526, -73.7562), 95),
    ("Daniel Osei", Role.SALES, "Maine", (44.8016, -68.7712), 190),
    ("Chloé Martin", Role.SALES, "Cape Cod", (41.6525, -70.2881), 3),
    ("Omar Haddad", Role.SALES, "New Hampshire", (43.6406, -72.2520), 2900),
    ("Hannah Brooks", Role.MANAGER, "Rhode Island", None, 0),
]


def build_member(context: SeedContext, name: str, role: Role, region: str) -> User:
    return User(
        name=name,
        email=f"{name.split()[-1].lower()}@fieldtally.example",
        role=role,
        region=region,
        created_at=context.choose_instant(context.random.randint(100, 400)),
    )


async def seed_users(context: SeedContext) -> None:
    password_hash = await hash_password(context.settings, LOGINS["password"])
    for name, role, region, location, age_minutes in MEMBERS:
        member = build_member(context, name, role, region)
        member.password_hash = password_hash
        if location:
            member.latitude, member.longitude = location
            member.located_at = context.now - timedelta(minutes=age_minutes)
        context.members.append(member)
    context.members[0].email = LOGINS["managerEmail"]
    context.members[1].email = LOGINS["salespersonEmail"]

    invited_member = build_member(context, "Leo Fischer", Role.SALES, "Long Island")
    invited_member.created_at = context.choose_instant(1)
    inactive_member = build_member(context, "Grace Whitlock", Role.SALES, "New Jersey")
    inactive_member.password_hash = password_hash
    inactive_member.active = False
    context.session.add_all([*context.members, invited_member, inactive_member])
