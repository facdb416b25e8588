import { SLICE_KEY_PREFIX } from '../../libs/redux/persistence/persistSlice';
import type { RootState } from '../../libs/redux/store';
import { profileSlice } from '../../libs/redux/reducers/profileSlice';
import { settingsSlice } from '../../libs/redux/reducers/settingsSlice';
import type { Settings } from '../../libs/redux/reducers/settingsSlice';
import type { Profile } from '../../libs/redux/reducers/profileSlice';
import { createProfile } from './profiles';

export interface SavedStateOptions {
  /** Null is a fresh install. Defaults to a profile in Edison, New Jersey. */
  profile?: Profile | null;
  settings?: Partial<Settings>;
  /** The complete stored state of other slices. */
  slices?: { [Name in keyof RootState]?: Partial<RootState[Name]> };
}

/** Returns `state` as redux-persist stores it: JSON whose every field is JSON again. */
export function serializeSlice(state: object, version = 1): string {
  const fields = Object.entries({
    ...state,
    _persist: { version, rehydrated: true },
  });
  return JSON.stringify(
    Object.fromEntries(
      fields.map(([name, value]) => [name, JSON.stringify(value)]),
    ),
  );
}

/** Returns the storage entries of an app that was last closed in the given state. */
export function createStorageEntries({
  profile = createProfile(),
  settings,
  slices,
}: SavedStateOptions): [string, string][] {
  const states = {
    profile: {
      ...profileSlice.getInitialState(),
      profile,
      savedCities: profile ? [profile.city] : [],
    },
    settings: { ...settingsSlice.getInitialState(), ...settings },
    ...slices,
  };
  return Object.entries(states).map(([name, state]) => [
    SLICE_KEY_PREFIX + name,
    serializeSlice(state),
  ]);
}
