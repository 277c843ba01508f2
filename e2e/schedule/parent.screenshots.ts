import { getVisibleText, openTab, pressButton } from '../support/actions';
import { createDemoCenter } from '../support/api';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import {
  createSlot,
  deleteAllSlots,
  getSwitchOptions,
} from './schedule-actions';

test('schedule and switch', async ({ openDevice }) => {
  const { accounts } = await createDemoCenter('full');
  const page = await openDevice(accounts['Dana Okafor']);
  await openTab(page, 'Schedule');
  await page.getByRole('radio', { name: 'Maya' }).click();
  await getVisibleText(page, 'Your requests').waitFor();
  await captureScreen(page, 'schedule/schedule');
  await pressButton(page, 'Request switch');
  await captureScreen(page, 'schedule/switch-session');
  await pressButton(page, /days Math/);
  await getSwitchOptions(page).nth(1).click();
  await captureScreen(page, 'schedule/switch-options');
});

test('pending request', async ({ openDevice }) => {
  const { accounts } = await createDemoCenter('full');
  const page = await openDevice(accounts['Dana Okafor']);
  await openTab(page, 'Schedule');
  await page.getByRole('radio', { name: 'Leo' }).click();
  await pressButton(page, 'Request switch');
  await captureScreen(page, 'schedule/switch-already-pending');
  await pressButton(page, 'Back');
  await pressButton(page, /^Leo: Math/);
  await captureScreen(page, 'schedule/request-sheet');
});

test('absence', async ({ openDevice }) => {
  const { accounts } = await createDemoCenter();
  const page = await openDevice(accounts['Karin Lindqvist']);
  await openTab(page, 'Schedule');
  await pressButton(page, 'Report an absence');
  await page.getByRole('checkbox').nth(1).click();
  await page.getByLabel('Reason (optional)').fill('Dentist');
  await captureScreen(page, 'schedule/absence-form');
  await pressButton(page, 'Report absence');
  await getVisibleText(page, 'Theo will be away').waitFor();
  await captureScreen(page, 'schedule/absence-reported');
});

test('no sessions and no free times', async ({ openDevice }) => {
  const center = await createDemoCenter();
  await deleteAllSlots(center);
  const page = await openDevice(center.accounts['Karin Lindqvist']);
  await openTab(page, 'Schedule');
  await getVisibleText(page, 'Theo has no sessions yet').waitFor();
  await captureScreen(page, 'schedule/schedule-empty');
  await createSlot(center, 1, ['Theo Lindqvist']);
  await pressButton(page, 'Request switch');
  await getVisibleText(page, 'No free times right now').waitFor();
  await captureScreen(page, 'schedule/switch-no-free-times');
});

test('schedule loading', async ({ openDevice }) => {
  const { accounts } = await createDemoCenter();
  const page = await openDevice(accounts['Dana Okafor']);
  await page.route('**/student-schedules', () => {});
  await openTab(page, 'Schedule');
  await captureScreen(page, 'schedule/schedule-loading');
});

test('schedule offline', async ({ openDevice }) => {
  const { accounts } = await createDemoCenter();
  const page = await openDevice(accounts['Dana Okafor']);
  await page.context().setOffline(true);
  await openTab(page, 'Schedule');
  await getVisibleText(page, 'We can’t connect').last().waitFor();
  await captureScreen(page, 'schedule/schedule-offline');
});
