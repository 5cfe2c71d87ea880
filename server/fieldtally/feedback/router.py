from typing import Annotated

from fastapi import APIRouter, Query

from fieldtally.auth.dependencies import AUTHENTICATION_ERRORS, CurrentManager, CurrentUser
from fieldtally.core.errors import ErrorCode, declare_errors
from fieldtally.core.parameters import PathId
from fieldtally.core.resources import AppSettings, DatabaseSession
from fieldtally.feedback import schemas, service
from fieldtally.mail.dependencies import DELIVER_MAIL

router = APIRouter(prefix="/feedback", tags=["feedback"], responses=AUTHENTICATION_ERRORS)


@router.get("")
async def list_feedback(
    query: Annotated[schemas.FeedbackQuery, Query()], user: CurrentUser, session: DatabaseSession
) -> schemas.FeedbackPage:
    """List feedback, newest first. The search covers customer, product and description."""
    page = await service.list_feedback(session, user=user, query=query)
    return schemas.FeedbackPage.model_validate(page)


@router.get("/{id}", responses=declare_errors(ErrorCode.NOT_FOUND))
async def get_feedback(
    feedback_id: PathId, user: CurrentUser, session: DatabaseSession
) -> schemas.Feedback:
    feedback = await service.get_feedback(session, user=user, feedback_id=feedback_id)
    return schemas.Feedback.model_validate(feedback)


@router.put(
    "/{id}",
    dependencies=[DELIVER_MAIL],
    responses=declare_errors(ErrorCode.NOT_FOUND, ErrorCode.ALREADY_ATTACHED),
)
async def submit_feedback(
    feedback_id: PathId,
    values: schemas.FeedbackWrite,
    user: CurrentUser,
    session: DatabaseSession,
    settings: AppSettings,
) -> schemas.Feedback:
    """Create feedback and e-mail the product's stakeholders. A replay returns it unchanged."""
    feedback = await service.submit_feedback(
        session, settings, user=user, feedback_id=feedback_id, values=values
    )
    return schemas.Feedback.model_validate(feedback)


@router.patch("/{id}", responses=declare_errors(ErrorCode.NOT_FOUND))
async def update_feedback(
    feedback_id: PathId,
    values: schemas.FeedbackUpdate,
    _manager: CurrentManager,
    session: DatabaseSession,
) -> schemas.Feedback:
    feedback = await service.set_status(session, feedback_id=feedback_id, status=values.status)
    return schemas.Feedback.model_validate(feedback)


@router.post(
    "/{id}/notify", dependencies=[DELIVER_MAIL], responses=declare_errors(ErrorCode.NOT_FOUND)
)
async def notify_stakeholders(
    feedback_id: PathId, _manager: CurrentManager, session: DatabaseSession, settings: AppSettings
) -> schemas.Feedback:
    """E-mail the stakeholders that `unnotifiedCount` counts. Nobody receives a second notice."""
    feedback = await service.notify_stakeholders(session, settings, feedback_id=feedback_id)
    return schemas.Feedback.model_validate(feedback)
