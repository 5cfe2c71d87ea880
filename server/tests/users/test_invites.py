import pytest

from fieldtally.mail.delivery import deliver_messages
from tests.mail.factories import expire_backoffs
from tests.support.responses import get_error, get_field_errors
from tests.support.smtp import get_code, get_html
from tests.support.sockets import receive_event
from tests.users.factories import build_user_body, create_user


async def invite_member(client):
    """Return the path of the new member."""
    response = await client.post("/users", json=build_user_body())
    assert response.status_code == 201
    return f"/users/{response.json()['id']}"


async def redeem_invite(client, message, email="nina@team.example"):
    body = {"email": email, "code": get_code(message), "password": "a long new password"}
    return await client.post("/auth/reset/confirm", json=body)


async def get_invite_status(client, path):
    return (await client.get(path)).json()["inviteStatus"]


async def test_new_member_is_invited(manager_client):
    response = await manager_client.post("/users", json=build_user_body())

    assert response.json()["inviteStatus"] == "invited"


async def test_invite_replies_go_to_the_manager(manager_client, inbox):
    await invite_member(manager_client)

    [message] = inbox.list_messages("nina@team.example")
    assert message["Reply-To"] == "Maya Okafor <maya@team.example>"


async def test_invite_links_to_the_app(manager_client, inbox):
    await invite_member(manager_client)

    assert 'href="https://fieldtally.example/install"' in get_html(inbox.messages[0])


async def test_invite_code_signs_the_member_in(manager_client, anonymous_client, inbox):
    await invite_member(manager_client)

    response = await redeem_invite(anonymous_client, inbox.messages[0])

    assert response.json()["user"]["inviteStatus"] == "joined"


async def test_address_in_use_is_refused_whatever_its_case(manager_client, salesperson):
    response = await manager_client.post("/users", json=build_user_body(email="SAM@team.example"))

    assert get_field_errors(response) == {"email": "duplicate"}


async def test_invite_shows_as_failed_while_smtp_is_down(manager_client, inbox):
    inbox.is_down = True

    path = await invite_member(manager_client)

    assert await get_invite_status(manager_client, path) == "invite_failed"


async def test_failed_invite_recovers_with_smtp(manager_client, inbox, resources, session):
    inbox.is_down = True
    path = await invite_member(manager_client)
    inbox.is_down = False

    await expire_backoffs(session)
    await deliver_messages(resources)

    assert await get_invite_status(manager_client, path) == "invited"


async def test_refused_invite_notifies_managers(manager_client, manager, inbox, open_socket):
    socket = await open_socket(manager)
    inbox.refused_addresses.add("nina@team.example")

    await invite_member(manager_client)

    assert (await receive_event(socket))["type"] == "user.created"
    assert (await receive_event(socket))["type"] == "user.updated"


async def test_resend_cancels_the_undelivered_invite(manager_client, inbox, resources, session):
    inbox.is_down = True
    path = await invite_member(manager_client)
    inbox.is_down = False

    await manager_client.post(f"{path}/invite")
    await expire_backoffs(session)
    await deliver_messages(resources)

    assert len(inbox.messages) == 1


async def test_resend_revokes_the_earlier_code(manager_client, anonymous_client, inbox):
    path = await invite_member(manager_client)

    await manager_client.post(f"{path}/invite")

    response = await redeem_invite(anonymous_client, inbox.messages[0])
    assert get_error(response) == (400, "invalid_code")


async def test_resend_to_a_joined_member_is_refused(manager_client, salesperson):
    response = await manager_client.post(f"/users/{salesperson.id}/invite")

    assert get_error(response) == (409, "already_joined")


async def test_resend_to_an_inactive_member_is_refused(manager_client, session):
    user = await create_user(session, active=False, password_hash=None)

    response = await manager_client.post(f"/users/{user.id}/invite")

    assert get_field_errors(response) == {"active": "invalid"}


@pytest.mark.parametrize("changes", [{"email": "novak@team.example"}, {"active": False}])
async def test_change_revokes_the_invite_code(manager_client, anonymous_client, inbox, changes):
    path = await invite_member(manager_client)

    user = (await manager_client.patch(path, json=changes)).json()

    response = await redeem_invite(anonymous_client, inbox.messages[0], user["email"])
    assert get_error(response) == (400, "invalid_code")


async def test_corrected_address_receives_a_new_invite(manager_client, anonymous_client, inbox):
    path = await invite_member(manager_client)

    await manager_client.patch(path, json={"email": "novak@team.example"})

    [message] = inbox.list_messages("novak@team.example")
    assert (await redeem_invite(anonymous_client, message, "novak@team.example")).status_code == 200


async def test_reset_request_keeps_the_invite_valid(manager_client, anonymous_client, inbox):
    await invite_member(manager_client)

    await anonymous_client.post("/auth/reset", json={"email": "nina@team.example"})

    assert (await redeem_invite(anonymous_client, inbox.messages[0])).status_code == 200
