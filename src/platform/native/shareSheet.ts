import type Share from 'react-native-share';

import type { ShareSheet } from 'src/platform';

import type { NativeFileSystem } from './fileSystem';

export function createShareSheet(
  share: typeof Share,
  fileSystem: NativeFileSystem,
): ShareSheet {
  return {
    async shareFile(file) {
      await share.open({
        url: await fileSystem.exportFile(file),
        type: file.mimeType,
        failOnCancel: false,
      });
    },

    async shareLink({ url, title }) {
      await share.open({ url, title, subject: title, failOnCancel: false });
    },
  };
}
