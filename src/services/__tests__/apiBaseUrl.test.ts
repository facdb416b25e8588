import { parseApiBaseUrl } from '../apiBaseUrl';

test('an HTTPS address loses its trailing slash', () => {
  expect(parseApiBaseUrl(' https://example.com:8443/api/ ')).toBe(
    'https://example.com:8443/api',
  );
});

test.each([
  undefined,
  '',
  'http://example.com',
  'example.com',
  'https://',
  'https://user:secret@example.com',
  'https://example.com?key=1',
])('%s is rejected with the name of the setting', value => {
  expect(() => parseApiBaseUrl(value)).toThrow('EXPO_PUBLIC_API_BASE_URL');
});
