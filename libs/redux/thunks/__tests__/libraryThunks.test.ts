import { loadStore } from '../../../../dev/testing/loadStore';
import { getTrack } from '../../../../dev/testing/mockListenServer';
import { getNewestCatalog } from '../../../core/tracks/catalog';
import { selectTracks } from '../../reducers/librarySlice';
import {
  deleteDownload,
  downloadTrack,
  loadDownloads,
  refreshCatalog,
} from '../libraryThunks';
import { eraseAllData } from '../privacyThunks';
import { launchPlayer } from './launchPlayer';

const gayatri = getTrack('gayatri-mantra');
const bundledCatalog = getNewestCatalog(null);
const nextVersion = bundledCatalog.catalogVersion + 1;

afterEach(() => jest.restoreAllMocks());

describe('downloads', () => {
  test('a download reports its progress', async () => {
    const { store, services } = await launchPlayer();
    let fraction;
    jest.spyOn(services.files, 'download').mockImplementation(async request => {
      request.onProgress?.(0.4);
      fraction = store.getState().library.downloadProgress[gayatri.id];
      return { status: 'httpError', statusCode: 500 };
    });

    await store.dispatch(downloadTrack(gayatri));

    expect(fraction).toBe(0.4);
  });

  test('a download is listed after a restart', async () => {
    const { store, services } = await launchPlayer();
    await store.dispatch(downloadTrack(gayatri));

    const { store: restartedStore } = await loadStore(services);
    await restartedStore.dispatch(loadDownloads());

    expect(restartedStore.getState().library.downloads).toHaveProperty(
      gayatri.id,
    );
  });

  test('a second request during a download is skipped', async () => {
    const { store } = await launchPlayer();

    const outcomes = await Promise.all([
      store.dispatch(downloadTrack(gayatri)),
      store.dispatch(downloadTrack(gayatri)),
    ]);

    expect(outcomes).toEqual(['downloaded', 'skipped']);
  });

  test('a cut download leaves nothing and can be retried', async () => {
    const { store, services } = await launchPlayer();
    jest
      .spyOn(services.files, 'download')
      .mockRejectedValueOnce(new Error('download ended after 10 of 99 bytes'));

    expect(await store.dispatch(downloadTrack(gayatri))).toBe('unavailable');
    const { downloads, downloadProgress } = store.getState().library;
    expect([downloads, downloadProgress]).toEqual([{}, {}]);

    expect(await store.dispatch(downloadTrack(gayatri))).toBe('downloaded');
  });

  test.each([
    'write failed: ENOSPC (No space left on device)',
    'The file couldn’t be saved because there isn’t enough space.',
  ])('the error "%s" means that storage is full', async message => {
    const { store, services } = await launchPlayer();
    jest
      .spyOn(services.files, 'download')
      .mockRejectedValue(new Error(message));

    expect(await store.dispatch(downloadTrack(gayatri))).toBe('storage_full');
  });

  test('a 403 during a download requires premium', async () => {
    const { store, services } = await launchPlayer();
    jest
      .spyOn(services.files, 'download')
      .mockResolvedValue({ status: 'httpError', statusCode: 403 });

    expect(await store.dispatch(downloadTrack(gayatri))).toBe(
      'premium_required',
    );
  });

  test('a download that ends after the data was erased is deleted', async () => {
    const { store, services } = await launchPlayer();
    const { download } = services.files;
    jest.spyOn(services.files, 'download').mockImplementation(async request => {
      await store.dispatch(eraseAllData());
      return download(request);
    });

    await store.dispatch(downloadTrack(gayatri));

    expect(await services.files.list()).toEqual([]);
  });

  test('a file that cannot be deleted stays listed', async () => {
    const { store, services } = await launchPlayer();
    await store.dispatch(downloadTrack(gayatri));
    jest.spyOn(services.files, 'delete').mockRejectedValue(new Error('EACCES'));

    expect(await store.dispatch(deleteDownload(gayatri.id))).toBe(false);
    expect(store.getState().library.downloads).toHaveProperty(gayatri.id);
  });
});

describe('catalog', () => {
  test('a newer catalog replaces the bundled one and survives a restart', async () => {
    const { store, persistor, server, services } = await launchPlayer();
    server.catalog = { catalogVersion: nextVersion, tracks: [gayatri] };

    await store.dispatch(refreshCatalog());
    await persistor.flush();

    const { store: restartedStore } = await loadStore(services);
    expect(selectTracks(restartedStore.getState())).toEqual([gayatri]);
  });

  test.each([
    ['an older catalog', { catalogVersion: 0, tracks: [gayatri] }],
    [
      'an invalid track',
      { catalogVersion: nextVersion, tracks: [{ id: 'x' }] },
    ],
    ['a captive portal’s page', '<html></html>'],
  ])('%s is ignored', async (_description, response) => {
    const { store, server } = await launchPlayer();
    server.catalog = response;

    await store.dispatch(refreshCatalog());

    expect(selectTracks(store.getState())).toBe(bundledCatalog.tracks);
  });

  test('a new recording replaces the downloaded one', async () => {
    const { store, server, services } = await launchPlayer();
    await store.dispatch(downloadTrack(gayatri));
    const tracks = [{ ...gayatri, audioKey: 'recording.m4a' }];
    server.catalog = { catalogVersion: nextVersion, tracks };

    await store.dispatch(refreshCatalog());

    expect(await services.files.list()).toMatchObject([
      { fileName: 'gayatri-mantra--recording.m4a' },
    ]);
  });

  test('the download of a withdrawn track is deleted', async () => {
    const { store, server, services } = await launchPlayer();
    await store.dispatch(downloadTrack(gayatri));
    const tracks = [getTrack('om-chanting')];
    server.catalog = { catalogVersion: nextVersion, tracks };

    await store.dispatch(refreshCatalog());

    expect(await services.files.list()).toEqual([]);
  });
});
