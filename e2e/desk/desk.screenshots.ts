import { expect, type Page } from '@playwright/test';
import { getVisibleText, openTab, pressButton } from '../support/actions';
import { API_URL } from '../support/addresses';
import { callApi, createDemoCenter } from '../support/api';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import { openSignedIn } from '../support/sign-in';
import {
  checkOutStudent,
  endTrial,
  getStudentRow,
  tapStudent,
} from './desk-actions';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Villanueva';

async function dismissToast(page: Page) {
  await page.getByRole('alert').getByText(/ is /).click();
}

test('Today and its sheets', async ({ openDevice }) => {
  const center = await createDemoCenter('full');
  const page = await openDevice(center.admin);
  await getStudentRow(page, 'Maya Okafor').waitFor();
  await captureScreen(page, 'desk/today');

  await getStudentRow(page, 'Maya Okafor').click();
  await captureScreen(page, 'desk/pickup');
  await page.getByRole('radio', { name: 'Someone else' }).click();
  await captureScreen(page, 'desk/pickup-incomplete');
  await pressButton(page, 'Close');

  await getStudentRow(page, 'Amara Diallo').click();
  await captureScreen(page, 'desk/quick-actions-here');
  await pressButton(page, 'Close');

  await pressButton(page, /Due next$/);
  await captureScreen(page, 'desk/today-due');
  await getStudentRow(page, 'Noah Petrov').click();
  await captureScreen(page, 'desk/quick-actions-due');
});

test('Desk, search and check-out', async ({ openDevice }) => {
  const center = await createDemoCenter('full');
  const page = await openDevice(center.admin);
  await openTab(page, 'Desk');
  await getVisibleText(page, 'Parent arriving for').waitFor();
  await captureScreen(page, 'desk/desk');

  await page.getByRole('textbox').fill('Priscilla');
  await captureScreen(page, 'desk/no-match');

  await tapStudent(page, 'Amara Diallo');
  await page
    .getByRole('textbox', { name: 'Note for the family' })
    .fill('Great reading');
  await captureScreen(page, 'desk/check-out');
  await pressButton(page, 'Parent is here: hand over now');
  await captureScreen(page, 'desk/handover');
});

test('offline, the queue and a rejected event', async ({ openDevice }) => {
  const center = await createDemoCenter('full');
  const page = await openDevice(center.admin);
  await openTab(page, 'Desk');
  await getVisibleText(page, 'Parent arriving for').waitFor();
  await page.context().setOffline(true);
  await endTrial(center);
  await checkOutStudent(page, 'Jun Watanabe', 'Fractions went well.');
  await tapStudent(page, 'Isla McKay');
  await dismissToast(page);
  await captureScreen(page, 'desk/offline');
  await openTab(page, 'Today');
  await captureScreen(page, 'desk/today-offline');

  await pressButton(page, 'View sync queue');
  await captureScreen(page, 'desk/queue');
  await page.context().setOffline(false);
  await getVisibleText(page, 'Not saved').waitFor();
  await captureScreen(page, 'desk/queue-rejected');
  await pressButton(page, 'Dismiss');
  await captureScreen(page, 'desk/queue-empty');
});

test('a tutor’s Today', async ({ openDevice }) => {
  const center = await createDemoCenter('full');
  const page = await openDevice(center.accounts['Marcus Bell']);
  await getStudentRow(page, 'Maya Okafor').click();
  await captureScreen(page, 'desk/tutor');
});

test('read-only', async ({ openDevice }) => {
  const center = await createDemoCenter();
  await endTrial(center);
  const page = await openDevice(center.admin);
  await getVisibleText(page, 'Nobody is waiting').waitFor();
  await captureScreen(page, 'desk/today-read-only');
  await openTab(page, 'Desk');
  await captureScreen(page, 'desk/read-only');
});

test('namesakes with a long name, whose family is not reached', async ({
  openDevice,
}) => {
  const center = await createDemoCenter('admin_only');
  for (const [index, guardianName] of [
    'Ana Villanueva',
    'Tom Featherstonehaugh',
  ].entries()) {
    await callApi('POST /students', {
      account: center.admin,
      body: {
        name: LONG_NAME,
        grade: String(index + 2),
        guardians: [{ name: guardianName, phone: center.unusedPhones[index] }],
      },
    });
  }
  const page = await openDevice(center.admin);
  await openTab(page, 'Desk');
  const row = getStudentRow(page, `${LONG_NAME} Grade 2`);
  await row.click();
  await row.click();
  await pressButton(page, 'Ready for pickup');
  await dismissToast(page);
  await captureScreen(page, 'desk/namesakes');
  await openTab(page, 'Today');
  await expect(row).toContainText('Not reached');
  await captureScreen(page, 'desk/today-not-reached');
});

test('loading, error and empty', async ({ page }) => {
  const center = await createDemoCenter('admin_only');
  const daysUrl = `${API_URL}/attendance/days*`;
  let releaseRequests = () => {};
  const requestsReleased = new Promise<void>(resolve => {
    releaseRequests = resolve;
  });
  await page.route(daysUrl, async route => {
    await requestsReleased;
    await route.fulfill({
      status: 500,
      json: { code: 'internal_error', details: {} },
    });
  });
  await openSignedIn(page, '/?banners=off', center.admin);
  await captureScreen(page, 'desk/today-loading');
  await openTab(page, 'Desk');
  await captureScreen(page, 'desk/loading');

  releaseRequests();
  await getVisibleText(page, 'We couldn’t load this').waitFor();
  await captureScreen(page, 'desk/error');

  await page.unroute(daysUrl);
  await pressButton(page, 'Try again');
  await page.getByRole('heading', { name: 'No students yet' }).waitFor();
  await captureScreen(page, 'desk/empty');
  await openTab(page, 'Today');
  await captureScreen(page, 'desk/today-empty');
});
