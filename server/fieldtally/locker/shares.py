"""Sharing locker files with customers, and the history of those shares."""

from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldtally.core.errors import NotFoundError
from fieldtally.core.pagination import Keyset, RecordPage, fetch_page
from fieldtally.core.settings import Settings
from fieldtally.core.time import get_current_time
from fieldtally.events.service import emit_event
from fieldtally.files.descriptions import describe_file, format_expiry
from fieldtally.files.links import LINK_LIFETIME, build_share_event, create_link
from fieldtally.files.models import ShareLog
from fieldtally.locker.models import LockerFile
from fieldtally.locker.schemas import ShareCreate, ShareQuery
from fieldtally.mail.message import Mail, Mailbox
from fieldtally.mail.models import MailStatus
from fieldtally.mail.outbox import cancel_messages, enqueue_mail
from fieldtally.organization.service import get_organization
from fieldtally.users.models import User

NEWEST_FIRST = Keyset(ShareLog.sent_at, ShareLog.id, descending=True)


def select_visible_shares(user: User) -> Select[ShareLog]:
    statement = select(ShareLog).join(LockerFile, LockerFile.storage_id == ShareLog.file_id)
    return statement if user.is_manager else statement.where(ShareLog.shared_by == user.id)


async def list_shares(
    session: AsyncSession, *, user: User, query: ShareQuery
) -> RecordPage[ShareLog]:
    statement = select_visible_shares(user).where(ShareLog.file_id == query.file_id)
    return await fetch_page(session, statement, keyset=NEWEST_FIRST, model=ShareLog, query=query)


async def get_share(session: AsyncSession, *, user: User, share_id: UUID) -> ShareLog:
    share = await session.scalar(select_visible_shares(user).where(ShareLog.id == share_id))
    if share is None:
        raise NotFoundError("Share", share_id)
    return share


async def share_file(
    session: AsyncSession, settings: Settings, *, user: User, storage_id: UUID, values: ShareCreate
) -> tuple[ShareLog, str]:
    """Return the new share and the URL of its link."""
    # The lock makes a concurrent deletion wait, so that it cancels this mail too.
    locker_file = await session.scalar(
        select(LockerFile)
        .filter_by(storage_id=storage_id)
        .with_for_update(read=True, of=LockerFile)
    )
    if locker_file is None:
        raise NotFoundError("Locker file with storageId", storage_id)

    share, url = await create_link(
        session,
        settings,
        stored_file=locker_file.stored_file,
        sender=user,
        title=locker_file.title,
        recipient_email=values.recipient_email,
        message=values.message,
    )
    if values.recipient_email is not None:
        organization = await get_organization(session)
        mail = Mail(
            recipient=Mailbox(values.recipient_email),
            reply_to=Mailbox(user.email, user.name),
            sender_name=organization.name or user.name,
            subject=f"{user.name} shared “{share.title}” with you",
            template="locker/templates/share",
            context={
                "sender": user,
                "share": share,
                "url": url,
                "description": describe_file(locker_file.stored_file),
                "expiry": format_expiry(share.expires_at, organization.time_zone),
            },
        )
        await enqueue_mail(
            session,
            settings,
            mail,
            reference_id=share.id,
            status_event=build_share_event(share, "updated"),
            lifetime=LINK_LIFETIME,
        )
    await emit_event(session, build_share_event(share, "created"))
    await session.refresh(share)
    return share, url


async def revoke_share(session: AsyncSession, *, user: User, share_id: UUID) -> ShareLog:
    share = await get_share(session, user=user, share_id=share_id)
    if share.revoked_at is None:
        share.revoked_at = get_current_time()
        await cancel_messages(session, share.id)
        await emit_event(session, build_share_event(share, "updated"))
        await session.refresh(share, ["mail_status"])
    return share


async def cancel_share_mail(session: AsyncSession, *, storage_id: UUID) -> None:
    share_ids = await session.scalars(
        select(ShareLog.id).where(
            ShareLog.file_id == storage_id,
            ShareLog.mail_status.in_([MailStatus.QUEUED, MailStatus.RETRYING]),
        )
    )
    await cancel_messages(session, *share_ids)
