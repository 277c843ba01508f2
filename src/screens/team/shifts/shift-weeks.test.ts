import { createShift } from '../../../../test/team';
import { groupShiftsByWeek, sumShiftHours } from './shift-weeks';

it('starts a week at Monday midnight in the center’s time zone', () => {
  const sundayShift = createShift({ start: '2027-01-18T04:00:00Z' });
  const mondayShift = createShift({ start: '2027-01-18T05:00:00Z' });

  expect(
    groupShiftsByWeek([sundayShift, mondayShift], 'America/New_York'),
  ).toEqual([
    { weekStart: '2027-01-11', shifts: [sundayShift] },
    { weekStart: '2027-01-18', shifts: [mondayShift] },
  ]);
});

it('sums fractional hours', () => {
  const shifts = [createShift(), createShift({ end: '2027-01-14T20:20:00Z' })];

  expect(sumShiftHours(shifts)).toBe(3.33);
});
