import { act, fireEvent, screen } from '@testing-library/react-native';
import { mockApi } from '../../../../test/fake-api';
import { createImportJob } from '../../../../test/imports';
import { createProfile } from '../../../../test/profiles';
import { renderScreen } from '../../../../test/render';
import { ImportSettingsScreen } from './ImportSettingsScreen';

const JOB = createImportJob();
const UPDATE_JOB = 'PATCH /imports/import-1';

async function renderSettings() {
  const requests = mockApi({ 'GET /imports/import-1': JOB, [UPDATE_JOB]: JOB });
  await renderScreen(ImportSettingsScreen, {
    params: { importId: JOB.id },
    profile: createProfile('admin'),
  });
  return requests;
}

async function pressText(text: string) {
  await act(async () => fireEvent.press(screen.getByText(text)));
  await act(() => jest.advanceTimersByTimeAsync(50));
}

it('sends only the columns that the admin changed', async () => {
  const requests = await renderSettings();

  await pressText('Level');
  await pressText('Grade');
  await pressText('Update the preview');

  expect(
    requests.find(({ route }) => route === UPDATE_JOB)?.body,
  ).toMatchObject({ columns: [{ key: '0-3', field: 'grade' }] });
});

it('rejects a capacity of zero', async () => {
  await renderSettings();

  await act(async () =>
    fireEvent.changeText(
      screen.getByLabelText('Seats in each new session'),
      '0',
    ),
  );
  await pressText('Update the preview');

  expect(
    screen.getByText('Enter a whole number from 1 to 10,000.'),
  ).toBeOnTheScreen();
});

it('does not ask for a session length when the file has end times', async () => {
  await renderSettings();

  expect(
    screen.queryByLabelText('Session length in minutes'),
  ).not.toBeOnTheScreen();
});
