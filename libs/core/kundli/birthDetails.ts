import { z } from 'zod';

import {
  computeKundliChart,
  isSupportedDate,
  type KundliChart,
} from '../../panchang';
import { citySchema } from '../../redux/citySchema';

export const birthDetailsSchema = z.object({
  id: z.string(),
  label: z.string(),
  birthDate: z.string().refine(isSupportedDate),
  /** `HH:mm` on the local clock, or null if unknown. */
  birthTime: z.iso.time({ precision: -1 }).nullable(),
  city: citySchema,
  createdAt: z.string(),
});

export type BirthDetails = z.infer<typeof birthDetailsSchema>;

/** The details that determine a chart. */
export type Birth = Pick<BirthDetails, 'birthDate' | 'birthTime' | 'city'>;

export function computeChart({
  birthDate,
  birthTime,
  city: { lat, lon, timeZone },
}: Birth): KundliChart {
  return computeKundliChart({ birthDate, birthTime, lat, lon, timeZone });
}

export function isSameBirth(first: Birth, second: Birth): boolean {
  return (
    first.birthDate === second.birthDate &&
    first.birthTime === second.birthTime &&
    first.city.id === second.city.id
  );
}
