import {
  buildTime,
  CHECKED_IN,
  createAttendance,
  createStudent,
  READY,
  TODAY,
} from '../../../test/desk';
import type { AttendanceSchema } from '../../redux/api/generated-api';
import {
  buildDeskEntry,
  canCheckInAgain,
  countStudentsInBuilding,
  groupDeskEntries,
} from './desk-entries';

const STUDENT = {
  ...createStudent('Maya Okafor'),
  searchText: 'maya okafor',
  hasNamesake: false,
};
const UNCONFIRMED = {
  ...READY,
  status: 'picked_up',
  pickupMethod: 'automatic',
} as const;

function createClock(time: string) {
  return { now: Date.parse(buildTime(time)), today: TODAY };
}

function buildEntry(attendance: Partial<AttendanceSchema>, time: string) {
  return buildDeskEntry(
    STUDENT,
    { date: TODAY, attendances: [createAttendance(attendance)] },
    createClock(time),
  );
}

function groupAttendances(...attendances: Partial<AttendanceSchema>[]) {
  const day = { date: TODAY, attendances: attendances.map(createAttendance) };
  return groupDeskEntries(
    new Map([[STUDENT.id, STUDENT]]),
    new Map([[STUDENT.id, day]]),
    createClock('16:00'),
  );
}

it.each([
  ['14:59', 'later'],
  ['15:00', 'due'],
  ['16:09', 'due'],
  ['16:10', 'late'],
  ['19:00', 'late'],
])('at %s, a student expected at 16:00 is %s', (time, expectedStatus) => {
  expect(buildEntry({}, time).status).toBe(expectedStatus);
});

it.each([
  ['17:54', 'ready'],
  ['17:55', 'unconfirmed'],
])('at %s, a student ready since 15:55 is %s', (time, expectedStatus) => {
  expect(buildEntry(READY, time).status).toBe(expectedStatus);
});

it('keeps an automatically closed visit under Waiting', () => {
  expect(groupAttendances(UNCONFIRMED).waiting).toMatchObject([
    { status: 'unconfirmed' },
  ]);
});

it('counts a student with two visits once', () => {
  const groups = groupAttendances(UNCONFIRMED, CHECKED_IN);

  expect(Object.values(groups).flat()).toMatchObject([{ status: 'here' }]);
});

it('does not count an unconfirmed pickup as in the building', () => {
  expect(countStudentsInBuilding(groupAttendances(UNCONFIRMED))).toBe(0);
});

it.each([
  ['ready', '16:00', true, READY],
  ['checked in', '16:59', false, CHECKED_IN],
  ['checked in', '17:00', true, CHECKED_IN],
  ['expected', '17:00', false, {}],
])(
  'for a student who is %s at %s, canCheckInAgain is %s',
  (_status, time, isOffered, attendance) => {
    expect(
      canCheckInAgain(buildEntry(attendance, time), createClock(time).now),
    ).toBe(isOffered);
  },
);
