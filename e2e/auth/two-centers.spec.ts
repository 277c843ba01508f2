import { expect } from '@playwright/test';
import { getVisibleText, openTab, pressButton } from '../support/actions';
import { callApi, createDemoCenter } from '../support/api';
import { test } from '../support/fixtures';
import { createGuardianInvite } from './invites';

test('a parent who accepts a second invite gets that center’s live updates', async ({
  openDevice,
}) => {
  const dana = (await createDemoCenter()).accounts['Dana Okafor'];
  const page = await openDevice(dana);
  const { admin, guardianId } = await createGuardianInvite(dana.identifier);
  await pressButton(page, /Accept invite/);
  await pressButton(page, 'Not now');
  await getVisibleText(page, /Isla/).first().waitFor();
  await openTab(page, 'Messages');
  await page.getByRole('textbox').waitFor();

  await callApi('POST /messages', {
    account: admin,
    body: {
      clientMessageId: crypto.randomUUID(),
      guardianId,
      channel: 'app',
      body: 'Welcome aboard',
    },
  });

  await expect(getVisibleText(page, 'Welcome aboard')).toBeVisible();
});
