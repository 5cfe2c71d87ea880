import dayjs from 'dayjs';

/** Midday, so that the day stays the same for a viewer in a nearby time zone. */
const FOLLOW_UP_HOUR = 12;

export function getFollowUpInstant(day: Date): string {
  return dayjs(day).hour(FOLLOW_UP_HOUR).startOf('hour').toISOString();
}

export function getFollowUpPresets(): { label: string; value: string }[] {
  const getInstantInDays = (dayCount: number): string =>
    getFollowUpInstant(dayjs().add(dayCount, 'day').toDate());
  return [
    { label: 'Tomorrow', value: getInstantInDays(1) },
    { label: 'Next week', value: getInstantInDays(7) },
  ];
}
