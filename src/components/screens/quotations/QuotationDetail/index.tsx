import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import {
  Card,
  RecordView,
  ScreenHeader,
  ScrollScreen,
  SectionHeader,
  Text,
} from 'src/components/common';
import {
  getCustomerLabel,
  getQuotationTitle,
} from 'src/components/screens/quotations/quotationLabels';
import { SendSheet } from 'src/components/screens/quotations/SendSheet';
import { SyncBanner } from 'src/components/screens/shared/SyncStatus';
import {
  useQuotation,
  useQuotationActions,
  useQuotationWrite,
} from 'src/hooks/quotations';
import { useCurrentUser } from 'src/hooks/services';
import type { Quotation } from 'src/networking/quotations';
import type { ScreenProps } from 'src/routes/types';

import { DetailFooter } from './components/DetailFooter';
import { FactsSection } from './components/FactsSection';
import { HistorySection } from './components/HistorySection';
import { ItemsCard } from './components/ItemsCard';
import { OutcomeSheet } from './components/OutcomeSheet';
import { OwnerActions, type OwnerSheet } from './components/OwnerActions';
import { ShareButton } from './components/ShareButton';
import { SummaryHero } from './components/SummaryHero';
import { WithdrawSheet } from './components/WithdrawSheet';

function QuotationDetail({ quotation }: { quotation: Quotation }) {
  const navigation =
    useNavigation<ScreenProps<'QuotationDetail'>['navigation']>();
  const isOwner = useCurrentUser().id === quotation.ownerId;
  const write = useQuotationWrite(quotation.id);
  const { discardWrite } = useQuotationActions();
  const [openSheet, setOpenSheet] = useState<OwnerSheet | null>(null);
  const sheetProps = { quotation, onClose: () => setOpenSheet(null) };
  const editDraft = () =>
    navigation.replace('QuoteBuilder', { quotationId: quotation.id });

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title={getQuotationTitle(quotation)}
          actions={
            quotation.status === 'sent' && <ShareButton quotation={quotation} />
          }
        />
      }
      footer={
        <DetailFooter
          quotation={quotation}
          isOwner={isOwner}
          onEdit={editDraft}
          onRetry={() => setOpenSheet('send')}
        />
      }
    >
      <SyncBanner
        write={write}
        recordName={getCustomerLabel(quotation)}
        onEdit={editDraft}
        onDiscard={() => {
          navigation.goBack();
          discardWrite(quotation.id);
        }}
      />
      <SummaryHero quotation={quotation} />
      {isOwner && <OwnerActions quotation={quotation} onOpen={setOpenSheet} />}
      <ItemsCard quotation={quotation} />
      {quotation.notes ? (
        <>
          <SectionHeader title="Notes" />
          <Card>
            <Text selectable>{quotation.notes}</Text>
          </Card>
        </>
      ) : null}
      <HistorySection history={quotation.history} />
      <FactsSection quotation={quotation} />
      <SendSheet
        {...sheetProps}
        mode={openSheet === 'resend' ? 'resend' : 'send'}
        isOpen={openSheet === 'send' || openSheet === 'resend'}
      />
      <OutcomeSheet {...sheetProps} isOpen={openSheet === 'outcome'} />
      <WithdrawSheet {...sheetProps} isOpen={openSheet === 'withdraw'} />
    </ScrollScreen>
  );
}

export function QuotationDetailScreen({
  route,
}: ScreenProps<'QuotationDetail'>) {
  const state = useQuotation(route.params.quotationId);
  return (
    <RecordView
      state={state}
      title="Quotation"
      missingTitle="Quotation not found"
    >
      {quotation => (
        <QuotationDetail key={quotation.id} quotation={quotation} />
      )}
    </RecordView>
  );
}
