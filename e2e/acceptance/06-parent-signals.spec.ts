import { expect } from '@playwright/test';
import { getStudentRow } from '../desk/desk-actions';
import { buildEvent, syncEvents } from '../kids/attendance-events';
import { pressButton } from '../support/actions';
import { createDemoCenter } from '../support/api';
import { test } from '../support/fixtures';

test('the Today board shows a parent as late, then as arriving', async ({
  openDevice,
}) => {
  const center = await createDemoCenter();
  const studentId = center.studentIds['Amara Diallo'];
  await syncEvents(center, [
    buildEvent(studentId, 'check_in', 30),
    buildEvent(studentId, 'check_out', 2),
  ]);
  const desk = await openDevice(center.accounts['Tomas Rivera']);
  const parent = await openDevice(center.accounts['Awa Diallo']);
  const row = getStudentRow(desk, 'Amara Diallo');

  await pressButton(parent, 'Running late');
  await expect(row).toContainText('Parent late');

  await pressButton(parent, 'Here now');
  await expect(row).toContainText('Parent arriving');
  await expect(row).not.toContainText('Parent late');
});
