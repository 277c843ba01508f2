import { useClockValue } from '../../hooks/useClockValue';
import { usePollingInterval } from '../../hooks/usePollingInterval';
import { useToday } from '../../hooks/useToday';
import { useListFamilyDaysQuery } from '../../redux/api/attendance-api';
import { useListStudentsQuery } from '../../redux/api/generated-api';
import { useAppSelector } from '../../redux/hooks';
import { selectServerOffsetMs } from '../../redux/slices/clock-slice';
import { selectIsOnline } from '../../redux/slices/connection-slice';
import { buildKidSummary, sortKids } from './kids';

// A socket can look connected and deliver nothing, so only a response proves a status current.
const POLLING_INTERVAL_MS = 30_000;
const MAX_RESPONSE_AGE_MS = 40_000;

/** Returns the family's days, and the time of the last response if they may have changed since. */
function useFamilyDays() {
  const isOnline = useAppSelector(selectIsOnline);
  const serverOffsetMs = useAppSelector(selectServerOffsetMs);
  const daysQuery = useListFamilyDaysQuery(undefined, {
    pollingInterval: usePollingInterval(POLLING_INTERVAL_MS),
  });
  const fetchedAt = (daysQuery.fulfilledTimeStamp ?? 0) + serverOffsetMs;
  const isExpired = useClockValue(now => now - fetchedAt > MAX_RESPONSE_AGE_MS);
  const isStale = !isOnline || isExpired || daysQuery.error !== undefined;
  return { daysQuery, staleSince: isStale ? fetchedAt : null };
}

/** Joins the guardian's students with their attendance, as one query for QueryBoundary. */
export function useKidsQuery() {
  const today = useToday();
  const studentsQuery = useListStudentsQuery();
  const { daysQuery, staleSince } = useFamilyDays();
  const days = daysQuery.currentData?.items;
  const kids =
    days &&
    studentsQuery.currentData?.items.map(student =>
      buildKidSummary(student, days, today, staleSince),
    );

  return {
    currentData: kids && sortKids(kids),
    error: studentsQuery.error ?? daysQuery.error,
    isFetching: studentsQuery.isFetching || daysQuery.isFetching,
    refetch: () => Promise.all([studentsQuery.refetch(), daysQuery.refetch()]),
  };
}
