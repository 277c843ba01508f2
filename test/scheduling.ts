import type {
  ClosureSchema,
  EnrollmentSchema,
  ScheduleRequestSchema,
  SlotSeatsSchema,
  SlotStudentSchema,
  StudentScheduleSchema,
} from '../src/redux/api/generated-api';

export const STUDENT: SlotStudentSchema = {
  id: 'student-1',
  name: 'Maya Okafor',
  grade: '3',
  active: true,
};

export const MONDAY_SLOT: SlotSeatsSchema = {
  id: 'monday',
  weekday: 1,
  startTime: '16:00',
  endTime: '17:00',
  subject: 'Math',
  capacity: 4,
  enrolledCount: 1,
  availableSeatCount: 3,
};

export const THURSDAY_SLOT = { ...MONDAY_SLOT, id: 'thursday', weekday: 4 };

export function createEnrollment(
  overrides: Partial<EnrollmentSchema> = {},
): EnrollmentSchema {
  return {
    id: 'enrollment-1',
    slot: MONDAY_SLOT,
    startsOn: '2026-09-01',
    endsOn: null,
    ...overrides,
  };
}

export function createStudentSchedule(
  overrides: Partial<StudentScheduleSchema> = {},
): StudentScheduleSchema {
  return {
    student: STUDENT,
    enrollments: [createEnrollment()],
    absences: [],
    pendingRequest: null,
    ...overrides,
  };
}

export function createScheduleRequest(
  overrides: Partial<ScheduleRequestSchema> = {},
): ScheduleRequestSchema {
  return {
    id: 'request-1',
    studentId: STUDENT.id,
    fromSlotId: MONDAY_SLOT.id,
    toSlotId: THURSDAY_SLOT.id,
    student: STUDENT,
    fromSlot: MONDAY_SLOT,
    toSlot: THURSDAY_SLOT,
    startsOn: '2027-01-19',
    reason: null,
    status: 'pending',
    declineReason: null,
    declineNote: null,
    decidedBy: null,
    decidedAt: null,
    createdAt: '2027-01-13T18:00:00Z',
    ...overrides,
  };
}

export function createClosure(
  startsOn: string,
  endsOn = startsOn,
): ClosureSchema {
  return { id: 'closure-1', startsOn, endsOn, reason: null };
}
