import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { pressButton } from '../support/actions';
import { API_URL } from '../support/addresses';
import { createDemoCenter } from '../support/api';
import { test } from '../support/fixtures';
import { enterPin, enterSentCode, submitIdentifier } from '../support/sign-in';

test('a new address creates a center and lands on Today', async ({
  openDevice,
}) => {
  const email = `${randomUUID()}@example.com`;
  const page = await openDevice();
  await submitIdentifier(page, email);
  await enterSentCode(page, email);
  await enterPin(page);
  await enterPin(page);

  await pressButton(page, 'Create a center');
  await page.getByLabel('Center name').fill('Alder Lane Tutoring');
  await page.getByLabel('Your name').fill('Ana Ruiz');
  await pressButton(page, 'Start free trial');
  await pressButton(page, 'Not now');

  await expect(
    page.getByRole('tab', { name: 'Today', selected: true }),
  ).toBeVisible();
});

test('a desk that restarts during an outage unlocks offline', async ({
  openDevice,
}) => {
  const page = await openDevice((await createDemoCenter('admin_only')).admin);
  await page.route(`${API_URL}/**`, route => route.abort());
  await page.reload();

  await enterPin(page);

  await expect(page.getByRole('tab', { name: 'Desk' })).toBeVisible();
});
