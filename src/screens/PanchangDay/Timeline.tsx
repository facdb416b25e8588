import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Card } from '../../../libs/components/Card/Card';
import { useCurrentMinute } from '../../../libs/core/hooks/useClock';
import type { PanchangDetails } from '../../../libs/panchang';
import { SCREEN_MARGIN } from '../../../libs/styles';
import { DaylightBand } from './DaylightBand';
import { ElementBand } from './ElementBand';
import { MuhuratBand } from './MuhuratBand';
import { createTimelineAxis } from './timelineAxis';
import { useElements } from './useElements';

const CARD_PADDING = 16;

export function Timeline({ day }: { day: PanchangDetails }): ReactElement {
  const width =
    useWindowDimensions().width - 2 * (SCREEN_MARGIN + CARD_PADDING);
  const axis = createTimelineAxis(day, useCurrentMinute(), width);
  return (
    <Card style={styles.card}>
      <DaylightBand day={day} axis={axis} />
      {useElements(day).map(element => (
        <ElementBand
          key={element.term}
          element={element}
          date={day.date}
          axis={axis}
        />
      ))}
      <MuhuratBand day={day} axis={axis} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: CARD_PADDING, paddingVertical: 14, gap: 6 },
});
