from datetime import UTC, datetime
from uuid import UUID

import pytest

from fieldtally.core import pagination
from fieldtally.entries.models import EntryType
from tests.entries.factories import build_entry_body, create_entry
from tests.support.responses import list_all_pages, list_item_values


def build_instant(day):
    return datetime(2025, 3, day, tzinfo=UTC)


async def list_notes(client, **params):
    return list_item_values(await client.get("/entries", params=params), "notes")


@pytest.fixture
async def team_entries(session, salesperson, colleague):
    await create_entry(session, salesperson, notes="own", occurred_at=build_instant(1))
    await create_entry(session, colleague, notes="other", occurred_at=build_instant(2))


@pytest.mark.parametrize("search_text", ["", "northwind"])
async def test_salesperson_lists_only_their_entries(salesperson_client, team_entries, search_text):
    assert await list_notes(salesperson_client, searchText=search_text) == ["own"]


async def test_owner_filter_reveals_no_colleague(salesperson_client, team_entries, colleague):
    assert await list_notes(salesperson_client, ownerId=str(colleague.id)) == []


async def test_manager_lists_every_entry_newest_first(manager_client, team_entries):
    assert await list_notes(manager_client) == ["other", "own"]


async def test_manager_filters_by_owner(manager_client, team_entries, salesperson):
    assert await list_notes(manager_client, ownerId=str(salesperson.id)) == ["own"]


async def test_period_includes_its_start_and_excludes_its_end(manager_client, team_entries):
    period = {"startAt": "2025-03-01T00:00:00Z", "endAt": "2025-03-02T00:00:00Z"}

    assert await list_notes(manager_client, **period) == ["own"]


async def test_type_filter_selects_one_type(manager_client, team_entries, session, salesperson):
    await create_entry(session, salesperson, type=EntryType.CALL, notes="call")

    assert await list_notes(manager_client, type="call") == ["call"]


async def test_follow_up_filter_selects_open_ones(salesperson_client, salesperson, session):
    due_at = build_instant(20)
    await create_entry(session, salesperson, notes="none")
    await create_entry(session, salesperson, notes="open", follow_up_at=due_at)
    await create_entry(
        session, salesperson, notes="done", follow_up_at=due_at, follow_up_done_at=due_at
    )

    assert await list_notes(salesperson_client, followUp="open") == ["open"]


async def test_pages_split_entries_of_one_instant(salesperson_client, salesperson, session):
    for index in range(4):
        await create_entry(session, salesperson, id=UUID(int=index), notes=str(index))

    pages = await list_all_pages(salesperson_client, "/entries", "notes", limit=2)

    assert pages == [["3", "2"], ["1", "0"]]


@pytest.mark.parametrize(
    ("notes", "search_text"),
    [
        ("Café", "cafe"),
        ("cafe", "CAFÉ"),
        ("Straße in Łódź", "strasse lodz"),
        ("ΟΔΟΣ", "οδοσ"),
        ("北京分公司", "分公"),
        ("renewal", "ew"),
        ("北京分公司", "司"),
        ("Договор", "ОГОВ"),
        ("A_1 at 5%", "5% at"),
        ("renewal", "northwind RENEW priya"),
        ("A_1 at 5%", "a_1 5%"),
        ("C:\\temp", "c:\\"),
    ],
)
async def test_search_finds_the_entry(salesperson_client, salesperson, session, notes, search_text):
    await create_entry(session, salesperson, notes=notes)
    await create_entry(session, salesperson, notes="")

    assert await list_notes(salesperson_client, searchText=search_text) == [notes]


@pytest.mark.parametrize(
    ("notes", "search_text"),
    [
        ("AB1", "A_1"),
        ("50", "5%"),
        ("renewal", "renewal invoice"),
        ("x q", "xq"),
        pytest.param("北京 京分", "北京分", id="same-pairs-in-other-words"),
    ],
)
async def test_search_omits_the_entry(salesperson_client, salesperson, session, notes, search_text):
    await create_entry(session, salesperson, notes=notes)

    assert await list_notes(salesperson_client, searchText=search_text) == []


@pytest.mark.parametrize("search_text", ["signed", "gn"])
async def test_search_uses_the_edited_text(salesperson_client, salesperson, session, search_text):
    entry = await create_entry(session, salesperson, notes="draft")

    await salesperson_client.put(f"/entries/{entry.id}", json=build_entry_body(notes="signed"))

    assert await list_notes(salesperson_client, searchText=search_text) == ["signed"]


@pytest.mark.parametrize("extended_row_count", [4, 100])
async def test_dense_search_continues_past_the_window(
    manager_client, salesperson, session, monkeypatch, extended_row_count
):
    monkeypatch.setattr(pagination, "SEARCH_WINDOW_ROW_COUNT", 3)
    monkeypatch.setattr(pagination, "EXTENDED_WINDOW_ROW_COUNT", extended_row_count)
    for day in range(1, 8):
        notes = "other" if day in (3, 4) else f"match {day}"
        await create_entry(session, salesperson, notes=notes, occurred_at=build_instant(day))

    pages = await list_all_pages(manager_client, "/entries", "notes", searchText="match", limit=4)

    assert pages == [["match 7", "match 6", "match 5", "match 2"], ["match 1"]]


async def test_search_pages_continue_past_the_window(
    salesperson_client, salesperson, session, monkeypatch
):
    monkeypatch.setattr(pagination, "SEARCH_WINDOW_ROW_COUNT", 3)
    for day in range(1, 11):
        notes = f"match {day}" if day in (1, 2, 8, 9, 10) else "other"
        await create_entry(session, salesperson, notes=notes, occurred_at=build_instant(day))

    pages = await list_all_pages(
        salesperson_client, "/entries", "notes", searchText="match", limit=2
    )

    assert pages == [["match 10", "match 9"], ["match 8", "match 2"], ["match 1"]]
