import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import {
  IconCircle,
  ListRow,
  RowGroup,
  SectionHeader,
  SkeletonRows,
} from 'src/components/common';
import { useQuotationList } from 'src/hooks/quotations';
import { useCurrentUser } from 'src/hooks/services';
import type { Quotation } from 'src/networking/quotations';
import { compareNewestFirst } from 'src/utils/filters';

import { QuotationRow } from './QuotationRow';

const RECENT_COUNT = 3;

/** An unsent quotation counts from its last edit, however old it is. */
function getActivityAt({ sentAt, updatedAt }: Quotation): string {
  return sentAt ?? updatedAt;
}

/** Home's section with the user's latest quotations. */
export function RecentQuotations() {
  const navigation = useNavigation();
  const ownerId = useCurrentUser().id;
  const { items, isLoading, errorMessage, refresh } = useQuotationList(
    useMemo(() => ({ ownerId }), [ownerId]),
  );
  const quotations = [...items]
    .sort((first, second) =>
      compareNewestFirst(getActivityAt(first), getActivityAt(second)),
    )
    .slice(0, RECENT_COUNT);
  const listAction = {
    label: 'See all',
    onPress: () => navigation.navigate('Tabs', { screen: 'Quotes' }),
  };

  function renderRows() {
    if (quotations.length > 0) {
      return quotations.map(quotation => (
        <QuotationRow key={quotation.id} quotation={quotation} showsDay />
      ));
    }
    return errorMessage ? (
      <ListRow
        leading={<IconCircle icon="refresh" tone="danger" />}
        title="Couldn't load quotations"
        subtitle="Tap to try again"
        onPress={refresh}
      />
    ) : (
      <ListRow
        hasChevron
        leading={<IconCircle icon="file-document-plus-outline" tone="info" />}
        title="No quotations yet"
        subtitle="Build and send your first one"
        onPress={() => navigation.navigate('QuoteBuilder')}
      />
    );
  }

  return (
    <>
      <SectionHeader
        title="Recent quotations"
        action={quotations.length > 0 ? listAction : undefined}
      />
      {isLoading ? (
        <SkeletonRows rowCount={RECENT_COUNT} />
      ) : (
        <RowGroup>{renderRows()}</RowGroup>
      )}
    </>
  );
}
