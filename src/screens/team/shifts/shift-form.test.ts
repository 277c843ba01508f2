import { t } from 'i18next';
import { createShift } from '../../../../test/team';
import {
  buildNewShiftValues,
  buildShiftBody,
  buildShiftValues,
  createShiftFormSchema,
  UNASSIGNED,
} from './shift-form';

const TIMEZONE = 'America/New_York';

it.each([
  ['ends at midnight', '2027-01-15T05:00:00.000Z'],
  ['ends on the next day', '2027-01-15T07:00:00.000Z'],
  ['lasts 24 hours', '2027-01-15T20:00:00.000Z'],
])('keeps the end of an edited shift that %s', (_description, end) => {
  const values = buildShiftValues(createShift({ end }), TIMEZONE);

  const output = createShiftFormSchema(t, TIMEZONE).parse(values);

  expect(buildShiftBody(output, TIMEZONE).end).toBe(end);
});

it.each([
  ['longer than 24 hours', '2027-11-06', '15:00', '15:00'],
  ['end before its start', '2027-03-14', '02:30', '03:00'],
])(
  'rejects a shift that daylight saving makes %s',
  (_description, date, startTime, endTime) => {
    const result = createShiftFormSchema(t, TIMEZONE).safeParse({
      ...buildNewShiftValues(date, UNASSIGNED),
      times: { startTime, endTime },
    });

    expect(result.error?.issues).toMatchObject([{ path: ['times'] }]);
  },
);
