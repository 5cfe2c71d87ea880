from subprocess import PIPE

from tests.auth.factories import sign_in
from tests.support.servers import run_module
from tests.users.factories import PASSWORD


async def run_create_manager(environment, email, password):
    """Return the exit status and the standard error."""
    arguments = ["create-manager", "--email", email, "--name", "Ann Lee", "--password-stdin"]
    async with run_module(
        environment, "fieldtally.cli", *arguments, stdin=PIPE, stderr=PIPE
    ) as process:
        _, error_output = await process.communicate(f"{password}\n".encode())
        return process.returncode, error_output.decode().strip()


async def test_created_manager_signs_in(environment, anonymous_client):
    await run_create_manager(environment, "Ann@Team.example", PASSWORD)

    response = await sign_in(anonymous_client, "ann@team.example")
    assert response.json()["user"]["role"] == "manager"


async def test_address_in_use_is_reported(environment, salesperson):
    result = await run_create_manager(environment, salesperson.email, PASSWORD)

    assert result == (1, "Error: A user with the address sam@team.example already exists.")


async def test_short_password_is_reported(environment):
    result = await run_create_manager(environment, "ann@team.example", "short")

    assert result == (1, "Error: password: String should have at least 10 characters")
