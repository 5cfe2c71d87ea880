"""The accepted file formats. A format is chosen by extension and confirmed by content."""

import re
from dataclasses import dataclass
from enum import StrEnum
from pathlib import PurePosixPath
from typing import BinaryIO

from fieldtally.core.errors import ApiError, ErrorCode
from fieldtally.files.containers import has_archive_directory, has_compound_stream

HEADER_BYTES = 4096

PDF = rb"(?:\xef\xbb\xbf)?\s*%PDF-"
JPEG = rb"\xff\xd8\xff"
PNG = rb"\x89PNG\r\n\x1a\n"
ISO_MEDIA = rb".{4}(?:ftyp|moov|mdat|wide)"
COMPOUND_FILE = rb"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1"
ZIP = rb"PK"
RICH_TEXT = rb"\{\\rtf"
# UTF-16 with a byte order mark, or text without control characters in any other encoding.
TEXT = rb"\xff\xfe|\xfe\xff|[^\x00-\x08\x0e-\x19]*\Z"


class FileKind(StrEnum):
    DOCUMENT = "document"
    PRESENTATION = "presentation"
    SPREADSHEET = "spreadsheet"
    VIDEO = "video"
    IMAGE = "image"


@dataclass(frozen=True)
class FileFormat:
    mime_type: str
    kind: FileKind
    # A pattern for the start of the content.
    signature: bytes
    # For a container, the directory or the stream that holds the document.
    archive_directory: str | None = None
    compound_stream: str | None = None


def list_open_xml_formats(subtype: str, kind: FileKind, directory: str) -> list[FileFormat]:
    """An Open XML file is a ZIP archive, or a compound file if a password protects it."""
    mime_type = f"application/vnd.openxmlformats-officedocument.{subtype}"
    return [
        FileFormat(mime_type, kind, ZIP, archive_directory=directory),
        FileFormat(mime_type, kind, COMPOUND_FILE, compound_stream="EncryptedPackage"),
    ]


def build_legacy_format(subtype: str, kind: FileKind, stream_name: str) -> FileFormat:
    """An Office 97-2003 file is a compound file, as is a Windows installer."""
    return FileFormat(f"application/{subtype}", kind, COMPOUND_FILE, compound_stream=stream_name)


JPEG_FORMAT = FileFormat("image/jpeg", FileKind.IMAGE, JPEG)
PNG_FORMAT = FileFormat("image/png", FileKind.IMAGE, PNG)

FORMATS_BY_EXTENSION = {
    ".pdf": [FileFormat("application/pdf", FileKind.DOCUMENT, PDF)],
    ".doc": [
        build_legacy_format("msword", FileKind.DOCUMENT, "WordDocument"),
        FileFormat("application/msword", FileKind.DOCUMENT, RICH_TEXT),
    ],
    ".docx": list_open_xml_formats("wordprocessingml.document", FileKind.DOCUMENT, "word/"),
    ".ppt": [
        build_legacy_format("vnd.ms-powerpoint", FileKind.PRESENTATION, "PowerPoint Document")
    ],
    ".pptx": list_open_xml_formats("presentationml.presentation", FileKind.PRESENTATION, "ppt/"),
    ".xls": [
        build_legacy_format("vnd.ms-excel", FileKind.SPREADSHEET, "Workbook"),
        build_legacy_format("vnd.ms-excel", FileKind.SPREADSHEET, "Book"),
    ],
    ".xlsx": list_open_xml_formats("spreadsheetml.sheet", FileKind.SPREADSHEET, "xl/"),
    ".csv": [FileFormat("text/csv", FileKind.SPREADSHEET, TEXT)],
    ".mp4": [FileFormat("video/mp4", FileKind.VIDEO, ISO_MEDIA)],
    ".mov": [FileFormat("video/quicktime", FileKind.VIDEO, ISO_MEDIA)],
    # Apps often save an image under the other format's extension.
    ".jpg": [JPEG_FORMAT, PNG_FORMAT],
    ".jpeg": [JPEG_FORMAT, PNG_FORMAT],
    ".png": [PNG_FORMAT, JPEG_FORMAT],
}


def get_extension(name: str) -> str:
    return PurePosixPath(name).suffix.lower()


def matches_format(source: BinaryIO, file_format: FileFormat) -> bool:
    source.seek(0)
    if not re.match(file_format.signature, source.read(HEADER_BYTES), re.DOTALL):
        return False
    if file_format.archive_directory is not None:
        return has_archive_directory(source, file_format.archive_directory)
    if file_format.compound_stream is not None:
        return has_compound_stream(source, file_format.compound_stream)
    return True


def detect_format(name: str, source: BinaryIO) -> FileFormat:
    extension = get_extension(name)
    if extension not in FORMATS_BY_EXTENSION:
        message = f"The extension {extension!r} is not one of {', '.join(FORMATS_BY_EXTENSION)}."
        raise ApiError(ErrorCode.UNSUPPORTED_FILE_TYPE, message)
    for file_format in FORMATS_BY_EXTENSION[extension]:
        if matches_format(source, file_format):
            return file_format
    message = f"The content does not match the extension {extension!r}."
    raise ApiError(ErrorCode.UNSUPPORTED_FILE_TYPE, message)
