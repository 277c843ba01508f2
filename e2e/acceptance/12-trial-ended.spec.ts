import { expect } from '@playwright/test';
import { endTrial, getStudentRow } from '../desk/desk-actions';
import { buildEvent, syncEvents } from '../kids/attendance-events';
import { getVisibleText, openTab } from '../support/actions';
import { createDemoCenter } from '../support/api';
import { test } from '../support/fixtures';

const WEEK_MINUTES = 7 * 24 * 60;

test('after the trial, Desk is disabled and the parent still sees history', async ({
  openDevice,
}) => {
  const center = await createDemoCenter();
  const studentId = center.studentIds['Amara Diallo'];
  await syncEvents(center, [
    buildEvent(studentId, 'check_in', WEEK_MINUTES + 60),
    buildEvent(studentId, 'pick_up', WEEK_MINUTES, { note: 'Great reading' }),
  ]);
  await endTrial(center);

  const desk = await openDevice(center.admin);
  await openTab(desk, 'Desk');
  await expect(getStudentRow(desk, 'Amara Diallo')).toBeDisabled();
  await expect(desk.getByRole('button', { name: 'Subscribe' })).toBeVisible();

  const parent = await openDevice(center.accounts['Awa Diallo']);
  await parent.getByRole('button', { name: /^Amara/ }).click();
  await expect(getVisibleText(parent, 'Great reading')).toBeVisible();
});
