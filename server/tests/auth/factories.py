from fieldtally.auth.sessions import start_session
from fieldtally.auth.tokens import create_access_token
from tests.users.factories import PASSWORD


async def issue_access_token(resources, user, **options):
    """Start a session for `user` without a password."""
    async with resources.session_factory.begin() as session:
        auth_session = await start_session(session, user_id=user.id)
    return create_access_token(resources.settings, auth_session, **options)


def build_headers(access_token):
    return {"Authorization": f"Bearer {access_token}"}


async def sign_in(client, email="sam@team.example", password=PASSWORD):
    return await client.post("/auth/login", json={"email": email, "password": password})
