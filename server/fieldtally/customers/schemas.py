from datetime import datetime
from enum import StrEnum

from pydantic import Field

from fieldtally.core.schemas import Schema, SearchText


class SuggestionKind(StrEnum):
    CUSTOMER = "customer"
    CONTACT = "contact"


class SuggestionQuery(Schema):
    search_text: SearchText = Field(
        default="", description="Each word must start a word of the company or contact name."
    )
    kind: SuggestionKind = Field(
        default=SuggestionKind.CUSTOMER,
        description="One item for each customer, or for each contact of a customer.",
    )
    limit: int = Field(default=4, ge=1, le=20)


class CustomerSuggestion(Schema):
    """The names as they are spelled in the newest matching record."""

    company: str = Field(description="Empty for an entry without a company.")
    contact_name: str = Field(description="Empty for a quotation and for feedback.")
    email: str | None = Field(description="The newest complete address in a quotation.")
    last_activity_at: datetime


class CustomerSuggestionList(Schema):
    items: list[CustomerSuggestion]
