import { expect } from '@playwright/test';
import {
  getVisibleText,
  openMoreItem,
  openTab,
  pressButton,
} from '../support/actions';
import { createDemoCenter } from '../support/api';
import { test } from '../support/fixtures';

test('the admin sees that a parent has read a new announcement', async ({
  openDevice,
}) => {
  const { admin, accounts } = await createDemoCenter();
  const parentPage = await openDevice(accounts['Dana Okafor']);
  const adminPage = await openDevice(admin);
  await openMoreItem(adminPage, /^Announcements/);
  await pressButton(adminPage, 'New announcement');
  await adminPage.getByRole('textbox', { name: 'Title' }).fill('Snow day');
  await adminPage.getByRole('textbox', { name: 'Message' }).fill('Stay warm!');
  await pressButton(adminPage, 'Post to all families');

  await openTab(parentPage, 'Announcements, 1 new');
  await pressButton(parentPage, /Snow day/);

  await expect(getVisibleText(adminPage, /Read by 1 of/)).toBeVisible();
});
