"""Expiring public links to files."""

from dataclasses import dataclass
from datetime import timedelta
from enum import StrEnum
from typing import Literal

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from fieldtally.core.resources import Resources
from fieldtally.core.settings import Settings
from fieldtally.core.time import get_current_time
from fieldtally.events.service import Event, emit_event
from fieldtally.files.models import ShareLog, StoredFile, Visibility
from fieldtally.pages.tokens import generate_link, hash_token
from fieldtally.users.models import User

PAGE_PREFIX = "/shared"
LINK_LIFETIME = timedelta(days=7)
# For this long after its expiry, a link's page still names the sender to ask for a new one.
EXPIRED_LINK_RETENTION = timedelta(days=30)


class ClosureReason(StrEnum):
    UNKNOWN = "unknown"
    DELETED = "deleted"
    REVOKED = "revoked"
    EXPIRED = "expired"


@dataclass(frozen=True)
class OpenLink:
    share: ShareLog
    stored_file: StoredFile
    sender: User


@dataclass(frozen=True)
class ClosedLink:
    reason: ClosureReason
    sender: User | None = None


def build_share_event(share: ShareLog, action: Literal["created", "updated"]) -> Event:
    return Event(type=f"share.{action}", id=share.id, owner_id=share.shared_by)


async def create_link(
    session: AsyncSession,
    settings: Settings,
    *,
    stored_file: StoredFile,
    sender: User,
    title: str,
    recipient_email: str | None = None,
    message: str = "",
) -> tuple[ShareLog, str]:
    """Return the log of a new link and its URL."""
    url, token_hash = generate_link(settings, PAGE_PREFIX)
    now = get_current_time()
    share = ShareLog(
        file_id=stored_file.id,
        shared_by=sender.id,
        token_hash=token_hash,
        recipient_email=recipient_email,
        title=title,
        message=message,
        sent_at=now,
        expires_at=now + LINK_LIFETIME,
    )
    session.add(share)
    await session.flush()
    return share, url


async def resolve_link(session: AsyncSession, token: str) -> OpenLink | ClosedLink:
    result = await session.execute(
        select(ShareLog, StoredFile, User)
        .join(User, User.id == ShareLog.shared_by)
        .outerjoin(StoredFile, StoredFile.id == ShareLog.file_id)
        .where(ShareLog.token_hash == hash_token(token))
    )
    row = result.one_or_none()
    if row is None:
        return ClosedLink(ClosureReason.UNKNOWN)
    share, stored_file, sender = row
    if stored_file is None or stored_file.visibility is Visibility.NOBODY:
        return ClosedLink(ClosureReason.DELETED, sender)
    if share.revoked_at is not None:
        return ClosedLink(ClosureReason.REVOKED, sender)
    if share.expires_at <= get_current_time():
        return ClosedLink(ClosureReason.EXPIRED, sender)
    return OpenLink(share, stored_file, sender)


async def record_opening(session: AsyncSession, share: ShareLog) -> None:
    if share.opened_at is None:
        share.opened_at = get_current_time()
        await emit_event(session, build_share_event(share, "updated"))


async def remove_expired_links(resources: Resources) -> None:
    """Erase the token and message of long-expired links. Their history remains."""
    async with resources.session_factory.begin() as session:
        await session.execute(
            update(ShareLog)
            .where(
                ShareLog.token_hash.is_not(None),
                ShareLog.expires_at < get_current_time() - EXPIRED_LINK_RETENTION,
            )
            .values(token_hash=None, message="")
        )
