from calendar import SATURDAY
from datetime import timedelta
from uuid import uuid4

from fieldtally.entries.models import Entry, EntryType
from fieldtally.users.models import User
from seed.context import SeedContext
from seed.customers import choose_customer

DAY_COUNT = 90
FOLLOW_UP_PROBABILITY = 0.3
MAX_OVERDUE_DAYS = 3
# The team has been busier in these last days, so that the dashboard shows a rise.
BUSY_DAY_COUNT = 30
# The test salesperson always has one follow-up overdue and one due today.
SALESPERSON_DUE_DAYS_AGO = [2, 0]
# A member logs nothing on days that start this long after their last location.
MAX_LOCATION_AGE = timedelta(hours=12)
MAX_OFFSET_DEGREES = 0.06

TYPE_WEIGHTS = {EntryType.MEETING: 4, EntryType.CALL: 4, EntryType.CHAT: 2, EntryType.OTHER: 1}

NOTES = {
    EntryType.MEETING: [
        "Walked the site together. They want a price for two more locations.",
        "Demo went well. Finance has to sign off before the end of the quarter.",
        "Annual review. Happy with the service, less so with delivery times.",
        "Comparing us with their current supplier. Installation cost is the main concern.",
        "Agreed a four-week trial at the main branch. Needs a start date from us.",
        "Met the new operations lead and went through the renewal terms.",
        "Refit planned for next quarter. Asked for a quotation with a volume discount.",
    ],
    EntryType.CALL: [
        "Went through the quotation line by line. Asked for 5% off the larger order.",
        "Budget is approved. Purchase order to follow this week.",
        "No answer, left a voicemail about the renewal.",
        "Confirmed the delivery slot and who will be on site.",
        "Not buying this quarter, but open to a visit once the move is done.",
        "Checked in after the installation. No problems so far.",
    ],
    EntryType.CHAT: [
        "Asked for the latest price list and lead times.",
        "Sent photos of the space. Needs measuring before we can quote.",
        "Wants to move our visit to the afternoon.",
        "Introduced me to a colleague who runs their second site.",
    ],
    EntryType.OTHER: [
        "Dropped off samples and brochures at reception.",
        "Met at the regional trade show. Interested in the new range.",
        "Trained six staff on the new equipment.",
    ],
}


def choose_entry_count(context: SeedContext, member: User, days_ago: int) -> int:
    if member.located_at and member.located_at < context.get_day_start(days_ago) - MAX_LOCATION_AGE:
        return 0
    if days_ago == 0:
        return 1 if member.is_manager else context.random.randint(2, 4)
    if member.is_manager or context.get_day_start(days_ago).weekday() >= SATURDAY:
        return int(context.random.random() < 0.3)
    return context.random.randint(2 if days_ago < BUSY_DAY_COUNT else 1, 4)


def add_follow_up(context: SeedContext, entry: Entry, due_days_ago: int) -> None:
    """Old follow-ups are done, which leaves a few overdue, due today and upcoming."""
    entry.follow_up_at = context.get_day_start(due_days_ago) + timedelta(hours=12)
    if due_days_ago > MAX_OVERDUE_DAYS:
        entry.follow_up_done_at = context.choose_instant(due_days_ago)


def build_entry(context: SeedContext, member: User, days_ago: int) -> Entry:
    random = context.random
    [entry_type] = random.choices(list(TYPE_WEIGHTS), list(TYPE_WEIGHTS.values()))
    customer = choose_customer(context, member)
    occurred_at = context.choose_instant(days_ago)
    entry = Entry(
        id=uuid4(),
        owner_id=member.id,
        type=entry_type,
        contact_name=customer.contact_name,
        company=customer.company,
        notes=random.choice(NOTES[entry_type]),
        occurred_at=occurred_at,
        created_at=occurred_at,
        updated_at=occurred_at,
    )
    if member.latitude is not None and member.longitude is not None:
        entry.latitude = member.latitude + random.uniform(-1, 1) * MAX_OFFSET_DEGREES
        entry.longitude = member.longitude + random.uniform(-1, 1) * MAX_OFFSET_DEGREES
    return entry


async def seed_entries(context: SeedContext) -> None:
    for member in context.members:
        for days_ago in range(DAY_COUNT):
            for _ in range(choose_entry_count(context, member, days_ago)):
                entry = build_entry(context, member, days_ago)
                if context.random.random() < FOLLOW_UP_PROBABILITY:
                    add_follow_up(context, entry, days_ago - context.random.randint(1, 10))
                context.session.add(entry)

    for due_days_ago in SALESPERSON_DUE_DAYS_AGO:
        entry = build_entry(context, context.members[1], due_days_ago + 7)
        add_follow_up(context, entry, due_days_ago)
        context.session.add(entry)
