import type { Page } from '@playwright/test';
import { getVisibleText, pressButton } from '../support/actions';
import { API_URL } from '../support/addresses';
import { callApi, createDemoCenter } from '../support/api';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import { holdRequests } from '../support/held-requests';
import { chooseFile, openImports } from './files';

const SCHEDULE_LINES = [
  'Child,Mom,Mom cell,Days',
  'Amara Diallo,Awa Diallo,206-555-0111,Wed 4-5pm',
  'Eli Brandt,Jonas Brandt,,Mon 5-6pm',
  'Isla McKay,Fiona McKay,206-555-0148,Wed 5-6pm',
  'Jun Watanabe,Emi Watanabe,206-555-0126,Wed 4:30-5:30pm',
  'Sofía Reyes,Marisol Reyes,206-555-0105,Sat 10-11am',
];

async function captureWithText(
  page: Page,
  text: string | RegExp,
  name: string,
) {
  await getVisibleText(page, text).first().waitFor();
  await captureScreen(page, `imports/${name}`);
}

test('choosing a file', async ({ openDevice }) => {
  const page = await openDevice((await createDemoCenter('admin_only')).admin);
  await openImports(page);
  await captureWithText(page, 'How it works', 'empty');

  await chooseFile(page, 'Spring schedule.pdf', ['%PDF-1.7']);
  await captureWithText(page, 'Couldn’t be read', 'refused');

  await chooseFile(page, 'Roster.csv', [
    'Student,Phone',
    'JosÃ© Ruiz,415-555-0101',
  ]);
  await captureWithText(page, 'An accent is garbled', 'garbled-name');

  await page.route(`${API_URL}/imports`, route => route.abort());
  await chooseFile(page, 'Spring schedule.csv', SCHEDULE_LINES);
  await captureWithText(page, 'Your file wasn’t sent', 'offline');

  await page.route(`${API_URL}/imports`, () => {});
  await pressButton(page, 'Try again');
  await captureWithText(page, 'Reading your file', 'reading');
});

test('from preview to summary', async ({ openDevice }) => {
  const page = await openDevice((await createDemoCenter('admin_only')).admin);
  await openImports(page);
  await chooseFile(page, 'Spring schedule.csv', SCHEDULE_LINES);
  await captureWithText(page, 'Add a phone', 'preview');

  await pressButton(page, /Eli Brandt/);
  await pressButton(page, 'Save');
  await captureWithText(page, 'Enter a full phone number.', 'row-editor');
  await pressButton(page, 'Add a session');
  await captureWithText(page, 'Starts', 'slot-editor');
  await pressButton(page, 'Done');
  await pressButton(page, 'Skip row');

  await getVisibleText(page, 'Row 3 skipped').waitFor();
  await getVisibleText(page, 'Row 3 skipped').waitFor({ state: 'hidden' });
  await pressButton(page, 'Import 4 students');
  await captureWithText(page, 'Import complete', 'summary');

  await pressButton(page, 'Invite all');
  await captureWithText(page, 'Invite 4 parents?', 'invite-all');
  await pressButton(page, 'Invite 4 parents');
  await captureWithText(page, '4 parents can sign in now', 'invited');
});

test('a sibling without parent cells', async ({ openDevice }) => {
  const page = await openDevice((await createDemoCenter('admin_only')).admin);
  await openImports(page);
  await chooseFile(page, 'Spring schedule.csv', [
    ...SCHEDULE_LINES,
    'Mateo Reyes,,,Sat 10-11am',
  ]);
  await page.getByRole('radio', { name: 'To fix 2' }).click();
  await pressButton(page, /Mateo Reyes/);
  await pressButton(page, 'Same parents as Sofía Reyes');
  await captureScreen(page, 'imports/row-editor-sibling');
});

test('warnings, settings and consent', async ({ openDevice }) => {
  const center = await createDemoCenter();
  const page = await openDevice(center.admin);
  await openImports(page);
  await chooseFile(page, 'Copy of Fall 2026 master schedule (final).csv', [
    'Fall 2026',
    'Student,Parent,Reach at,Schedule,Notes,Fee',
    'Maximiliana Wolfeschlegelsteinhausen-Ito,Bartholomew Wolfeschlegelsteinhausen,206-555-0111,Mon/Wed 4:00,Shy at first,120',
    `Tobi Okafor,Dana Okafor,${center.accounts['Dana Okafor'].identifier},Sat 11:30,,120`,
    'Lena Park,Min Park,555-01,every other Friday,,120',
    'Total,,,,,360',
  ]);
  await captureWithText(page, 'We guessed', 'preview-assumptions');
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 2000);
  await captureWithText(page, 'Skipped: a total', 'preview-warnings');

  await pressButton(page, 'Import 2 students');
  await captureWithText(page, 'Before you import', 'consent');
  await pressButton(page, 'Keep checking');

  await pressButton(page, 'Check');
  await captureWithText(page, 'Columns', 'settings');
  await pressButton(page, /^Fee/);
  await captureWithText(page, 'What’s in “Fee”?', 'field-picker');
});

test('loading, error and read-only', async ({ openDevice }) => {
  const center = await createDemoCenter('admin_only');
  const body = new FormData();
  body.append(
    'file',
    new File([SCHEDULE_LINES.join('\n')], 'Spring schedule.csv'),
  );
  await fetch(`${API_URL}/imports`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${center.admin.token}` },
    body,
  });
  await callApi('PUT /dev/subscription', {
    account: center.admin,
    body: { status: 'canceled' },
  });
  const page = await openDevice(center.admin);
  await openImports(page);
  await captureWithText(page, 'Not confirmed yet', 'read-only');

  const failRequests = await holdRequests(page, '/imports/*');
  await pressButton(page, /Spring schedule/);
  await page.getByRole('progressbar').waitFor();
  await captureScreen(page, 'imports/loading');

  failRequests();
  await captureWithText(page, 'We couldn’t load this', 'error');
});
