from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, select, text
from sqlalchemy.orm import Mapped, column_property, mapped_column

from fieldtally.core.models import Base
from fieldtally.core.search import Searchable
from fieldtally.core.time import get_current_time
from fieldtally.files.formats import FileKind
from fieldtally.mail.models import MailStatus, OutboxMessage
from fieldtally.users.models import User, create_user_name_property


class Visibility(StrEnum):
    """Who may read a file. Attaching it to a record gives it that record's visibility."""

    UPLOADER = "uploader"
    OWNER_AND_MANAGERS = "owner_and_managers"
    EVERYONE = "everyone"
    # Deleted. The row remains until its content has been removed from the storage directory.
    NOBODY = "nobody"


class StoredFile(Base):
    __tablename__ = "stored_files"
    __table_args__ = (
        Index(
            "ix_stored_files_unattached",
            "created_at",
            postgresql_where=text("visibility IN ('uploader', 'nobody')"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    uploader_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    visibility: Mapped[Visibility] = mapped_column(default=Visibility.UPLOADER)
    # The name of a download. It is never part of a path.
    name: Mapped[str]
    mime_type: Mapped[str]
    kind: Mapped[FileKind]
    size_bytes: Mapped[int]
    has_thumbnail: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    @property
    def storage_id(self) -> UUID:
        return self.id

    @property
    def thumb_url(self) -> str | None:
        return f"/files/{self.id}/thumbnail" if self.has_thumbnail else None


class ShareLog(Searchable, Base):
    """An expiring public link to a file, and what became of it."""

    __tablename__ = "share_logs"
    __table_args__ = (
        Index(None, "file_id", "sent_at", "id"),
        Index(None, "expires_at", postgresql_where=text("token_hash IS NOT NULL")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Null once the file is deleted.
    file_id: Mapped[UUID | None] = mapped_column(ForeignKey(StoredFile.id, ondelete="SET NULL"))
    shared_by: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    # Null once the worker has removed the expired link.
    token_hash: Mapped[bytes | None] = mapped_column(unique=True)
    recipient_email: Mapped[str | None]
    title: Mapped[str]
    message: Mapped[str]
    sent_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    opened_at: Mapped[datetime | None]
    revoked_at: Mapped[datetime | None]

    shared_by_name: Mapped[str] = create_user_name_property(shared_by)
    mail_status: Mapped[MailStatus | None] = column_property(
        select(OutboxMessage.status)
        .where(OutboxMessage.reference_id == id)
        .correlate_except(OutboxMessage)
        .scalar_subquery(),
        expire_on_flush=False,
    )

    def list_search_values(self) -> list[str | None]:
        return [self.recipient_email]
