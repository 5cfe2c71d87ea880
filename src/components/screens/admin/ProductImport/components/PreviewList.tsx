import { useMemo, useState } from 'react';

import {
  Badge,
  Button,
  ChipRow,
  ChoiceChips,
  ListRow,
  PagedList,
  RowGroup,
  ScreenFooter,
  Text,
  TextLink,
} from 'src/components/common';
import { getRefusalMessage } from 'src/components/screens/admin/ProductImport/importMessages';
import {
  describeChanges,
  groupRows,
  type PreviewRow,
  type RowGroupName,
} from 'src/components/screens/admin/ProductImport/previewRows';
import { FileIcon } from 'src/components/screens/shared/FileIcon';
import type { ImportPreview } from 'src/networking/products';
import { formatMoney } from 'src/utils/money';
import { createStaticList } from 'src/utils/staticList';
import { formatCount, formatNumber, joinParts } from 'src/utils/text';

/** In the order in which they deserve attention. */
const GROUPS: { name: RowGroupName; label: string }[] = [
  { name: 'refused', label: 'Refused' },
  { name: 'update', label: 'Updated' },
  { name: 'create', label: 'New' },
  { name: 'unchanged', label: 'Unchanged' },
];

const MAX_NOTE_LINE_COUNT = 8;

function renderRow(row: PreviewRow) {
  const rowLabel = `Row ${row.rowNumber}`;
  if ('reason' in row) {
    return (
      <ListRow
        title={joinParts(rowLabel, row.name || row.sku)}
        subtitle={
          <Text variant="caption" color="danger">
            {getRefusalMessage(row)}
          </Text>
        }
        subtitleLineCount={MAX_NOTE_LINE_COUNT}
      />
    );
  }
  const { name, sku, unitPrice, currency, active } = row.values;
  return (
    <ListRow
      title={name}
      subtitle={joinParts(rowLabel, sku, describeChanges(row))}
      subtitleLineCount={MAX_NOTE_LINE_COUNT}
      trailing={
        <>
          <Text variant="label" weight="semibold" numberOfLines={1}>
            {formatMoney(unitPrice, currency)}
          </Text>
          {!active && <Badge label="Inactive" tone="neutral" />}
        </>
      }
    />
  );
}

interface PreviewListProps {
  fileName: string;
  preview: ImportPreview;
  isImporting: boolean;
  onConfirm(): void;
  onChooseFile(): void;
}

export function PreviewList({
  fileName,
  preview,
  isImporting,
  onConfirm,
  onChooseFile,
}: PreviewListProps) {
  const groups = useMemo(() => groupRows(preview), [preview]);
  const options = GROUPS.filter(({ name }) => groups[name].length > 0).map(
    ({ name, label }) => ({
      value: name,
      label: `${label} ${formatNumber(groups[name].length)}`,
    }),
  );
  const [groupName, setGroupName] = useState(options[0]?.value ?? 'create');
  const changeCount = groups.create.length + groups.update.length;
  const refusedCount = groups.refused.length;
  const summary = changeCount
    ? `${formatNumber(groups.create.length)} new and ${formatNumber(
        groups.update.length,
      )} updated.`
    : 'This file changes nothing.';

  return (
    <>
      <PagedList
        list={createStaticList(groups[groupName])}
        renderItem={renderRow}
        toolbar={
          <>
            <RowGroup>
              <ListRow
                title={fileName}
                subtitle={formatCount(
                  preview.acceptedRows.length + refusedCount,
                  'row',
                )}
                leading={<FileIcon fileName={fileName} />}
                control={
                  changeCount > 0 &&
                  !isImporting && (
                    <TextLink label="Change" onPress={onChooseFile} />
                  )
                }
              />
            </RowGroup>
            <ChipRow>
              <ChoiceChips
                options={options}
                value={groupName}
                onChange={setGroupName}
              />
            </ChipRow>
          </>
        }
        empty={{
          icon: 'table-off',
          title: 'No rows',
          message: 'Choose another file.',
        }}
      />
      <ScreenFooter>
        <Text variant="caption" color="secondary" align="center">
          {summary}
          {refusedCount > 0 &&
            ` ${formatCount(refusedCount, 'refused row')} left out.`}
        </Text>
        {changeCount > 0 ? (
          <Button
            label={`Import ${formatCount(changeCount, 'product')}`}
            isLoading={isImporting}
            onPress={onConfirm}
          />
        ) : (
          <Button
            label="Choose another file"
            variant="secondary"
            onPress={onChooseFile}
          />
        )}
      </ScreenFooter>
    </>
  );
}
