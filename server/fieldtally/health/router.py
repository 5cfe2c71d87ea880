from typing import Literal

from fastapi import APIRouter
from sqlalchemy import text

from fieldtally.core.resources import DatabaseSession
from fieldtally.core.schemas import Schema

router = APIRouter(tags=["health"])


class Health(Schema):
    status: Literal["ok"]


@router.get("/health")
async def check_health(session: DatabaseSession) -> Health:
    """Run one database query."""
    await session.execute(text("SELECT 1"))
    return Health(status="ok")
