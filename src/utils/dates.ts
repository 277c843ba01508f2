import moment from 'moment-timezone';

/** An ISO 8601 string with an offset, or milliseconds since the epoch. */
export type Instant = string | number;

export const DATE_FORMAT = 'YYYY-MM-DD';
export const TIME_FORMAT = 'HH:mm';
export const MINUTE_MS = 60_000;

/** Monday to Sunday. As in the API, 0 is Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

export function getLocalDate(instant: Instant, timezone: string): string {
  return moment(instant).tz(timezone).format(DATE_FORMAT);
}

export function getLocalTime(instant: Instant, timezone: string): string {
  return moment(instant).tz(timezone).format(TIME_FORMAT);
}

/** Returns the epoch milliseconds at which clocks in timezone show date and time. */
export function buildInstant(
  date: string,
  time: string,
  timezone: string,
): number {
  return moment.tz(`${date}T${time}`, timezone).valueOf();
}

export function addDays(date: string, dayCount: number): string {
  return moment.utc(date).add(dayCount, 'days').format(DATE_FORMAT);
}

export function countDaysBetween(fromDate: string, toDate: string): number {
  return moment.utc(toDate).diff(moment.utc(fromDate), 'days');
}

export function getWeekday(date: string): number {
  return moment.utc(date).day();
}

/** Returns the first date on or after fromDate that falls on weekday. */
export function getFirstOccurrence(weekday: number, fromDate: string): string {
  return addDays(fromDate, (weekday - getWeekday(fromDate) + 7) % 7);
}

/** Returns the last date on or before toDate that falls on weekday. */
export function getLastOccurrence(weekday: number, toDate: string): string {
  return getFirstOccurrence(weekday, addDays(toDate, -6));
}
