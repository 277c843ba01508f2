import { MONDAY_SLOT } from '../../../test/scheduling';
import { findEnrollmentConflict } from './enrollment-conflicts';

const FULL_SLOT = { ...MONDAY_SLOT, enrolledCount: 4, availableSeatCount: 0 };

it.each([
  [{ startTime: '16:30', endTime: '17:30' }, true],
  [{ startTime: '17:00', endTime: '18:00' }, false],
  [{ startTime: '15:00', endTime: '16:00' }, false],
  [{ weekday: 2 }, false],
])('Monday 16:00 to 17:00 conflicts with %j: %s', (overrides, expected) => {
  const studentSlot = { ...MONDAY_SLOT, id: 'other', ...overrides };

  expect(Boolean(findEnrollmentConflict(MONDAY_SLOT, [studentSlot]))).toBe(
    expected,
  );
});

it('returns the seat counts of a full slot', () => {
  expect(findEnrollmentConflict(FULL_SLOT, [])?.seatCounts).toMatchObject({
    capacity: 4,
    enrolledCount: 4,
  });
});

it('finds no conflict in a full slot where the student has a seat', () => {
  expect(findEnrollmentConflict(FULL_SLOT, [FULL_SLOT])).toBeUndefined();
});
