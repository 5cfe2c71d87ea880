from uuid import UUID

from pydantic import Field

from fieldtally.core.schemas import Schema
from fieldtally.files.formats import FileKind


class StoredFile(Schema):
    storage_id: UUID
    name: str
    mime_type: str
    kind: FileKind
    size_bytes: int
    thumb_url: str | None = Field(description="Relative to the API; requires an access token.")
