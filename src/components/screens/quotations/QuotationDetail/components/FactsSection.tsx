import { DetailRow, RowGroup, SectionHeader } from 'src/components/common';
import type { Quotation } from 'src/networking/quotations';

const MISSING_VALUE = 'Not filled in';

export function FactsSection({ quotation }: { quotation: Quotation }) {
  return (
    <>
      <SectionHeader title="Details" />
      <RowGroup>
        <DetailRow
          icon="domain"
          label="Customer"
          value={quotation.customerName || MISSING_VALUE}
        />
        <DetailRow
          icon="email-outline"
          label="E-mail"
          value={quotation.customerEmail || MISSING_VALUE}
        />
        <DetailRow
          icon="account-outline"
          label="Prepared by"
          value={quotation.ownerName}
        />
      </RowGroup>
    </>
  );
}
