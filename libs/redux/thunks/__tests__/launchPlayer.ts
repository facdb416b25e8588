import { createTestServices } from '../../../../dev/testing/createTestServices';
import { loadStore, saveState } from '../../../../dev/testing/loadStore';
import { mockListenServer } from '../../../../dev/testing/mockListenServer';
import { FREE_SUBSCRIPTION } from '../../../core/subscription/subscription';
import { handleAudioStatus } from '../audioStatusThunks';

const STATUS_INTERVAL_SEC = 0.25;

export function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

/** Returns a store that is connected to the fake audio player and the mock server. */
export async function launchPlayer(subscription = FREE_SUBSCRIPTION) {
  const server = mockListenServer(subscription);
  const services = createTestServices();
  const { audio, clock } = services;
  await saveState(services, { slices: { subscription: { subscription } } });
  const { store, persistor } = await loadStore(services);
  audio.subscribe(status => store.dispatch(handleAudioStatus(status)));
  const getPlayback = () => store.getState().player.playback!;

  /** Advances the clock and emits a real player's events, without running any JavaScript timer. */
  async function advanceAudio(durationSec: number) {
    for (let sec = 0; sec < durationSec; sec += STATUS_INTERVAL_SEC) {
      clock.setTime(clock.getTime() + STATUS_INTERVAL_SEC * 1000);
      if (!audio.status.isPlaying) {
        continue;
      }
      const positionSec = audio.status.positionSec + STATUS_INTERVAL_SEC;
      if (positionSec < getPlayback().track.durationSec) {
        audio.emitStatus({ positionSec });
        continue;
      }
      audio.emitStatus(
        audio.isLooping
          ? { positionSec: 0 }
          : { positionSec, isPlaying: false, didFinish: true },
      );
      await flushPromises();
    }
  }

  return { server, services, store, persistor, getPlayback, advanceAudio };
}
