import { z } from 'zod';

import type { ApiSchemas } from '../../api/types';

export const TRACK_CATEGORIES = [
  'chalisa',
  'mantra',
  'bhajan',
  'gita_minute',
  'om',
] as const;
export const SLOTS = ['morning', 'evening'] as const;

export type Track = ApiSchemas['Track'];
export type TrackLine = ApiSchemas['TrackLine'];
export type TrackCatalog = ApiSchemas['TrackCatalog'];
export type TrackCategory = (typeof TRACK_CATEGORIES)[number];
export type Slot = (typeof SLOTS)[number];

const lineSchema = z.object({
  startSec: z.number(),
  text: z.string(),
  romanisation: z.string().nullable(),
  textHi: z.string().nullable(),
});

const trackSchema = z.object({
  id: z.string(),
  title: z.string(),
  titleHi: z.string(),
  deityIds: z.array(z.string()),
  category: z.enum(TRACK_CATEGORIES),
  durationSec: z.number().positive(),
  sizeBytes: z.number(),
  audioKey: z.string(),
  lyrics: z.string(),
  lines: z.array(lineSchema).min(1),
  meaning: z.string(),
  meaningHi: z.string(),
  premium: z.boolean(),
  slot: z.enum(SLOTS).nullable(),
  verseRef: z.string().nullable(),
  isSynthesised: z.boolean(),
  performer: z.string().nullable(),
  licence: z.string(),
});

export const catalogSchema: z.ZodType<TrackCatalog> = z.object({
  catalogVersion: z.int(),
  tracks: z.array(trackSchema).min(1),
});

/** Returns `fetchedCatalog` if it is newer than the bundled catalog, which loads on first use. */
export function getNewestCatalog(
  fetchedCatalog: TrackCatalog | null,
): TrackCatalog {
  const bundledCatalog: TrackCatalog = require('../../../content/tracks/catalog.json');
  return fetchedCatalog &&
    fetchedCatalog.catalogVersion > bundledCatalog.catalogVersion
    ? fetchedCatalog
    : bundledCatalog;
}
