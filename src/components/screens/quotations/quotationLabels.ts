import {
  type Appearance,
  createOptions,
  omitIcons,
} from 'src/components/screens/shared/options';
import type {
  Quotation,
  QuotationOutcome,
  QuotationStatus,
} from 'src/networking/quotations';

const STATUSES: Record<QuotationStatus, Appearance> = {
  draft: { label: 'Draft', tone: 'neutral', icon: 'pencil-outline' },
  sent: { label: 'Sent', tone: 'info', icon: 'send-outline' },
  failed: { label: 'Failed', tone: 'danger', icon: 'email-alert-outline' },
};

const SENDING: Appearance = {
  label: 'Sending',
  tone: 'warning',
  icon: 'send-clock-outline',
};

export const OUTCOMES: Record<QuotationOutcome, Appearance> = {
  awaiting: { label: 'No response', tone: 'info', icon: 'timer-sand' },
  opened: { label: 'Opened', tone: 'violet', icon: 'eye-outline' },
  accepted: { label: 'Accepted', tone: 'brand', icon: 'check-circle-outline' },
  declined: { label: 'Declined', tone: 'danger', icon: 'close-circle-outline' },
  expired: { label: 'Expired', tone: 'warning', icon: 'clock-alert-outline' },
  withdrawn: { label: 'Withdrawn', tone: 'neutral', icon: 'cancel' },
};

export const STATUS_OPTIONS = omitIcons(createOptions(STATUSES));
export const OUTCOME_OPTIONS = omitIcons(createOptions(OUTCOMES));

export function getStatusAppearance(quotation: Quotation): Appearance {
  return quotation.isSending ? SENDING : STATUSES[quotation.status];
}

/** Returns `undefined` until something has happened to a sent quotation. */
export function getOutcomeAppearance({
  outcome,
}: Quotation): Appearance | undefined {
  return outcome && outcome !== 'awaiting' ? OUTCOMES[outcome] : undefined;
}

export function getCustomerLabel({ customerName }: Quotation): string {
  return customerName || 'No customer yet';
}

export function getQuotationTitle({ number }: Quotation): string {
  return number ?? 'Draft quotation';
}

export function isEditable({ status, isSending }: Quotation): boolean {
  return status === 'draft' && !isSending;
}

/** Returns the first line, which is also the item's title in the PDF. */
export function getItemTitle(description: string): string {
  return description.trim().split('\n', 1)[0] ?? '';
}
