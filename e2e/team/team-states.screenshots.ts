import { getVisibleText, openTab, pressButton } from '../support/actions';
import { callApi, createDemoCenter } from '../support/api';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import { holdRequests } from '../support/held-requests';
import { createShift, openTeamItem } from './helpers';

test('empty states', async ({ openDevice }) => {
  const page = await openDevice((await createDemoCenter('admin_only')).admin);
  await openTab(page, 'Team');
  await getVisibleText(page, 'No shifts coming up').waitFor();
  await captureScreen(page, 'team/team-empty');
  for (const [itemName, title, fileName] of [
    [/^Time off/, 'No time off planned', 'time-off'],
    [/^Certifications/, 'No certifications yet', 'certifications'],
    [/^Team board/, 'Nothing posted yet', 'board'],
    [/^Team schedule/, 'No shifts this week', 'schedule'],
  ]) {
    await pressButton(page, itemName);
    await getVisibleText(page, title).waitFor();
    await captureScreen(page, `team/${fileName}-empty`);
    await pressButton(page, 'Back');
  }
});

const LOADING_CASES = [
  { fileName: 'team', pathGlob: '/me/shifts' },
  {
    fileName: 'availability',
    pathGlob: '/availability',
    itemName: 'Availability',
  },
  { fileName: 'time-off', pathGlob: '/time-off', itemName: 'Time off' },
  {
    fileName: 'certifications',
    pathGlob: '/certifications',
    itemName: 'Certifications',
  },
  { fileName: 'board', pathGlob: '/team-posts*', itemName: 'Team board' },
  { fileName: 'schedule', pathGlob: '/shifts*', itemName: /^Team schedule/ },
  {
    fileName: 'team-availability',
    pathGlob: '/availability',
    itemName: /^Team availability/,
  },
];

for (const { fileName, pathGlob, itemName } of LOADING_CASES) {
  test(`${fileName} loading and error`, async ({ openDevice }) => {
    const page = await openDevice((await createDemoCenter()).admin);
    const failRequests = await holdRequests(page, pathGlob);
    await (itemName ? openTeamItem(page, itemName) : openTab(page, 'Team'));
    await captureScreen(page, `team/${fileName}-loading`);
    failRequests();
    await getVisibleText(page, 'We couldn’t load this').waitFor();
    await captureScreen(page, `team/${fileName}-error`);
  });
}

test('read-only and offline, with a long name', async ({ openDevice }) => {
  const center = await createDemoCenter('full');
  const account = center.admin;
  await callApi(`PATCH /staff-members/${center.accounts['Marcus Bell'].id}`, {
    account,
    body: { name: 'Maximiliano Featherstonehaugh-Villalobos' },
  });
  await createShift(center, account, 4);
  for (const dayOffset of [4, 5, 12]) {
    await createShift(center, null, dayOffset);
  }
  await callApi('PUT /dev/subscription', {
    account,
    body: { status: 'canceled' },
  });
  const page = await openDevice(account);
  await openTeamItem(page, 'See all 4');
  await captureScreen(page, 'team/open-covers-read-only');
  await pressButton(page, 'Back');
  await page.context().setOffline(true);
  await captureScreen(page, 'team/team-offline');
});

test('overnight shift', async ({ openDevice }) => {
  const page = await openDevice((await createDemoCenter()).admin);
  await openTeamItem(page, /^Team schedule/);
  await pressButton(page, 'Add a shift');
  await pressButton(page, /^Ends/);
  await page.getByRole('dialog').getByText('AM', { exact: true }).click();
  await pressButton(page, 'Done');
  await pressButton(page, /^Staff member/);
  await page.getByRole('radio', { name: 'Hannah Cho No hours set' }).click();
  await captureScreen(page, 'team/shift-form-overnight');
  await pressButton(page, 'Save shift');
  await pressButton(page, /^Hannah Cho 3:00\sPM.+6:00\sAM/);
  await captureScreen(page, 'team/shift-sheet-overnight');
});

test('staff member without a certification', async ({ openDevice }) => {
  const { admin } = await createDemoCenter('full');
  const name = 'Maximiliano Featherstonehaugh-Villalobos';
  await callApi('POST /staff-members', {
    account: admin,
    body: { name, email: 'maximiliano@example.com', role: 'tutor' },
  });
  const page = await openDevice(admin);
  await openTeamItem(page, /^Certifications/);
  await getVisibleText(page, name).scrollIntoViewIfNeeded();
  await captureScreen(page, 'team/certifications-none-on-file');
  await pressButton(page, `Add a certification for ${name}`);
  await captureScreen(page, 'team/certification-form-admin');
});
