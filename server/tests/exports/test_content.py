import codecs
from datetime import UTC, date, datetime
from decimal import Decimal

import pytest

from fieldtally.quotations.models import QuotationOutcome, QuotationStatus
from tests.dashboard.factories import NOW, insert_quotation, insert_unsent_quotation
from tests.entries.factories import create_entry
from tests.users.factories import create_user


async def test_entry_has_readable_headings_and_values(export_rows, session, salesperson):
    await create_entry(
        session, salesperson, notes="Demo", follow_up_at=NOW, latitude=53.48, longitude=-2.24
    )

    assert await export_rows("entries") == [
        {
            "Date and time": "2025-03-10 09:00",
            "Member": "Sam Rivera",
            "Type": "Meeting",
            "Contact": "Priya Shah",
            "Company": "Northwind",
            "Notes": "Demo",
            "Follow-up due": "2025-03-11 06:45",
            "Follow-up done": "",
            "Latitude": "53.48",
            "Longitude": "-2.24",
        }
    ]


async def test_quotation_has_readable_headings_and_values(export_rows, session, salesperson):
    await insert_quotation(
        session,
        salesperson,
        "1276.00",
        number="Q-2025-0001",
        subtotal=Decimal("1160.00"),
        tax_pct=Decimal(10),
        valid_until=date(2025, 4, 9),
        stored_outcome=QuotationOutcome.ACCEPTED,
    )

    assert await export_rows("quotations") == [
        {
            "Number": "Q-2025-0001",
            "Member": "Sam Rivera",
            "Customer": "Harbour Foods",
            "Customer e-mail": "dana@harbour.example",
            "Status": "Sent",
            "Outcome": "Accepted",
            "Created": "2025-03-11 06:45",
            "Sent": "2025-03-11 06:45",
            "Valid until": "2025-04-09",
            "Items": "0",
            "Currency": "USD",
            "Subtotal": "1160.00",
            "Tax %": "10.000",
            "Tax": "116.00",
            "Total": "1276.00",
            "Notes": "",
        }
    ]


@pytest.mark.parametrize(
    ("expires_at", "expected_outcome"),
    [(datetime(2099, 1, 1, tzinfo=UTC), "No response"), (NOW, "Expired")],
)
async def test_undecided_outcome_depends_on_the_expiry(
    export_rows, session, salesperson, expires_at, expected_outcome
):
    await insert_quotation(session, salesperson, expires_at=expires_at)

    assert (await export_rows("quotations"))[0]["Outcome"] == expected_outcome


@pytest.mark.parametrize(
    ("lease_expires_at", "expected_status"),
    [(datetime(2099, 1, 1, tzinfo=UTC), "Draft"), (NOW, "Failed")],
)
async def test_send_has_failed_only_after_its_lease(
    export_rows, session, salesperson, lease_expires_at, expected_status
):
    await insert_unsent_quotation(
        session, salesperson, QuotationStatus.FAILED, lease_expires_at=lease_expires_at
    )

    assert (await export_rows("quotations"))[0]["Status"] == expected_status


async def test_times_follow_the_zone_across_daylight_saving(export_rows, session, salesperson):
    for occurred_at in ("2025-03-09T07:30:00Z", "2025-03-10T06:30:00Z"):
        await create_entry(session, salesperson, occurred_at=datetime.fromisoformat(occurred_at))

    rows = await export_rows("entries", timeZone="America/Los_Angeles")

    assert [row["Date and time"] for row in rows] == ["2025-03-09 23:30", "2025-03-08 23:30"]


@pytest.mark.parametrize(
    ("time_zone", "occurred_at", "expected_time"),
    [
        ("America/Los_Angeles", "2025-03-09T09:59:59Z", "2025-03-09 01:59"),
        ("America/Los_Angeles", "2025-03-09T10:00:00Z", "2025-03-09 03:00"),
        ("Australia/Lord_Howe", "2025-04-05T15:00:00Z", "2025-04-06 01:30"),
        ("Asia/Calcutta", "2000-01-01T00:00:00Z", "2000-01-01 05:30"),
        ("CET", "2100-07-01T12:00:00Z", "2100-07-01 14:00"),
    ],
)
async def test_time_has_the_offset_of_its_instant(
    export_rows, session, salesperson, time_zone, occurred_at, expected_time
):
    await create_entry(session, salesperson, occurred_at=datetime.fromisoformat(occurred_at))

    [row] = await export_rows("entries", timeZone=time_zone)

    assert row["Date and time"] == expected_time


async def test_file_is_utf8_with_a_byte_order_mark(export_file, session, salesperson):
    await create_entry(session, salesperson, company="Café €")

    content = (await export_file("entries")).get_payload(decode=True)

    assert content.startswith(codecs.BOM_UTF8)
    assert "Café €".encode() in content


async def test_note_with_delimiters_reads_back_the_same(export_rows, session, salesperson):
    notes = 'First line, with a comma;\nthen a "quote"\r\nand more'
    await create_entry(session, salesperson, notes=notes)

    assert [row["Notes"] for row in await export_rows("entries")] == [notes]


@pytest.mark.parametrize("formula", ["=2+3", "+2", "-2+3", "@SUM(A1)"])
async def test_formula_in_an_entry_stays_text(export_rows, session, formula):
    owner = await create_user(session, name=formula)
    await create_entry(session, owner, contact_name=formula, company=formula, notes=formula)

    [row] = await export_rows("entries")

    assert {row[name] for name in ("Member", "Contact", "Company", "Notes")} == {f"'{formula}"}


async def test_formula_in_a_quotation_stays_text(export_rows, session, salesperson):
    await insert_quotation(
        session, salesperson, customer_name="=2+3", customer_email="=2+3", notes="=2+3"
    )

    [row] = await export_rows("quotations")

    assert {row[name] for name in ("Customer", "Customer e-mail", "Notes")} == {"'=2+3"}


async def test_amounts_are_unquoted_numbers(export_file, session, salesperson):
    await insert_quotation(session, salesperson, "1234567.50")

    content = (await export_file("quotations")).get_payload(decode=True)

    assert b'"USD",1234567.50,0.000,0.00,1234567.50,' in content
