import { useEffect, useMemo } from 'react';
import { useClockValue } from '../../hooks/useClockValue';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useMembership } from '../../hooks/useMembership';
import { usePollingInterval } from '../../hooks/usePollingInterval';
import { useToday } from '../../hooks/useToday';
import {
  useListAttendanceDaysQuery,
  useListStudentsQuery,
} from '../../redux/api/generated-api';
import {
  selectDeskDays,
  selectDeskStudents,
  type DeskDay,
  type DeskStudent,
} from '../../redux/desk/desk-selectors';
import { syncRequested } from '../../redux/desk/event-sync';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import {
  selectRoster,
  selectSnapshot,
} from '../../redux/slices/desk-cache-slice';
import { addDays, getLocalTime } from '../../utils/dates';
import {
  groupDeskEntries,
  type CenterClock,
  type EntriesByGroup,
} from './desk-entries';

const CACHED_DAY_COUNT = 7;
// Until this time, a pickup belongs to the previous day's unconfirmed visit.
const OVERNIGHT_CUTOFF_TIME = '04:00';

export interface DeskData {
  students: Map<string, DeskStudent>;
  days: Map<string, DeskDay>;
  groups: EntriesByGroup;
  clock: CenterClock;
}

function useDeskDays(today: string) {
  const { timezone } = useMembership().center;
  const isOvernight = useClockValue(
    now => getLocalTime(now, timezone) < OVERNIGHT_CUTOFF_TIME,
  );
  const overnightDate = isOvernight ? addDays(today, -1) : null;
  return useAppSelector(state => selectDeskDays(state, today, overnightDate));
}

/** What Desk and Today show, in the shape of a query. It is read from the persisted cache. */
export function useDeskData() {
  const dispatch = useAppDispatch();
  const rosterQuery = useListStudentsQuery();
  const daysQuery = useListAttendanceDaysQuery(
    { dayCount: CACHED_DAY_COUNT },
    { pollingInterval: usePollingInterval() },
  );
  const now = useCurrentTime();
  const today = useToday();
  const students = useAppSelector(selectDeskStudents);
  const days = useDeskDays(today);
  const hasRoster = useAppSelector(selectRoster) !== null;
  const snapshotDate = useAppSelector(selectSnapshot)?.date;

  const refetchDays = daysQuery.refetch;
  useEffect(() => {
    if (snapshotDate && snapshotDate < today) {
      refetchDays();
    }
  }, [snapshotDate, today, refetchDays]);

  const data = useMemo<DeskData>(() => {
    const clock = { now, today };
    const groups = groupDeskEntries(students, days, clock);
    return { students, days, groups, clock };
  }, [students, days, now, today]);

  return {
    currentData: hasRoster && snapshotDate ? data : undefined,
    error: rosterQuery.error ?? daysQuery.error,
    isFetching: rosterQuery.isFetching || daysQuery.isFetching,
    refetch() {
      dispatch(syncRequested());
      return Promise.all([rosterQuery.refetch(), refetchDays()]);
    },
  };
}
