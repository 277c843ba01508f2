import type {
  GuardianSchema,
  StudentSchema,
} from '../src/redux/api/generated-api';

export function createGuardian(
  overrides: Partial<GuardianSchema> = {},
): GuardianSchema {
  return {
    id: 'guardian-1',
    name: 'Fiona McKay',
    phone: '+14155550148',
    email: 'fiona@example.com',
    inviteLocale: null,
    inviteStatus: null,
    invitedAt: null,
    inviteDeliveries: [],
    ...overrides,
  };
}

export function createStudent(
  overrides: Partial<StudentSchema> = {},
): StudentSchema {
  return {
    id: 'student-1',
    name: 'Isla McKay',
    grade: '2',
    active: true,
    slots: [],
    mayLeaveAlone: false,
    pickupRestriction: null,
    healthNote: null,
    staffNotes: null,
    guardians: [createGuardian()],
    pickupContacts: [],
    ...overrides,
  };
}
