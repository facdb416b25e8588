import axios from 'axios';

import {
  createBirthDetails,
  createKundliSlices,
} from '../../../../dev/testing/births';
import { saveConversations } from '../../../../dev/testing/conversations';
import {
  createTestServices,
  type TestServices,
} from '../../../../dev/testing/createTestServices';
import { loadStore, saveState } from '../../../../dev/testing/loadStore';
import {
  getTrack,
  mockListenServer,
} from '../../../../dev/testing/mockListenServer';
import { createReminder } from '../../../../dev/testing/reminders';
import { createRoutineState } from '../../../../dev/testing/routineState';
import { INSTALL_ID_KEY } from '../../../api/installId';
import { purgeQueued } from '../../reducers/purgeSlice';
import { saveDraft } from '../draftThunks';
import { downloadTrack } from '../libraryThunks';
import { playTrack } from '../playerThunks';
import { eraseAllData, sendPendingPurge } from '../privacyThunks';
import { syncNotifications } from '../reminderThunks';

const PURGE_REQUEST = expect.objectContaining({
  method: 'DELETE',
  url: '/install/data',
});

/** Launches an app that has a conversation, a draft, a routine, birth details, a reminder, a download and a playing track. */
async function launchUsedApp() {
  mockListenServer();
  const services = createTestServices();
  await saveState(services, {
    settings: { language: 'hi' },
    slices: {
      ...createKundliSlices(createBirthDetails()),
      routine: createRoutineState(['Light a diya']),
      reminders: { reminders: [createReminder('rahukaal')] },
    },
  });
  await saveConversations(services.storage, [
    { id: 'first', texts: ['Who is Ganesha?', 'The remover of obstacles.'] },
  ]);
  const { store, persistor } = await loadStore(services);
  await store.dispatch(saveDraft('first', 'An unsent question'));
  await store.dispatch(syncNotifications());
  await store.dispatch(downloadTrack(getTrack('gayatri-mantra')));
  await store.dispatch(playTrack(getTrack('gayatri-mantra')));
  return { services, store, persistor };
}

async function readStorage({ storage }: TestServices) {
  const keys = await storage.getAllKeys();
  const values = await Promise.all(keys.map(key => storage.getItem(key)));
  return Object.fromEntries(
    keys.map((key, index) => [key, JSON.parse(values[index]!)]),
  );
}

afterEach(() => jest.restoreAllMocks());

test('offline, the storage equals that of a fresh install with a pending purge', async () => {
  const freshServices = createTestServices();
  const freshApp = await loadStore(freshServices);
  freshApp.store.dispatch(purgeQueued());
  await freshApp.persistor.flush();
  const { services, store, persistor } = await launchUsedApp();
  services.connectivity.setOnline(false);

  await store.dispatch(eraseAllData());
  await persistor.flush();

  expect(await readStorage(services)).toEqual(await readStorage(freshServices));
});

test('the install ID stays', async () => {
  const { services, store } = await launchUsedApp();
  const installId = await services.secureStorage.getItem(INSTALL_ID_KEY);

  await store.dispatch(eraseAllData());

  expect(installId).not.toBeNull();
  expect(await services.secureStorage.getItem(INSTALL_ID_KEY)).toBe(installId);
});

test.each([
  [
    'downloads are deleted',
    async ({ files }: TestServices) => (await files.list()).length > 0,
  ],
  [
    'notifications are cancelled',
    async ({ notifications }: TestServices) =>
      notifications.scheduled.length > 0,
  ],
  ['playback stops', async ({ audio }: TestServices) => audio.status.isPlaying],
])('%s', async (_description, isPresent) => {
  const { services, store } = await launchUsedApp();
  expect(await isPresent(services)).toBe(true);

  await store.dispatch(eraseAllData());

  expect(await isPresent(services)).toBe(false);
});

test('online, the server is purged at once', async () => {
  const { store } = await launchUsedApp();

  await store.dispatch(eraseAllData());

  expect(axios.request).toHaveBeenCalledWith(PURGE_REQUEST);
  expect(store.getState().purge.isPending).toBe(false);
});

test('a purge queued offline is sent after a restart', async () => {
  const { services, store, persistor } = await launchUsedApp();
  services.connectivity.setOnline(false);
  await store.dispatch(eraseAllData());
  await persistor.flush();
  services.connectivity.setOnline(true);

  const restartedApp = await loadStore(services);
  await restartedApp.store.dispatch(sendPendingPurge());

  expect(axios.request).toHaveBeenCalledWith(PURGE_REQUEST);
});

test('a file that cannot be deleted rejects and keeps the profile, so that the user can retry', async () => {
  const { services, store } = await launchUsedApp();
  jest.spyOn(services.files, 'delete').mockRejectedValue(new Error('EACCES'));

  await expect(store.dispatch(eraseAllData())).rejects.toThrow('EACCES');

  expect(store.getState().profile.profile).not.toBeNull();
});
