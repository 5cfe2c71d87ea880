import type { Dashboard } from 'src/networking/dashboard';
import type { Tone } from 'src/theme';
import { formatDay } from 'src/utils/dates';
import { formatCount, formatNumber, getFirstName } from 'src/utils/text';

const NAMED_MEMBER_COUNT = 2;

type EntrySummary = Dashboard['entries'];
export type QuotationSummary = Dashboard['quotations'][number];

interface Change {
  label: string;
  spokenLabel: string;
  tone: Tone;
}

/** Returns `null` when the previous period has no entries to compare with. */
export function getEntryChange({
  entryCount,
  previousEntryCount,
}: Pick<EntrySummary, 'entryCount' | 'previousEntryCount'>): Change | null {
  if (previousEntryCount === 0) {
    return null;
  }
  const difference = entryCount - previousEntryCount;
  if (difference === 0) {
    return { label: 'No change', spokenLabel: 'No change', tone: 'neutral' };
  }
  const percentage = Math.round(
    (Math.abs(difference) / previousEntryCount) * 100,
  );
  const amount = percentage === 0 ? '<1%' : `${formatNumber(percentage)}%`;
  return difference > 0
    ? { label: `▲ ${amount}`, spokenLabel: `Up ${amount}`, tone: 'brand' }
    : { label: `▼ ${amount}`, spokenLabel: `Down ${amount}`, tone: 'warning' };
}

function formatEntryCount(entryCount: number): string {
  return formatCount(entryCount, 'entry', 'entries');
}

/** "410 entries, down from 426". */
export function compareEntryCounts({
  entryCount,
  previousEntryCount,
}: EntrySummary): string {
  const total = formatEntryCount(entryCount);
  if (previousEntryCount === 0 || previousEntryCount === entryCount) {
    return total;
  }
  const direction = entryCount > previousEntryCount ? 'up' : 'down';
  return `${total}, ${direction} from ${formatNumber(previousEntryCount)}`;
}

/** The spoken summary of the line chart. `days` must not be empty. */
export function describeEntries(summary: EntrySummary): string {
  const busiestDay = summary.days.reduce((busiest, day) =>
    day.entryCount > busiest.entryCount ? day : busiest,
  );
  const change = getEntryChange(summary);
  return [
    `Entries per day: ${formatEntryCount(summary.entryCount)} in ${formatCount(
      summary.days.length,
      'day',
    )}.`,
    change && `${change.spokenLabel} on the period before.`,
    `Busiest day: ${formatDay(busiestDay.day)}, with ${formatNumber(
      busiestDay.entryCount,
    )}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** Quotations that still await an answer are neither won nor lost. */
export function getWinRate({
  acceptedCount,
  lostCount,
}: Pick<QuotationSummary, 'acceptedCount' | 'lostCount'>): {
  value: string;
  caption: string;
} {
  const closedCount = acceptedCount + lostCount;
  if (closedCount === 0) {
    return { value: '–', caption: 'None closed yet' };
  }
  return {
    value: `${Math.round((acceptedCount / closedCount) * 100)}%`,
    caption: `${formatNumber(acceptedCount)} of ${formatNumber(
      closedCount,
    )} closed`,
  };
}

/** "Sam", "Sam, Lena" or "Sam, Lena +3". */
export function formatFirstNames(members: readonly { name: string }[]): string {
  const names = members
    .slice(0, NAMED_MEMBER_COUNT)
    .map(member => getFirstName(member.name))
    .join(', ');
  const otherCount = members.length - NAMED_MEMBER_COUNT;
  return otherCount > 0 ? `${names} +${formatNumber(otherCount)}` : names;
}
