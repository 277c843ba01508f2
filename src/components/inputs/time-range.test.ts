import { shiftEndTime, shiftEndTimeWithinDay } from './time-range';

const RANGE = { startTime: '16:00', endTime: '16:45' };

it('keeps the duration when the start time changes', () => {
  expect(shiftEndTime(RANGE, '09:30')).toBe('10:15');
});

it('moves the end time past midnight', () => {
  expect(shiftEndTime(RANGE, '23:30')).toBe('00:15');
});

it('keeps the end time of a same-day range before midnight', () => {
  expect(shiftEndTimeWithinDay(RANGE, '23:30')).toBe('23:59');
});
