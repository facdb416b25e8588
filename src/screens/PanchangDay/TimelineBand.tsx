import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../libs/components/AppText/AppText';
import {
  type ColorName,
  createThemedStyles,
  getTextStyle,
} from '../../../libs/styles';
import { BAND_HEIGHT, type TimelineAxis } from './timelineAxis';

const MARKER_SIZE = 5;

interface TimelineBandProps {
  title: string;
  summary?: string;
  /** States the band's values for screen readers. */
  description: string;
  axis: TimelineAxis;
}

/** A captioned row of the timeline, with a marker at the present moment. */
export function TimelineBand({
  title,
  summary,
  description,
  axis,
  children,
}: PropsWithChildren<TimelineBandProps>): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={description} style={styles.row}>
      <View style={styles.caption}>
        <AppText variant="caption" color="textSecondary">
          {title}
        </AppText>
        <AppText
          variant="caption"
          color="textSecondary"
          align="right"
          style={styles.summary}
        >
          {summary}
        </AppText>
      </View>
      <View style={styles.band}>
        {children}
        {axis.nowX !== null && (
          <View style={[styles.marker, { left: axis.nowX - MARKER_SIZE }]} />
        )}
      </View>
    </View>
  );
}

/** Text inside a band, whose height is fixed. The lists below repeat it in text that scales. */
export function BandLabel({
  text,
  color,
}: {
  text: string;
  color: ColorName;
}): ReactElement {
  return (
    <AppText
      color={color}
      numberOfLines={1}
      allowFontScaling={false}
      style={getTextStyle('caption', text, 1)}
    >
      {text}
    </AppText>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { gap: 2 },
  caption: { flexDirection: 'row', gap: 12 },
  summary: { flex: 1 },
  band: { height: BAND_HEIGHT },
  marker: {
    position: 'absolute',
    bottom: 0,
    borderWidth: MARKER_SIZE,
    borderTopWidth: 0,
    borderColor: 'transparent',
    borderBottomColor: colors.textPrimary,
  },
}));
