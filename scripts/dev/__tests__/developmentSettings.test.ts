import { readDevelopmentSettings } from '../developmentSettings';

test('the defaults listen on loopback only', () => {
  expect(readDevelopmentSettings({})).toMatchObject({
    httpAddress: '127.0.0.1:8080',
    previewUrl: 'http://localhost:8081',
  });
});

test('the LAN option keeps the configured port', () => {
  const settings = readDevelopmentSettings(
    { HTTP_ADDRESS: '127.0.0.1:9000' },
    true,
  );

  expect(settings).toMatchObject({
    httpAddress: '0.0.0.0:9000',
    apiPort: '9000',
  });
});

test.each(['METRO_PORT', 'HTTP_ADDRESS'])('a malformed %s is named', name => {
  expect(() => readDevelopmentSettings({ [name]: 'localhost' })).toThrow(name);
});
