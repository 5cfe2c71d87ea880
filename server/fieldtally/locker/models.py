from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, ForeignKey, Index, Text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from fieldtally.core.models import Base
from fieldtally.core.search import Searchable, create_search_index
from fieldtally.core.time import get_current_time
from fieldtally.files.formats import FileKind
from fieldtally.files.models import StoredFile
from fieldtally.users.models import User, create_user_name_property


class LockerFile(Searchable, Base):
    __tablename__ = "locker_files"
    __table_args__ = (
        Index(None, "created_at", "id"),
        Index(None, "kind", "created_at", "id"),
        create_search_index(__tablename__),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    storage_id: Mapped[UUID] = mapped_column(ForeignKey(StoredFile.id), unique=True)
    title: Mapped[str]
    tags: Mapped[list[str]] = mapped_column(ARRAY(Text))
    # Copied from the stored file, so that one index serves the filter and the order.
    kind: Mapped[FileKind]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    stored_file: Mapped[StoredFile] = relationship(lazy="joined", innerjoin=True)
    owner_name: Mapped[str] = create_user_name_property(owner_id)

    @property
    def name(self) -> str:
        return self.stored_file.name

    @property
    def mime_type(self) -> str:
        return self.stored_file.mime_type

    @property
    def size_bytes(self) -> int:
        return self.stored_file.size_bytes

    @property
    def thumb_url(self) -> str | None:
        return self.stored_file.thumb_url

    def list_search_values(self) -> list[str]:
        return [self.title, *self.tags]
