import { expect, type Page } from '@playwright/test';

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

/** Expects the Player's position to move, which it does only while the browser plays audio. */
export async function expectAudioToAdvance(page: Page) {
  const seekBar = page.getByRole('slider');
  const position = await seekBar.getAttribute('aria-valuetext');
  await expect(seekBar).not.toHaveAttribute('aria-valuetext', position!);
}
