import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { RecordView } from 'src/components/common';
import { isEditable } from 'src/components/screens/quotations/quotationLabels';
import { SendSheet } from 'src/components/screens/quotations/SendSheet';
import { useOrganizationRecord } from 'src/hooks/organization';
import { useQuotation } from 'src/hooks/quotations';
import { useCurrentUser } from 'src/hooks/services';
import type { Organization } from 'src/networking/organization';
import type { PriceReview } from 'src/networking/quotations';
import type { ScreenProps } from 'src/routes/types';

import { QuoteEditor } from './components/QuoteEditor';
import { createBlankDraft, type Customer } from './quoteValues';
import { type BuilderFlow, useBuilderFlow } from './useBuilderFlow';

interface BuilderProps {
  organization: Organization;
  flow: BuilderFlow;
}

function NewDraftBuilder({
  organization,
  flow,
  customer,
}: BuilderProps & { customer?: Customer }) {
  const user = useCurrentUser();
  const [draft] = useState(() =>
    createBlankDraft(user, organization, customer),
  );
  return (
    <QuoteEditor
      isNew
      draft={draft}
      timeZone={organization.timeZone}
      isOpeningPdf={flow.isOpeningPdf}
      onSaved={flow.handleSave}
    />
  );
}

function SavedDraftBuilder({
  organization,
  flow,
  quotationId,
  review,
}: BuilderProps & { quotationId: string; review?: PriceReview }) {
  const navigation = useNavigation<ScreenProps<'QuoteBuilder'>['navigation']>();
  const state = useQuotation(quotationId);
  const isSendSheetOpen = flow.revisionToSend !== null;
  const isReadOnly = state.record !== undefined && !isEditable(state.record);

  useEffect(() => {
    if (isReadOnly && !isSendSheetOpen) {
      navigation.replace('QuotationDetail', { quotationId });
    }
  }, [isReadOnly, isSendSheetOpen, navigation, quotationId]);

  return (
    <RecordView state={state} title="Edit draft" missingTitle="Draft not found">
      {draft => (
        <>
          <QuoteEditor
            key={flow.saveCount}
            isNew={false}
            draft={draft}
            review={flow.saveCount === 0 ? review : undefined}
            timeZone={organization.timeZone}
            isOpeningPdf={flow.isOpeningPdf}
            onSaved={flow.handleSave}
          />
          <SendSheet
            mode="send"
            quotation={{
              ...draft,
              revision: flow.revisionToSend ?? draft.revision,
            }}
            isOpen={isSendSheetOpen}
            onClose={flow.closeSendSheet}
          />
        </>
      )}
    </RecordView>
  );
}

export function QuoteBuilderScreen({ route }: ScreenProps<'QuoteBuilder'>) {
  const { quotationId, customer, review } = route.params ?? {};
  const organizationState = useOrganizationRecord();
  const flow = useBuilderFlow();
  return (
    <RecordView
      state={organizationState}
      title="Quotation"
      missingTitle="Company not found"
    >
      {organization =>
        quotationId ? (
          <SavedDraftBuilder
            key={quotationId}
            organization={organization}
            flow={flow}
            quotationId={quotationId}
            review={review}
          />
        ) : (
          <NewDraftBuilder
            organization={organization}
            flow={flow}
            customer={customer}
          />
        )
      }
    </RecordView>
  );
}
