import dayjs from 'dayjs';

/** A `Date`, an ISO 8601 instant, or a `YYYY-MM-DD` day in the local zone. */
type DateInput = Date | string;

/** Whole local days as ISO 8601 instants. `endAt` is exclusive. */
export interface DateRange {
  startAt: string;
  endAt: string;
}

const RELATIVE_DAY_NAMES: Record<number, string> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

/**
 * Constructing an `Intl.DateTimeFormat` is slow on Hermes, and an instance keeps
 * its time zone, so one is cached per current UTC offset.
 */
function createFormatter(
  options: Intl.DateTimeFormatOptions,
): (date: DateInput) => string {
  const formats: Record<number, Intl.DateTimeFormat> = {};
  return date => {
    const utcOffset = new Date().getTimezoneOffset();
    const format = (formats[utcOffset] ??= new Intl.DateTimeFormat(
      undefined,
      options,
    ));
    return format.format(dayjs(date).toDate());
  };
}

/** "11:42" or "11:42 AM". */
export const formatTime = createFormatter({
  hour: 'numeric',
  minute: '2-digit',
});

/** "11 Feb 2027". */
export const formatDate = createFormatter({
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});

/** "Tuesday 12 January". */
export const formatLongDay = createFormatter({
  weekday: 'long',
  day: 'numeric',
  month: 'long',
});

/** "Monday". */
export const formatWeekday = createFormatter({ weekday: 'long' });

/** "8 Jan". */
export const formatMonthDay = createFormatter({
  day: 'numeric',
  month: 'short',
});

/** "8 Jan", with the year when it is not the current one. */
export function formatShortDate(date: DateInput): string {
  return dayjs(date).isSame(dayjs(), 'year')
    ? formatMonthDay(date)
    : formatDate(date);
}

/** Local calendar days from today to `date`; negative in the past. */
export function countDaysFromToday(date: DateInput): number {
  return dayjs(date).startOf('day').diff(dayjs().startOf('day'), 'day');
}

/** "Today", "Yesterday", "Tomorrow" or "8 Jan". */
export function formatDay(date: DateInput): string {
  return RELATIVE_DAY_NAMES[countDaysFromToday(date)] ?? formatShortDate(date);
}

/** "Today, 11:42". */
export function formatDayTime(date: DateInput): string {
  return `${formatDay(date)}, ${formatTime(date)}`;
}

/** "Just now", "8 min ago", "3 h ago", then as `formatDay`. */
export function formatRelativeTime(date: DateInput): string {
  const minuteCount = dayjs().diff(date, 'minute');
  if (minuteCount < 1) {
    return 'Just now';
  }
  if (minuteCount < 60) {
    return `${minuteCount} min ago`;
  }
  const hourCount = Math.floor(minuteCount / 60);
  return hourCount < 24 ? `${hourCount} h ago` : formatDay(date);
}

/** Returns the local day of `date` as `YYYY-MM-DD`. */
export function formatIsoDay(date: DateInput): string {
  return dayjs(date).format('YYYY-MM-DD');
}

export function getTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** Returns the range from the start of `firstDay` to the end of `lastDay`. */
export function getDayRange(
  firstDay: DateInput,
  lastDay: DateInput = firstDay,
): DateRange {
  return {
    startAt: dayjs(firstDay).startOf('day').toISOString(),
    endAt: dayjs(lastDay).add(1, 'day').startOf('day').toISOString(),
  };
}

/** Returns the range of the last `dayCount` days, including today. */
export function getRecentDayRange(dayCount: number): DateRange {
  const today = dayjs();
  return getDayRange(
    today.subtract(dayCount - 1, 'day').toDate(),
    today.toDate(),
  );
}

export function getLastDay(range: DateRange): Date {
  return dayjs(range.endAt).subtract(1, 'day').toDate();
}

export function getRangePresets(): { label: string; range: DateRange }[] {
  const yesterday = dayjs().subtract(1, 'day').toDate();
  return [
    { label: 'Today', range: getRecentDayRange(1) },
    { label: 'Yesterday', range: getDayRange(yesterday) },
    { label: 'Last 7 days', range: getRecentDayRange(7) },
    { label: 'Last 30 days', range: getRecentDayRange(30) },
  ];
}

/** "Last 7 days", "8 Jan" or "8 Jan – 12 Jan". */
export function formatDateRange(range: DateRange): string {
  const preset = getRangePresets().find(
    ({ range: { startAt, endAt } }) =>
      startAt === range.startAt && endAt === range.endAt,
  );
  if (preset) {
    return preset.label;
  }
  const firstDay = formatShortDate(range.startAt);
  const lastDay = formatShortDate(getLastDay(range));
  return firstDay === lastDay ? firstDay : `${firstDay} – ${lastDay}`;
}
