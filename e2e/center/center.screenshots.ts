import {
  getVisibleText,
  openMoreItem,
  openTab,
  pressButton,
} from '../support/actions';
import { callApi, createDemoCenter } from '../support/api';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';

const DAY_MS = 86_400_000;

const SUBSCRIPTION_STATES = {
  trialing: { status: 'trialing' },
  'trial-ending': {
    status: 'trialing',
    trialEndsAt: new Date(Date.now() + 3 * DAY_MS),
  },
  'trial-ended': {
    status: 'trialing',
    trialEndsAt: new Date(Date.now() - DAY_MS),
  },
  active: { status: 'active' },
  'past-due': { status: 'past_due' },
  canceled: { status: 'canceled' },
};

for (const [role, name] of Object.entries({
  admin: 'Priya Nair',
  desk: 'Tomas Rivera',
  tutor: 'Marcus Bell',
})) {
  test(`More for ${role}`, async ({ openDevice }) => {
    const page = await openDevice(
      (await createDemoCenter('full')).accounts[name],
    );
    await openTab(page, 'More');
    await page.waitForLoadState('networkidle');
    await captureScreen(page, `center/more-${role}`);
  });
}

for (const [name, body] of Object.entries(SUBSCRIPTION_STATES)) {
  test(`subscription ${name}`, async ({ openDevice }) => {
    const { admin } = await createDemoCenter('admin_only');
    await callApi('PUT /dev/subscription', { account: admin, body });
    const page = await openDevice(admin);
    await openMoreItem(page, /^Subscription/);
    await getVisibleText(page, 'What’s included').waitFor();
    await captureScreen(page, `center/subscription-${name}`);
  });
}

test('center settings', async ({ openDevice }) => {
  const page = await openDevice((await createDemoCenter('admin_only')).admin);
  await openMoreItem(page, 'Center settings');
  await captureScreen(page, 'center/settings');
  await page.getByLabel('Center name').fill('');
  await page.getByLabel('Front desk phone').fill('415');
  await pressButton(page, 'Save');
  await captureScreen(page, 'center/settings-errors');
});

test('report', async ({ openDevice }) => {
  const page = await openDevice((await createDemoCenter('full')).admin);
  await openMoreItem(page, 'Attendance report');
  await getVisibleText(page, 'By day').waitFor();
  await captureScreen(page, 'center/report');
  await page.getByRole('radio', { name: /Late pickups/ }).click();
  await captureScreen(page, 'center/report-late-pickups');
  await page.getByRole('radio', { name: 'Dates' }).click();
  await captureScreen(page, 'center/report-dates');
});

test('report without data', async ({ openDevice }) => {
  const page = await openDevice((await createDemoCenter('admin_only')).admin);
  await openMoreItem(page, 'Attendance report');
  await getVisibleText(page, 'No visits on these dates').waitFor();
  await captureScreen(page, 'center/report-empty');
  await page.route('**/reports/**', () => {});
  await page.getByRole('radio', { name: '7 days' }).click();
  await captureScreen(page, 'center/report-loading');
  await page.route('**/reports/**', route => route.abort());
  await page.getByRole('radio', { name: '90 days' }).click();
  await captureScreen(page, 'center/report-error');
});

test('first-run checklist', async ({ openDevice }) => {
  const page = await openDevice((await createDemoCenter('admin_only')).admin);
  await getVisibleText(page, 'Let’s open your desk').waitFor();
  await captureScreen(page, 'center/checklist');
  await pressButton(page, /^Add your students/);
  await captureScreen(page, 'center/checklist-add-students');
});
