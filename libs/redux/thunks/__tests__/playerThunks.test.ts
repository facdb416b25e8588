import {
  createSubscription,
  getTrack,
} from '../../../../dev/testing/mockListenServer';
import { deleteDownload, downloadTrack } from '../libraryThunks';
import {
  closePlayback,
  pausePlayback,
  playTrack,
  resumePlayback,
  setLoopCount,
  skipPlayback,
  startPlayback,
} from '../playerThunks';
import { flushPromises, launchPlayer } from './launchPlayer';

const gayatri = getTrack('gayatri-mantra');
const om = getTrack('om-chanting');
const premiumTrack = getTrack('mahamrityunjaya-mantra');

afterEach(() => jest.restoreAllMocks());

test('a track streams from a URL with a session token, under its title', async () => {
  const { store, services } = await launchPlayer();

  await store.dispatch(playTrack(gayatri));

  expect(services.audio.source).toEqual({
    uri: `${services.apiBaseUrl}/audio/${gayatri.audioKey}?token=session-token`,
    title: 'Gayatri Mantra',
    artist: 'Udaya',
  });
  expect(services.audio.status.isPlaying).toBe(true);
});

test('playing the current track again keeps its position', async () => {
  const { store, advanceAudio, getPlayback } = await launchPlayer();
  await store.dispatch(playTrack(gayatri));
  await advanceAudio(4);
  store.dispatch(pausePlayback());

  await store.dispatch(playTrack(gayatri));

  expect(getPlayback()).toMatchObject({ phase: 'playing', positionSec: 4 });
});

test('the later of two quick requests plays', async () => {
  const { store, services } = await launchPlayer();
  await store.dispatch(downloadTrack(om));

  await Promise.all([
    store.dispatch(playTrack(gayatri)),
    store.dispatch(playTrack(om)),
  ]);

  expect(services.audio.source?.title).toBe(om.title);
});

test.each([
  ['pausing', pausePlayback],
  ['closing', closePlayback],
])('%s during a load prevents playback', async (_action, createThunk) => {
  const { store, services } = await launchPlayer();
  const load = store.dispatch(playTrack(gayatri));

  store.dispatch(createThunk());
  await load;

  expect(services.audio.source).toBeNull();
});

test('skipping back near the start stops at 0', async () => {
  const { store, services, advanceAudio } = await launchPlayer();
  await store.dispatch(playTrack(gayatri));
  await advanceAudio(3);

  await store.dispatch(skipPlayback(-10));

  expect(services.audio.status.positionSec).toBe(0);
});

test('a track starts with the loop count last chosen for it', async () => {
  const { store, getPlayback } = await launchPlayer();
  await store.dispatch(playTrack(gayatri));
  store.dispatch(setLoopCount(108));

  await store.dispatch(playTrack(om));
  expect(getPlayback().loopCount).toBe(1);

  await store.dispatch(playTrack(gayatri));
  expect(getPlayback().loopCount).toBe(108);
});

describe('failures', () => {
  test('a track without a download fails as offline', async () => {
    const { store, services } = await launchPlayer();
    services.connectivity.setOnline(false);

    await store.dispatch(playTrack(gayatri));

    expect(store.getState().player.failure?.code).toBe('offline');
  });

  test('a 403 requires premium and corrects the stored subscription', async () => {
    const { store, server } = await launchPlayer(createSubscription('active'));
    server.failures.audio = 'premium_required';
    server.subscription = createSubscription('expired');

    await store.dispatch(playTrack(premiumTrack));

    const { player, subscription } = store.getState();
    expect(player.failure?.code).toBe('premium_required');
    expect(subscription.subscription.state).toBe('expired');
  });

  test('a source that the player rejects is a failure', async () => {
    const { store, services } = await launchPlayer();
    jest
      .spyOn(services.audio, 'load')
      .mockRejectedValue(new Error('no session'));

    await store.dispatch(playTrack(gayatri));

    expect(store.getState().player.failure?.code).toBe('unavailable');
  });

  test('an error skips no track of a quick pick', async () => {
    const { store, services, getPlayback } = await launchPlayer();
    await store.dispatch(
      startPlayback(gayatri, { slot: 'morning', nextTrackIds: [om.id] }),
    );

    services.audio.emitStatus({ error: 'source error' });
    await flushPromises();

    expect(getPlayback()).toMatchObject({ track: gayatri, phase: 'paused' });
  });

  test('a retry continues from the same repetition and position', async () => {
    const { store, services, advanceAudio, getPlayback } = await launchPlayer();
    await store.dispatch(playTrack(om));
    store.dispatch(setLoopCount(11));
    await advanceAudio(2 * om.durationSec + 4);
    services.audio.emitStatus({ error: 'source error' });

    await store.dispatch(resumePlayback());
    await advanceAudio(1);

    expect(getPlayback()).toMatchObject({ completedCount: 2, positionSec: 5 });
    expect(services.audio.isLooping).toBe(true);
  });
});

describe('downloaded tracks', () => {
  test('a premium download plays offline until the period ends', async () => {
    const subscription = createSubscription('cancelled');
    const { store, services, getPlayback } = await launchPlayer(subscription);
    await store.dispatch(downloadTrack(premiumTrack));
    services.connectivity.setOnline(false);

    await store.dispatch(playTrack(premiumTrack));
    expect(getPlayback().phase).toBe('playing');

    store.dispatch(pausePlayback());
    services.clock.setTime(subscription.periodEndsAt!);
    await store.dispatch(resumePlayback());
    expect(store.getState().player.failure?.code).toBe('premium_required');
  });

  test.each(['trial', 'active'] as const)(
    'a premium download plays offline when the %s period renews',
    async state => {
      const subscription = createSubscription(state);
      const { store, services, getPlayback } = await launchPlayer(subscription);
      await store.dispatch(downloadTrack(premiumTrack));
      services.connectivity.setOnline(false);
      services.clock.setTime(subscription.periodEndsAt!);

      await store.dispatch(playTrack(premiumTrack));

      expect(getPlayback().phase).toBe('playing');
    },
  );

  test('a track that plays once is not downloaded', async () => {
    const { store, services, advanceAudio } = await launchPlayer();
    await store.dispatch(playTrack(om));

    await advanceAudio(om.durationSec);

    expect(await services.files.list()).toEqual([]);
  });

  test('a streaming loop downloads its track, and moves to the file at the next repetition', async () => {
    const { store, services, advanceAudio, getPlayback } = await launchPlayer();
    await store.dispatch(playTrack(om));
    store.dispatch(setLoopCount(11));
    await flushPromises();

    await advanceAudio(om.durationSec + 1);

    expect(services.audio.source?.uri).toMatch(/^file:/);
    expect(getPlayback()).toMatchObject({ completedCount: 1, positionSec: 1 });
  });

  test('a loop whose download failed keeps streaming and downloads again', async () => {
    const { store, services, advanceAudio, getPlayback } = await launchPlayer();
    jest
      .spyOn(services.files, 'download')
      .mockRejectedValueOnce(new Error('connection reset'));
    await store.dispatch(playTrack(om));
    store.dispatch(setLoopCount(11));
    await flushPromises();

    await advanceAudio(2 * om.durationSec + 1);

    expect(getPlayback()).toMatchObject({
      completedCount: 2,
      isStreaming: false,
    });
  });

  test('deleting the file that is playing pauses, and a resume streams from the same position', async () => {
    const { store, advanceAudio, getPlayback } = await launchPlayer();
    await store.dispatch(downloadTrack(om));
    await store.dispatch(playTrack(om));
    await advanceAudio(3);

    await store.dispatch(deleteDownload(om.id));
    expect(getPlayback().phase).toBe('paused');

    await store.dispatch(resumePlayback());
    expect(getPlayback()).toMatchObject({ isStreaming: true, positionSec: 3 });
  });

  test('a broken stream continues from the download without a failure', async () => {
    const { store, services } = await launchPlayer();
    await store.dispatch(playTrack(om));
    await store.dispatch(downloadTrack(om));

    services.audio.emitStatus({ error: 'connection lost' });
    await flushPromises();

    expect(services.audio.source?.uri).toMatch(/^file:/);
    expect(store.getState().player.failure).toBeNull();
  });
});

test.each([
  [60, 0],
  [24 * 3600, 1],
])(
  'a stream that was paused for %i s is loaded again %i times',
  async (pauseSec, expectedLoadCount) => {
    const { store, services } = await launchPlayer();
    await store.dispatch(playTrack(om));
    store.dispatch(pausePlayback());
    services.clock.setTime(services.clock.getTime() + pauseSec * 1000);
    const load = jest.spyOn(services.audio, 'load');

    await store.dispatch(resumePlayback());

    expect(load).toHaveBeenCalledTimes(expectedLoadCount);
  },
);
