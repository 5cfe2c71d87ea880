import re

from sqlalchemy import func
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from fieldtally.quotations.models import QuotationCounter

NUMBER_PATTERN = re.compile(r"Q-(?P<year>[0-9]{4})-(?P<sequence_number>[0-9]{4,8})")


def format_number(year: int, sequence_number: int) -> str:
    return f"Q-{year}-{sequence_number:04d}"


async def allocate_number(session: AsyncSession, year: int) -> str:
    """The counter's row stays locked until the transaction ends, so a rollback leaves no gap."""
    counter_value = QuotationCounter.last_quote_number
    result = await session.execute(
        insert(QuotationCounter)
        .values(year=year, last_quote_number=1)
        .on_conflict_do_update(index_elements=["year"], set_={counter_value: counter_value + 1})
        .returning(counter_value)
    )
    return format_number(year, result.scalar_one())


async def reserve_numbers(session: AsyncSession, year: int, last_sequence_number: int) -> str:
    """Raise the counter of `year`, never lowering it, and return the number that comes next."""
    counter_value = QuotationCounter.last_quote_number
    result = await session.execute(
        insert(QuotationCounter)
        .values(year=year, last_quote_number=last_sequence_number)
        .on_conflict_do_update(
            index_elements=["year"],
            set_={counter_value: func.greatest(counter_value, last_sequence_number)},
        )
        .returning(counter_value)
    )
    return format_number(year, result.scalar_one() + 1)
