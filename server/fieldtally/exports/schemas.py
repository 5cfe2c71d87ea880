from fieldtally.core.schemas import Schema, TimeZoneName
from fieldtally.entries.schemas import EntryFilters
from fieldtally.quotations.schemas import QuotationFilters


class EntryExport(EntryFilters):
    time_zone: TimeZoneName


class QuotationExport(QuotationFilters):
    time_zone: TimeZoneName


class ExportResult(Schema):
    row_count: int


ExportRequest = EntryExport | QuotationExport
