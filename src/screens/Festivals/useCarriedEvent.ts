import { useMemo } from 'react';

import {
  type CarriedEvent,
  getEndMs,
  listCarriedEvents,
} from '../../../libs/core/festivals/ongoingFestivals';
import { useClockValue, useToday } from '../../../libs/core/hooks/useClock';
import { useCity } from '../../../libs/core/hooks/useProfile';

/** Returns the parana, moonrise or night puja of yesterday's festival until it has ended. */
export function useCarriedEvent(): CarriedEvent | undefined {
  const city = useCity();
  const today = useToday();
  const events = useMemo(() => listCarriedEvents(today, city), [today, city]);
  const index = useClockValue(nowMs =>
    events.findIndex(({ event }) => getEndMs(event) > nowMs),
  );
  return events[index];
}
