import { expect } from '@playwright/test';
import { getVisibleText, pressButton } from '../support/actions';
import { createDemoCenter } from '../support/api';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import { pickDateNextMonth } from './helpers';
import {
  postWithLostResponse,
  saveShiftWithLostResponse,
} from './lost-response-actions';

test('shift form after a lost response', async ({ openDevice }) => {
  const { admin } = await createDemoCenter('admin_only');
  const page = await openDevice(admin);
  const conflictsAfterSave = page
    .waitForEvent('requestfailed', request => request.method() === 'POST')
    .then(() => page.waitForResponse(/shift-conflicts/));
  await saveShiftWithLostResponse(page, admin.name);
  await conflictsAfterSave;
  await captureScreen(page, 'team/shift-form-lost-response');
  await expect(getVisibleText(page, /Overlaps another shift/)).toBeHidden();
});

test('edited retry in a form screen', async ({ openDevice }) => {
  const { admin } = await createDemoCenter('admin_only');
  const page = await openDevice(admin);
  await saveShiftWithLostResponse(page, admin.name);
  await pickDateNextMonth(page, /^Day/);
  await pressButton(page, 'Save shift');
  await expect(getVisibleText(page, /first try went through/)).toBeVisible();
  await captureScreen(page, 'team/shift-form-edited-retry');
});

test('edited retry in a sheet', async ({ openDevice }) => {
  const page = await openDevice((await createDemoCenter('admin_only')).admin);
  await postWithLostResponse(page);
  await page.getByRole('textbox', { name: 'Message' }).fill('Fire drill at 5');
  await pressButton(page, 'Post');
  await expect(getVisibleText(page, /first try went through/)).toBeVisible();
  await captureScreen(page, 'team/board-post-edited-retry');
});
