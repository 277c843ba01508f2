import Share from 'react-native-share';
import { nativeShare } from './native-share-service';

jest.mock('react-native-share', () => ({
  open: jest.fn(async ({ failOnCancel = true }) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return { success: false, dismissedAction: true };
  }),
}));

it('resolves when the share sheet is dismissed', async () => {
  await expect(nativeShare.shareText('Join us')).resolves.toBeUndefined();
});

it('shares a file under its name', async () => {
  await nativeShare.shareFile({
    fileName: 'report.csv',
    dataUrl: 'data:text/csv;base64,YQ==',
  });

  expect(Share.open.mock.lastCall[0]).toMatchObject({
    urls: ['data:text/csv;base64,YQ=='],
    filenames: ['report.csv'],
  });
});
