import { act, fireEvent, screen } from '@testing-library/react-native';
import { createErrorResponse, mockApi } from '../../../test/fake-api';
import {
  BLOCKED_ROW,
  createImportJob,
  createImportRow,
} from '../../../test/imports';
import { createProfile } from '../../../test/profiles';
import { renderScreen } from '../../../test/render';
import { ImportJobScreen } from './ImportJobScreen';

const JOB = createImportJob();
const GET_JOB = 'GET /imports/import-1';
const CONFIRM_JOB = 'POST /imports/import-1/confirm';
const UPDATE_ROW = `PATCH /imports/import-1/rows/${BLOCKED_ROW.key}`;

async function renderJob(responses = {}, center = {}) {
  const requests = mockApi({ [GET_JOB]: JOB, ...responses });
  await renderScreen(ImportJobScreen, {
    params: { importId: JOB.id },
    profile: createProfile('admin', center),
  });
  return requests;
}

async function pressButton(name: string | RegExp) {
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
  await act(() => jest.advanceTimersByTimeAsync(50));
}

async function saveMissingPhone() {
  await pressButton(/Eli Brandt/);
  await act(async () =>
    fireEvent.changeText(screen.getByLabelText('Mobile phone'), '4155550148'),
  );
  await pressButton('Save');
}

it('names the columns that it read, as the file spells them', async () => {
  await renderJob();

  expect(
    screen.getByText(
      /We read Child as the student, Mom <cell> as the phone and Days as the sessions/,
    ),
  ).toBeOnTheScreen();
});

it('says how it read times without AM or PM', async () => {
  await renderJob();

  expect(screen.getByText(/1 to 7 is PM and 8 to 11 is AM/)).toBeOnTheScreen();
});

it('lists the unused columns', async () => {
  await renderJob();

  expect(screen.getByText(/Not used: Level/)).toBeOnTheScreen();
});

it('shows only blocked rows under To fix', async () => {
  await renderJob();

  await act(async () =>
    fireEvent.press(screen.getByRole('radio', { name: 'To fix 1' })),
  );

  expect(screen.getByText('Eli Brandt')).toBeOnTheScreen();
  expect(screen.queryByText('Amara Diallo')).not.toBeOnTheScreen();
});

it('shows a corrected row without fetching the job again', async () => {
  const requests = await renderJob({
    [UPDATE_ROW]: {
      summary: JOB.summary,
      changedRows: [{ ...BLOCKED_ROW, status: 'new', issues: [] }],
    },
  });

  await saveMissingPhone();

  expect(screen.queryByText('Add a phone')).not.toBeOnTheScreen();
  expect(requests.filter(({ route }) => route === GET_JOB)).toHaveLength(1);
});

it('keeps the typed phone when saving fails', async () => {
  await renderJob({ [UPDATE_ROW]: createErrorResponse(429, 'rate_limited') });

  await saveMissingPhone();

  expect(screen.getByDisplayValue('(415) 555-0148')).toBeOnTheScreen();
});

it('copies the guardians of the row above into a row that has none', async () => {
  await renderJob();
  await pressButton(/Eli Brandt/);

  await pressButton('Same parents as Amara Diallo');

  expect(screen.getByDisplayValue('(415) 555-0111')).toBeOnTheScreen();
});

it('stops asking for a phone in the editor once the form has one', async () => {
  await renderJob();
  await pressButton(/Eli Brandt/);
  const initialCount = screen.getAllByText('Add a phone').length;

  await pressButton('Same parents as Amara Diallo');

  expect(screen.queryAllByText('Add a phone')).toHaveLength(initialCount - 1);
});

it('does not offer the row above to a row that names another guardian', async () => {
  const guardians = [
    { name: 'Jonas Brandt', phone: null, email: null, invalidPhoneText: '' },
  ];
  const rows = [createImportRow(), { ...BLOCKED_ROW, guardians }];
  await renderJob({ [GET_JOB]: createImportJob({ rows }) });

  await pressButton(/Eli Brandt/);

  expect(screen.queryByText(/Same parents as/)).not.toBeOnTheScreen();
});

it('asks before it links a student to an invited guardian', async () => {
  const row = createImportRow({
    issues: [{ code: 'phone_already_invited', value: 'Dana Okafor' }],
  });
  const requests = await renderJob({
    [GET_JOB]: createImportJob({ rows: [row] }),
  });

  await pressButton('Import 1 student');

  expect(
    screen.getByText('Already invited, and will see Amara Diallo'),
  ).toBeOnTheScreen();
  expect(requests.map(({ route }) => route)).not.toContain(CONFIRM_JOB);
});

it('lists the rows that a confirmed import left out', async () => {
  await renderJob({ [GET_JOB]: createImportJob({ status: 'confirmed' }) });

  expect(screen.getByText('1 row left out')).toBeOnTheScreen();
  expect(screen.getByText('Eli Brandt')).toBeOnTheScreen();
});

it('stops offering Invite all when no guardian is left to invite', async () => {
  await renderJob({
    [GET_JOB]: createImportJob({ status: 'confirmed' }),
    'GET /bulk-invite': {
      guardianCount: 0,
      unreachableCount: 0,
      restrictedCount: 0,
    },
  });

  await act(() => jest.advanceTimersByTimeAsync(50));

  expect(screen.getByText('View students')).toBeOnTheScreen();
  expect(screen.queryByText('Invite all')).not.toBeOnTheScreen();
});

it('disables the import without a subscription', async () => {
  await renderJob({}, { subscriptionStatus: 'canceled' });

  expect(
    screen.getByRole('button', { name: 'Import 1 student' }),
  ).toBeDisabled();
});
