from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, declared_attr, mapped_column

from fieldtally.core.models import Base
from fieldtally.core.time import get_current_time
from fieldtally.customers.models import HasCustomer
from fieldtally.users.models import User, create_user_name_property


class SyncedRecord(HasCustomer, Base):
    """A record that one user owns and writes from the app's outbox, under a client-made id."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), sort_order=-1)
    revision: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    updated_at: Mapped[datetime] = mapped_column(
        default=get_current_time, onupdate=get_current_time
    )

    @declared_attr
    @classmethod
    def owner_name(cls) -> Mapped[str]:
        return create_user_name_property(cls.owner_id)


class Tombstone(Base):
    """An id that its owner deleted, kept so that a delayed PUT cannot recreate the record."""

    __tablename__ = "tombstones"

    record_id: Mapped[UUID] = mapped_column(primary_key=True)
    table_name: Mapped[str] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), primary_key=True)
    deleted_at: Mapped[datetime] = mapped_column(default=get_current_time)
