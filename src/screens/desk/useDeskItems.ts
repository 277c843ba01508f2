import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import {
  compareStudents,
  selectScheduledStudentIds,
  type DeskStudent,
} from '../../redux/desk/desk-selectors';
import { useAppSelector } from '../../redux/hooks';
import { createSearchMatcher } from '../../utils/search';
import type { DeskData } from './useDeskData';

export const GROUP_FILTERS = ['due', 'here', 'waiting'] as const;
export const OTHERS_HEADING = 'othersHeading';

export type DeskFilter = 'all' | (typeof GROUP_FILTERS)[number];
export type DeskItem = DeskStudent | typeof OTHERS_HEADING;

/** Today's students, then everyone else. It does not depend on attendance, so a tap moves no row. */
function useRosterItems({ students, clock }: DeskData, query: string) {
  const scheduledIds = useAppSelector(state =>
    selectScheduledStudentIds(state, clock.today),
  );
  const sections = useMemo(() => {
    const activeStudents = [...students.values()].filter(
      ({ active }) => active,
    );
    return {
      scheduled: activeStudents.filter(({ id }) => scheduledIds.has(id)),
      others: activeStudents.filter(({ id }) => !scheduledIds.has(id)),
    };
  }, [students, scheduledIds]);

  return useMemo(() => {
    const matchText = createSearchMatcher(query);
    const matchStudent = (student: DeskStudent) =>
      matchText(student.searchText);
    const scheduled: DeskItem[] = sections.scheduled.filter(matchStudent);
    const others = sections.others.filter(matchStudent);
    const hasHeading = scheduled.length > 0 && others.length > 0;
    return scheduled.concat(hasHeading ? [OTHERS_HEADING] : [], others);
  }, [sections, query]);
}

/** The rows of Desk. A search covers the whole roster, whatever the filter. */
export function useDeskItems(data: DeskData, query: string) {
  const rosterItems = useRosterItems(data, query);
  const [filter, setFilter] = useState<DeskFilter>('all');
  // Under a filter, rows are only appended, so that none moves when its status changes.
  const [listedIds, setListedIds] = useState(new Set<string>());
  const resetListedIds = useCallback(() => setListedIds(new Set()), []);
  // A return to Desk drops the rows that no longer match.
  useFocusEffect(resetListedIds);

  const matchingEntries = filter === 'all' ? [] : data.groups[filter];
  const unlistedIds = matchingEntries
    .filter(({ student }) => !listedIds.has(student.id))
    .map(({ student }) => student)
    .sort(compareStudents)
    .map(({ id }) => id);
  if (unlistedIds.length > 0) {
    setListedIds(new Set([...listedIds, ...unlistedIds]));
  }

  const filteredItems = useMemo(
    () => [...listedIds].flatMap(id => data.students.get(id) ?? []),
    [listedIds, data.students],
  );

  return {
    items: filter === 'all' || query.trim() ? rosterItems : filteredItems,
    filter,
    selectFilter(nextFilter: DeskFilter) {
      setFilter(nextFilter);
      resetListedIds();
    },
  };
}
