import { z } from 'zod';

import type { City } from '../core/cities';
import { isKnownTimeZone } from '../panchang';

/** A stored city is a full copy, so that it outlives a change of the bundled list. */
export const citySchema: z.ZodType<City, City> = z.object({
  id: z.string(),
  name: z.string(),
  nameHi: z.string().nullable(),
  region: z.string().nullable(),
  regionHi: z.string().nullable(),
  regionCode: z.string().nullable(),
  country: z.string(),
  countryHi: z.string(),
  countryCode: z.string(),
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  timeZone: z.string().refine(isKnownTimeZone),
});
