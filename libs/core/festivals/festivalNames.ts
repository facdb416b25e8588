import { getLocalizedField } from '../../localization';
import type { FestivalOccurrence } from '../../panchang';
import { getCalendarNames } from '../format/calendarNames';
import type { Language } from '../services';
import { findEkadashi, getFestival } from './catalog';

export function getFestivalName(
  festivalId: string,
  language: Language,
): string {
  return getLocalizedField(getFestival(festivalId), 'name', language);
}

/** The name of one occurrence: "Kamada Ekadashi" or "Mesha Sankranti" where a vrat has several. */
export function getOccurrenceName(
  { festivalId, isRecurring, ekadashiId, signIndex }: FestivalOccurrence,
  language: Language,
): string {
  const name = getFestivalName(festivalId, language);
  if (!isRecurring) return name;
  if (signIndex !== null) {
    const { getSignName } = getCalendarNames(language);
    return `${getSignName(signIndex)} ${name}`;
  }
  const ekadashi = findEkadashi(ekadashiId);
  return ekadashi ? getLocalizedField(ekadashi, 'name', language) : name;
}
