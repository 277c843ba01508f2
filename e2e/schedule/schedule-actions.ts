import type { Page } from '@playwright/test';
import { openMoreItem, pressButton } from '../support/actions';
import { callApi, type DemoCenter } from '../support/api';

export async function openClosures(page: Page) {
  await openMoreItem(page, /^Center settings/);
  await pressButton(page, /^Closures/);
}

async function listSlots({ admin }: DemoCenter) {
  const { items } = await callApi('GET /slots', { account: admin });
  return items;
}

export async function deleteAllSlots(center: DemoCenter) {
  for (const slot of await listSlots(center)) {
    await callApi(`DELETE /slots/${slot.id}?unenrollStudents=true`, {
      account: center.admin,
    });
  }
}

/** Creates a Math slot with four seats on weekday, and enrolls the named students. */
export async function createSlot(
  { admin, studentIds }: DemoCenter,
  weekday: number,
  studentNames: string[],
) {
  const slot = await callApi('POST /slots', {
    account: admin,
    body: {
      weekday,
      startTime: '16:00',
      endTime: '17:00',
      capacity: 4,
      subject: 'Math',
    },
  });
  for (const name of studentNames) {
    await callApi(`PUT /students/${studentIds[name]}/enrollments/${slot.id}`, {
      account: admin,
      body: {},
    });
  }
  return slot;
}

export function getSwitchOptions(page: Page) {
  return page
    .getByRole('radiogroup', { name: 'Times with a free seat' })
    .getByRole('radio');
}

/** Opens the date field named label and picks the first day of next month. */
export async function pickNextMonthStart(page: Page, label: RegExp) {
  await pressButton(page, label);
  await pressButton(page, 'Next month');
  await page.getByRole('radio', { name: / 1$/ }).click();
}
