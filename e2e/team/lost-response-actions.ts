import type { Page } from '@playwright/test';
import { getVisibleText, pressButton } from '../support/actions';
import { dropNextResponse } from '../support/lost-responses';
import { openTeamItem } from './helpers';

export async function submitWithLostResponse(
  page: Page,
  path: string,
  buttonName: string,
) {
  await dropNextResponse(page, path);
  await pressButton(page, buttonName);
  await getVisibleText(page, /Check your connection and try again/).waitFor();
}

export async function postWithLostResponse(page: Page) {
  await openTeamItem(page, 'Team board');
  await pressButton(page, 'Write a post');
  await page.getByRole('textbox', { name: 'Message' }).fill('Fire drill at 4');
  await submitWithLostResponse(page, '/team-posts', 'Post');
}

export async function saveShiftWithLostResponse(page: Page, staffName: string) {
  await openTeamItem(page, /^Team schedule/);
  await pressButton(page, 'Add a shift');
  await pressButton(page, /^Staff member/);
  await page.getByRole('radio', { name: staffName }).last().click();
  await submitWithLostResponse(page, '/shifts', 'Save shift');
}
