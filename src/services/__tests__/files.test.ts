import { downloadFile, mkdir } from '@dr.pogodin/react-native-fs';

import { nativeFiles } from '../files';

const mockSizesByPath = new Map();

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  DocumentDirectoryPath: '/documents',
  downloadFile: jest.fn(),
  mkdir: jest.fn(),
  exists: async path => mockSizesByPath.has(path),
  unlink: async path => mockSizesByPath.delete(path),
  async moveFile(sourcePath, destinationPath) {
    if (mockSizesByPath.has(destinationPath)) {
      throw new Error('EEXIST');
    }
    mockSizesByPath.set(destinationPath, mockSizesByPath.get(sourcePath));
    mockSizesByPath.delete(sourcePath);
  },
  readDir: async directory =>
    [...mockSizesByPath]
      .filter(([path]) => path.startsWith(directory))
      .map(([path, size]) => ({ name: path.split('/').pop(), size })),
}));

const REQUEST = { url: 'https://example.com/audio/om.m4a', fileName: 'om.m4a' };
const EXPECTED_FILE = {
  fileName: 'om.m4a',
  sizeBytes: 400,
  uri: 'file:///documents/downloads/om.m4a',
};

/** Like the library on Android, the mock leaves whatever it received at `toFile`. */
function mockResponse({ statusCode = 200, bytesWritten = 400, error } = {}) {
  downloadFile.mockImplementation(({ toFile, begin, progress }) => {
    begin({ contentLength: 400 });
    progress({ contentLength: 400, bytesWritten: 100 });
    mockSizesByPath.set(toFile, bytesWritten);
    return {
      promise: error
        ? Promise.reject(error)
        : Promise.resolve({ statusCode, bytesWritten }),
    };
  });
}

beforeEach(() => {
  mockSizesByPath.clear();
  mockResponse();
});

test('a download is listed with its size', async () => {
  const result = await nativeFiles.download(REQUEST);

  expect(result).toEqual({ status: 'downloaded', file: EXPECTED_FILE });
  expect(await nativeFiles.list()).toEqual([EXPECTED_FILE]);
});

test('progress is a fraction', async () => {
  const onProgress = jest.fn();

  await nativeFiles.download({ ...REQUEST, onProgress });

  expect(onProgress).toHaveBeenCalledWith(0.25);
});

test('the directory is excluded from backups', async () => {
  await nativeFiles.download(REQUEST);

  expect(mkdir).toHaveBeenLastCalledWith('/documents/downloads', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('a 403 reports its status and stores nothing', async () => {
  mockResponse({ statusCode: 403 });

  expect(await nativeFiles.download(REQUEST)).toEqual({
    status: 'httpError',
    statusCode: 403,
  });
  expect(mockSizesByPath.size).toBe(0);
});

test('a truncated body rejects and stores nothing', async () => {
  mockResponse({ bytesWritten: 150 });

  await expect(nativeFiles.download(REQUEST)).rejects.toThrow('150 of 400');
  expect(mockSizesByPath.size).toBe(0);
});

test('a lost connection keeps the earlier download and no partial file', async () => {
  await nativeFiles.download(REQUEST);
  mockResponse({ bytesWritten: 150, error: new Error('connection reset') });

  await expect(nativeFiles.download(REQUEST)).rejects.toThrow('reset');
  expect([...mockSizesByPath]).toEqual([['/documents/downloads/om.m4a', 400]]);
});

test('an interruption that iOS reports only as resumable rejects', async () => {
  downloadFile.mockImplementation(({ resumable }) => {
    resumable();
    return { promise: new Promise(() => {}) };
  });

  await expect(nativeFiles.download(REQUEST)).rejects.toThrow('interrupted');
});

test('a second download replaces the file', async () => {
  mockSizesByPath.set('/documents/downloads/om.m4a', 7);

  await nativeFiles.download(REQUEST);

  expect(await nativeFiles.list()).toEqual([EXPECTED_FILE]);
});

test('deleting twice removes the file without an error', async () => {
  await nativeFiles.download(REQUEST);

  await nativeFiles.delete('om.m4a');
  await nativeFiles.delete('om.m4a');

  expect(await nativeFiles.list()).toEqual([]);
});

test.each(['../om.m4a', '..', '', 'a/b.m4a'])(
  'file name "%s" is rejected',
  async fileName => {
    await expect(
      nativeFiles.download({ ...REQUEST, fileName }),
    ).rejects.toThrow(RangeError);
    await expect(nativeFiles.delete(fileName)).rejects.toThrow(RangeError);
  },
);
