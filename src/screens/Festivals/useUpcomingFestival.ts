import { useMemo } from 'react';

import type { Artwork } from '../../../libs/components/Art/ArtworkBackground';
import { getFestival } from '../../../libs/core/festivals/catalog';
import { findNextFestival } from '../../../libs/core/festivals/festivalEntries';
import { getOccurrenceName } from '../../../libs/core/festivals/festivalNames';
import { useToday } from '../../../libs/core/hooks/useClock';
import { useLanguage } from '../../../libs/core/hooks/useLanguage';
import { useCity } from '../../../libs/core/hooks/useProfile';

export interface UpcomingFestival {
  festivalId: string;
  /** In the app's language. */
  name: string;
  date: string;
  artwork: Artwork;
}

/** Returns today's or the next annual festival, Ekadashi or Purnima in the profile's city. */
export function useUpcomingFestival(): UpcomingFestival {
  const city = useCity();
  const today = useToday();
  const language = useLanguage();
  return useMemo(() => {
    const occurrence = findNextFestival(today, city);
    return {
      festivalId: occurrence.festivalId,
      name: getOccurrenceName(occurrence, language),
      date: occurrence.date,
      artwork: getFestival(occurrence.festivalId).artwork,
    };
  }, [today, city, language]);
}
