import { expect } from '@playwright/test';
import {
  fillField,
  getGuardianCard,
  openStudents,
} from '../roster/roster-actions';
import { pressButton } from '../support/actions';
import { createDemoCenter } from '../support/api';
import { test } from '../support/fixtures';

test('inviting the guardian of a first student shows Pending on their row', async ({
  openDevice,
}) => {
  const center = await createDemoCenter('admin_only');
  const page = await openDevice(center.admin);
  await openStudents(page);

  await pressButton(page, 'Add student');
  await fillField(page, 'Student’s name', 'Isla McKay');
  await fillField(page, 'Parent’s name', 'Fiona McKay');
  await fillField(page, 'Mobile number', center.unusedPhones[0]);
  await pressButton(page, 'Add student');
  await pressButton(page, 'Invite Fiona McKay');

  await expect(getGuardianCard(page, 'Fiona McKay')).toContainText('Pending');
});
