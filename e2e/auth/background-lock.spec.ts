import { expect, type Page } from '@playwright/test';
import { pressButton } from '../support/actions';
import { createDemoCenter } from '../support/api';
import { test } from '../support/fixtures';
import { enterPin } from '../support/sign-in';

const LOCK_DELAY_MS = 5 * 60 * 1000;

function setVisibility(page: Page, visibilityState: 'hidden' | 'visible') {
  return page.evaluate(value => {
    Object.defineProperty(document, 'visibilityState', {
      value,
      configurable: true,
    });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

test('the lock screen shows its whole keypad without scrolling', async ({
  openDevice,
}) => {
  const page = await openDevice((await createDemoCenter('admin_only')).admin);

  await page.reload();

  await expect(
    page.getByRole('button', { name: '0', exact: true }),
  ).toBeInViewport({ ratio: 1 });
});

test('the background lock hides an open sheet until the PIN is entered', async ({
  openDevice,
}) => {
  const page = await openDevice(
    (await createDemoCenter()).accounts['Dana Okafor'],
  );
  await pressButton(page, 'Settings');
  await pressButton(page, 'Sign out');
  const sheetTitle = page.getByText('Sign out of Deskbell?');
  await sheetTitle.waitFor();

  await setVisibility(page, 'hidden');
  await page.clock.setFixedTime(Date.now() + LOCK_DELAY_MS);
  await setVisibility(page, 'visible');

  await expect(sheetTitle).toBeHidden();
  await enterPin(page);
  await expect(sheetTitle).toBeVisible();
});
