import { expect } from '@playwright/test';
import { getVisibleText } from '../support/actions';
import { callApi } from '../support/api';
import { test } from '../support/fixtures';
import { createGuardianInvite } from './invites';

test('the link in an invite opens phone sign-in', async ({ page }) => {
  const { admin, guardianId } = await createGuardianInvite();
  const { text } = await callApi(`GET /guardians/${guardianId}/invite-text`, {
    account: admin,
  });

  await page.goto(text.match(/http\S+/)[0]);

  await expect(getVisibleText(page, 'What’s your number?')).toBeVisible();
});
