"""The private links to the customer's page."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldtally.core.settings import Settings
from fieldtally.pages.tokens import generate_link, hash_token
from fieldtally.quotations.models import Quotation, QuotationLink
from fieldtally.sync.service import lock_record

PAGE_PREFIX = "/q"


def create_link(
    session: AsyncSession, settings: Settings, *, quotation: Quotation, recipient_email: str
) -> str:
    """Return the URL of a new link."""
    url, token_hash = generate_link(settings, PAGE_PREFIX)
    session.add(
        QuotationLink(
            token_hash=token_hash, quotation_id=quotation.id, recipient_email=recipient_email
        )
    )
    return url


async def lock_linked_quotation(session: AsyncSession, token: str) -> Quotation | None:
    """Return nothing for an unknown token, or one mailed to an address that was corrected since."""
    link = await session.scalar(
        select(QuotationLink).where(QuotationLink.token_hash == hash_token(token))
    )
    if link is None:
        return None
    quotation = await lock_record(session, Quotation, link.quotation_id)
    return quotation if quotation and quotation.customer_email == link.recipient_email else None
