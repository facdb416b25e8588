import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { LANGUAGES } from '../../localization';
import { ACCENT_NAMES } from '../../styles/colors';
import type { SlicePersistence } from '../persistence/persistSlice';

const settingsSchema = z.object({
  /** Null until the user chooses, when the device's language applies. */
  language: z.enum(LANGUAGES).nullable(),
  themePreference: z.enum(['light', 'dark', 'system']),
  accentName: z.enum(ACCENT_NAMES),
  textScale: z.number().positive(),
  sharesDiagnostics: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;

const initialState: Settings = {
  language: null,
  themePreference: 'system',
  accentName: 'saffron',
  textScale: 1,
  sharesDiagnostics: true,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged(state, { payload }: PayloadAction<Partial<Settings>>) {
      Object.assign(state, payload);
    },
  },
});

export const settingsPersistence: SlicePersistence = {
  version: 1,
  schema: settingsSchema,
};
export const { settingsChanged } = settingsSlice.actions;
