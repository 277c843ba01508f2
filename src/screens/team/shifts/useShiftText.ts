import { useTranslation } from 'react-i18next';
import { useFormats } from '../../../hooks/useFormats';
import { useToday } from '../../../hooks/useToday';
import type { ShiftSummarySchema } from '../../../redux/api/generated-api';
import { addDays, countDaysBetween } from '../../../utils/dates';
import { joinDetails } from '../../../utils/details';
import { getWeekStart, sumShiftHours, WEEK_DAY_COUNT } from './shift-weeks';

export function useShiftText() {
  const { t } = useTranslation();
  const today = useToday();
  const { formatDate, formatDateFrom, formatTimeRange, getLocalDate } =
    useFormats();

  /** "Today", "Tomorrow", "In 2 days" or "January 27" */
  function formatShiftDay(shift: ShiftSummarySchema): string {
    const date = getLocalDate(shift.start);
    const dayCount = countDaysBetween(today, date);
    return dayCount > 1 && dayCount < WEEK_DAY_COUNT
      ? t('team.shifts.inDays', { count: dayCount })
      : formatDateFrom(date, today);
  }

  /** "Sat, Jan 16 · 9:00 AM – 12:00 PM" */
  function formatShiftPeriod({ start, end }: ShiftSummarySchema): string {
    return joinDetails(
      formatDate(getLocalDate(start), 'weekdayShort'),
      formatTimeRange(start, end),
    );
  }

  /** "7.5 h" */
  function formatTotalHours(shifts: ShiftSummarySchema[]): string {
    return t('team.shifts.hours', { hours: sumShiftHours(shifts) });
  }

  /** "This week", "Next week" or "Jan 25 – Jan 31" */
  function formatWeek(weekStart: string): string {
    switch (countDaysBetween(getWeekStart(today), weekStart)) {
      case 0:
        return t('team.shifts.thisWeek');
      case WEEK_DAY_COUNT:
        return t('team.shifts.nextWeek');
      default:
        return [weekStart, addDays(weekStart, WEEK_DAY_COUNT - 1)]
          .map(date => formatDate(date, 'short'))
          .join(' – ');
    }
  }

  return { formatShiftDay, formatShiftPeriod, formatTotalHours, formatWeek };
}
