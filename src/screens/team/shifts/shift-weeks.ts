import type {
  ShiftSchema,
  ShiftSummarySchema,
} from '../../../redux/api/generated-api';
import {
  addDays,
  getLocalDate,
  getWeekday,
  MINUTE_MS,
  WEEKDAYS,
} from '../../../utils/dates';

export const WEEK_DAY_COUNT = 7;
const HOUR_MS = 60 * MINUTE_MS;

export interface ShiftWeek {
  weekStart: string;
  shifts: ShiftSchema[];
}

/** Returns the Monday on or before date. */
export function getWeekStart(date: string): string {
  return addDays(date, -WEEKDAYS.indexOf(getWeekday(date)));
}

export function listWeekDates(weekStart: string): string[] {
  return WEEKDAYS.map((_, index) => addDays(weekStart, index));
}

/** shifts must be sorted by start. */
export function groupShiftsByWeek(
  shifts: ShiftSchema[],
  timezone: string,
): ShiftWeek[] {
  const weeks: ShiftWeek[] = [];
  for (const shift of shifts) {
    const weekStart = getWeekStart(getLocalDate(shift.start, timezone));
    const lastWeek = weeks.at(-1);
    if (lastWeek?.weekStart === weekStart) {
      lastWeek.shifts.push(shift);
    } else {
      weeks.push({ weekStart, shifts: [shift] });
    }
  }
  return weeks;
}

/** Returns the total duration in hours, to two decimals. */
export function sumShiftHours(
  shifts: Pick<ShiftSummarySchema, 'start' | 'end'>[],
): number {
  const totalMs = shifts.reduce(
    (sum, { start, end }) => sum + Date.parse(end) - Date.parse(start),
    0,
  );
  return Number((totalMs / HOUR_MS).toFixed(2));
}

export function hasShiftEnded(shift: ShiftSummarySchema, now: number): boolean {
  return Date.parse(shift.end) <= now;
}
