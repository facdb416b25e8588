import { useMemo } from 'react';

import type { ArtName } from '../../../libs/components/Art/Art';
import {
  getMonthEnd,
  getMonthStart,
} from '../../../libs/core/calendar/monthWeeks';
import { getFestival } from '../../../libs/core/festivals/catalog';
import { mergeCoincidingVrats } from '../../../libs/core/festivals/festivalEntries';
import { getOccurrenceName } from '../../../libs/core/festivals/festivalNames';
import { useLanguage } from '../../../libs/core/hooks/useLanguage';
import { useCity } from '../../../libs/core/hooks/useProfile';
import { listFestivalOccurrences } from '../../../libs/panchang';

/** A day's festivals and vrats: their names, and the motif of the foremost. */
export interface DayMarker {
  names: string;
  motif: ArtName;
}

/** Returns the markers of the month that contains `date`, by date. */
export function useMonthMarkers(date: string): Map<string, DayMarker> {
  const city = useCity();
  const language = useLanguage();
  const monthStart = getMonthStart(date);
  return useMemo(() => {
    const markers = new Map<string, DayMarker>();
    const entries = mergeCoincidingVrats(
      listFestivalOccurrences(monthStart, getMonthEnd(monthStart), city),
    );
    for (const entry of entries) {
      const name = getOccurrenceName(entry, language);
      const marker = markers.get(entry.date);
      markers.set(
        entry.date,
        marker
          ? { ...marker, names: `${marker.names}, ${name}` }
          : { names: name, motif: getFestival(entry.festivalId).artwork.motif },
      );
    }
    return markers;
  }, [monthStart, city, language]);
}
