import { getVisibleText, pressButton } from '../support/actions';
import { createDemoCenter } from '../support/api';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import { enterPin, enterSentCode, openSignedIn } from '../support/sign-in';
import { addVirtualAuthenticator, signInOnDevice } from './settings-actions';

const FACE_ID_URL = '/?banners=off&biometrics=faceId';

test('parent settings and contact email', async ({ openDevice }) => {
  const { accounts, centerId } = await createDemoCenter();
  const email = `dana.${centerId.slice(0, 4)}@example.com`;
  const page = await openDevice();
  await openSignedIn(page, FACE_ID_URL, accounts['Dana Okafor']);
  await pressButton(page, 'Settings');
  await page.getByRole('switch', { name: 'Announcements' }).click();
  await captureScreen(page, 'settings/parent');
  await pressButton(page, /^Email/);
  await page.getByRole('textbox').fill('dana@');
  await pressButton(page, 'Email me a code');
  await captureScreen(page, 'settings/email-invalid');
  await page.getByRole('textbox').fill(email);
  await pressButton(page, 'Email me a code');
  await getVisibleText(page, 'Check your email').waitFor();
  await captureScreen(page, 'settings/email-code');
  await enterSentCode(page, email);
  await page.getByRole('button', { name: email }).waitFor();
  await getVisibleText(page, 'Delete account').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings/parent-end');
});

test('staff settings and its states', async ({ openDevice }) => {
  const { admin } = await createDemoCenter('admin_only');
  const page = await openDevice(admin);
  await page.route('**/account/settings', route => route.abort());
  await pressButton(page, 'Settings');
  await getVisibleText(page, 'We can’t connect').waitFor();
  await captureScreen(page, 'settings/error');
  await page.unrouteAll();
  await openSignedIn(page, '/?banners=off&push=denied', admin);
  await pressButton(page, 'Settings');
  await page.getByRole('switch', { name: 'Messages' }).waitFor();
  await captureScreen(page, 'settings/staff');
  await page.route('**/account/unlock-methods', () => {});
  await page.route('**/account/devices', () => {});
  await pressButton(page, 'Passkeys and devices');
  await captureScreen(page, 'settings/devices-loading');
  await pressButton(page, 'Back');
  await page.context().setOffline(true);
  await getVisibleText(page, 'You’re offline.').waitFor();
  await captureScreen(page, 'settings/offline');
});

test('PIN, language and deletion', async ({ openDevice }) => {
  const { admin } = await createDemoCenter('admin_only');
  const page = await openDevice(admin);
  await pressButton(page, 'Settings');
  await pressButton(page, 'Language and appearance');
  await captureScreen(page, 'settings/language');
  await pressButton(page, 'Back');
  await pressButton(page, 'Change PIN');
  await enterPin(page, '905172');
  await getVisibleText(page, '4 tries left').waitFor();
  await captureScreen(page, 'settings/pin-wrong');
  await enterPin(page);
  await getVisibleText(page, 'Choose a new PIN').waitFor();
  await captureScreen(page, 'settings/pin-new');
  await pressButton(page, 'Back');
  await pressButton(page, 'Delete account');
  await captureScreen(page, 'settings/deletion');
  await pressButton(page, 'Delete my account');
  await enterPin(page);
  await getVisibleText(page, 'needs an admin').waitFor();
  await captureScreen(page, 'settings/deletion-refused');
});

test('deleted account', async ({ openDevice }) => {
  const { accounts } = await createDemoCenter('full');
  const page = await openDevice(accounts['Dana Okafor']);
  await pressButton(page, 'Settings');
  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete my account');
  await enterPin(page);
  await page.getByRole('heading', { name: /deleted/ }).waitFor();
  await captureScreen(page, 'settings/deleted');
});

test('passkeys, devices and their unlock keys', async ({ openDevice }) => {
  const { accounts } = await createDemoCenter();
  const guardian = accounts['Dana Okafor'];
  await signInOnDevice(guardian, 'Google Pixel 9 Pro');
  const page = await openDevice();
  await openSignedIn(
    page,
    FACE_ID_URL,
    await signInOnDevice(guardian, 'iPhone'),
  );
  await addVirtualAuthenticator(page);
  await pressButton(page, 'Settings');
  await page.getByRole('switch', { name: 'Unlock with Face ID' }).click();
  await captureScreen(page, 'settings/current-pin');
  page.once('dialog', dialog => dialog.accept());
  await enterPin(page);
  await getVisibleText(page, 'You can now unlock with Face ID').click();
  await pressButton(page, 'Passkeys and devices');
  await getVisibleText(page, 'This device').waitFor();
  await captureScreen(page, 'settings/passkeys-empty');
  await pressButton(page, 'Add a passkey');
  await enterPin(page);
  await getVisibleText(page, 'Passkey added').click();
  await captureScreen(page, 'settings/passkeys');
  await pressButton(page, 'Sign out Google Pixel 9 Pro');
  await captureScreen(page, 'settings/device-sign-out');
  await page.reload();
  await page.getByRole('button', { name: 'Unlock with Face ID' }).waitFor();
  await captureScreen(page, 'settings/unlock-keys');
  await page.evaluate(() => sessionStorage.removeItem('biometrics:privateKey'));
  await pressButton(page, 'Unlock with Face ID');
  await getVisibleText(page, 'setup changed').waitFor();
  await captureScreen(page, 'settings/unlock-key-invalidated');
});
