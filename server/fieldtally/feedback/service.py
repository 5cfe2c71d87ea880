from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from fieldtally.core.errors import FieldErrorCode, InvalidFieldsError, NotFoundError
from fieldtally.core.pagination import Keyset, RecordPage, fetch_page
from fieldtally.core.settings import Settings
from fieldtally.events.service import emit_event
from fieldtally.feedback.models import Feedback, FeedbackStatus
from fieldtally.feedback.notices import build_feedback_event, enqueue_notices
from fieldtally.feedback.schemas import FeedbackQuery, FeedbackWrite
from fieldtally.files.models import Visibility
from fieldtally.files.service import attach_file
from fieldtally.products.models import Product
from fieldtally.sync.service import get_visible, lock_owned, lock_record, select_filtered
from fieldtally.users.models import User

NEWEST_FIRST = Keyset(Feedback.created_at, Feedback.id, descending=True)


async def list_feedback(
    session: AsyncSession, *, user: User, query: FeedbackQuery
) -> RecordPage[Feedback]:
    column_filters = query.model_dump(include={"status", "kind", "product_id"}, exclude_none=True)
    return await fetch_page(
        session,
        select_filtered(Feedback, user, query, Feedback.created_at).filter_by(**column_filters),
        keyset=NEWEST_FIRST,
        model=Feedback,
        query=query,
    )


async def get_feedback(session: AsyncSession, *, user: User, feedback_id: UUID) -> Feedback:
    return await get_visible(session, Feedback, user=user, record_id=feedback_id)


async def submit_feedback(
    session: AsyncSession,
    settings: Settings,
    *,
    user: User,
    feedback_id: UUID,
    values: FeedbackWrite,
) -> Feedback:
    stored_feedback = await lock_owned(session, Feedback, user=user, record_id=feedback_id)
    if stored_feedback is not None:
        return stored_feedback

    # An inactive or deleted product is accepted: the feedback may have been queued earlier.
    product = await session.get(Product, values.product_id)
    if product is None:
        raise InvalidFieldsError({"productId": FieldErrorCode.INVALID})
    attachment = None
    if values.attachment_id is not None:
        attachment = await attach_file(
            session,
            user=user,
            storage_id=values.attachment_id,
            visibility=Visibility.OWNER_AND_MANAGERS,
        )
    feedback = Feedback(
        id=feedback_id,
        owner_id=user.id,
        product_name=product.name,
        attachment=attachment,
        **values.model_dump(),
    )
    session.add(feedback)
    await session.flush()
    await enqueue_notices(session, settings, feedback)
    await emit_event(session, build_feedback_event(feedback, "created"))
    await session.refresh(feedback)
    return feedback


async def lock_feedback(session: AsyncSession, feedback_id: UUID) -> Feedback:
    feedback = await lock_record(session, Feedback, feedback_id)
    if feedback is None:
        raise NotFoundError("Feedback", feedback_id)
    return feedback


async def publish_update(session: AsyncSession, feedback: Feedback) -> None:
    """Write `feedback`, reload its notice counts and emit its event."""
    await session.flush()
    await session.refresh(feedback)
    await emit_event(session, build_feedback_event(feedback, "updated"))


async def set_status(
    session: AsyncSession, *, feedback_id: UUID, status: FeedbackStatus
) -> Feedback:
    feedback = await lock_feedback(session, feedback_id)
    feedback.status = status
    await publish_update(session, feedback)
    return feedback


async def notify_stakeholders(
    session: AsyncSession, settings: Settings, *, feedback_id: UUID
) -> Feedback:
    feedback = await lock_feedback(session, feedback_id)
    await enqueue_notices(session, settings, feedback)
    await publish_update(session, feedback)
    return feedback
