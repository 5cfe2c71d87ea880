"""The accepted file formats. A format is chosen by extension and confirmed by content."""

import re
from dataclasses import dataclass
from enum import StrEnum
from pathlib import PurePosixPath
from typing import BinaryIO
from zipfile import BadZipFile, ZipFile

from fieldtally.core.errors import ApiError, ErrorCode

HEADER_BYTES = 4096
OPEN_XML_TYPE = "application/vnd.openxmlformats-officedocument"

PDF = rb"(?:\xef\xbb\xbf)?\s*%PDF-"
JPEG = rb"\xff\xd8\xff"
PNG = rb"\x89PNG\r\n\x1a\n"
ISO_MEDIA = rb".{4}(?:ftyp|moov|mdat|wide)"
# The container of Office 97-2003 files, and of password-protected Open XML files.
COMPOUND_FILE = rb"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1"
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
    # For Open XML, the directory in the ZIP archive that holds the main part.
    archive_directory: str | None = None


JPEG_FORMAT = FileFormat("image/jpeg", FileKind.IMAGE, JPEG)
PNG_FORMAT = FileFormat("image/png", FileKind.IMAGE, PNG)

# Apps often save an image under the other format's extension, so both are candidates.
FORMATS_BY_EXTENSION = {
    ".pdf": [FileFormat("application/pdf", FileKind.DOCUMENT, PDF)],
    ".doc": [FileFormat("application/msword", FileKind.DOCUMENT, COMPOUND_FILE + b"|" + RICH_TEXT)],
    ".docx": [
        FileFormat(
            f"{OPEN_XML_TYPE}.wordprocessingml.document", FileKind.DOCUMENT, COMPOUND_FILE, "word/"
        )
    ],
    ".ppt": [FileFormat("application/vnd.ms-powerpoint", FileKind.PRESENTATION, COMPOUND_FILE)],
    ".pptx": [
        FileFormat(
            f"{OPEN_XML_TYPE}.presentationml.presentation",
            FileKind.PRESENTATION,
            COMPOUND_FILE,
            "ppt/",
        )
    ],
    ".xls": [FileFormat("application/vnd.ms-excel", FileKind.SPREADSHEET, COMPOUND_FILE)],
    ".xlsx": [
        FileFormat(
            f"{OPEN_XML_TYPE}.spreadsheetml.sheet", FileKind.SPREADSHEET, COMPOUND_FILE, "xl/"
        )
    ],
    ".csv": [FileFormat("text/csv", FileKind.SPREADSHEET, TEXT)],
    ".mp4": [FileFormat("video/mp4", FileKind.VIDEO, ISO_MEDIA)],
    ".mov": [FileFormat("video/quicktime", FileKind.VIDEO, ISO_MEDIA)],
    ".jpg": [JPEG_FORMAT, PNG_FORMAT],
    ".jpeg": [JPEG_FORMAT, PNG_FORMAT],
    ".png": [PNG_FORMAT, JPEG_FORMAT],
}


def get_extension(name: str) -> str:
    return PurePosixPath(name).suffix.lower()


def has_archive_directory(source: BinaryIO, directory: str) -> bool:
    try:
        with ZipFile(source) as archive:
            return any(name.startswith(directory) for name in archive.namelist())
    except (BadZipFile, NotImplementedError, ValueError):
        return False


def matches_format(source: BinaryIO, file_format: FileFormat) -> bool:
    source.seek(0)
    header = source.read(HEADER_BYTES)
    if file_format.archive_directory and header.startswith(b"PK"):
        return has_archive_directory(source, file_format.archive_directory)
    return re.match(file_format.signature, header, re.DOTALL) is not None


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
