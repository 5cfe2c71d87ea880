import type { Entry } from 'src/networking/entries';
import { countDaysFromToday } from 'src/utils/dates';

export const SUMMARY_DAY_COUNT = 7;

const NOON_HOUR = 12;
const EVENING_HOUR = 18;

export function getGreeting(now: Date): string {
  if (now.getHours() < NOON_HOUR) {
    return 'Good morning';
  }
  return now.getHours() < EVENING_HOUR ? 'Good afternoon' : 'Good evening';
}

/** Returns the entry count of each of the last local days, ending with today. */
export function countEntriesPerDay(entries: readonly Entry[]): number[] {
  const dayOffsets = entries.map(entry => countDaysFromToday(entry.occurredAt));
  return Array.from({ length: SUMMARY_DAY_COUNT }, (_, index) => {
    const dayOffset = index - (SUMMARY_DAY_COUNT - 1);
    return dayOffsets.filter(offset => offset === dayOffset).length;
  });
}
