import re
from datetime import UTC, datetime, timedelta
from io import BytesIO
from uuid import uuid4

from pypdf import PdfReader
from sqlalchemy import update

from fieldtally.quotations.models import Quotation
from tests.support.smtp import get_text

CUSTOMER_EMAIL = "dana@harbour.example"


def build_item(**overrides):
    item = {"description": "Bilge pump", "qty": "2", "unitPrice": "100", "discountPct": "10"}
    return item | overrides


def build_quotation_body(**overrides):
    return {
        "customerName": "Harbour Foods",
        "customerEmail": CUSTOMER_EMAIL,
        "items": [
            build_item(),
            build_item(description="Installation", qty="1", unitPrice="50", discountPct="0"),
        ],
        "taxPct": "20",
        "notes": "Delivery within 10 working days.",
        "validUntil": "2099-02-11",
    } | overrides


def build_quotation_path():
    return f"/quotations/{uuid4()}"


async def create_draft(client, **overrides):
    """Return the path of the draft."""
    path = build_quotation_path()
    (await client.put(path, json=build_quotation_body(**overrides))).raise_for_status()
    return path


async def create_sent_quotation(client, **overrides):
    path = await create_draft(client, **overrides)
    (await client.post(f"{path}/send", json={})).raise_for_status()
    return path


async def create_failed_quotation(client, inbox, **overrides):
    path = await create_draft(client, **overrides)
    inbox.is_down = True
    assert (await client.post(f"{path}/send", json={})).status_code == 502
    inbox.is_down = False
    return path


async def read_quotation(client, path):
    return (await client.get(path)).raise_for_status().json()


async def list_event_types(client, path):
    return [event["type"] for event in (await read_quotation(client, path))["history"]]


def get_id(path):
    return path.rpartition("/")[2]


async def update_quotation(session, path, **values):
    await session.execute(update(Quotation).where(Quotation.id == get_id(path)).values(**values))
    await session.commit()


def build_past_instant():
    return datetime.now(UTC) - timedelta(seconds=1)


def get_attached_pdf(message):
    [attachment] = message.iter_attachments()
    return attachment.get_content()


def get_link(message):
    """Return the path of the customer's page."""
    return re.search(r"https://fieldtally\.example(/q/\w+)", get_text(message)).group(1)


def list_page_texts(pdf):
    return [" ".join(page.extract_text().split()) for page in PdfReader(BytesIO(pdf)).pages]


def get_pdf_text(pdf):
    return " ".join(list_page_texts(pdf))
