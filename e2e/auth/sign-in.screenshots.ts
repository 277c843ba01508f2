import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { getVisibleText, pressButton } from '../support/actions';
import { callApi, createDemoCenter } from '../support/api';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import { enterPin, enterSentCode, submitIdentifier } from '../support/sign-in';
import { createGuardianInvite } from './invites';

const WRONG_PIN = '905172';
const LONG_CENTER_NAME = 'Northwood Heights Math and Reading Studio';

async function captureAfterText(page: Page, text: string, name: string) {
  await getVisibleText(page, text).first().waitFor();
  await captureScreen(page, `auth/${name}`);
}

test('welcome and phone', async ({ openDevice }) => {
  const { phone } = await createGuardianInvite();
  await callApi('PUT /dev/delivery-failure', {
    body: { recipient: phone, failure: 'permanent' },
  });
  const page = await openDevice();
  await captureAfterText(page, 'Know the moment', 'welcome');
  await pressButton(page, 'I’m a parent');
  await page.getByRole('textbox').pressSequentially('4155550177');
  await captureScreen(page, 'auth/phone');
  await pressButton(page, 'Text me a code');
  await captureAfterText(page, 'Ask your center', 'no-invite');
  await pressButton(page, 'Try another number');
  await page.getByRole('textbox').fill('41555');
  await pressButton(page, 'Text me a code');
  await captureAfterText(page, 'doesn’t look right', 'phone-invalid');
  await page.getByRole('textbox').fill(phone);
  await pressButton(page, 'Text me a code');
  await captureAfterText(page, 'We couldn’t text you', 'code-undeliverable');
});

test('code and first PIN', async ({ openDevice }) => {
  const { phone } = await createGuardianInvite();
  const page = await openDevice();
  await submitIdentifier(page, phone);
  await page.getByLabel('6-digit code').fill('7305');
  await captureScreen(page, 'auth/code');
  await page.getByLabel('6-digit code').fill('000000');
  await captureAfterText(page, '4 tries left', 'code-wrong');
  await page.route('**/auth/verify', route => route.abort(), { times: 1 });
  await enterSentCode(page, phone);
  await captureAfterText(page, 'can’t reach Deskbell', 'code-unreachable');
  await pressButton(page, 'Try again');
  await enterPin(page, '111111');
  await captureAfterText(page, 'one digit repeated', 'pin-weak');
  await enterPin(page);
  await captureAfterText(page, 'Type it once more', 'pin-confirm');
  await enterPin(page, WRONG_PIN);
  await captureAfterText(page, 'didn’t match', 'pin-mismatch');
});

test('code with no tries left', async ({ openDevice }) => {
  const { phone } = await createGuardianInvite();
  const page = await openDevice();
  await submitIdentifier(page, phone);
  const codeInput = page.getByLabel('6-digit code');
  for (const triesLeft of ['4 tries', '3 tries', '2 tries', '1 try']) {
    await codeInput.fill('000000');
    await getVisibleText(page, `${triesLeft} left`).waitFor();
  }
  await codeInput.fill('000000');
  await captureAfterText(page, 'Too many wrong tries', 'code-no-tries-left');
  await enterSentCode(page, phone);
  await captureAfterText(page, 'has expired', 'code-expired');
});

test('second phone', async ({ openDevice }) => {
  const { identifier } = (await createDemoCenter()).accounts['Dana Okafor'];
  const page = await openDevice();
  await submitIdentifier(page, identifier);
  await enterSentCode(page, identifier);
  await captureAfterText(page, 'Enter your PIN', 'pin-enter');
});

test('unlock and lockout', async ({ openDevice }) => {
  const page = await openDevice(
    (await createDemoCenter()).accounts['Dana Okafor'],
  );
  await page.reload();
  await enterPin(page, WRONG_PIN);
  await getVisibleText(page, '4 tries left').waitFor();
  await enterPin(page, '48');
  await captureScreen(page, 'auth/unlock');
  await pressButton(page, 'Forgot PIN?');
  await captureAfterText(page, 'Forgot your PIN?', 'pin-forgotten');
  await pressButton(page, 'Back');
  for (let attemptCount = 1; attemptCount < 5; attemptCount += 1) {
    await enterPin(page, WRONG_PIN);
  }
  await captureAfterText(page, 'make sure it’s you', 'locked');
  await pressButton(page, 'Sign out');
  await captureAfterText(page, 'Sign out of Deskbell?', 'sign-out');
});

test('second center', async ({ openDevice }) => {
  const dana = (await createDemoCenter()).accounts['Dana Okafor'];
  const { admin, revokeInvite } = await createGuardianInvite(dana.identifier);
  await callApi('PUT /center', {
    account: admin,
    body: {
      name: LONG_CENTER_NAME,
      timezone: 'UTC',
      phone: null,
      smsEnabled: true,
    },
  });
  const page = await openDevice(dana);
  await captureAfterText(page, 'Invited you as a parent', 'invite-card');
  await pressButton(page, /Decline invite/);
  await captureAfterText(page, 'Decline this invite?', 'invite-decline');
  await pressButton(page, 'Later');
  await pressButton(page, /switch center/);
  await captureAfterText(page, 'Your centers', 'center-switcher');
  await pressButton(page, /Accept invite/);
  await captureAfterText(page, 'Get texts from', 'second-center-texts');
  await pressButton(page, 'Turn on texts');
  await captureAfterText(page, 'Isla', 'second-center');
  await revokeInvite();
  await captureAfterText(
    page,
    'Your other center',
    'invite-revoked-other-center',
  );
  await pressButton(page, 'Text me a new code');
  await enterSentCode(page, dana.identifier);
  await enterPin(page);
  await getVisibleText(page, /Maya/).first().waitFor();
});

test('revoked invite', async ({ openDevice }) => {
  const { admin, accounts } = await createDemoCenter();
  const dana = accounts['Dana Okafor'];
  const page = await openDevice(dana);
  await callApi(`DELETE /guardians/${dana.id}/invite`, { account: admin });
  await captureAfterText(page, 'Your center ended', 'invite-revoked');
});

test('new center', async ({ openDevice }) => {
  const email = `ana.${randomUUID().slice(0, 4)}@example.com`;
  const page = await openDevice();
  await submitIdentifier(page, email);
  await captureAfterText(page, 'We emailed', 'staff-code');
  await pressButton(page, 'Use a different email');
  await captureAfterText(page, 'What’s your email?', 'staff-email');
  await pressButton(page, 'Email me a code');
  await enterSentCode(page, email);
  await enterPin(page);
  await enterPin(page);
  await captureAfterText(page, 'Joining a team', 'no-center');
  await pressButton(page, 'Create a center');
  await page.getByLabel('Center name').fill('Alder Lane Tutoring');
  await pressButton(page, 'Start free trial');
  await captureAfterText(page, 'Enter your name', 'create-center');
  await pressButton(page, 'Back');
  await pressButton(page, 'Discard');
  await callApi('POST /staff-members', {
    account: (await createDemoCenter('admin_only')).admin,
    body: { name: 'Ana Ruiz', email, role: 'desk' },
  });
  await captureAfterText(page, 'You’re invited', 'no-center-invited');
  await pressButton(page, /Decline invite/);
  await pressButton(page, 'Yes, decline');
  await getVisibleText(page, 'Joining a team').waitFor();
  await pressButton(page, 'Delete account');
  await captureAfterText(page, 'deletes your account', 'no-center-deletion');
  await enterPin(page);
  await getVisibleText(page, 'Your account is deleted').waitFor();
});
