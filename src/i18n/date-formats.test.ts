import { createDateFormats } from './date-formats';
import { i18n } from './i18n';

function getFormats(language) {
  return createDateFormats(i18n.getFixedT(language), language);
}

it.each([
  ['16:00', '17:00', '4:00\u00a0–\u2060\u00a05:00\u00a0PM'],
  ['09:00', '12:00', '9:00\u00a0AM\u00a0–\u2060\u00a012:00\u00a0PM'],
  ['09:00', '01:00', '9:00\u00a0AM\u00a0–\u2060\u00a01:00\u00a0AM'],
])(
  'formats the range from %s to %s without a line break',
  (startTime, endTime, expected) => {
    expect(getFormats('en').formatLocalTimeRange(startTime, endTime)).toBe(
      expected,
    );
  },
);

it.each([
  ['en', '2027-01-12', 'Yesterday'],
  ['en', '2027-01-04', 'January 4'],
  ['en', '2026-12-20', 'Dec 20, 2026'],
  ['es', '2027-01-04', '4 de enero'],
])('in %s formats %s relative to today', (language, date, expected) => {
  expect(getFormats(language).formatDateFrom(date, '2027-01-13')).toBe(
    expected,
  );
});

it.each([
  ['en', 0, 'Sundays'],
  ['es', 1, 'Lunes'],
  ['es', 6, 'Sábados'],
])('in %s pluralizes weekday %s', (language, weekday, expected) => {
  expect(getFormats(language).formatWeekday(weekday, 'plural')).toBe(expected);
});
