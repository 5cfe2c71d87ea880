from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from fieldtally.core.pagination import Page
from fieldtally.core.schemas import Coordinates, Email, Instant, Name, Schema, Text
from fieldtally.users.models import InviteStatus, Role

Region = Annotated[Text, Field(max_length=80), AfterValidator(lambda region: region or None)]


class LocationFix(Coordinates):
    at: Instant


class User(Schema):
    id: UUID
    name: str
    email: str
    role: Role
    active: bool
    region: str | None
    created_at: datetime
    last_location: LocationFix | None
    invite_status: InviteStatus


class UserPage(Page[User]):
    pass


class UserCreate(Schema):
    name: Name
    email: Email
    role: Role
    region: Region | None = None


class UserUpdate(Schema):
    """An omitted or null field is left unchanged, except that a null `region` clears it."""

    name: Name | None = None
    email: Email | None = None
    role: Role | None = None
    region: Region | None = None
    active: bool | None = None
