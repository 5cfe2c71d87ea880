import struct
from io import BytesIO

import pypdfium2
import pytest
from PIL import Image
from pypdf import PdfReader

from tests.organization.factories import create_organization
from tests.quotations.factories import (
    build_item,
    create_draft,
    create_sent_quotation,
    get_attached_pdf,
    get_pdf_text,
    list_page_texts,
    read_quotation,
)

A4_WIDTH_POINTS = 595


async def render_draft(client, **overrides):
    path = await create_draft(client, **overrides)
    return (await client.get(f"{path}/pdf")).raise_for_status().content


async def test_pdf_has_every_part_of_the_quotation(salesperson_client, session, inbox, set_clock):
    await create_organization(
        session, address="240 Harbor Road", tax_number="12-345", default_terms="Net 30 days."
    )
    set_clock("2025-03-10T09:00:00Z")

    await create_sent_quotation(salesperson_client)

    text = get_pdf_text(get_attached_pdf(inbox.messages[0]))
    expected_parts = [
        "Quotation Q-2025-0001",
        "Harbour Foods dana@harbour.example",
        "Clearwater Systems 240 Harbor Road Tax number: 12-345 Sam Rivera sam@team.example",
        "10 March 2025",
        "11 February 2099",
        "1 Bilge pump 2 $100.00 10% $180.00",
        "2 Installation 1 $50.00 $50.00",
        "Subtotal $230.00 Tax 20% $46.00 Total $276.00",
        "Delivery within 10 working days.",
        "Net 30 days.",
        "Page 1 of 1",
    ]
    assert [part for part in expected_parts if part not in text] == []


async def test_salesperson_is_the_seller_until_the_organization_has_a_name(salesperson_client):
    assert "FROM Sam Rivera" in get_pdf_text(await render_draft(salesperson_client))


async def test_pdf_shows_the_logo(manager_client):
    logo = BytesIO()
    Image.new("RGBA", (300, 80), "navy").save(logo, "PNG")
    await manager_client.post("/organization/logo", files={"file": ("logo.png", logo.getvalue())})

    pdf = await render_draft(manager_client)

    assert len(PdfReader(BytesIO(pdf)).pages[0].images) == 1


async def test_preview_says_draft_and_takes_no_number(salesperson_client, draft_path):
    response = await salesperson_client.get(f"{draft_path}/pdf")

    assert "Quotation Draft" in get_pdf_text(response.content)
    path = await create_sent_quotation(salesperson_client)
    assert (await read_quotation(salesperson_client, path))["number"].endswith("-0001")


async def test_empty_draft_has_a_preview(salesperson_client):
    pdf = await render_draft(
        salesperson_client, customerName="", customerEmail="", items=[], validUntil=None
    )

    assert "Total $0.00" in get_pdf_text(pdf)


async def test_sent_pdf_does_not_change_with_the_organization(
    salesperson_client, sent_path, session, inbox
):
    await create_organization(session, name="Renamed")

    response = await salesperson_client.get(f"{sent_path}/pdf")

    assert response.content == get_attached_pdf(inbox.messages[0])


async def test_currency_without_minor_units_keeps_two_decimals(salesperson_client):
    items = [build_item(qty="1", unitPrice="10.50", discountPct="0")]

    pdf = await render_draft(salesperson_client, currency="JPY", items=items, taxPct="0")

    assert "Total ¥10.50" in get_pdf_text(pdf)


async def test_currency_code_is_spaced_from_the_amount(salesperson_client):
    assert "Total CHF 276.00" in get_pdf_text(
        await render_draft(salesperson_client, currency="CHF")
    )


@pytest.mark.parametrize("name", ["Łąka 北京 شركة", "Київ Αθήνα", "שלום", "भारत", "ไทย", "✓ 😀"])
async def test_customer_name_prints_no_missing_glyph(salesperson_client, name):
    pdf = await render_draft(salesperson_client, customerName=name)

    operations = PdfReader(BytesIO(pdf)).pages[0].get_contents().operations
    strings = [operands[0] for operands, operator in operations if operator == b"Tj"]
    strings += [
        part for operands, operator in operations if operator == b"TJ" for part in operands[0]
    ]
    glyph_bytes = b"".join(getattr(string, "original_bytes", b"") for string in strings)
    # Glyph ids have two bytes, and id 0 is the box of a missing glyph.
    assert min(glyph_id for (glyph_id,) in struct.iter_unpack(">H", glyph_bytes)) > 0


async def test_markup_in_a_field_stays_text(salesperson_client):
    markup = '#panic("x") *bold* $x$ <b> \\ // --'

    pdf = await render_draft(salesperson_client, items=[build_item(description=markup)])

    assert markup in get_pdf_text(pdf)


async def test_long_word_stays_on_the_page(salesperson_client):
    pdf = await render_draft(salesperson_client, items=[build_item(description="W" * 300)])

    text_page = pypdfium2.PdfDocument(pdf)[0].get_textpage()
    right_edges = [text_page.get_charbox(index)[2] for index in range(text_page.count_chars())]
    assert max(right_edges) < A4_WIDTH_POINTS


@pytest.fixture
async def long_pdf_pages(salesperson_client):
    """50 items, of which one has a description of 40 lines."""
    items = [build_item(description=f"Part {index:02d}") for index in range(50)]
    items[9]["description"] += "".join(f"\nDetail {index:02d}" for index in range(39))
    return list_page_texts(await render_draft(salesperson_client, items=items))


def test_each_page_of_items_repeats_the_column_headings(long_pdf_pages):
    item_pages = [page for page in long_pdf_pages if "Part" in page]

    assert len(item_pages) >= 3
    assert all("ITEM QTY UNIT PRICE DISCOUNT AMOUNT" in page for page in item_pages)


def test_page_breaks_lose_and_repeat_no_line(long_pdf_pages):
    text = " ".join(long_pdf_pages)

    lines = [f"Part {index:02d}" for index in range(50)]
    lines += [f"Detail {index:02d}" for index in range(39)]
    assert [line for line in lines if text.count(line) != 1] == []


async def test_child_process_renders_the_same_text(salesperson_client, monkeypatch):
    items = [build_item(description="Café 北京")]
    expected_text = get_pdf_text(await render_draft(salesperson_client, items=items))
    monkeypatch.setattr("fieldtally.quotations.pdf.MAX_IN_PROCESS_CHARACTERS", 0)

    pdf = await render_draft(salesperson_client, items=items)

    assert get_pdf_text(pdf) == expected_text
