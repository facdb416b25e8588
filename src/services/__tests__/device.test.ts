import { findBestLanguageTag, getTimeZone } from 'react-native-localize';

import { nativeDevice } from '../device';

jest.mock('react-native-localize', () => ({
  findBestLanguageTag: jest.fn(),
  getTimeZone: jest.fn(),
}));

test('a Hindi phone selects Hindi', () => {
  findBestLanguageTag.mockReturnValue({ languageTag: 'hi' });

  expect(nativeDevice.getLanguage()).toBe('hi');
});

test('a phone with neither language selects English', () => {
  findBestLanguageTag.mockReturnValue(undefined);

  expect(nativeDevice.getLanguage()).toBe('en');
});

test('the time zone is read again after it changes', () => {
  getTimeZone.mockReturnValue('America/New_York');
  nativeDevice.getTimeZone();
  getTimeZone.mockReturnValue('Asia/Kolkata');

  expect(nativeDevice.getTimeZone()).toBe('Asia/Kolkata');
});
