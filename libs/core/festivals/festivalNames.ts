import { weakMapMemoize } from '@reduxjs/toolkit';

import { getI18n, getLocalizedField } from '../../localization';
import type { FestivalOccurrence } from '../../panchang';
import { createCalendarNames } from '../format/calendarNames';
import type { Language } from '../services';
import { findEkadashi, getFestival } from './catalog';

const getCalendarNames = weakMapMemoize(createCalendarNames);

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
    const { getSignName } = getCalendarNames(getI18n(language).t);
    return `${getSignName(signIndex)} ${name}`;
  }
  const ekadashi = findEkadashi(ekadashiId);
  return ekadashi ? getLocalizedField(ekadashi, 'name', language) : name;
}
