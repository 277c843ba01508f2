import { expect, type Page } from '@playwright/test';
import { pressButton } from './actions';
import { DEMO_PIN, callApi, fetchSentCode, type DemoAccount } from './api';

/** Opens url on a device that already holds account's token, which shows the lock screen. */
async function openLocked(page: Page, url: string, account: DemoAccount) {
  await page.addInitScript(token => {
    if (sessionStorage.getItem('e2e:isTokenInstalled') === null) {
      sessionStorage.setItem('e2e:isTokenInstalled', 'true');
      sessionStorage.setItem('credentials:token', token);
      sessionStorage.setItem('storage:auth.hasToken', 'true');
    }
  }, account.token);
  await page.goto(url);
}

/** Opens url as account, unlocks it, and waits for the home screen. */
export async function openSignedIn(
  page: Page,
  url: string,
  account: DemoAccount,
) {
  await openLocked(page, url, account);
  await unlockApp(page);
}

/** Passes the lock screen, which also follows every page.reload(). */
export async function unlockApp(page: Page) {
  await enterPin(page);
  await page.getByRole('tablist').waitFor();
}

export async function enterPin(page: Page, pin = DEMO_PIN) {
  await page.getByRole('img', { name: '0 of 6 digits entered' }).waitFor();
  for (const digit of pin) {
    await pressButton(page, digit);
  }
}

/** Goes from Welcome through the phone or email step. */
export async function submitIdentifier(page: Page, identifier: string) {
  const isEmail = identifier.includes('@');
  await pressButton(page, isEmail ? 'I work at a center' : 'I’m a parent');
  await page.getByRole('textbox').fill(identifier);
  await pressButton(page, isEmail ? 'Email me a code' : 'Text me a code');
}

/** Types the code that the fake gateway last sent to identifier. */
export async function enterSentCode(page: Page, identifier: string) {
  const codeInput = page.getByRole('textbox', { name: '6-digit code' });
  await expect(codeInput).toBeAttached();
  await codeInput.fill(await fetchSentCode(identifier));
}

/** Sets pin from a new auth session of phone, which ends the user's other auth sessions. */
export async function resetPinOnOtherDevice(phone: string, pin: string) {
  await callApi('POST /auth/code', { body: { phone } });
  const verification = await callApi('POST /auth/verify', {
    body: { phone, code: await fetchSentCode(phone) },
  });
  await callApi('POST /auth/pin', { account: verification, body: { pin } });
}
