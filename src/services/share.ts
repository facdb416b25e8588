import { CachesDirectoryPath, writeFile } from '@dr.pogodin/react-native-fs';
import { setStringAsync } from 'expo-clipboard';
import Share from 'react-native-share';

import type { ShareService } from '../../libs/core/services';
import { resolveFilePath } from './filePath';

export const nativeShare: ShareService = {
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },
  async shareFile({ fileName, mimeType, content }) {
    // The receiving app can read the file after the sheet closes, so the system removes it later.
    const path = resolveFilePath(CachesDirectoryPath, fileName);
    await writeFile(path, content, 'utf8');
    await Share.open({
      url: `file://${path}`,
      type: mimeType,
      failOnCancel: false,
    });
  },
  async copyText(text) {
    await setStringAsync(text);
  },
};
