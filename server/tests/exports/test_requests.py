from datetime import timedelta
from io import BytesIO
from uuid import uuid4
from zipfile import ZipFile

import pytest
from sqlalchemy import func, insert, literal, select

from fieldtally.entries.models import Entry, EntryType
from fieldtally.exports import service
from fieldtally.quotations.models import QuotationOutcome, QuotationStatus
from tests.dashboard.factories import NOW, insert_quotation, insert_unsent_quotation
from tests.entries.factories import create_entry
from tests.organization.factories import create_organization
from tests.support.responses import get_error, get_field_errors, list_item_values
from tests.support.smtp import get_html, get_text

YESTERDAY = NOW - timedelta(days=1)


async def insert_entries(session, owner, entry_count, notes=""):
    values = {"owner_id": owner.id, "type": "call", "occurred_at": NOW, "notes": notes}
    values |= dict.fromkeys(
        ("contact_name", "contact_key", "company", "customer_key", "search_text"), ""
    )
    values["search_grams"] = []
    cells = [literal(value, Entry.__table__.c[name].type) for name, value in values.items()]
    rows = select(func.gen_random_uuid(), *cells).select_from(func.generate_series(1, entry_count))
    await session.execute(insert(Entry).from_select(["id", *values], rows))
    await session.commit()


async def test_entry_export_has_the_rows_of_the_list(
    export_rows, manager_client, session, salesperson, colleague
):
    matching = {"company": "Café Rouge", "occurred_at": NOW}
    await create_entry(session, salesperson, **matching, contact_name="Newer")
    older = matching | {"occurred_at": NOW - timedelta(hours=1)}
    await create_entry(session, salesperson, **older, contact_name="Older")
    await create_entry(session, colleague, **matching)
    for mismatch in ({"type": EntryType.CALL}, {"company": "Tea"}, {"occurred_at": YESTERDAY}):
        await create_entry(session, salesperson, **matching | mismatch)
    filters = {
        "ownerId": str(salesperson.id),
        "type": "meeting",
        "searchText": "cafe",
        "startAt": "2025-03-11T00:00:00Z",
    }

    contacts = [row["Contact"] for row in await export_rows("entries", **filters)]

    response = await manager_client.get("/entries", params=filters)
    assert contacts == list_item_values(response, "contactName") == ["Newer", "Older"]


@pytest.mark.parametrize(
    ("filters", "expected_customers"),
    [
        ({}, ["Accepted", "Drafted"]),
        ({"status": "draft"}, ["Drafted"]),
        ({"outcome": "accepted"}, ["Accepted"]),
        ({"searchText": "draft"}, ["Drafted"]),
        ({"endAt": NOW.isoformat()}, ["Drafted"]),
        ({"ownerId": str(uuid4())}, []),
    ],
    ids=["none", "status", "outcome", "search", "period", "owner"],
)
async def test_quotation_export_applies_its_filter(
    export_rows, session, salesperson, filters, expected_customers
):
    await insert_quotation(
        session, salesperson, customer_name="Accepted", stored_outcome=QuotationOutcome.ACCEPTED
    )
    await insert_unsent_quotation(
        session, salesperson, QuotationStatus.DRAFT, customer_name="Drafted", created_at=YESTERDAY
    )

    rows = await export_rows("quotations", **filters)

    assert [row["Customer"] for row in rows] == expected_customers


async def test_manager_receives_the_row_count(request_export, inbox, session, salesperson):
    await insert_entries(session, salesperson, 3)

    response = await request_export("entries")

    [message] = inbox.list_messages("maya@team.example")
    assert (response.json(), message["Subject"]) == ({"rowCount": 3}, "Your entries export: 3 rows")


async def test_mail_names_the_filters_with_inclusive_days(request_export, inbox, salesperson):
    period = {"startAt": "2025-03-01T07:00:00Z", "endAt": "2025-03-11T07:00:00Z"}

    await request_export(
        "quotations", timeZone="America/Phoenix", ownerId=str(salesperson.id), **period
    )

    lines = get_text(inbox.messages[0]).splitlines()
    assert {"Member: Sam Rivera", "From: 1 March 2025", "To: 10 March 2025"} <= set(lines)


async def test_search_stays_text_in_the_mail(request_export, inbox):
    await request_export("entries", searchText="<b>pump")

    assert "&lt;b&gt;pump" in get_html(inbox.messages[0])


async def test_time_zone_defaults_to_that_of_the_organization(manager_client, session, inbox):
    await create_organization(session, time_zone="Asia/Tokyo")

    await manager_client.post("/entries/export", json={})

    assert "Time zone: Asia/Tokyo" in get_text(inbox.messages[0])


async def test_unknown_time_zone_is_refused(request_export):
    response = await request_export("entries", timeZone="Mars/Olympus")

    assert get_field_errors(response) == {"timeZone": "invalid"}


async def test_10000_rows_are_exported_whole(export_rows, session, salesperson):
    await insert_entries(session, salesperson, 10_000)

    assert len(await export_rows("entries")) == 10_000


async def test_10001_rows_are_refused_without_mail(request_export, inbox, session, salesperson):
    await insert_entries(session, salesperson, 10_001)

    response = await request_export("entries")

    assert (get_error(response), inbox.messages) == ((422, "export_too_large"), [])


async def test_file_over_5_megabytes_is_zipped(export_file, session, salesperson):
    await insert_entries(session, salesperson, 1400, notes="x" * 4000)

    attachment = await export_file("entries")

    with ZipFile(BytesIO(attachment.get_content())) as archive:
        content = archive.read(attachment.get_filename().replace(".zip", ".csv"))
    assert len(content.splitlines()) == 1401


async def test_file_too_large_to_mail_is_refused(request_export, monkeypatch):
    monkeypatch.setattr(service, "MAX_ATTACHMENT_BYTES", 10)

    assert get_error(await request_export("entries")) == (422, "export_too_large")
