import { expect } from '@playwright/test';
import { checkOutStudent } from '../desk/desk-actions';
import { buildEvent, syncEvents } from '../kids/attendance-events';
import { openTab } from '../support/actions';
import { createDemoCenter } from '../support/api';
import { test } from '../support/fixtures';

test('a check-out shows the parent Ready for pickup with the note', async ({
  openDevice,
}) => {
  const center = await createDemoCenter();
  await syncEvents(center, [
    buildEvent(center.studentIds['Amara Diallo'], 'check_in', 30),
  ]);
  const parent = await openDevice(center.accounts['Awa Diallo']);
  const desk = await openDevice(center.accounts['Tomas Rivera']);
  await openTab(desk, 'Desk');

  await checkOutStudent(desk, 'Amara Diallo', 'Great reading');

  const card = parent.getByRole('group', { name: 'Amara Diallo' });
  await expect(card).toContainText('Ready for pickup');
  await expect(card).toContainText('Great reading');
});
