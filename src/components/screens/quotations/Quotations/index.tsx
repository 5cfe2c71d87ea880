import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { PagedList, Screen, TabHeader } from 'src/components/common';
import { NO_QUOTATION_FILTERS } from 'src/components/screens/quotations/quotationFilters';
import {
  getQuotationSectionTitle,
  QuotationRow,
} from 'src/components/screens/quotations/QuotationRow';
import { QuotationToolbar } from 'src/components/screens/quotations/QuotationToolbar';
import { useQuotationList } from 'src/hooks/quotations';
import { useCurrentUser } from 'src/hooks/services';
import { useListFilters } from 'src/hooks/useListFilters';
import type { Quotation } from 'src/networking/quotations';

function renderQuotation(quotation: Quotation) {
  return <QuotationRow quotation={quotation} hasMenu />;
}

export function QuotationsScreen() {
  const navigation = useNavigation();
  const ownerId = useCurrentUser().id;
  const filterState = useListFilters(NO_QUOTATION_FILTERS);
  const { filters, isFiltered, clearFilters } = filterState;
  const list = useQuotationList(
    useMemo(() => ({ ...filters, ownerId }), [filters, ownerId]),
  );
  const createAction = {
    label: 'New quote',
    icon: 'plus',
    onPress: () => navigation.navigate('QuoteBuilder'),
  } as const;

  return (
    <Screen>
      <TabHeader title="Quotes" />
      <PagedList
        list={list}
        renderItem={renderQuotation}
        getSectionTitle={getQuotationSectionTitle}
        isFiltered={isFiltered}
        onClearFilters={clearFilters}
        offlineMessage="You're offline. Drafts are saved on this phone."
        floatingAction={createAction}
        toolbar={<QuotationToolbar filterState={filterState} />}
        empty={{
          icon: 'file-document-plus-outline',
          title: 'No quotations yet',
          message:
            'Pick products, check the total and send your customer a PDF.',
          action: createAction,
        }}
      />
    </Screen>
  );
}
