import { z } from 'zod';

import {
  convertLocalTimeToInstant,
  FIRST_SUPPORTED_DATE,
  getCivilDate,
} from '../../panchang';
import { citySchema } from '../../redux/citySchema';
import type { City } from '../cities';
import type { Clock } from '../services';
import type { Birth, BirthDetails } from './birthDetails';

export const MAX_LABEL_LENGTH = 40;

/** The messages of the schema's issues, which are keys of `kundli.form.errors`. */
export type BirthFormError =
  | 'labelMissing'
  | 'labelTooLong'
  | 'dateMissing'
  | 'dateInFuture'
  | 'dateTooEarly'
  | 'timeMissing'
  | 'timeInFuture'
  | 'cityMissing';

const fieldsSchema = z.object({
  label: z.string().overwrite(label => label.trim().replace(/\s+/g, ' ')),
  birthDate: z.iso.date().nullable(),
  birthTime: z.iso.time({ precision: -1 }).nullable(),
  isTimeUnknown: z.boolean(),
  city: citySchema.nullable(),
});

export type BirthFormValues = z.infer<typeof fieldsSchema>;
export type BirthFormResult = Birth & Pick<BirthDetails, 'label'>;

export function getInitialValues(details?: BirthDetails): BirthFormValues {
  return {
    label: details?.label ?? '',
    birthDate: details?.birthDate ?? null,
    birthTime: details?.birthTime ?? null,
    isTimeUnknown: details?.birthTime === null,
    city: details?.city ?? null,
  };
}

/** Today's date at the birth place or, until one is chosen, in the time zone that is furthest ahead. */
export function getLastBirthDate(city: City | null, nowMs: number): string {
  return getCivilDate(nowMs, city?.timeZone ?? 'Pacific/Kiritimati');
}

function findLabelError({ label }: BirthFormValues): BirthFormError | null {
  if (label === '') return 'labelMissing';
  return [...label].length > MAX_LABEL_LENGTH ? 'labelTooLong' : null;
}

function findDateError(
  { birthDate, city }: BirthFormValues,
  nowMs: number,
): BirthFormError | null {
  if (birthDate === null) return 'dateMissing';
  if (birthDate < FIRST_SUPPORTED_DATE) return 'dateTooEarly';
  return birthDate > getLastBirthDate(city, nowMs) ? 'dateInFuture' : null;
}

function findTimeError(
  { birthDate, birthTime, isTimeUnknown, city }: BirthFormValues,
  nowMs: number,
): BirthFormError | null {
  if (isTimeUnknown) return null;
  if (birthTime === null) return 'timeMissing';
  const isLaterToday =
    city !== null &&
    birthDate === getLastBirthDate(city, nowMs) &&
    convertLocalTimeToInstant(birthDate, birthTime, city.timeZone) > nowMs;
  return isLaterToday ? 'timeInFuture' : null;
}

/** The rules run together, because they depend on each other and every error is shown at once. */
export function createBirthFormSchema(
  clock: Clock,
): z.ZodType<BirthFormResult, BirthFormValues> {
  return fieldsSchema.transform((values, context) => {
    const { label, birthDate, birthTime, isTimeUnknown, city } = values;
    const errors: Record<keyof BirthFormResult, BirthFormError | null> = {
      label: findLabelError(values),
      birthDate: findDateError(values, clock.getTime()),
      birthTime: findTimeError(values, clock.getTime()),
      city: city ? null : 'cityMissing',
    };
    for (const [field, message] of Object.entries(errors)) {
      if (message) {
        context.addIssue({ code: 'custom', path: [field], message });
      }
    }
    return birthDate && city
      ? { label, birthDate, birthTime: isTimeUnknown ? null : birthTime, city }
      : z.NEVER;
  });
}
