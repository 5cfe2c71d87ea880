import asyncio

from sqlalchemy import select

from fieldtally.core.database import create_session_factory, open_engine
from fieldtally.core.settings import Settings
from fieldtally.users.models import User
from seed.context import SeedContext
from seed.entries import seed_entries
from seed.feedback import seed_feedback
from seed.locker import seed_locker
from seed.products import seed_organization, seed_products
from seed.quotations import seed_quotations
from seed.users import seed_users

# Run in this order, in one transaction. Each may read what the earlier ones added.
SEED_FUNCTIONS = [
    seed_users,
    seed_entries,
    seed_organization,
    seed_products,
    seed_feedback,
    seed_quotations,
    seed_locker,
]


async def seed_empty_database(settings: Settings) -> None:
    async with open_engine(settings) as engine, create_session_factory(engine).begin() as session:
        if await session.scalar(select(User.id).limit(1)):
            return
        context = SeedContext(session, settings)
        for seed_feature in SEED_FUNCTIONS:
            await seed_feature(context)
            await session.flush()
    print("Added the demo data.")


if __name__ == "__main__":
    asyncio.run(seed_empty_database(Settings()))
