import type { Share } from 'src/networking/shares';
import type { Tone } from 'src/theme';

interface StatusBadge {
  label: string;
  tone: Tone;
}

const MAIL_BADGES: Record<NonNullable<Share['mailStatus']>, StatusBadge> = {
  queued: { label: 'Sending', tone: 'neutral' },
  retrying: { label: 'Not sent yet, retrying', tone: 'warning' },
  delivered: { label: 'Sent', tone: 'info' },
  failed: { label: 'Not sent', tone: 'danger' },
};

export function isShareActive(share: Share, now: Date): boolean {
  return !share.revokedAt && Date.parse(share.expiresAt) > now.getTime();
}

/** Says whether the mail went out, the file was opened and the link has ended. */
export function listShareBadges(share: Share, now: Date): StatusBadge[] {
  const { mailStatus, openedAt, revokedAt } = share;
  const badges = mailStatus ? [MAIL_BADGES[mailStatus]] : [];
  if (openedAt) {
    badges.push({ label: 'Opened', tone: 'brand' });
  } else if (mailStatus === null || mailStatus === 'delivered') {
    badges.push({ label: 'Not opened', tone: 'neutral' });
  }
  if (revokedAt) {
    badges.push({ label: 'Revoked', tone: 'danger' });
  } else if (!isShareActive(share, now)) {
    badges.push({ label: 'Expired', tone: 'warning' });
  }
  return badges;
}
