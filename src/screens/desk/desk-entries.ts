import type { AttendanceSchema } from '../../redux/api/generated-api';
import type { DeskDay, DeskStudent } from '../../redux/desk/desk-selectors';
import { MINUTE_MS } from '../../utils/dates';
import { getCurrentAttendance, isPickupUnconfirmed } from '../../utils/visits';

const DUE_WINDOW_MS = 60 * MINUTE_MS;
const LATE_THRESHOLD_MS = 10 * MINUTE_MS;
// The server treats an earlier "Check in again" as another desk recording the same arrival.
const MIN_VISIT_MINUTES = 5;

export const GROUP_BY_STATUS = {
  here: 'here',
  ready: 'waiting',
  unconfirmed: 'waiting',
  late: 'due',
  due: 'due',
  later: 'later',
  absent: 'absent',
  pickedUp: 'pickedUp',
  unscheduled: 'unscheduled',
} as const;

export type EntryStatus = keyof typeof GROUP_BY_STATUS;
export type EntryGroup = (typeof GROUP_BY_STATUS)[EntryStatus];
export type EntriesByGroup = Record<EntryGroup, DeskEntry[]>;

/** A student as Desk and Today show them. A student with two visits has one entry. */
export interface DeskEntry {
  student: DeskStudent;
  date: string;
  attendance: AttendanceSchema | undefined;
  status: EntryStatus;
  isPending: boolean;
}

export interface CenterClock {
  now: number;
  today: string;
}

export function countMinutesSince(instant: string, now: number): number {
  return Math.max(Math.floor((now - Date.parse(instant)) / MINUTE_MS), 0);
}

function getExpectedStatus({ slot }: AttendanceSchema, now: number) {
  const elapsedMs = slot ? now - Date.parse(slot.startsAt) : 0;
  if (elapsedMs >= LATE_THRESHOLD_MS) {
    return 'late';
  }
  return elapsedMs >= -DUE_WINDOW_MS ? 'due' : 'later';
}

/** Whether the server closes visit by now. An offline device gets no event for that. */
function hasVisitExpired(visit: AttendanceSchema, clock: CenterClock) {
  return (
    visit.date < clock.today ||
    (visit.autoCloseAt !== null && Date.parse(visit.autoCloseAt) <= clock.now)
  );
}

function getEntryStatus(
  attendance: AttendanceSchema,
  clock: CenterClock,
): EntryStatus {
  switch (attendance.status) {
    case 'expected':
      return getExpectedStatus(attendance, clock.now);
    case 'checked_in':
      return hasVisitExpired(attendance, clock) ? 'unconfirmed' : 'here';
    case 'ready':
      return hasVisitExpired(attendance, clock) ? 'unconfirmed' : 'ready';
    case 'picked_up':
      return isPickupUnconfirmed(attendance) ? 'unconfirmed' : 'pickedUp';
    case 'absent':
      return 'absent';
  }
}

export function buildDeskEntry(
  student: DeskStudent,
  day: DeskDay | undefined,
  clock: CenterClock,
): DeskEntry {
  const attendance = day && getCurrentAttendance(day.attendances);
  return {
    student,
    date: day?.date ?? clock.today,
    attendance,
    status: attendance ? getEntryStatus(attendance, clock) : 'unscheduled',
    isPending: day?.isPending ?? false,
  };
}

/** Groups the students who have a day in days. */
export function groupDeskEntries(
  students: Map<string, DeskStudent>,
  days: Map<string, DeskDay>,
  clock: CenterClock,
): EntriesByGroup {
  const groups: EntriesByGroup = {
    here: [],
    waiting: [],
    due: [],
    later: [],
    absent: [],
    pickedUp: [],
    unscheduled: [],
  };
  days.forEach((day, studentId) => {
    const student = students.get(studentId);
    if (student) {
      const entry = buildDeskEntry(student, day, clock);
      groups[GROUP_BY_STATUS[entry.status]].push(entry);
    }
  });
  return groups;
}

/** An unconfirmed pickup is not counted, since nobody knows that the student is still there. */
export function countStudentsInBuilding(groups: EntriesByGroup): number {
  const readyEntries = groups.waiting.filter(
    ({ status }) => status === 'ready',
  );
  return groups.here.length + readyEntries.length;
}

export function isWaiting({ status }: DeskEntry): boolean {
  return GROUP_BY_STATUS[status] === 'waiting';
}

export function hasUnfinishedVisit(entry: DeskEntry): boolean {
  return entry.status === 'here' || isWaiting(entry);
}

export function getParentSignal(entry: DeskEntry) {
  return entry.attendance && hasUnfinishedVisit(entry)
    ? entry.attendance.parentSignal
    : 'none';
}

/** A parent who has sent a signal has been reached, whatever happened to the alert. */
export function isFamilyUnreached(entry: DeskEntry): boolean {
  return (
    isWaiting(entry) &&
    entry.attendance?.isGuardianUnreached === true &&
    getParentSignal(entry) === 'none'
  );
}

export function canCheckInAgain(entry: DeskEntry, now: number): boolean {
  const { slot, checkInAt } = entry.attendance ?? {};
  if (entry.status !== 'here' || !slot || !checkInAt) {
    return isWaiting(entry);
  }
  return (
    Date.parse(slot.endsAt) <= now &&
    countMinutesSince(checkInAt, now) >= MIN_VISIT_MINUTES
  );
}

/** The guardians whom the desk calls or messages, which leaves out a revoked one. */
export function listContactableGuardians(student: DeskStudent) {
  return student.guardians.filter(
    ({ inviteStatus }) => inviteStatus !== 'revoked',
  );
}
