import { i18n } from '../../i18n/i18n';
import { createSlotFormSchema } from './slot-form';

const VALUES = {
  subject: 'Math',
  weekdays: [1],
  startTime: '16:00',
  endTime: '16:45',
  capacity: '6',
};

it.each([
  ['subject', ' '],
  ['weekdays', []],
  ['endTime', '16:00'],
  ['capacity', ''],
  ['capacity', '2.5'],
])('rejects %s %j', (field, value) => {
  const { error } = createSlotFormSchema(i18n.t).safeParse({
    ...VALUES,
    [field]: value,
  });

  expect(error?.issues.map(issue => issue.path)).toEqual([[field]]);
});
