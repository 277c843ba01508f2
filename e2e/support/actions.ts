import type { Page } from '@playwright/test';

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

/** Presses the button named name, in the top sheet if one is open. A string must match whole. */
export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).last().click();
}

export async function openMoreItem(page: Page, name: string | RegExp) {
  await openTab(page, 'More');
  await pressButton(page, name);
}

/** Locates text on the current screen. Screens below it stay mounted but hidden. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}
