import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

/** In grapheme clusters, so that an emoji or a Devanagari syllable is one character. */
export const MAX_TITLE_LENGTH = 60;
/** One grapheme cluster can hold any number of combining marks, so UTF-16 code units have a limit too. */
const MAX_TITLE_CODE_UNITS = 1000;
const VISIBLE_CHARACTER = /[^\s\u200b-\u200f\u2060]/;

export type TitleError = 'titleEmpty' | 'titleTooLong';

function normalizeTitle(title: string): string {
  return title.replace(/\s+/g, ' ').trim();
}

/** Returns the length that is compared with `MAX_TITLE_LENGTH`. */
export function countTitleCharacters(title: string): number {
  const normalizedTitle = normalizeTitle(title);
  return normalizedTitle.length > MAX_TITLE_CODE_UNITS
    ? normalizedTitle.length
    : countGraphemes(normalizedTitle);
}

export const routineItemFormSchema = z.object({
  title: z
    .string()
    .overwrite(normalizeTitle)
    .regex(VISIBLE_CHARACTER, 'titleEmpty' satisfies TitleError)
    .refine(
      title => countTitleCharacters(title) <= MAX_TITLE_LENGTH,
      'titleTooLong' satisfies TitleError,
    ),
  trackId: z.string().nullable(),
  /** `HH:mm`, or null for no reminder. */
  reminderTime: z.iso.time({ precision: -1 }).nullable(),
});

export type RoutineItemForm = z.infer<typeof routineItemFormSchema>;
