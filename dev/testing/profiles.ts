import { searchCities } from '../../libs/core/cities';
import type { Profile } from '../../libs/redux/reducers/profileSlice';

/** A profile as onboarding leaves it, in the best match for `cityQuery`. */
export function createProfile(
  cityQuery = 'Edison NJ',
  overrides: Partial<Profile> = {},
): Profile {
  return {
    id: 'test-profile',
    city: searchCities(cityQuery, 1)[0],
    tradition: 'purnimanta',
    zodiacSign: 2,
    childModeDefault: false,
    createdAt: '2026-01-01T00:00:00.000Z',
    ...overrides,
  };
}
