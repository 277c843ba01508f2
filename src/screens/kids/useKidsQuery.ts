import { useToday } from '../../hooks/useToday';
import { useListFamilyDaysQuery } from '../../redux/api/attendance-api';
import { useListStudentsQuery } from '../../redux/api/generated-api';
import { buildKidSummary, sortKids } from './kids';

/** Joins the guardian's students with their attendance, as one query for QueryBoundary. */
export function useKidsQuery() {
  const today = useToday();
  const studentsQuery = useListStudentsQuery();
  const daysQuery = useListFamilyDaysQuery();
  const students = studentsQuery.currentData?.items;
  const days = daysQuery.currentData?.items;

  return {
    currentData:
      days &&
      students &&
      sortKids(students.map(student => buildKidSummary(student, days, today))),
    error: studentsQuery.error ?? daysQuery.error,
    isFetching: studentsQuery.isFetching || daysQuery.isFetching,
    refetch: () => Promise.all([studentsQuery.refetch(), daysQuery.refetch()]),
  };
}
