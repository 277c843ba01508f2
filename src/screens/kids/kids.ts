import type {
  AttendanceSchema,
  AttendanceSlotSchema,
  AttendanceStatus,
  StudentDaySchema,
  StudentSchema,
} from '../../redux/api/generated-api';
import { MINUTE_MS } from '../../utils/dates';
import { getCurrentAttendance } from '../../utils/visits';

const SIGNAL_WINDOW_MS = 30 * MINUTE_MS;
const STATUS_ORDER: AttendanceStatus[] = [
  'ready',
  'checked_in',
  'expected',
  'picked_up',
  'absent',
];

export interface KidSummary {
  student: StudentSchema;
  /** Today's visits and absences, and currentAttendance, in time order. */
  attendances: AttendanceSchema[];
  currentAttendance: AttendanceSchema | undefined;
  /** Today's expected slots other than that of currentAttendance. */
  otherSlots: AttendanceSlotSchema[];
  /** The first slot after today that the student is expected in. */
  nextSlot: AttendanceSlotSchema | null;
  /** When the server last confirmed attendances, in epoch milliseconds. Null while they are live. */
  staleSince: number | null;
}

export function buildKidSummary(
  student: StudentSchema,
  days: StudentDaySchema[],
  today: string,
  staleSince: number | null,
): KidSummary {
  const ownAttendances = days
    .filter(day => day.studentId === student.id)
    .flatMap(day => day.attendances);
  const attendances = ownAttendances.filter(({ date }) => date === today);
  const currentAttendance = getCurrentAttendance(attendances);
  const isOtherSlot = (attendance: AttendanceSchema) =>
    attendance.status === 'expected' && attendance !== currentAttendance;
  const nextAttendance = ownAttendances.find(
    ({ date, status }) => date > today && status === 'expected',
  );
  return {
    student,
    attendances: attendances.filter(attendance => !isOtherSlot(attendance)),
    currentAttendance,
    otherSlots: attendances
      .filter(isOtherSlot)
      .flatMap(({ slot }) => slot ?? []),
    nextSlot: nextAttendance?.slot ?? null,
    staleSince,
  };
}

export function getSignalWindowStart(slot: AttendanceSlotSchema): number {
  return Date.parse(slot.endsAt) - SIGNAL_WINDOW_MS;
}

export function canSendSignal(
  { status, slot }: AttendanceSchema,
  now: number,
): boolean {
  if (status === 'checked_in') {
    return slot !== null && now >= getSignalWindowStart(slot);
  }
  return status === 'ready';
}

/** A slot's key stays the same once it is recorded. Only a walk-in has no slot. */
export function getAttendanceKey({
  id,
  date,
  slotId,
}: AttendanceSchema): string {
  return `${date}/${slotId ?? id}`;
}

/** Orders kids who are waiting first, and those with no session today last. */
export function sortKids(kids: KidSummary[]): KidSummary[] {
  const getRank = ({ currentAttendance }: KidSummary) =>
    currentAttendance
      ? STATUS_ORDER.indexOf(currentAttendance.status)
      : STATUS_ORDER.length;
  return [...kids].sort((first, second) => getRank(first) - getRank(second));
}
