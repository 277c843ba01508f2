import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { getVisibleText, openTab, pressButton } from '../support/actions';
import { API_URL } from '../support/addresses';
import { callApi, type DemoAccount, type DemoCenter } from '../support/api';

const COMPOSER_LABEL = /^Write a (reply|message)$/;

export function postMessage(account: DemoAccount, body: string, fields = {}) {
  return callApi('POST /messages', {
    account,
    body: { clientMessageId: randomUUID(), body, ...fields },
  });
}

export async function getGuardianEmail(demo: DemoCenter, name: string) {
  const { items } = await callApi('GET /students', { account: demo.admin });
  return items
    .flatMap(student => student.guardians)
    .find(guardian => guardian.name === name).email;
}

export async function openThread(page: Page, guardianName: string) {
  await openTab(page, 'Inbox');
  await pressButton(page, new RegExp(guardianName));
  await page.getByLabel(COMPOSER_LABEL).waitFor();
}

export async function startThread(page: Page, guardianName: string) {
  await openTab(page, 'Inbox');
  await pressButton(page, 'New message');
  await page.getByLabel('Search parents or students').fill(guardianName);
  await pressButton(page, new RegExp(guardianName));
  await page.getByLabel(COMPOSER_LABEL).waitFor();
}

export async function sendMessage(page: Page, body: string) {
  await page.getByRole('textbox').fill(body);
  await pressButton(page, 'Send');
}

/** Leaves body unsent in the open thread, with the socket still connected. */
export async function sendFailingMessage(page: Page, body: string) {
  await page.route(`${API_URL}/messages`, route => route.abort());
  await sendMessage(page, body);
  await getVisibleText(page, 'Retry').waitFor();
  await page.unroute(`${API_URL}/messages`);
}

/** Leaves body unsent in a parent's thread. */
export async function createUnsentMessage(page: Page, body: string) {
  await openTab(page, 'Messages');
  await sendFailingMessage(page, body);
}

/** Replaces the id in each thread request with an unknown one, so that the server returns 404. */
export async function simulatePurgedThreads(page: Page) {
  await page.route(`${API_URL}/threads/*`, route =>
    route.continue({ url: `${API_URL}/threads/${randomUUID()}` }),
  );
}
