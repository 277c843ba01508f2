import { expect } from '@playwright/test';
import { getVisibleText, openTab, pressButton } from '../support/actions';
import { createDemoCenter } from '../support/api';
import { test } from '../support/fixtures';
import { enterPin } from '../support/sign-in';
import {
  sendFailingMessage,
  simulatePurgedThreads,
  startThread,
} from './messaging-actions';

test('deleting the unsent message of a deleted thread clears the Inbox banner', async ({
  openDevice,
}) => {
  const page = await openDevice((await createDemoCenter('full')).admin);
  await startThread(page, 'Awa Diallo');
  await sendFailingMessage(page, 'Amara forgot her workbook.');
  await simulatePurgedThreads(page);
  await page.reload();
  await enterPin(page);
  await openTab(page, 'Inbox');
  await pressButton(page, 'Open');

  await pressButton(page, 'Delete');
  await pressButton(page, 'Delete message');
  await pressButton(page, 'Go back');

  await getVisibleText(page, 'Stuck on the bridge').waitFor();
  await expect(getVisibleText(page, '1 message wasn’t sent.')).toBeHidden();
});
