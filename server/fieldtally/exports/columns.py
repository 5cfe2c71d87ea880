"""The columns of each export. Text that a user typed passes through `quote_text`."""

from sqlalchemy import ColumnElement, Float, SQLColumnExpression, case, func

from fieldtally.entries.models import Entry, EntryType
from fieldtally.exports.local_time import format_local_time
from fieldtally.exports.spreadsheet import Columns, quote_text
from fieldtally.quotations.models import Quotation, QuotationOutcome, QuotationStatus
from fieldtally.quotations.service import build_outcome_condition, build_status_condition
from fieldtally.users.models import User


def format_choice(value: str | None) -> str:
    """Return the app's label for an entry type, a quotation status or an outcome."""
    return "No response" if value == QuotationOutcome.AWAITING else (value or "").capitalize()


def round_coordinate(degrees: SQLColumnExpression[float | None]) -> ColumnElement[float]:
    """Keep five decimals, which is about one metre."""
    return func.round(degrees * 1e5, type_=Float) / 1e5


def list_entry_columns(time_zone: str) -> Columns:
    return {
        "Date and time": format_local_time(Entry.occurred_at, time_zone),
        "Member": quote_text(User.name),
        "Type": case(*((Entry.type == value, format_choice(value)) for value in EntryType)),
        "Contact": quote_text(Entry.contact_name),
        "Company": quote_text(Entry.company),
        "Notes": quote_text(Entry.notes),
        "Follow-up due": format_local_time(Entry.follow_up_at, time_zone),
        "Follow-up done": format_local_time(Entry.follow_up_done_at, time_zone),
        "Latitude": round_coordinate(Entry.latitude),
        "Longitude": round_coordinate(Entry.longitude),
    }


def list_quotation_columns(time_zone: str) -> Columns:
    # The lists' filter conditions apply the current time to the stored status and outcome.
    status = case(
        *((build_status_condition(value), format_choice(value)) for value in QuotationStatus),
        else_=format_choice(QuotationStatus.DRAFT),
    )
    outcome = case(
        *((build_outcome_condition(value), format_choice(value)) for value in QuotationOutcome)
    )
    return {
        "Number": Quotation.number,
        "Member": quote_text(User.name),
        "Customer": quote_text(Quotation.customer_name),
        "Customer e-mail": quote_text(Quotation.customer_email),
        "Status": status,
        "Outcome": outcome,
        "Created": format_local_time(Quotation.created_at, time_zone),
        "Sent": format_local_time(Quotation.sent_at, time_zone),
        "Valid until": func.to_char(Quotation.valid_until, "YYYY-MM-DD"),
        "Items": func.jsonb_array_length(Quotation.items),
        "Currency": quote_text(Quotation.currency),
        "Subtotal": Quotation.subtotal,
        "Tax %": Quotation.tax_pct,
        "Tax": Quotation.total - Quotation.subtotal,
        "Total": Quotation.total,
        "Notes": quote_text(Quotation.notes),
    }
