import { useStore } from 'zustand';

import {
  type Feedback,
  type FeedbackFilters,
  type FeedbackStatus,
  notifyStakeholders,
  updateFeedback,
} from 'src/networking/feedback';
import type {
  ActiveUpload,
  AttachmentStore,
} from 'src/offline/feedback/attachmentStore';
import { createFormDraft } from 'src/offline/formDrafts';
import type { QueuedWrite } from 'src/offline/outbox';
import { feedbackResource } from 'src/offline/resources/feedback';
import { usePlatform } from 'src/platform';
import type { ListState } from 'src/utils/listState';
import type { RecordState } from 'src/utils/recordState';

import {
  useCollectionList,
  useCollectionRecord,
  useQueuedWrite,
} from './collections';
import { useCurrentUser, useSession } from './services';
import { type RecordMutation, useRecordMutation } from './useRecordMutation';

/** Memoize `filters`. */
export function useFeedbackList(filters: FeedbackFilters): ListState<Feedback> {
  return useCollectionList(useSession().collections.feedback, filters);
}

export function useFeedback(feedbackId: string): RecordState<Feedback> {
  return useCollectionRecord(useSession().collections.feedback, feedbackId);
}

export function useFeedbackWrite(
  feedbackId: string,
): QueuedWrite<Feedback> | undefined {
  return useQueuedWrite(useSession().collections.feedback, feedbackId);
}

/** Returns the upload of the feedback's attachment while it is running. */
export function useAttachmentUpload(feedback: Feedback): ActiveUpload | null {
  const { uploadStore } = useSession().collections.feedback.attachments;
  return useStore(uploadStore, ({ upload }) =>
    upload?.path === feedback.localAttachment?.path ? upload : null,
  );
}

export function getFeedbackFormKey(feedbackId = 'new'): string {
  return `feedback.${feedbackId}`;
}

interface FeedbackActions
  extends Pick<AttachmentStore, 'importAttachment' | 'removeAttachment'> {
  submitFeedback(feedback: Feedback): void;
  /** Removes a queued write, any unfinished edit of it, and their files. */
  discardFeedback(feedbackId: string): void;
}

export function useFeedbackActions(): FeedbackActions {
  const { outbox, attachments } = useSession().collections.feedback;
  const { storage } = usePlatform();
  const userId = useCurrentUser().id;
  return {
    importAttachment: attachments.importAttachment,
    removeAttachment: attachments.removeAttachment,
    submitFeedback: feedback => outbox.enqueueWrite('put', feedback),
    discardFeedback(feedbackId) {
      const draft = createFormDraft<Pick<Feedback, 'localAttachment'>>(
        storage,
        userId,
        getFeedbackFormKey(feedbackId),
      );
      const draftedFile = draft.readValues()?.localAttachment;
      draft.removeValues();
      outbox.discardWrite(feedbackId);
      if (draftedFile) {
        attachments.removeAttachment(draftedFile.path);
      }
    },
  };
}

export function useSetFeedbackStatus(
  feedbackId: string,
): RecordMutation<Feedback, FeedbackStatus> {
  return useRecordMutation(feedbackResource, (client, status) =>
    updateFeedback(client, feedbackId, { status }),
  );
}

/** The mutation's input is the feedback id. */
export function useNotifyStakeholders(): RecordMutation<Feedback, string> {
  return useRecordMutation(feedbackResource, notifyStakeholders);
}
