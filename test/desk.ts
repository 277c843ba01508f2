import type {
  AttendanceEventBatchBody,
  AttendanceSchema,
  GuardianSchema,
  StudentDaySchema,
  StudentSchema,
} from '../src/redux/api/generated-api';
import { createExpectedAttendance } from '../src/redux/desk/attendances';
import { buildInstant } from '../src/utils/dates';

export const TODAY = '2027-01-13';

/** Returns the ISO instant of an HH:mm time in the test center. The tests start at 16:00. */
export function buildTime(time: string, date = TODAY): string {
  return new Date(buildInstant(date, time, 'America/New_York')).toISOString();
}

export function createSlot(startTime: string, endTime: string, date = TODAY) {
  return {
    id: `slot-${startTime}`,
    subject: 'Math',
    startsAt: buildTime(startTime, date),
    endsAt: buildTime(endTime, date),
  };
}

export function createGuardian(
  name: string,
  overrides: Partial<GuardianSchema> = {},
): GuardianSchema {
  return {
    id: name,
    name,
    phone: '+14155550132',
    email: null,
    inviteLocale: null,
    inviteStatus: 'accepted',
    invitedAt: null,
    inviteDeliveries: [],
    ...overrides,
  };
}

/** Creates a student whose id is name. */
export function createStudent(
  name: string,
  overrides: Partial<StudentSchema> = {},
): StudentSchema {
  return {
    id: name,
    name,
    grade: '3',
    active: true,
    slots: [],
    mayLeaveAlone: false,
    pickupRestriction: null,
    healthNote: null,
    staffNotes: null,
    guardians: [createGuardian('Dana Okafor')],
    pickupContacts: [],
    ...overrides,
  };
}

export function createAttendance(
  overrides: Partial<AttendanceSchema> = {},
): AttendanceSchema {
  const { slot = createSlot('16:00', '17:00') } = overrides;
  return {
    ...createExpectedAttendance('Maya Okafor', TODAY, slot),
    ...overrides,
  };
}

export const CHECKED_IN: Partial<AttendanceSchema> = {
  status: 'checked_in',
  checkInAt: buildTime('15:30'),
  undoEventIds: ['synced-check-in'],
};

export const READY: Partial<AttendanceSchema> = {
  ...CHECKED_IN,
  status: 'ready',
  checkOutAt: buildTime('15:55'),
  autoCloseAt: buildTime('17:55'),
  undoEventIds: ['synced-check-out'],
};

/** Creates a day with one attendance, which by default is expected at 16:00. */
export function createDay(
  studentId: string,
  overrides: Partial<AttendanceSchema> = {},
  version = 0,
): StudentDaySchema {
  const attendance = createAttendance({ studentId, ...overrides });
  return {
    studentId,
    date: attendance.date,
    version,
    attendances: [attendance],
  };
}

export function createSnapshot(days: StudentDaySchema[]) {
  return {
    date: TODAY,
    items: days,
    versions: Object.fromEntries(days.map(day => [day.studentId, day.version])),
  };
}

/** Answers POST /attendance/events as the server does for check-ins. */
export function acceptCheckIns({ events }: AttendanceEventBatchBody) {
  return {
    results: events.map(({ clientEventId }) => ({
      clientEventId,
      status: 'applied',
    })),
    days: events.map(({ studentId, at }) =>
      createDay(studentId, { ...CHECKED_IN, checkInAt: at }, 1),
    ),
  };
}
