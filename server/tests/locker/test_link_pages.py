import pytest

from tests.files.factories import read_sample
from tests.locker.factories import create_locker_file, create_share, expire_shares, fetch_share
from tests.organization.factories import create_organization

LINK_PATHS = ["", "/file", "/thumbnail"]


async def test_page_opens_without_signing_in(anonymous_client, share):
    response = await anonymous_client.get(share["url"])

    assert "Sam Rivera shared a file with you" in response.text


async def test_page_carries_the_name_of_the_organization(anonymous_client, share, session):
    await create_organization(session, name="Clearwater Systems")

    assert "Clearwater Systems" in (await anonymous_client.get(share["url"])).text


async def test_font_of_the_page_is_served(anonymous_client):
    response = await anonymous_client.get("/fonts/Poppins-Regular.ttf")

    assert response.headers["content-type"] == "font/ttf"


async def test_markup_stays_text_on_the_page(anonymous_client, salesperson_client, locker_file):
    share = await create_share(salesperson_client, locker_file, message="<b>Hello")

    assert "&lt;b&gt;Hello" in (await anonymous_client.get(share["url"])).text


async def test_page_is_not_cached_and_sends_no_referrer(anonymous_client, share):
    headers = (await anonymous_client.get(share["url"])).headers

    assert headers["cache-control"] == "private, no-store"
    assert headers["referrer-policy"] == "no-referrer"


async def test_link_still_works_after_a_mail_scanner_fetched_it(anonymous_client, share):
    await anonymous_client.get(share["url"])

    response = await anonymous_client.get(f"{share['url']}/file")

    assert response.content == read_sample("prices.csv")


async def test_loading_the_page_does_not_count_as_opening(anonymous_client, salesperson_client):
    locker_file = await create_locker_file(salesperson_client, "a.png")
    share = await create_share(salesperson_client, locker_file)

    await anonymous_client.get(share["url"])
    await anonymous_client.get(f"{share['url']}/thumbnail")

    assert (await fetch_share(salesperson_client, share))["openedAt"] is None


async def test_requesting_the_content_counts_as_opening(
    anonymous_client, salesperson_client, share
):
    await anonymous_client.get(f"{share['url']}/file")

    assert (await fetch_share(salesperson_client, share))["openedAt"] is not None


async def test_range_request_returns_only_those_bytes(anonymous_client, share):
    response = await anonymous_client.get(f"{share['url']}/file", headers={"Range": "bytes=0-1"})

    assert (response.status_code, response.content) == (206, b"Pr")


@pytest.mark.parametrize(("name", "disposition"), [("a.pdf", "inline"), ("a.csv", "attachment")])
async def test_only_a_previewable_file_opens_inline(
    anonymous_client, salesperson_client, name, disposition
):
    share = await create_share(
        salesperson_client, await create_locker_file(salesperson_client, name)
    )

    response = await anonymous_client.get(f"{share['url']}/file?inline=true")

    assert response.headers["content-disposition"] == f'{disposition}; filename="{name}"'


@pytest.mark.parametrize("path", LINK_PATHS)
async def test_link_says_it_has_expired_one_second_later(anonymous_client, share, session, path):
    await expire_shares(session)

    response = await anonymous_client.get(share["url"] + path)

    assert response.status_code == 410
    assert "This link has expired" in response.text


@pytest.mark.parametrize("path", LINK_PATHS)
async def test_revoked_link_says_so(anonymous_client, salesperson_client, share, path):
    await salesperson_client.post(f"/shares/{share['id']}/revoke")

    response = await anonymous_client.get(share["url"] + path)

    assert response.status_code == 410
    assert "This link has been withdrawn" in response.text


@pytest.mark.parametrize("path", LINK_PATHS)
async def test_link_to_a_deleted_file_says_so(
    anonymous_client, salesperson_client, locker_file, share, path
):
    await salesperson_client.delete(f"/locker-files/{locker_file['id']}")

    response = await anonymous_client.get(share["url"] + path)

    assert response.status_code == 410
    assert "This file has been deleted" in response.text


async def test_truncated_link_gets_a_page(anonymous_client, share):
    response = await anonymous_client.get(share["url"][:-1])

    assert response.status_code == 404
    assert "part of the address is missing" in response.text
