import { getStudentRow } from '../desk/desk-actions';
import { buildEvent, syncEvents } from '../kids/attendance-events';
import { getVisibleText, openTab, pressButton } from '../support/actions';
import { API_URL } from '../support/addresses';
import { callApi, cancelSubscription, createDemoCenter } from '../support/api';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import { enterPin, enterSentCode, submitIdentifier } from '../support/sign-in';
import {
  getGuardianEmail,
  openThread,
  sendFailingMessage,
  sendMessage,
  simulatePurgedThreads,
  startThread,
} from './messaging-actions';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Villanueva';

test('inbox, search and new message', async ({ openDevice }) => {
  const page = await openDevice((await createDemoCenter('full')).admin);
  await openTab(page, 'Inbox');
  await getVisibleText(page, 'Stuck on the bridge').waitFor();
  await captureScreen(page, 'messaging/inbox');

  await pressButton(page, 'Search');
  await page.getByRole('textbox').fill('xylophone');
  await getVisibleText(page, 'No matches').waitFor();
  await captureScreen(page, 'messaging/inbox-no-matches');

  await pressButton(page, 'New message');
  await getVisibleText(page, 'Awa Diallo').waitFor();
  await captureScreen(page, 'messaging/new-message');
});

test('inbox without content', async ({ openDevice }) => {
  const page = await openDevice((await createDemoCenter('admin_only')).admin);
  await openTab(page, 'Inbox');
  await getVisibleText(page, 'No messages yet').waitFor();
  await captureScreen(page, 'messaging/inbox-empty');

  await page.route(`${API_URL}/threads*`, () => {});
  await page.getByRole('radio', { name: 'Unread' }).click();
  await captureScreen(page, 'messaging/inbox-loading');

  await page.route(`${API_URL}/threads*`, route =>
    route.fulfill({
      status: 503,
      json: { code: 'service_unavailable', details: {} },
    }),
  );
  await page.getByRole('radio', { name: 'App' }).click();
  await getVisibleText(page, 'We couldn’t load this').waitFor();
  await captureScreen(page, 'messaging/inbox-error');

  await pressButton(page, 'New message');
  await getVisibleText(page, 'No families yet').waitFor();
  await captureScreen(page, 'messaging/new-message-empty');
});

test('inbox with a failed first message', async ({ openDevice }) => {
  const page = await openDevice((await createDemoCenter('full')).admin);
  await startThread(page, 'Awa Diallo');
  await sendFailingMessage(page, 'Amara forgot her workbook.');
  await pressButton(page, 'Back');
  await getVisibleText(page, '1 message wasn’t sent.').waitFor();
  await captureScreen(page, 'messaging/inbox-unsent');

  await pressButton(page, 'Open');
  await getVisibleText(page, 'Amara forgot her workbook.').waitFor();
});

test('unsent message in a deleted thread', async ({ openDevice }) => {
  const page = await openDevice((await createDemoCenter('full')).admin);
  await startThread(page, 'Awa Diallo');
  await sendFailingMessage(page, 'Amara forgot her workbook.');
  await simulatePurgedThreads(page);
  await page.route(`${API_URL}/messages`, route => route.abort());
  await sendMessage(page, 'It’s at the front desk.');
  await getVisibleText(page, 'Your messages can’t be sent.').waitFor();
  await captureScreen(page, 'messaging/thread-deleted-while-open');
  await pressButton(page, 'Delete');
  await captureScreen(page, 'messaging/thread-deleted-confirmation');
  await pressButton(page, 'Delete message');
  await pressButton(page, 'Back');
  await getVisibleText(page, '1 message wasn’t sent.').waitFor();

  await page.reload();
  await enterPin(page);
  await openTab(page, 'Inbox');
  await pressButton(page, 'Open');
  await getVisibleText(page, 'Amara forgot her workbook.').waitFor();
  await captureScreen(page, 'messaging/thread-deleted-unsent');

  await pressButton(page, 'Delete');
  await pressButton(page, 'Delete message');
  await getVisibleText(page, 'This conversation was deleted').waitFor();
  await captureScreen(page, 'messaging/thread-deleted');
});

test('thread while loading', async ({ openDevice }) => {
  const page = await openDevice((await createDemoCenter('full')).admin);
  await page.route(`${API_URL}/threads/*`, () => {});
  await openTab(page, 'Inbox');
  await getVisibleText(page, 'Stuck on the bridge').click();
  await captureScreen(page, 'messaging/thread-loading');
});

test('thread that fails to load', async ({ openDevice }) => {
  const page = await openDevice((await createDemoCenter('full')).admin);
  await page.route(`${API_URL}/threads/*`, route => route.abort());
  await openTab(page, 'Inbox');
  await getVisibleText(page, 'Stuck on the bridge').click();
  await getVisibleText(page, /Check your connection/).waitFor();
  await captureScreen(page, 'messaging/thread-error');
});

test('unsent message of staff who are deactivated while signed out', async ({
  openDevice,
}) => {
  const { admin, accounts } = await createDemoCenter();
  const tomas = accounts['Tomas Rivera'];
  const page = await openDevice(tomas);
  await startThread(page, 'Awa Diallo');
  await sendFailingMessage(page, 'Amara forgot her workbook.');
  await page.evaluate(() => sessionStorage.removeItem('credentials:token'));
  await page.reload();
  await callApi(`POST /staff-members/${tomas.id}/deactivate`, {
    account: admin,
  });
  await pressButton(page, 'Back to sign-in');
  await submitIdentifier(page, tomas.identifier);
  await enterSentCode(page, tomas.identifier);
  await enterPin(page);
  await getVisibleText(page, '1 message at your former center').waitFor();
  await captureScreen(page, 'messaging/no-center-deleted');
});

test('thread with a failed email', async ({ openDevice }) => {
  const demo = await createDemoCenter('full');
  const page = await openDevice(demo.admin);
  await openThread(page, 'Marisol Reyes');
  await getVisibleText(page, 'Retry').waitFor();
  await captureScreen(page, 'messaging/thread');

  await callApi('POST /dev/inbound-email', {
    body: {
      sender: await getGuardianEmail(demo, 'Marisol Reyes'),
      body: 'Here is the signed form.',
      attachmentName: 'field-trip-form.pdf',
    },
  });
  await callApi('POST /dev/inbound-sms', {
    body: { sender: demo.accounts['Marisol Reyes'].identifier, body: 'STOP' },
  });
  await cancelSubscription(demo.admin);
  await page.getByRole('button', { name: 'Subscribe' }).waitFor();
  await getVisibleText(page, 'texts turned off').waitFor();
  await captureScreen(page, 'messaging/thread-read-only');
});

test('thread opened from Today', async ({ openDevice }) => {
  const demo = await createDemoCenter();
  const studentId = demo.studentIds['Amara Diallo'];
  await syncEvents(demo, [buildEvent(studentId, 'check_in', 30)]);
  const page = await openDevice(demo.accounts['Tomas Rivera']);
  await getStudentRow(page, 'Amara Diallo').click();
  await pressButton(page, 'Message');
  await page.getByLabel('Write a message').fill('Amara forgot her workbook.');
  await pressButton(page, 'Send');
  await getVisibleText(page, /^App · Tomas/).waitFor();
  await captureScreen(page, 'messaging/thread-from-today');
});

test('new thread with a long name', async ({ openDevice }) => {
  const { admin, unusedPhones } = await createDemoCenter('full');
  await callApi('POST /students', {
    account: admin,
    body: {
      name: 'Bartholomew Villanueva',
      guardians: [
        { name: LONG_NAME, phone: unusedPhones[0], email: 'max@example.com' },
      ],
    },
  });
  const page = await openDevice(admin);
  await startThread(page, LONG_NAME);
  await getVisibleText(page, 'No messages yet').waitFor();
  await captureScreen(page, 'messaging/thread-empty');

  await sendMessage(page, 'Welcome to Maple Street Learning!');
  await getVisibleText(page, /· Sent$/).waitFor();
  await page.getByRole('textbox').fill('One more thing');
  await pressButton(page, 'Back');
  await captureScreen(page, 'messaging/thread-discard');

  await pressButton(page, 'Discard');
  await page.context().setOffline(true);
  await getVisibleText(page, 'You’re offline').waitFor();
  await captureScreen(page, 'messaging/inbox-offline');
});
