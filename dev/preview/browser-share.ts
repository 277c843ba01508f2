import type { ShareService } from '../../src/services/share/share-service';

/** Copies text to the clipboard and downloads files. */
export const browserShare: ShareService = {
  shareText: text => navigator.clipboard.writeText(text),
  async shareFile({ fileName, dataUrl }) {
    Object.assign(document.createElement('a'), {
      href: dataUrl,
      download: fileName,
    }).click();
  },
};
