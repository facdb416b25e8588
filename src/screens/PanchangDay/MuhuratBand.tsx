import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../../libs/core/hooks/useFormatters';
import type { PanchangDetails } from '../../../libs/panchang';
import { useTheme } from '../../../libs/styles';
import { BAND_HEIGHT, type TimelineAxis } from './timelineAxis';
import { BandLabel, TimelineBand } from './TimelineBand';

const LABEL_GAP = 5;
const MIN_LABEL_WIDTH = 50;

export function MuhuratBand({
  day,
  axis,
}: {
  day: PanchangDetails;
  axis: TimelineAxis;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatTimeRange } = useFormatters();
  // The labels of abhijit and rahukaal face away from each other.
  const isRahukaalFirst = day.rahukaal.start < day.abhijit.start;
  const periods = [
    {
      name: t('calendar.terms.abhijit'),
      span: day.abhijit,
      tone: 'success',
      isLabelBefore: !isRahukaalFirst,
    },
    {
      name: t('calendar.terms.rahukaal'),
      span: day.rahukaal,
      tone: 'danger',
      isLabelBefore: isRahukaalFirst,
    },
    {
      name: t('calendar.terms.brahma'),
      span: day.brahmaMuhurat,
      tone: 'success',
      isLabelBefore: true,
    },
  ] as const;
  const description = periods
    .map(({ name, span }) => `${name} ${formatTimeRange(span.start, span.end)}`)
    .join(', ');

  return (
    <TimelineBand
      title={t('calendar.terms.muhurat')}
      description={description}
      axis={axis}
    >
      <View style={[styles.track, { backgroundColor: colors.surfaceMuted }]} />
      {periods.map(({ name, span, tone, isLabelBefore }) => {
        const { left, width } = axis.getFrame(span);
        const labelPosition = isLabelBefore
          ? { right: axis.width - left + LABEL_GAP }
          : { left: left + width + LABEL_GAP };
        return (
          <Fragment key={name}>
            <View
              style={[
                styles.item,
                styles.segment,
                { left, width, backgroundColor: colors[tone] },
              ]}
            />
            {(!isLabelBefore || left > MIN_LABEL_WIDTH) && (
              <View style={[styles.item, labelPosition]}>
                <BandLabel text={name} color={tone} />
              </View>
            )}
          </Fragment>
        );
      })}
    </TimelineBand>
  );
}

const styles = StyleSheet.create({
  track: { ...StyleSheet.absoluteFill, borderRadius: 8 },
  item: { position: 'absolute', height: BAND_HEIGHT, justifyContent: 'center' },
  segment: { minWidth: 2, borderRadius: 4 },
});
