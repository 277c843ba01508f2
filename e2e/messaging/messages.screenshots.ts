import { getVisibleText, openTab, pressButton } from '../support/actions';
import { API_URL } from '../support/addresses';
import { createDemoCenter } from '../support/api';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import { holdRequests } from '../support/held-requests';
import { sendMessage } from './messaging-actions';

test('conversation and unsent messages', async ({ openDevice }) => {
  const { accounts } = await createDemoCenter('full');
  const page = await openDevice(accounts['Dana Okafor']);
  await openTab(page, 'Messages');
  await getVisibleText(page, 'fractions test').waitFor();
  await captureScreen(page, 'messaging/messages');

  await page.context().setOffline(true);
  await sendMessage(page, 'Ruth is picking up today.');
  await getVisibleText(page, 'Not sent').waitFor();
  await page
    .getByRole('textbox')
    .fill('She drives a gray hatchback and will be there a little after five.');
  await captureScreen(page, 'messaging/messages-offline');

  await pressButton(page, 'Delete');
  await captureScreen(page, 'messaging/messages-delete');

  await pressButton(page, 'Cancel');
  await pressButton(page, 'Settings');
  await pressButton(page, 'Sign out');
  await getVisibleText(page, '1 message hasn’t been sent.').waitFor();
  await captureScreen(page, 'messaging/messages-sign-out');
});

test('loading, error, empty and sending', async ({ openDevice }) => {
  const { accounts } = await createDemoCenter();
  const page = await openDevice(accounts['Dana Okafor']);
  const failRequests = await holdRequests(page, '/threads/**');
  await openTab(page, 'Messages');
  await captureScreen(page, 'messaging/messages-loading');

  failRequests();
  await getVisibleText(page, 'We couldn’t load this').waitFor();
  await captureScreen(page, 'messaging/messages-error');

  await page.unrouteAll();
  await pressButton(page, 'Try again');
  await getVisibleText(page, 'No messages yet').waitFor();
  await captureScreen(page, 'messaging/messages-empty');

  await page.route(`${API_URL}/messages`, () => {});
  await sendMessage(page, 'Ruth is picking up today.');
  await captureScreen(page, 'messaging/messages-sending');
});
