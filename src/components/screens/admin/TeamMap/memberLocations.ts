import dayjs from 'dayjs';

import type { User } from 'src/networking/users';
import type { MapScale } from 'src/platform';
import type { Tone } from 'src/theme';
import { formatDay, formatTime } from 'src/utils/dates';
import { compareNewestFirst } from 'src/utils/filters';

/** About 50 metres, the accuracy of a fix: closer positions are one spot. */
const MIN_DISTANCE_DEGREES = 0.0005;
/** The size of a marker with its time, in points. */
const MARKER_SIZE = { width: 48, height: 60 };
const RECENT_MINUTE_COUNT = 60;

export interface LocatedMember extends User {
  lastLocation: NonNullable<User['lastLocation']>;
}

/** Members who share a marker. The first has the newest report. */
export type MemberGroup = [LocatedMember, ...LocatedMember[]];

export type LocationAge = 'recent' | 'today' | 'old';

export const AGE_TONES: Record<LocationAge, Tone> = {
  recent: 'brand',
  today: 'info',
  old: 'neutral',
};

/** Returns those of `members` who have a location, newest report first. */
export function listLocatedMembers(members: readonly User[]): LocatedMember[] {
  return members
    .filter((member): member is LocatedMember => member.lastLocation !== null)
    .sort((first, second) =>
      compareNewestFirst(first.lastLocation.at, second.lastLocation.at),
    );
}

/** Groups the members whose markers would overlap at `scale`. */
export function groupByPosition(
  members: readonly LocatedMember[],
  scale: MapScale,
): MemberGroup[] {
  const latDistance = Math.max(
    scale.lat * MARKER_SIZE.height,
    MIN_DISTANCE_DEGREES,
  );
  const lngDistance = Math.max(
    scale.lng * MARKER_SIZE.width,
    MIN_DISTANCE_DEGREES,
  );
  const groups: MemberGroup[] = [];
  for (const member of members) {
    const { lat, lng } = member.lastLocation;
    const group = groups.find(
      candidate =>
        Math.abs(candidate[0].lastLocation.lat - lat) < latDistance &&
        Math.abs(candidate[0].lastLocation.lng - lng) < lngDistance,
    );
    if (group) {
      group.push(member);
    } else {
      groups.push([member]);
    }
  }
  return groups;
}

export function getLocationAge(reportedAt: string, now: Date): LocationAge {
  if (dayjs(now).diff(reportedAt, 'minute') < RECENT_MINUTE_COUNT) {
    return 'recent';
  }
  return dayjs(now).isSame(reportedAt, 'day') ? 'today' : 'old';
}

/** "11:42" for today; otherwise "Yesterday" or "8 Jan". */
export function formatMarkerTime(reportedAt: string, now: Date): string {
  return dayjs(now).isSame(reportedAt, 'day')
    ? formatTime(reportedAt)
    : formatDay(reportedAt);
}
