import type detailRecords from '../../../content/festivals/details.json';
import navratriDayRecords from '../../../content/festivals/navratri-days.json';

export type FestivalContent = (typeof detailRecords)['diwali'];

export const NAVRATRI_DAYS = navratriDayRecords;

/** The first call loads the long texts of all festivals, which no list needs. */
export function getFestivalContent(festivalId: string): FestivalContent {
  const contents: Record<
    string,
    FestivalContent
  > = require('../../../content/festivals/details.json');
  return contents[festivalId];
}
