import { createSelector } from '@reduxjs/toolkit';
import type { EventBody } from '../../services/sync/event-queue-storage';
import { normalizeSearchText } from '../../utils/search';
import { isOpenVisit, isPickupUnconfirmed, isVisit } from '../../utils/visits';
import type { AttendanceSchema, StudentSchema } from '../api/generated-api';
import {
  selectRoster,
  selectSnapshot,
  selectUpdatedDays,
} from '../slices/desk-cache-slice';
import { selectPendingEvents } from '../slices/event-queue-slice';
import type { RootState } from '../types';
import { applyQueuedEvents } from './apply-queued-events';

export interface DeskStudent extends StudentSchema {
  searchText: string;
  hasNamesake: boolean;
}

export interface DeskDay {
  date: string;
  attendances: AttendanceSchema[];
  /** Whether attendances includes events that the server has not answered yet. */
  isPending?: boolean;
}

const NO_ATTENDANCES: AttendanceSchema[] = [];

const getDateArgument = (_state: RootState, date: string) => date;

/** Orders by name, ignoring case and accents. */
export function compareStudents(
  first: { searchText: string },
  second: { searchText: string },
): number {
  if (first.searchText === second.searchText) {
    return 0;
  }
  return first.searchText < second.searchText ? -1 : 1;
}

/** The roster by student id, in order of name. */
export const selectDeskStudents = createSelector([selectRoster], roster => {
  const students = (roster ?? [])
    .map(student => ({
      ...student,
      searchText: normalizeSearchText(student.name),
    }))
    .sort(compareStudents);
  return new Map<string, DeskStudent>(
    students.map((student, index) => {
      const hasNamesake = [students[index - 1], students[index + 1]].some(
        neighbor => neighbor?.searchText === student.searchText,
      );
      return [student.id, { ...student, hasNamesake }];
    }),
  );
});

const selectSnapshotDays = createSelector(
  [selectSnapshot, getDateArgument],
  (snapshot, date) =>
    new Map<string, DeskDay>(
      snapshot?.items
        .filter(day => day.date === date)
        .map(day => [day.studentId, day]),
    ),
);

/** The students with a slot on date. No desk action changes it. */
export const selectScheduledStudentIds = createSelector(
  [selectSnapshotDays],
  days =>
    new Set(
      [...days]
        .filter(([, day]) => day.attendances.some(({ slot }) => slot))
        .map(([studentId]) => studentId),
    ),
);

const selectDaysOnDate = createSelector(
  [selectSnapshotDays, selectUpdatedDays, selectPendingEvents, getDateArgument],
  (snapshotDays, updatedDays, pendingEvents, date) => {
    const days = new Map(snapshotDays);
    for (const day of Object.values(updatedDays)) {
      if (day.date === date) {
        days.set(day.studentId, day);
      }
    }

    const eventsByStudentId = new Map<string, EventBody[]>();
    for (const { body } of pendingEvents.filter(event => event.date === date)) {
      const earlierEvents = eventsByStudentId.get(body.studentId) ?? [];
      eventsByStudentId.set(body.studentId, [...earlierEvents, body]);
    }
    for (const [studentId, events] of eventsByStudentId) {
      const attendances = days.get(studentId)?.attendances ?? NO_ATTENDANCES;
      days.set(studentId, {
        date,
        attendances: applyQueuedEvents(attendances, events, date),
        isPending: true,
      });
    }
    return days;
  },
);

function isAwaitingPickup(day: DeskDay): boolean {
  const visit = day.attendances.filter(isVisit).at(-1);
  return (
    visit !== undefined && (isOpenVisit(visit) || isPickupUnconfirmed(visit))
  );
}

/**
 * Each student's day by student id: the server's state with the queued events applied. A student
 * with no visit today and no pickup on overnightDate has that date's day instead.
 */
export const selectDeskDays = createSelector(
  [
    (state: RootState, today: string) => selectDaysOnDate(state, today),
    (state: RootState, _today: string, overnightDate: string | null) =>
      overnightDate ? selectDaysOnDate(state, overnightDate) : null,
  ],
  (currentDays, overnightDays) => {
    const days = new Map(currentDays);
    for (const [studentId, day] of overnightDays ?? []) {
      const hasVisitToday = days.get(studentId)?.attendances.some(isVisit);
      if (isAwaitingPickup(day) && !hasVisitToday) {
        days.set(studentId, day);
      }
    }
    return days;
  },
);
