import { pressButton } from '../support/actions';
import { API_URL } from '../support/addresses';
import { callApi, createDemoCenter } from '../support/api';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import { openSignedIn } from '../support/sign-in';
import { fillField, openStudents } from './roster-actions';

test('student list', async ({ openDevice }) => {
  const { admin, unusedPhones } = await createDemoCenter('full');
  await callApi('POST /students', {
    account: admin,
    body: {
      name: 'Alexandria Montgomery-Featherstonehaugh',
      grade: 'K',
      guardians: [
        {
          name: 'Wilhelmina Montgomery',
          phone: unusedPhones[0],
          email: 'wilhelmina@example.com',
        },
      ],
    },
  });
  const page = await openDevice(admin);
  await openStudents(page);
  await page.getByRole('button', { name: 'Invite all' }).waitFor();
  await captureScreen(page, 'roster/list');

  await pressButton(page, 'Invite all');
  await page.getByText('Invite 2 parents?').waitFor();
  await captureScreen(page, 'roster/invite-all');

  await pressButton(page, 'Invite 2 parents');
  await page.getByText('Sent by email').waitFor();
  await captureScreen(page, 'roster/invite-all-result');

  await pressButton(page, 'Done');
  await fillField(page, 'Search by name or phone', 'Quentin');
  await page.context().setOffline(true);
  await page.getByText('No matches').waitFor();
  await captureScreen(page, 'roster/list-offline-no-matches');
});

test('empty student list', async ({ openDevice }) => {
  const page = await openDevice((await createDemoCenter('admin_only')).admin);
  await openStudents(page);
  await page.getByRole('heading', { name: 'No students yet' }).waitFor();
  await captureScreen(page, 'roster/list-empty');
});

test('loading student list', async ({ page }) => {
  const { admin } = await createDemoCenter();
  await page.route(`${API_URL}/students`, () => {});
  await openSignedIn(page, '/?banners=off', admin);
  await openStudents(page);
  await captureScreen(page, 'roster/list-loading');
});

test('failed student list', async ({ page }) => {
  const { admin } = await createDemoCenter();
  await page.route(`${API_URL}/students`, route => route.abort());
  await openSignedIn(page, '/?banners=off', admin);
  await openStudents(page);
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await captureScreen(page, 'roster/list-error');
});
