import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { createNativeAudioPlayer } from '../audio';

jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(),
  createAudioPlayer: jest.fn(() => ({
    addListener: jest.fn(),
    clearLockScreenControls: jest.fn(),
    pause: jest.fn(),
    play: jest.fn(),
    replace: jest.fn(),
    seekTo: jest.fn(),
    setActiveForLockScreen: jest.fn(),
    updateLockScreenMetadata: jest.fn(),
  })),
}));

const GAYATRI = {
  uri: 'file:///gayatri.m4a',
  title: 'Gayatri',
  artist: 'Udaya',
};
const OM = { uri: 'file:///om.m4a', title: 'Om', artist: 'Udaya' };
const PLAYING_STATUS = {
  isLoaded: true,
  playing: true,
  isBuffering: false,
  currentTime: 3,
  duration: 20,
  didJustFinish: false,
};

async function loadPlayer() {
  const player = createNativeAudioPlayer();
  const statuses = [];
  player.subscribe(status => statuses.push(status));
  await player.load(GAYATRI);
  const expoPlayer = createAudioPlayer.mock.results[0].value;
  const emitStatus = changes =>
    expoPlayer.addListener.mock.lastCall[1]({ ...PLAYING_STATUS, ...changes });
  return { player, expoPlayer, statuses, emitStatus };
}

beforeEach(() => jest.clearAllMocks());

test('loading enables background playback with lock-screen controls', async () => {
  const { expoPlayer } = await loadPlayer();

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    shouldPlayInBackground: true,
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
  });
  expect(expoPlayer.setActiveForLockScreen).toHaveBeenCalledWith(
    true,
    { title: 'Gayatri', artist: 'Udaya' },
    expect.objectContaining({ isLiveStream: false }),
  );
});

test('the audio session stays active between tracks', async () => {
  await loadPlayer();

  expect(createAudioPlayer.mock.lastCall[1].keepAudioSessionActive).toBe(true);
});

test('a second track retitles the lock-screen controls without activating them again', async () => {
  const { player, expoPlayer } = await loadPlayer();

  await player.load(OM);

  expect(expoPlayer.setActiveForLockScreen).toHaveBeenCalledTimes(1);
  expect(expoPlayer.updateLockScreenMetadata).toHaveBeenCalledWith({
    title: 'Om',
    artist: 'Udaya',
  });
});

test('a track after a stop activates the lock-screen controls again', async () => {
  const { player, expoPlayer } = await loadPlayer();
  player.stop();

  await player.load(OM);

  expect(expoPlayer.setActiveForLockScreen).toHaveBeenCalledTimes(2);
});

test('a seek is exact', async () => {
  const { player, expoPlayer } = await loadPlayer();

  await player.seek(4.5);

  expect(expoPlayer.seekTo).toHaveBeenCalledWith(4.5, 0, 0);
});

test('a refused audio session is reported as an error event', async () => {
  const { player, expoPlayer, statuses } = await loadPlayer();
  expoPlayer.play.mockImplementation(() => {
    throw new Error('Session activation failed');
  });

  player.play();

  expect(statuses).toMatchObject([
    { error: 'Error: Session activation failed' },
  ]);
});

test.each([NaN, -0.04])('position %d is reported as 0', async currentTime => {
  const { statuses, emitStatus } = await loadPlayer();

  emitStatus({ currentTime });

  expect(statuses[0].positionSec).toBe(0);
});

test('a second track reuses the player, paused and without looping', async () => {
  const { player, expoPlayer } = await loadPlayer();
  player.setLooping(true);

  await player.load(OM);

  expect(createAudioPlayer).toHaveBeenCalledTimes(1);
  expect(expoPlayer.pause).toHaveBeenCalled();
  expect(expoPlayer.replace).toHaveBeenCalledWith({ uri: OM.uri });
  expect(expoPlayer.loop).toBe(false);
});

test('a status event is converted', async () => {
  const { statuses, emitStatus } = await loadPlayer();

  emitStatus({});

  expect(statuses).toEqual([
    {
      isLoaded: true,
      isPlaying: true,
      isBuffering: false,
      positionSec: 3,
      durationSec: 20,
      didFinish: false,
      error: null,
    },
  ]);
});

test('a failed source has its error and no duration', async () => {
  const { statuses, emitStatus } = await loadPlayer();

  emitStatus({ error: 'Source error', duration: NaN });

  expect(statuses[0]).toMatchObject({ error: 'Source error', durationSec: 0 });
});

test('each end of playback is reported once', async () => {
  const { statuses, emitStatus } = await loadPlayer();

  [true, true, false, true].forEach(didJustFinish =>
    emitStatus({ didJustFinish }),
  );

  expect(statuses.map(status => status.didFinish)).toEqual([
    true,
    false,
    false,
    true,
  ]);
});

test('stopping removes the controls and ends the events', async () => {
  const { player, expoPlayer, statuses, emitStatus } = await loadPlayer();

  player.stop();
  emitStatus({ playing: false });

  expect(expoPlayer.clearLockScreenControls).toHaveBeenCalled();
  expect(statuses).toEqual([]);
});

test('stopping during a load leaves the player silent', async () => {
  const { player, expoPlayer } = await loadPlayer();

  const loading = player.load(OM);
  player.stop();
  await loading;
  player.play();

  expect(expoPlayer.replace).not.toHaveBeenCalled();
  expect(expoPlayer.play).not.toHaveBeenCalled();
});
