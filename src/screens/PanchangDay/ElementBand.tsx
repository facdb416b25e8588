import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isWithinSpan } from '../../../libs/core/calendar/dayProgress';
import { useFormatters } from '../../../libs/core/hooks/useFormatters';
import type { ElementSpan } from '../../../libs/panchang';
import { useTheme } from '../../../libs/styles';
import { BAND_HEIGHT, type TimelineAxis } from './timelineAxis';
import { BandLabel, TimelineBand } from './TimelineBand';
import type { PanchangElement } from './useElements';

const SEGMENT_GAP = 2;
const LABEL_INSET = 8;
const AVERAGE_CHARACTER_WIDTH = 6.2;

interface ElementBandProps {
  element: PanchangElement;
  date: string;
  axis: TimelineAxis;
}

export function ElementBand({
  element: { term, tone, spans, getName },
  date,
  axis,
}: ElementBandProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatTimeWithDay } = useFormatters();
  const currentSpan =
    spans.find(span => isWithinSpan(span, axis.referenceMs)) ?? spans[0];

  function describeSpan(span: ElementSpan): string {
    return t('panchang.elementUntil', {
      name: getName(span.index),
      time: formatTimeWithDay(span.end, date),
    });
  }

  return (
    <TimelineBand
      title={term}
      summary={describeSpan(currentSpan)}
      description={`${term}: ${spans.map(describeSpan).join(', ')}`}
      axis={axis}
    >
      {spans.map(span => {
        const { left, width } = axis.getFrame(span);
        const name = getName(span.index);
        const isCurrent = span === currentSpan;
        const backgroundColor = isCurrent
          ? colors[`${tone}Container`]
          : colors.surfaceMuted;
        const hasRoomForName =
          width > name.length * AVERAGE_CHARACTER_WIDTH + 2 * LABEL_INSET;
        return (
          <View
            key={span.start}
            style={[
              styles.segment,
              {
                left,
                width: Math.max(width - SEGMENT_GAP, 0),
                backgroundColor,
              },
              hasRoomForName && styles.labelled,
            ]}
          >
            {hasRoomForName && (
              <BandLabel
                text={name}
                color={isCurrent ? tone : 'textSecondary'}
              />
            )}
          </View>
        );
      })}
    </TimelineBand>
  );
}

const styles = StyleSheet.create({
  segment: {
    position: 'absolute',
    height: BAND_HEIGHT,
    justifyContent: 'center',
    borderRadius: 8,
  },
  labelled: { paddingLeft: LABEL_INSET },
});
