import Share from 'react-native-share';
import type { ShareService } from './share-service';

export const nativeShare: ShareService = {
  async shareText(message) {
    await Share.open({ message, failOnCancel: false });
  },

  async shareFile({ fileName, dataUrl }) {
    await Share.open({
      urls: [dataUrl],
      filenames: [fileName],
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
};
