import asyncio

import pytest

from tests.auth.factories import issue_access_token
from tests.files.factories import (
    count_stored_files,
    create_upload,
    list_stored_paths,
    read_sample,
    upload_file,
)
from tests.support.responses import get_error, get_field_errors

MAX_FILE_BYTES = 104_857_600
OPEN_XML = "application/vnd.openxmlformats-officedocument"
PROGRAM = b"MZ\x90\x00\x03\x00\x00\x00\x04\x00\x00\x00\xff\xff\x00\x00"
PART_HEADER = b'--b\r\nContent-Disposition: form-data; name="file"; filename="a.csv"\r\n\r\n'
MULTIPART_TYPE = "multipart/form-data; boundary=b"


async def stream_csv_body(size_bytes):
    yield PART_HEADER
    chunk = b"a,b\n" * 2**18
    for offset in range(0, size_bytes, len(chunk)):
        yield chunk[: size_bytes - offset]
    yield b"\r\n--b--\r\n"


async def upload_csv_of_size(client, size_bytes):
    headers = {"Content-Type": MULTIPART_TYPE}
    return await client.post("/files", content=stream_csv_body(size_bytes), headers=headers)


async def stream_unreadable_body():
    pytest.fail("The request body was read.")
    yield b""


@pytest.mark.parametrize(
    ("name", "mime_type", "kind"),
    [
        ("a.pdf", "application/pdf", "document"),
        ("SCAN.PDF", "application/pdf", "document"),
        ("a.doc", "application/msword", "document"),
        ("a.docx", f"{OPEN_XML}.wordprocessingml.document", "document"),
        ("a.ppt", "application/vnd.ms-powerpoint", "presentation"),
        ("a.pptx", f"{OPEN_XML}.presentationml.presentation", "presentation"),
        ("a.xls", "application/vnd.ms-excel", "spreadsheet"),
        ("a.xlsx", f"{OPEN_XML}.spreadsheetml.sheet", "spreadsheet"),
        ("a.csv", "text/csv", "spreadsheet"),
        ("a.mp4", "video/mp4", "video"),
        ("a.mov", "video/quicktime", "video"),
        ("a.jpg", "image/jpeg", "image"),
        ("a.png", "image/png", "image"),
    ],
)
async def test_allowed_type_is_detected_whatever_the_client_declares(
    salesperson_client, name, mime_type, kind
):
    stored_file = (await upload_file(salesperson_client, name)).json()

    assert (stored_file["mimeType"], stored_file["kind"]) == (mime_type, kind)


@pytest.mark.parametrize("name", ["photo.jpeg", "photo.png"])
async def test_image_type_follows_the_content(salesperson_client, name):
    response = await upload_file(salesperson_client, name, read_sample("a.jpg"))

    assert response.json()["mimeType"] == "image/jpeg"


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
async def test_csv_is_accepted_in_any_common_encoding(salesperson_client, encoding):
    content = "MZ-100;Café;12,50 €\r\n".encode(encoding)

    assert (await upload_file(salesperson_client, "a.csv", content)).status_code == 201


@pytest.mark.parametrize("name", ["a.pdf", "a.doc", "a.xlsx", "a.csv", "a.mp4", "a.png"])
async def test_renamed_program_is_refused(salesperson_client, name):
    response = await upload_file(salesperson_client, name, PROGRAM)

    assert get_error(response) == (415, "unsupported_file_type")


async def test_workbook_renamed_as_a_word_document_is_refused(salesperson_client):
    response = await upload_file(salesperson_client, "a.docx", read_sample("a.xlsx"))

    assert get_error(response) == (415, "unsupported_file_type")


async def test_truncated_office_file_is_refused(salesperson_client):
    response = await upload_file(salesperson_client, "a.docx", read_sample("a.docx")[:200])

    assert get_error(response) == (415, "unsupported_file_type")


@pytest.mark.parametrize("name", ["setup.exe", "photo.heic", "page.html", "pdf"])
async def test_other_extension_is_refused(salesperson_client, name):
    response = await upload_file(salesperson_client, name, read_sample("a.pdf"))

    assert get_error(response) == (415, "unsupported_file_type")


async def test_empty_file_is_refused(salesperson_client):
    assert get_error(await upload_file(salesperson_client, "a.pdf", b"")) == (400, "empty_file")


async def test_file_of_exactly_the_limit_is_accepted(salesperson_client):
    response = await upload_csv_of_size(salesperson_client, MAX_FILE_BYTES)

    assert response.json()["sizeBytes"] == MAX_FILE_BYTES


async def test_file_one_byte_over_the_limit_is_refused(salesperson_client):
    response = await upload_csv_of_size(salesperson_client, MAX_FILE_BYTES + 1)

    assert get_error(response) == (413, "payload_too_large")


async def test_declared_oversize_is_refused_before_the_body_is_read(salesperson_client):
    headers = {"Content-Type": MULTIPART_TYPE, "Content-Length": str(2 * MAX_FILE_BYTES)}

    response = await salesperson_client.post(
        "/files", content=stream_unreadable_body(), headers=headers
    )

    assert get_error(response) == (413, "payload_too_large")


async def test_anonymous_upload_is_refused_before_the_body_is_read(anonymous_client):
    response = await anonymous_client.post(
        "/files", content=stream_unreadable_body(), headers={"Content-Type": MULTIPART_TYPE}
    )

    assert get_error(response) == (401, "unauthenticated")


async def test_request_without_a_file_is_refused(salesperson_client):
    response = await salesperson_client.post("/files", json={})

    assert get_field_errors(response) == {"file": "required"}


async def test_refused_upload_leaves_nothing(salesperson_client, session, settings):
    await upload_file(salesperson_client, "a.pdf", PROGRAM)

    assert (await count_stored_files(session), list_stored_paths(settings)) == (0, [])


async def test_interrupted_upload_leaves_nothing(app, resources, salesperson, session, settings):
    access_token = await issue_access_token(resources, salesperson)
    scope = {
        "type": "http",
        "method": "POST",
        "path": "/files",
        "query_string": b"",
        "headers": [
            (b"authorization", f"Bearer {access_token}".encode()),
            (b"content-type", MULTIPART_TYPE.encode()),
        ],
    }
    messages = asyncio.Queue()
    body = PART_HEADER + b"a,b\n" * 2**19
    messages.put_nowait({"type": "http.request", "body": body, "more_body": True})
    messages.put_nowait({"type": "http.disconnect"})

    await app(scope, messages.get, asyncio.Queue().put)

    assert (await count_stored_files(session), list_stored_paths(settings)) == (0, [])


@pytest.mark.parametrize("name", ["../../prices.csv", "/tmp/prices.csv", "..\\prices.csv"])
async def test_directory_in_a_file_name_is_dropped(salesperson_client, name):
    assert (await upload_file(salesperson_client, name)).json()["name"] == "prices.csv"


async def test_content_is_stored_under_its_generated_id(salesperson_client, settings):
    storage_id = await create_upload(salesperson_client, "prices.csv")

    assert [path.name for path in list_stored_paths(settings)] == [storage_id.replace("-", "")]


async def test_unwritable_storage_fails_clearly(salesperson_client, unavailable_storage):
    assert get_error(await upload_file(salesperson_client)) == (503, "storage_unavailable")


async def test_unwritable_storage_leaves_no_record(
    salesperson_client, session, unavailable_storage
):
    await upload_file(salesperson_client)

    assert await count_stored_files(session) == 0
