import { expect } from '@playwright/test';
import { callApi, createDemoCenter } from '../support/api';
import { test } from '../support/fixtures';

test('a role change takes the Desk tab from an open app', async ({
  openDevice,
}) => {
  const { admin, accounts } = await createDemoCenter();
  const deskMember = accounts['Tomas Rivera'];
  const page = await openDevice(deskMember);
  const deskTab = page.getByRole('tab', { name: 'Desk' });
  await deskTab.click();

  await callApi(`PATCH /staff-members/${deskMember.id}`, {
    account: admin,
    body: { role: 'tutor' },
  });

  await expect(deskTab).toBeHidden();
  await expect(page.getByRole('tab')).toHaveCount(3);
});
