import { pick } from '@react-native-documents/picker';
import { nativeDocumentPicker } from './native-document-picker-service';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  pick: jest.fn(),
}));

it('gives an untyped document a media type, which an Android upload requires', async () => {
  pick.mockResolvedValue([
    { uri: 'content://1', name: 'spring.csv', type: null, size: 12 },
  ]);

  const file = await nativeDocumentPicker.pickSpreadsheet();

  expect(file.formDataPart).toEqual({
    uri: 'content://1',
    name: 'spring.csv',
    type: 'application/octet-stream',
  });
});

it('resolves to null when the user cancels', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  await expect(nativeDocumentPicker.pickSpreadsheet()).resolves.toBeNull();
});

it('rejects with any other error', async () => {
  pick.mockRejectedValue(new Error('provider failed'));

  await expect(nativeDocumentPicker.pickSpreadsheet()).rejects.toThrow(
    'provider failed',
  );
});
