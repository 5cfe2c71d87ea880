from typing import Literal

from fieldtally.events.service import Event
from fieldtally.users.models import User


def build_user_event(user: User, action: Literal["created", "updated"] = "updated") -> Event:
    return Event(type=f"user.{action}", id=user.id, owner_id=user.id)
