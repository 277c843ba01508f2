import { expect, type Page } from '@playwright/test';
import { getVisibleText } from '../support/actions';
import { callApi, createDemoCenter, type DemoCenter } from '../support/api';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import { openSignedIn } from '../support/sign-in';
import { buildEvent, syncEvents } from './attendance-events';

const LONG_NAME = 'Alexandria-Wilhelmina Featherstonehaughs';

function getCard(page: Page, name: string) {
  return page.getByRole('group', { name });
}

async function openChildDetail(page: Page, name: string) {
  await getCard(page, name).getByRole('button').first().click();
  await expect(getVisibleText(page, 'Every week')).toBeVisible();
}

async function captureWhenVisible(
  page: Page,
  text: string | RegExp,
  name: string,
) {
  await expect(getVisibleText(page, text).first()).toBeVisible();
  await captureScreen(page, `kids/${name}`);
}

function addSibling(center: DemoCenter, guardianName: string) {
  const phone = center.accounts[guardianName].identifier;
  return callApi('POST /students', {
    account: center.admin,
    body: { name: LONG_NAME, guardians: [{ name: guardianName, phone }] },
  });
}

test('a busy afternoon', async ({ openDevice }) => {
  const center = await createDemoCenter('full');
  const page = await openDevice(center.accounts['Dana Okafor']);
  await captureWhenVisible(page, 'Ready for pickup', 'kids');

  await openChildDetail(page, 'Maya Okafor');
  await captureWhenVisible(page, /Left with/, 'child-detail');

  await getVisibleText(page, 'Every week').hover();
  await page.mouse.wheel(0, 600);
  await captureScreen(page, 'kids/child-detail-history');
});

test('a signal that was not sent', async ({ openDevice }) => {
  const center = await createDemoCenter('full');
  const page = await openDevice(center.accounts['Karin Lindqvist']);
  await expect(getVisibleText(page, 'Ready for pickup')).toBeVisible();

  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Here now' }).click();

  await captureWhenVisible(page, 'Not sent', 'offline-not-sent');
});

test('before and after a visit', async ({ openDevice }) => {
  const center = await createDemoCenter();
  const mayaId = center.studentIds['Maya Okafor'];
  await syncEvents(center, [
    buildEvent(mayaId, 'check_in', 55),
    buildEvent(mayaId, 'check_out', 6, { note: 'Read a whole page aloud.' }),
    buildEvent(mayaId, 'pick_up', 2, {
      collector: { type: 'contact', name: 'Ruth Okafor' },
    }),
  ]);

  const page = await openDevice(center.accounts['Dana Okafor']);

  await captureWhenVisible(page, 'Not here yet', 'not-here-and-picked-up');
});

test('an absence and an unconfirmed pickup', async ({ openDevice }) => {
  const center = await createDemoCenter();
  await syncEvents(center, [
    buildEvent(center.studentIds['Maya Okafor'], 'check_out', 130),
    buildEvent(center.studentIds['Leo Okafor'], 'mark_absent'),
  ]);

  const page = await openDevice(center.accounts['Dana Okafor']);

  await captureWhenVisible(
    page,
    'Pickup not confirmed',
    'absent-and-unconfirmed',
  );
});

test('two visits in a day', async ({ openDevice }) => {
  const center = await createDemoCenter();
  const theoId = center.studentIds['Theo Lindqvist'];
  await syncEvents(center, [
    buildEvent(theoId, 'check_in', 80),
    buildEvent(theoId, 'check_out', 20, {
      note: 'Long division clicked today.',
    }),
    buildEvent(theoId, 'check_in', 5, { isNewVisit: true }),
  ]);

  const page = await openDevice(center.accounts['Karin Lindqvist']);

  await captureWhenVisible(page, '2 sessions today', 'two-visits');
});

test('no session today', async ({ openDevice }) => {
  const center = await createDemoCenter();
  await addSibling(center, 'Jonas Brandt');
  const page = await openDevice(center.accounts['Jonas Brandt']);
  await captureWhenVisible(page, 'Next: Tomorrow', 'no-session');

  await openChildDetail(page, LONG_NAME);
  await captureWhenVisible(page, 'No past visits yet', 'child-detail-empty');
});

test('loading, error and empty', async ({ openDevice }) => {
  const center = await createDemoCenter();
  const page = await openDevice();
  let failRequests = () => {};
  const failure = new Promise<void>(resolve => (failRequests = resolve));
  await page.route('**/students', route => failure.then(() => route.abort()));
  await openSignedIn(page, '/?banners=off', center.accounts['Dana Okafor']);
  await captureScreen(page, 'kids/loading');

  failRequests();
  await captureWhenVisible(page, 'We can’t connect', 'error');

  await page.route('**/students', route =>
    route.fulfill({ json: { items: [] } }),
  );
  await page.getByRole('button', { name: 'Try again' }).click();
  await captureWhenVisible(page, 'No kids here yet', 'empty');
});
