import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { openTab, pressButton } from '../support/actions';
import { callApi, type DemoAccount, type DemoCenter } from '../support/api';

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
  await page.getByLabel('Write a reply').waitFor();
}

export async function startThread(page: Page, guardianName: string) {
  await openTab(page, 'Inbox');
  await pressButton(page, 'New message');
  await page.getByLabel('Search parents or students').fill(guardianName);
  await pressButton(page, new RegExp(guardianName));
  await page.getByLabel('Write a reply').waitFor();
}

export async function sendMessage(page: Page, body: string) {
  await page.getByRole('textbox').fill(body);
  await pressButton(page, 'Send');
}
