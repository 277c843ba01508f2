import { expect, type Page } from '@playwright/test';
import { openTab } from '../support/actions';
import { API_URL } from '../support/addresses';
import { createDemoCenter } from '../support/api';
import { test } from '../support/fixtures';
import { unlockApp } from '../support/sign-in';
import {
  checkOutStudent,
  getStudentRow,
  listVisits,
  tapStudent,
} from './desk-actions';

/** Restarts the app of an offline page. The preview must download its bundle, but reaches no API. */
async function restartOffline(page: Page) {
  await page.route(`${API_URL}/**`, route => route.abort());
  await page.context().setOffline(false);
  await page.reload();
  await page.context().setOffline(true);
  await page.unrouteAll();
}

test('events queued before an offline restart arrive once, with their real times', async ({
  openDevice,
}) => {
  const center = await createDemoCenter();
  const startTimeMs = Date.now();
  const desk = await openDevice(center.accounts['Tomas Rivera']);
  const deliveredEvents: { type: string; at: string }[] = [];
  desk.on('requestfinished', request => {
    if (request.url() === `${API_URL}/attendance/events`) {
      deliveredEvents.push(...request.postDataJSON().events);
    }
  });
  const banner = desk.getByRole('status').filter({ hasText: /synced|queued/ });
  await openTab(desk, 'Desk');
  await expect(banner).toContainText('All synced');

  await desk.context().setOffline(true);
  await tapStudent(desk, 'Amara Diallo');
  await checkOutStudent(desk, 'Amara Diallo', 'Great reading');
  await tapStudent(desk, 'Eli Brandt');
  const restartTimeMs = Date.now();
  await restartOffline(desk);
  await unlockApp(desk);
  await openTab(desk, 'Desk');
  await expect(getStudentRow(desk, 'Amara Diallo')).toContainText(
    /Ready at .* pending/,
  );
  await desk.context().setOffline(false);
  await expect(banner).toContainText('All synced');

  const visits = [
    ...(await listVisits(center, 'Amara Diallo')),
    ...(await listVisits(center, 'Eli Brandt')),
  ];
  expect(deliveredEvents.map(event => event.type)).toEqual([
    'check_in',
    'check_out',
    'check_in',
  ]);
  expect(visits).toMatchObject([
    { status: 'ready', note: 'Great reading' },
    { status: 'checked_in' },
  ]);
  for (const recordedAt of [
    visits[0].checkInAt,
    visits[0].checkOutAt,
    visits[1].checkInAt,
  ]) {
    expect(Date.parse(recordedAt)).toBeGreaterThan(startTimeMs);
    expect(Date.parse(recordedAt)).toBeLessThanOrEqual(restartTimeMs);
  }
});
