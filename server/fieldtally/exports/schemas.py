from fieldtally.core.schemas import ReportTimeZone, Schema
from fieldtally.entries.schemas import EntryFilters
from fieldtally.quotations.schemas import QuotationFilters


class EntryExport(EntryFilters):
    time_zone: ReportTimeZone = None


class QuotationExport(QuotationFilters):
    time_zone: ReportTimeZone = None


class ExportResult(Schema):
    row_count: int


ExportRequest = EntryExport | QuotationExport
