from tests.auth.factories import sign_in
from tests.support.servers import run_to_completion
from tests.users.factories import PASSWORD


async def run_create_manager(environment, email, password):
    arguments = ["create-manager", "--email", email, "--name", "Ann Lee", "--password-stdin"]
    return await run_to_completion(
        environment, "fieldtally.cli", *arguments, input_text=f"{password}\n"
    )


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
