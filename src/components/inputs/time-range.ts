import type { TFunction } from 'i18next';
import moment from 'moment-timezone';
import { z } from 'zod';
import { TIME_FORMAT } from '../../utils/dates';

const LAST_TIME = '23:59';

/** Two HH:mm times. */
export interface TimeRange {
  startTime: string;
  endTime: string;
}

/** Validates a range that starts and ends on the same day. */
export function createTimeRangeSchema(t: TFunction) {
  return z
    .object({ startTime: z.string(), endTime: z.string() })
    .refine(
      ({ startTime, endTime }) => startTime < endTime,
      t('common.timeRange.endBeforeStart'),
    );
}

export function endsNextDay({ startTime, endTime }: TimeRange): boolean {
  return endTime <= startTime;
}

/** Returns the end time that keeps a range's duration when it starts at nextStartTime. */
export function shiftEndTime(
  { startTime, endTime }: TimeRange,
  nextStartTime: string,
): string {
  const duration = moment
    .duration(endTime)
    .subtract(moment.duration(startTime));
  return moment
    .utc(nextStartTime, TIME_FORMAT)
    .add(duration)
    .format(TIME_FORMAT);
}

/** Like shiftEndTime, but clamped to LAST_TIME. An inverted range keeps its end time. */
export function shiftEndTimeWithinDay(
  range: TimeRange,
  nextStartTime: string,
): string {
  if (endsNextDay(range)) {
    return range.endTime;
  }
  const nextEndTime = shiftEndTime(range, nextStartTime);
  return nextEndTime > nextStartTime ? nextEndTime : LAST_TIME;
}
