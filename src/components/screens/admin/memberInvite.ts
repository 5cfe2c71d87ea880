import { showToast } from 'src/components/common';
import type { User } from 'src/networking/users';

export function showInviteResult({ email, inviteStatus }: User): void {
  if (inviteStatus === 'invite_failed') {
    showToast(`The invite to ${email} could not be sent`, { tone: 'error' });
  } else {
    showToast(`Invite sent to ${email}`);
  }
}
