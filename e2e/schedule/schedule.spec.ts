import { expect } from '@playwright/test';
import {
  getVisibleText,
  openMoreItem,
  openTab,
  pressButton,
} from '../support/actions';
import { createDemoCenter } from '../support/api';
import { test } from '../support/fixtures';
import {
  getSwitchOptions,
  openClosures,
  pickNextMonthStart,
} from './schedule-actions';

test('a parent sees the approval of a switch without refreshing', async ({
  openDevice,
}) => {
  const { accounts } = await createDemoCenter();
  const parentPage = await openDevice(accounts['Karin Lindqvist']);
  await openTab(parentPage, 'Schedule');
  await pressButton(parentPage, /days Math/);
  await getSwitchOptions(parentPage).first().click();
  await pressButton(parentPage, 'Send request');
  const deskPage = await openDevice(accounts['Tomas Rivera']);
  await openMoreItem(deskPage, /^Requests/);

  await pressButton(deskPage, 'Approve for Theo Lindqvist');

  await expect(
    parentPage.getByRole('button', { name: /^Theo: Math to/ }),
  ).toContainText('Approved');
});

test('an admin adds a session on several weekdays at once', async ({
  openDevice,
}) => {
  const { admin } = await createDemoCenter('admin_only');
  const page = await openDevice(admin);
  await openMoreItem(page, /^Sessions/);
  await pressButton(page, 'Add a session');
  await page.getByLabel('Subject').fill('Chess');
  await page.getByRole('checkbox', { name: 'Monday' }).click();
  await page.getByRole('checkbox', { name: 'Friday' }).click();

  await pressButton(page, 'Add 2 sessions');

  await expect(getVisibleText(page, '0 of 6')).toHaveCount(2);
});

test('a new closure offers a drafted announcement', async ({ openDevice }) => {
  const { admin } = await createDemoCenter('admin_only');
  const page = await openDevice(admin);
  await openClosures(page);
  await pressButton(page, 'Add a closure');
  await pickNextMonthStart(page, /^First day closed/);
  await pressButton(page, 'Save');

  await pressButton(page, 'Review draft');

  await expect(page.getByRole('textbox').first()).toHaveValue(
    /^Closed on \w+ 1$/,
  );
});
