import type { GetAttendanceReportApiArg } from '../../redux/api/generated-api';
import { addDays, countDaysBetween } from '../../utils/dates';

export type ReportRange = GetAttendanceReportApiArg;

export function buildRecentRange(today: string, dayCount: number): ReportRange {
  return { fromDate: addDays(today, 1 - dayCount), toDate: today };
}

export function countRangeDays({ fromDate, toDate }: ReportRange): number {
  return countDaysBetween(fromDate, toDate) + 1;
}
