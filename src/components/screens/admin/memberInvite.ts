import { showToast } from 'src/components/common';
import type { User } from 'src/networking/users';

/** The server answers before it delivers; the member's row shows a failure. */
export function showInviteToast({ email }: User): void {
  showToast(`Sending an invite to ${email}`, { tone: 'info' });
}
