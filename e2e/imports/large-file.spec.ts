import { expect } from '@playwright/test';
import { pressButton } from '../support/actions';
import { createDemoCenter } from '../support/api';
import { test } from '../support/fixtures';
import { buildRosterLines, chooseFile, openImports } from './files';

test('a preview of 5,000 rows mounts only those near the viewport', async ({
  openDevice,
}) => {
  const page = await openDevice((await createDemoCenter('admin_only')).admin);
  await openImports(page);

  await chooseFile(page, 'students.csv', buildRosterLines(5000));

  await expect(page.getByRole('radio', { name: 'All 5,000' })).toBeVisible();
  expect(await page.getByText(/^Kid\d+ /).count()).toBeLessThan(50);
});

test('adding a missing phone lets the row be imported', async ({
  openDevice,
}) => {
  const page = await openDevice((await createDemoCenter('admin_only')).admin);
  await openImports(page);
  await chooseFile(page, 'students.csv', [
    ...buildRosterLines(4999),
    'Eli Brandt,Jonas Brandt,,Tue 4-5pm',
  ]);
  await page.getByRole('radio', { name: 'To fix 1' }).click();

  await pressButton(page, /Eli Brandt/);
  await page.getByRole('textbox', { name: 'Mobile phone' }).fill('4155550148');
  await pressButton(page, 'Save');

  await expect(
    page.getByRole('button', { name: 'Import 5,000 students' }),
  ).toBeVisible();
});
