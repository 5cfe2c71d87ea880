import { showErrorToast, showToast } from 'src/components/common';
import { useSetFeedbackStatus } from 'src/hooks/feedback';
import type { Feedback, FeedbackStatus } from 'src/networking/feedback';

import { FEEDBACK_STATUSES } from './feedbackOptions';

interface StatusChange {
  /** The requested status while it is being saved, else the stored one. */
  status: FeedbackStatus;
  changeStatus(status: FeedbackStatus): Promise<void>;
}

export function useStatusChange(feedback: Feedback): StatusChange {
  const { mutateAsync, isPending, variables } = useSetFeedbackStatus(
    feedback.id,
  );
  return {
    status: isPending ? variables : feedback.status,
    async changeStatus(status) {
      if (isPending || status === feedback.status) {
        return;
      }
      try {
        await mutateAsync(status);
        showToast(`Marked as ${FEEDBACK_STATUSES[status].label.toLowerCase()}`);
      } catch (error) {
        showErrorToast(error);
      }
    },
  };
}
