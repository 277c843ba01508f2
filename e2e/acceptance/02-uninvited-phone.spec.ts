import { expect } from '@playwright/test';
import { createDemoCenter, listSentMessages } from '../support/api';
import { test } from '../support/fixtures';
import { submitIdentifier } from '../support/sign-in';

test('an uninvited phone is told to ask its center and gets no code', async ({
  openDevice,
}) => {
  const [phone] = (await createDemoCenter('admin_only')).unusedPhones;
  const page = await openDevice();

  await submitIdentifier(page, phone);

  await expect(
    page.getByRole('heading', { name: 'Ask your center to invite you' }),
  ).toBeVisible();
  expect(await listSentMessages(phone)).toEqual([]);
});
