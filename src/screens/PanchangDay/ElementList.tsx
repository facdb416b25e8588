import type { ReactElement } from 'react';

import { ListCard } from '../../../libs/components/List/ListCard';
import type { PanchangDetails } from '../../../libs/panchang';
import { SpanRow } from './SpanRow';
import { useElements } from './useElements';

export function ElementList({ day }: { day: PanchangDetails }): ReactElement {
  return (
    <ListCard>
      {useElements(day).flatMap(
        ({ term, icon, tone, spans, getName, getFullName = getName }) =>
          spans.map((span, index) => (
            <SpanRow
              key={`${term}-${index}`}
              title={getFullName(span.index)}
              subtitle={term}
              icon={icon}
              tone={tone}
              span={span}
              date={day.date}
            />
          )),
      )}
    </ListCard>
  );
}
