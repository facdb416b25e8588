import type { ReactElement } from 'react';

import { ListCard } from '../../../libs/components/List/ListCard';
import { describeEvent } from '../../../libs/core/festivals/festivalTexts';
import { useTextContext } from '../../../libs/core/festivals/useTextContext';
import { FestivalRow } from './FestivalRow';
import { useCarriedEvent } from './useCarriedEvent';

/** Keeps yesterday's fast in view until its parana, moonrise or night puja is over. */
export function CarriedEventCard(): ReactElement | null {
  const context = useTextContext();
  const carried = useCarriedEvent();
  if (!carried) return null;
  return (
    <ListCard>
      <FestivalRow
        occurrence={carried.details}
        subtitle={describeEvent(carried.details, carried.event, context)}
      />
    </ListCard>
  );
}
