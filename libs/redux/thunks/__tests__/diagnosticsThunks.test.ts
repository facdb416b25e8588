import axios from 'axios';

import { createTestServices } from '../../../../dev/testing/createTestServices';
import { loadStore, saveState } from '../../../../dev/testing/loadStore';
import { createAppStore } from '../../store';
import { reportError } from '../diagnosticsThunks';

const error = new RangeError(
  'latitude 40.5187 for "my question"\n    at my home',
);
let request: jest.SpyInstance;

beforeEach(() => {
  request = jest.spyOn(axios, 'request').mockResolvedValue({ data: '' });
});
afterEach(() => jest.restoreAllMocks());

async function sendReport(settings = {}) {
  const services = createTestServices();
  await saveState(services, { settings });
  const { store } = await loadStore(services);
  await store.dispatch(reportError(error, { isFatal: true }));
}

test('a report names the error class and its stack frames', async () => {
  await sendReport();

  expect(request.mock.calls[0][0]).toMatchObject({
    url: '/diagnostics',
    data: {
      name: 'RangeError',
      isFatal: true,
      stack: expect.stringContaining('diagnosticsThunks.test.ts'),
    },
  });
});

test('a report has no install ID', async () => {
  await sendReport();

  expect(request.mock.calls[0][0].headers).toEqual({});
});

test('a report quotes nothing from the error message', async () => {
  await sendReport();

  expect(JSON.stringify(request.mock.calls[0][0].data)).not.toMatch(
    /40\.5187|my question|my home/,
  );
});

test('nothing is sent after the opt-out', async () => {
  await sendReport({ sharesDiagnostics: false });

  expect(request).not.toHaveBeenCalled();
});

test('nothing is sent before the stored choice has been read', async () => {
  const { store } = createAppStore(createTestServices());

  await store.dispatch(reportError(error, { isFatal: true }));

  expect(request).not.toHaveBeenCalled();
});
