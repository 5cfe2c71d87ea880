from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from fieldtally.quotations.models import QuotationCounter


async def allocate_number(session: AsyncSession, year: int) -> str:
    """The counter's row stays locked until the transaction ends, so a rollback leaves no gap."""
    counter_value = QuotationCounter.last_quote_number
    sequence_number = await session.scalar(
        insert(QuotationCounter)
        .values(year=year, last_quote_number=1)
        .on_conflict_do_update(index_elements=["year"], set_={counter_value: counter_value + 1})
        .returning(counter_value)
    )
    return f"Q-{year}-{sequence_number:04d}"
