import { getTrack } from '../../../../dev/testing/mockListenServer';
import { LOOP_COUNTS, type LoopCount } from '../../../core/playback/playback';
import { listeningRecorded } from '../../listeningRecorded';
import { routineSlice } from '../../reducers/routineSlice';
import { seekPlayback } from '../audioSourceThunks';
import {
  pausePlayback,
  resumePlayback,
  setLoopCount,
  setSleepTimer,
  startPlayback,
} from '../playerThunks';
import { flushPromises, launchPlayer } from './launchPlayer';

const om = getTrack('om-chanting');
const gayatri = getTrack('gayatri-mantra');

async function launchLoop(loopCount: LoopCount) {
  const player = await launchPlayer();
  await player.store.dispatch(startPlayback(om));
  player.store.dispatch(setLoopCount(loopCount));
  return player;
}

afterEach(() => jest.restoreAllMocks());

describe('loop counting', () => {
  test.each(LOOP_COUNTS)(
    'a loop of %i plays exactly that often',
    async count => {
      const { advanceAudio, getPlayback, services } = await launchLoop(count);

      await advanceAudio(count * om.durationSec - 1);
      expect(getPlayback().phase).toBe('playing');

      await advanceAudio(1);
      expect(getPlayback()).toMatchObject({
        phase: 'finished',
        completedCount: count,
      });
      expect(services.audio.source).toBeNull();
    },
  );

  test('a loop gives one haptic, at its end', async () => {
    const { advanceAudio, services } = await launchLoop(11);

    await advanceAudio(11 * om.durationSec);

    expect(services.haptics.triggeredTypes).toEqual(['notificationSuccess']);
  });

  test('a seek from the end to the start is not a repetition', async () => {
    const { store, advanceAudio, getPlayback } = await launchLoop(11);
    await advanceAudio(om.durationSec - 0.25);

    await store.dispatch(seekPlayback(0));
    await advanceAudio(1);

    expect(getPlayback().completedCount).toBe(0);
  });

  test('a higher loop count keeps the completed repetitions', async () => {
    const { store, advanceAudio, getPlayback } = await launchLoop(11);
    await advanceAudio(3 * om.durationSec);

    store.dispatch(setLoopCount(21));

    expect(getPlayback().completedCount).toBe(3);
  });

  test('a loop count below the completed repetitions counts from the start', async () => {
    const { store, advanceAudio, getPlayback } = await launchLoop(21);
    await advanceAudio(12 * om.durationSec);

    store.dispatch(setLoopCount(11));

    expect(getPlayback()).toMatchObject({
      phase: 'playing',
      completedCount: 0,
    });
  });

  test('a player that ends before the last repetition starts again', async () => {
    const { services, advanceAudio, getPlayback } = await launchLoop(11);
    services.audio.setLooping(false);

    await advanceAudio(om.durationSec + 1);

    expect(getPlayback()).toMatchObject({ completedCount: 1, positionSec: 1 });
  });

  test('playing after the last repetition starts a new loop', async () => {
    const { store, advanceAudio, getPlayback } = await launchLoop(11);
    await advanceAudio(11 * om.durationSec);

    await store.dispatch(resumePlayback());

    expect(getPlayback()).toMatchObject({
      phase: 'playing',
      completedCount: 0,
      positionSec: 0,
    });
  });
});

describe('sleep timer', () => {
  test('a timer that ends first pauses the loop', async () => {
    const { store, services, advanceAudio } = await launchLoop(108);
    store.dispatch(setSleepTimer(5));

    await advanceAudio(299);
    expect(services.audio.status.isPlaying).toBe(true);

    await advanceAudio(1);
    expect(services.audio.status.isPlaying).toBe(false);
  });

  test('a loop that ends first clears the timer', async () => {
    const { store, advanceAudio } = await launchLoop(11);
    store.dispatch(setSleepTimer(5));

    await advanceAudio(11 * om.durationSec);

    expect(store.getState().player.sleepTimer).toBeNull();
  });

  test('a timer that is switched off pauses nothing', async () => {
    const { store, advanceAudio, getPlayback } = await launchLoop(108);
    store.dispatch(setSleepTimer(5));
    store.dispatch(setSleepTimer(0));

    await advanceAudio(301);

    expect(getPlayback().phase).toBe('playing');
  });

  test('a timer that ended during a pause does not stop a resume from the lock screen', async () => {
    const { store, services, advanceAudio, getPlayback } =
      await launchLoop(108);
    store.dispatch(setSleepTimer(5));
    store.dispatch(pausePlayback());
    await advanceAudio(400);

    services.audio.play();
    await advanceAudio(1);

    expect(getPlayback().phase).toBe('playing');
  });
});

test('a quick pick plays its tracks in order and then stops', async () => {
  const { store, services, advanceAudio, getPlayback } = await launchPlayer();
  await store.dispatch(
    startPlayback(om, { slot: 'morning', nextTrackIds: [gayatri.id] }),
  );

  await advanceAudio(om.durationSec);
  await flushPromises();
  expect(services.audio.source?.title).toBe(gayatri.title);

  await advanceAudio(gayatri.durationSec);
  expect(getPlayback().phase).toBe('finished');
});

describe('listening time', () => {
  async function launchRecording() {
    const reducer = jest.spyOn(routineSlice, 'reducer');
    const player = await launchLoop(108);
    const listRecords = () =>
      reducer.mock.calls
        .map(([, action]) => action)
        .filter(listeningRecorded.match)
        .map(({ payload }) => payload);
    return { ...player, listRecords };
  }

  test('it is recorded every 5 seconds across repetitions, and on pause', async () => {
    const { store, advanceAudio, listRecords } = await launchRecording();

    await advanceAudio(12);
    store.dispatch(pausePlayback());

    expect(listRecords().map(({ seconds }) => seconds)).toEqual([5, 5, 2]);
  });

  test('a seek adds none', async () => {
    const { store, listRecords } = await launchRecording();

    await store.dispatch(seekPlayback(8));
    store.dispatch(pausePlayback());

    expect(listRecords()).toEqual([]);
  });

  test('it is dated in the profile’s time zone', async () => {
    const { services, advanceAudio, listRecords } = await launchRecording();
    services.clock.setTime('2027-01-12T03:00:00Z');

    await advanceAudio(5);

    expect(listRecords()).toEqual([
      { date: '2027-01-11', trackId: 'om-chanting', seconds: 5 },
    ]);
  });
});
