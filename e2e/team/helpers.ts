import type { Page } from '@playwright/test';
import moment from 'moment-timezone';
import { openTab, pressButton } from '../support/actions';
import { callApi, type DemoAccount, type DemoCenter } from '../support/api';

/** Creates a shift from 9:00 to 12:00, dayOffset days from today. */
export function createShift(
  center: DemoCenter,
  account: DemoAccount | null,
  dayOffset = 1,
) {
  const start = moment
    .tz(center.timezone)
    .add(dayOffset, 'days')
    .hour(9)
    .startOf('hour');
  const end = start.clone().hour(12);
  return callApi('POST /shifts', {
    account: center.admin,
    body: { staffId: account?.id ?? null, start, end },
  });
}

export async function openTeamItem(page: Page, name: string | RegExp) {
  await openTab(page, 'Team');
  await pressButton(page, name);
}

/** Picks the 15th of next month in the date field named fieldName. */
export async function pickDateNextMonth(page: Page, fieldName: RegExp) {
  await pressButton(page, fieldName);
  await pressButton(page, 'Next month');
  await page.getByRole('radio', { name: / 15$/ }).click();
}

export async function choosePhoto(page: Page, buffer: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose photo');
  await (
    await fileChooser
  ).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
}
