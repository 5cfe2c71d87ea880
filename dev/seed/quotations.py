from datetime import datetime, timedelta
from decimal import Decimal
from io import BytesIO
from uuid import uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import select

from fieldtally.core.time import get_day_start
from fieldtally.files.formats import FileKind
from fieldtally.files.models import StoredFile, Visibility
from fieldtally.files.storage import write_content
from fieldtally.organization.models import Organization
from fieldtally.organization.service import get_organization
from fieldtally.products.models import Product
from fieldtally.quotations.models import Quotation, QuotationOutcome, QuotationStatus
from fieldtally.quotations.numbering import allocate_number
from fieldtally.quotations.outcomes import store_expiry
from fieldtally.quotations.pdf import PDF_MIME_TYPE, build_file_name, render_pdf
from fieldtally.quotations.presentation import build_view
from fieldtally.quotations.schemas import QuoteItemWrite
from fieldtally.quotations.totals import set_items
from fieldtally.quotations.values import QuotationEventType
from fieldtally.users.models import User
from seed.context import SeedContext
from seed.customers import CUSTOMERS, choose_customer

DAY_COUNT = 75
QUOTATION_COUNT = 80
# Older quotations are priced below the catalog, so that Duplicate has changes to report.
PRICE_RISE_DAYS_AGO = 21
PREVIOUS_PRICE_FACTOR = Decimal("0.95")

State = QuotationStatus | QuotationOutcome

STATE_WEIGHTS: dict[State, int] = {
    QuotationStatus.DRAFT: 1,
    QuotationOutcome.AWAITING: 3,
    QuotationOutcome.OPENED: 4,
    QuotationOutcome.ACCEPTED: 8,
    QuotationOutcome.DECLINED: 3,
}
# The test salesperson has one quotation in each state: its age in days, and the state.
SALESPERSON_STATES: list[tuple[int, State]] = [
    (0, QuotationStatus.DRAFT),
    (0, QuotationOutcome.AWAITING),
    (1, QuotationOutcome.ACCEPTED),
    (2, QuotationOutcome.OPENED),
    (3, QuotationStatus.FAILED),
    (6, QuotationOutcome.DECLINED),
    (12, QuotationOutcome.WITHDRAWN),
    (40, QuotationOutcome.EXPIRED),
]

NOTES = [
    "",
    "Installation is planned for a weekday morning and takes about three hours.",
    "Includes removal and recycling of the existing equipment.",
    "The discount applies if all items are ordered together.",
]
DECLINE_REASONS = [None, "Over our budget for this year.", "We have postponed the refit."]
CONTACT_NAMES = {customer.company: customer.contact_name for customer in CUSTOMERS}


def build_item(context: SeedContext, product: Product, days_ago: int) -> QuoteItemWrite:
    factor = PREVIOUS_PRICE_FACTOR if days_ago > PRICE_RISE_DAYS_AGO else 1
    is_consumable = product.unit_price < 30
    return QuoteItemWrite(
        product_id=product.id,
        description=product.name,
        qty=Decimal(context.random.choice([12, 24, 40] if is_consumable else [1, 1, 2, 3])),
        unit_price=round(product.unit_price * factor, 2),
        discount_pct=Decimal(context.random.choice([0, 0, 5, 10])),
    )


def build_draft(
    context: SeedContext, organization: Organization, owner: User, created_at: datetime
) -> Quotation:
    customer = choose_customer(context, owner)
    return Quotation(
        id=uuid4(),
        owner_id=owner.id,
        customer_name=customer.company,
        customer_email=customer.email,
        currency=organization.currency,
        notes=context.random.choice(NOTES),
        valid_until=created_at.date() + timedelta(days=organization.default_validity_days),
        history=[],
        created_at=created_at,
        updated_at=created_at,
    )


async def add_number_and_pdf(
    context: SeedContext, organization: Organization, quotation: Quotation, owner: User
) -> None:
    day = quotation.created_at.astimezone(ZoneInfo(organization.time_zone)).date()
    quotation.number = await allocate_number(context.session, day.year)
    quotation.terms = organization.default_terms
    if quotation.valid_until is not None:
        next_day = quotation.valid_until + timedelta(days=1)
        quotation.expires_at = get_day_start(next_day, organization.time_zone)

    # `store_file` commits, which the seed's single transaction does not allow.
    view = build_view(quotation, organization, owner)
    pdf = await render_pdf(context.settings, view, organization, day=day)
    stored_file = StoredFile(
        uploader_id=owner.id,
        visibility=Visibility.OWNER_AND_MANAGERS,
        name=build_file_name(view),
        mime_type=PDF_MIME_TYPE,
        kind=FileKind.DOCUMENT,
        size_bytes=len(pdf),
    )
    context.session.add(stored_file)
    await context.session.flush()
    await write_content(context.settings, stored_file.id, BytesIO(pdf))
    quotation.pdf_storage_id = stored_file.id


def add_history(context: SeedContext, quotation: Quotation, owner: User, state: State) -> None:
    sent_at, email = quotation.created_at, quotation.customer_email
    if isinstance(state, QuotationStatus):
        quotation.stored_status = state
        quotation.add_event(QuotationEventType.SEND_FAILED, at=sent_at, recipient_email=email)
        return

    quotation.stored_status, quotation.sent_at = QuotationStatus.SENT, sent_at
    quotation.add_event(QuotationEventType.SENT, at=sent_at, recipient_email=email)
    delay = min(context.now - sent_at, timedelta(days=3)) * context.random.uniform(0.3, 0.9)
    if state not in (QuotationOutcome.AWAITING, QuotationOutcome.WITHDRAWN):
        quotation.add_event(QuotationEventType.OPENED, at=sent_at + delay / 4)
    event_values: dict[QuotationOutcome, dict[str, str | None]] = {
        QuotationOutcome.ACCEPTED: {"signer_name": CONTACT_NAMES[quotation.customer_name]},
        QuotationOutcome.DECLINED: {"note": context.random.choice(DECLINE_REASONS)},
        QuotationOutcome.WITHDRAWN: {"recorded_by": owner.name, "note": "Wrong quantities."},
    }
    if state in event_values:
        quotation.add_event(QuotationEventType(state), at=sent_at + delay, **event_values[state])
    is_expired = state is QuotationOutcome.EXPIRED
    quotation.stored_outcome = QuotationOutcome.OPENED if is_expired else state
    store_expiry(quotation)


def plan_quotations(context: SeedContext) -> list[tuple[datetime, User, State]]:
    """Return the oldest first, so that the numbers follow the dates."""
    random = context.random
    salespeople = [member for member in context.members if not member.is_manager]
    states = random.choices(list(STATE_WEIGHTS), list(STATE_WEIGHTS.values()), k=QUOTATION_COUNT)
    plans = [(random.randrange(DAY_COUNT), random.choice(salespeople), state) for state in states]
    plans += [(days_ago, context.members[1], state) for days_ago, state in SALESPERSON_STATES]
    dated_plans = [(context.choose_instant(age), owner, state) for age, owner, state in plans]
    return sorted(dated_plans, key=lambda plan: plan[0])


async def seed_quotations(context: SeedContext) -> None:
    session, random = context.session, context.random
    organization = await get_organization(session)
    products = list(await session.scalars(select(Product).where(Product.active).order_by("sku")))
    for created_at, owner, state in plan_quotations(context):
        quotation = build_draft(context, organization, owner, created_at)
        days_ago = (context.now - created_at).days
        chosen_products = random.sample(products, random.randint(2, 3))
        items = [build_item(context, product, days_ago) for product in chosen_products]
        set_items(quotation, items, organization.default_tax_pct)
        if state is not QuotationStatus.DRAFT:
            await add_number_and_pdf(context, organization, quotation, owner)
            add_history(context, quotation, owner, state)
        session.add(quotation)
