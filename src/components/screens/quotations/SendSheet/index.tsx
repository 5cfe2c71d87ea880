import { Button, Sheet, TextField } from 'src/components/common';
import type { Quotation } from 'src/networking/quotations';
import type { DeliveryMode } from 'src/services/quotationDelivery';
import { formatMoney } from 'src/utils/money';
import { formatCount, joinParts } from 'src/utils/text';

import { DELIVERY_LABELS, MAX_MESSAGE_LENGTH } from './schema';
import { type DeliveryFormOptions, useDeliveryForm } from './useDeliveryForm';

const MODE_TEXTS: Record<DeliveryMode, { title: string; hint: string }> = {
  send: {
    title: 'Send quotation',
    hint: 'They get the PDF and a link to accept or decline.',
  },
  resend: {
    title: 'Send again',
    hint: 'Same number and PDF. A new address closes the earlier link.',
  },
};

function summarizeQuotation(quotation: Quotation): string {
  return joinParts(
    quotation.customerName,
    formatCount(quotation.items.length, 'item'),
    formatMoney(quotation.total, quotation.currency),
  );
}

/** Confirms the recipient, takes a message and e-mails the quotation. */
export function SendSheet(props: DeliveryFormOptions) {
  const { quotation, mode, isOpen, onClose } = props;
  const { form, submit, isSubmitting, hasFailed } = useDeliveryForm(props);
  const { title, hint } = MODE_TEXTS[mode];
  const isRetry = hasFailed || quotation.status === 'failed';

  return (
    <Sheet
      isOpen={isOpen}
      onClose={() => !isSubmitting && onClose()}
      title={title}
      message={summarizeQuotation(quotation)}
      footer={
        <Button
          icon={isRetry ? 'refresh' : 'send'}
          label={isRetry ? 'Retry' : 'Send now'}
          isLoading={isSubmitting}
          onPress={submit}
        />
      }
    >
      <TextField
        control={form.control}
        name="customerEmail"
        label={DELIVERY_LABELS.customerEmail}
        hint={hint}
        variant="email"
        autoComplete="off"
        editable={!isSubmitting}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('message')}
      />
      <TextField
        control={form.control}
        name="message"
        label={DELIVERY_LABELS.message}
        variant="multiline"
        isCompact
        placeholder="Thanks for your time today."
        editable={!isSubmitting}
        characterLimit={MAX_MESSAGE_LENGTH}
      />
    </Sheet>
  );
}
