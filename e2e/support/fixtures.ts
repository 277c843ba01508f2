import {
  test as base,
  expect,
  type BrowserContext,
  type Page,
} from '@playwright/test';
import type { DemoAccount } from './api';
import { openSignedIn } from './sign-in';

// Chromium logs every refused request, and react-native-web objects to props that phones need.
const EXPECTED_CONSOLE_MESSAGE =
  /Failed to load resource|WebSocket connection|Reduced motion setting|props\.pointerEvents is deprecated|`useNativeDriver` is not supported|TouchableWithoutFeedback is deprecated|Blocked aria-hidden/;

interface DeviceOptions {
  /** Which development banners the preview draws. */
  banners?: 'off' | 'push' | 'all';
}

interface Fixtures {
  /** Opens the app in a browser context of its own, signed in as account if one is given. */
  openDevice: (account?: DemoAccount, options?: DeviceOptions) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  openDevice: async ({ browser }, provideFixture) => {
    const contexts: BrowserContext[] = [];
    const consoleProblems: string[] = [];

    await provideFixture(async (account, { banners = 'off' } = {}) => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error =>
        consoleProblems.push(error.stack ?? error.message),
      );
      page.on('console', message => {
        const isProblem = ['warning', 'error'].includes(message.type());
        if (isProblem && !EXPECTED_CONSOLE_MESSAGE.test(message.text())) {
          consoleProblems.push(message.text());
        }
      });
      const url = `/?banners=${banners}`;
      await (account ? openSignedIn(page, url, account) : page.goto(url));
      return page;
    });

    await Promise.all(contexts.map(context => context.close()));
    expect(consoleProblems).toEqual([]);
  },
});
