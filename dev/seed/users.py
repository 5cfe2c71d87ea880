import json
from datetime import timedelta
from pathlib import Path

from fieldtally.auth.passwords import hash_password
from fieldtally.users.models import Role, User
from seed.context import SeedContext

LOGINS = json.loads(Path(__file__).with_name("logins.json").read_text())

# Name, role, region, last location, and its age in minutes.
MEMBERS = [
    ("Maya Chen", Role.MANAGER, "Head office", (51.5072, -0.1276), 25),
    ("Sam Rivera", Role.SALES, "London", (51.5450, -0.0553), 8),
    ("Priya Nair", Role.SALES, "West Midlands", (52.4862, -1.8904), 14),
    ("Tom Okafor", Role.SALES, "North West", (53.4808, -2.2426), 41),
    ("Elena Kowalska", Role.SALES, "South West", (51.4545, -2.5879), 95),
    ("Daniel Osei", Role.SALES, "Yorkshire", (53.8008, -1.5491), 190),
    ("Chloé Martin", Role.SALES, "South Coast", (50.9097, -1.4044), 3),
    ("Omar Haddad", Role.SALES, "East of England", (52.2053, 0.1218), 2900),
    ("Hannah Brooks", Role.MANAGER, "East Midlands", None, 0),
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

    invited_member = build_member(context, "Leo Fischer", Role.SALES, "Wales")
    invited_member.created_at = context.choose_instant(1)
    inactive_member = build_member(context, "Grace Whitlock", Role.SALES, "North East")
    inactive_member.password_hash = password_hash
    inactive_member.active = False
    context.session.add_all([*context.members, invited_member, inactive_member])
