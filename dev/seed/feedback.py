from uuid import uuid4

from sqlalchemy import null, select

from fieldtally.feedback.models import Feedback, FeedbackKind, FeedbackPriority, FeedbackStatus
from fieldtally.mail.models import MailStatus, OutboxMessage
from fieldtally.products.models import Product
from fieldtally.stakeholders.models import Stakeholder
from seed.context import SeedContext
from seed.customers import choose_customer

# Each name with the SKU prefixes of their products. The dispensers (CD) have no stakeholder.
STAKEHOLDERS = {
    "Ines Duarte": ("WS", "SL"),
    "Noah Berger": ("WS", "RO", "MB", "UV"),
    "Greta Nilsson": ("BP", "DP", "TK", "BF"),
    "Tariq Mahmood": ("FC", "RO"),
    "Wendy Liu": ("SV",),
}

COMPLAINT = FeedbackKind.COMPLAINT
REQUEST = FeedbackKind.FEATURE_REQUEST
LOW, NORMAL, HIGH = FeedbackPriority

# Newest first.
REPORTS = [
    ("WS-40", COMPLAINT, HIGH, "The bypass valve drips after every regeneration. Second visit."),
    ("CD-30", COMPLAINT, NORMAL, "Sparkling water comes out flat during the lunch rush."),
    ("RO-300", REQUEST, NORMAL, "They want a text message when the membrane is due for a change."),
    ("BP-200", COMPLAINT, HIGH, "Guests on the floor above can hear the pump at night."),
    ("FC-ES", REQUEST, LOW, "A pack of six, so that they order once a year for all sites."),
    ("SV-INST", COMPLAINT, NORMAL, "The installer came two hours late and nobody called ahead."),
    ("BF-01", REQUEST, NORMAL, "A lower spout, so that the youngest pupils can reach it."),
    ("UV-12", COMPLAINT, NORMAL, "The lamp alarm sounds although the lamp is a month old."),
    ("WS-80", REQUEST, HIGH, "They need Modbus output before they order for three more sites."),
    ("SL-25", REQUEST, LOW, "The bags are too heavy for their staff. They would buy 10 kg bags."),
    ("TK-200", COMPLAINT, LOW, "The lid arrived scratched. They kept the tank."),
    ("SV-YEAR", REQUEST, NORMAL, "Service visits before 7 am, while the kitchen is still closed."),
    ("DP-05", COMPLAINT, NORMAL, "The display is unreadable in a dim plant room."),
    ("WS-20", REQUEST, LOW, "A wall bracket for sites without floor space."),
]
DAYS_BETWEEN_REPORTS = 2
# Older reports have progressed further.
STATUSES = (
    [FeedbackStatus.OPEN] * 5 + [FeedbackStatus.IN_PROGRESS] * 4 + [FeedbackStatus.CLOSED] * 5
)


def build_stakeholder(name: str, products: list[Product]) -> Stakeholder:
    return Stakeholder(
        name=name,
        email=f"{name.replace(' ', '.').lower()}@clearwater.example",
        assigned_products=[
            product for product in products if product.sku.startswith(STAKEHOLDERS[name])
        ],
    )


def build_delivered_notice(feedback: Feedback, stakeholder: Stakeholder) -> OutboxMessage:
    return OutboxMessage(
        id=uuid4(),
        recipient=stakeholder.email,
        status=MailStatus.DELIVERED,
        next_attempt_at=null(),
        expires_at=feedback.created_at,
        reference_id=feedback.id,
    )


async def seed_feedback(context: SeedContext) -> None:
    session = context.session
    products = {product.sku: product for product in await session.scalars(select(Product))}
    stakeholders = [build_stakeholder(name, list(products.values())) for name in STAKEHOLDERS]
    session.add_all(stakeholders)

    for index, (sku, kind, priority, description) in enumerate(REPORTS):
        # The test salesperson owns every second report.
        member = context.random.choice(context.members) if index % 2 else context.members[1]
        product = products[sku]
        feedback = Feedback(
            id=uuid4(),
            owner_id=member.id,
            kind=kind,
            customer_name=choose_customer(context, member).company,
            product_id=product.id,
            product_name=product.name,
            priority=priority,
            description=description,
            status=STATUSES[index],
            created_at=context.choose_instant(index * DAYS_BETWEEN_REPORTS),
        )
        session.add(feedback)
        session.add_all(
            build_delivered_notice(feedback, stakeholder)
            for stakeholder in stakeholders
            if product in stakeholder.assigned_products
        )
