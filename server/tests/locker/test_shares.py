from datetime import datetime, timedelta

from sqlalchemy import select

from fieldtally.files.models import ShareLog
from fieldtally.mail.delivery import deliver_messages
from tests.locker.factories import RECIPIENT, create_locker_file, create_share, fetch_share
from tests.mail.factories import expire_backoffs
from tests.organization.factories import create_organization
from tests.support.responses import get_error, get_field_errors, list_item_values
from tests.support.smtp import get_html, get_text
from tests.support.sockets import receive_event


async def list_senders(client, locker_file):
    response = await client.get("/shares", params={"fileId": locker_file["storageId"]})
    return list_item_values(response, "sharedByName")


async def recover_mail(inbox, session, resources):
    inbox.is_down = False
    await expire_backoffs(session)
    await deliver_messages(resources)


async def test_recipient_is_mailed_the_link(share, inbox):
    [message] = inbox.list_messages(RECIPIENT)

    assert share["url"] in get_text(message)


async def test_mail_is_from_the_organization_and_replies_reach_the_sender(
    salesperson_client, locker_file, session, inbox
):
    await create_organization(session, name="Clearwater Systems")

    await create_share(salesperson_client, locker_file)

    [message] = inbox.messages
    assert message["From"] == "Clearwater Systems <no-reply@fieldtally.example>"
    assert message["Reply-To"] == "Sam Rivera <sam@team.example>"


async def test_markup_stays_text_in_the_mail(salesperson_client, inbox):
    locker_file = await create_locker_file(salesperson_client, title="<b>Prices")

    await create_share(salesperson_client, locker_file, message="<i>Hello")

    html = get_html(inbox.messages[0])
    assert "&lt;b&gt;Prices" in html
    assert "&lt;i&gt;Hello" in html


async def test_link_expires_after_seven_days(share):
    lifetime = datetime.fromisoformat(share["expiresAt"]) - datetime.fromisoformat(share["sentAt"])

    assert lifetime == timedelta(days=7)


async def test_token_is_not_stored(share, session):
    token = share["url"].rpartition("/")[2]

    assert await session.scalar(select(ShareLog.token_hash)) not in (
        token.encode(),
        bytes.fromhex(token),
    )


async def test_share_without_a_recipient_mails_nothing(salesperson_client, locker_file, inbox):
    share = await create_share(salesperson_client, locker_file, recipientEmail=None)

    assert (share["mailStatus"], inbox.messages) == (None, [])


async def test_invalid_recipient_is_refused(salesperson_client, locker_file):
    path = f"/files/{locker_file['storageId']}/share"

    response = await salesperson_client.post(path, json={"recipientEmail": "dana"})

    assert get_field_errors(response) == {"recipientEmail": "invalid"}


async def test_history_shows_delivered_mail(salesperson_client, share):
    assert (await fetch_share(salesperson_client, share))["mailStatus"] == "delivered"


async def test_history_shows_refused_mail(salesperson_client, locker_file, inbox):
    inbox.refused_addresses.add(RECIPIENT)

    share = await create_share(salesperson_client, locker_file)

    assert (await fetch_share(salesperson_client, share))["mailStatus"] == "failed"


async def test_salesperson_lists_only_their_own_shares(colleague_client, locker_file, share):
    await create_share(colleague_client, locker_file)

    assert await list_senders(colleague_client, locker_file) == ["Chloe Martin"]


async def test_manager_lists_every_share(manager_client, colleague_client, locker_file, share):
    await create_share(colleague_client, locker_file)

    assert await list_senders(manager_client, locker_file) == ["Chloe Martin", "Sam Rivera"]


async def test_history_is_per_file(salesperson_client, share):
    other_file = await create_locker_file(salesperson_client)

    assert await list_senders(salesperson_client, other_file) == []


async def test_colleague_cannot_read_a_share(colleague_client, share):
    assert get_error(await colleague_client.get(f"/shares/{share['id']}")) == (404, "not_found")


async def test_colleague_cannot_revoke_a_share(colleague_client, share):
    response = await colleague_client.post(f"/shares/{share['id']}/revoke")

    assert get_error(response) == (404, "not_found")


async def test_manager_revokes_the_share_of_a_salesperson(manager_client, anonymous_client, share):
    await manager_client.post(f"/shares/{share['id']}/revoke")

    assert (await anonymous_client.get(share["url"])).status_code == 410


async def test_repeated_revocation_changes_nothing(salesperson_client, share):
    first = await salesperson_client.post(f"/shares/{share['id']}/revoke")

    second = await salesperson_client.post(f"/shares/{share['id']}/revoke")

    assert second.json()["revokedAt"] == first.json()["revokedAt"]


async def test_revocation_leaves_other_links_open(
    salesperson_client, anonymous_client, locker_file, share
):
    other_share = await create_share(salesperson_client, locker_file)

    await salesperson_client.post(f"/shares/{share['id']}/revoke")

    assert (await anonymous_client.get(other_share["url"])).status_code == 200


async def test_mail_goes_out_when_smtp_recovers(
    salesperson_client, locker_file, inbox, session, resources
):
    inbox.is_down = True
    await create_share(salesperson_client, locker_file)

    await recover_mail(inbox, session, resources)

    assert len(inbox.list_messages(RECIPIENT)) == 1


async def test_revocation_cancels_unsent_mail(
    salesperson_client, locker_file, inbox, session, resources
):
    inbox.is_down = True
    share = await create_share(salesperson_client, locker_file)

    await salesperson_client.post(f"/shares/{share['id']}/revoke")
    await recover_mail(inbox, session, resources)

    assert inbox.messages == []


async def test_deleting_the_file_cancels_unsent_mail(
    salesperson_client, locker_file, inbox, session, resources
):
    inbox.is_down = True
    await create_share(salesperson_client, locker_file)

    await salesperson_client.delete(f"/locker-files/{locker_file['id']}")
    await recover_mail(inbox, session, resources)

    assert inbox.messages == []


async def test_opening_is_announced_to_the_sender(
    anonymous_client, salesperson, share, open_socket
):
    socket = await open_socket(salesperson)

    await anonymous_client.get(f"{share['url']}/file")

    assert await receive_event(socket) == {"type": "share.updated", "id": share["id"]}
