import { expect } from '@playwright/test';
import { listVisits, tapStudent } from '../desk/desk-actions';
import { openTab } from '../support/actions';
import { createDemoCenter } from '../support/api';
import { test } from '../support/fixtures';

test('two offline check-ins are queued, and sync on reconnect', async ({
  openDevice,
}) => {
  const center = await createDemoCenter();
  const desk = await openDevice(center.accounts['Tomas Rivera']);
  await openTab(desk, 'Desk');
  const banner = desk.getByRole('status').filter({ hasText: /synced|queued/ });
  await expect(banner).toContainText('All synced');

  await desk.context().setOffline(true);
  await tapStudent(desk, 'Amara Diallo');
  await tapStudent(desk, 'Jun Watanabe');
  await expect(banner).toContainText('Offline · 2 queued');

  await desk.context().setOffline(false);
  await expect(banner).toContainText('All synced');
  for (const studentName of ['Amara Diallo', 'Jun Watanabe']) {
    expect(await listVisits(center, studentName)).toMatchObject([
      { status: 'checked_in' },
    ]);
  }
});
