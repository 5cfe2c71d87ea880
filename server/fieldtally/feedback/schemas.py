from typing import Annotated
from uuid import UUID

from pydantic import Field

from fieldtally.core.pagination import Page, PageQuery
from fieldtally.core.schemas import LongText, Name, Schema
from fieldtally.feedback.models import FeedbackKind, FeedbackPriority, FeedbackStatus
from fieldtally.files.schemas import StoredFile
from fieldtally.sync.schemas import SyncedRecordFilters, SyncedRecordRead


class Feedback(SyncedRecordRead):
    kind: FeedbackKind
    customer_name: str
    product_id: UUID
    product_name: str
    priority: FeedbackPriority
    description: str
    attachment_id: UUID | None
    attachment: StoredFile | None
    status: FeedbackStatus
    notified_count: int = Field(description="Notices that the SMTP server accepted.")
    pending_notice_count: int = Field(description="Notices that await a delivery attempt.")
    unnotified_count: int = Field(
        description="Stakeholders of the product who were added later, or whose notice failed."
    )


class FeedbackPage(Page[Feedback]):
    pass


class FeedbackWrite(Schema):
    kind: FeedbackKind
    customer_name: Name
    product_id: UUID
    priority: FeedbackPriority
    description: Annotated[LongText, Field(min_length=1)]
    attachment_id: UUID | None = Field(
        default=None, description="The `storageId` of an unattached upload of the caller."
    )


class FeedbackUpdate(Schema):
    status: FeedbackStatus


class FeedbackQuery(SyncedRecordFilters, PageQuery):
    status: FeedbackStatus | None = None
    kind: FeedbackKind | None = None
    product_id: UUID | None = None
