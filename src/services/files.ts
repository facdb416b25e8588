import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  moveFile,
  readDir,
  unlink,
} from '@dr.pogodin/react-native-fs';

import type {
  DownloadRequest,
  Files,
  StoredFile,
} from '../../libs/core/services';
import { resolveFilePath } from './filePath';

const DOWNLOAD_DIRECTORY = `${DocumentDirectoryPath}/downloads`;
const NETWORK_TIMEOUT_MS = 20_000;
const PROGRESS_INTERVAL_MS = 200;

let downloadCount = 0;

function createDownloadDirectory(): Promise<void> {
  return mkdir(DOWNLOAD_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
}

async function deletePath(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

function describeFile(fileName: string, sizeBytes: number): StoredFile {
  return {
    fileName,
    sizeBytes,
    uri: `file://${DOWNLOAD_DIRECTORY}/${fileName}`,
  };
}

function transferFile(
  { url, fileName, onProgress }: DownloadRequest,
  path: string,
): Promise<{
  statusCode: number;
  bytesWritten: number;
  expectedBytes: number;
}> {
  let expectedBytes = 0;
  return new Promise((resolve, reject) => {
    downloadFile({
      fromUrl: url,
      toFile: path,
      connectionTimeout: NETWORK_TIMEOUT_MS,
      readTimeout: NETWORK_TIMEOUT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      begin: response => {
        expectedBytes = response.contentLength;
      },
      progress: progress => {
        if (progress.contentLength > 0) {
          onProgress?.(progress.bytesWritten / progress.contentLength);
        }
      },
      // On iOS, a transfer that is interrupted but could resume never settles the library's promise.
      resumable: () =>
        reject(new Error(`download of ${fileName} was interrupted`)),
    }).promise.then(result => resolve({ ...result, expectedBytes }), reject);
  });
}

export const nativeFiles: Files = {
  async download(request) {
    const { fileName } = request;
    const path = resolveFilePath(DOWNLOAD_DIRECTORY, fileName);
    downloadCount += 1;
    const partialPath = `${CachesDirectoryPath}/${fileName}.${downloadCount}.partial`;
    try {
      const { statusCode, bytesWritten, expectedBytes } = await transferFile(
        request,
        partialPath,
      );
      // downloadFile resolves for any HTTP status.
      if (statusCode !== 200) {
        return { status: 'httpError', statusCode };
      }
      if (bytesWritten < expectedBytes) {
        throw new Error(
          `download of ${fileName} ended after ${bytesWritten} of ${expectedBytes} bytes`,
        );
      }
      await createDownloadDirectory();
      // On iOS, moveFile does not overwrite.
      await deletePath(path);
      await moveFile(partialPath, path);
      return {
        status: 'downloaded',
        file: describeFile(fileName, bytesWritten),
      };
    } finally {
      await deletePath(partialPath);
    }
  },
  async list() {
    await createDownloadDirectory();
    const entries = await readDir(DOWNLOAD_DIRECTORY);
    return entries.map(entry => describeFile(entry.name, entry.size));
  },
  async delete(fileName) {
    await deletePath(resolveFilePath(DOWNLOAD_DIRECTORY, fileName));
  },
};
