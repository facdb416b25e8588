import type { SharedFile, ShareService } from '../../libs/core/services';

export interface FakeShare extends ShareService {
  sharedTexts: string[];
  sharedFiles: SharedFile[];
  copiedTexts: string[];
}

export function createFakeShare(): FakeShare {
  const share: FakeShare = {
    sharedTexts: [],
    sharedFiles: [],
    copiedTexts: [],
    async shareText(text) {
      share.sharedTexts.push(text);
    },
    async shareFile(file) {
      share.sharedFiles.push(file);
    },
    async copyText(text) {
      share.copiedTexts.push(text);
    },
  };
  return share;
}
