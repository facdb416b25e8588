import { useAppSelector } from '../../redux/hooks';
import { type Profile, selectProfile } from '../../redux/reducers/profileSlice';
import type { City } from '../cities';

/** For screens after onboarding, which always have a profile. */
export function useProfile(): Profile {
  return useAppSelector(selectProfile);
}

/** Returns the profile's city, which is also the calendar's `Location`. */
export function useCity(): City {
  return useAppSelector(state => selectProfile(state).city);
}
