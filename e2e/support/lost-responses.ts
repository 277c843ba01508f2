import type { Page } from '@playwright/test';
import { API_URL } from './addresses';

/** Lets the next POST to path reach the server, and fails it in the browser. */
export async function dropNextResponse(page: Page, path: string) {
  let hasDropped = false;
  await page.route(`${API_URL}${path}`, async route => {
    if (hasDropped || route.request().method() !== 'POST') {
      await route.continue();
      return;
    }
    hasDropped = true;
    const response = await route.fetch();
    if (!response.ok()) {
      throw new Error(`POST ${path} returned ${response.status()}`);
    }
    await route.abort('connectionreset');
  });
}
