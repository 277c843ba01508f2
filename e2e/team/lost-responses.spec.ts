import { expect } from '@playwright/test';
import { getVisibleText, pressButton } from '../support/actions';
import { callApi, createDemoCenter, type DemoAccount } from '../support/api';
import { test } from '../support/fixtures';
import { openTeamItem, pickDateNextMonth } from './helpers';
import {
  postWithLostResponse,
  saveShiftWithLostResponse,
  submitWithLostResponse,
} from './lost-response-actions';

async function listItems(account: DemoAccount, path: string) {
  const { items } = await callApi(`GET ${path}`, { account });
  return items;
}

test('a retried post is saved once', async ({ openDevice }) => {
  const { admin } = await createDemoCenter('admin_only');
  const page = await openDevice(admin);
  await postWithLostResponse(page);

  await pressButton(page, 'Post');

  await getVisibleText(page, 'Posted to the board').waitFor();
  expect(await listItems(admin, '/team-posts')).toHaveLength(1);
});

test('a post edited before the retry says that the edit was not saved', async ({
  openDevice,
}) => {
  const page = await openDevice((await createDemoCenter('admin_only')).admin);
  await postWithLostResponse(page);
  await page.getByRole('textbox', { name: 'Message' }).fill('Fire drill at 5');

  await pressButton(page, 'Post');

  await expect(getVisibleText(page, /weren’t saved/)).toBeVisible();
});

test('a retried shift is saved once', async ({ openDevice }) => {
  const { admin } = await createDemoCenter('admin_only');
  const page = await openDevice(admin);
  await saveShiftWithLostResponse(page, admin.name);

  await pressButton(page, 'Save shift');

  await getVisibleText(page, 'Shift saved').waitFor();
  expect(await listItems(admin, '/shifts')).toHaveLength(1);
});

test('a retried certification is saved once', async ({ openDevice }) => {
  const { admin } = await createDemoCenter('admin_only');
  const page = await openDevice(admin);
  await openTeamItem(page, 'Certifications');
  await pressButton(page, 'Add a certification');
  await page.getByLabel('Certification name').fill('Lifeguard');
  await pickDateNextMonth(page, /^Expiry date/);
  await submitWithLostResponse(page, '/certifications', 'Save');

  await pressButton(page, 'Save');

  await getVisibleText(page, 'Certification saved').waitFor();
  expect(await listItems(admin, '/certifications')).toHaveLength(1);
});
