import { expect } from '@playwright/test';
import { getVisibleText } from '../support/actions';
import { createDemoCenter, listSentMessages } from '../support/api';
import { test } from '../support/fixtures';
import { buildEvent, syncEvents } from './attendance-events';

const DAY_MINUTES = 24 * 60;

test('Child Detail shows a late-synced visit without a refresh', async ({
  openDevice,
}) => {
  const center = await createDemoCenter();
  const page = await openDevice(center.accounts['Karin Lindqvist']);
  await page.getByRole('button', { name: /Theo/ }).click();
  await expect(getVisibleText(page, 'No past visits yet')).toBeVisible();

  await syncEvents(center, [
    buildEvent(center.studentIds['Theo Lindqvist'], 'check_out', DAY_MINUTES, {
      note: 'Started fractions',
    }),
  ]);

  await expect(getVisibleText(page, 'Started fractions')).toBeVisible();
});

test('a parent whose app is closed gets the pickup alert by SMS', async () => {
  const center = await createDemoCenter();
  const phone = center.accounts['Karin Lindqvist'].identifier;

  await syncEvents(center, [
    buildEvent(center.studentIds['Theo Lindqvist'], 'check_out'),
  ]);

  await expect
    .poll(() => listSentMessages(phone), { timeout: 20_000 })
    .toMatchObject([
      {
        channel: 'sms',
        body: expect.stringContaining('Theo Lindqvist is ready for pickup'),
      },
    ]);
});
