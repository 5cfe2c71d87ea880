import {
  Button,
  ButtonRow,
  DraftBanner,
  FormScreen,
  ScreenHeader,
  Text,
} from 'src/components/common';
import {
  type QuoteFormOptions,
  useQuoteForm,
} from 'src/components/screens/quotations/QuoteBuilder/useQuoteForm';
import type { PriceReview } from 'src/networking/quotations';

import { CustomerSection } from './CustomerSection';
import { DeleteDraftButton } from './DeleteDraftButton';
import { ErrorSummary } from './ErrorSummary';
import { ItemsSection } from './ItemsSection';
import { LiveTotals } from './LiveTotals';
import { PriceReviewCard } from './PriceReviewCard';
import { TermsSection } from './TermsSection';

interface QuoteEditorProps extends QuoteFormOptions {
  review?: PriceReview;
  isOpeningPdf: boolean;
}

/** Watches no value itself, so typing renders only the parts that do. */
export function QuoteEditor({
  review,
  isOpeningPdf,
  ...options
}: QuoteEditorProps) {
  const { draft, isNew, timeZone } = options;
  const {
    form,
    hasRestoredDraft,
    removeDraft,
    discardDraft,
    submitFor,
    errorMessage,
  } = useQuoteForm(options);

  return (
    <FormScreen
      errorMessage={errorMessage}
      header={
        <ScreenHeader
          variant="close"
          title={isNew ? 'New quotation' : 'Edit draft'}
          actions={
            !isNew && <DeleteDraftButton draft={draft} onDelete={removeDraft} />
          }
        />
      }
      footer={
        <>
          <ErrorSummary control={form.control} />
          <LiveTotals control={form.control} />
          <ButtonRow>
            <Button
              size="sm"
              variant="secondary"
              label="Save draft"
              onPress={() => submitFor('close')}
            />
            <Button
              size="sm"
              variant="secondary"
              label="Preview"
              accessibilityLabel="Preview PDF"
              isLoading={isOpeningPdf}
              onPress={() => submitFor('preview')}
            />
            <Button size="sm" label="Send" onPress={() => submitFor('send')} />
          </ButtonRow>
        </>
      }
    >
      {hasRestoredDraft && <DraftBanner onDiscard={discardDraft} />}
      {review && <PriceReviewCard draft={draft} review={review} />}
      <CustomerSection form={form} />
      <ItemsSection form={form} />
      <TermsSection control={form.control} timeZone={timeZone} />
      <Text variant="caption" color="tertiary" align="center">
        What you type is kept on this phone.
      </Text>
    </FormScreen>
  );
}
