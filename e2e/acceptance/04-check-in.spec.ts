import { expect } from '@playwright/test';
import { getStudentRow } from '../desk/desk-actions';
import { openTab } from '../support/actions';
import { createDemoCenter } from '../support/api';
import { test } from '../support/fixtures';

const NOTIFICATION_TIMEOUT_MS = 10_000;

test('a tap at the desk checks the student in and notifies the parent', async ({
  openDevice,
}) => {
  const center = await createDemoCenter();
  const parent = await openDevice(center.accounts['Awa Diallo'], {
    banners: 'push',
  });
  const desk = await openDevice(center.accounts['Tomas Rivera']);
  await openTab(desk, 'Desk');

  await getStudentRow(desk, 'Amara Diallo').click();

  await expect(parent.getByTestId('dev-banner')).toContainText(
    /Amara.* is checked in/,
    {
      timeout: NOTIFICATION_TIMEOUT_MS,
    },
  );
  await expect(
    parent.getByRole('group', { name: 'Amara Diallo' }),
  ).toContainText('Checked in at');
  await expect(getStudentRow(desk, 'Amara Diallo')).toContainText('In at');
});
