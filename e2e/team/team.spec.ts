import { expect } from '@playwright/test';
import { getVisibleText, openTab, pressButton } from '../support/actions';
import { createDemoCenter } from '../support/api';
import { test } from '../support/fixtures';
import {
  choosePhoto,
  createShift,
  openTeamItem,
  pickDateNextMonth,
} from './helpers';

test('a cover request appears live on a teammate’s Team tab', async ({
  openDevice,
}) => {
  const center = await createDemoCenter();
  await createShift(center, center.accounts['Marcus Bell']);
  const [requesterPage, teammatePage] = await Promise.all([
    openDevice(center.accounts['Marcus Bell']),
    openDevice(center.accounts['Hannah Cho']),
  ]);
  await openTab(teammatePage, 'Team');
  await getVisibleText(teammatePage, 'Nothing to take right now').waitFor();

  await openTeamItem(requesterPage, /9:00\sAM/);
  await pressButton(requesterPage, 'Ask for cover');

  await expect(getVisibleText(teammatePage, 'For Marcus Bell')).toBeVisible();
});

test('a weekly shift appears in the next week of the schedule', async ({
  openDevice,
}) => {
  const page = await openDevice((await createDemoCenter()).admin);
  await openTeamItem(page, /^Team schedule/);

  await pressButton(page, 'Add a shift');
  await pressButton(page, /^Staff member/);
  await page.getByRole('radio', { name: 'Hannah Cho No hours set' }).click();
  await page.getByRole('switch', { name: 'Repeat weekly' }).click();
  await pickDateNextMonth(page, /^Repeat until/);
  await pressButton(page, 'Save shift');
  await pressButton(page, 'Next week');

  await expect(
    page.getByRole('button', { name: /^Hannah Cho 3:00.+6:00\sPM/ }),
  ).toBeVisible();
});

test('a saved certification shows its photo as the server stored it', async ({
  openDevice,
}) => {
  const page = await openDevice(
    (await createDemoCenter()).accounts['Hannah Cho'],
  );
  await openTeamItem(page, 'Certifications');
  await pressButton(page, 'Add a certification');
  await page.getByLabel('Certification name').fill('Lifeguard');
  await pickDateNextMonth(page, /^Expiry date/);
  await choosePhoto(page, await page.screenshot());
  await page.getByRole('button', { name: 'Enlarge photo' }).waitFor();

  await pressButton(page, 'Save');
  await pressButton(page, /^Lifeguard/);

  await expect(page.getByAltText('Certificate photo')).toHaveAttribute(
    'src',
    /^data:image\/jpeg/,
  );
});
