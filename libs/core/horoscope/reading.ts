import type { TFunction } from 'i18next';
import { z } from 'zod';

export const readingSchema = z.object({
  sign: z.int().min(1).max(12),
  date: z.iso.date(),
  language: z.enum(['en', 'hi']),
  text: z.string(),
  theme: z.string(),
  practice: z.string(),
  verseRef: z.string(),
  moonHouse: z.int().min(1).max(12),
  isFallback: z.boolean(),
});

export type Reading = z.infer<typeof readingSchema>;

export function formatShareText(
  t: TFunction,
  reading: Reading,
  heading: { sign: string; date: string },
): string {
  return [
    `${t('horoscope.shareHeading', heading)}\n${reading.theme}`,
    reading.text,
    `${t('horoscope.guidance')}: ${reading.practice}`,
    t('horoscope.shareFooter'),
  ].join('\n\n');
}
