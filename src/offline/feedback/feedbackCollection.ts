import { hasErrorCode } from 'src/networking/errors';
import {
  type Feedback,
  type FeedbackFilters,
  putFeedback,
} from 'src/networking/feedback';
import type { ApiClient } from 'src/networking/transport';
import {
  type Collection,
  type CollectionContext,
  createCollection,
} from 'src/offline/collection';
import type { OutboxState } from 'src/offline/outbox';
import { feedbackResource } from 'src/offline/resources/feedback';
import type { FilePath, FileSystem } from 'src/platform';

import { type AttachmentStore, createAttachmentStore } from './attachmentStore';

export interface FeedbackCollection
  extends Collection<Feedback, FeedbackFilters> {
  attachments: AttachmentStore;
}

function listAttachmentPaths({ writes }: OutboxState<Feedback>): FilePath[] {
  return writes.flatMap(({ record }) => record.localAttachment?.path ?? []);
}

/** A queued write owns its attachment: the file goes when the write does. */
export function createFeedbackCollection(
  context: CollectionContext,
  client: ApiClient,
  fileSystem: FileSystem,
): FeedbackCollection {
  const attachments = createAttachmentStore(context, client, fileSystem);

  async function putRecord(feedback: Feedback): Promise<Feedback> {
    const file = feedback.localAttachment;
    const putWithAttachment = (attachmentId: string | null) =>
      putFeedback(client, { ...feedback, attachmentId });
    if (!file) {
      return putWithAttachment(null);
    }
    const storageId = attachments.findStorageId(file.path);
    if (storageId) {
      try {
        return await putWithAttachment(storageId);
      } catch (error) {
        // The server deletes an upload that stays unattached for a week.
        if (!hasErrorCode(error, 'not_found')) {
          throw error;
        }
      }
    }
    return putWithAttachment(await attachments.uploadAttachment(file));
  }

  const collection = createCollection(context, feedbackResource, { putRecord });
  collection.outbox.store.subscribe((state, previousState) => {
    const queuedPaths = listAttachmentPaths(state);
    listAttachmentPaths(previousState)
      .filter(path => !queuedPaths.includes(path))
      .forEach(attachments.removeAttachment);
  });
  return { ...collection, attachments };
}
