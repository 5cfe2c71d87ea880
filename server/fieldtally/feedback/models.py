from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, ScalarSelect, Select, exists, func, select
from sqlalchemy.orm import Mapped, column_property, declared_attr, mapped_column, relationship

from fieldtally.core.search import GramSearchable, create_gram_index, create_search_index
from fieldtally.customers.models import build_name_key, create_customer_indexes
from fieldtally.files.models import StoredFile
from fieldtally.mail.models import MailStatus, OutboxMessage
from fieldtally.products.models import Product
from fieldtally.stakeholders.models import Stakeholder, stakeholder_products
from fieldtally.sync.models import SyncedRecord


class FeedbackKind(StrEnum):
    COMPLAINT = "complaint"
    FEATURE_REQUEST = "feature_request"


class FeedbackPriority(StrEnum):
    LOW = "low"
    NORMAL = "normal"
    HIGH = "high"


class FeedbackStatus(StrEnum):
    OPEN = "open"
    IN_PROGRESS = "in_progress"
    CLOSED = "closed"


def count_notices(feedback_id: Mapped[UUID], *statuses: MailStatus) -> ScalarSelect[int]:
    """The counts are read from the mail outbox, so they cannot diverge from it."""
    return (
        select(func.count())
        .where(OutboxMessage.reference_id == feedback_id, OutboxMessage.status.in_(statuses))
        .correlate_except(OutboxMessage)
        .scalar_subquery()
    )


def select_unnotified_stakeholders(
    feedback_id: Mapped[UUID] | UUID, product_id: Mapped[UUID] | UUID
) -> Select[Stakeholder]:
    """Select the product's stakeholders whose address has no delivered or pending notice."""
    has_notice = (
        exists()
        .where(
            OutboxMessage.reference_id == feedback_id,
            OutboxMessage.recipient == Stakeholder.email,
            OutboxMessage.status != MailStatus.FAILED,
        )
        .correlate_except(OutboxMessage)
    )
    return (
        select(Stakeholder)
        .join(stakeholder_products)
        .where(stakeholder_products.c.product_id == product_id, ~has_notice)
    )


class Feedback(GramSearchable, SyncedRecord):
    __tablename__ = "feedback"
    __table_args__ = (
        Index(None, "created_at", "id"),
        Index(None, "owner_id", "created_at", "id"),
        Index(None, "status", "created_at", "id"),
        Index(None, "product_id", "created_at", "id"),
        create_search_index(__tablename__, "owner_id"),
        create_gram_index(__tablename__),
        *create_customer_indexes("created_at"),
    )

    kind: Mapped[FeedbackKind]
    customer_name: Mapped[str]
    product_id: Mapped[UUID] = mapped_column(ForeignKey(Product.id))
    # The name at submission, as the notices state it.
    product_name: Mapped[str]
    priority: Mapped[FeedbackPriority]
    description: Mapped[str]
    attachment_id: Mapped[UUID | None] = mapped_column(ForeignKey(StoredFile.id), unique=True)
    status: Mapped[FeedbackStatus] = mapped_column(default=FeedbackStatus.OPEN)

    attachment: Mapped[StoredFile | None] = relationship(lazy="joined")

    @declared_attr
    @classmethod
    def notified_count(cls) -> Mapped[int]:
        return column_property(count_notices(cls.id, MailStatus.DELIVERED))

    @declared_attr
    @classmethod
    def pending_notice_count(cls) -> Mapped[int]:
        return column_property(count_notices(cls.id, MailStatus.QUEUED, MailStatus.RETRYING))

    @declared_attr
    @classmethod
    def unnotified_count(cls) -> Mapped[int]:
        return column_property(
            select_unnotified_stakeholders(cls.id, cls.product_id)
            .with_only_columns(func.count())
            .correlate_except(Stakeholder, stakeholder_products)
            .scalar_subquery()
        )

    def set_name_keys(self) -> None:
        self.customer_key = build_name_key(self.customer_name)

    def list_search_values(self) -> list[str]:
        return [self.customer_name, self.product_name, self.description]
