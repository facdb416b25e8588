import { type ReactElement, useMemo } from 'react';

import { ListCard } from '../../../libs/components/List/ListCard';
import { listDayFestivals } from '../../../libs/core/festivals/dayFestivals';
import { useTextContext } from '../../../libs/core/festivals/useTextContext';
import { FestivalRow } from './FestivalRow';

export function DayFestivals({ date }: { date: string }): ReactElement | null {
  const context = useTextContext();
  const rows = useMemo(() => listDayFestivals(date, context), [date, context]);
  if (rows.length === 0) return null;
  return (
    <ListCard>
      {rows.map(({ occurrence, description }) => (
        <FestivalRow
          key={occurrence.festivalId}
          occurrence={occurrence}
          subtitle={description}
        />
      ))}
    </ListCard>
  );
}
