import { getVisibleText, openMoreItem, pressButton } from '../support/actions';
import { callApi, cancelSubscription, createDemoCenter } from '../support/api';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import { holdRequests } from '../support/held-requests';
import {
  createSlot,
  openClosures,
  pickNextMonthStart,
} from './schedule-actions';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Villanueva';

async function createCenterWithLongName() {
  const center = await createDemoCenter('full');
  await callApi(`PATCH /students/${center.studentIds['Omar Haddad']}`, {
    account: center.admin,
    body: { name: LONG_NAME },
  });
  return center;
}

test('requests', async ({ openDevice }) => {
  const { admin } = await createCenterWithLongName();
  const page = await openDevice(admin);
  await openMoreItem(page, /^Requests/);
  await captureScreen(page, 'schedule/requests');
  await pressButton(page, 'Decline for Leo Okafor');
  await page.getByRole('textbox').fill('That group is for older kids.');
  await captureScreen(page, 'schedule/requests-decline');
  await pressButton(page, 'Decline request');
  await pressButton(page, `Approve for ${LONG_NAME}`);
  await getVisibleText(page, 'You’re all caught up').waitFor();
  await captureScreen(page, 'schedule/requests-empty');
  await page.getByRole('radio', { name: 'Answered' }).click();
  await getVisibleText(page, 'From the center').waitFor();
  await captureScreen(page, 'schedule/requests-answered');
});

test('sessions', async ({ openDevice }) => {
  const { admin } = await createCenterWithLongName();
  const page = await openDevice(admin);
  await openMoreItem(page, /^Sessions/);
  await getVisibleText(page, '4 of 4').waitFor();
  await captureScreen(page, 'schedule/sessions');
  await pressButton(page, /4 of 4/);
  await getVisibleText(page, '4 of 4 seats taken').waitFor();
  await captureScreen(page, 'schedule/session');
  await pressButton(page, 'Add a student');
  await page.getByRole('dialog').getByText('Eli Brandt').waitFor();
  await captureScreen(page, 'schedule/session-enroll');
  await pressButton(page, /Eli Brandt/);
  await getVisibleText(page, 'This session is full').waitFor();
  await captureScreen(page, 'schedule/session-overfill');
});

test('session edit and removal', async ({ openDevice }) => {
  const { admin } = await createDemoCenter();
  const page = await openDevice(admin);
  await openMoreItem(page, /^Sessions/);
  await pressButton(page, /4 of 4/);
  await pressButton(page, 'Edit');
  await page
    .getByRole('radio', { name: /day$/, checked: false })
    .first()
    .click();
  await page.getByLabel('Seats').fill('3');
  await captureScreen(page, 'schedule/session-edit');
  await pressButton(page, 'Save');
  await pressButton(page, 'Save anyway');
  await pressButton(page, 'Remove session');
  await captureScreen(page, 'schedule/session-remove');
});

test('first session', async ({ openDevice }) => {
  const { admin } = await createDemoCenter('admin_only');
  const page = await openDevice(admin);
  await openMoreItem(page, /^Sessions/);
  await getVisibleText(page, 'No sessions yet').waitFor();
  await captureScreen(page, 'schedule/sessions-empty');
  await pressButton(page, 'Add a session');
  await pressButton(page, 'Add session');
  await captureScreen(page, 'schedule/session-form-errors');
});

test('student sessions', async ({ openDevice }) => {
  const { admin } = await createDemoCenter();
  const page = await openDevice(admin);
  await openMoreItem(page, /^Students/);
  await pressButton(page, /Eli Brandt/);
  await page.getByRole('button', { name: 'Add to a session' }).waitFor();
  await captureScreen(page, 'schedule/student-sessions');
  await pressButton(page, 'Add to a session');
  await page.getByRole('radio', { name: 'Week' }).waitFor();
  await captureScreen(page, 'schedule/student-enroll');
});

test('sessions of a new student', async ({ openDevice }) => {
  const center = await createDemoCenter('admin_only');
  for (const weekday of [1, 1, 4]) {
    await createSlot(center, weekday, []);
  }
  const page = await openDevice(center.admin);
  await openMoreItem(page, /^Students/);
  await pressButton(page, 'Add student');
  await pressButton(page, /^Choose sessions/);
  await page
    .getByRole('checkbox', { name: /Mondays/ })
    .first()
    .click();
  await captureScreen(page, 'schedule/session-selection');
  await page.getByRole('checkbox', { name: /Mondays/, checked: false }).click();
  await captureScreen(page, 'schedule/session-overlap');
});

test('loading and failed sessions', async ({ openDevice }) => {
  const page = await openDevice((await createDemoCenter('admin_only')).admin);
  const failRequests = await holdRequests(page, '/slots');
  await openMoreItem(page, /^Sessions/);
  await captureScreen(page, 'schedule/sessions-loading');
  failRequests();
  await getVisibleText(page, /^Try again$/).waitFor();
  await captureScreen(page, 'schedule/sessions-error');
});

test('closures', async ({ openDevice }) => {
  const { admin } = await createDemoCenter('admin_only');
  const page = await openDevice(admin);
  await openClosures(page);
  await getVisibleText(page, 'No closures coming up').waitFor();
  await captureScreen(page, 'schedule/closures-empty');
  await pressButton(page, 'Add a closure');
  await pickNextMonthStart(page, /^First day closed/);
  await page.getByLabel('Reason (optional)').fill('Staff training');
  await captureScreen(page, 'schedule/closure-form');
  await pressButton(page, 'Save');
  await getVisibleText(page, 'Tell the families?').waitFor();
  await captureScreen(page, 'schedule/closures');
});

test('read-only requests', async ({ openDevice }) => {
  const { admin } = await createDemoCenter('full');
  await cancelSubscription(admin);
  const page = await openDevice(admin);
  await openMoreItem(page, /^Requests/);
  await captureScreen(page, 'schedule/requests-read-only');
});
