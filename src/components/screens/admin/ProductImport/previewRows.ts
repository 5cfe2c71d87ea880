import type { ImportPreview } from 'src/networking/products';
import type { Schemas } from 'src/networking/types';
import { formatMoney } from 'src/utils/money';
import { joinParts } from 'src/utils/text';

export type RowGroupName = Schemas['ImportAction'] | 'refused';

export type PreviewRow = (Schemas['AcceptedRow'] | Schemas['RefusedRow']) & {
  id: string;
};

export function groupRows({
  acceptedRows,
  refusedRows,
}: ImportPreview): Record<RowGroupName, PreviewRow[]> {
  const groups: Record<RowGroupName, PreviewRow[]> = {
    refused: [],
    update: [],
    create: [],
    unchanged: [],
  };
  for (const row of [...refusedRows, ...acceptedRows]) {
    const groupName = 'action' in row ? row.action : 'refused';
    groups[groupName].push({ ...row, id: String(row.rowNumber) });
  }
  return groups;
}

/** Names what an update replaces. Empty for any other row. */
export function describeChanges({
  values,
  previous,
}: Schemas['AcceptedRow']): string {
  if (!previous) {
    return '';
  }
  const hasNewPrice =
    previous.unitPrice !== values.unitPrice ||
    previous.currency !== values.currency;
  return joinParts(
    hasNewPrice && `Was ${formatMoney(previous.unitPrice, previous.currency)}`,
    previous.name !== values.name && `Was named “${previous.name}”`,
    previous.active !== values.active &&
      (previous.active ? 'Was active' : 'Was inactive'),
  );
}
