import type { TFunction } from 'i18next';

import type { KundliChart } from '../../panchang';
import type { CalendarNames } from '../format/calendarNames';
import { getCityName } from '../format/cityNames';
import type { Formatters } from '../format/formatters';
import type { Language } from '../services';
import type { Birth } from './birthDetails';
import { listMoonSigns, listNakshatras } from './moonCandidates';

/** "12°04’". Minutes are truncated, so that no position reads as 30°. */
export function formatDegrees(degrees: number): string {
  const totalMinutes = Math.floor(degrees * 60);
  const minutes = String(totalMinutes % 60).padStart(2, '0');
  return `${Math.floor(totalMinutes / 60)}°${minutes}’`;
}

/** "14 Mar 1991 · 4:35 PM · Jaipur" */
export function formatBirth(
  { birthDate, birthTime, city }: Birth,
  { formatDate, formatClockTime }: Formatters,
  language: Language,
): string {
  return [
    formatDate(birthDate, 'shortDayMonthYear'),
    birthTime && formatClockTime(birthTime),
    getCityName(city, language),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Names the Moon's sign and nakshatra, as "Mesha or Vrishabha" where the birth time would decide. */
export function describeMoon(
  t: TFunction,
  chart: KundliChart,
  { getSignName, getNakshatraName }: CalendarNames,
): { sign: string; nakshatra: string } {
  const joinNames = (first: string, second: string): string =>
    t('kundli.alternatives', { first, second });
  return {
    sign: listMoonSigns(chart).map(getSignName).reduce(joinNames),
    nakshatra: listNakshatras(chart).map(getNakshatraName).reduce(joinNames),
  };
}

/** The text equivalent of the drawn chart. */
export function describeHouses(
  t: TFunction,
  { houses, grahas }: KundliChart,
  { getSignName }: CalendarNames,
): string {
  const houseTexts = (houses ?? []).map((signIndex, index) => {
    const occupants = grahas
      .filter(graha => graha.signIndex === signIndex)
      .map(({ id, isRetrograde }) => {
        const name = t(`kundli.grahas.${id}.name`);
        return isRetrograde ? t('kundli.retrogradeGraha', { name }) : name;
      });
    if (index === 0) {
      occupants.unshift(t('kundli.ascendant'));
    }
    return `${t('kundli.house', { house: index + 1 })}, ${getSignName(signIndex)}: ${occupants.join(', ') || t('kundli.chart.emptyHouse')}`;
  });
  return [t('kundli.chart.name'), ...houseTexts].join('. ');
}
