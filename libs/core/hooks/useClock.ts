import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getCivilDate } from '../../panchang';
import { MINUTE_MS } from '../../panchang/time/units';
import { useServices } from '../providers/ServicesProvider';
import { useCity } from './useProfile';

const TICK_INTERVAL_MS = 1000;

function subscribeToTicks(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  const appStateSubscription = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(timer);
    appStateSubscription.remove();
  };
}

/**
 * Returns `selectValue` of the current time, checked every second and on return to the foreground.
 * The component renders again only when the value changes.
 */
export function useClockValue<Value extends string | number | boolean>(
  selectValue: (instantMs: number) => Value,
): Value {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToTicks, () =>
    selectValue(clock.getTime()),
  );
}

/** Returns the start of the current minute in epoch milliseconds. */
export function useCurrentMinute(): number {
  return useClockValue(instantMs => instantMs - (instantMs % MINUTE_MS));
}

/** Returns the civil date in the profile's time zone. */
export function useToday(): string {
  const { timeZone } = useCity();
  return useClockValue(instantMs => getCivilDate(instantMs, timeZone));
}
