from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, SQLColumnExpression, and_, select
from sqlalchemy.orm import Mapped, MappedSQLExpression, column_property, mapped_column

from fieldtally.core.models import Base
from fieldtally.core.search import Searchable
from fieldtally.core.time import get_current_time
from fieldtally.mail.models import MailStatus, OutboxMessage


class Role(StrEnum):
    SALES = "sales"
    MANAGER = "manager"


class InviteStatus(StrEnum):
    JOINED = "joined"
    INVITED = "invited"
    INVITE_FAILED = "invite_failed"


class User(Searchable, Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    email: Mapped[str] = mapped_column(unique=True)
    role: Mapped[Role]
    active: Mapped[bool] = mapped_column(default=True)
    region: Mapped[str | None]
    # Null until the user redeems an invite.
    password_hash: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    latitude: Mapped[float | None]
    longitude: Mapped[float | None]
    # The time of the fix, or the time at which the location was cleared.
    located_at: Mapped[datetime | None]

    invite_message_id: Mapped[UUID | None] = mapped_column(ForeignKey(OutboxMessage.id))
    invite_mail_status: Mapped[MailStatus | None] = column_property(
        select(OutboxMessage.status)
        .where(OutboxMessage.id == invite_message_id)
        .correlate_except(OutboxMessage)
        .scalar_subquery(),
        deferred=True,
        raiseload=True,
    )

    @property
    def is_manager(self) -> bool:
        return self.role is Role.MANAGER

    @property
    def has_joined(self) -> bool:
        return self.password_hash is not None

    @property
    def invite_status(self) -> InviteStatus:
        """Requires `invite_mail_status` to be loaded, unless the user has joined."""
        if self.has_joined:
            return InviteStatus.JOINED
        if self.invite_mail_status in (MailStatus.RETRYING, MailStatus.FAILED):
            return InviteStatus.INVITE_FAILED
        return InviteStatus.INVITED

    @property
    def last_location(self) -> dict[str, object] | None:
        if self.latitude is None:
            return None
        return {"lat": self.latitude, "lng": self.longitude, "at": self.located_at}

    def list_search_values(self) -> list[str | None]:
        """The name comes first, because the team list is sorted by `search_text`."""
        return [self.name, self.email, self.region]


# Excludes an invited member, whose address is unconfirmed and who cannot work yet.
CAN_SIGN_IN = and_(User.active, User.password_hash.is_not(None))


def create_user_name_property(user_id: SQLColumnExpression[UUID]) -> MappedSQLExpression[str]:
    """Map the name of the user in `user_id`. A new record must receive it in its constructor."""
    return column_property(
        select(User.name).where(User.id == user_id).correlate_except(User).scalar_subquery(),
        expire_on_flush=False,
    )
