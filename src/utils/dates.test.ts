import {
  formatDateRange,
  formatDay,
  formatIsoDay,
  formatRelativeTime,
  formatShortDate,
  getDayRange,
  getRecentDayRange,
} from './dates';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 12, 0, 30) });
});

afterEach(() => {
  jest.useRealTimers();
});

describe('formatDay', () => {
  it.each([
    [new Date(2027, 0, 11, 23, 30), 'Yesterday'],
    [new Date(2027, 0, 12, 23, 59), 'Today'],
    ['2027-01-13', 'Tomorrow'],
  ])('names the local calendar day of %s', (date, expected) => {
    expect(formatDay(date)).toBe(expected);
  });
});

describe('formatShortDate', () => {
  it('omits the current year', () => {
    expect(formatShortDate('2027-01-08')).not.toContain('2027');
  });

  it('includes any other year', () => {
    expect(formatShortDate('2026-12-31')).toContain('2026');
  });
});

describe('formatRelativeTime', () => {
  it.each([
    [new Date(2027, 0, 12, 0, 35), 'Just now'],
    [new Date(2027, 0, 12, 0, 22), '8 min ago'],
    [new Date(2027, 0, 11, 21, 0), '3 h ago'],
    [new Date(2027, 0, 11, 0, 0), 'Yesterday'],
  ])('describes %s', (date, expected) => {
    expect(formatRelativeTime(date)).toBe(expected);
  });
});

describe('day ranges', () => {
  it('end at the local midnight after the last day', () => {
    expect(getDayRange(new Date(2027, 0, 11, 23, 30))).toEqual({
      startAt: new Date(2027, 0, 11).toISOString(),
      endAt: new Date(2027, 0, 12).toISOString(),
    });
  });

  it('count today among the recent days', () => {
    expect(formatIsoDay(getRecentDayRange(7).startAt)).toBe('2027-01-06');
  });

  it('take the name of an equal preset', () => {
    expect(formatDateRange(getDayRange('2027-01-06', '2027-01-12'))).toBe(
      'Last 7 days',
    );
  });

  it('are labelled with their inclusive last day', () => {
    expect(formatDateRange(getDayRange('2027-01-02', '2027-01-04'))).toMatch(
      /^\D*2\D* – \D*4\D*$/,
    );
  });
});
