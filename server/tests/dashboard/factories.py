from datetime import UTC, datetime
from decimal import Decimal
from uuid import uuid4

from fieldtally.quotations.models import Quotation, QuotationOutcome, QuotationStatus
from tests.support.database import insert_record

# 23:45 on 10 March in Phoenix, which is UTC-7 all year. New York began daylight saving on the 9th.
NOW = datetime.fromisoformat("2025-03-11T06:45:00Z")


async def insert_quotation(session, owner, total="100.00", **overrides):
    """Store a quotation that was sent at `NOW` and awaits an answer."""
    values = {
        "id": uuid4(),
        "owner_id": owner.id,
        "customer_name": "Harbour Foods",
        "customer_email": "dana@harbour.example",
        "currency": "USD",
        "items": [],
        "tax_pct": Decimal(0),
        "subtotal": Decimal(total),
        "total": Decimal(total),
        "notes": "",
        "created_at": NOW,
        "stored_status": QuotationStatus.SENT,
        "sent_at": NOW,
        "stored_outcome": QuotationOutcome.AWAITING,
        "expires_at": datetime(2099, 1, 1, tzinfo=UTC),
    }
    return await insert_record(session, Quotation(**values | overrides))


async def insert_unsent_quotation(session, owner, status, **overrides):
    values = {"stored_status": status, "sent_at": None, "stored_outcome": None}
    return await insert_quotation(session, owner, **values | overrides)
