from typing import Annotated

from fastapi import APIRouter, Query, status

from fieldtally.auth.dependencies import AUTHENTICATION_ERRORS, CurrentManager
from fieldtally.core.errors import ErrorCode, declare_errors
from fieldtally.core.pagination import PageQuery
from fieldtally.core.parameters import PathId
from fieldtally.core.resources import DatabaseSession
from fieldtally.stakeholders import schemas, service

router = APIRouter(prefix="/stakeholders", tags=["stakeholders"], responses=AUTHENTICATION_ERRORS)


@router.get("")
async def list_stakeholders(
    query: Annotated[PageQuery, Query()], _manager: CurrentManager, session: DatabaseSession
) -> schemas.StakeholderPage:
    """List stakeholders by name. The search covers name and e-mail address."""
    page = await service.list_stakeholders(session, query=query)
    return schemas.StakeholderPage.model_validate(page)


@router.post("", status_code=status.HTTP_201_CREATED)
async def create_stakeholder(
    values: schemas.StakeholderWrite, _manager: CurrentManager, session: DatabaseSession
) -> schemas.Stakeholder:
    stakeholder = await service.create_stakeholder(session, values=values)
    return schemas.Stakeholder.model_validate(stakeholder)


@router.get("/{id}", responses=declare_errors(ErrorCode.NOT_FOUND))
async def get_stakeholder(
    stakeholder_id: PathId, _manager: CurrentManager, session: DatabaseSession
) -> schemas.Stakeholder:
    stakeholder = await service.get_stakeholder(session, stakeholder_id=stakeholder_id)
    return schemas.Stakeholder.model_validate(stakeholder)


@router.put("/{id}", responses=declare_errors(ErrorCode.NOT_FOUND))
async def update_stakeholder(
    stakeholder_id: PathId,
    values: schemas.StakeholderWrite,
    _manager: CurrentManager,
    session: DatabaseSession,
) -> schemas.Stakeholder:
    stakeholder = await service.update_stakeholder(
        session, stakeholder_id=stakeholder_id, values=values
    )
    return schemas.Stakeholder.model_validate(stakeholder)


@router.delete(
    "/{id}", status_code=status.HTTP_204_NO_CONTENT, responses=declare_errors(ErrorCode.NOT_FOUND)
)
async def delete_stakeholder(
    stakeholder_id: PathId, _manager: CurrentManager, session: DatabaseSession
) -> None:
    await service.delete_stakeholder(session, stakeholder_id=stakeholder_id)
