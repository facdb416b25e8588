import type { Page } from '@playwright/test';

import catalog from '../../content/tracks/catalog.json';
import type { Language } from '../../libs/core/services';
import { getLocalizedField } from '../../libs/localization';
import { press } from './app';

export function getTrackTitle(trackId: string, language: Language) {
  const track = catalog.tracks.find(({ id }) => id === trackId)!;
  return getLocalizedField(track, 'title', language);
}

/** Presses a track's row in Listen or Downloads. */
export async function pressTrack(page: Page, title: string) {
  await press(page, new RegExp(`^${title}, `));
}
