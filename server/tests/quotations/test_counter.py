from fieldtally.core.time import get_local_date
from fieldtally.quotations.numbering import allocate_number, reserve_numbers
from tests.quotations.factories import create_sent_quotation, read_quotation
from tests.support.servers import run_to_completion


async def test_numbers_continue_after_the_raised_counter(environment, salesperson_client):
    year = get_local_date("UTC").year
    await create_sent_quotation(salesperson_client)

    await run_to_completion(environment, "fieldtally.cli", "raise-counter", f"Q-{year}-0042")

    path = await create_sent_quotation(salesperson_client)
    assert (await read_quotation(salesperson_client, path))["number"] == f"Q-{year}-0043"


async def test_counter_is_never_lowered(session):
    await reserve_numbers(session, 2027, 42)

    assert await reserve_numbers(session, 2027, 7) == "Q-2027-0043"


async def test_other_years_keep_their_counter(session):
    await reserve_numbers(session, 2026, 42)

    assert await allocate_number(session, 2027) == "Q-2027-0001"


async def test_malformed_number_is_reported(environment):
    result = await run_to_completion(environment, "fieldtally.cli", "raise-counter", "42")

    assert result == (1, "Error: number must have the form Q-2027-0042, got '42'.")
