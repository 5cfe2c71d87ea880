"""The private links to the customer's page. Only the hash of a token is stored."""

import secrets

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldtally.core.settings import Settings
from fieldtally.files.links import TOKEN_BYTES, hash_token
from fieldtally.quotations.models import Quotation, QuotationLink
from fieldtally.sync.service import lock_record

PAGE_PREFIX = "/q"


def create_link(
    session: AsyncSession, settings: Settings, *, quotation: Quotation, recipient_email: str
) -> str:
    """Return the URL of a new link, which cannot be recovered later."""
    token = secrets.token_hex(TOKEN_BYTES)
    session.add(
        QuotationLink(
            token_hash=hash_token(token), quotation_id=quotation.id, recipient_email=recipient_email
        )
    )
    return f"{str(settings.public_url).rstrip('/')}{PAGE_PREFIX}/{token}"


async def lock_linked_quotation(session: AsyncSession, token: str) -> Quotation | None:
    """Return nothing for an unknown token, or one mailed to an address that was corrected since."""
    link = await session.scalar(
        select(QuotationLink).where(QuotationLink.token_hash == hash_token(token))
    )
    if link is None:
        return None
    quotation = await lock_record(session, Quotation, link.quotation_id)
    return quotation if quotation and quotation.customer_email == link.recipient_email else None
