import type { TFunction } from 'i18next';

import type { Track } from './catalog';

/** "Mantra", or "Gita 2.47" for a Gita minute. */
export function formatTrackCategory(
  t: TFunction,
  { category, verseRef }: Track,
): string {
  return verseRef
    ? t('listen.verse', { verseRef })
    : t(`listen.categories.${category}`);
}

/** "9:42" */
export function formatTrackTime(timeSec: number): string {
  const totalSeconds = Math.floor(timeSec);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return `${Math.floor(totalSeconds / 60)}:${seconds}`;
}

/** "118 KB" or "2.2 MB", in the decimal units that both phone systems show. */
export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / 1000);
  return kilobytes < 1000
    ? `${kilobytes} KB`
    : `${(sizeBytes / 1_000_000).toFixed(1)} MB`;
}
