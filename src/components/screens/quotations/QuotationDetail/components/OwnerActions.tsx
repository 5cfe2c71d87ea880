import { Banner, ShortcutRow } from 'src/components/common';
import type { Quotation } from 'src/networking/quotations';
import type { DeliveryMode } from 'src/services/quotationDelivery';

export type OwnerSheet = DeliveryMode | 'outcome' | 'withdraw';

interface OwnerActionsProps {
  quotation: Quotation;
  onOpen(sheet: OwnerSheet): void;
}

/** What the owner can do with a quotation that has left the draft state. */
export function OwnerActions({ quotation, onOpen }: OwnerActionsProps) {
  const { status, outcome, isSending } = quotation;
  if (outcome === 'withdrawn') {
    return (
      <Banner
        tone="neutral"
        icon="cancel"
        message="Its link is closed, and it counts in no totals."
      />
    );
  }
  if (status === 'failed' && !isSending) {
    return (
      <Banner
        tone="danger"
        message="Not delivered. Retry below, or withdraw it."
        action={{ label: 'Withdraw', onPress: () => onOpen('withdraw') }}
      />
    );
  }
  return (
    status === 'sent' && (
      <ShortcutRow
        shortcuts={[
          {
            label: 'Set outcome',
            icon: 'flag-checkered',
            tone: 'brand',
            onPress: () => onOpen('outcome'),
          },
          {
            label: 'Send again',
            icon: 'email-sync-outline',
            tone: 'info',
            onPress: () => onOpen('resend'),
          },
          {
            label: 'Withdraw',
            icon: 'cancel',
            tone: 'neutral',
            onPress: () => onOpen('withdraw'),
          },
        ]}
      />
    )
  );
}
