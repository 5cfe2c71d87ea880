from datetime import timedelta
from io import BytesIO
from pathlib import Path

from sqlalchemy import null

from fieldtally.files.links import LINK_LIFETIME, create_link
from fieldtally.files.models import Visibility
from fieldtally.files.service import inspect_file
from fieldtally.files.storage import write_content
from fieldtally.files.thumbnails import create_thumbnail
from fieldtally.locker.models import LockerFile
from fieldtally.mail.models import MailStatus, OutboxMessage
from fieldtally.users.models import User
from seed.context import SeedContext
from seed.customers import choose_customer

FILE_DIRECTORY = Path(__file__).parent / "locker_files"

# File name, title and tags, newest first.
FILES = [
    ("price-list.pdf", "Trade price list", ["pricing"]),
    ("company-overview.pptx", "Company overview", ["pitch"]),
    ("dispenser-demo.mp4", "Dispenser demo", ["dispensers", "demo"]),
    ("ws-40-data-sheet.pdf", "WS-40 data sheet", ["softeners"]),
    ("savings-calculator.xlsx", "Savings calculator", ["pricing", "dispensers"]),
    ("plant-room.jpg", "Plant room layout", ["softeners", "installation"]),
    ("hotel-case-study.pdf", "Hotel case study", ["hotels", "pitch"]),
    ("service-terms.docx", "Service terms", ["legal"]),
]
SHARED_FILE_COUNT = 4
NEWEST_FILE_AGE_DAYS = 12


async def add_file(
    context: SeedContext, index: int, name: str, title: str, tags: list[str]
) -> LockerFile:
    owner = context.members[index % 3]
    source = BytesIO((FILE_DIRECTORY / name).read_bytes())
    stored_file = await inspect_file(uploader=owner, name=name, source=source)
    stored_file.visibility = Visibility.EVERYONE
    locker_file = LockerFile(
        owner_id=owner.id,
        stored_file=stored_file,
        kind=stored_file.kind,
        title=title,
        tags=tags,
        created_at=context.choose_instant(NEWEST_FILE_AGE_DAYS + 3 * index),
    )
    context.session.add(locker_file)
    await context.session.flush()
    await write_content(context.settings, stored_file.id, source)
    stored_file.has_thumbnail = await create_thumbnail(context.settings, stored_file)
    return locker_file


async def add_share(context: SeedContext, file: LockerFile, sender: User, days_ago: int) -> None:
    recipient = choose_customer(context, sender).email
    share, _ = await create_link(
        context.session,
        context.settings,
        stored_file=file.stored_file,
        sender=sender,
        title=file.title,
        recipient_email=recipient,
    )
    share.sent_at = context.choose_instant(days_ago)
    share.expires_at = share.sent_at + LINK_LIFETIME
    if days_ago > 1:
        share.opened_at = share.sent_at + timedelta(hours=2)
    message = OutboxMessage(
        id=share.id,
        recipient=recipient,
        status=MailStatus.DELIVERED,
        next_attempt_at=null(),
        expires_at=share.expires_at,
        reference_id=share.id,
    )
    context.session.add(message)


async def seed_locker(context: SeedContext) -> None:
    _, salesperson, colleague, *_ = context.members
    files = [await add_file(context, index, *row) for index, row in enumerate(FILES)]
    for file in files[:SHARED_FILE_COUNT]:
        for sender, days_ago in [
            (salesperson, 1),
            (colleague, 2),
            (salesperson, 4),
            (salesperson, 9),
        ]:
            await add_share(context, file, sender, days_ago)
