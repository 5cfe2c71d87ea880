import type { Feedback } from 'src/networking/feedback';
import { formatCount, joinParts } from 'src/utils/text';

/** True when no notice was delivered and none is on its way. */
export function isUnreported(feedback: Feedback): boolean {
  return feedback.notifiedCount + feedback.pendingNoticeCount === 0;
}

export function describeNotices(feedback: Feedback): string {
  const { notifiedCount, pendingNoticeCount } = feedback;
  if (isUnreported(feedback)) {
    return 'Nobody notified yet';
  }
  return joinParts(
    notifiedCount > 0 &&
      `${formatCount(notifiedCount, 'stakeholder')} notified`,
    pendingNoticeCount > 0 &&
      `${formatCount(pendingNoticeCount, 'e-mail')} waiting to go out`,
  );
}
