import { expect } from '@playwright/test';
import { getVisibleText, pressButton } from '../support/actions';
import { createDemoCenter } from '../support/api';
import { test } from '../support/fixtures';
import { enterPin, enterSentCode, submitIdentifier } from '../support/sign-in';
import { addVirtualAuthenticator } from './settings-actions';

test('a passkey added in Settings unlocks the app', async ({ openDevice }) => {
  const { admin } = await createDemoCenter('admin_only');
  const page = await openDevice(admin);
  await addVirtualAuthenticator(page);
  await pressButton(page, 'Settings');
  await pressButton(page, 'Passkeys and devices');
  await pressButton(page, 'Add a passkey');
  await enterPin(page);
  await getVisibleText(page, 'Added: Today').waitFor();
  await page.reload();

  await pressButton(page, 'Unlock with a passkey');

  await expect(page.getByRole('tablist')).toBeVisible();
});

test('Face ID accepted after the first PIN unlocks the app', async ({
  openDevice,
}) => {
  const { admin } = await createDemoCenter('admin_only');
  const page = await openDevice();
  page.on('dialog', dialog => dialog.accept());
  await page.goto('/?banners=off&biometrics=faceId');
  await submitIdentifier(page, admin.identifier);
  await enterSentCode(page, admin.identifier);
  await enterPin(page);
  await pressButton(page, 'Not now');
  await pressButton(page, 'Use Face ID');
  await page.getByRole('tablist').waitFor();

  await page.reload();

  await expect(page.getByRole('tablist')).toBeVisible();
});
