import type { Feedback } from 'src/networking/feedback';
import type { User } from 'src/networking/users';

import type { FeedbackValues } from './schema';

export function getFeedbackValues(feedback?: Feedback): FeedbackValues {
  return {
    kind: feedback?.kind ?? 'complaint',
    customerName: feedback?.customerName ?? '',
    productId: feedback?.productId ?? '',
    productName: feedback?.productName ?? '',
    priority: feedback?.priority ?? 'normal',
    description: feedback?.description ?? '',
    localAttachment: feedback?.localAttachment ?? null,
  };
}

/** Returns the record that the app shows until the server has accepted it. */
export function buildQueuedFeedback(
  id: string,
  owner: User,
  values: FeedbackValues,
): Feedback {
  const now = new Date().toISOString();
  return {
    ...values,
    id,
    ownerId: owner.id,
    ownerName: owner.name,
    attachmentId: null,
    attachment: null,
    status: 'open',
    notifiedCount: 0,
    pendingNoticeCount: 0,
    unnotifiedCount: 0,
    revision: 0,
    createdAt: now,
    updatedAt: now,
  };
}
