import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  createErrorResponse,
  mockApi,
  throwNetworkError,
} from '../../../../test/fake-api';
import { createFakeServices } from '../../../../test/fake-services';
import { createImportJob } from '../../../../test/imports';
import { createProfile } from '../../../../test/profiles';
import { renderScreen } from '../../../../test/render';
import type { PickedFile } from '../../../services/pickers/picker-services';
import { ImportsScreen } from './ImportsScreen';

const FILE = {
  name: 'Spring.csv',
  sizeBytes: 100,
  formDataPart: new Blob(['Student,Phone']),
};

async function chooseFile(file: PickedFile | null, uploadResponse?: unknown) {
  const requests = mockApi({
    'GET /imports': { items: [], nextCursor: null },
    'POST /imports': uploadResponse,
  });
  const { onNavigate } = await renderScreen(ImportsScreen, {
    profile: createProfile('admin'),
    services: createFakeServices({
      documentPicker: { pickSpreadsheet: async () => file },
    }),
  });
  await act(async () =>
    fireEvent.press(screen.getByRole('button', { name: 'Choose a file' })),
  );
  await act(() => jest.advanceTimersByTimeAsync(50));
  return { onNavigate, routes: requests.map(({ route }) => route) };
}

it('opens the preview of the chosen file', async () => {
  const { onNavigate } = await chooseFile(FILE, createImportJob());

  expect(onNavigate).toHaveBeenCalledWith(
    expect.objectContaining({
      name: 'ImportJob',
      params: { importId: 'import-1' },
    }),
  );
});

it('uploads nothing when the picker is canceled', async () => {
  const { routes } = await chooseFile(null);

  expect(routes).not.toContain('POST /imports');
});

it('refuses an oversized file without uploading it', async () => {
  const { routes } = await chooseFile({ ...FILE, sizeBytes: 20_000_000 });

  expect(screen.getByText(/larger than 10 MB/)).toBeOnTheScreen();
  expect(routes).not.toContain('POST /imports');
});

it('says what to do with a file that the server refuses', async () => {
  await chooseFile(FILE, createErrorResponse(422, 'import_numbers_format'));

  expect(screen.getByText(/In Numbers, choose Export/)).toBeOnTheScreen();
});

it('offers to send the same file again after a network failure', async () => {
  await chooseFile(FILE, throwNetworkError);

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
