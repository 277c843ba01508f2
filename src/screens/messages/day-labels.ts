import type { Formats } from '../../hooks/useFormats';
import { countDaysBetween, getWeekday } from '../../utils/dates';

const DAYS_PER_WEEK = 7;

/** "Today", "Yesterday", the weekday within the past week, or else the date. */
export function formatDayLabel(
  formats: Formats,
  date: string,
  today: string,
  style: 'long' | 'short',
): string {
  const ageDays = countDaysBetween(date, today);
  return ageDays > 1 && ageDays < DAYS_PER_WEEK
    ? formats.formatWeekday(getWeekday(date), style)
    : formats.formatDateFrom(date, today, style);
}
