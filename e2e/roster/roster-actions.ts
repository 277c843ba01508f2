import type { Page } from '@playwright/test';
import { openMoreItem, pressButton } from '../support/actions';

export async function openStudents(page: Page) {
  await openMoreItem(page, /Students & Families/);
}

export async function openStudent(page: Page, name: string) {
  await openStudents(page);
  await page
    .getByRole('textbox', { name: 'Search by name or phone' })
    .fill(name);
  await pressButton(page, new RegExp(name));
  await page.getByRole('heading', { name }).waitFor();
}

export function getGuardianCard(page: Page, name: string) {
  return page.getByRole('group', { name });
}

export async function fillField(page: Page, name: string, text: string) {
  await page.getByRole('textbox', { name }).last().fill(text);
}
