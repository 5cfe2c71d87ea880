from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from fieldtally.core.pagination import Page, PageQuery
from fieldtally.core.schemas import Email, Instant, Name, Schema, Text
from fieldtally.files.formats import FileKind
from fieldtally.files.schemas import StoredFile
from fieldtally.mail.models import MailStatus


def normalize_tags(tags: list[str]) -> list[str]:
    return list(dict.fromkeys(tag.lower() for tag in tags))


Tag = Annotated[Text, Field(min_length=1, max_length=30)]
Tags = Annotated[list[Tag], Field(max_length=10), AfterValidator(normalize_tags)]


class LockerFile(StoredFile):
    id: UUID
    owner_id: UUID
    owner_name: str
    title: str
    tags: list[str]
    created_at: datetime


class LockerFilePage(Page[LockerFile]):
    pass


class LockerFileUpdate(Schema):
    title: Name
    tags: Tags = Field(default_factory=list, description="Stored in lowercase, without repeats.")


class LockerFileCreate(LockerFileUpdate):
    storage_id: UUID


class LockerFileQuery(PageQuery):
    kind: FileKind | None = None
    owner_id: UUID | None = None
    start_at: Instant | None = Field(default=None, description="Inclusive.")
    end_at: Instant | None = Field(default=None, description="Exclusive.")


class Share(Schema):
    id: UUID
    file_id: UUID = Field(description="The `storageId` of the file.")
    shared_by: UUID
    shared_by_name: str
    recipient_email: str | None
    mail_status: MailStatus | None = Field(description="Null for a share without a recipient.")
    sent_at: datetime
    expires_at: datetime
    opened_at: datetime | None = Field(description="The first request for the file's content.")
    revoked_at: datetime | None


class SharePage(Page[Share]):
    pass


class ShareWithUrl(Share):
    url: str


class ShareCreate(Schema):
    recipient_email: Email | None = Field(default=None, description="Without it, no mail is sent.")
    message: Annotated[Text, Field(max_length=1000)] = ""


class ShareQuery(PageQuery):
    file_id: UUID = Field(description="The `storageId` of the file.")
