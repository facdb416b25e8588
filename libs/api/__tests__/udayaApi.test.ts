import axios, { AxiosError } from 'axios';

import { createTestServices } from '../../../dev/testing/createTestServices';
import { loadStore } from '../../../dev/testing/loadStore';
import { installApi } from '../installApi';
import { INSTALL_ID_HEADER, INSTALL_ID_KEY } from '../installId';

const createSession = () => installApi.endpoints.createSession.initiate();
let request: jest.SpyInstance;

beforeEach(() => {
  request = jest.spyOn(axios, 'request').mockResolvedValue({ data: {} });
});
afterEach(() => jest.restoreAllMocks());

test('concurrent first requests carry the one install ID that the keychain then holds', async () => {
  const services = createTestServices();
  const { store } = await loadStore(services);

  await Promise.all([
    store.dispatch(createSession()),
    store.dispatch(createSession()),
  ]);

  const installId = await services.secureStorage.getItem(INSTALL_ID_KEY);
  expect(
    request.mock.calls.map(([{ headers }]) => headers[INSTALL_ID_HEADER]),
  ).toEqual([installId, installId]);
});

test('a failed keychain read does not replace the install ID', async () => {
  const services = createTestServices();
  await services.secureStorage.setItem(INSTALL_ID_KEY, 'original-id');
  const { store } = await loadStore(services);
  jest
    .spyOn(services.secureStorage, 'getItem')
    .mockRejectedValueOnce(new Error('keychain is locked'));

  await store.dispatch(createSession());
  await store.dispatch(createSession());

  expect(
    request.mock.calls.map(([{ headers }]) => headers[INSTALL_ID_HEADER]),
  ).toEqual(['original-id']);
});

test('offline, a request fails without a call', async () => {
  const services = createTestServices();
  services.connectivity.setOnline(false);
  const { store } = await loadStore(services);

  const { error } = await store.dispatch(createSession());

  expect(error).toEqual({ code: 'offline' });
  expect(request).not.toHaveBeenCalled();
});

test.each([
  ["the server's code", { code: 'rate_limited', message: '' }, 'rate_limited'],
  [
    "unavailable for a proxy's HTML page",
    '<html>Bad gateway</html>',
    'unavailable',
  ],
])('an error response gives %s', async (_description, data, expectedCode) => {
  request.mockRejectedValue(
    new AxiosError('failed', undefined, undefined, undefined, {
      data,
    } as never),
  );
  const { store } = await loadStore(createTestServices());

  const { error } = await store.dispatch(createSession());

  expect(error).toEqual({ code: expectedCode });
});
