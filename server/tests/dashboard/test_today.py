from datetime import datetime, timedelta

import pytest

from fieldtally.quotations.models import QuotationOutcome
from tests.dashboard.factories import NOW, insert_quotation
from tests.entries.factories import create_entry
from tests.organization.factories import create_organization
from tests.support.responses import get_field_errors, list_item_values
from tests.users.factories import create_user

TODAY_START = datetime.fromisoformat("2025-03-10T00:00:00-07:00")
YESTERDAY = TODAY_START - timedelta(seconds=1)


@pytest.mark.parametrize("time_zone", ["Mars/Olympus", "America", "../UTC", ""])
async def test_unknown_time_zone_is_refused(manager_client, time_zone):
    response = await manager_client.get("/dashboard", params={"timeZone": time_zone})

    assert get_field_errors(response) == {"timeZone": "invalid"}


async def test_time_zone_defaults_to_that_of_the_organization(manager_client, session):
    await create_organization(session, time_zone="Asia/Tokyo")

    response = await manager_client.get("/dashboard")

    assert response.json()["period"]["startAt"].endswith("T15:00:00Z")


async def test_new_organization_has_no_activity(get_dashboard, manager):
    assert (await get_dashboard())["today"] == {
        "entryCount": 0,
        "quotationCount": 0,
        "activeMemberCount": 1,
        "membersWithoutEntries": [{"id": str(manager.id), "name": "Maya Okafor"}],
    }


async def test_inactive_member_adds_only_entries(get_dashboard, session, salesperson):
    for owner in (salesperson, salesperson, await create_user(session, active=False)):
        await create_entry(session, owner, occurred_at=NOW)

    today = (await get_dashboard())["today"]

    assert (today["entryCount"], today["activeMemberCount"]) == (3, 2)


async def test_invited_member_is_not_counted_before_joining(get_dashboard, session):
    await create_user(session, password_hash=None)

    today = (await get_dashboard())["today"]

    assert (today["activeMemberCount"], len(today["membersWithoutEntries"])) == (1, 1)


async def test_active_members_without_an_entry_today_are_listed_by_name(
    get_dashboard, session, salesperson, colleague
):
    await create_user(session, active=False)
    await create_entry(session, salesperson, occurred_at=NOW)
    await create_entry(session, colleague, occurred_at=YESTERDAY)

    members = (await get_dashboard())["today"]["membersWithoutEntries"]

    assert [member["name"] for member in members] == ["Chloe Martin", "Maya Okafor"]


@pytest.mark.parametrize(
    ("occurred_at", "expected_count"),
    [
        ("2025-03-09T23:30:00-07:00", 0),
        ("2025-03-10T00:00:00-07:00", 1),
        ("2025-03-10T23:30:00-07:00", 1),
        ("2025-03-11T00:00:00-07:00", 0),
    ],
)
async def test_entry_counts_on_its_local_day(
    get_dashboard, session, salesperson, occurred_at, expected_count
):
    await create_entry(session, salesperson, occurred_at=datetime.fromisoformat(occurred_at))

    assert (await get_dashboard())["today"]["entryCount"] == expected_count


async def test_day_that_ends_daylight_saving_has_25_hours(get_dashboard, session, salesperson):
    for occurred_at in ("2025-10-26T00:00:00+02:00", "2025-10-26T23:30:00+01:00"):
        await create_entry(session, salesperson, occurred_at=datetime.fromisoformat(occurred_at))

    dashboard = await get_dashboard("Europe/Berlin", datetime.fromisoformat("2025-10-26T12:00Z"))

    assert dashboard["today"]["entryCount"] == 2


async def test_only_quotations_sent_today_and_not_withdrawn_count(
    get_dashboard, session, salesperson
):
    await insert_quotation(session, salesperson)
    await insert_quotation(session, salesperson, sent_at=YESTERDAY)
    await insert_quotation(session, salesperson, stored_outcome=QuotationOutcome.WITHDRAWN)

    assert (await get_dashboard())["today"]["quotationCount"] == 1


@pytest.fixture
async def follow_ups(session, salesperson, colleague):
    """Sam has two overdue follow-ups and Chloe one; Sam's other two are done or due today."""
    for owner in (colleague, salesperson, salesperson):
        await create_entry(session, owner, follow_up_at=YESTERDAY, contact_name="Overdue")
    await create_entry(session, salesperson, follow_up_at=YESTERDAY, follow_up_done_at=NOW)
    await create_entry(session, salesperson, follow_up_at=TODAY_START)


@pytest.mark.usefixtures("follow_ups")
async def test_open_follow_ups_due_before_today_are_overdue(get_dashboard):
    members = (await get_dashboard())["overdueFollowUps"]

    assert [(member["name"], member["overdueCount"]) for member in members] == [
        ("Sam Rivera", 2),
        ("Chloe Martin", 1),
    ]


@pytest.mark.usefixtures("follow_ups")
async def test_entry_list_shows_the_overdue_follow_ups_of_a_member(manager_client, salesperson):
    params = {"ownerId": str(salesperson.id), "followUpBefore": TODAY_START.isoformat()}

    response = await manager_client.get("/entries", params=params)

    assert list_item_values(response, "contactName") == ["Overdue", "Overdue"]
