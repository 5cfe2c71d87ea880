from datetime import date, datetime

import pytest

from fieldtally.core import time
from fieldtally.dashboard.service import summarize_day
from tests.entries.factories import create_entry
from tests.support.responses import get_error, get_field_errors
from tests.users.factories import create_user

# 23:45 on 10 March in Phoenix, which is UTC-7 all year.
NOW = datetime.fromisoformat("2025-03-11T06:45:00Z")


@pytest.fixture
def get_today(manager_client, monkeypatch):
    monkeypatch.setattr(time, "get_current_time", lambda: NOW)

    async def get_today():
        response = await manager_client.get("/dashboard", params={"timeZone": "America/Phoenix"})
        return response.json()["today"]

    return get_today


async def test_salesperson_cannot_read_the_dashboard(salesperson_client):
    response = await salesperson_client.get("/dashboard", params={"timeZone": "UTC"})

    assert get_error(response) == (403, "forbidden")


@pytest.mark.parametrize("time_zone", ["Mars/Olympus", "America", "../UTC", ""])
async def test_unknown_time_zone_is_refused(manager_client, time_zone):
    response = await manager_client.get("/dashboard", params={"timeZone": time_zone})

    assert get_field_errors(response) == {"timeZone": "invalid"}


async def test_new_organization_has_no_activity(get_today):
    assert await get_today() == {"entryCount": 0, "activeMemberCount": 1, "loggingMemberCount": 0}


async def test_inactive_member_adds_only_entries(get_today, session, salesperson):
    for owner in (salesperson, salesperson, await create_user(session, active=False)):
        await create_entry(session, owner, occurred_at=NOW)

    assert await get_today() == {"entryCount": 3, "activeMemberCount": 2, "loggingMemberCount": 1}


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
    get_today, session, salesperson, occurred_at, expected_count
):
    await create_entry(session, salesperson, occurred_at=datetime.fromisoformat(occurred_at))

    assert (await get_today())["entryCount"] == expected_count


async def test_day_that_ends_daylight_saving_has_25_hours(session, salesperson):
    for occurred_at in ("2025-10-26T00:00:00+02:00", "2025-10-26T23:30:00+01:00"):
        await create_entry(session, salesperson, occurred_at=datetime.fromisoformat(occurred_at))

    summary = await summarize_day(session, day=date(2025, 10, 26), time_zone="Europe/Berlin")

    assert summary.entry_count == 2
