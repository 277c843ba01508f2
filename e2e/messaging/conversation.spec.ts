import { expect } from '@playwright/test';
import { getVisibleText, openTab, pressButton } from '../support/actions';
import { callApi, createDemoCenter, listSentMessages } from '../support/api';
import { test } from '../support/fixtures';
import {
  openThread,
  postMessage,
  sendMessage,
  startThread,
} from './messaging-actions';

test('a parent and the desk converse live', async ({ openDevice }) => {
  const { accounts } = await createDemoCenter();
  const parentPage = await openDevice(accounts['Dana Okafor']);
  const deskPage = await openDevice(accounts['Tomas Rivera']);

  await openTab(parentPage, 'Messages');
  await sendMessage(parentPage, 'Is Maya’s bottle there?');
  await deskPage.getByRole('tab', { name: 'Inbox, 1 new' }).waitFor();
  await openThread(deskPage, 'Dana Okafor');
  await sendMessage(deskPage, 'It’s at the desk.');

  await expect(getVisibleText(parentPage, 'It’s at the desk.')).toBeVisible();
});

test('Retry sends a failed text once', async ({ openDevice }) => {
  const { accounts } = await createDemoCenter();
  const recipient = accounts['Dana Okafor'].identifier;
  const setFailure = (failure: string | null) =>
    callApi('PUT /dev/delivery-failure', { body: { recipient, failure } });
  const page = await openDevice(accounts['Tomas Rivera']);
  await setFailure('permanent');
  await startThread(page, 'Dana Okafor');
  await page.getByRole('radio', { name: 'Text' }).click();
  await sendMessage(page, 'Maya is ready.');
  await getVisibleText(page, 'Text didn’t send').waitFor();
  await setFailure(null);

  await pressButton(page, 'Retry');

  await expect(getVisibleText(page, /· Sent$/)).toBeVisible();
  expect(await listSentMessages(recipient)).toHaveLength(1);
});

test('scrolling up loads earlier messages', async ({ openDevice }) => {
  const parent = (await createDemoCenter()).accounts['Dana Okafor'];
  for (let index = 0; index < 35; index += 1) {
    await postMessage(parent, `Message ${index}.`);
  }
  const page = await openDevice(parent);
  await openTab(page, 'Messages');
  await page.getByText('Message 34.').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -3000);
    await expect(page.getByText('Message 0.')).toBeInViewport({ timeout: 300 });
  }).toPass();
});
