"""Password hashing, off the event loop."""

import asyncio
from functools import cache

from passlib.context import CryptContext

from fieldtally.core.settings import DatabaseSettings


@cache
def get_crypt_context(rounds: int) -> CryptContext:
    # bcrypt_sha256 hashes the whole password, whereas plain bcrypt reads only 72 bytes.
    return CryptContext(schemes=["bcrypt_sha256"], bcrypt_sha256__rounds=rounds)


async def hash_password(settings: DatabaseSettings, password: str) -> str:
    context = get_crypt_context(settings.password_hash_rounds)
    return await asyncio.to_thread(context.hash, password)


async def verify_password(
    settings: DatabaseSettings, password: str, password_hash: str | None
) -> bool:
    """A null `password_hash` fails, and takes as long as a real one."""
    context = get_crypt_context(settings.password_hash_rounds)
    return await asyncio.to_thread(context.verify, password, password_hash)
