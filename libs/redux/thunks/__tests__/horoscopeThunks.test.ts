import axios from 'axios';

import { createTestServices } from '../../../../dev/testing/createTestServices';
import { loadStore } from '../../../../dev/testing/loadStore';
import { watchHoroscopeUpdates } from '../horoscopeThunks';

const DATE = '2027-01-11';
const REFETCH_DELAY_MS = 3000;

async function startWatching({ isServerUp = true } = {}) {
  const { store } = await loadStore(createTestServices());
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
  const request = jest.spyOn(axios, 'request');
  if (isServerUp) {
    request.mockResolvedValue({ data: { token: 'session-token' } });
  }
  const sockets: FakeSocket[] = [];
  class FakeSocket {
    onopen = () => {};
    onclose = () => {};
    onmessage = (_event: { data: string }) => {};
    close = jest.fn(() => this.onclose());
    url: string;
    constructor(url: string) {
      this.url = url;
      sockets.push(this);
    }
  }
  Object.assign(globalThis, { WebSocket: FakeSocket });
  const refetch = jest.fn();
  const stop = store.dispatch(watchHoroscopeUpdates(DATE, refetch));
  await jest.advanceTimersByTimeAsync(0);
  return { request, sockets, refetch, stop };
}

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('the socket URL carries a session token', async () => {
  const { sockets } = await startWatching();

  expect(sockets[0].url).toBe(
    'wss://api.udaya.test/horoscope/updates?token=session-token',
  );
});

test.each([
  [DATE, 1],
  ['2027-01-12', 0],
])('an announcement of %s causes %d refetches', async (date, expectedCount) => {
  const { sockets, refetch } = await startWatching();

  sockets[0].onmessage({ data: JSON.stringify({ date }) });
  await jest.advanceTimersByTimeAsync(REFETCH_DELAY_MS);

  expect(refetch).toHaveBeenCalledTimes(expectedCount);
});

test('a dropped socket reconnects and refetches', async () => {
  const { sockets, refetch } = await startWatching();

  sockets[0].onclose();
  await jest.advanceTimersByTimeAsync(1000);
  sockets[1].onopen();
  await jest.advanceTimersByTimeAsync(REFETCH_DELAY_MS);

  expect(refetch).toHaveBeenCalledTimes(1);
});

test('the delay doubles after each failed attempt, up to 30 s', async () => {
  const { request } = await startWatching({ isServerUp: false });

  await jest.advanceTimersByTimeAsync((1 + 2 + 4 + 8 + 16 + 30 + 30) * 1000);

  expect(request).toHaveBeenCalledTimes(8);
});

test('after stopping, nothing reconnects or refetches', async () => {
  const { sockets, refetch, stop } = await startWatching();
  sockets[0].onopen();

  stop();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(sockets).toHaveLength(1);
  expect(sockets[0].close).toHaveBeenCalled();
  expect(refetch).not.toHaveBeenCalled();
});
