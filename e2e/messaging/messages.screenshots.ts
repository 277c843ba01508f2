import type { Page } from '@playwright/test';
import { createGuardianInvite } from '../auth/invites';
import { getVisibleText, openTab, pressButton } from '../support/actions';
import { API_URL } from '../support/addresses';
import { callApi, createDemoCenter } from '../support/api';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import { holdRequests } from '../support/held-requests';
import {
  enterPin,
  enterSentCode,
  resetPinOnOtherDevice,
  submitIdentifier,
  unlockApp,
} from '../support/sign-in';
import { createUnsentMessage, sendMessage } from './messaging-actions';

const NEW_PIN = '905172';
const THREE_WEEKS_MS = 21 * 24 * 60 * 60 * 1000;

async function switchCenterWithUnsentMessage(page: Page) {
  await pressButton(page, 'Later');
  await createUnsentMessage(page, 'Ruth is picking up today.');
  await pressButton(page, /switch center/);
  await pressButton(page, /Accept invite/);
  await pressButton(page, 'Turn on texts');
}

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

test('unsent message that a forced sign-out keeps', async ({ openDevice }) => {
  const dana = (await createDemoCenter()).accounts['Dana Okafor'];
  const page = await openDevice(dana);
  await createUnsentMessage(page, 'Ruth is picking up today.');
  await resetPinOnOtherDevice(dana.identifier, NEW_PIN);
  await getVisibleText(page, '1 message wasn’t sent.').waitFor();
  await captureScreen(page, 'messaging/signed-out-kept');

  await page.reload();
  await pressButton(page, 'Back to sign-in');
  await submitIdentifier(page, dana.identifier);
  await enterSentCode(page, dana.identifier);
  await enterPin(page, NEW_PIN);
  await pressButton(page, 'Not now');
  await openTab(page, 'Messages');
  await getVisibleText(page, 'Not sent').waitFor();
  await getVisibleText(page, 'Show earlier messages').waitFor({
    state: 'hidden',
  });
  await captureScreen(page, 'messaging/messages-restored');

  await pressButton(page, 'Retry');
  await getVisibleText(page, /^\d+:\d\d\s[AP]M$/).waitFor();
});

test('unsent messages from earlier days', async ({ openDevice }) => {
  const { accounts } = await createDemoCenter('full');
  const page = await openDevice(accounts['Dana Okafor']);
  await createUnsentMessage(page, 'Ruth is picking up today.');
  await page.addInitScript(
    writtenAt => {
      const state = JSON.parse(sessionStorage['storage:persist:root']);
      const [message] = JSON.parse(state.pendingMessages).items;
      const items = [
        {
          ...message,
          clientMessageId: 'migrated',
          body: 'Leo is home sick.',
          writtenAt: null,
        },
        { ...message, writtenAt },
      ];
      state.pendingMessages = JSON.stringify({ items });
      sessionStorage['storage:persist:root'] = JSON.stringify(state);
    },
    new Date(Date.now() - THREE_WEEKS_MS).toISOString(),
  );
  await page.reload();
  await unlockApp(page);
  await openTab(page, 'Messages');
  await getVisibleText(page, 'fractions test').waitFor();
  await getVisibleText(page, 'Written earlier').waitFor();
  await captureScreen(page, 'messaging/messages-unsent-earlier');
});

test('unsent message that a revocation deletes', async ({ openDevice }) => {
  const { admin, accounts } = await createDemoCenter();
  const dana = accounts['Dana Okafor'];
  const page = await openDevice(dana);
  await createUnsentMessage(page, 'Ruth is picking up today.');
  await callApi(`DELETE /guardians/${dana.id}/invite`, { account: admin });
  await getVisibleText(page, '1 message wasn’t sent.').waitFor();
  await captureScreen(page, 'messaging/signed-out-deleted');
});

test('unsent messages at two centers, of which one revokes', async ({
  openDevice,
}) => {
  const dana = (await createDemoCenter()).accounts['Dana Okafor'];
  const { revokeInvite } = await createGuardianInvite(dana.identifier);
  const page = await openDevice(dana);
  await switchCenterWithUnsentMessage(page);
  await createUnsentMessage(page, 'Isla is home sick.');
  await revokeInvite();
  await getVisibleText(page, '1 message at your other center').waitFor();
  await captureScreen(page, 'messaging/signed-out-two-centers');
});

test('unsent message only at the center that does not revoke', async ({
  openDevice,
}) => {
  const dana = (await createDemoCenter()).accounts['Dana Okafor'];
  const { revokeInvite } = await createGuardianInvite(dana.identifier);
  const page = await openDevice(dana);
  await switchCenterWithUnsentMessage(page);
  await openTab(page, 'Messages');
  await revokeInvite();
  await getVisibleText(page, '1 message at your other center').waitFor();
  await captureScreen(page, 'messaging/signed-out-other-center');
});

test('unsent message at a center that revokes while it is not open', async ({
  openDevice,
}) => {
  const { admin, accounts } = await createDemoCenter();
  const dana = accounts['Dana Okafor'];
  await createGuardianInvite(dana.identifier);
  const page = await openDevice(dana);
  await switchCenterWithUnsentMessage(page);
  await callApi(`DELETE /guardians/${dana.id}/invite`, { account: admin });
  await getVisibleText(page, '1 message at your former center').waitFor();
  await captureScreen(page, 'messaging/former-center-deleted');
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
