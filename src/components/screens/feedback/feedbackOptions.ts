import {
  type Appearance,
  createOptions,
} from 'src/components/screens/shared/options';
import type {
  FeedbackKind,
  FeedbackPriority,
  FeedbackStatus,
} from 'src/networking/feedback';

export const FEEDBACK_KINDS: Record<FeedbackKind, Appearance> = {
  complaint: {
    label: 'Complaint',
    icon: 'message-alert-outline',
    tone: 'warning',
  },
  feature_request: {
    label: 'Feature request',
    icon: 'lightbulb-on-outline',
    tone: 'violet',
  },
};

export const FEEDBACK_PRIORITIES: Record<
  FeedbackPriority,
  Omit<Appearance, 'tone'>
> = {
  low: { label: 'Low', icon: 'chevron-double-down' },
  normal: { label: 'Normal', icon: 'equal' },
  high: { label: 'High', icon: 'chevron-double-up' },
};

export const FEEDBACK_STATUSES: Record<FeedbackStatus, Appearance> = {
  open: { label: 'Open', icon: 'circle-outline', tone: 'info' },
  in_progress: { label: 'In progress', icon: 'progress-clock', tone: 'violet' },
  closed: { label: 'Closed', icon: 'check-circle-outline', tone: 'brand' },
};

export const KIND_OPTIONS = createOptions(FEEDBACK_KINDS);
export const PRIORITY_OPTIONS = createOptions(FEEDBACK_PRIORITIES);
export const STATUS_OPTIONS = createOptions(FEEDBACK_STATUSES);
