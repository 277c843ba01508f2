import { getVisibleText, openTab, pressButton } from '../support/actions';
import { createDemoCenter } from '../support/api';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import { choosePhoto, openTeamItem, pickDateNextMonth } from './helpers';

test('team tab and own shifts', async ({ openDevice }) => {
  const page = await openDevice((await createDemoCenter('full')).admin);
  await openTab(page, 'Team');
  await getVisibleText(page, 'For Marcus Bell').waitFor();
  await captureScreen(page, 'team/team');
  await getVisibleText(page, /The printer/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'team/team-scrolled');
  await pressButton(page, 'See all my shifts');
  await captureScreen(page, 'team/my-shifts');
  await pressButton(page, /In 2 days/);
  await captureScreen(page, 'team/shift-sheet');
  await pressButton(page, 'Delete');
  await captureScreen(page, 'team/shift-delete');
});

test('team schedule and shift form', async ({ openDevice }) => {
  const page = await openDevice((await createDemoCenter('full')).admin);
  await openTeamItem(page, /^Team schedule/);
  await getVisibleText(page, /10 shifts/).waitFor();
  await captureScreen(page, 'team/schedule');
  await pressButton(page, 'Add a shift');
  await pressButton(page, /^Staff member/);
  await captureScreen(page, 'team/shift-assignee');
  await page.getByRole('radio', { name: 'Hannah Cho Not available' }).click();
  await page.getByRole('switch').click();
  await getVisibleText(page, 'and 10 more').waitFor();
  await captureScreen(page, 'team/shift-form');
  await pressButton(page, 'Save shift');
  await pressButton(page, /Conflict/);
  await captureScreen(page, 'team/shift-conflict');
  await pressButton(page, 'Close');
  await pressButton(page, /^Marcus Bell 9:00/);
  await pressButton(page, 'Edit');
  await captureScreen(page, 'team/shift-edit');
});

test('admin overviews', async ({ openDevice }) => {
  const page = await openDevice((await createDemoCenter('full')).admin);
  await openTeamItem(page, /^Certifications/);
  await captureScreen(page, 'team/certification-overview');
  await pressButton(page, 'Back');
  await pressButton(page, /^Team availability/);
  await getVisibleText(page, 'Not available').waitFor();
  await captureScreen(page, 'team/team-availability');
  await pressButton(page, 'Back');
  await pressButton(page, /^Time off/);
  await captureScreen(page, 'team/time-off-admin');
  await pressButton(page, 'Approve for Hannah Cho');
  await getVisibleText(page, 'Needs your answer').waitFor({ state: 'hidden' });
  await captureScreen(page, 'team/time-off-approved');
});

test('availability and time off', async ({ openDevice }) => {
  const page = await openDevice(
    (await createDemoCenter('full')).accounts['Marcus Bell'],
  );
  await openTab(page, 'Team');
  await getVisibleText(page, 'My shifts').waitFor();
  await captureScreen(page, 'team/team-tutor');
  await pressButton(page, 'Availability');
  await pressButton(page, 'Add hours on Tuesday');
  await page.getByRole('checkbox', { name: 'Thursday' }).click();
  await captureScreen(page, 'team/availability-sheet');
  await pressButton(page, 'Done');
  await captureScreen(page, 'team/availability');
  await pressButton(page, 'Save');
  await pressButton(page, 'Time off');
  await pressButton(page, 'Request time off');
  await pickDateNextMonth(page, /^First day off/);
  await captureScreen(page, 'team/time-off-form');
  await pressButton(page, 'Send request');
  await getVisibleText(page, /^Pending/).waitFor();
  await captureScreen(page, 'team/time-off');
});

test('certifications and board', async ({ openDevice }) => {
  const page = await openDevice(
    (await createDemoCenter('full')).accounts['Hannah Cho'],
  );
  await openTeamItem(page, 'Team board');
  await getVisibleText(page, /fraction games/).waitFor();
  await captureScreen(page, 'team/board');
  await pressButton(page, 'Write a post');
  await page.getByRole('textbox').fill('Room 2 needs new markers.');
  await captureScreen(page, 'team/board-composer');
  await pressButton(page, 'Post');
  await pressButton(page, 'Back');
  await pressButton(page, /^Certifications/);
  await captureScreen(page, 'team/certifications');
  await pressButton(page, 'Add a certification');
  await pressButton(page, 'Save');
  await choosePhoto(page, Buffer.from('not an image'));
  await getVisibleText(page, /isn’t a photo/).waitFor();
  await captureScreen(page, 'team/certification-errors');
  await page.getByRole('radio', { name: 'CPR' }).click();
  await pressButton(page, /^Expiry date/);
  await pressButton(page, /change month or year/);
  await pressButton(page, 'Next year');
  await captureScreen(page, 'team/month-picker');
  await page.getByRole('radio', { name: 'May' }).click();
  await page.getByRole('radio', { name: 'May 15' }).click();
  await choosePhoto(page, await page.screenshot());
  await page.getByRole('button', { name: 'Enlarge photo' }).waitFor();
  await captureScreen(page, 'team/certification-form');
});
