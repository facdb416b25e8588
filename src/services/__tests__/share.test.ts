import { writeFile } from '@dr.pogodin/react-native-fs';
import { setStringAsync } from 'expo-clipboard';
import Share from 'react-native-share';

import { nativeShare } from '../share';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  writeFile: jest.fn(),
}));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const CALENDAR = {
  fileName: 'festivals.ics',
  mimeType: 'text/calendar',
  content: 'SUMMARY:दीवाली',
};

beforeEach(() => jest.clearAllMocks());

test('text opens a sheet whose dismissal is not a failure', async () => {
  await nativeShare.shareText('Gita 2.47');

  expect(Share.open).toHaveBeenCalledWith({
    message: 'Gita 2.47',
    failOnCancel: false,
  });
});

test('a file is shared from the cache directory', async () => {
  await nativeShare.shareFile(CALENDAR);

  expect(writeFile).toHaveBeenCalledWith(
    '/cache/festivals.ics',
    'SUMMARY:दीवाली',
    'utf8',
  );
  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/festivals.ics',
    type: 'text/calendar',
    failOnCancel: false,
  });
});

test('a file that cannot be written opens no sheet', async () => {
  writeFile.mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(nativeShare.shareFile(CALENDAR)).rejects.toThrow('ENOSPC');
  expect(Share.open).not.toHaveBeenCalled();
});

test('copied text goes to the clipboard', async () => {
  await nativeShare.copyText('ॐ');

  expect(setStringAsync).toHaveBeenCalledWith('ॐ');
});
