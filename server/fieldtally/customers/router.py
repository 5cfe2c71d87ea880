from typing import Annotated

from fastapi import APIRouter, Query

from fieldtally.auth.dependencies import AUTHENTICATION_ERRORS, CurrentUser
from fieldtally.core.resources import DatabaseSession
from fieldtally.customers import schemas, service

router = APIRouter(prefix="/customers", tags=["customers"], responses=AUTHENTICATION_ERRORS)


@router.get("")
async def list_customer_suggestions(
    query: Annotated[schemas.SuggestionQuery, Query()], user: CurrentUser, session: DatabaseSession
) -> schemas.CustomerSuggestionList:
    """Suggest customers from the visible records, most recent first.

    A customer's history is `/entries`, `/quotations` and `/feedback` with the `customer` filter.
    """
    rows = await service.list_suggestions(session, user=user, query=query)
    return schemas.CustomerSuggestionList.model_validate({"items": rows})
