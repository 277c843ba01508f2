import type { TFunction } from 'i18next';
import moment from 'moment-timezone';
import { z } from 'zod';
import { TIME_FORMAT } from '../../utils/dates';

const LAST_TIME = '23:59';

/** Two HH:mm times on one day. */
export interface TimeRange {
  startTime: string;
  endTime: string;
}

export function createTimeRangeSchema(t: TFunction) {
  return z
    .object({ startTime: z.string(), endTime: z.string() })
    .refine(
      ({ startTime, endTime }) => startTime < endTime,
      t('schedule.slotForm.endBeforeStart'),
    );
}

/** Returns the end time that keeps a range's duration when it starts at nextStartTime. */
export function shiftEndTime(
  { startTime, endTime }: TimeRange,
  nextStartTime: string,
): string {
  if (endTime <= startTime) {
    return endTime;
  }
  const duration = moment
    .duration(endTime)
    .subtract(moment.duration(startTime));
  const nextEndTime = moment
    .utc(nextStartTime, TIME_FORMAT)
    .add(duration)
    .format(TIME_FORMAT);
  return nextEndTime > nextStartTime ? nextEndTime : LAST_TIME;
}
