import type { Page } from '@playwright/test';
import type { DemoAccount } from './api';

/** Opens url on a device that already holds account's token, and waits for the home screen. */
export async function openSignedIn(
  page: Page,
  url: string,
  account: DemoAccount,
) {
  await page.addInitScript(token => {
    if (sessionStorage.length === 0) {
      sessionStorage.setItem('credentials:token', token);
    }
  }, account.token);
  await page.goto(url);
  await page.getByRole('tablist').waitFor();
}
