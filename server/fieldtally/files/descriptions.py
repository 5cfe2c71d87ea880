"""How mail and public pages describe a file and the expiry of its link."""

from datetime import datetime
from zoneinfo import ZoneInfo

from fieldtally.files.formats import get_extension
from fieldtally.files.models import StoredFile

KILOBYTE = 1024
MEGABYTE = 1024 * KILOBYTE


def format_size(size_bytes: int) -> str:
    if size_bytes < 1000 * KILOBYTE:
        return f"{max(round(size_bytes / KILOBYTE), 1)} KB"
    return f"{round(size_bytes / MEGABYTE, 1):g} MB"


def get_type_label(stored_file: StoredFile) -> str:
    return get_extension(stored_file.name).removeprefix(".").upper()


def describe_file(stored_file: StoredFile) -> str:
    return (
        f"{get_type_label(stored_file)} {stored_file.kind} · {format_size(stored_file.size_bytes)}"
    )


def format_expiry(expires_at: datetime, time_zone: str) -> str:
    local_time = expires_at.astimezone(ZoneInfo(time_zone))
    return f"{local_time.day} {local_time:%B %Y, %H:%M %Z}"
