import { mergeAttendanceDays, mergeStudentDay } from './student-days';

function createDay(version: number, date = '2027-01-13') {
  return { studentId: 'maya', date, version };
}

describe('mergeStudentDay', () => {
  it.each([
    [1, 2],
    [3, 3],
  ])(
    'merges version %i into version 2 as version %i',
    (version, expectedVersion) => {
      expect(mergeStudentDay([createDay(2)], createDay(version))).toEqual([
        createDay(expectedVersion),
      ]);
    },
  );

  it('keeps the days of other dates', () => {
    expect(
      mergeStudentDay([createDay(2)], createDay(3, '2027-01-12')),
    ).toHaveLength(2);
  });
});

describe('mergeAttendanceDays', () => {
  it('keeps a walk-in that the response predates', () => {
    expect(
      mergeAttendanceDays([createDay(1)], { items: [], versions: {} }),
    ).toEqual([createDay(1)]);
  });

  it('drops a day that an equally recent response omits', () => {
    expect(
      mergeAttendanceDays([createDay(1)], { items: [], versions: { maya: 1 } }),
    ).toEqual([]);
  });
});
