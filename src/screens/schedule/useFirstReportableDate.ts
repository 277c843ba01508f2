import { useToday } from '../../hooks/useToday';
import { useListFamilyDaysQuery } from '../../redux/api/attendance-api';
import { addDays } from '../../utils/dates';
import { isVisit } from '../../utils/visits';

/** Returns today, or tomorrow once the student has come to all of today's sessions. */
export function useFirstReportableDate(studentId: string): string {
  const today = useToday();
  const { data } = useListFamilyDaysQuery();
  const attendances =
    data?.items.find(day => day.studentId === studentId && day.date === today)
      ?.attendances ?? [];
  const hasAttendedAll = attendances.length > 0 && attendances.every(isVisit);
  return hasAttendedAll ? addDays(today, 1) : today;
}
