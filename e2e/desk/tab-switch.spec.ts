import { expect } from '@playwright/test';
import { openTab } from '../support/actions';
import { createDemoCenter } from '../support/api';
import { test } from '../support/fixtures';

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
