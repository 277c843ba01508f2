import type { Page } from '@playwright/test';
import { getVisibleText, openMoreItem, pressButton } from '../support/actions';
import { callApi, cancelSubscription, createDemoCenter } from '../support/api';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';

const LONG_NAME = 'María Guadalupe Fernández de la Barquera';

async function openStaffMembers(page: Page) {
  await openMoreItem(page, /^Staff/);
}

test('staff list and members', async ({ openDevice }) => {
  const { admin, accounts, centerId } = await createDemoCenter();
  const email = `maria.guadalupe.fernandez.${centerId.slice(0, 8)}@example.com`;
  await callApi('PUT /dev/delivery-failure', {
    body: { recipient: email, failure: 'permanent' },
  });
  for (const body of [
    { name: LONG_NAME, email, role: 'tutor' },
    { name: 'Lena Ortiz', email: 'lena@example.com', role: 'desk' },
  ]) {
    await callApi('POST /staff-members', { account: admin, body });
  }
  await callApi(`POST /staff-members/${accounts['Hannah Cho'].id}/deactivate`, {
    account: admin,
  });
  const page = await openDevice(admin);
  await openStaffMembers(page);
  await getVisibleText(page, 'Not sent').waitFor();
  await captureScreen(page, 'staff/list');
  for (const [name, state] of [
    [/María/, 'invite-failed'],
    [/Priya/, 'only-admin'],
    [/Hannah/, 'deactivated'],
  ]) {
    await pressButton(page, name);
    await captureScreen(page, `staff/${state}`);
    await pressButton(page, 'Back');
  }
  await pressButton(page, /Tomas/);
  await page.getByRole('radio', { name: /^Admin/ }).click();
  await captureScreen(page, 'staff/role-change');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Deactivate');
  await captureScreen(page, 'staff/deactivation');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Edit name');
  await captureScreen(page, 'staff/rename');
});

test('first staff invite', async ({ openDevice }) => {
  const page = await openDevice((await createDemoCenter('admin_only')).admin);
  await openStaffMembers(page);
  await getVisibleText(page, 'It’s just you so far').waitFor();
  await captureScreen(page, 'staff/empty');
  await pressButton(page, 'Invite staff');
  await pressButton(page, 'Send invite');
  await captureScreen(page, 'staff/invite-errors');
  await page.getByLabel('Full name').fill('Lena Ortiz');
  await page.getByLabel('Work email').fill('lena@example.com');
  await pressButton(page, 'Send invite');
  await pressButton(page, /Lena Ortiz/);
  await getVisibleText(page, 'Invited by email').waitFor();
  await captureScreen(page, 'staff/invited');
});

test('change of the admin’s own role', async ({ openDevice }) => {
  const { admin, accounts } = await createDemoCenter();
  await callApi(`PATCH /staff-members/${accounts['Tomas Rivera'].id}`, {
    account: admin,
    body: { role: 'admin' },
  });
  const page = await openDevice(admin);
  await openStaffMembers(page);
  await pressButton(page, /Priya/);
  await captureScreen(page, 'staff/own-member');
  await page.getByRole('radio', { name: /^Tutor/ }).click();
  await captureScreen(page, 'staff/own-role-change');
  await pressButton(page, 'Change role');
  await page.getByRole('tablist').waitFor();
});

test('staff list when read-only', async ({ openDevice }) => {
  const { admin } = await createDemoCenter();
  await cancelSubscription(admin);
  const page = await openDevice(admin);
  await openStaffMembers(page);
  await getVisibleText(page, 'Tomas Rivera').waitFor();
  await captureScreen(page, 'staff/read-only');
});

test('staff list when it fails and loads', async ({ openDevice }) => {
  const page = await openDevice((await createDemoCenter()).admin);
  await page.route('**/staff-members', route => route.abort());
  await openStaffMembers(page);
  await getVisibleText(page, 'We can’t connect').waitFor();
  await captureScreen(page, 'staff/error');
  await page.route('**/staff-members', () => {});
  await pressButton(page, 'Back');
  await pressButton(page, /^Staff/);
  await captureScreen(page, 'staff/loading');
});
