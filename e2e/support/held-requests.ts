import type { Page } from '@playwright/test';
import { API_URL } from './addresses';

/** Leaves requests to pathGlob unanswered. The returned function fails them and all later ones. */
export async function holdRequests(page: Page, pathGlob: string) {
  let failRequests = () => {};
  const failure = new Promise<void>(resolve => {
    failRequests = resolve;
  });
  await page.route(`${API_URL}${pathGlob}`, async route => {
    await failure;
    await route.fulfill({
      status: 503,
      json: { code: 'service_unavailable', details: {} },
    });
  });
  return failRequests;
}
