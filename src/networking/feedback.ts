import type { LocalFile } from 'src/platform';

import type { ApiClient } from './transport';
import type { ListFilters, Page, PageRequest, Schemas } from './types';

export type FeedbackKind = Schemas['FeedbackKind'];
export type FeedbackPriority = Schemas['FeedbackPriority'];
export type FeedbackStatus = Schemas['FeedbackStatus'];
export type FeedbackFilters = ListFilters<'/feedback'>;

export type Feedback = Schemas['Feedback'] & {
  /** The phone's copy of the attachment, until the feedback syncs. */
  localAttachment?: LocalFile | null;
};

export function fetchFeedbackPage(
  client: ApiClient,
  params: FeedbackFilters & PageRequest,
): Promise<Page<Feedback>> {
  return client.sendRequest({ url: '/feedback', params });
}

export function fetchFeedback(
  client: ApiClient,
  feedbackId: string,
): Promise<Feedback> {
  return client.sendRequest({ url: `/feedback/${feedbackId}` });
}

export function putFeedback(
  client: ApiClient,
  feedback: Feedback,
): Promise<Feedback> {
  const data: Schemas['FeedbackWrite'] = {
    kind: feedback.kind,
    customerName: feedback.customerName,
    productId: feedback.productId,
    priority: feedback.priority,
    description: feedback.description,
    attachmentId: feedback.attachmentId,
  };
  const url = `/feedback/${feedback.id}`;
  return client.sendRequest({ method: 'PUT', url, data });
}

export function updateFeedback(
  client: ApiClient,
  feedbackId: string,
  data: Schemas['FeedbackUpdate'],
): Promise<Feedback> {
  const url = `/feedback/${feedbackId}`;
  return client.sendRequest({ method: 'PATCH', url, data });
}

export function notifyStakeholders(
  client: ApiClient,
  feedbackId: string,
): Promise<Feedback> {
  const url = `/feedback/${feedbackId}/notify`;
  return client.sendRequest({ method: 'POST', url });
}
