import { expect } from '@playwright/test';
import { chooseFile, openImports } from '../imports/files';
import { getVisibleText, pressButton } from '../support/actions';
import { createDemoCenter } from '../support/api';
import { test } from '../support/fixtures';

test('a CSV of 3 rows with a missing phone flags 1 row and creates 2 students', async ({
  openDevice,
}) => {
  const center = await createDemoCenter('admin_only');
  const page = await openDevice(center.admin);
  await openImports(page);

  await chooseFile(page, 'students.csv', [
    'Student Name,Parent Name,Phone,Day,Start Time,End Time',
    'Nora Cole,Gwen Cole,(617) 555-0171,Monday,4:00 PM,5:00 PM',
    'Elodie Marchbanks,Simone Marchbanks,,Tuesday,5:00 PM,6:00 PM',
    'Matthias Brückner,Conrad Brückner,(312) 555-0159,Wednesday,3:30 PM,4:30 PM',
  ]);
  await expect(page.getByRole('radio', { name: 'To fix 1' })).toBeVisible();
  await expect(
    page.getByRole('button', { name: /Elodie Marchbanks/ }),
  ).toContainText('Add a phone');
  await pressButton(page, 'Import 2 students');
  await pressButton(page, 'View students');

  await expect(getVisibleText(page, /^(Nora|Elodie|Matthias) /)).toHaveText([
    'Matthias Brückner',
    'Nora Cole',
  ]);
});
