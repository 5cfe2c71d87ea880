"""The columns of each export. Text that a user typed passes through `escape_formula`."""

from functools import cache

from sqlalchemy import ColumnElement, Float, SQLColumnExpression, case, func

from fieldtally.entries.models import Entry
from fieldtally.exports.spreadsheet import Column, create_time_formatter, escape_formula
from fieldtally.quotations.models import Quotation, QuotationOutcome, QuotationStatus
from fieldtally.quotations.service import build_outcome_condition, build_status_condition
from fieldtally.users.models import User

MEMBER_COLUMN = Column("Member", User.name, escape_formula)


@cache
def format_choice(value: str | None) -> str:
    """Return the app's label for an entry type, a quotation status or an outcome."""
    return "No response" if value == QuotationOutcome.AWAITING else (value or "").capitalize()


def round_coordinate(degrees: SQLColumnExpression[float | None]) -> ColumnElement[float]:
    """Keep five decimals, which is about one metre."""
    return func.round(degrees * 1e5, type_=Float) / 1e5


def list_entry_columns(time_zone: str) -> list[Column]:
    format_time = create_time_formatter(time_zone)
    return [
        Column("Date and time", Entry.occurred_at, format_time),
        MEMBER_COLUMN,
        Column("Type", Entry.type, format_choice),
        Column("Contact", Entry.contact_name, escape_formula),
        Column("Company", Entry.company, escape_formula),
        Column("Notes", Entry.notes, escape_formula),
        Column("Follow-up due", Entry.follow_up_at, format_time),
        Column("Follow-up done", Entry.follow_up_done_at, format_time),
        Column("Latitude", round_coordinate(Entry.latitude)),
        Column("Longitude", round_coordinate(Entry.longitude)),
    ]


def list_quotation_columns(time_zone: str) -> list[Column]:
    format_time = create_time_formatter(time_zone)
    # The lists' filter conditions apply the current time to the stored status and outcome.
    status = case(
        *((build_status_condition(status), status.value) for status in QuotationStatus),
        else_=QuotationStatus.DRAFT.value,
    )
    outcome = case(
        *((build_outcome_condition(outcome), outcome.value) for outcome in QuotationOutcome)
    )
    return [
        Column("Number", Quotation.number),
        MEMBER_COLUMN,
        Column("Customer", Quotation.customer_name, escape_formula),
        Column("Customer e-mail", Quotation.customer_email, escape_formula),
        Column("Status", status, format_choice),
        Column("Outcome", outcome, format_choice),
        Column("Created", Quotation.created_at, format_time),
        Column("Sent", Quotation.sent_at, format_time),
        Column("Valid until", Quotation.valid_until),
        Column("Items", func.jsonb_array_length(Quotation.items)),
        Column("Currency", Quotation.currency),
        Column("Subtotal", Quotation.subtotal),
        Column("Tax %", Quotation.tax_pct),
        Column("Tax", Quotation.total - Quotation.subtotal),
        Column("Total", Quotation.total),
        Column("Notes", Quotation.notes, escape_formula),
    ]
