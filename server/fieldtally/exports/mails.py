from datetime import timedelta
from zoneinfo import ZoneInfo

from babel.dates import format_date

from fieldtally.exports.columns import format_choice
from fieldtally.exports.schemas import EntryExport, ExportRequest
from fieldtally.mail.message import Attachment, Mail, Mailbox
from fieldtally.users.models import User


def describe_filters(
    request: ExportRequest, owner: User | None, time_zone: str
) -> list[tuple[str, str]]:
    """Return a label and a value for each filter that `request` sets."""
    zone = ZoneInfo(time_zone)
    filters = {"Member": owner.name if owner else "", "Search": request.search_text}
    last_instant = request.end_at - timedelta.resolution if request.end_at else None
    for label, instant in (("From", request.start_at), ("To", last_instant)):
        if instant is not None:
            filters[label] = format_date(instant.astimezone(zone), "long", locale="en_GB")
    if isinstance(request, EntryExport):
        filters["Type"] = format_choice(request.type)
        filters["Follow-up"] = (
            "Overdue" if request.follow_up_before else format_choice(request.follow_up)
        )
    else:
        filters["Status"] = format_choice(request.status)
        filters["Outcome"] = format_choice(request.outcome)
    return [(label, value) for label, value in filters.items() if value]


def build_export_mail(
    *,
    manager: User,
    title: str,
    request: ExportRequest,
    time_zone: str,
    owner: User | None,
    attachment: Attachment,
    row_count: int,
) -> Mail:
    row_label = "1 row" if row_count == 1 else f"{row_count:,} rows"
    filters = describe_filters(request, owner, time_zone) or [("Filters", "None")]
    return Mail(
        recipient=Mailbox(manager.email, manager.name),
        subject=f"Your {title} export: {row_label}",
        template="exports/templates/export",
        context={
            "title": title,
            "row_label": row_label,
            "is_zipped": attachment.file_name.endswith(".zip"),
            "details": [("File", attachment.file_name), *filters, ("Time zone", time_zone)],
        },
        attachments=[attachment],
    )
