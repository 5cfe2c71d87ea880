import type { Entry } from 'src/networking/entries';
import {
  countDaysFromToday,
  formatDay,
  formatShortDate,
  formatWeekday,
} from 'src/utils/dates';

const DAYS_PER_WEEK = 7;

export type FollowUp = Entry & { followUpAt: string };
export type FollowUpGroup = 'Overdue' | 'Today' | 'Upcoming';

/** Returns the entries that have a follow-up date, earliest first. */
export function sortFollowUps(entries: readonly Entry[]): FollowUp[] {
  return entries
    .filter((entry): entry is FollowUp => entry.followUpAt !== null)
    .sort((a, b) => Date.parse(a.followUpAt) - Date.parse(b.followUpAt));
}

export function getFollowUpGroup({ followUpAt }: FollowUp): FollowUpGroup {
  const dayCount = countDaysFromToday(followUpAt);
  if (dayCount === 0) {
    return 'Today';
  }
  return dayCount < 0 ? 'Overdue' : 'Upcoming';
}

export function isFollowUpDue(followUp: FollowUp): boolean {
  return getFollowUpGroup(followUp) !== 'Upcoming';
}

/** "Overdue since Monday", "Today" or "8 Jan". */
export function formatDueDay({ followUpAt }: FollowUp): string {
  const overdueDayCount = -countDaysFromToday(followUpAt);
  if (overdueDayCount <= 0) {
    return formatDay(followUpAt);
  }
  if (overdueDayCount === 1) {
    return 'Overdue since yesterday';
  }
  const formatSince =
    overdueDayCount < DAYS_PER_WEEK ? formatWeekday : formatShortDate;
  return `Overdue since ${formatSince(followUpAt)}`;
}
