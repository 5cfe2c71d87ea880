from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.files.factories import encode_image
from tests.organization.factories import build_organization_body
from tests.support.responses import get_error


def build_image(size=(40, 20), image_format="PNG", mode="RGB", **options):
    return encode_image(Image.new(mode, size), image_format, **options)


def send_logo(client, content):
    return client.post("/organization/logo", files={"file": ("logo", content)})


async def upload_logo(client, content):
    """Return the path of the stored logo."""
    return f"/files/{(await send_logo(client, content)).json()['logoStorageId']}"


async def download_image(client, path):
    return Image.open(BytesIO((await client.get(path)).content))


async def test_salesperson_can_download_the_logo(manager_client, salesperson_client):
    path = await upload_logo(manager_client, build_image())

    assert (await download_image(salesperson_client, path)).size == (40, 20)


async def test_large_logo_becomes_a_small_png(manager_client):
    path = await upload_logo(manager_client, build_image((3000, 1500), "JPEG", "CMYK"))

    image = await download_image(manager_client, path)
    assert (image.format, image.size) == ("PNG", (600, 300))


async def test_photo_is_turned_upright(manager_client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    path = await upload_logo(manager_client, build_image((40, 20), "JPEG", exif=exif))

    assert (await download_image(manager_client, path)).size == (20, 40)


async def test_new_logo_deletes_the_previous_file(manager_client):
    path = await upload_logo(manager_client, build_image())

    await send_logo(manager_client, build_image())

    assert get_error(await manager_client.get(path)) == (404, "not_found")


async def test_logo_can_be_removed(manager_client):
    await send_logo(manager_client, build_image())

    await manager_client.delete("/organization/logo")

    assert (await manager_client.get("/organization")).json()["logoStorageId"] is None


async def test_saving_the_details_keeps_the_logo(manager_client):
    path = await upload_logo(manager_client, build_image())

    response = await manager_client.put("/organization", json=build_organization_body())

    assert f"/files/{response.json()['logoStorageId']}" == path


@pytest.mark.parametrize("content", [b"%PDF-1.7", build_image()[:50]], ids=["pdf", "truncated"])
async def test_unreadable_image_is_refused(manager_client, content):
    assert get_error(await send_logo(manager_client, content)) == (415, "unsupported_file_type")


async def test_image_with_too_many_pixels_is_refused(manager_client):
    response = await send_logo(manager_client, build_image((6000, 5000), mode="1"))

    assert get_error(response) == (413, "payload_too_large")
