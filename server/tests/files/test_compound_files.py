"""Office 97-2003 files share their container with installers and other formats."""

import pytest

from tests.files.factories import read_sample, upload_file
from tests.support.responses import get_error

FAT_SECTOR_COUNT_OFFSET = 44


def encode_stream_name(name):
    """Return the name and name length fields of a directory entry."""
    encoded_name = f"{name}\0".encode("utf-16-le")
    return encoded_name.ljust(64, b"\0") + len(encoded_name).to_bytes(2, "little")


def build_compound_file(stream_name):
    return read_sample("a.doc").replace(
        encode_stream_name("WordDocument"), encode_stream_name(stream_name)
    )


@pytest.mark.parametrize("name", ["a.doc", "a.xls", "a.ppt", "a.docx", "a.xlsx", "a.pptx"])
async def test_renamed_installer_is_refused(salesperson_client, name):
    response = await upload_file(salesperson_client, name, build_compound_file("_StringPool"))

    assert get_error(response) == (415, "unsupported_file_type")


async def test_workbook_renamed_as_a_document_is_refused(salesperson_client):
    response = await upload_file(salesperson_client, "a.doc", read_sample("a.xls"))

    assert get_error(response) == (415, "unsupported_file_type")


@pytest.mark.parametrize("size_bytes", [8, 600, 4096])
async def test_truncated_document_is_refused(salesperson_client, size_bytes):
    response = await upload_file(salesperson_client, "a.doc", read_sample("a.doc")[:size_bytes])

    assert get_error(response) == (415, "unsupported_file_type")


async def test_allocation_table_for_more_than_the_size_limit_is_refused(salesperson_client):
    content = bytearray(read_sample("a.doc"))
    content[FAT_SECTOR_COUNT_OFFSET : FAT_SECTOR_COUNT_OFFSET + 4] = (2049).to_bytes(4, "little")

    response = await upload_file(salesperson_client, "a.doc", bytes(content))

    assert get_error(response) == (415, "unsupported_file_type")


async def test_password_protected_open_xml_file_is_accepted(salesperson_client):
    content = build_compound_file("EncryptedPackage")

    assert (await upload_file(salesperson_client, "a.xlsx", content)).status_code == 201


async def test_rich_text_saved_as_a_document_is_accepted(salesperson_client):
    response = await upload_file(salesperson_client, "a.doc", rb"{\rtf1\ansi Terms}")

    assert response.status_code == 201
