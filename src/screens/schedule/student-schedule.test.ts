import {
  createClosure,
  createEnrollment,
  createStudentSchedule,
  STUDENT,
  THURSDAY_SLOT,
} from '../../../test/scheduling';
import type {
  ClosureSchema,
  StudentScheduleSchema,
} from '../../redux/api/generated-api';
import { listExpectedDays } from './student-schedule';

function listDates(
  overrides: Partial<StudentScheduleSchema>,
  closures: ClosureSchema[] = [],
) {
  return listExpectedDays(
    createStudentSchedule(overrides),
    closures,
    '2027-01-13',
    14,
  ).map(day => day.date);
}

it('lists each weekly occurrence', () => {
  expect(listDates({})).toEqual(['2027-01-18', '2027-01-25']);
});

it('skips a closed date', () => {
  expect(listDates({}, [createClosure('2027-01-18')])).toEqual(['2027-01-25']);
});

it('skips a date that is already reported', () => {
  const absence = {
    id: 'absence-1',
    studentId: STUDENT.id,
    date: '2027-01-25',
    reason: null,
  };

  expect(listDates({ absences: [absence] })).toEqual(['2027-01-18']);
});

it('follows an approved switch', () => {
  const enrollments = [
    createEnrollment({ endsOn: '2027-01-18' }),
    createEnrollment({ slot: THURSDAY_SLOT, startsOn: '2027-01-19' }),
  ];

  expect(listDates({ enrollments })).toEqual(['2027-01-18', '2027-01-21']);
});
