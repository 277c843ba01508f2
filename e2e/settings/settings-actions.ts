import type { Page } from '@playwright/test';
import {
  callApi,
  DEMO_PIN,
  fetchSentCode,
  type DemoAccount,
} from '../support/api';

/** Gives page a platform authenticator that approves every request. */
export async function addVirtualAuthenticator(page: Page) {
  const session = await page.context().newCDPSession(page);
  await session.send('WebAuthn.enable');
  await session.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}

/** Returns guardian with the token of a new auth session named deviceName. */
export async function signInOnDevice(
  guardian: DemoAccount,
  deviceName: string,
): Promise<DemoAccount> {
  const phone = guardian.identifier;
  await callApi('POST /auth/code', { body: { phone } });
  const code = await fetchSentCode(phone);
  const { token } = await callApi('POST /auth/verify', {
    body: { phone, deviceName, code },
  });
  await callApi('POST /auth/pin/unlock', {
    account: { token },
    body: { pin: DEMO_PIN },
  });
  return { ...guardian, token };
}
