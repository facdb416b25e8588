import { type ReactElement, useMemo } from 'react';

import { ListCard } from '../../../libs/components/List/ListCard';
import {
  type DayFestival,
  listDayFestivals,
} from '../../../libs/core/festivals/dayFestivals';
import { useTextContext } from '../../../libs/core/festivals/useTextContext';
import { FestivalRow } from './FestivalRow';

export function DayFestivals({ date }: { date: string }): ReactElement {
  const context = useTextContext();
  const rows = useMemo(() => listDayFestivals(date, context), [date, context]);
  return <DayFestivalsCard rows={rows} />;
}

export function DayFestivalsCard({
  rows,
}: {
  rows: DayFestival[];
}): ReactElement | null {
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
