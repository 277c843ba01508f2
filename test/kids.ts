import type {
  AttendanceSchema,
  AttendanceSlotSchema,
  StudentDaySchema,
} from '../src/redux/api/generated-api';
import { createExpectedAttendance } from '../src/redux/desk/attendances';
import { createStudent } from './roster';

const TODAY = '2027-01-13';

export const MAYA = createStudent({ id: 'maya', name: 'Maya Okafor' });
export const LEO = createStudent({ id: 'leo', name: 'Leo Okafor' });

/** Returns the instant of an HH:mm time in the test center's zone. */
export function buildLocalInstant(time: string, date = TODAY): string {
  return `${date}T${time}:00-05:00`;
}

export function createDatedSlot(
  startTime: string,
  endTime: string,
  date = TODAY,
): AttendanceSlotSchema {
  return {
    id: `slot-${startTime}`,
    subject: 'Reading',
    startsAt: buildLocalInstant(startTime, date),
    endsAt: buildLocalInstant(endTime, date),
  };
}

export function createAttendance(
  overrides: Partial<AttendanceSchema> = {},
): AttendanceSchema {
  const { slot = createDatedSlot('15:30', '16:45') } = overrides;
  return {
    ...createExpectedAttendance(MAYA.id, TODAY, slot),
    id: 'attendance-1',
    ...overrides,
  };
}

export function createStudentDay(
  attendances: AttendanceSchema[],
  version = 1,
): StudentDaySchema {
  const { studentId = MAYA.id, date = TODAY } = attendances[0] ?? {};
  return { studentId, date, version, attendances };
}

export function createDaysResponse(days: StudentDaySchema[]) {
  const versions = Object.fromEntries(
    days.map(day => [day.studentId, day.version]),
  );
  return { date: TODAY, items: days, versions };
}
