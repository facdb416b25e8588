import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { City } from '../../core/cities';
import { citySchema } from '../citySchema';
import type { SlicePersistence } from '../persistence/persistSlice';

export const TRADITIONS = ['purnimanta', 'amanta'] as const;
export type Tradition = (typeof TRADITIONS)[number];

const profileSchema = z.object({
  id: z.string(),
  city: citySchema,
  tradition: z.enum(TRADITIONS),
  zodiacSign: z.int().min(1).max(12).nullable(),
  childModeDefault: z.boolean(),
  createdAt: z.string(),
});

const stateSchema = z.object({
  /** Null until onboarding is finished. */
  profile: profileSchema.nullable(),
  savedCities: z.array(citySchema),
  /** The city whose festival dates are compared with the user's. */
  familyCity: citySchema,
});

export type Profile = z.infer<typeof profileSchema>;
type ProfileState = z.infer<typeof stateSchema>;

const NEW_DELHI: City = {
  id: '1261481',
  name: 'New Delhi',
  nameHi: 'नई दिल्ली',
  region: 'Delhi',
  regionHi: 'दिल्ली',
  regionCode: null,
  country: 'India',
  countryHi: 'भारत',
  countryCode: 'IN',
  lat: 28.6358,
  lon: 77.2245,
  timeZone: 'Asia/Kolkata',
};

const initialState: ProfileState = {
  profile: null,
  savedCities: [],
  familyCity: NEW_DELHI,
};

function getProfile(state: ProfileState): Profile {
  if (!state.profile) {
    throw new Error('profile is null: onboarding is not finished');
  }
  return state.profile;
}

export const profileSlice = createSlice({
  name: 'profile',
  initialState,
  reducers: {
    profileCreated(state, { payload: profile }: PayloadAction<Profile>) {
      state.profile = profile;
      state.savedCities = [profile.city];
    },
    profileChanged(
      state,
      {
        payload,
      }: PayloadAction<
        Partial<Pick<Profile, 'tradition' | 'zodiacSign' | 'childModeDefault'>>
      >,
    ) {
      Object.assign(getProfile(state), payload);
    },
    citySelected(state, { payload: city }: PayloadAction<City>) {
      getProfile(state).city = city;
      state.savedCities = [
        city,
        ...state.savedCities.filter(({ id }) => id !== city.id),
      ];
    },
    savedCityDeleted(state, { payload: cityId }: PayloadAction<City['id']>) {
      state.savedCities = state.savedCities.filter(({ id }) => id !== cityId);
    },
    familyCitySelected(state, { payload: city }: PayloadAction<City>) {
      state.familyCity = city;
    },
  },
  selectors: { selectProfile: getProfile },
});

export const profilePersistence: SlicePersistence = {
  version: 1,
  schema: stateSchema,
};
export const {
  profileCreated,
  profileChanged,
  citySelected,
  savedCityDeleted,
  familyCitySelected,
} = profileSlice.actions;
export const { selectProfile } = profileSlice.selectors;
