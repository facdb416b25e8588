import { type ReactElement, useMemo } from 'react';

import {
  type DayFestival,
  listNavratriRows,
} from '../../../libs/core/festivals/dayFestivals';
import { describeEvent } from '../../../libs/core/festivals/festivalTexts';
import {
  getEndMs,
  listCarriedEvents,
} from '../../../libs/core/festivals/ongoingFestivals';
import { useTextContext } from '../../../libs/core/festivals/useTextContext';
import { useCurrentMinute, useToday } from '../../../libs/core/hooks/useClock';
import { DayFestivalsCard } from './DayFestivals';

/** Keeps in view a Navratri in progress, and yesterday's festival until its parana, moonrise or puja is over. */
export function OngoingFestivals({
  additionalRows = [],
}: {
  additionalRows?: DayFestival[];
}): ReactElement {
  const context = useTextContext();
  const today = useToday();
  const nowMs = useCurrentMinute();
  const rows = useMemo(
    () => [
      ...listCarriedEvents(today, context.city)
        .filter(({ event }) => getEndMs(event) > nowMs)
        .map(({ details, event }) => ({
          occurrence: details,
          description: describeEvent(details, event, context),
        })),
      ...listNavratriRows(today, context),
    ],
    [today, nowMs, context],
  );
  return <DayFestivalsCard rows={[...rows, ...additionalRows]} />;
}
