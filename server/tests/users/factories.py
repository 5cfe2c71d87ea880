from uuid import uuid4

from fieldtally.auth.passwords import get_crypt_context
from fieldtally.users.models import Role, User
from tests.support.database import insert_record

PASSWORD = "correct horse battery"
PASSWORD_HASH_ROUNDS = 4
PASSWORD_HASH = get_crypt_context(PASSWORD_HASH_ROUNDS).hash(PASSWORD)


async def create_user(session, **overrides):
    values = {
        "name": "Test User",
        "email": f"{uuid4().hex}@team.example",
        "role": Role.SALES,
        "password_hash": PASSWORD_HASH,
    }
    return await insert_record(session, User(**values | overrides))


def build_user_body(**overrides):
    return {"name": "Nina Novak", "email": "nina@team.example", "role": "sales"} | overrides
