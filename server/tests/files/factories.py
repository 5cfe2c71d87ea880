from io import BytesIO
from pathlib import Path

from PIL import Image
from sqlalchemy import func, select

from fieldtally.files.models import StoredFile

SAMPLE_DIRECTORY = Path(__file__).parent / "samples"


def read_sample(name):
    """Return a real file of the type that the extension of `name` denotes."""
    return (SAMPLE_DIRECTORY / f"sample{Path(name).suffix.lower()}").read_bytes()


def encode_image(image, image_format, **options):
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


async def upload_file(client, name="sample.csv", content=None):
    content = read_sample(name) if content is None else content
    return await client.post("/files", files={"file": (name, content, "application/octet-stream")})


async def create_upload(client, name="sample.csv", content=None):
    """Return the `storageId` of a new upload."""
    response = await upload_file(client, name, content)
    assert response.status_code == 201
    return response.json()["storageId"]


async def download_thumbnail(client, upload_response):
    response = await client.get(upload_response.json()["thumbUrl"])
    return Image.open(BytesIO(response.content))


def list_stored_paths(settings):
    return [path for path in settings.storage_directory.rglob("*") if path.is_file()]


async def count_stored_files(session):
    return await session.scalar(select(func.count()).select_from(StoredFile))
