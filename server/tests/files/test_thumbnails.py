import struct

import pytest
from PIL import ExifTags, Image

from fieldtally.files import thumbnails
from tests.files.factories import download_thumbnail, encode_image, read_sample, upload_file
from tests.support.responses import get_error

ROTATED_CLOCKWISE = 6


@pytest.mark.parametrize(
    ("name", "size"),
    [
        ("a.jpg", (96, 64)),
        ("a.png", (96, 64)),
        ("a.mp4", (96, 64)),
        ("a.mov", (96, 64)),
        ("a.pdf", (453, 640)),
    ],
)
async def test_previewable_file_gets_a_jpeg_thumbnail(salesperson_client, name, size):
    response = await upload_file(salesperson_client, name)

    thumbnail = await download_thumbnail(salesperson_client, response)

    assert (thumbnail.format, thumbnail.size) == ("JPEG", size)


async def test_photo_is_scaled_down_and_turned_upright(salesperson_client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATED_CLOCKWISE
    content = encode_image(Image.new("RGB", (4000, 3000)), "JPEG", exif=exif)

    response = await upload_file(salesperson_client, "a.jpg", content)

    assert (await download_thumbnail(salesperson_client, response)).size == (480, 640)


async def test_portrait_video_is_turned_upright(salesperson_client):
    identity = struct.pack(">9i", 1 << 16, 0, 0, 0, 1 << 16, 0, 0, 0, 1 << 30)
    quarter_turn = struct.pack(">9i", 0, 1 << 16, 0, -1 << 16, 0, 0, 0, 0, 1 << 30)
    # The last display matrix in the file is that of the video track.
    content = quarter_turn.join(read_sample("a.mov").rsplit(identity, 1))

    response = await upload_file(salesperson_client, "a.mov", content)

    assert (await download_thumbnail(salesperson_client, response)).size == (64, 96)


async def test_transparency_becomes_white(salesperson_client):
    content = encode_image(Image.new("RGBA", (8, 8)), "PNG")

    response = await upload_file(salesperson_client, "a.png", content)

    thumbnail = await download_thumbnail(salesperson_client, response)
    assert thumbnail.getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize("name", ["a.pdf", "a.png", "a.mp4"])
async def test_damaged_file_is_stored_without_a_thumbnail(salesperson_client, name):
    response = await upload_file(salesperson_client, name, read_sample(name)[:40])

    assert (response.status_code, response.json()["thumbUrl"]) == (201, None)


async def test_image_too_large_to_decode_gets_no_thumbnail(salesperson_client):
    content = encode_image(Image.new("1", (8000, 8000)), "PNG")

    response = await upload_file(salesperson_client, "a.png", content)

    assert (response.status_code, response.json()["thumbUrl"]) == (201, None)


async def test_renderer_timeout_does_not_fail_the_upload(salesperson_client, monkeypatch):
    monkeypatch.setattr(thumbnails, "TIMEOUT_SECONDS", 0)

    response = await upload_file(salesperson_client, "a.png")

    assert (response.status_code, response.json()["thumbUrl"]) == (201, None)


async def test_office_file_has_no_thumbnail(salesperson_client):
    storage_id = (await upload_file(salesperson_client, "a.docx")).json()["storageId"]

    response = await salesperson_client.get(f"/files/{storage_id}/thumbnail")

    assert get_error(response) == (404, "not_found")


async def test_thumbnail_of_an_unattached_file_is_private(salesperson_client, colleague_client):
    thumb_url = (await upload_file(salesperson_client, "a.png")).json()["thumbUrl"]

    assert get_error(await colleague_client.get(thumb_url)) == (404, "not_found")
