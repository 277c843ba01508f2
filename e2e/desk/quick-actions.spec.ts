import { expect } from '@playwright/test';
import { buildEvent, syncEvents } from '../kids/attendance-events';
import { pressButton } from '../support/actions';
import { createDemoCenter } from '../support/api';
import { test } from '../support/fixtures';
import { getStudentRow, listVisits } from './desk-actions';

test('a handover from Today records the collector and the note', async ({
  openDevice,
}) => {
  const center = await createDemoCenter();
  await syncEvents(center, [
    buildEvent(center.studentIds['Maya Okafor'], 'check_in', 30),
  ]);
  const desk = await openDevice(center.accounts['Tomas Rivera']);

  await getStudentRow(desk, 'Maya Okafor').click();
  await pressButton(desk, 'Check out');
  await desk.getByRole('textbox').fill('Great reading');
  await pressButton(desk, 'Parent is here: hand over now');
  await pressButton(desk, 'Got it');
  await desk.getByRole('radio', { name: 'Ruth Okafor' }).click();
  await pressButton(desk, 'Confirm pickup');

  await expect
    .poll(() => listVisits(center, 'Maya Okafor'))
    .toMatchObject([
      {
        status: 'picked_up',
        collectorName: 'Ruth Okafor',
        note: 'Great reading',
      },
    ]);
});

test('a check-out from another desk can be undone', async ({ openDevice }) => {
  const center = await createDemoCenter();
  const studentId = center.studentIds['Amara Diallo'];
  await syncEvents(center, [
    buildEvent(studentId, 'check_in', 30),
    buildEvent(studentId, 'check_out', 2),
  ]);
  const desk = await openDevice(center.accounts['Tomas Rivera']);

  await getStudentRow(desk, 'Amara Diallo').click();
  await pressButton(desk, 'Undo check-out');

  await expect
    .poll(() => listVisits(center, 'Amara Diallo'))
    .toMatchObject([{ status: 'checked_in' }]);
});
