import type { Page } from '@playwright/test';
import {
  getVisibleText,
  openMoreItem,
  openTab,
  pressButton,
} from '../support/actions';
import { cancelSubscription, createDemoCenter } from '../support/api';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import { holdRequests } from '../support/held-requests';
import { openSignedIn } from '../support/sign-in';

async function openManageAnnouncements(page: Page) {
  await openMoreItem(page, /^Announcements/);
}

test('parent list and detail', async ({ openDevice }) => {
  const { accounts } = await createDemoCenter('full');
  const page = await openDevice(accounts['Dana Okafor']);
  await openTab(page, 'Announcements');
  await getVisibleText(page, 'side door').waitFor();
  await captureScreen(page, 'announcements/list');

  await page.context().setOffline(true);
  await pressButton(page, /side door/);
  await captureScreen(page, 'announcements/detail-offline');
});

test('parent list with notifications off', async ({ openDevice }) => {
  const { accounts } = await createDemoCenter('full');
  const page = await openDevice();
  await openSignedIn(
    page,
    '/?banners=off&push=denied',
    accounts['Dana Okafor'],
  );
  await openTab(page, 'Announcements');
  await getVisibleText(page, 'side door').waitFor();
  await captureScreen(page, 'announcements/list-notifications-off');
});

test('parent list without content', async ({ openDevice }) => {
  const { accounts } = await createDemoCenter();
  const page = await openDevice(accounts['Dana Okafor']);
  const failRequests = await holdRequests(page, '/announcements*');
  await openTab(page, 'Announcements');
  await captureScreen(page, 'announcements/list-loading');

  failRequests();
  await getVisibleText(page, 'We couldn’t load this').waitFor();
  await captureScreen(page, 'announcements/list-error');

  await page.unrouteAll();
  await pressButton(page, 'Try again');
  await getVisibleText(page, 'No news yet').waitFor();
  await captureScreen(page, 'announcements/list-empty');
});

test('admin composer', async ({ openDevice }) => {
  const page = await openDevice((await createDemoCenter()).admin);
  await openManageAnnouncements(page);
  await getVisibleText(page, 'Nothing posted yet').waitFor();
  await captureScreen(page, 'announcements/manage-empty');

  await pressButton(page, 'New announcement');
  await pressButton(page, 'Post to all families');
  await getVisibleText(page, 'Give it a title.').waitFor();
  await captureScreen(page, 'announcements/composer-errors');

  await page.getByRole('textbox', { name: 'Title' }).fill('Family math night');
  await page
    .getByRole('textbox', { name: 'Message' })
    .fill(
      'Join us next Thursday at 6 for puzzles and pizza.\n\nBring a friend!',
    );
  await captureScreen(page, 'announcements/composer');
});

test('admin list, detail and deletion', async ({ openDevice }) => {
  const { admin } = await createDemoCenter('full');
  const page = await openDevice(admin);
  await openManageAnnouncements(page);
  await getVisibleText(page, 'side door').waitFor();
  await captureScreen(page, 'announcements/manage');

  await pressButton(page, /side door/);
  await captureScreen(page, 'announcements/manage-detail');

  await pressButton(page, 'Delete');
  await captureScreen(page, 'announcements/manage-delete');

  await pressButton(page, 'Delete announcement');
  await getVisibleText(page, 'New announcement').waitFor();
  await cancelSubscription(admin);
  await page.getByRole('button', { name: 'Subscribe' }).waitFor();
  await captureScreen(page, 'announcements/manage-read-only');
});
