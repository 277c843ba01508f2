import { expect } from '@playwright/test';
import { getVisibleText, openTab } from '../support/actions';
import { createDemoCenter } from '../support/api';
import { test } from '../support/fixtures';
import { tapStudent } from './desk-actions';

test('Desk keeps its search across a tab switch', async ({ openDevice }) => {
  const center = await createDemoCenter();
  const desk = await openDevice(center.accounts['Tomas Rivera']);
  const searchField = desk.getByRole('textbox', { name: 'Search students' });
  await openTab(desk, 'Desk');
  await searchField.fill('Okafor');

  await openTab(desk, 'Today');
  await openTab(desk, 'Desk');

  await expect(searchField).toHaveValue('Okafor');
});

test('Today shows a check-in that was made while it was hidden', async ({
  openDevice,
}) => {
  const center = await createDemoCenter();
  const desk = await openDevice(center.accounts['Tomas Rivera']);
  await getVisibleText(desk, 'Nobody is checked in').waitFor();
  await openTab(desk, 'Desk');
  await tapStudent(desk, 'Maya Okafor');

  await openTab(desk, 'Today');

  await expect(desk.getByRole('button', { name: '1 Here' })).toBeVisible();
});
