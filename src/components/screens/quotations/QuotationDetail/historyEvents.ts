import type { IconName } from 'src/components/common';
import { OUTCOMES } from 'src/components/screens/quotations/quotationLabels';
import type { QuotationEvent } from 'src/networking/quotations';
import type { Tone } from 'src/theme';

interface EventAppearance {
  icon: IconName;
  tone: Tone;
  getTitle(event: QuotationEvent): string;
}

export const HISTORY_EVENTS: Record<QuotationEvent['type'], EventAppearance> = {
  sent: {
    icon: 'send-outline',
    tone: 'info',
    getTitle: ({ recipientEmail }) => `Sent to ${recipientEmail}`,
  },
  resent: {
    icon: 'email-sync-outline',
    tone: 'info',
    getTitle: ({ recipientEmail }) => `Sent again to ${recipientEmail}`,
  },
  send_failed: {
    icon: 'email-alert-outline',
    tone: 'danger',
    getTitle: ({ recipientEmail }) => `Couldn't send to ${recipientEmail}`,
  },
  opened: { ...OUTCOMES.opened, getTitle: () => 'Customer opened the PDF' },
  accepted: {
    ...OUTCOMES.accepted,
    getTitle: ({ signerName }) =>
      signerName ? `Accepted by ${signerName}` : 'Marked as accepted',
  },
  declined: {
    ...OUTCOMES.declined,
    getTitle: ({ recordedBy }) =>
      recordedBy ? 'Marked as declined' : 'Declined by the customer',
  },
  reopened: {
    icon: 'restore',
    tone: 'neutral',
    getTitle: () => 'Marked as undecided',
  },
  expired: { ...OUTCOMES.expired, getTitle: () => 'Expired' },
  withdrawn: { ...OUTCOMES.withdrawn, getTitle: () => 'Withdrawn' },
};
