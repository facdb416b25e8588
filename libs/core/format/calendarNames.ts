import type { TFunction } from 'i18next';

import { getI18n } from '../../localization';
import { getPaksha, type LunarMonth } from '../../panchang';
import type { Tradition } from '../../redux/reducers/profileSlice';
import type { Language } from '../services';

const PURNIMA_INDEX = 15;
const AMAVASYA_INDEX = 30;

/** Translated names for the calendar's indices, which start at 1. */
export interface CalendarNames {
  /** "Dwadashi", for an index from 1 to 30. */
  getTithiName(index: number): string;
  /** "Shukla Dwadashi". Purnima and Amavasya need no paksha. */
  getFullTithiName(index: number): string;
  getNakshatraName(index: number): string;
  getYogaName(index: number): string;
  getKaranaName(index: number): string;
  /** "Ashvina", for an index from 1 (Chaitra) to 12. */
  getMonthName(index: number): string;
  /** "Ashvina" or "Adhika Shravana", as `tradition` names it. */
  getLunarMonthName(month: LunarMonth, tradition: Tradition): string;
  /** "Vrishabha" */
  getSignName(index: number): string;
  /** "Taurus" */
  getWesternSignName(index: number): string;
}

export function createCalendarNames(t: TFunction): CalendarNames {
  const names = t('calendar.names', { returnObjects: true });

  function getTithiName(index: number): string {
    return index === AMAVASYA_INDEX
      ? names.amavasya
      : names.tithis[(index - 1) % PURNIMA_INDEX];
  }

  return {
    getTithiName,
    getFullTithiName: index =>
      index % PURNIMA_INDEX === 0
        ? getTithiName(index)
        : `${t(`calendar.paksha.${getPaksha(index)}`)} ${getTithiName(index)}`,
    getNakshatraName: index => names.nakshatras[index - 1],
    getYogaName: index => names.yogas[index - 1],
    getKaranaName: index => names.karanas[index - 1],
    getMonthName: index => names.months[index - 1],
    getLunarMonthName({ amantaIndex, purnimantaIndex, isAdhika }, tradition) {
      const month =
        names.months[
          (tradition === 'amanta' ? amantaIndex : purnimantaIndex) - 1
        ];
      return isAdhika ? t('calendar.adhikaMonth', { month }) : month;
    },
    getSignName: index => names.signs[index - 1],
    getWesternSignName: index => names.westernSigns[index - 1],
  };
}

const namesByLanguage: Partial<Record<Language, CalendarNames>> = {};

export function getCalendarNames(language: Language): CalendarNames {
  return (namesByLanguage[language] ??= createCalendarNames(
    getI18n(language).t,
  ));
}
