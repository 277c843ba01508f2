import { expect } from '@playwright/test';
import { createGuardianInvite } from '../auth/invites';
import { pressButton } from '../support/actions';
import { test } from '../support/fixtures';
import { enterPin, enterSentCode, submitIdentifier } from '../support/sign-in';

test('an invited parent is refused a weak PIN, sets a good one and lands on Kids', async ({
  openDevice,
}) => {
  const { phone } = await createGuardianInvite();
  const page = await openDevice();
  await submitIdentifier(page, phone);
  await enterSentCode(page, phone);

  await enterPin(page, '111111');
  await expect(page.getByRole('alert')).toHaveText(
    'Your PIN can’t be one digit repeated.',
  );
  await enterPin(page, '482913');
  await enterPin(page, '482913');
  await pressButton(page, 'Not now');

  await expect(
    page.getByRole('tab', { name: 'Kids', selected: true }),
  ).toBeVisible();
});
