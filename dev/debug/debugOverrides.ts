import type { Services } from '../../libs/core/services';
import { createEmitter } from '../../libs/core/services/emitter';

/** A clock that can be moved and a connection that can be cut, until the app restarts. */
export interface DebugOverrides extends Pick<
  Services,
  'clock' | 'connectivity'
> {
  /** Moves the clock to `instantMs`, from where it keeps running. Null restores the real time. */
  setTime(instantMs: number | null): void;
  setForcedOffline(isForcedOffline: boolean): void;
}

export function createDebugOverrides({
  clock,
  connectivity,
}: Pick<Services, 'clock' | 'connectivity'>): DebugOverrides {
  const connectivityChanges = createEmitter<boolean>();
  let clockOffsetMs = 0;
  let isOfflineForced = false;

  const isOnline = (): boolean => !isOfflineForced && connectivity.isOnline();
  connectivity.subscribe(() => connectivityChanges.emit(isOnline()));

  return {
    clock: { getTime: () => clock.getTime() + clockOffsetMs },
    connectivity: { isOnline, subscribe: connectivityChanges.subscribe },
    setTime(instantMs) {
      clockOffsetMs = instantMs === null ? 0 : instantMs - clock.getTime();
    },
    setForcedOffline(isForcedOffline) {
      isOfflineForced = isForcedOffline;
      connectivityChanges.emit(isOnline());
    },
  };
}
