import { PagedList, Screen, ScreenHeader } from 'src/components/common';
import { ExportButton } from 'src/components/screens/admin/ExportButton';
import { NO_QUOTATION_FILTERS } from 'src/components/screens/quotations/quotationFilters';
import {
  getQuotationSectionTitle,
  QuotationRow,
} from 'src/components/screens/quotations/QuotationRow';
import { QuotationToolbar } from 'src/components/screens/quotations/QuotationToolbar';
import { useQuotationList } from 'src/hooks/quotations';
import { useListFilters } from 'src/hooks/useListFilters';
import type { Quotation } from 'src/networking/quotations';
import type { ScreenProps } from 'src/routes/types';

function renderQuotation(quotation: Quotation) {
  return <QuotationRow quotation={quotation} showsOwner />;
}

export function QuotesReviewScreen({
  navigation,
  route,
}: ScreenProps<'QuotesReview'>) {
  const filterState = useListFilters(NO_QUOTATION_FILTERS, route.params);
  const { filters, isFiltered, clearFilters } = filterState;
  const list = useQuotationList(filters);

  return (
    <Screen>
      <ScreenHeader
        title="Quotes review"
        actions={
          <ExportButton
            resource="quotations"
            filters={filters}
            disabled={list.items.length === 0}
          />
        }
      />
      <PagedList
        list={list}
        renderItem={renderQuotation}
        getSectionTitle={getQuotationSectionTitle}
        isFiltered={isFiltered}
        onClearFilters={clearFilters}
        toolbar={<QuotationToolbar filterState={filterState} hasMemberFilter />}
        empty={{
          icon: 'file-document-outline',
          title: 'No quotations yet',
          message: 'Quotations appear here as soon as your team saves them.',
          action: {
            label: 'Open products',
            onPress: () => navigation.navigate('Products'),
          },
        }}
      />
    </Screen>
  );
}
