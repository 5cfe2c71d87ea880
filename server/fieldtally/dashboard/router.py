from typing import Annotated

from fastapi import APIRouter, Query

from fieldtally.auth.dependencies import AUTHENTICATION_ERRORS, CurrentManager
from fieldtally.core.resources import DatabaseSession
from fieldtally.dashboard import schemas, service

router = APIRouter(prefix="/dashboard", tags=["dashboard"], responses=AUTHENTICATION_ERRORS)


@router.get("")
async def get_dashboard(
    query: Annotated[schemas.DashboardQuery, Query()],
    _manager: CurrentManager,
    session: DatabaseSession,
) -> schemas.Dashboard:
    """Summarize the team's activity over calendar days in `timeZone`."""
    return await service.build_dashboard(session, query=query)
