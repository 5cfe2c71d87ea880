"""Looks inside the two containers that Office files share with unrelated formats."""

import struct
from typing import BinaryIO
from zipfile import BadZipFile, ZipFile

from olefile import OleFileIO

# The sector size exponent and the number of allocation table sectors in a compound file.
COMPOUND_HEADER = struct.Struct("<30xH12xI")
SECTOR_SIZE_EXPONENTS = (9, 12)
# Enough for a file of 128 MB.
MAX_TABLE_SECTOR_COUNT = 2048


def has_archive_directory(source: BinaryIO, directory: str) -> bool:
    try:
        with ZipFile(source) as archive:
            return any(name.startswith(directory) for name in archive.namelist())
    except (BadZipFile, NotImplementedError, ValueError):
        return False


def has_compound_stream(source: BinaryIO, stream_name: str) -> bool:
    source.seek(0)
    try:
        # olefile allocates whatever these two fields declare.
        exponent, sector_count = COMPOUND_HEADER.unpack(source.read(COMPOUND_HEADER.size))
        if exponent not in SECTOR_SIZE_EXPONENTS or sector_count > MAX_TABLE_SECTOR_COUNT:
            return False
        with OleFileIO(source) as compound_file:
            return compound_file.exists(stream_name)
    except (OSError, RecursionError, ValueError, struct.error):
        return False
